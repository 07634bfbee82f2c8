from datetime import UTC, datetime

import pytest

from crewdesk.users.models import UserStatus
from tests.requests.api import create_draft, post_action, submit_overtime, submit_vacation
from tests.timesheets.api import submit_timesheet
from tests.users.api import deactivate_user, post_user_action


async def test_deactivate_returns_disabled_user(admin_client, employee):
    response = await deactivate_user(admin_client, employee)

    user = response.json()
    assert (user["status"], user["version"]) == ("disabled", 2)
    assert user["allowedActions"] == ["edit", "reactivate"]


async def test_deactivated_user_gets_account_disabled(admin_client, employee_client, employee):
    await deactivate_user(admin_client, employee)

    response = await employee_client.get("/requests")

    assert (response.status_code, response.json()["code"]) == (403, "account_disabled")


async def test_sessions_stay_revoked_after_reactivation(admin_client, employee_client, employee):
    await deactivate_user(admin_client, employee)
    await post_user_action(admin_client, employee, "reactivate")

    response = await employee_client.get("/requests")

    assert (response.status_code, response.json()["code"]) == (401, "session_revoked")


@pytest.mark.parametrize("action", ["deactivate", "reactivate", "reset-password"])
async def test_action_rejects_stale_version(admin_client, employee, action):
    response = await post_user_action(admin_client, employee, action, version=0)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


@pytest.mark.parametrize(
    ("status", "action"),
    [
        (UserStatus.DISABLED, "deactivate"),
        (UserStatus.DISABLED, "reset-password"),
        (UserStatus.ACTIVE, "reactivate"),
        (UserStatus.INVITED, "reactivate"),
    ],
)
async def test_action_rejects_wrong_status(admin_client, factory, contractor, status, action):
    user = await factory.create_user(contractor, status=status)

    response = await post_user_action(admin_client, user, action)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status")


@pytest.mark.parametrize(
    ("password_hash", "expires_at", "expected_status"),
    [
        ("own-password-hash", None, "active"),
        ("temporary-password-hash", datetime(2027, 1, 15, tzinfo=UTC), "invited"),
        (None, None, "invited"),
    ],
)
async def test_reactivated_status_depends_on_own_password(
    admin_client, factory, contractor, password_hash, expires_at, expected_status
):
    user = await factory.create_user(
        contractor,
        status=UserStatus.DISABLED,
        password_hash=password_hash,
        temporary_password_expires_at=expires_at,
    )

    response = await post_user_action(admin_client, user, "reactivate")

    assert response.json()["status"] == expected_status


@pytest.mark.parametrize(("year", "expected_available"), [(2027, 30), (2028, 60), (2030, 60)])
async def test_reactivate_grants_only_missing_current_year(
    admin_client, admin, employee, create_client, clock, year, expected_available
):
    await deactivate_user(admin_client, employee)
    clock.move_to(datetime(year, 6, 1, tzinfo=UTC).timestamp())
    client = await create_client(admin)

    await post_user_action(client, employee, "reactivate")

    balance = (await client.get(f"/vacation/balance?userId={employee.id}")).json()
    assert balance["available"] == expected_available


async def test_open_items_count_own_open_records(admin_client, employee_client, employee):
    await submit_vacation(employee_client)
    await post_action(employee_client, await submit_overtime(employee_client), "withdraw")
    await create_draft(employee_client, "travel", {})
    await submit_timesheet(employee_client)

    response = await admin_client.get(f"/users/{employee.id}/open-items")

    assert (response.json()["openRequestCount"], response.json()["openTimesheetCount"]) == (1, 1)


async def test_open_items_count_approver_assignments(
    admin_client, employee_client, create_delegation, approver, other_approver
):
    await submit_vacation(employee_client)
    await submit_timesheet(employee_client)
    await create_delegation(approver, other_approver, "2027-01-10", "2027-01-10")
    await create_delegation(approver, other_approver, "2027-01-03", "2027-01-09")

    response = await admin_client.get(f"/users/{approver.id}/open-items")

    assert response.json() == {
        "openRequestCount": 0,
        "openTimesheetCount": 0,
        "assignedUserCount": 1,
        "pendingDecisionCount": 2,
        "delegationCount": 1,
    }
