from decimal import Decimal

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.error_handlers import build_error_response
from crewdesk.core.errors import PayloadTooLargeError
from crewdesk.core.limits import MAX_FILE_BYTES, MAX_JSON_BODY_BYTES

MULTIPART_OVERHEAD_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Selects the body limit by content type, and refuses a declared excess with a JSON error."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        if headers.get("content-type", "").startswith("multipart/form-data"):
            max_bytes, code = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES, ErrorCode.FILE_TOO_LARGE
        else:
            max_bytes, code = MAX_JSON_BODY_BYTES, ErrorCode.PAYLOAD_TOO_LARGE

        content_length = headers.get("content-length", "")
        # int() raises ValueError for more than 4,300 digits.
        if content_length.isdecimal() and Decimal(content_length) > max_bytes:
            message = f"content_length={content_length} exceeds max_bytes={max_bytes}"
            await build_error_response(PayloadTooLargeError(code, message))(scope, receive, send)
            return

        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
