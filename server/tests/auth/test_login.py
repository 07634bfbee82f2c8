import json

import pytest

from crewdesk.users.models import UserStatus
from tests.auth.api import (
    EMAIL,
    PASSWORD,
    WRONG_PASSWORD,
    get_account,
    get_status_and_code,
    log_in,
)
from tests.users.api import post_user_action


async def test_login_returns_the_account(client, user):
    sign_in_response = await log_in(client)

    account = (await get_account(client, sign_in_response)).json()

    assert sign_in_response.json()["step"] == "authenticated"
    assert sign_in_response.json()["user"] == account


async def test_login_trims_email_and_ignores_its_case(client, user):
    response = await log_in(client, email="  Imran@EXAMPLE.com ")

    assert response.json()["user"]["email"] == "imran@example.com"


@pytest.mark.parametrize(
    "overrides",
    [{}, {"email": "other@example.com"}, {"status": UserStatus.DISABLED}, {"password_hash": None}],
    ids=["active", "unknown", "disabled", "not_invited"],
)
async def test_wrong_password_gets_one_response_for_every_address(
    client, create_account, overrides
):
    await create_account(**overrides)

    response = await log_in(client, WRONG_PASSWORD)

    assert response.status_code == 401
    assert response.json() == {
        "code": "invalid_credentials",
        "message": "email and password match no user",
        "params": {},
        "fields": {},
    }


async def test_correct_password_reports_disabled_account(client, create_account):
    await create_account(status=UserStatus.DISABLED)

    response = await log_in(client)

    assert get_status_and_code(response) == (403, "account_disabled")
    assert response.json()["message"] == "Account disabled"


@pytest.mark.parametrize(
    ("action", "expected_error"),
    [("reset-password", (401, "invalid_credentials")), ("deactivate", (403, "account_disabled"))],
)
async def test_login_fails_when_account_changes_during_verification(
    client, user, admin_client, run_during_verification, action, expected_error
):
    response = await run_during_verification(
        log_in(client), post_user_action(admin_client, user, action)
    )

    assert get_status_and_code(response) == expected_error


@pytest.mark.parametrize(
    ("path", "body", "expected_status"),
    [
        ("/auth/login", {"email": EMAIL, "password": "nul\x00character"}, 401),
        ("/auth/login", {"email": EMAIL, "password": "surrogate\ud800"}, 422),
        ("/auth/login", {"email": EMAIL, "password": "x" * 5000}, 422),
        ("/auth/login", {"email": EMAIL, "password": ""}, 422),
        ("/auth/login", {"email": "nul\x00@example.com", "password": PASSWORD}, 422),
        ("/auth/forgot-password", {"email": "imran"}, 422),
        ("/auth/refresh", {"refreshToken": "رمز\x00.a.b"}, 401),
        ("/auth/refresh", {"refreshToken": "\ud800"}, 422),
        ("/auth/resend-code", {"challengeToken": ""}, 401),
    ],
)
async def test_malformed_input_is_refused(client, user, path, body, expected_status):
    headers = {"Content-Type": "application/json"}

    response = await client.post(path, content=json.dumps(body), headers=headers)

    assert response.status_code == expected_status
