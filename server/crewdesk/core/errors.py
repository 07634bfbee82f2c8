"""Exceptions that become `{code, message, fields}` responses."""

from collections.abc import Mapping
from datetime import date
from http import HTTPStatus
from typing import ClassVar
from uuid import UUID

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.schemas import ApiModel, JsonDecimal

ErrorParams = Mapping[str, str | int | JsonDecimal | date | UUID | None]


class FieldError(ApiModel):
    code: ErrorCode
    params: ErrorParams = {}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    params: ErrorParams = {}
    fields: Mapping[str, FieldError] = {}


class ServiceError(Exception):
    """`message` is for programmers; the app builds the user's sentence from `code` and `params`."""

    status_code: ClassVar[HTTPStatus]

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field: str | None = None,
        params: ErrorParams | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.params = params or {}
        self.fields = {field: FieldError(code=code, params=self.params)} if field else {}
        self.headers: dict[str, str] = {}

    def build_response_body(self) -> ErrorResponse:
        return ErrorResponse(
            code=self.code, message=str(self), params=self.params, fields=self.fields
        )


class AuthenticationError(ServiceError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ServiceError):
    status_code = HTTPStatus.FORBIDDEN

    def __init__(self, message: str, code: ErrorCode = ErrorCode.FORBIDDEN) -> None:
        super().__init__(code, message)


class NotFoundError(ServiceError):
    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str, record_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} id={record_id} was not found")


class ConflictError(ServiceError):
    status_code = HTTPStatus.CONFLICT


class PayloadTooLargeError(ServiceError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class BusinessRuleError(ServiceError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class FieldValidationError(BusinessRuleError):
    """Reports several invalid fields in one response."""

    def __init__(self, fields: dict[str, FieldError]) -> None:
        summary = ", ".join(f"{name}: {error.code}" for name, error in fields.items())
        super().__init__(ErrorCode.VALIDATION_FAILED, f"invalid fields ({summary})")
        self.fields = fields


class ServiceUnavailableError(ServiceError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
