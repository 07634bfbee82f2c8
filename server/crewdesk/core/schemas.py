"""The base class and the field types of every request and response body."""

import re
from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.limits import MAX_DATABASE_INTEGER, MAX_FREE_TEXT_LENGTH, MAX_NAME_LENGTH

DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2100, 12, 31)

# PostgreSQL cannot store NUL. A single-line value also excludes the other control characters.
MULTILINE_PATTERN = r"^[^\x00]*$"
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029]*$"


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def validate_date_format(value: object) -> object:
    """Refuse the timestamps and date-times that pydantic would convert through UTC."""
    if not DATE_PATTERN.fullmatch(str(value)):
        raise ValueError("date is not in the format YYYY-MM-DD")
    return value


def validate_date_bounds(value: date) -> date:
    if not MIN_DATE <= value <= MAX_DATE:
        raise PydanticCustomError(
            ErrorCode.DATE_OUT_OF_RANGE.value,
            "year is outside {min}..{max}",
            {"min": MIN_DATE.year, "max": MAX_DATE.year},
        )
    return value


def serialize_decimal(value: Decimal) -> int | float:
    """Exact on the wire: JSON prints the shortest digits that identify the float."""
    return int(value) if value == value.to_integral_value() else float(value)


def remove_blank_fields(fields: object) -> object:
    if not isinstance(fields, dict):
        return fields
    return {name: value for name, value in fields.items() if value not in (None, "")}


CalendarDate = Annotated[
    date, BeforeValidator(validate_date_format), AfterValidator(validate_date_bounds)
]

JsonDecimal = Annotated[
    Decimal,
    PlainSerializer(serialize_decimal, when_used="json"),
    WithJsonSchema({"type": "number"}),
]
"""A decimal in a response."""

Quantity = Annotated[
    Decimal,
    Field(ge=-1_000_000_000, le=1_000_000_000, decimal_places=3),
    PlainSerializer(serialize_decimal, when_used="json"),
    WithJsonSchema({"type": "number"}),
]
"""Hours, days or money in a request body."""

Version = Annotated[int, Field(ge=0, le=MAX_DATABASE_INTEGER)]

ShortText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAX_NAME_LENGTH, pattern=SINGLE_LINE_PATTERN
    ),
]
RequiredShortText = Annotated[ShortText, StringConstraints(min_length=1)]

FreeText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAX_FREE_TEXT_LENGTH, pattern=MULTILINE_PATTERN
    ),
]
RequiredFreeText = Annotated[FreeText, StringConstraints(min_length=1)]


class VersionBody(ApiModel):
    version: Version
