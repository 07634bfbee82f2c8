"""Runs the production entry point in separate uvicorn processes, with its scheduled jobs."""

import asyncio
import os
import re
import socket
import sys
from contextlib import asynccontextmanager
from dataclasses import dataclass

import pytest
from httpx2 import AsyncClient
from sqlalchemy import text

from tests.events.api import (
    TIMEOUT_SECONDS,
    commit_change,
    receive_close_code,
    receive_message,
    receive_pending_messages,
)
from tests.requests.api import post_action, submit_vacation

UVICORN_ARGUMENTS = ["-m", "uvicorn", "crewdesk.main:create_app", "--factory", "--port", "0"]
WARNING_FILTERS = "default,ignore:'crypt' is deprecated"
TERMINATE_OTHER_BACKENDS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND backend_type = 'client backend'"
    " AND pid <> pg_backend_pid()"
)


@dataclass
class ServerProcess:
    process: asyncio.subprocess.Process
    port: int


@pytest.fixture(autouse=True)
def clock():
    """Leaves the real clock in place, because the server processes cannot share another."""


@pytest.fixture
def server_environment(settings):
    # The SMTP port is bound here and not listening, so every delivery is refused.
    with socket.socket() as smtp_socket:
        smtp_socket.bind(("127.0.0.1", 0))
        yield os.environ | {
            "DATABASE_URL": settings.database_url,
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "STORAGE_DIRECTORY": str(settings.storage_directory),
            "MAIL_FROM": settings.mail_from,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_socket.getsockname()[1]),
            "PYTHONWARNINGS": WARNING_FILTERS,
        }


async def terminate_database_connections(resources):
    async with resources.engine.connect() as connection:
        await connection.execute(TERMINATE_OTHER_BACKENDS)
    await resources.engine.dispose()


async def stop_process(process):
    """Send SIGTERM and return the remaining output."""
    process.terminate()
    output, _ = await asyncio.wait_for(process.communicate(), TIMEOUT_SECONDS)
    return output.decode()


@asynccontextmanager
async def run_server_process(environment, working_directory):
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        *UVICORN_ARGUMENTS,
        cwd=working_directory,
        env=environment,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    try:
        output = await asyncio.wait_for(process.stdout.readuntil(b"to quit)"), TIMEOUT_SECONDS)
        yield ServerProcess(process, int(re.search(rb"http://127\.0\.0\.1:(\d+)", output)[1]))
    finally:
        if process.returncode is None:
            await stop_process(process)


@pytest.fixture
async def first_server(server_environment, pytestconfig):
    async with run_server_process(server_environment, pytestconfig.rootpath) as server:
        yield server


@pytest.fixture
def server_port(first_server):
    return first_server.port


@pytest.fixture
async def second_server_client(server_environment, pytestconfig, approver_client):
    """The approver's client for a second server process."""
    async with (
        run_server_process(server_environment, pytestconfig.rootpath) as server,
        AsyncClient(
            base_url=f"http://127.0.0.1:{server.port}",
            headers=approver_client.headers,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        ) as client,
    ):
        yield client


async def test_approval_reaches_websocket_of_another_process(
    resources, contractor, employee_client, subscribe_client, second_server_client
):
    submitted = await submit_vacation(employee_client)
    websocket = await subscribe_client(employee_client)
    await receive_pending_messages(resources, contractor, websocket)

    (await post_action(second_server_client, submitted, "approve")).raise_for_status()

    assert await receive_pending_messages(resources, contractor, websocket) == [
        {"type": "change", "resource": "vacation", "id": None},
        {"type": "change", "resource": "notification", "id": None},
        {"type": "change", "resource": "request", "id": submitted.json()["id"]},
    ]


async def test_listener_resumes_after_terminated_connection(
    resources, contractor, subscribe_client, employee_client
):
    websocket = await subscribe_client(employee_client)

    await terminate_database_connections(resources)
    first_message = await receive_message(websocket)
    await commit_change(resources, contractor, "holiday")

    assert first_message == {"type": "resync"}
    assert await receive_message(websocket) == {"type": "change", "resource": "holiday", "id": None}


async def test_shutdown_with_open_websocket_is_clean(
    employee_client, subscribe_client, first_server
):
    websocket = await subscribe_client(employee_client)

    output = await stop_process(first_server.process)

    assert await receive_close_code(websocket) == 1012
    assert "Application shutdown complete" in output
    assert not re.search("warning|error|traceback", output, re.IGNORECASE), output
