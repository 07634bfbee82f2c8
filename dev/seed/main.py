"""Seeds the sample data by replaying three months of actions against the real application."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace

from fastapi import FastAPI
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, async_sessionmaker
from structlog.testing import capture_logs

from crewdesk.auth.models import AuthSession, Throttle
from crewdesk.auth.passwords import hashing_context
from crewdesk.contractors.models import Contractor
from crewdesk.core.settings import Settings
from crewdesk.mail.models import OutboxMail
from crewdesk.main import create_app
from dev.seed.client import SeedClient
from dev.seed.data.people import HARBOR_LINE, PEOPLE
from dev.seed.steps.accounts import build_account_steps
from dev.seed.steps.administration import build_administration_steps
from dev.seed.steps.documents import build_document_steps
from dev.seed.steps.requests import build_request_steps
from dev.seed.steps.timesheets import build_timesheet_steps
from dev.server.mailer import InMemoryMailer
from dev.server.settings import DEV_PASSWORD, MIN_BCRYPT_ROUNDS

LOGIN_DESCRIPTIONS = {
    "imran": "employee",
    "omar": "approver, with one-time code",
    "dana": "administrator, with one-time code",
    "salma": "administrator of a second contractor, with one-time code",
}


def describe_logins() -> str:
    logins = [
        f"  {PEOPLE[username].email:<19}{description}"
        for username, description in LOGIN_DESCRIPTIONS.items()
    ]
    heading = f"Test logins (password: {DEV_PASSWORD})"
    return "\n".join([heading, *logins, "One-time codes are printed in this terminal."])


async def seed_database(settings: Settings) -> None:
    """Seed once, in a single transaction, so an interrupted run leaves no rows."""
    mailer = InMemoryMailer()
    app = create_app(settings, mailer)
    engine = app.state.resources.engine
    try:
        async with engine.begin() as connection:
            await connection.execute(select(func.pg_advisory_xact_lock(func.hashtext(__name__))))
            if await connection.scalar(select(exists().where(Contractor.id == HARBOR_LINE.id))):
                return
            with capture_logs(), use_min_bcrypt_rounds():
                await replay_history(app, connection, mailer)
            for model in (OutboxMail, AuthSession, Throttle):
                await connection.execute(delete(model))
    finally:
        await engine.dispose()


@contextmanager
def use_min_bcrypt_rounds() -> Iterator[None]:
    original_configuration = hashing_context.to_dict()
    hashing_context.update(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)
    try:
        yield
    finally:
        hashing_context.load(original_configuration)


async def replay_history(app: FastAPI, connection: AsyncConnection, mailer: InMemoryMailer) -> None:
    # With rollback_only, a route's commit does not commit the transaction of `connection`.
    session_factory = async_sessionmaker(
        connection, expire_on_commit=False, join_transaction_mode="rollback_only"
    )
    app.state.resources = replace(app.state.resources, session_factory=session_factory)
    async with AsyncClient(transport=ASGITransport(app), base_url="http://seed") as http_client:
        client = SeedClient(http_client, app.state.resources, mailer)
        await client.timeline.run_steps(
            [
                *build_account_steps(client),
                *build_document_steps(client),
                *build_request_steps(client),
                *build_timesheet_steps(client),
                *build_administration_steps(client),
            ]
        )
