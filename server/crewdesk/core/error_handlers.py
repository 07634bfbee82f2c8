"""Gives every failure the `{code, message, fields}` response shape."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import (
    BusinessRuleError,
    ConflictError,
    ErrorResponse,
    ServiceError,
    ServiceUnavailableError,
)
from crewdesk.core.validation import build_validation_error

logger = structlog.get_logger()

CODES_BY_HTTP_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}
DATA_EXCEPTION_SQLSTATE_PREFIX = "22"
OUTAGE_SQLSTATE_PREFIXES = (
    "08",  # connection exception
    "25006",  # read-only transaction, as on a standby during a failover
    "28",  # invalid authorization
    "3D",  # unknown database
    "40",  # deadlock or serialization failure
    "53",  # insufficient resources: disk, memory or connection slots
    "57",  # cancelled statement, shutdown or start-up
    "58",  # I/O error
)


def describe_error(error: Exception) -> str:
    """Omit the lines after the first, which can hold SQL and row values."""
    cause = error.orig if isinstance(error, DBAPIError) else error
    first_line, _, _ = str(cause).partition("\n")
    return first_line or type(cause).__name__


def build_error_response(error: ServiceError) -> JSONResponse:
    body = error.build_response_body()
    return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)


async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
    body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="unhandled server exception")
    return JSONResponse(body.model_dump(mode="json"), HTTPStatus.INTERNAL_SERVER_ERROR)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ServiceError)
    async def handle_service_error(_: Request, error: ServiceError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI prefixes each location with "body", "query" or "path".
        return build_error_response(build_validation_error(error.errors(), location_offset=1))

    @app.exception_handler(StaleDataError)
    async def handle_stale_data(_: Request, error: StaleDataError) -> JSONResponse:
        message = "version changed in a concurrent transaction"
        return build_error_response(ConflictError(ErrorCode.VERSION_CONFLICT, message))

    @app.exception_handler(OSError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("service_unavailable", error=describe_error(error))
        message = "the database or the storage directory is unavailable"
        return build_error_response(ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, message))

    @app.exception_handler(DBAPIError)
    async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        if error.connection_invalidated or sqlstate.startswith(OUTAGE_SQLSTATE_PREFIXES):
            return await handle_outage(request, error)
        if not sqlstate.startswith(DATA_EXCEPTION_SQLSTATE_PREFIX):
            raise error
        # The driver's message quotes the value, so it is neither logged nor returned.
        logger.warning("database_rejected_value", sqlstate=sqlstate)
        message = f"the database rejected a value with sqlstate={sqlstate}"
        return build_error_response(BusinessRuleError(ErrorCode.INVALID_VALUE, message))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_VALUE)
        body = ErrorResponse(code=code, message=error.detail)
        return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)
