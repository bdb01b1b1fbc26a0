"""Base classes and conventions of the database models."""

import enum
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

ENUM_COLUMN_LENGTH = 32


def now_utc() -> datetime:
    """Return the current time. Timestamps never come from PostgreSQL, so tests can move them."""
    return datetime.now(UTC)


def build_enum_type(enum_class: type[enum.Enum]) -> Enum:
    """Return a column type that stores members' values as text, so new ones need no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=ENUM_COLUMN_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (SQLAlchemy declares it as a ClassVar)
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: build_enum_type(enum.Enum),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=now_utc, sort_order=-1)
