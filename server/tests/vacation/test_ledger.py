import pytest

from tests.audit.api import get_latest_audit_entry
from tests.vacation.api import approve_vacation, get_balance, list_ledger_entries


async def adjust_balance(client, user, **fields):
    body = {"userId": str(user.id), "days": -2.5, "reason": "Joined in February", **fields}
    return await client.post("/vacation/adjustments", json=body)


async def test_taken_entry_describes_its_request(employee_client, approver_client):
    approved = await approve_vacation(employee_client, approver_client)

    entries = await list_ledger_entries(employee_client)

    assert entries[0]["request"] == {
        "id": approved.json()["id"],
        "number": 1001,
        "startDate": "2027-02-07",
        "endDate": "2027-02-11",
    }


async def test_cursor_continues_with_older_entries(admin_client, employee, employee_client):
    await adjust_balance(admin_client, employee)
    cursor = (await employee_client.get("/vacation/ledger?limit=1")).json()["nextCursor"]

    page = (await employee_client.get("/vacation/ledger", params={"cursor": cursor})).json()

    assert [entry["kind"] for entry in page["items"]] == ["entitlement"]


async def test_approver_reads_ledger_of_assigned_employee(approver_client, employee):
    response = await approver_client.get(f"/vacation/ledger?userId={employee.id}")

    assert response.json()["items"][0]["userId"] == str(employee.id)


async def test_employee_cannot_read_another_ledger(employee_client, approver):
    response = await employee_client.get(f"/vacation/ledger?userId={approver.id}")

    assert response.status_code == 404


@pytest.mark.parametrize(("days", "expected_days"), [(0.5, 30.5), (-31, -1), (1000, 1030)])
async def test_adjustment_changes_balance(
    admin_client, employee, employee_client, days, expected_days
):
    await adjust_balance(admin_client, employee, days=days)

    assert (await get_balance(employee_client))["available"] == expected_days


async def test_adjustment_returns_manual_entry(admin_client, employee):
    response = await adjust_balance(admin_client, employee)

    entry = response.json()
    assert response.status_code == 201
    assert (entry["adjustmentType"], entry["reason"]) == ("manual", "Joined in February")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("days", 0, "zero_adjustment"),
        ("days", -0.25, "invalid_step"),
        ("days", 1000.5, "too_large"),
        ("days", -1e30, "too_small"),
        ("days", "NaN", "invalid_value"),
        ("reason", " ", "required"),
    ],
)
async def test_adjustment_rejects_invalid_value(
    admin_client, employee, field, value, expected_code
):
    response = await adjust_balance(admin_client, employee, **{field: value})

    assert response.json()["fields"][field]["code"] == expected_code


async def test_approver_cannot_adjust_balance(approver_client, employee):
    response = await adjust_balance(approver_client, employee)

    assert response.status_code == 403


async def test_adjustment_for_another_contractor_is_not_found(
    admin_client, factory, other_contractor
):
    other_user = await factory.create_user(other_contractor)

    response = await adjust_balance(admin_client, other_user)

    assert response.status_code == 404


async def test_adjustment_is_audited(admin_client, employee):
    await adjust_balance(admin_client, employee)

    entry = await get_latest_audit_entry(admin_client)

    assert (entry["event"], entry["subjectName"]) == ("balance_adjusted", "Imran Khan")
    assert entry["changes"] == [
        {"field": "availableDays", "before": 30, "after": 27.5},
        {"field": "reason", "before": None, "after": "Joined in February"},
    ]
