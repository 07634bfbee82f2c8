import asyncio
import json
from datetime import timedelta

import asyncpg
import pytest

from crewdesk.events.publisher import CHANNEL_NAME
from tests.auth.api import (
    call_in_parallel,
    count_status_codes,
    get_account,
    get_status_and_code,
    log_in,
    log_out,
    refresh_session,
)
from tests.users.api import post_user_action


@pytest.fixture
async def published_changes(settings):
    changes = asyncio.Queue()
    connection = await asyncpg.connect(settings.database_url)

    def enqueue_change(_connection, _process_id, _channel, payload):
        changes.put_nowait(json.loads(payload))

    await connection.add_listener(CHANNEL_NAME, enqueue_change)
    yield changes
    await connection.close()


async def test_refresh_rotates_the_refresh_token(client, sign_in_response):
    refreshed = await refresh_session(client, sign_in_response)

    assert refreshed.json()["refreshToken"] != sign_in_response.json()["refreshToken"]


async def test_access_token_expires_after_fifteen_minutes(client, sign_in_response, clock):
    clock.shift(timedelta(minutes=15))

    assert get_status_and_code(await get_account(client, sign_in_response)) == (
        401,
        "invalid_token",
    )


async def test_refresh_replaces_an_expired_access_token(client, sign_in_response, clock):
    clock.shift(timedelta(minutes=15))

    refreshed = await refresh_session(client, sign_in_response)

    assert (await get_account(client, refreshed)).status_code == 200


async def test_refresh_can_be_repeated_after_a_lost_response(client, sign_in_response):
    await refresh_session(client, sign_in_response)

    repeated = await refresh_session(client, sign_in_response)

    assert (await refresh_session(client, repeated)).status_code == 200


async def test_token_is_refused_after_its_successor_is_used(client, sign_in_response):
    await refresh_session(client, await refresh_session(client, sign_in_response))

    response = await refresh_session(client, sign_in_response)

    assert get_status_and_code(response) == (401, "session_revoked")


async def test_token_reuse_revokes_the_session(client, sign_in_response):
    latest = await refresh_session(client, await refresh_session(client, sign_in_response))

    await refresh_session(client, sign_in_response)

    assert get_status_and_code(await refresh_session(client, latest)) == (401, "session_revoked")


@pytest.mark.parametrize("response_index", [0, 7])
async def test_parallel_refreshes_all_return_a_valid_token(
    client, sign_in_response, response_index
):
    responses = await call_in_parallel(8, refresh_session, client, sign_in_response)

    assert count_status_codes(responses) == {200: 8}
    assert (await refresh_session(client, responses[response_index])).status_code == 200


async def test_access_token_is_not_a_refresh_token(client, sign_in_response):
    body = {"refreshToken": sign_in_response.json()["accessToken"]}

    response = await client.post("/auth/refresh", json=body)

    assert get_status_and_code(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("idle_minutes", "expected_result"), [(59, (200, None)), (60, (401, "session_expired"))]
)
async def test_session_expires_after_sixty_idle_minutes(
    client, sign_in_response, clock, idle_minutes, expected_result
):
    clock.shift(timedelta(minutes=idle_minutes))

    assert get_status_and_code(await refresh_session(client, sign_in_response)) == expected_result


async def test_authenticated_call_extends_the_session(client, sign_in_response, clock):
    clock.shift(timedelta(minutes=10))
    await get_account(client, sign_in_response)

    clock.shift(timedelta(minutes=59))

    assert (await refresh_session(client, sign_in_response)).status_code == 200


async def test_refresh_alone_does_not_extend_the_session(client, sign_in_response, clock):
    clock.shift(timedelta(minutes=40))
    refreshed = await refresh_session(client, sign_in_response)

    clock.shift(timedelta(minutes=20))

    assert get_status_and_code(await refresh_session(client, refreshed)) == (401, "session_expired")


@pytest.mark.parametrize("send_call", [refresh_session, get_account])
async def test_deactivation_is_reported_at_the_next_call(
    client, user, sign_in_response, admin_client, send_call
):
    await post_user_action(admin_client, user, "deactivate")

    response = await send_call(client, sign_in_response)

    assert get_status_and_code(response) == (403, "account_disabled")


@pytest.mark.parametrize("send_call", [refresh_session, get_account])
async def test_logout_revokes_both_tokens(client, sign_in_response, send_call):
    await log_out(client, sign_in_response)

    assert get_status_and_code(await send_call(client, sign_in_response)) == (
        401,
        "session_revoked",
    )


async def test_logout_preserves_other_sessions(client, sign_in_response):
    await log_out(client, await log_in(client))

    assert (await get_account(client, sign_in_response)).status_code == 200


async def test_logout_publishes_a_session_change(client, user, sign_in_response, published_changes):
    await log_out(client, sign_in_response)

    change = await asyncio.wait_for(published_changes.get(), timeout=10)
    assert (change["resource"], change["ownerId"]) == ("session", str(user.id))


async def test_logout_succeeds_for_a_disabled_user(client, user, sign_in_response, admin_client):
    await post_user_action(admin_client, user, "deactivate")

    assert (await log_out(client, sign_in_response)).status_code == 204


async def test_logout_is_idempotent(client, sign_in_response):
    await log_out(client, sign_in_response)

    assert (await log_out(client, sign_in_response)).status_code == 204


@pytest.mark.parametrize("elapsed_time", [timedelta(hours=2), timedelta(days=8)])
async def test_logout_succeeds_for_an_expired_session(
    client, sign_in_response, clock, elapsed_time
):
    clock.shift(elapsed_time)

    assert (await log_out(client, sign_in_response)).status_code == 204
