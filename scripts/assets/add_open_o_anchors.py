"""Gives ɔ and Ɔ the top mark anchors of o and O, in place, in each font file passed as an argument.

Inter has no top anchor for ɔ and a misplaced one for Ɔ, so Fon tone marks are not drawn above these letters.
"""

import sys

from fontTools.otlLib.builder import buildAnchor, buildBaseRecord, buildCoverage
from fontTools.ttLib import TTFont

REFERENCE_LETTERS = {"ɔ": "o", "Ɔ": "O"}
COMBINING_ACUTE = 0x0301


def find_top_mark_subtable(font):
    acute_glyph = font.getBestCmap()[COMBINING_ACUTE]
    for lookup in font["GPOS"].table.LookupList.Lookup:
        for entry in lookup.SubTable:
            subtable = getattr(entry, "ExtSubTable", entry)
            if hasattr(subtable, "BaseCoverage") and acute_glyph in subtable.MarkCoverage.glyphs:
                return subtable
    raise ValueError("The font has no mark-to-base subtable for U+0301.")


def add_anchors(font):
    glyph_names = font.getBestCmap()
    subtable = find_top_mark_subtable(font)
    records = dict(zip(subtable.BaseCoverage.glyphs, subtable.BaseArray.BaseRecord))
    for letter, reference_letter in REFERENCE_LETTERS.items():
        glyph = glyph_names[ord(letter)]
        advance_width, _ = font["hmtx"][glyph]
        (reference_anchor,) = records[glyph_names[ord(reference_letter)]].BaseAnchor
        records[glyph] = buildBaseRecord([buildAnchor(advance_width // 2, reference_anchor.YCoordinate)])
    subtable.BaseCoverage = buildCoverage(records, font.getReverseGlyphMap())
    subtable.BaseArray.BaseRecord = [records[glyph] for glyph in subtable.BaseCoverage.glyphs]


for font_path in sys.argv[1:]:
    font = TTFont(font_path, recalcTimestamp=False)
    add_anchors(font)
    font.save(font_path)
