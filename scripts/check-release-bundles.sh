#!/usr/bin/env bash
# Builds the Android and iOS release bundles into build/bundles/, compiles them to Hermes bytecode,
# and fails if either contains development code.
set -euo pipefail
cd "$(dirname "$0")/.."

case "$(uname -s)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

# Prints the source files of a bundle, relative to the repository. Argument: the source map's path.
list_sources() {
  node -e '
    const { sources } = JSON.parse(fs.readFileSync(process.argv[1], "utf8"));
    console.log(sources.map(source => path.relative(".", source)).join("\n"));
  ' "$1"
}

for platform in android ios; do
  output_directory="build/bundles/$platform"
  bundle="$output_directory/index.bundle"
  source_list="$output_directory/sources.txt"
  mkdir -p "$output_directory"

  # As in the Gradle and Xcode builds, Hermes takes the bundle unminified.
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" --assets-dest "$output_directory"
  "$hermesc" -O -w -emit-binary -out "$bundle.hbc" "$bundle"

  list_sources "$bundle.map" >"$source_list"
  if ! grep --quiet --line-regexp 'App.tsx' "$source_list"; then
    echo "$source_list does not list App.tsx, so its paths are not relative to the repository" >&2
    exit 1
  fi
  if grep --extended-regexp '^(dev|e2e|__tests__)/|node_modules/react-(native-web|dom)/' "$source_list"; then
    echo "The $platform release bundle contains the development files above" >&2
    exit 1
  fi
  echo "$platform: $(wc -l <"$source_list") source files, $(wc -c <"$bundle.hbc") bytes of bytecode"
done
