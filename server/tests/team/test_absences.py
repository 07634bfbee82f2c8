from unittest.mock import ANY

import pytest

from crewdesk.users.models import Role
from tests.requests.api import post_action, submit_overtime, submit_vacation


async def get_absences(client, start_date="2027-02-01", end_date="2027-02-28", **params):
    params = {"startDate": start_date, "endDate": end_date, **params}
    return await client.get("/team/absences", params=params)


async def test_absence_describes_vacation(employee, employee_client, approver_client):
    vacation = await submit_vacation(
        employee_client, "2027-02-07", "2027-02-07", leaveType="sick", halfDay=True
    )

    [absence] = (await get_absences(approver_client)).json()["items"]

    assert absence == {
        "requestId": vacation.json()["id"],
        "owner": {"id": str(employee.id), "fullName": "Imran Khan", "employeeNumber": ANY},
        "status": "submitted",
        "leaveType": "sick",
        "startDate": "2027-02-07",
        "endDate": "2027-02-07",
        "halfDay": True,
        "days": 0.5,
    }


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_count"),
    [
        ("2027-02-01", "2027-02-06", 0),
        ("2027-02-01", "2027-02-07", 1),
        ("2027-02-11", "2027-02-28", 1),
        ("2027-02-12", "2027-02-28", 0),
    ],
)
async def test_absences_overlap_range(
    employee_client, approver_client, start_date, end_date, expected_count
):
    await submit_vacation(employee_client, "2027-02-07", "2027-02-11")

    response = await get_absences(approver_client, start_date, end_date)

    assert len(response.json()["items"]) == expected_count


@pytest.mark.parametrize(
    ("action", "expected_count"), [("approve", 1), ("return", 0), ("reject", 0)]
)
async def test_absence_follows_decision(employee_client, approver_client, action, expected_count):
    await post_action(approver_client, await submit_vacation(employee_client), action, comment="OK")

    response = await get_absences(approver_client)

    assert len(response.json()["items"]) == expected_count


@pytest.mark.parametrize(("action", "expected_count"), [("process", 1), ("cancel", 0)])
async def test_absence_follows_admin_action(approver_client, admin_client, action, expected_count):
    approved = await post_action(admin_client, await submit_vacation(approver_client), "approve")
    await post_action(admin_client, approved, action, comment="Project extended")

    response = await get_absences(admin_client)

    assert len(response.json()["items"]) == expected_count


async def test_long_absence_is_listed_beside_a_short_one(employee_client, admin_client):
    await submit_vacation(employee_client, "2026-06-01", "2027-02-01", leaveType="unpaid")
    await submit_vacation(employee_client, "2027-02-07", "2027-02-07")

    absences = (await get_absences(admin_client)).json()["items"]

    assert [absence["startDate"] for absence in absences] == ["2026-06-01", "2027-02-07"]


async def test_overtime_is_not_an_absence(employee_client, approver_client):
    (await submit_overtime(employee_client, "2027-02-07")).raise_for_status()

    assert (await get_absences(approver_client)).json()["items"] == []


async def test_absences_omit_disabled_user(employee, employee_client, admin_client):
    await submit_vacation(employee_client)
    await admin_client.post(f"/users/{employee.id}/deactivate", json={"version": 1})

    assert (await get_absences(admin_client)).json()["items"] == []


async def test_cursor_continues_with_later_absences(employee_client, approver_client):
    await submit_vacation(employee_client, "2027-02-14", "2027-02-14")
    await submit_vacation(employee_client, "2027-02-07", "2027-02-07")
    cursor = (await get_absences(approver_client, limit=1)).json()["nextCursor"]

    response = await get_absences(approver_client, cursor=cursor)

    assert [absence["startDate"] for absence in response.json()["items"]] == ["2027-02-14"]


@pytest.mark.parametrize(
    ("end_date", "expected_status_code"),
    [("2027-01-31", 422), ("2027-02-01", 200), ("2028-02-01", 200), ("2028-02-02", 422)],
)
async def test_range_is_bounded(approver_client, end_date, expected_status_code):
    response = await get_absences(approver_client, "2027-02-01", end_date)

    assert response.status_code == expected_status_code


async def test_other_approver_sees_no_absence(factory, contractor, create_client, employee_client):
    await submit_vacation(employee_client)
    client = await create_client(await factory.create_user(contractor, role=Role.APPROVER))

    assert (await get_absences(client)).json()["items"] == []


async def test_other_contractor_sees_no_absence(employee_client, other_contractor_client):
    await submit_vacation(employee_client)

    assert (await get_absences(other_contractor_client)).json()["items"] == []


async def test_employee_cannot_list_absences(employee_client):
    assert (await get_absences(employee_client)).status_code == 403
