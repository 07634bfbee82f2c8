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
from crewdesk.core.errors import ConflictError, ErrorResponse, ServiceError, ServiceUnavailableError
from crewdesk.core.validation import build_validation_error

logger = structlog.get_logger()

CODES_BY_HTTP_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


def build_error_response(error: ServiceError) -> JSONResponse:
    body = error.build_response_body()
    return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)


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

    @app.exception_handler(DBAPIError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(ConnectionError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        if isinstance(error, DBAPIError) and not error.connection_invalidated:
            raise error
        logger.warning("database_unavailable", error_type=type(error).__name__)
        message = "the database connection is unavailable"
        return build_error_response(ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, message))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_VALUE)
        body = ErrorResponse(code=code, message=error.detail)
        return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="unhandled server exception")
        return JSONResponse(body.model_dump(mode="json"), HTTPStatus.INTERNAL_SERVER_ERROR)
