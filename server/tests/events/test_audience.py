import pytest

from crewdesk.users.models import Role
from tests.delegations.api import create_delegation, delete_delegation
from tests.events.api import commit_change, receive_pending_messages
from tests.requests.api import create_draft

RECORD_ID = "00000000-0000-4000-8000-000000000001"
CONTRACTOR_USER_LABELS = {"owner", "colleague", "approver", "delegate", "other_approver", "admin"}


@pytest.fixture
async def list_recipients(
    resources,
    factory,
    contractor,
    create_client,
    subscribe_client,
    employee,
    approver,
    admin,
    other_contractor,
):
    """Connects users in each relation to `employee`. The function names who received a message."""
    contractors = {contractor.id: contractor, other_contractor.id: other_contractor}
    users = {
        "owner": employee,
        "colleague": await factory.create_user(contractor, approver_id=approver.id),
        "approver": approver,
        "delegate": await factory.create_user(contractor, role=Role.APPROVER),
        "other_approver": await factory.create_user(contractor, role=Role.APPROVER),
        "admin": admin,
        "foreign_admin": await factory.create_user(other_contractor, role=Role.ADMIN),
    }
    await create_delegation(await create_client(approver), users["delegate"])
    websockets = {
        label: await subscribe_client(await create_client(user)) for label, user in users.items()
    }

    async def list_recipient_labels(resource, record_id):
        labels = set()
        for label, websocket in websockets.items():
            user_contractor = contractors[users[label].contractor_id]
            messages = await receive_pending_messages(resources, user_contractor, websocket)
            if {"type": "change", "resource": resource, "id": record_id} in messages:
                labels.add(label)
        return labels

    return list_recipient_labels


@pytest.mark.parametrize(
    ("resource", "expected_labels"),
    [
        ("request", {"owner", "approver", "delegate", "admin"}),
        ("document", {"owner", "approver", "delegate", "admin"}),
        ("notification", {"owner"}),
        ("session", {"owner"}),
    ],
)
async def test_recipients_of_owned_change(
    resources, contractor, employee, list_recipients, resource, expected_labels
):
    await commit_change(resources, contractor, resource, RECORD_ID, employee.id)

    assert await list_recipients(resource, RECORD_ID) == expected_labels


@pytest.mark.parametrize(
    ("resource", "record_id", "expected_labels"),
    [
        ("candidate", RECORD_ID, {"admin"}),
        ("invitation", None, {"admin"}),
        ("document", RECORD_ID, {"admin"}),
        ("contractor", RECORD_ID, CONTRACTOR_USER_LABELS),
        ("holiday", RECORD_ID, CONTRACTOR_USER_LABELS),
        ("user", None, CONTRACTOR_USER_LABELS),
    ],
)
async def test_recipients_of_ownerless_change(
    resources, contractor, list_recipients, resource, record_id, expected_labels
):
    await commit_change(resources, contractor, resource, record_id)

    assert await list_recipients(resource, record_id) == expected_labels


async def test_open_websocket_loses_access_with_its_user(
    resources,
    factory,
    contractor,
    create_client,
    subscribe_client,
    employee_client,
    approver_client,
):
    delegate = await factory.create_user(contractor, role=Role.APPROVER)
    delegation = await create_delegation(approver_client, delegate)
    websocket = await subscribe_client(await create_client(delegate))
    await delete_delegation(approver_client, delegation)

    await create_draft(employee_client, "vacation", {})

    messages = await receive_pending_messages(resources, contractor, websocket)
    assert {message["resource"] for message in messages} == {"delegation"}
