"""Operations on the temporary database of a test worker."""

from contextlib import asynccontextmanager
from functools import cache
from uuid import uuid4

from sqlalchemy import make_url, text

from crewdesk.core.models import Base
from dev.server.databases import build_database_url, drop_database, open_maintenance_connection

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND backend_type = 'client backend'"
    " AND pid <> pg_backend_pid()"
)


@cache
def build_delete_statement():
    deletes = "".join(f"DELETE FROM {table};" for table in reversed(Base.metadata.sorted_tables))
    return text(f"DO $$ BEGIN {deletes} END $$")


async def reset_resources(resources):
    """Empty the database and the in-memory mailbox."""
    resources.mailer.mails.clear()
    resources.mailer.is_available = True
    async with resources.engine.begin() as connection:
        await connection.execute(build_delete_statement())


async def disable_synchronous_commit(database_url):
    """Skip the disk flush of each commit, which matters only if PostgreSQL itself crashes."""
    database_name = make_url(database_url).database
    async with open_maintenance_connection() as connection:
        await connection.execute(
            text(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        )


async def terminate_connections(engine):
    """Terminate the connections of every process to the database of `engine`."""
    async with engine.connect() as connection:
        await connection.execute(TERMINATE_OTHER_CONNECTIONS)
    await engine.dispose()


@asynccontextmanager
async def create_empty_database():
    """Yield the address of a database to which no migration has been applied."""
    database_name = f"crewdesk_test_{uuid4().hex}"
    async with open_maintenance_connection() as connection:
        await connection.execute(
            text(f"CREATE DATABASE {database_name} ENCODING 'UTF8' TEMPLATE template0")
        )
    try:
        yield build_database_url(database_name)
    finally:
        await drop_database(database_name)
