"""Failures that occur after an action has written, which no route produces on demand."""

from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.exc import StaleDataError

from crewdesk.core.errors import ForbiddenError
from crewdesk.decisions.bulk import run_bulk_action
from crewdesk.decisions.schemas import BulkItem
from crewdesk.requests.models import ServiceRequest
from crewdesk.users.models import User


@pytest.fixture
async def session(resources):
    async with resources.session_factory() as session:
        yield session


@pytest.fixture
async def actor(session, admin):
    return await session.get(User, admin.id, options=[joinedload(User.contractor)])


async def run_failing_action(session, actor, error):
    async def write_and_raise(item):
        actor.full_name = "Changed Name"
        await session.flush()
        raise error

    items = [BulkItem(id=uuid4(), version=1)]
    return await run_bulk_action(
        session, actor, items, models=[ServiceRequest], apply_action=write_and_raise
    )


async def test_failure_rolls_back_writes_of_item(session, actor):
    await run_failing_action(session, actor, ForbiddenError("refused"))

    assert await session.scalar(select(User.full_name)) == "Dana Yousef"


async def test_actor_and_contractor_are_loaded_after_failure(session, actor):
    await run_failing_action(session, actor, ForbiddenError("refused"))

    assert (actor.full_name, actor.contractor.name) == ("Dana Yousef", "Harbor Line")


async def test_stale_flush_is_a_version_conflict_of_item(session, actor):
    bulk_result = await run_failing_action(session, actor, StaleDataError())

    assert bulk_result.results[0].error.code == "version_conflict"
