"""Amounts as users read them."""

from decimal import Decimal
from functools import lru_cache

from babel.numbers import format_currency
from babel.units import format_unit

MB_PER_GB = 1000
# Babel takes longer than the query behind a list of notifications, whose amounts repeat.
CACHE_SIZE = 4096
# Arabic prices read left to right, as in the app. U+200E is the left-to-right mark.
MONEY_PATTERNS = {"ar": "\u200e¤#,##0.00;\u200e-¤#,##0.00"}


@lru_cache(CACHE_SIZE)
def format_money(cents: int, locale: str) -> str:
    return format_currency(Decimal(cents) / 100, "EUR", MONEY_PATTERNS.get(locale), locale=locale)


@lru_cache(CACHE_SIZE)
def format_data_amount(megabytes: int, locale: str) -> str:
    """Return MB below 1 GB, and otherwise GB rounded down to one decimal."""
    if megabytes < MB_PER_GB:
        return format_unit(megabytes, "digital-megabyte", length="short", locale=locale)
    gigabytes = Decimal(megabytes * 10 // MB_PER_GB) / 10
    return format_unit(gigabytes, "digital-gigabyte", length="short", locale=locale)
