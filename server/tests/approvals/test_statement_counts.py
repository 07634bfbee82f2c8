from datetime import UTC, datetime
from unittest.mock import Mock

import pytest
from sqlalchemy import event

from tests.requests.api import submit_vacation
from tests.timesheets.api import submit_timesheet


@pytest.fixture
async def team_records(factory, contractor, approver, approver_client, admin, create_client):
    """At least three rows for each list that the approver reads."""
    created_at = datetime(2026, 6, 1, tzinfo=UTC)
    for week_start in ["2026-12-13", "2026-12-20", "2026-12-27"]:
        user = await factory.create_user(contractor, approver_id=approver.id, created_at=created_at)
        client = await create_client(user)
        await submit_vacation(client)
        await submit_timesheet(client, week_start)
        await submit_timesheet(approver_client, week_start)


@pytest.fixture
def statement_listener(resources):
    listener = Mock()
    event.listen(resources.engine.sync_engine, "after_cursor_execute", listener)
    yield listener
    event.remove(resources.engine.sync_engine, "after_cursor_execute", listener)


# Each count includes the statement that authenticates the call.
@pytest.mark.parametrize("limit", [1, 3])
@pytest.mark.parametrize(
    ("path", "params", "expected_count"),
    [
        ("/approvals", {}, 2),
        ("/timesheets", {}, 2),
        ("/timesheets/weeks", {}, 2),
        ("/team/absences", {"startDate": "2027-02-01", "endDate": "2027-02-28"}, 2),
        ("/team/missing-timesheets", {}, 3),
    ],
)
async def test_statement_count_is_independent_of_page_size(
    create_client, approver, team_records, statement_listener, path, params, limit, expected_count
):
    client = await create_client(approver)
    statement_listener.reset_mock()

    response = await client.get(path, params={**params, "limit": limit})

    assert len(response.json()["items"]) == limit
    assert statement_listener.call_count == expected_count
