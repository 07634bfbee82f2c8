from datetime import timedelta

import pytest

from crewdesk.users.models import UserStatus
from tests.auth.api import (
    NEW_PASSWORD,
    WRONG_CODE,
    call_in_parallel,
    count_status_codes,
    get_account,
    get_latest_code,
    get_status_and_code,
    log_in,
    resend_code,
    set_password,
    start_password_reset,
    verify_code,
)

OVERRIDES_BY_ACCOUNT_STATE = {
    "active": {},
    "unknown": {"email": "other@example.com"},
    "disabled": {"status": UserStatus.DISABLED},
    "code_protected": {"requires_one_time_code": True},
    "not_invited": {"status": UserStatus.INVITED, "password_hash": None},
}


@pytest.fixture(params=OVERRIDES_BY_ACCOUNT_STATE)
async def any_account(request, create_account):
    return await create_account(**OVERRIDES_BY_ACCOUNT_STATE[request.param])


async def reset_password(client, mailer):
    challenge = await start_password_reset(client)
    return await set_password(client, await verify_code(client, challenge, get_latest_code(mailer)))


async def test_reset_replaces_the_password(client, user, mailer):
    await reset_password(client, mailer)

    assert (await log_in(client, NEW_PASSWORD)).json()["step"] == "authenticated"


async def test_reset_revokes_other_sessions(client, user, mailer):
    sign_in_response = await log_in(client)

    await reset_password(client, mailer)

    assert get_status_and_code(await get_account(client, sign_in_response)) == (
        401,
        "session_revoked",
    )


async def test_reset_activates_a_user_with_an_expired_invitation(
    client, invited_user, mailer, clock
):
    clock.shift(timedelta(days=8))

    response = await reset_password(client, mailer)

    assert response.json()["user"]["status"] == "active"


async def test_unfinished_reset_leaves_the_password_valid(client, user):
    await start_password_reset(client)

    assert (await log_in(client)).json()["step"] == "authenticated"


async def test_reset_cannot_skip_the_code(client, any_account):
    response = await set_password(client, await start_password_reset(client))

    assert get_status_and_code(response) == (401, "challenge_expired")


async def test_every_address_gets_a_challenge(client, any_account):
    response = await start_password_reset(client)

    assert response.json()["step"] == "verify_code"
    assert response.json().keys() == {"step", "challengeToken"}


async def test_every_address_gets_the_same_wrong_code_error(client, any_account):
    response = await verify_code(client, await start_password_reset(client), WRONG_CODE)

    assert get_status_and_code(response) == (401, "invalid_code")
    assert response.json()["params"] == {"remainingAttempts": 4}


async def test_every_address_gets_the_same_resend_limit(client, any_account):
    challenge = await start_password_reset(client)

    responses = await call_in_parallel(6, resend_code, client, challenge)

    assert count_status_codes(responses) == {204: 4, 429: 2}


async def test_every_address_gets_the_same_reset_limit(client, any_account):
    responses = await call_in_parallel(6, start_password_reset, client)

    assert count_status_codes(responses) == {200: 5, 429: 1}


@pytest.mark.parametrize(
    ("account_state", "expected_subjects"),
    [
        ("active", ["Your Crewdesk password reset code"] * 2),
        ("code_protected", ["Resetting your Crewdesk password"] * 2),
        ("unknown", []),
        ("disabled", []),
        ("not_invited", []),
    ],
)
async def test_only_an_eligible_account_is_mailed_a_code(
    client, create_account, mailer, account_state, expected_subjects
):
    await create_account(**OVERRIDES_BY_ACCOUNT_STATE[account_state])

    await resend_code(client, await start_password_reset(client))

    assert [mail.subject for mail in mailer.mails] == expected_subjects


@pytest.mark.parametrize("account_state", ["unknown", "disabled", "code_protected", "not_invited"])
async def test_matching_code_does_not_reset_an_ineligible_account(
    client, create_account, account_state
):
    await create_account(**OVERRIDES_BY_ACCOUNT_STATE[account_state])

    response = await verify_code(client, await start_password_reset(client), "012345")

    assert get_status_and_code(response) == (401, "challenge_expired")
