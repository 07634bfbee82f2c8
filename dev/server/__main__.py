"""Runs the stand-in server: `dev` on persistent sample data, `test` on a throwaway database."""

import asyncio
import json
import signal
import socket
from contextlib import nullcontext
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory

import time_machine
import typer
import uvicorn
from fastapi import FastAPI

from crewdesk.auth.passwords import hashing_context
from dev.seed.main import describe_logins, seed_database
from dev.server.app import create_stand_in_app
from dev.server.databases import create_temporary_database, prepare_database
from dev.server.settings import MIN_BCRYPT_ROUNDS, build_dev_settings

DEV_DATABASE_NAME = "crewdesk_dev"
DEV_STORAGE_DIRECTORY = Path(__file__).parents[1] / ".data" / "files"

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


async def serve_app(app: FastAPI, listener: socket.socket) -> None:
    # uvicorn raises the signal again after its shutdown, which would skip the callers' clean-up.
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    config = uvicorn.Config(app, log_level="critical", timeout_graceful_shutdown=1)
    await uvicorn.Server(config).serve([listener])


async def serve_dev_database(host: str, port: int) -> None:
    settings = build_dev_settings(await prepare_database(DEV_DATABASE_NAME), DEV_STORAGE_DIRECTORY)
    await seed_database(settings)
    print(describe_logins(), flush=True)
    await serve_app(create_stand_in_app(settings), socket.create_server((host, port)))


async def serve_test_database(shared_database_url: str | None, is_seeded: bool) -> None:
    database = (
        nullcontext(shared_database_url) if shared_database_url else create_temporary_database()
    )
    async with database as database_url:
        with TemporaryDirectory() as storage_directory:
            settings = build_dev_settings(database_url, Path(storage_directory))
            if is_seeded:
                await seed_database(settings)
            listener = socket.create_server(("127.0.0.1", 0))
            url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            print(json.dumps({"url": url, "databaseUrl": database_url}), flush=True)
            await serve_app(create_stand_in_app(settings), listener)


@cli.command("dev")
def run_dev_server(host: str = "127.0.0.1", port: int = 8000) -> None:
    asyncio.run(serve_dev_database(host, port))


@cli.command("test")
def run_test_server(start_time: str, database_url: str | None = None, seed: bool = False) -> None:
    """Listen on a free port, and print the address as one JSON line."""
    hashing_context.update(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)
    time_machine.travel(datetime.fromisoformat(start_time).timestamp()).start()
    asyncio.run(serve_test_database(database_url, seed))


if __name__ == "__main__":
    cli()
