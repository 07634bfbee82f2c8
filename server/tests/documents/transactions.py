"""Injects faults and races at the commit of an HTTP call."""

import asyncio
from contextlib import contextmanager
from unittest.mock import patch

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.events.publisher import PENDING_CHANGES_KEY

LOCK_WAIT_TIMEOUT_SECONDS = 10
LOCK_WAIT_STATEMENT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@contextmanager
def intercept_write_commit(*, before=None, after=None):
    """Await `before` and `after` around each commit that publishes a change."""
    original_commit = AsyncSession.commit

    async def commit_with_callbacks(session):
        is_write = PENDING_CHANGES_KEY in session.info
        if is_write and before:
            await before()
        await original_commit(session)
        if is_write and after:
            await after()

    with patch.object(AsyncSession, "commit", commit_with_callbacks):
        yield


async def raise_connection_error():
    raise ConnectionResetError


async def wait_for_blocked_statement(engine):
    async with asyncio.timeout(LOCK_WAIT_TIMEOUT_SECONDS), engine.connect() as connection:
        while not await connection.scalar(LOCK_WAIT_STATEMENT):
            # PostgreSQL caches pg_stat_activity until the transaction ends.
            await connection.rollback()


async def run_overlapping_calls(engine, first_call, second_call):
    """Delay the commit of `first_call` until `second_call` waits for one of its locks."""
    second_tasks = []

    async def start_second_call():
        if not second_tasks:
            second_tasks.append(asyncio.create_task(second_call))
            await wait_for_blocked_statement(engine)

    with intercept_write_commit(before=start_second_call):
        first_response = await first_call
    return first_response, await second_tasks[0]
