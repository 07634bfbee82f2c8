from uuid import uuid4

import pytest

from tests.requests.api import submit_insurance, submit_vacation
from tests.timesheets.api import save_timesheet, submit_timesheet


def build_item(kind, response):
    record = response.raise_for_status().json()
    return {"kind": kind, "id": record["id"], "version": record["version"]}


async def approve_items(client, items):
    return await client.post("/approvals/bulk-approve", json={"items": items})


def get_error_codes(response):
    errors = [result["error"] for result in response.json()["results"]]
    return [error["code"] if error else None for error in errors]


async def test_bulk_approves_requests_and_timesheets(employee_client, approver_client):
    vacation = build_item("request", await submit_vacation(employee_client))
    week = build_item("timesheet", await submit_timesheet(employee_client))

    await approve_items(approver_client, [vacation, week])

    assert (await employee_client.get(f"/requests/{vacation['id']}")).json()["status"] == "approved"
    assert (await employee_client.get(f"/timesheets/{week['id']}")).json()["status"] == "approved"


async def test_each_item_gets_its_own_result(employee_client, approver_client, admin):
    week = build_item("timesheet", await submit_timesheet(employee_client))
    items = [
        build_item("request", await submit_vacation(employee_client)),
        week | {"version": 1},
        week | {"kind": "request"},
        build_item("timesheet", await save_timesheet(employee_client, "2027-01-10")),
        build_item("request", await submit_insurance(employee_client)),
        week,
    ]

    codes = get_error_codes(await approve_items(approver_client, items))

    assert codes == [None, "version_conflict", "not_found", "invalid_status", "forbidden", None]


async def test_repeated_item_is_approved_once(employee_client, approver_client):
    vacation = build_item("request", await submit_vacation(employee_client))

    response = await approve_items(approver_client, [vacation, vacation])

    assert get_error_codes(response) == [None, "version_conflict"]
    assert (await employee_client.get("/vacation/balance")).json()["taken"] == 5


async def test_other_contractors_item_is_not_found(employee_client, other_contractor_client):
    week = build_item("timesheet", await submit_timesheet(employee_client))

    response = await approve_items(other_contractor_client, [week])

    assert get_error_codes(response) == ["not_found"]


@pytest.mark.parametrize(
    ("item_count", "expected_status_code"), [(0, 422), (1, 200), (200, 200), (201, 422)]
)
async def test_item_count_is_bounded(approver_client, item_count, expected_status_code):
    items = [{"kind": "timesheet", "id": str(uuid4()), "version": 1}] * item_count

    response = await approve_items(approver_client, items)

    assert response.status_code == expected_status_code


async def test_employee_cannot_bulk_approve(employee_client):
    week = build_item("timesheet", await submit_timesheet(employee_client))

    response = await approve_items(employee_client, [week])

    assert response.status_code == 403
