#!/usr/bin/env bash
# Renders the Android and iOS app icons from artwork/icon.svg.
# Requires rsvg-convert (librsvg) and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/.."

# Writes a PNG of the whole 108-unit canvas to stdout. Arguments: size in pixels, CSS rules.
render_canvas() {
  rsvg-convert --width "$1" --stylesheet <(echo "${2:-}") artwork/icon.svg
}

# Writes a PNG of the central 72 units to stdout. Argument: size in pixels.
render_visible_area() {
  render_canvas $(($1 * 3 / 2)) | convert - -gravity center -crop "$1x$1+0+0" +repage png:-
}

# Writes an icon for Android 7, which does not mask icons itself.
# Arguments: size in pixels, ImageMagick shape on a 1,024-pixel square, output path.
render_legacy_icon() {
  render_visible_area 1024 |
    convert - \( -size 1024x1024 xc:none -draw "$2" \) -alpha set -compose DstIn -composite \
      -resize "$1x$1" -depth 8 -strip "$3"
}

for density in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  output_prefix="android/app/src/main/res/mipmap-${density%:*}/ic_launcher"
  legacy_size=${density#*:}
  layer_size=$((legacy_size * 108 / 48))

  render_canvas $layer_size '#foreground { display: none }' >"${output_prefix}_background.png"
  render_canvas $layer_size '#background { display: none }' >"${output_prefix}_foreground.png"
  render_canvas $layer_size '#background, #foreground { display: none } #monochrome { display: inline }' \
    >"${output_prefix}_monochrome.png"
  render_legacy_icon "$legacy_size" 'roundrectangle 42,42 981,981 200,200' "$output_prefix.png"
  render_legacy_icon "$legacy_size" 'circle 511.5,511.5 511.5,21' "${output_prefix}_round.png"
done

# The App Store rejects an icon that has an alpha channel.
render_visible_area 1024 |
  convert - -alpha off -strip PNG24:ios/Glowstring/Images.xcassets/AppIcon.appiconset/AppIcon.png
