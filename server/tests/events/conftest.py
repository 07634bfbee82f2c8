import asyncio
import socket
from contextlib import AsyncExitStack
from unittest.mock import patch

import pytest
import uvicorn

from crewdesk.background import JOB_INTERVALS
from crewdesk.main import create_app
from dev.server.mailer import InMemoryMailer
from tests.events.api import authenticate_websocket, connect_websocket


@pytest.fixture(scope="module")
async def server_port(settings):
    """The port of a second application that uvicorn serves in this process, without jobs."""
    server = uvicorn.Server(uvicorn.Config(create_app(settings, InMemoryMailer()), log_config=None))
    with (
        socket.create_server(("127.0.0.1", 0)) as server_socket,
        patch.dict(JOB_INTERVALS, clear=True),
    ):
        server_task = asyncio.create_task(server.serve([server_socket]))
        yield server_socket.getsockname()[1]
        server.should_exit = True
        await server_task


@pytest.fixture
async def open_websocket(server_port):
    async with AsyncExitStack() as exit_stack:
        yield lambda: exit_stack.enter_async_context(connect_websocket(server_port))


@pytest.fixture
def subscribe_client(open_websocket):
    """Returns a function that opens a ready WebSocket for the session of an HTTP client."""

    async def open_authenticated_websocket(client):
        websocket = await open_websocket()
        await authenticate_websocket(websocket, client)
        return websocket

    return open_authenticated_websocket
