"""Turns a full disk into a `storage_full` response."""

import errno
from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.exceptions import HTTPException

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import ServiceError

logger = structlog.get_logger()


class InsufficientStorageError(ServiceError):
    status_code = HTTPStatus.INSUFFICIENT_STORAGE


def is_disk_full_error(error: BaseException | None) -> bool:
    return isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT)


class StorageRoute(APIRoute):
    """Wraps the whole call, since FastAPI spools an upload to disk before the route runs."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        default_handler = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                return await default_handler(request)
            except (OSError, HTTPException) as error:
                # FastAPI reports a failed spool as an HTTPException caused by the OSError.
                if not (is_disk_full_error(error) or is_disk_full_error(error.__cause__)):
                    raise
                logger.exception("storage_full")
                raise InsufficientStorageError(
                    ErrorCode.STORAGE_FULL, "the storage or temporary directory has no free space"
                ) from error

        return handle_request
