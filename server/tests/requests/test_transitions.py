"""Every status and action pair for every role, on a vacation, which supports all actions."""

import pytest

from tests.requests.api import (
    create_draft,
    delete_request,
    get_request,
    post_action,
    update_request,
)

PAYLOAD = {"startDate": "2027-02-07", "endDate": "2027-02-11"}
STATUSES = ["draft", "submitted", "returned", "approved", "rejected", "withdrawn", "processed"]
ACTIONS_BY_ROLE = {
    "owner": ["edit", "delete", "submit", "withdraw", "resubmit"],
    "approver": ["approve", "reject", "return"],
    "admin": ["process", "cancel"],
}
ALLOWED_ACTIONS = {
    ("draft", "owner"): ["edit", "delete", "submit"],
    ("submitted", "owner"): ["withdraw"],
    ("submitted", "approver"): ["approve", "reject", "return"],
    ("returned", "owner"): ["edit", "resubmit"],
    ("approved", "admin"): ["process", "cancel"],
    ("processed", "admin"): ["cancel"],
}
FORBIDDEN_ACTIONS = {
    "owner": ["approve", "reject", "return", "process", "cancel"],
    "approver": ["edit", "delete", "submit", "withdraw", "resubmit", "process", "cancel"],
    "admin": ["edit", "delete", "submit", "withdraw", "resubmit", "approve", "reject", "return"],
}


@pytest.fixture
def clients(employee_client, approver_client, admin_client):
    return {"owner": employee_client, "approver": approver_client, "admin": admin_client}


@pytest.fixture
async def vacation(employee_client, advance_request, status):
    """The latest response for a vacation in the test's `status`."""
    draft = await create_draft(employee_client, "vacation", PAYLOAD)
    if status == "draft":
        return draft
    return await advance_request(await post_action(employee_client, draft, "submit"), status)


async def send_action(client, vacation, action):
    if action == "edit":
        return await update_request(client, vacation, PAYLOAD)
    if action == "delete":
        return await delete_request(client, vacation)
    return await post_action(client, vacation, action, comment="As discussed")


async def collect_errors(client, vacation, actions):
    responses = {action: await send_action(client, vacation, action) for action in actions}
    return {
        action: (response.status_code, response.json().get("code"))
        for action, response in responses.items()
    }


@pytest.mark.parametrize(
    ("status", "role", "action", "expected_status", "expected_version"),
    [
        ("draft", "owner", "edit", "draft", 2),
        ("draft", "owner", "submit", "submitted", 2),
        ("submitted", "owner", "withdraw", "withdrawn", 3),
        ("submitted", "approver", "approve", "approved", 3),
        ("submitted", "approver", "reject", "rejected", 3),
        ("submitted", "approver", "return", "returned", 3),
        ("returned", "owner", "edit", "returned", 4),
        ("returned", "owner", "resubmit", "submitted", 4),
        ("approved", "admin", "process", "processed", 4),
        ("approved", "admin", "cancel", "processed", 4),
        ("processed", "admin", "cancel", "processed", 5),
    ],
)
async def test_allowed_action_sets_status_and_next_version(
    clients, vacation, role, action, expected_status, expected_version
):
    response = await send_action(clients[role], vacation, action)

    stored_request = (await get_request(clients[role], vacation)).json()
    assert response.json() == stored_request
    assert (stored_request["status"], stored_request["version"]) == (
        expected_status,
        expected_version,
    )


@pytest.mark.parametrize("role", ACTIONS_BY_ROLE)
@pytest.mark.parametrize("status", STATUSES)
async def test_detail_lists_allowed_actions(clients, vacation, status, role):
    response = await get_request(clients[role], vacation)

    assert response.json()["allowedActions"] == ALLOWED_ACTIONS.get((status, role), [])


@pytest.mark.parametrize("role", ACTIONS_BY_ROLE)
@pytest.mark.parametrize("status", STATUSES)
async def test_action_in_wrong_status_is_a_conflict(clients, vacation, status, role):
    actions = set(ACTIONS_BY_ROLE[role]) - set(ALLOWED_ACTIONS.get((status, role), []))

    errors = await collect_errors(clients[role], vacation, actions)

    assert errors == dict.fromkeys(actions, (409, "invalid_status"))


@pytest.mark.parametrize("role", ACTIONS_BY_ROLE)
@pytest.mark.parametrize("status", STATUSES)
async def test_action_of_other_role_is_forbidden(clients, vacation, role):
    errors = await collect_errors(clients[role], vacation, FORBIDDEN_ACTIONS[role])

    assert errors == dict.fromkeys(FORBIDDEN_ACTIONS[role], (403, "forbidden"))


@pytest.mark.parametrize(
    ("status", "role", "action"),
    [
        ("draft", "owner", "submit"),
        ("submitted", "owner", "withdraw"),
        ("submitted", "approver", "approve"),
        ("submitted", "approver", "reject"),
        ("submitted", "approver", "return"),
        ("returned", "owner", "resubmit"),
        ("approved", "admin", "process"),
        ("approved", "admin", "cancel"),
    ],
)
async def test_action_with_stale_version_is_a_conflict(clients, vacation, role, action):
    response = await post_action(clients[role], vacation, action, version=0, comment="As discussed")

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
