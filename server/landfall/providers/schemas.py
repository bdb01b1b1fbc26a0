"""Base model of the JSON that providers send and receive."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ProviderModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        frozen=True,
        # Validation errors are logged, and their input can hold activation details.
        hide_input_in_errors=True,
    )
