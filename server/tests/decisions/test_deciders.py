from datetime import date
from functools import partial

import pytest

from crewdesk.delegations.models import Delegation
from tests.requests.api import create_draft, post_action, submit_insurance, submit_overtime
from tests.timesheets.api import save_timesheet

YESTERDAY, TODAY, TOMORROW = date(2027, 1, 9), date(2027, 1, 10), date(2027, 1, 11)


@pytest.fixture
def create_delegate_client(factory, contractor, approver, create_client):
    """Returns a function that signs in a delegate who also reports to the approver."""

    async def create_client_for_period(start_date=TODAY, end_date=TODAY):
        delegate = await factory.create_user(
            contractor, role="approver", approver_id=approver.id, full_name="Karim Adel"
        )
        await factory.insert_record(
            Delegation(
                approver_id=approver.id,
                delegate_id=delegate.id,
                start_date=start_date,
                end_date=end_date,
            )
        )
        return await create_client(delegate)

    return create_client_for_period


async def test_submit_assigns_approver_of_owner(employee_client):
    response = await submit_overtime(employee_client)

    assert response.json()["approver"]["fullName"] == "Omar Said"


@pytest.mark.parametrize("approver_status", ["invited", "disabled"])
async def test_admin_decides_when_approver_is_not_active(
    factory, contractor, create_client, admin_client, approver_status
):
    approver = await factory.create_user(contractor, role="approver", status=approver_status)
    owner = await factory.create_user(contractor, approver_id=approver.id)
    submitted = await submit_overtime(await create_client(owner))

    response = await post_action(admin_client, submitted, "approve")

    assert (response.json()["status"], response.json()["approverId"]) == ("approved", None)


@pytest.mark.parametrize(
    "save_draft", [partial(create_draft, request_type="travel", payload={}), save_timesheet]
)
@pytest.mark.parametrize(("approver_status", "is_assigned"), [("active", True), ("invited", False)])
async def test_draft_names_only_an_active_approver(
    factory, contractor, create_client, save_draft, approver_status, is_assigned
):
    approver = await factory.create_user(contractor, role="approver", status=approver_status)
    owner = await factory.create_user(contractor, approver_id=approver.id)

    response = await save_draft(await create_client(owner))

    assert (response.json()["approverId"] is not None) == is_assigned


async def test_admin_decides_insurance(employee_client, admin_client):
    submitted = await submit_insurance(employee_client)

    response = await post_action(admin_client, submitted, "approve")

    assert (response.json()["status"], response.json()["approverId"]) == ("approved", None)


async def test_approver_cannot_decide_insurance(admin, employee_client, approver_client):
    submitted = await submit_insurance(employee_client)

    response = await post_action(approver_client, submitted, "approve")

    assert response.status_code == 403


@pytest.mark.parametrize("role", ["approver", "admin"])
@pytest.mark.parametrize("action", ["approve", "reject", "return"])
async def test_owner_cannot_decide_own_request(
    factory, contractor, admin, create_client, role, action
):
    owner_client = await create_client(await factory.create_user(contractor, role=role))
    submitted = await submit_overtime(owner_client)

    response = await post_action(owner_client, submitted, action, comment="As discussed")

    assert response.status_code == 403


async def test_submit_fails_without_any_decider(admin_client):
    response = await submit_overtime(admin_client)

    assert (response.status_code, response.json()["code"]) == (422, "no_decider")


@pytest.mark.parametrize(
    ("delegation_date", "expected_status"), [(YESTERDAY, 404), (TODAY, 200), (TOMORROW, 404)]
)
async def test_delegate_decides_only_during_delegation(
    employee_client, create_delegate_client, delegation_date, expected_status
):
    delegate_client = await create_delegate_client(delegation_date, delegation_date)
    submitted = await submit_overtime(employee_client)

    response = await post_action(delegate_client, submitted, "approve")

    assert response.status_code == expected_status


async def test_history_names_delegate(employee_client, create_delegate_client):
    submitted = await submit_overtime(employee_client)

    response = await post_action(await create_delegate_client(), submitted, "approve")

    assert response.json()["history"][-1]["actor"]["fullName"] == "Karim Adel"


async def test_approver_still_decides_during_delegation(
    employee_client, approver_client, create_delegate_client
):
    await create_delegate_client()
    submitted = await submit_overtime(employee_client)

    response = await post_action(approver_client, submitted, "approve")

    assert response.status_code == 200


async def test_delegate_cannot_decide_own_request(create_delegate_client):
    delegate_client = await create_delegate_client()
    submitted = await submit_overtime(delegate_client)

    response = await post_action(delegate_client, submitted, "approve")

    assert response.status_code == 403
