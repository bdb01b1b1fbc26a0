from fastapi import Response
from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import to_json

DEFAULT_MAXIMUM_STRING_LENGTH = 1000


def generate_alias(field_name: str) -> str:
    """Return the JSON name: `total_cents` becomes `totalCents` and `data_mb` becomes `dataMB`."""
    alias = to_camel(field_name)
    return f"{alias.removesuffix('Mb')}MB" if field_name.endswith("_mb") else alias


def reject_nul_character(value: object) -> object:
    """PostgreSQL cannot store or compare text that contains NUL."""
    items = value if isinstance(value, list) else [value]
    if any(isinstance(item, str) and "\0" in item for item in items):
        raise ValueError("must not contain the NUL character")
    return value


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=generate_alias,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    model_config = ConfigDict(
        from_attributes=False,
        str_strip_whitespace=True,
        str_max_length=DEFAULT_MAXIMUM_STRING_LENGTH,
    )

    _reject_nul_character = field_validator("*")(reject_nul_character)


class ErrorResponse(BaseModel):
    """`code` is stable. `message` is for the traveller, in the language of Accept-Language."""

    model_config = ConfigDict(alias_generator=to_camel)

    code: str
    message: str
    retry_after_seconds: int | None = None
    field: str | None = None
    reason: str | None = None


def render_json(body: Schema) -> Response:
    """Serialize `body` directly. FastAPI would validate it again in a second threadpool call."""
    return Response(to_json(body), media_type="application/json")
