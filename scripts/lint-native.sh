#!/usr/bin/env bash
# Checks the format of all C++ and Objective-C++, and runs clang-tidy on the sources that compile
# without a phone SDK or React Native's generated headers.
set -euo pipefail
cd "$(dirname "$0")/.."

find native dev -type f \( -name '*.h' -o -name '*.cpp' -o -name '*.mm' \) -print0 |
  xargs -0 clang-format --dry-run --Werror

find "$PWD/native/engine" "$PWD/native/module" -name '*.cpp' ! -name AudioEngineModule.cpp -print0 |
  xargs -0 -P "$(getconf _NPROCESSORS_ONLN)" -I {} \
    clang-tidy --quiet {} -- -std=c++20 -fno-caret-diagnostics -I "$PWD/native"
