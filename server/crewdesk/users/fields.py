"""The parts of a user that other domains' schemas embed."""

from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from fastapi import Query
from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.schemas import ApiModel, RequiredShortText


def normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise PydanticCustomError(
            ErrorCode.INVALID_EMAIL.value, "value is not an e-mail address"
        ) from error


EmailAddress = Annotated[RequiredShortText, AfterValidator(normalize_email)]

UserIdQuery = Annotated[UUID | None, Query(alias="userId", description="Defaults to the caller.")]


class UserReference(ApiModel):
    id: UUID
    full_name: str
    employee_number: str
