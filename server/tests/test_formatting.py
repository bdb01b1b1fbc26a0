import pytest

from landfall.formatting import format_money


@pytest.mark.parametrize(
    ("cents", "locale", "expected"),
    [
        (1850, "en", "€18.50"),
        (1850, "es", "18,50\u00a0€"),
        (1850, "ar", "\u200e€18.50"),
        (-200, "ar", "\u200e-€2.00"),
    ],
)
def test_money_follows_the_locale_and_reads_left_to_right(cents, locale, expected):
    assert format_money(cents, locale) == expected
