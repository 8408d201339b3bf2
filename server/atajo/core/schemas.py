"""Base classes and field types of the JSON API."""

from datetime import datetime, timedelta
from typing import Annotated

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

from atajo.core.clock import EPOCH, to_epoch_milliseconds

MAX_BIGINT = 2**63 - 1
MAX_EPOCH_MILLISECONDS = 32_503_680_000_000  # 3000-01-01


def parse_epoch_milliseconds(value: object) -> datetime:
    if isinstance(value, datetime):
        return value
    if type(value) is not int or not 0 <= value <= MAX_EPOCH_MILLISECONDS:
        raise ValueError(f"expected epoch milliseconds from 0 to {MAX_EPOCH_MILLISECONDS}")
    return EPOCH + timedelta(milliseconds=value)


Timestamp = Annotated[
    datetime,
    BeforeValidator(parse_epoch_milliseconds),
    PlainSerializer(to_epoch_milliseconds, when_used="json"),
    WithJsonSchema({"type": "integer", "description": "Epoch milliseconds."}),
]

RowId = Annotated[int, Field(ge=1, le=MAX_BIGINT)]
MessageText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=5000)
]


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class RequestModel(ApiModel):
    model_config = ConfigDict(from_attributes=False)

    @field_validator("*", mode="before")
    @classmethod
    def reject_lone_surrogates(cls, value: object) -> object:
        """JSON can escape a lone surrogate, which has no UTF-8 encoding."""
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, str):
                item.encode()  # UnicodeEncodeError is a ValueError, so it fails validation.
        return value
