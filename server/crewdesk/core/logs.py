"""JSON logs with a request id. Bodies, headers and query strings are never logged."""

import logging
from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.middleware.errors import ServerErrorMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from crewdesk.core.error_handlers import handle_unexpected_error

# RequestLogMiddleware logs these uvicorn events itself, with a request id and no query string.
REPLACED_MESSAGE_PREFIXES = (
    '%s - "WebSocket',
    "connection open",
    "connection closed",
    "connection rejected",
    "Exception in ASGI application",
)

logger = structlog.get_logger()


class LibraryLogHandler(logging.Handler):
    """Writes the records of the standard logging module through structlog."""

    def emit(self, record: logging.LogRecord) -> None:
        if record.name == "uvicorn.error" and str(record.msg).startswith(REPLACED_MESSAGE_PREFIXES):
            return
        try:
            message = record.getMessage()
            logger.log(record.levelno, message, logger=record.name, exc_info=record.exc_info)
        except Exception:
            self.handleError(record)


# Below INFO, uvicorn logs WebSocket frames, which contain access tokens.
library_log_handler = LibraryLogHandler(logging.INFO)


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            structlog.processors.JSONRenderer(),
        ],
        # One write per line, so the lines of processes that share stdout do not interleave.
        logger_factory=structlog.WriteLoggerFactory(),
    )
    logging.getLogger().addHandler(library_log_handler)
    logging.captureWarnings(True)

    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # uvicorn writes no access log, which includes query strings, when it reaches no handler.
    access_logger = logging.getLogger("uvicorn.access")
    access_logger.handlers.clear()
    access_logger.propagate = False


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        # FastAPI's own instance is outermost, where a 500 would get no request id or log entry.
        self.app = ServerErrorMiddleware(app, handler=handle_unexpected_error)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = perf_counter()

        async def send_with_request_id(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
                logger.info(
                    "http_request",
                    method=scope["method"],
                    path=scope["path"],
                    status=message["status"],
                    duration_ms=round((perf_counter() - start_time) * 1000, 1),
                )
            elif message["type"] == "websocket.accept":
                logger.info("websocket_accepted", path=scope["path"])
            elif message["type"] == "websocket.close":
                logger.info("websocket_closed", path=scope["path"], close_code=message["code"])
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("unhandled_exception", path=scope["path"])
                raise
