function(add_engine_test name)
  add_executable(${name} ${ARGN})
  target_compile_options(${name} PRIVATE -Wall -Wextra -Werror)
  target_link_libraries(${name} PRIVATE glowstring_engine GTest::gtest_main)
  add_test(NAME ${name} COMMAND ${name})
endfunction()

add_engine_test(engine_tests BufferSizeTest.cpp ConcurrencyTest.cpp InvalidInputTest.cpp)
# A binary of its own, because it replaces operator new and so turns off ASan's checks of it.
add_engine_test(engine_allocation_tests AllocationTest.cpp)

# The engine cannot lock, or allocate other than by operator new, if it links to nothing that does.
add_test(NAME engine_links_no_lock COMMAND ${CMAKE_NM} -u $<TARGET_FILE:glowstring_engine>)
set_tests_properties(engine_links_no_lock PROPERTIES FAIL_REGULAR_EXPRESSION
  "pthread_|mutex|futex|syscall|__cxa_guard|__atomic_|[ \n]_?(malloc|calloc|realloc|free)\n"
)
