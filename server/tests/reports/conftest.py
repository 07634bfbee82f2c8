from datetime import UTC, datetime

import pytest

from tests.reports.api import submit_hours
from tests.timesheets.api import post_timesheet_action


@pytest.fixture
async def employee(factory, contractor, approver):
    """An employee who has been due to work since the week of 27 December 2026."""
    return await factory.create_user(
        contractor,
        approver_id=approver.id,
        full_name="Imran Khan",
        employee_number="00123",
        created_at=datetime(2026, 12, 27, tzinfo=UTC),
    )


@pytest.fixture
def approve_hours(employee_client, approver_client):
    """Returns a function that submits and approves one week of the employee."""

    async def submit_and_approve(*arguments):
        submitted = await submit_hours(employee_client, *arguments)
        (await post_timesheet_action(approver_client, submitted, "approve")).raise_for_status()

    return submit_and_approve
