from datetime import UTC, datetime

import pytest

from crewdesk.users.models import Role
from tests.candidates.api import create_candidate
from tests.delegations.api import create_delegation
from tests.dependents.api import create_dependent
from tests.documents.api import create_document
from tests.holidays.api import create_holiday
from tests.requests.api import submit_travel
from tests.sites.api import create_site
from tests.timesheets.api import submit_timesheet
from tests.vacation.api import approve_vacation

JOIN_TIME = datetime(2026, 6, 1, tzinfo=UTC)
WEEK_STARTS = ["2026-12-13", "2026-12-20", "2026-12-27"]
FUTURE_DATES = ["2027-02-07", "2027-02-08", "2027-02-09"]


@pytest.fixture
async def list_records(factory, contractor, create_client, admin_client):
    """At least three rows, each with its own related records, in every list of `admin`."""
    for week_start, future_date in zip(WEEK_STARTS, FUTURE_DATES, strict=True):
        colleague = await factory.create_user(contractor, role=Role.ADMIN, created_at=JOIN_TIME)
        colleague_client = await create_client(colleague)
        await submit_timesheet(colleague_client, week_start)
        await submit_travel(colleague_client)
        await approve_vacation(colleague_client, admin_client)
        await create_document(colleague_client, expiryDate=future_date)

        await submit_timesheet(admin_client, week_start)
        await approve_vacation(admin_client, colleague_client, future_date, future_date)
        await create_dependent(admin_client, documentId=await create_document(admin_client))
        await create_delegation(admin_client, colleague, future_date, future_date)
        candidate = await create_candidate(admin_client)
        await create_document(admin_client, candidateId=candidate["id"])
        await create_holiday(colleague_client, week_start)

    for site_code in ["JUB-01", "JUB-02", "JUB-03"]:
        await create_site(admin_client, site_code)
