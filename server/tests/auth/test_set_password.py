from datetime import timedelta

import pytest

from crewdesk.users.models import Role
from tests.auth.api import (
    PASSWORD,
    call_in_parallel,
    count_status_codes,
    get_account,
    get_latest_code,
    get_status_and_code,
    log_in,
    set_password,
    verify_code,
)
from tests.requests.api import submit_vacation
from tests.users.api import post_user_action


@pytest.fixture
async def challenge(client, invited_user):
    return await log_in(client)


async def test_temporary_password_leads_to_set_password(challenge):
    assert challenge.json()["step"] == "set_password"
    assert challenge.json().keys() == {"step", "challengeToken"}


async def test_challenge_token_is_not_an_access_token(client, challenge):
    headers = {"Authorization": f"Bearer {challenge.json()['challengeToken']}"}

    response = await client.get("/account", headers=headers)

    assert get_status_and_code(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("elapsed_time", "expected_result"),
    [
        (timedelta(days=7, minutes=-1), (200, None)),
        (timedelta(days=7), (401, "temporary_password_expired")),
    ],
)
async def test_temporary_password_lasts_seven_days(
    client, user, admin_client, clock, elapsed_time, expected_result
):
    reset = await post_user_action(admin_client, user, "reset-password")
    clock.shift(elapsed_time)

    response = await log_in(client, reset.json()["temporaryPassword"])

    assert get_status_and_code(response) == expected_result


async def test_set_password_activates_and_signs_in(client, challenge):
    sign_in_response = await set_password(client, challenge)

    assert (await get_account(client, sign_in_response)).json()["status"] == "active"


async def test_set_password_returns_the_current_version(client, challenge):
    sign_in_response = await set_password(client, challenge)

    assert sign_in_response.json()["user"]["version"] == 2


async def test_set_password_voids_the_temporary_password(client, challenge):
    await set_password(client, challenge)

    assert get_status_and_code(await log_in(client, PASSWORD)) == (401, "invalid_credentials")


async def test_set_password_refuses_the_temporary_password(client, challenge):
    response = await set_password(client, challenge, PASSWORD)

    assert response.status_code == 422
    assert response.json()["fields"]["password"]["code"] == "temporary_password_reused"


async def test_parallel_calls_set_the_password_once(client, challenge):
    responses = await call_in_parallel(4, set_password, client, challenge)

    assert count_status_codes(responses) == {200: 1, 401: 3}


async def test_set_password_voids_other_challenges(client, challenge):
    await set_password(client, await log_in(client))

    response = await set_password(client, challenge, "another password")

    assert get_status_and_code(response) == (401, "challenge_expired")


async def test_set_password_does_not_activate_a_disabled_user(
    client, challenge, invited_user, admin_client
):
    await post_user_action(admin_client, invited_user, "deactivate")

    response = await set_password(client, challenge)

    assert get_status_and_code(response) == (403, "account_disabled")


async def test_code_precedes_set_password(client, create_invited_account, mailer):
    await create_invited_account(requires_one_time_code=True)
    code_challenge = await log_in(client)

    response = await verify_code(client, code_challenge, get_latest_code(mailer))

    assert response.json()["step"] == "set_password"


async def test_set_password_cannot_skip_the_code(client, create_invited_account):
    await create_invited_account(requires_one_time_code=True)

    response = await set_password(client, await log_in(client))

    assert get_status_and_code(response) == (401, "challenge_expired")


@pytest.mark.parametrize(
    "password",
    ["a" * 10, "ك" * 128, "🔑" * 128, " " * 10, "nul\x00character"],
    ids=["shortest", "arabic", "emoji", "spaces", "nul"],
)
async def test_password_has_no_composition_rule(client, challenge, password):
    await set_password(client, challenge, password)

    response = await log_in(client, password)

    assert response.json()["step"] == "authenticated"


@pytest.mark.parametrize(
    ("length", "expected_error"),
    [
        (9, {"code": "too_short", "params": {"min": 10}}),
        (129, {"code": "too_long", "params": {"max": 128}}),
    ],
)
async def test_password_length_is_limited(client, challenge, length, expected_error):
    response = await set_password(client, challenge, "ك" * length)

    assert response.json()["fields"]["password"] == expected_error


@pytest.mark.parametrize(
    ("password", "entered_password"),
    [("ك" * 127 + "1", "ك" * 127 + "2"), (" padded password ", "padded password")],
    ids=["last_character", "surrounding_spaces"],
)
async def test_password_is_not_truncated_or_trimmed(client, challenge, password, entered_password):
    (await set_password(client, challenge, password)).raise_for_status()

    response = await log_in(client, entered_password)

    assert get_status_and_code(response) == (401, "invalid_credentials")


async def test_password_matches_in_decomposed_form(client, challenge):
    await set_password(client, challenge, "contrase\u00f1a nueva")

    response = await log_in(client, "contrasen\u0303a nueva")

    assert response.status_code == 200


async def test_activation_assigns_submitted_items_to_the_approver(
    client, create_invited_account, create_client, factory, contractor, admin
):
    approver = await create_invited_account(role=Role.APPROVER)
    owner_client = await create_client(
        await factory.create_user(contractor, approver_id=approver.id)
    )
    request_id = (await submit_vacation(owner_client)).json()["id"]

    await set_password(client, await log_in(client))

    service_request = (await owner_client.get(f"/requests/{request_id}")).json()
    assert service_request["approverId"] == str(approver.id)
