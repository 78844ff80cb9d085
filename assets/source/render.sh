#!/usr/bin/env bash
# Renders the SVG sources to assets/. Requires rsvg-convert and ImageMagick with WebP support.
set -euo pipefail
cd "$(dirname "$0")"

for source_path in produce/*.svg; do
  image_key=$(basename "$source_path" .svg)
  rsvg-convert --width 160 --height 160 "$source_path" |
    convert png:- -strip -quality 88 -define webp:use-sharp-yuv=true "../produce/$image_key.webp"
done

# App Store icons must not have an alpha channel.
rsvg-convert --width 1024 brand/icon.svg | convert png:- -alpha off -strip PNG24:../icon.png
for image_name in adaptive-icon adaptive-icon-monochrome splash-icon; do
  rsvg-convert --width 1024 "brand/$image_name.svg" --output "../$image_name.png"
done
rsvg-convert --width 288 brand/logo.svg --output ../logo.png
