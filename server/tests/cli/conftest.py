from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.server.databases import build_database_url, drop_database, open_maintenance_connection


@pytest.fixture
async def empty_database_url():
    """The address of a database to which no migration has been applied."""
    database_name = f"crewdesk_test_{uuid4().hex}"
    async with open_maintenance_connection() as connection:
        await connection.execute(
            text(f"CREATE DATABASE {database_name} ENCODING 'UTF8' TEMPLATE template0")
        )
    yield build_database_url(database_name)
    await drop_database(database_name)
