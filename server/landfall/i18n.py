"""Translation of text for users. Source text is English, with `str.format` placeholders."""

import re
from enum import StrEnum
from functools import cache
from gettext import GNUTranslations, NullTranslations
from io import BytesIO
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po

CATALOG_DIRECTORY = Path(__file__).parent / "locales"
LANGUAGE_RANGE_PATTERN = re.compile(
    r"\s*(?P<language>[a-z]{2})(?:[-_][a-z0-9-]+)?\s*(?:;\s*q=(?P<quality>[01](?:\.\d{0,3})?))?\s*"
)


class Locale(StrEnum):
    EN = "en"
    DE = "de"
    FR = "fr"
    ES = "es"
    AR = "ar"


def N_(message: str) -> str:  # noqa: N802 (gettext's conventional name)
    """Mark `message` for extraction where the locale is not known yet."""
    return message


@cache
def get_translations(locale: str) -> NullTranslations:
    """Compile the locale's catalog in memory, so that a deployment needs no build step."""
    path = CATALOG_DIRECTORY / f"{Locale(locale)}.po"
    if not path.exists():
        return NullTranslations()
    compiled_catalog = BytesIO()
    with path.open("rb") as file:
        write_mo(compiled_catalog, read_po(file))
    compiled_catalog.seek(0)
    return GNUTranslations(compiled_catalog)


def translate(message: str, locale: str, /, **values: object) -> str:
    return get_translations(locale).gettext(message).format(**values)


def translate_plural(
    singular: str, plural: str, count: int, locale: str, /, **values: object
) -> str:
    """Translate the form for `count`, which is also available as the placeholder `{count}`."""
    return get_translations(locale).ngettext(singular, plural, count).format(count=count, **values)


def negotiate_locale(accept_language: str) -> Locale:
    """Return the supported locale that an Accept-Language header ranks highest, or English."""
    best_locale, best_quality = Locale.EN, 0.0
    for language_range in accept_language.lower().split(","):
        match = LANGUAGE_RANGE_PATTERN.fullmatch(language_range)
        if match and match["language"] in tuple(Locale):
            quality = float(match["quality"] or 1)
            if quality > best_quality:
                best_locale, best_quality = Locale(match["language"]), quality
    return best_locale
