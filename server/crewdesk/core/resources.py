"""The objects that one server process shares between calls, and their route dependencies."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from crewdesk.core.database import create_database_engine
from crewdesk.core.mail import Mailer
from crewdesk.core.settings import Settings


@dataclass(frozen=True)
class Resources:
    settings: Settings
    mailer: Mailer
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]


def create_resources(settings: Settings, mailer: Mailer) -> Resources:
    engine = create_database_engine(settings.database_url)
    return Resources(settings, mailer, engine, async_sessionmaker(engine, expire_on_commit=False))


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    # Not a sub-dependency: FastAPI traverses those again for each user of DatabaseSession.
    resources = await get_resources(connection)
    async with resources.session_factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
