import pytest

from crewdesk.users.models import Role
from tests.delegations.api import create_delegation
from tests.notifications.api import get_latest_params, get_unread_count, list_notifications
from tests.requests.api import post_action, submit_vacation
from tests.timesheets.api import return_timesheet, submit_timesheet
from tests.vacation.api import approve_vacation


@pytest.mark.parametrize("action", ["approve", "reject", "return"])
async def test_decision_notifies_owner(employee_client, approver_client, action):
    submitted = await submit_vacation(employee_client)

    await post_action(approver_client, submitted, action, comment="Seen")

    assert await get_latest_params(employee_client) == {
        "action": action,
        "actorName": "Omar Said",
        "requestType": "vacation",
        "number": 1001,
        "comment": "Seen",
    }


@pytest.mark.parametrize("action", ["process", "cancel"])
async def test_admin_action_notifies_owner(employee_client, approver_client, admin_client, action):
    approved = await approve_vacation(employee_client, approver_client)

    await post_action(admin_client, approved, action, comment="Project extended")

    assert (await get_latest_params(employee_client))["action"] == action


async def test_submit_notifies_approver(employee_client, approver_client):
    submitted = await submit_vacation(employee_client)

    [notification] = await list_notifications(approver_client)

    assert notification["kind"] == "request_action"
    assert notification["recordId"] == submitted.json()["id"]


async def test_submit_to_approver_notifies_neither_owner_nor_admin(employee_client, admin_client):
    await submit_vacation(employee_client)

    assert await get_unread_count(employee_client) == 0
    assert await get_unread_count(admin_client) == 0


async def test_resubmit_and_withdraw_notify_approver(employee_client, approver_client):
    submitted = await submit_vacation(employee_client)
    returned = await post_action(approver_client, submitted, "return", comment="Shorten it")

    resubmitted = await post_action(employee_client, returned, "resubmit")
    await post_action(employee_client, resubmitted, "withdraw")

    notifications = await list_notifications(approver_client)
    actions = [notification["params"]["action"] for notification in notifications]
    assert actions == ["withdraw", "resubmit", "submit"]


@pytest.mark.parametrize(("start_date", "expected_count"), [("2027-01-10", 1), ("2027-01-11", 0)])
async def test_submit_notifies_current_delegate(
    employee_client, approver_client, admin, admin_client, start_date, expected_count
):
    await create_delegation(approver_client, admin, start_date)

    await submit_vacation(employee_client)

    assert await get_unread_count(admin_client) == expected_count


async def test_submit_without_approver_notifies_other_admins_of_contractor(
    factory, contractor, create_client, admin_client, other_contractor_client
):
    second_admin = await factory.create_user(contractor, role=Role.ADMIN)

    await submit_vacation(admin_client)

    assert await get_unread_count(await create_client(second_admin)) == 1
    assert await get_unread_count(other_contractor_client) == 0
    assert await get_unread_count(admin_client) == 0


async def test_timesheet_submit_notifies_nobody(employee_client, approver_client):
    (await submit_timesheet(employee_client)).raise_for_status()

    assert await get_unread_count(approver_client) == 0


async def test_timesheet_decision_notifies_owner(employee_client, approver_client):
    await return_timesheet(approver_client, await submit_timesheet(employee_client))

    assert await get_latest_params(employee_client) == {
        "action": "return",
        "actorName": "Omar Said",
        "weekStart": "2027-01-03",
        "comment": "Check Sunday",
    }
