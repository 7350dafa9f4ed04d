get_filename_component(REPOSITORY_DIR ../../.. ABSOLUTE)
set(MODULE_DIR ${REPOSITORY_DIR}/native/module)

add_subdirectory(${MODULE_DIR} stream)
target_compile_options(glowstring_stream PRIVATE -Wall -Wextra -Werror)

add_executable(stream_tests FakeAudioDevice.cpp StreamControllerTest.cpp StreamPlaybackTest.cpp)
target_link_libraries(stream_tests PRIVATE glowstring_stream GTest::gtest_main)
add_test(NAME stream_tests COMMAND stream_tests)

# Compile check: run codegen for both platforms, then compile the TurboModule against its output and
# React Native's headers. A method that differs from src/specs/ fails a generated static_assert.
set(REACT_NATIVE_DIR ${REPOSITORY_DIR}/node_modules/react-native)
set(CODEGEN_DIR ${CMAKE_CURRENT_BINARY_DIR}/codegen)
set(SPEC_HEADER_DIR ${CODEGEN_DIR}/android/jni/react/renderer/components/GlowstringSpecs)
file(GLOB SPEC_FILES CONFIGURE_DEPENDS ${REPOSITORY_DIR}/src/specs/*.ts)

set(GENERATE_SPECS node ${REACT_NATIVE_DIR}/scripts/generate-specs-cli.js
  --schemaPath ${CODEGEN_DIR}/schema.json --libraryName GlowstringSpecs --libraryType modules
)
add_custom_command(
  OUTPUT ${SPEC_HEADER_DIR}/GlowstringSpecsJSI.h
  COMMAND ${CMAKE_COMMAND} -E make_directory ${CODEGEN_DIR}
  COMMAND node
    ${REPOSITORY_DIR}/node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js
    ${CODEGEN_DIR}/schema.json ${SPEC_FILES}
  COMMAND ${GENERATE_SPECS} --platform ios --outputDir ${CODEGEN_DIR}/ios
  COMMAND ${GENERATE_SPECS} --platform android --outputDir ${CODEGEN_DIR}/android
  DEPENDS ${SPEC_FILES} ${REACT_NATIVE_DIR}/package.json
  COMMENT "Running React Native codegen for iOS and Android"
  VERBATIM
)

add_library(module_compile_check OBJECT
  ${MODULE_DIR}/AudioEngineModule.cpp
  ${SPEC_HEADER_DIR}/GlowstringSpecsJSI.h
)
target_include_directories(module_compile_check SYSTEM PRIVATE
  include
  ${SPEC_HEADER_DIR}
  ${REACT_NATIVE_DIR}/ReactCommon
  ${REACT_NATIVE_DIR}/ReactCommon/callinvoker
  ${REACT_NATIVE_DIR}/ReactCommon/jsi
  ${REACT_NATIVE_DIR}/ReactCommon/react/nativemodule/core
)
# The object is never linked, so it needs neither optimization nor sanitizers.
target_compile_options(module_compile_check PRIVATE -Wall -Werror -O0 -g0 -fno-sanitize=all)
target_link_libraries(module_compile_check PRIVATE glowstring_stream)
