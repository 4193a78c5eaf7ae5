#!/usr/bin/env bash
# Renders the icon and splash PNGs in assets/ from their SVG sources. Needs rsvg-convert (librsvg).
set -euo pipefail
cd "$(dirname "$0")/../assets"

readonly CANVAS_PX=1024

render_icon() {
  local source=$1 output=$2 cube_px=$3 background=${4:-transparent}
  local offset_px=$(((CANVAS_PX - cube_px) / 2))
  rsvg-convert "$source" --output "$output" --background-color "$background" \
    --page-width "$CANVAS_PX" --page-height "$CANVAS_PX" \
    --width "$cube_px" --height "$cube_px" --left "$offset_px" --top "$offset_px"
}

render_icon cube.svg icon.png 700 '#4B3A34'
# iOS draws its own background behind the dark icon.
render_icon cube.svg icon-dark.png 700
# Android launchers mask everything outside the central 66 of 108 dp.
render_icon cube.svg adaptive-icon.png 480
render_icon cube-monochrome.svg adaptive-icon-monochrome.png 480
render_icon cube.svg splash.png 680
