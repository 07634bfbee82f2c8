import asyncio

import pytest

from crewdesk.users.models import Role, UserStatus
from tests.requests.api import create_draft, post_action, submit_request, submit_vacation
from tests.timesheets.api import submit_timesheet
from tests.users.api import deactivate_user, update_user

ITEM_KINDS = [(submit_vacation, "/requests"), (submit_timesheet, "/timesheets")]


async def reload_item(client, previous_response, path="/requests"):
    item_id = previous_response.raise_for_status().json()["id"]
    return await client.get(f"{path}/{item_id}")


@pytest.mark.parametrize(("submit_item", "path"), ITEM_KINDS)
async def test_approver_change_moves_submitted_item_with_its_submission_time(
    admin_client, employee_client, employee, other_approver, submit_item, path
):
    submitted = await submit_item(employee_client)

    await update_user(admin_client, employee, approverId=str(other_approver.id))

    item = (await reload_item(employee_client, submitted, path)).json()
    assert item["approverId"] == str(other_approver.id)
    assert item["submittedAt"] == submitted.json()["submittedAt"]


async def test_approver_change_leaves_insurance_with_admins(
    admin_client, employee_client, employee, other_approver
):
    submitted = await submit_request(employee_client, "insurance", {"action": "enroll"})

    await update_user(admin_client, employee, approverId=str(other_approver.id))

    assert (await reload_item(employee_client, submitted)).json()["approverId"] is None


async def test_approver_change_leaves_decided_request(
    admin_client, approver_client, employee_client, employee, other_approver
):
    approved = await post_action(approver_client, await submit_vacation(employee_client), "approve")

    await update_user(admin_client, employee, approverId=str(other_approver.id))

    vacation = (await reload_item(employee_client, approved)).json()
    assert vacation["approver"]["fullName"] == "Omar Said"


async def test_former_approver_loses_access(
    admin_client, approver_client, employee_client, employee, other_approver
):
    submitted = await submit_vacation(employee_client)
    await update_user(admin_client, employee, approverId=str(other_approver.id))

    response = await post_action(approver_client, submitted, "approve")

    assert response.status_code == 404


async def test_items_of_invited_approver_go_to_admins(
    admin_client, employee_client, employee, factory, contractor
):
    invited = await factory.create_user(contractor, role=Role.APPROVER, status=UserStatus.INVITED)
    submitted = await submit_vacation(employee_client)

    await update_user(admin_client, employee, approverId=str(invited.id))

    assert "approve" in (await reload_item(admin_client, submitted)).json()["allowedActions"]


@pytest.mark.parametrize(("submit_item", "path"), ITEM_KINDS)
async def test_replacement_decides_items_of_deactivated_approver(
    admin_client, employee_client, create_client, approver, other_approver, submit_item, path
):
    submitted = await submit_item(employee_client)

    await deactivate_user(admin_client, approver, replacement=other_approver)

    item = (await reload_item(await create_client(other_approver), submitted, path)).json()
    assert "approve" in item["allowedActions"]


@pytest.mark.parametrize(("submit_item", "path"), ITEM_KINDS)
async def test_admins_decide_items_of_approver_deactivated_without_replacement(
    admin_client, employee_client, approver, submit_item, path
):
    submitted = await submit_item(employee_client)

    await deactivate_user(admin_client, approver)

    assert "approve" in (await reload_item(admin_client, submitted, path)).json()["allowedActions"]


async def test_replacement_takes_over_users_of_demoted_approver(
    admin_client, employee, approver, other_approver
):
    await update_user(
        admin_client, approver, role="employee", replacementApproverId=str(other_approver.id)
    )

    user = (await admin_client.get(f"/users/{employee.id}")).json()
    assert (user["approver"]["fullName"], user["version"]) == ("Karim Adel", 2)


async def test_admins_decide_items_of_approver_demoted_without_replacement(
    admin_client, employee_client, approver
):
    submitted = await submit_vacation(employee_client)

    await update_user(admin_client, approver, role="employee")

    assert "approve" in (await reload_item(admin_client, submitted)).json()["allowedActions"]


async def test_admin_demoted_to_approver_keeps_assigned_users(admin_client, employee, other_admin):
    await update_user(admin_client, employee, approverId=str(other_admin.id))

    await update_user(admin_client, other_admin, role="approver")

    user = (await admin_client.get(f"/users/{employee.id}")).json()
    assert user["approver"]["fullName"] == "Lina Haddad"


async def test_replacement_does_not_become_own_approver(admin_client, approver, other_approver):
    await update_user(admin_client, other_approver, approverId=str(approver.id))

    await deactivate_user(admin_client, approver, replacement=other_approver)

    assert (await admin_client.get(f"/users/{other_approver.id}")).json()["approverId"] is None


async def test_deactivation_rejects_user_as_own_replacement(admin_client, approver):
    response = await deactivate_user(admin_client, approver, replacement=approver)

    assert response.json()["fields"]["replacementApproverId"]["code"] == "approver_is_self"


async def test_ineligible_replacement_rolls_deactivation_back(
    admin_client, approver_client, approver, employee
):
    response = await deactivate_user(admin_client, approver, replacement=employee)

    assert response.json()["fields"]["replacementApproverId"]["code"] == "invalid_approver"
    assert (await approver_client.get("/users")).status_code == 200


async def test_submission_during_deactivation_reaches_replacement(
    admin_client, employee_client, approver, other_approver
):
    payload = {"startDate": "2027-02-07", "endDate": "2027-02-11"}
    draft = await create_draft(employee_client, "vacation", payload)

    await asyncio.gather(
        deactivate_user(admin_client, approver, replacement=other_approver),
        post_action(employee_client, draft, "submit"),
    )

    vacation = (await reload_item(employee_client, draft)).json()
    assert (vacation["status"], vacation["approver"]["fullName"]) == ("submitted", "Karim Adel")


async def test_deactivation_ends_delegations_in_both_directions(
    admin_client, create_delegation, approver, other_approver
):
    await create_delegation(approver, other_approver)
    await create_delegation(other_approver, approver, "2027-03-01", "2027-03-05")

    await deactivate_user(admin_client, approver)

    open_items = (await admin_client.get(f"/users/{other_approver.id}/open-items")).json()
    assert open_items["delegationCount"] == 0


async def test_demotion_ends_delegations(admin_client, create_delegation, approver, other_approver):
    await create_delegation(other_approver, approver)

    await update_user(admin_client, approver, role="employee")

    open_items = (await admin_client.get(f"/users/{other_approver.id}/open-items")).json()
    assert open_items["delegationCount"] == 0
