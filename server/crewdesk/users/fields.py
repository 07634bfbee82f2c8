"""The parts of a user that other domains' schemas embed."""

from decimal import Decimal
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from fastapi import Query
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.schemas import ApiModel, Quantity, RequiredShortText
from crewdesk.mail.templates import SUPPORTED_LANGUAGES

MAX_YEARLY_ENTITLEMENT = 366
DAY_STEP = Decimal("0.5")


def normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise PydanticCustomError(
            ErrorCode.INVALID_EMAIL.value, "value is not an e-mail address"
        ) from error


def validate_language(value: str) -> str:
    if value not in SUPPORTED_LANGUAGES:
        raise ValueError(f"language is not one of {SUPPORTED_LANGUAGES}")
    return value


def validate_day_step(days: Decimal) -> Decimal:
    # pydantic's multiple_of runs before the bounds, and raises InvalidOperation for 1e30.
    if days % DAY_STEP:
        raise PydanticCustomError(
            ErrorCode.INVALID_STEP.value,
            "days is not a multiple of {step}",
            {"step": DAY_STEP},
        )
    return days


EmailAddress = Annotated[RequiredShortText, AfterValidator(normalize_email)]

Language = Annotated[RequiredShortText, AfterValidator(validate_language)]

YearlyEntitlement = Annotated[
    Quantity, Field(ge=0, le=MAX_YEARLY_ENTITLEMENT), AfterValidator(validate_day_step)
]

UserIdQuery = Annotated[UUID | None, Query(alias="userId", description="Defaults to the caller.")]


class UserReference(ApiModel):
    id: UUID
    full_name: str
    employee_number: str
