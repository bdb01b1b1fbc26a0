"""Removes what typing and pasting add to text without changing its meaning."""

import unicodedata

# Format characters that belong to the spelling of Persian and Indic words, and of emoji.
JOINERS = "\N{ZERO WIDTH NON-JOINER}\N{ZERO WIDTH JOINER}"


def remove_format_characters(text: str, *, keep: str = "") -> str:
    """Drop invisible characters, such as the direction marks that come with copied text."""
    return "".join(
        character
        for character in text
        if unicodedata.category(character) != "Cf" or character in keep
    )


def normalize_characters(text: str) -> str:
    """Convert full-width forms and digits of any script to ASCII, and drop format characters."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in remove_format_characters(unicodedata.normalize("NFKC", text))
    )


def normalize_digits(text: str) -> str:
    """Normalize the characters of a number or a code, and drop its spaces and dashes."""
    return "".join(
        character
        for character in normalize_characters(text)
        if not character.isspace() and unicodedata.category(character) != "Pd"
    )
