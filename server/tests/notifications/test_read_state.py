import pytest

from tests.notifications.api import get_unread_count, list_notifications
from tests.requests.api import post_action, submit_vacation


@pytest.fixture
async def notification_ids(employee_client, approver_client):
    """The ids of the approver's two unread notifications."""
    await post_action(employee_client, await submit_vacation(employee_client), "withdraw")
    return [notification["id"] for notification in await list_notifications(approver_client)]


async def test_read_marks_listed_ids(approver_client, notification_ids):
    await approver_client.post("/notifications/read", json={"ids": notification_ids[:1]})

    notifications = await list_notifications(approver_client)

    assert [notification["readAt"] is None for notification in notifications] == [False, True]


@pytest.mark.usefixtures("notification_ids")
@pytest.mark.parametrize(("ids", "expected_count"), [(None, 0), ([], 2)])
async def test_only_null_marks_all(approver_client, ids, expected_count):
    response = await approver_client.post("/notifications/read", json={"ids": ids})

    assert response.json() == {"count": expected_count}


async def test_id_of_another_user_is_not_found(admin_client, approver_client, notification_ids):
    response = await admin_client.post("/notifications/read", json={"ids": notification_ids})

    assert response.status_code == 404
    assert await get_unread_count(approver_client) == 2


async def test_repeated_read_keeps_first_read_time(approver_client, notification_ids):
    await approver_client.post("/notifications/read", json={"ids": notification_ids})
    notifications = await list_notifications(approver_client)

    response = await approver_client.post("/notifications/read", json={"ids": notification_ids})

    assert response.status_code == 200
    assert await list_notifications(approver_client) == notifications
