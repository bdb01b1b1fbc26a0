"""Chooses a font that can print a given text."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache

import pymupdf_fonts  # type: ignore[import-untyped]  # The package has no type information.
import uharfbuzz  # type: ignore[import-untyped]  # Likewise.

from landfall.pages.static_files import load_static_files

MISSING_GLYPH = "?"
DEVANAGARI_PATTERN = re.compile(r"[\u0900-\u097f]")


@dataclass(frozen=True)
class Font:
    name: str
    content: bytes
    characters: frozenset[str]


def load_font(name: str, content: bytes) -> Font:
    return Font(name, content, frozenset(map(chr, uharfbuzz.Face(content).unicodes)))


def subset_font(font: Font, text: str) -> bytes:
    """Return a font file for `text` alone. fpdf2 parses in Python all that a file holds."""
    # Shaping may use a character's composed or decomposed form.
    forms = [unicodedata.normalize(form, text) for form in ("NFC", "NFD", "NFKD")]
    subset_input = uharfbuzz.SubsetInput()
    subset_input.flags = uharfbuzz.SubsetFlags.NOTDEF_OUTLINE | uharfbuzz.SubsetFlags.GLYPH_NAMES
    subset_input.unicode_set.update({*map(ord, "".join([*forms, MISSING_GLYPH, " "]))})
    return bytes(subset_input.subset(uharfbuzz.Face(font.content)).blob.data)


@cache
def load_brand_font(*, bold: bool) -> Font:
    name = "PlusJakartaSans-Bold" if bold else "PlusJakartaSans-Medium"
    return load_font(name, load_static_files()[f"{name}.ttf"].content)


@cache
def load_fallback_font(*, bold: bool) -> Font:
    """Return FiraGO: Latin, Cyrillic, Greek, Arabic, Hebrew, Georgian, Devanagari and Thai."""
    name = "figbo" if bold else "figo"
    return load_font(name, pymupdf_fonts.myfont(name))


def select_font(text: str, *, bold: bool) -> tuple[Font, str]:
    """Return one font for all of `text`, so that it is shaped as a whole, and the text to print.

    A character that no font has is printed as `MISSING_GLYPH`.
    """
    text = " ".join(unicodedata.normalize("NFC", text).split())
    font = load_brand_font(bold=bold)
    if not font.characters.issuperset(text):
        font = load_fallback_font(bold=bold)
    return font, "".join(substitute_character(character, font) for character in text)


def substitute_character(character: str, font: Font) -> str:
    if character in font.characters:
        return character
    is_invisible = unicodedata.category(character) in ("Cc", "Cf", "Mn")
    return "" if is_invisible else MISSING_GLYPH


def select_printable_name(name: str) -> str:
    """Return `name` without the symbols that no font has, or "" if a letter is missing too."""
    characters = load_fallback_font(bold=False).characters
    if any(character.isalnum() for character in set(name) - characters):
        return ""
    printable_name = "".join(character for character in name if character in characters)
    return printable_name.strip() if any(map(str.isalnum, printable_name)) else ""


def select_shaping_script(text: str) -> str | None:
    """fpdf2 shapes left-to-right text in its first script, which breaks Devanagari after Latin."""
    return "Deva" if DEVANAGARI_PATTERN.search(text) else None
