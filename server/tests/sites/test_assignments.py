"""Days in these tests are days of January 2027."""

import pytest
from sqlalchemy import select

from crewdesk.sites.models import SiteAssignment
from tests.requests.api import post_action, submit_mobilization, submit_request


@pytest.fixture
def process_requests(employee_client, approver_client, admin_client):
    async def process_requests_in_order(requests):
        for request_type, site_code, day in requests:
            payload = {"effectiveDate": f"2027-01-{day:02}", "siteCode": site_code}
            submitted = await submit_request(employee_client, request_type, payload)
            approved = await post_action(approver_client, submitted, "approve")
            (await post_action(admin_client, approved, "process")).raise_for_status()

    return process_requests_in_order


async def list_assignments(resources):
    """Return (site code, first day, last day) of each assignment."""
    async with resources.session_factory() as session:
        rows = await session.scalars(select(SiteAssignment).order_by(SiteAssignment.start_date))
        return [
            (row.site_code, row.start_date.day, row.end_date and row.end_date.day) for row in rows
        ]


async def test_approval_starts_no_assignment(resources, employee_client, approver_client):
    await post_action(approver_client, await submit_mobilization(employee_client), "approve")

    assert await list_assignments(resources) == []


@pytest.mark.parametrize(
    ("day", "expected_assignments"),
    [
        (9, [("B", 9, 9), ("A", 10, None)]),
        (10, [("B", 10, None)]),
        (11, [("A", 10, 10), ("B", 11, None)]),
    ],
)
async def test_second_mobilization_leaves_no_overlap(
    resources, process_requests, day, expected_assignments
):
    await process_requests([("mobilization", "A", 10)])

    await process_requests([("mobilization", "B", day)])

    assert await list_assignments(resources) == expected_assignments


async def test_backdated_mobilization_fits_between_assignments(resources, process_requests):
    await process_requests([("mobilization", "A", 1), ("mobilization", "C", 20)])

    await process_requests([("mobilization", "B", 10)])

    assert await list_assignments(resources) == [("A", 1, 9), ("B", 10, 19), ("C", 20, None)]


@pytest.mark.parametrize(
    ("site_code", "day", "expected_last_day"),
    [("A", 20, 20), ("a", 20, 20), ("A", 10, 10), ("A", 9, None), ("B", 20, None)],
)
async def test_demobilization_ends_assignment_of_its_site_and_date(
    resources, process_requests, site_code, day, expected_last_day
):
    await process_requests([("mobilization", "A", 10)])

    await process_requests([("demobilization", site_code, day)])

    assert await list_assignments(resources) == [("A", 10, expected_last_day)]


@pytest.mark.parametrize(
    ("day", "expected_assignments"),
    [(20, [("A", 10, 19), ("B", 20, None)]), (25, [("A", 10, 20), ("B", 25, None)])],
)
async def test_mobilization_after_demobilization_leaves_no_overlap(
    resources, process_requests, day, expected_assignments
):
    await process_requests([("mobilization", "A", 10), ("demobilization", "A", 20)])

    await process_requests([("mobilization", "B", day)])

    assert await list_assignments(resources) == expected_assignments


@pytest.mark.parametrize(
    ("site_code", "day", "expected_last_day"), [("A", 19, 20), ("A", 20, None), ("B", 19, None)]
)
async def test_backdated_mobilization_ends_at_later_demobilization(
    resources, process_requests, site_code, day, expected_last_day
):
    await process_requests([("demobilization", "A", 20)])

    await process_requests([("mobilization", site_code, day)])

    assert await list_assignments(resources) == [(site_code, day, expected_last_day)]
