from datetime import timedelta

import pytest
from sqlalchemy import select

from crewdesk.auth.models import Challenge
from tests.auth.api import (
    WRONG_CODE,
    WRONG_PASSWORD,
    call_in_parallel,
    count_status_codes,
    get_latest_code,
    get_status_and_code,
    log_in,
    resend_code,
    verify_code,
)
from tests.users.api import post_user_action


@pytest.fixture
async def challenge(client, code_user):
    return await log_in(client)


async def test_login_withholds_tokens_until_the_code(challenge):
    assert challenge.json()["step"] == "verify_code"
    assert challenge.json().keys() == {"step", "challengeToken"}


async def test_mailed_code_completes_sign_in(client, challenge, mailer):
    response = await verify_code(client, challenge, get_latest_code(mailer))

    assert response.json()["step"] == "authenticated"


async def test_wrong_password_sends_no_code(client, code_user, mailer):
    await log_in(client, WRONG_PASSWORD)

    assert mailer.mails == []


async def test_code_is_stored_as_a_hash(challenge, resources):
    async with resources.session_factory() as session:
        code_hash = await session.scalar(select(Challenge.code_hash))

    assert code_hash.startswith("$bcrypt-sha256$")


@pytest.mark.parametrize("code", ["٠١٢٣٤٥", "۰۱۲۳۴۵", "012٣٤٥", " 012345 "])
async def test_code_is_normalized(client, challenge, code):
    response = await verify_code(client, challenge, code)

    assert response.json()["step"] == "authenticated"


@pytest.mark.parametrize("code", ["12345", "0123456", "01234a", "01²345"])
async def test_code_requires_six_digits(client, challenge, code):
    response = await verify_code(client, challenge, code)

    assert response.status_code == 422
    assert response.json()["fields"]["code"]["code"] == "invalid_value"


async def test_wrong_code_reports_remaining_attempts(client, challenge):
    response = await verify_code(client, challenge, WRONG_CODE)

    assert response.status_code == 401
    assert response.json()["fields"]["code"] == {
        "code": "invalid_code",
        "params": {"remainingAttempts": 4},
    }


async def test_code_is_single_use(client, challenge, mailer):
    await verify_code(client, challenge, get_latest_code(mailer))

    response = await verify_code(client, challenge, get_latest_code(mailer))

    assert get_status_and_code(response) == (401, "challenge_expired")


async def test_parallel_entries_of_one_code_open_one_session(client, challenge, mailer):
    responses = await call_in_parallel(5, verify_code, client, challenge, get_latest_code(mailer))

    assert count_status_codes(responses) == {200: 1, 401: 4}


async def test_code_is_bound_to_its_sign_in_attempt(client, challenge, mailer):
    await log_in(client)

    response = await verify_code(client, challenge, get_latest_code(mailer))

    assert get_status_and_code(response) == (401, "invalid_code")


@pytest.mark.parametrize(
    ("elapsed_time", "expected_result"),
    [
        (timedelta(minutes=9, seconds=50), (200, None)),
        (timedelta(minutes=10), (401, "code_expired")),
        (timedelta(minutes=30), (401, "challenge_expired")),
    ],
)
async def test_code_lasts_ten_minutes(
    client, challenge, mailer, clock, elapsed_time, expected_result
):
    clock.shift(elapsed_time)

    response = await verify_code(client, challenge, get_latest_code(mailer))

    assert get_status_and_code(response) == expected_result


@pytest.mark.parametrize(
    ("wrong_entry_count", "expected_result"), [(4, (200, None)), (5, (401, "code_expired"))]
)
async def test_code_is_void_after_five_wrong_entries(
    client, challenge, mailer, wrong_entry_count, expected_result
):
    await call_in_parallel(wrong_entry_count, verify_code, client, challenge, WRONG_CODE)

    response = await verify_code(client, challenge, get_latest_code(mailer))

    assert get_status_and_code(response) == expected_result


async def test_resend_voids_the_previous_code(client, challenge, mailer):
    previous_code = get_latest_code(mailer)
    await resend_code(client, challenge)

    response = await verify_code(client, challenge, previous_code)

    assert get_status_and_code(response) == (401, "invalid_code")


async def test_resend_voids_a_code_during_its_verification(
    client, challenge, mailer, run_during_verification
):
    response = await run_during_verification(
        verify_code(client, challenge, get_latest_code(mailer)), resend_code(client, challenge)
    )

    assert get_status_and_code(response) == (401, "invalid_code")


async def test_resend_replaces_a_void_and_expired_code(client, challenge, mailer, clock):
    await call_in_parallel(5, verify_code, client, challenge, WRONG_CODE)
    clock.shift(timedelta(minutes=11))

    await resend_code(client, challenge)

    assert (await verify_code(client, challenge, get_latest_code(mailer))).status_code == 200


async def test_resend_recovers_from_an_smtp_outage(client, code_user, mailer):
    mailer.is_available = False
    challenge = await log_in(client)
    mailer.is_available = True

    await resend_code(client, challenge)

    assert (await verify_code(client, challenge, get_latest_code(mailer))).status_code == 200


async def test_resend_reports_disabled_account(client, challenge, code_user, admin_client):
    await post_user_action(admin_client, code_user, "deactivate")

    response = await resend_code(client, challenge)

    assert get_status_and_code(response) == (403, "account_disabled")


@pytest.mark.parametrize(
    ("action", "expected_error"),
    [("reset-password", (401, "challenge_expired")), ("deactivate", (403, "account_disabled"))],
)
async def test_admin_action_voids_the_code(
    client, challenge, code_user, admin_client, action, expected_error
):
    await post_user_action(admin_client, code_user, action)

    response = await verify_code(client, challenge, "012345")

    assert get_status_and_code(response) == expected_error


async def test_reactivation_does_not_restore_the_code(client, challenge, code_user, admin_client):
    await post_user_action(admin_client, code_user, "deactivate")
    await post_user_action(admin_client, code_user, "reactivate")

    response = await verify_code(client, challenge, "012345")

    assert get_status_and_code(response) == (401, "challenge_expired")
