#!/usr/bin/env bash
# Builds and runs the C++ tests twice, because ASan and TSan cannot share a binary.
# Needs CMake, a C++20 compiler and GoogleTest.
set -euo pipefail
cd "$(dirname "$0")/../.."

job_count=$(getconf _NPROCESSORS_ONLN)

run_tests() {
  local build_directory=$1 sanitizers=$2
  echo "Testing with -fsanitize=$sanitizers"
  cmake -S native -B "$build_directory" -DGLOWSTRING_SANITIZERS="$sanitizers" >/dev/null
  cmake --build "$build_directory" --parallel "$job_count" >/dev/null
  ctest --test-dir "$build_directory" --parallel "$job_count" --output-on-failure
}

run_tests build/native-asan address,undefined,float-cast-overflow
run_tests build/native-tsan thread
