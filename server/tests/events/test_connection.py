import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from crewdesk.auth.models import AuthSession
from crewdesk.auth.sessions import revoke_auth_session
from crewdesk.events.hub import Subscription
from crewdesk.events.schemas import ChangeMessage
from tests.events.api import (
    commit_change,
    receive_close_code,
    receive_message,
    receive_pending_messages,
)


async def revoke_oldest_session(resources):
    async with resources.session_factory.begin() as session:
        statement = select(AuthSession.id).order_by(AuthSession.last_active_at)
        await revoke_auth_session(session, await session.scalar(statement))


def build_subscription(message_count):
    subscription = Subscription()
    for _ in range(message_count):
        subscription.enqueue_message(ChangeMessage(resource="site", id=None))
    return subscription


@pytest.mark.parametrize(
    "first_message", ["{}", "not json", b"\x00", '{"accessToken": 1}', '{"accessToken": "a.b.c"}']
)
async def test_invalid_credentials_close_with_4401(open_websocket, first_message):
    websocket = await open_websocket()

    await websocket.send(first_message)

    assert await receive_close_code(websocket) == 4401


async def test_missing_credentials_close_with_4401(open_websocket, monkeypatch):
    monkeypatch.setattr("crewdesk.events.connection.CREDENTIALS_TIMEOUT_SECONDS", 0)

    websocket = await open_websocket()

    assert await receive_close_code(websocket) == 4401


async def test_revoked_session_closes_with_4401(resources, subscribe_client, employee_client):
    websocket = await subscribe_client(employee_client)

    await revoke_oldest_session(resources)

    assert await receive_close_code(websocket) == 4401
    assert websocket.close_reason == "session_revoked"


@pytest.mark.usefixtures("employee_client")
async def test_revocation_keeps_other_session_connected(
    resources, contractor, create_client, subscribe_client, employee
):
    websocket = await subscribe_client(await create_client(employee))

    await revoke_oldest_session(resources)

    messages = await receive_pending_messages(resources, contractor, websocket)
    assert [message["resource"] for message in messages] == ["session"]


async def test_deactivation_closes_with_4403(
    subscribe_client, admin_client, employee, employee_client
):
    websocket = await subscribe_client(employee_client)

    await admin_client.post(f"/users/{employee.id}/deactivate", json={"version": 1})

    assert await receive_close_code(websocket) == 4403


async def test_websocket_is_not_session_activity(
    resources, contractor, clock, subscribe_client, employee_client
):
    clock.shift(timedelta(minutes=10))
    websocket = await subscribe_client(employee_client)
    clock.shift(timedelta(minutes=50))

    await commit_change(resources, contractor, "site")

    assert await receive_close_code(websocket) == 4401


async def test_idle_websocket_closes_at_inactivity_timeout(
    resources, contractor, clock, subscribe_client, employee_client
):
    websocket = await subscribe_client(employee_client)
    clock.shift(timedelta(minutes=59, seconds=59))

    # After this message, the server computes its timer from the shifted clock.
    await commit_change(resources, contractor, "site")

    assert await receive_close_code(websocket) == 4401
    assert websocket.close_reason == "session_expired"


async def test_http_call_extends_websocket(
    resources, contractor, clock, subscribe_client, employee_client
):
    websocket = await subscribe_client(employee_client)
    clock.shift(timedelta(minutes=10))
    await employee_client.get("/contractor")
    clock.shift(timedelta(minutes=55))

    await commit_change(resources, contractor, "site")

    assert await receive_message(websocket) == {"type": "change", "resource": "site", "id": None}


async def test_websocket_count_is_not_limited_by_database_pool(
    resources, contractor, subscribe_client, employee_client
):
    websockets = await asyncio.gather(*(subscribe_client(employee_client) for _ in range(50)))

    await commit_change(resources, contractor, "site")

    messages = await asyncio.gather(*map(receive_message, websockets))
    assert messages == [{"type": "change", "resource": "site", "id": None}] * 50


@pytest.mark.parametrize(
    ("message_count", "expected_size", "expected_type"), [(500, 500, "change"), (501, 1, "resync")]
)
def test_queue_overflow_leaves_one_resync(message_count, expected_size, expected_type):
    subscription = build_subscription(message_count)

    assert subscription.messages.qsize() == expected_size
    assert subscription.messages.get_nowait().type == expected_type
