"""Destination names in pushes, pages and receipts. The app has its own translations."""

import babel

from landfall.i18n import N_, Locale, translate

REGION_NAMES = {
    "africa": N_("Africa"),
    "asia": N_("Asia"),
    "balkans": N_("Balkans"),
    "caribbean": N_("Caribbean"),
    "europe": N_("Europe"),
    "global": N_("Global"),
    "global-plus": N_("Global Plus"),
    "latin-america": N_("Latin America"),
    "middle-east": N_("Middle East"),
    "north-america": N_("North America"),
    "oceania": N_("Oceania"),
}


def translate_destination_name(destination_id: str, name: str, locale: str) -> str:
    """Return the destination's name in `locale`, or the supplier's English `name`."""
    if locale == Locale.EN:
        return name
    if destination_id in REGION_NAMES:
        return translate(REGION_NAMES[destination_id], locale)
    country_name: str = babel.Locale(locale).territories.get(destination_id.upper(), name)
    return country_name
