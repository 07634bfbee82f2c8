from datetime import UTC, date, datetime
from unittest.mock import ANY

import pytest
from sqlalchemy import update

from crewdesk.delegations.models import Delegation
from crewdesk.requests.models import ServiceRequest
from crewdesk.timesheets.models import Timesheet
from crewdesk.users.models import Role
from tests.requests.api import post_action, submit_insurance, submit_overtime, submit_vacation
from tests.timesheets.api import return_timesheet, save_timesheet, submit_timesheet


async def list_inbox_values(client, field, **params):
    response = await client.get("/approvals", params=params)
    return [item[field] for item in response.raise_for_status().json()["items"]]


@pytest.fixture
async def pending_items(employee_client):
    """A vacation, a timesheet and overtime, submitted in this order."""
    return [
        await submit_vacation(employee_client),
        await submit_timesheet(employee_client),
        await submit_overtime(employee_client),
    ]


async def test_inbox_lists_both_kinds_oldest_first(approver_client, pending_items):
    types = await list_inbox_values(approver_client, "type")

    assert types == ["vacation", "timesheet", "overtime"]


async def test_request_row_carries_number_and_payload(approver_client, pending_items):
    item = (await approver_client.get("/approvals")).json()["items"][2]

    assert (item["kind"], item["number"], item["flags"]) == ("request", 1002, [])
    assert item["payload"] == {
        "date": "2027-01-06",
        "hours": 3,
        "siteCode": "JUB-02",
        "reason": "Concrete pour",
    }


async def test_timesheet_row_carries_week_and_hours(employee, approver_client, pending_items):
    item = (await approver_client.get("/approvals")).json()["items"][1]

    assert item == {
        "kind": "timesheet",
        "id": pending_items[1].json()["id"],
        "type": "timesheet",
        "version": 2,
        "owner": {"id": str(employee.id), "fullName": "Imran Khan", "employeeNumber": ANY},
        "submittedAt": pending_items[1].json()["submittedAt"],
        "number": None,
        "payload": None,
        "weekStart": "2027-01-03",
        "totalHours": 8,
        "flags": [],
    }


@pytest.mark.parametrize(
    ("item_type", "expected_types"),
    [("timesheet", ["timesheet"]), ("overtime", ["overtime"]), ("travel", [])],
)
async def test_inbox_filters_by_type(approver_client, pending_items, item_type, expected_types):
    types = await list_inbox_values(approver_client, "type", type=item_type)

    assert types == expected_types


@pytest.mark.parametrize("parameter", ["type", "cursor"])
async def test_inbox_rejects_invalid_parameter(approver_client, parameter):
    response = await approver_client.get("/approvals", params={parameter: "payslip"})

    assert (response.status_code, list(response.json()["fields"])) == (422, [parameter])


async def test_cursor_survives_decision_of_listed_item(approver_client, pending_items):
    cursor = (await approver_client.get("/approvals?limit=1")).json()["nextCursor"]
    await post_action(approver_client, pending_items[0], "approve")

    types = await list_inbox_values(approver_client, "type", cursor=cursor)

    assert types == ["timesheet", "overtime"]


async def test_pages_split_equal_submission_times(resources, approver_client, pending_items):
    submitted_at = datetime(2027, 1, 9, tzinfo=UTC)
    async with resources.session_factory.begin() as session:
        await session.execute(update(Timesheet).values(submitted_at=submitted_at))
        await session.execute(update(ServiceRequest).values(submitted_at=submitted_at))

    first_page = (await approver_client.get("/approvals?limit=1")).json()
    next_types = await list_inbox_values(approver_client, "type", cursor=first_page["nextCursor"])

    types = [first_page["items"][0]["type"], *next_types]
    assert sorted(types) == ["overtime", "timesheet", "vacation"]


async def test_flags_follow_later_approvals(employee_client, approver_client, pending_items):
    await submit_timesheet(employee_client, "2026-12-27")
    await submit_timesheet(employee_client, "2026-12-20")
    vacation = await submit_vacation(employee_client, "2026-12-20", "2026-12-20")
    await post_action(approver_client, vacation, "approve")
    await post_action(approver_client, pending_items[2], "approve")

    flags = await list_inbox_values(approver_client, "flags", type="timesheet")

    assert flags == [["overtime_mismatch"], [], ["hours_on_leave"]]


async def test_inbox_omits_unsubmitted_items(employee_client, approver_client, pending_items):
    await save_timesheet(employee_client, "2027-01-10")
    await post_action(employee_client, pending_items[0], "withdraw")
    await return_timesheet(approver_client, pending_items[1])

    assert await list_inbox_values(approver_client, "type") == ["overtime"]


async def test_admin_inbox_has_items_without_approver(
    employee_client, approver_client, admin_client, pending_items
):
    await submit_insurance(employee_client)
    await submit_timesheet(approver_client)

    assert await list_inbox_values(admin_client, "type") == ["insurance", "timesheet"]


async def test_admin_inbox_omits_own_items(factory, contractor, admin_client):
    await factory.create_user(contractor, role=Role.ADMIN)
    (await submit_timesheet(admin_client)).raise_for_status()

    assert await list_inbox_values(admin_client, "type") == []


async def test_admin_inbox_omits_other_contractor(admin, approver_client, other_contractor_client):
    (await submit_timesheet(approver_client)).raise_for_status()
    (await submit_vacation(approver_client)).raise_for_status()

    assert await list_inbox_values(other_contractor_client, "type") == []


@pytest.mark.parametrize(
    ("day", "expected_count"),
    [(date(2027, 1, 9), 0), (date(2027, 1, 10), 3), (date(2027, 1, 11), 0)],
)
async def test_delegate_has_items_during_delegation_only(
    factory, contractor, approver, create_client, pending_items, day, expected_count
):
    delegate = await factory.create_user(contractor, role=Role.APPROVER)
    await factory.insert_record(
        Delegation(approver_id=approver.id, delegate_id=delegate.id, start_date=day, end_date=day)
    )

    item_ids = await list_inbox_values(await create_client(delegate), "id")

    assert len(item_ids) == expected_count


async def test_counts_cover_every_type(employee_client, approver_client, pending_items):
    await submit_timesheet(employee_client, "2026-12-27")

    response = await approver_client.get("/approvals/counts")

    assert response.json() == {
        "total": 4,
        "byType": {
            "timesheet": 2,
            "vacation": 1,
            "overtime": 1,
            "travel": 0,
            "mobilization": 0,
            "demobilization": 0,
            "insurance": 0,
        },
        "oldestSubmittedAt": pending_items[0].json()["submittedAt"],
    }


async def test_empty_inbox_has_no_oldest_submission(approver_client):
    counts = (await approver_client.get("/approvals/counts")).json()

    assert (counts["total"], counts["oldestSubmittedAt"]) == (0, None)


@pytest.mark.parametrize("path", ["/approvals", "/approvals/counts"])
async def test_employee_has_no_inbox(employee_client, path):
    response = await employee_client.get(path)

    assert response.status_code == 403
