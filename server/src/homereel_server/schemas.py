"""Base class and field types shared by the request and response schemas."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_SAFE_INTEGER = 2**53 - 1

TimestampMs = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER, description="Unix milliseconds")]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        extra="forbid",
        allow_inf_nan=False,
    )
