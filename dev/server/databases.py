"""Creates and drops the databases of the dev server, the tests and the benchmark."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

from asyncpg import PostgresError
from sqlalchemy import make_url, text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection

from crewdesk.core.database import create_database_engine
from crewdesk.migrations.runner import upgrade_database

LOCAL_SOCKET_URL = "postgresql:///postgres"


def build_database_url(database_name: str) -> str:
    """Return the address of `database_name` on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL") or LOCAL_SOCKET_URL)
    return server_url.set(database=database_name).render_as_string(hide_password=False)


@asynccontextmanager
async def open_maintenance_connection() -> AsyncIterator[AsyncConnection]:
    engine = create_database_engine(build_database_url("postgres"))
    try:
        async with engine.connect() as connection:
            yield await connection.execution_options(isolation_level="AUTOCOMMIT")
    except (OSError, DBAPIError, PostgresError) as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL is not usable ({cause}). Start it and run "
            "`sudo -u postgres createuser --createdb $USER`, or set DATABASE_URL."
        ) from error
    finally:
        await engine.dispose()


async def prepare_database(database_name: str) -> str:
    """Create the database if it is missing, migrate it, and return its address."""
    async with open_maintenance_connection() as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(statement, {"name": database_name}):
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            await connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    database_url = build_database_url(database_name)
    # Alembic's env.py starts its own event loop.
    await asyncio.to_thread(upgrade_database, database_url)
    return database_url


async def drop_database(database_name: str) -> None:
    async with open_maintenance_connection() as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(database_name)
        await connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    database_name = f"crewdesk_test_{uuid4().hex}"
    try:
        yield await prepare_database(database_name)
    finally:
        await drop_database(database_name)
