"""The body of the supplier's webhook."""

from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, JsonValue, TypeAdapter

from landfall.providers.schemas import ProviderModel
from landfall.providers.supplier import MAX_DATA_MB, CountryCode

MAX_EVENTS_PER_BATCH = 500

# PostgreSQL text cannot hold NUL.
Identifier = Annotated[str, Field(pattern=r"^[^\x00]+$", max_length=200)]


class ProfileEvent(ProviderModel):
    event_id: Identifier
    iccid: Identifier
    occurred_at: AwareDatetime


class InstalledEvent(ProfileEvent):
    type: Literal["installed"] = "installed"


class DeletedEvent(ProfileEvent):
    type: Literal["deleted"] = "deleted"


class AttachEvent(ProfileEvent):
    type: Literal["attach"] = "attach"
    country: CountryCode
    plan_instance_id: Identifier | None = None


class UsageEvent(ProfileEvent):
    type: Literal["usage"] = "usage"
    plan_instance_id: Identifier
    used_mb: int = Field(alias="usedMB", ge=0, le=MAX_DATA_MB)


SupplierEvent = InstalledEvent | DeletedEvent | AttachEvent | UsageEvent

_event_adapter: TypeAdapter[SupplierEvent] = TypeAdapter(
    Annotated[SupplierEvent, Field(discriminator="type")]
)


class SupplierEventBatch(ProviderModel):
    """Events stay unparsed here, so that one invalid event does not reject its batch."""

    events: list[JsonValue] = Field(max_length=MAX_EVENTS_PER_BATCH)


def parse_supplier_event(raw_event: JsonValue) -> SupplierEvent:
    """Return the typed event, or raise pydantic's `ValidationError`."""
    return _event_adapter.validate_python(raw_event)
