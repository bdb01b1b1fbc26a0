"""The destination that orders, plans and history rows embed, read from a joined row."""

from typing import Any

from sqlalchemy import Row

from landfall.catalog.models import Destination
from landfall.catalog.schemas import DestinationSummary

DESTINATION_COLUMNS = (
    Destination.type.label("destination_type"),
    Destination.name.label("destination_name"),
    Destination.iso_codes,
)


def build_destination_summary(row: Row[*tuple[Any, ...]]) -> DestinationSummary:
    """`row` has `destination_id` and the `DESTINATION_COLUMNS`."""
    return DestinationSummary(
        id=row.destination_id,
        type=row.destination_type,
        name=row.destination_name,
        iso_codes=row.iso_codes,
    )
