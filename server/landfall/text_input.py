"""Removes what typing and pasting add to text without changing its meaning."""

import unicodedata


def remove_format_characters(text: str) -> str:
    """Drop invisible characters, such as the direction marks that come with copied text."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def normalize_digits(text: str) -> str:
    """Convert digits of any script to ASCII, and drop spaces, dashes and format characters."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in remove_format_characters(unicodedata.normalize("NFKC", text))
        if not character.isspace() and unicodedata.category(character) != "Pd"
    )
