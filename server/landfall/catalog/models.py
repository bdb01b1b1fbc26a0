from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from landfall.models import Base
from landfall.providers.supplier import DestinationType, Technology


class Destination(Base):
    __tablename__ = "destinations"

    # The lower-case ISO code of a country, or a slug such as "europe".
    id: Mapped[str] = mapped_column(primary_key=True)
    type: Mapped[DestinationType]
    name: Mapped[str]
    iso_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    best_technology: Mapped[Technology]
    install_before_travel: Mapped[bool]


class Plan(Base):
    """A plan that leaves the supplier's catalog is deactivated, since orders refer to it."""

    __tablename__ = "plans"
    __table_args__ = (
        CheckConstraint("data_mb > 0 AND validity_days > 0 AND price_cents > 0", name="positive"),
    )

    # The supplier's package id.
    id: Mapped[str] = mapped_column(primary_key=True)
    destination_id: Mapped[str] = mapped_column(ForeignKey("destinations.id"), index=True)
    data_mb: Mapped[int]
    validity_days: Mapped[int]
    # Objects with the keys country, operator and tech.
    networks: Mapped[list[dict[str, str]]] = mapped_column(JSONB)
    country_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    price_cents: Mapped[int]
    top_up_allowed: Mapped[bool]
    active: Mapped[bool]

    destination: Mapped[Destination] = relationship(lazy="joined", innerjoin=True)
