import pytest

from tests.auth.api import (
    NEW_PASSWORD,
    PASSWORD,
    WRONG_PASSWORD,
    call_in_parallel,
    change_password,
    get_status_and_code,
    log_in,
    refresh_session,
)
from tests.users.api import post_user_action


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_change_replaces_the_password(client, sign_in_response, password, expected_status):
    await change_password(client, sign_in_response)

    assert (await log_in(client, password)).status_code == expected_status


async def test_change_preserves_the_current_session(client, sign_in_response):
    response = await change_password(client, sign_in_response)

    assert response.status_code == 204
    assert (await refresh_session(client, sign_in_response)).status_code == 200


async def test_change_revokes_other_sessions(client, sign_in_response):
    other_signed_in = await log_in(client)

    await change_password(client, sign_in_response)

    response = await refresh_session(client, other_signed_in)
    assert get_status_and_code(response) == (401, "session_revoked")


async def test_wrong_current_password_is_a_field_error(client, sign_in_response):
    response = await change_password(client, sign_in_response, WRONG_PASSWORD)

    assert response.status_code == 422
    assert response.json()["fields"]["currentPassword"]["code"] == "wrong_password"


async def test_wrong_current_passwords_are_throttled(client, sign_in_response):
    await call_in_parallel(5, change_password, client, sign_in_response, WRONG_PASSWORD)

    response = await change_password(client, sign_in_response)

    assert get_status_and_code(response) == (429, "too_many_attempts")


async def test_change_refuses_a_short_password(client, sign_in_response):
    response = await change_password(client, sign_in_response, new_password="123456789")

    assert response.json()["fields"]["newPassword"]["code"] == "too_short"


async def test_change_requires_authentication(client):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

    response = await client.post("/auth/change-password", json=body)

    assert get_status_and_code(response) == (401, "invalid_token")


async def test_change_does_not_overwrite_a_concurrent_reset(
    client, user, sign_in_response, admin_client, run_during_verification
):
    response = await run_during_verification(
        change_password(client, sign_in_response),
        post_user_action(admin_client, user, "reset-password"),
    )

    assert get_status_and_code(response) == (422, "wrong_password")
