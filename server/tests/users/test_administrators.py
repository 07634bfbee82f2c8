import asyncio

import pytest

from crewdesk.users.models import Role, UserStatus
from tests.requests.api import submit_vacation
from tests.timesheets.api import submit_timesheet
from tests.users.api import deactivate_user, update_user


@pytest.mark.usefixtures("other_contractor_admin")
@pytest.mark.parametrize("other_admin_status", [UserStatus.INVITED, UserStatus.DISABLED])
async def test_last_active_admin_cannot_be_deactivated(
    admin_client, admin, factory, contractor, other_admin_status
):
    await factory.create_user(contractor, role=Role.ADMIN, status=other_admin_status)

    response = await deactivate_user(admin_client, admin)

    assert (response.status_code, response.json()["code"]) == (422, "last_administrator")


@pytest.mark.parametrize("role", ["approver", "employee"])
async def test_last_active_admin_cannot_be_demoted(admin_client, admin, role):
    response = await update_user(admin_client, admin, role=role)

    assert response.json()["fields"]["role"]["code"] == "last_administrator"


async def test_last_active_admin_has_only_edit_action(admin_client, admin):
    response = await admin_client.get(f"/users/{admin.id}")

    assert response.json()["allowedActions"] == ["edit"]


@pytest.mark.usefixtures("other_admin")
async def test_one_of_two_admins_can_deactivate_own_account(admin_client, admin):
    response = await deactivate_user(admin_client, admin)

    assert response.json()["status"] == "disabled"


async def test_admins_cannot_deactivate_each_other_in_parallel(
    admin_client, admin, other_admin, create_client
):
    other_client = await create_client(other_admin)

    responses = await asyncio.gather(
        admin_client.post(f"/users/{other_admin.id}/deactivate", json={"version": 1}),
        other_client.post(f"/users/{admin.id}/deactivate", json={"version": 1}),
    )

    assert sorted(response.status_code for response in responses) == [200, 403]


async def test_admins_cannot_demote_each_other_in_parallel(
    admin_client, admin, other_admin, create_client
):
    other_client = await create_client(other_admin)
    admin_values = (await admin_client.get(f"/users/{admin.id}")).json()
    other_values = (await admin_client.get(f"/users/{other_admin.id}")).json()

    responses = await asyncio.gather(
        admin_client.put(f"/users/{other_admin.id}", json=other_values | {"role": "employee"}),
        other_client.put(f"/users/{admin.id}", json=admin_values | {"role": "employee"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 403]


@pytest.mark.parametrize("submit_item", [submit_vacation, submit_timesheet])
async def test_only_decider_of_remaining_admin_cannot_be_deactivated(
    admin_client, admin, other_admin, submit_item
):
    await submit_item(admin_client)

    response = await deactivate_user(admin_client, other_admin)

    error = response.json()
    assert (response.status_code, error["code"]) == (422, "items_without_decider")
    assert error["params"] == {"userId": str(admin.id), "fullName": "Dana Yousef", "count": 1}


async def test_only_decider_of_remaining_admin_cannot_be_demoted(admin_client, other_admin):
    await submit_vacation(admin_client)

    response = await update_user(admin_client, other_admin, role="approver")

    assert response.json()["code"] == "items_without_decider"


async def test_only_admin_with_submitted_item_cannot_remove_own_approver(
    admin_client, admin, approver
):
    await update_user(admin_client, admin, approverId=str(approver.id))
    await submit_vacation(admin_client)

    response = await update_user(admin_client, admin, approverId=None)

    assert response.json()["code"] == "items_without_decider"


async def test_assigning_approver_to_remaining_admin_permits_deactivation(
    admin_client, admin, other_admin, approver
):
    await submit_vacation(admin_client)
    await update_user(admin_client, admin, approverId=str(approver.id))

    response = await deactivate_user(admin_client, other_admin)

    assert response.status_code == 200
