cmake_minimum_required(VERSION 3.22)

# React Native loads the library by this name.
project(appmodules)

# Defines the appmodules target from OnLoad.cpp, the autolinked libraries and the codegen output.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

get_filename_component(NATIVE_DIR ../../../../../native ABSOLUTE)
add_subdirectory(${NATIVE_DIR}/engine engine)
add_subdirectory(${NATIVE_DIR}/module module)

find_package(oboe REQUIRED CONFIG)

target_sources(appmodules PRIVATE
  ${NATIVE_DIR}/android/OboeOutput.cpp
  ${NATIVE_DIR}/module/AudioEngineModule.cpp
)

# No PRIVATE: React Native links this target with the plain signature, and CMake forbids mixing.
target_link_libraries(appmodules glowstring_stream oboe::oboe)
