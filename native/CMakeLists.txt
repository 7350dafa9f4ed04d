# The host build of the native tests. The phone projects add engine/ and module/ themselves.
cmake_minimum_required(VERSION 3.20)
project(glowstring_native LANGUAGES CXX)

set(GLOWSTRING_SANITIZERS "address,undefined,float-cast-overflow"
  CACHE STRING "The value of -fsanitize for every target"
)
add_compile_options(
  -g1 -fsanitize=${GLOWSTRING_SANITIZERS} -fno-sanitize-recover=all -fno-omit-frame-pointer
)
add_link_options(-fsanitize=${GLOWSTRING_SANITIZERS})
# Checks the bounds of std::array, std::span and std::vector, which ASan misses inside an object.
add_compile_definitions(_GLIBCXX_ASSERTIONS)

enable_testing()
find_package(GTest REQUIRED)

add_subdirectory(engine)
add_subdirectory(tests/engine)
add_subdirectory(tests/module)
