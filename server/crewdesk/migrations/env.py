import asyncio

from alembic import context
from sqlalchemy import Connection

import crewdesk.main  # noqa: F401 - importing the application registers every model
from crewdesk.core.database import create_database_engine
from crewdesk.core.models import Base
from crewdesk.core.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    configured_url = context.config.attributes.get("database_url")
    engine = create_database_engine(configured_url or load_settings(DatabaseSettings).database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
