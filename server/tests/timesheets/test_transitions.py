import pytest

from crewdesk.users.models import Role
from tests.timesheets.api import (
    post_timesheet_action,
    return_timesheet,
    save_timesheet,
    submit_timesheet,
)

# (status, action): the response status for the owner, the approver and an administrator.
RESPONSE_STATUSES = {
    ("draft", "submit"): (200, 403, 403),
    ("draft", "approve"): (403, 409, 403),
    ("draft", "return"): (403, 409, 409),
    ("submitted", "submit"): (409, 403, 403),
    ("submitted", "approve"): (403, 200, 403),
    ("submitted", "return"): (403, 200, 403),
    ("returned", "submit"): (200, 403, 403),
    ("returned", "approve"): (403, 409, 403),
    ("returned", "return"): (403, 409, 409),
    ("approved", "submit"): (409, 403, 403),
    ("approved", "approve"): (403, 409, 403),
    ("approved", "return"): (403, 403, 200),
}
TRANSITION_CASES = [
    (status, action, role, status_code)
    for (status, action), status_codes in RESPONSE_STATUSES.items()
    for role, status_code in zip(["employee", "approver", "admin"], status_codes, strict=True)
]
STEPS_BY_STATUS = {
    "draft": [],
    "submitted": [("employee", "submit")],
    "returned": [("employee", "submit"), ("approver", "return")],
    "approved": [("employee", "submit"), ("approver", "approve")],
}


@pytest.fixture
def clients(employee_client, approver_client, admin_client):
    return {"employee": employee_client, "approver": approver_client, "admin": admin_client}


@pytest.fixture
async def timesheet(clients, status):
    """The last response for the employee's timesheet, which is in the parametrized `status`."""
    response = await save_timesheet(clients["employee"])
    for role, action in STEPS_BY_STATUS[status]:
        response = await post_timesheet_action(clients[role], response, action, comment="Noted")
    return response


@pytest.mark.parametrize(("status", "action", "role", "expected_status_code"), TRANSITION_CASES)
async def test_action_depends_on_status_and_role(
    clients, timesheet, action, role, expected_status_code
):
    response = await post_timesheet_action(clients[role], timesheet, action, comment="Noted")

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(
    ("status", "action", "role", "expected_state"),
    [
        ("draft", "submit", "employee", ("submitted", 2)),
        ("submitted", "approve", "approver", ("approved", 3)),
        ("submitted", "return", "approver", ("returned", 3)),
        ("returned", "submit", "employee", ("submitted", 4)),
        ("approved", "return", "admin", ("returned", 4)),
    ],
)
async def test_action_advances_status_and_version(clients, timesheet, action, role, expected_state):
    response = await post_timesheet_action(clients[role], timesheet, action, comment="Noted")

    assert (response.json()["status"], response.json()["version"]) == expected_state


@pytest.mark.parametrize("status", ["draft", "returned"])
async def test_save_keeps_status_of_editable_week(employee_client, timesheet, status):
    version = timesheet.json()["version"]

    response = await save_timesheet(employee_client, entries=[], version=version)

    assert (response.json()["status"], response.json()["totalHours"]) == (status, 0)


@pytest.mark.parametrize("status", ["submitted", "approved"])
async def test_save_rejects_read_only_week(employee_client, timesheet):
    response = await save_timesheet(employee_client, version=timesheet.json()["version"])

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status")


@pytest.mark.parametrize(
    ("status", "role", "expected_actions"),
    [
        ("draft", "employee", ["edit", "submit"]),
        ("draft", "approver", []),
        ("draft", "admin", []),
        ("submitted", "employee", []),
        ("submitted", "approver", ["approve", "return"]),
        ("submitted", "admin", []),
        ("returned", "employee", ["edit", "submit"]),
        ("returned", "approver", []),
        ("returned", "admin", []),
        ("approved", "employee", []),
        ("approved", "approver", []),
        ("approved", "admin", ["return"]),
    ],
)
async def test_detail_lists_allowed_actions(clients, timesheet, role, expected_actions):
    response = await clients[role].get(f"/timesheets/{timesheet.json()['id']}")

    assert response.json()["allowedActions"] == expected_actions


async def test_admin_cannot_return_own_approved_week(factory, contractor, approver, create_client):
    owner = await factory.create_user(contractor, role=Role.ADMIN, approver_id=approver.id)
    owner_client = await create_client(owner)
    submitted = await submit_timesheet(owner_client)
    approved = await post_timesheet_action(await create_client(approver), submitted, "approve")

    response = await return_timesheet(owner_client, approved)

    assert response.status_code == 403


async def test_admin_cannot_approve_own_week(factory, contractor, admin_client):
    await factory.create_user(contractor, role=Role.ADMIN)
    submitted = await submit_timesheet(admin_client)

    response = await post_timesheet_action(admin_client, submitted, "approve")

    assert response.status_code == 403
