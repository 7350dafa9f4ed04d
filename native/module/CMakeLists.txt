# The stream lifecycle, which does not depend on React Native. AudioEngineModule.cpp does, so it is
# compiled by the Android app's target, the podspec and the compile check in tests/module/.
add_library(glowstring_stream STATIC SerialQueue.cpp StreamController.cpp)
target_compile_features(glowstring_stream PUBLIC cxx_std_20)
target_link_libraries(glowstring_stream PUBLIC glowstring_engine)
