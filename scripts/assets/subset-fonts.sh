#!/usr/bin/env bash
# Writes the font subsets and their licenses to assets/fonts. Requires fonttools; PYTHON selects the interpreter.
set -euo pipefail

PYTHON="${PYTHON:-python3}"
SCRIPT_DIRECTORY="$(cd "$(dirname "$0")" && pwd)"
OUTPUT_DIRECTORY="$SCRIPT_DIRECTORY/../../assets/fonts"
UNICODE_RANGES=(
  0020-007E 00A0-017F                                                 # Basic Latin, Latin-1, Latin Extended-A
  0186 0189 0190 0254 0256 025B 03B5                                  # Ɔ Ɖ Ɛ ɔ ɖ ɛ, and ε, often typed for ɛ
  01CD-01D4 01F8-01F9 1E3E-1E3F 1E62-1E63 1EB8-1EB9 1ECC-1ECD         # Precomposed Fon and Yoruba letters
  0300-0304 0306-0308 030C 0323 0327 0329                             # Combining marks
  2044 2150-215E                                                      # Fractions
  02BC 2009 2010-2011 2013-2014 2018-2019 201C-201D 2022 2026 202F    # Punctuation and narrow spaces
  2039-203A 20AC 2212 2248                                            # ‹ › € − ≈
)

work_directory="$(mktemp -d)"
trap 'rm -rf "$work_directory"' EXIT
cd "$work_directory"

# Arguments: package name and version, license file name.
unpack_package() {
  tar -xzf "$(npm pack --silent "@expo-google-fonts/$1")"
  cp package/LICENSE_FONT "$OUTPUT_DIRECTORY/$2"
}

# Arguments: path in the unpacked package, output file name. `ccmp`, `mark` and `mkmk` position the tone marks.
subset_font() {
  "$PYTHON" -m fontTools.subset "package/$1" \
    --unicodes="${UNICODE_RANGES[*]}" \
    --layout-features=ccmp,kern,mark,mkmk,tnum \
    --name-IDs+=13,14,16,17 \
    --no-hinting \
    --output-file="$OUTPUT_DIRECTORY/$2"
}

unpack_package inter@0.4.3 Inter-OFL.txt
subset_font 400Regular/Inter_400Regular.ttf Inter-Regular.ttf
subset_font 600SemiBold/Inter_600SemiBold.ttf Inter-SemiBold.ttf
"$PYTHON" "$SCRIPT_DIRECTORY/add_open_o_anchors.py" "$OUTPUT_DIRECTORY"/Inter-*.ttf

unpack_package noto-serif@0.4.2 NotoSerif-OFL.txt
subset_font 700Bold/NotoSerif_700Bold.ttf NotoSerif-Bold.ttf
