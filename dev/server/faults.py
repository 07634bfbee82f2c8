"""Delays, fails or drops the calls that match a configured fault."""

import asyncio
import re
from contextlib import suppress
from enum import StrEnum, auto

from pydantic import PrivateAttr
from starlette.responses import PlainTextResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from crewdesk.core.schemas import ApiModel

CONTROL_PREFIX = "/dev"


class FaultMode(StrEnum):
    DELAY = auto()
    FAIL = auto()
    REFUSE = auto()
    LOSE_RESPONSE = auto()


class Fault(ApiModel):
    mode: FaultMode
    path_pattern: re.Pattern[str] = re.compile(".*")
    method: str | None = None
    # None applies the fault until the faults are cleared.
    call_count: int | None = None
    delay_ms: int = 20_000
    status_code: int = 500
    _cleared: asyncio.Event = PrivateAttr(default_factory=asyncio.Event)

    async def delay_call(self) -> None:
        with suppress(TimeoutError):
            await asyncio.wait_for(self._cleared.wait(), self.delay_ms / 1000)

    def release_delayed_calls(self) -> None:
        self._cleared.set()

    def matches_call(self, scope: Scope) -> bool:
        return (
            self.call_count != 0
            and self.method in (None, scope["method"])
            and self.path_pattern.fullmatch(scope["path"]) is not None
        )


async def discard_message(_: Message) -> None:
    pass


async def drop_connection(send: Send) -> None:
    """Start a response and never finish it, which makes uvicorn close the socket."""
    headers = [(b"content-length", b"1")]
    await send({"type": "http.response.start", "status": 200, "headers": headers})


class FaultMiddleware:
    def __init__(self, app: ASGIApp, faults: list[Fault]) -> None:
        self.app = app
        self.faults = faults

    def consume_fault(self, scope: Scope) -> Fault | None:
        if scope["type"] != "http" or scope["path"].startswith(CONTROL_PREFIX):
            return None
        fault = next((fault for fault in self.faults if fault.matches_call(scope)), None)
        if fault and fault.call_count:
            fault.call_count -= 1
        return fault

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        fault = self.consume_fault(scope)
        if fault is None:
            await self.app(scope, receive, send)
            return

        match fault.mode:
            case FaultMode.DELAY:
                await fault.delay_call()
                await self.app(scope, receive, send)
            case FaultMode.FAIL:
                await PlainTextResponse("Injected fault", fault.status_code)(scope, receive, send)
            case FaultMode.REFUSE:
                await drop_connection(send)
            case FaultMode.LOSE_RESPONSE:
                await self.app(scope, receive, discard_message)
                await drop_connection(send)
