"""Runs the production entry points in subprocesses, which read the real clock."""

import asyncio
import json
import os
import re
import sys
from asyncio.subprocess import PIPE, STDOUT
from contextlib import AsyncExitStack, asynccontextmanager
from pathlib import Path
from subprocess import CompletedProcess

from httpx2 import AsyncClient, AsyncHTTPTransport, Limits

from tests.smtp import LOOPBACK_HOST
from tests.waiting import TIMEOUT_SECONDS, wait_until

SERVER_DIRECTORY = Path(__file__).parents[1]
UVICORN_ARGUMENTS = ["uvicorn", "crewdesk.main:create_app", "--factory", "--port", "0"]
WARNING_FILTERS = "default,ignore:'crypt' is deprecated"


def build_environment(settings, smtp_port):
    return {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "MAIL_FROM": settings.mail_from,
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
    }


@asynccontextmanager
async def start_module(arguments, environment, stderr):
    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"PYTHONWARNINGS": WARNING_FILTERS} | environment,
        stdout=PIPE,
        stderr=stderr,
    )
    try:
        yield process
    finally:
        if process.returncode is None:
            process.kill()
        await process.wait()


async def run_module(arguments, environment):
    async with start_module(arguments, environment, PIPE) as process:
        stdout, stderr = await asyncio.wait_for(process.communicate(), TIMEOUT_SECONDS)
    return CompletedProcess(arguments, process.returncode, stdout.decode(), stderr.decode())


class ServerProcess:
    """A uvicorn process with its scheduled jobs. `output` holds its stdout and stderr."""

    def __init__(self, process):
        self.process = process
        self.port = None
        self.output = b""
        self.reader_task = asyncio.create_task(self.read_output())
        # Without keep-alive, a client has no connection to close.
        self.transport = AsyncHTTPTransport(limits=Limits(max_keepalive_connections=0))

    async def read_output(self):
        async for line in self.process.stdout:
            self.output += line

    async def find_port(self):
        assert not self.reader_task.done(), self.output.decode()
        match = re.search(rb"running on http://127\.0\.0\.1:(\d+)", self.output)
        return match and int(match[1])

    def create_client(self, headers=None):
        return AsyncClient(
            transport=self.transport,
            base_url=f"http://{LOOPBACK_HOST}:{self.port}",
            headers=headers,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )

    async def stop_with_signal(self, signal_number):
        self.process.send_signal(signal_number)
        await asyncio.wait_for(self.process.wait(), TIMEOUT_SECONDS)
        await self.reader_task

    def parse_log_entries(self):
        return [json.loads(line) for line in self.output.splitlines()]


@asynccontextmanager
async def start_servers(environment, process_count):
    servers = []
    async with AsyncExitStack() as exit_stack:
        for _ in range(process_count):
            process_context = start_module(UVICORN_ARGUMENTS, environment, STDOUT)
            servers.append(ServerProcess(await exit_stack.enter_async_context(process_context)))
        for server in servers:
            server.port = await wait_until(server.find_port)
        yield servers
    await asyncio.gather(*(server.reader_task for server in servers))
