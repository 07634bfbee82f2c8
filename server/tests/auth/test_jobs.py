from datetime import timedelta

import pytest
from sqlalchemy import func, select

from crewdesk.auth.jobs import delete_expired_auth_records
from crewdesk.auth.models import AuthSession, Challenge, Throttle
from crewdesk.core.jobs import run_job
from tests.auth.api import start_password_reset


async def count_rows(resources, model):
    async with resources.session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(
    ("model", "elapsed_time", "expected_row_count"),
    [
        (Challenge, timedelta(minutes=29), 1),
        (Challenge, timedelta(minutes=30), 0),
        (Throttle, timedelta(hours=23), 1),
        (Throttle, timedelta(hours=24), 0),
        (AuthSession, timedelta(days=6), 1),
        (AuthSession, timedelta(days=7), 0),
    ],
)
async def test_job_deletes_only_expired_rows(
    client, sign_in_response, resources, clock, model, elapsed_time, expected_row_count
):
    await start_password_reset(client)
    clock.shift(elapsed_time)

    await run_job(resources, delete_expired_auth_records)

    assert await count_rows(resources, model) == expected_row_count
