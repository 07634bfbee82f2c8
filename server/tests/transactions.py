"""Forces an order on concurrent HTTP calls, and injects faults at their commit."""

import asyncio
from contextlib import contextmanager
from unittest.mock import patch

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.events.publisher import PENDING_CHANGES_KEY
from tests.waiting import wait_until

BLOCKED_CONNECTION_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_connections(engine, expected_count):
    async def has_expected_count():
        async with engine.connect() as connection:
            return await connection.scalar(BLOCKED_CONNECTION_COUNT) >= expected_count

    await wait_until(has_expected_count)


async def run_queued_calls(engine, record, *calls):
    """Start all `calls` before any can commit; they lock `record` in the given order."""
    model = type(record)
    tasks = []
    async with engine.begin() as connection:
        await connection.execute(
            select(model.id).where(model.id == record.id).with_for_update(key_share=True)
        )
        for call in calls:
            tasks.append(asyncio.create_task(call))
            await wait_for_blocked_connections(engine, len(tasks))
    return await asyncio.gather(*tasks)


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


async def run_overlapping_calls(engine, first_call, second_call):
    """Delay the commit of `first_call` until `second_call` waits for one of its locks."""
    second_tasks = []

    async def start_second_call():
        if not second_tasks:
            second_tasks.append(asyncio.create_task(second_call))
            await wait_for_blocked_connections(engine, 1)

    with intercept_write_commit(before=start_second_call):
        first_response = await first_call
    return first_response, await second_tasks[0]
