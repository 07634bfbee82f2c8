from datetime import timedelta

import pytest

from crewdesk.auth.models import Throttle, ThrottleScope
from crewdesk.core.clock import get_current_time
from tests.auth.api import (
    EMAIL,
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


@pytest.fixture(autouse=True)
def frozen_clock(clock):
    """Retry-After is exact only while the clock does not tick."""
    clock.move_to(get_current_time().timestamp(), tick=False)


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 429)])
async def test_fifth_failure_delays_a_correct_password(
    client, user, failure_count, expected_status
):
    await call_in_parallel(failure_count, log_in, client, WRONG_PASSWORD)

    assert (await log_in(client)).status_code == expected_status


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
async def test_throttled_response_states_the_delay(client, user, email):
    await call_in_parallel(5, log_in, client, WRONG_PASSWORD, email)

    response = await log_in(client, WRONG_PASSWORD, email.upper())

    assert get_status_and_code(response) == (429, "too_many_attempts")
    assert response.headers["Retry-After"] == "30"
    assert response.json()["params"] == {"retryAfterSeconds": 30}


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(29, 429), (30, 200)])
async def test_delay_ends_after_retry_after(client, user, clock, elapsed_seconds, expected_status):
    await call_in_parallel(5, log_in, client, WRONG_PASSWORD)

    clock.shift(elapsed_seconds)

    assert (await log_in(client)).status_code == expected_status


async def test_throttled_attempt_does_not_extend_the_delay(client, user, clock):
    await call_in_parallel(5, log_in, client, WRONG_PASSWORD)
    clock.shift(20)

    await log_in(client, WRONG_PASSWORD)

    assert (await log_in(client)).headers["Retry-After"] == "10"


@pytest.mark.parametrize(
    ("previous_count", "expected_delay"),
    [(5, "60"), (6, "120"), (10, "1920"), (11, "3600"), (9000, "3600")],
)
async def test_delay_doubles_up_to_one_hour(client, factory, clock, previous_count, expected_delay):
    await factory.insert_record(
        Throttle(email=EMAIL, scope=ThrottleScope.PASSWORD_ENTRY, attempt_count=previous_count)
    )
    clock.shift(timedelta(hours=1))

    await log_in(client, WRONG_PASSWORD)

    assert (await log_in(client)).headers["Retry-After"] == expected_delay


async def test_sign_in_resets_the_failure_count(client, user):
    await call_in_parallel(4, log_in, client, WRONG_PASSWORD)
    await log_in(client)

    await log_in(client, WRONG_PASSWORD)

    assert (await log_in(client)).status_code == 200


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23, 429), (24, 200)])
async def test_failure_count_expires_after_a_day(
    client, user, clock, elapsed_hours, expected_status
):
    await call_in_parallel(5, log_in, client, WRONG_PASSWORD)
    clock.shift(timedelta(hours=elapsed_hours))

    await log_in(client, WRONG_PASSWORD)

    assert (await log_in(client)).status_code == expected_status


async def test_failures_do_not_delay_another_address(client, user):
    await call_in_parallel(6, log_in, client, WRONG_PASSWORD, "other@example.com")

    assert (await log_in(client)).status_code == 200


async def test_parallel_wrong_passwords_get_five_results(client, user):
    responses = await call_in_parallel(20, log_in, client, WRONG_PASSWORD)

    assert count_status_codes(responses) == {401: 5, 429: 15}


async def test_parallel_wrong_codes_get_five_results(client, code_user):
    challenge = await log_in(client)

    responses = await call_in_parallel(20, verify_code, client, challenge, WRONG_CODE)

    assert [response.json()["code"] for response in responses].count("invalid_code") == 5


async def test_new_sign_in_does_not_reset_the_count_of_wrong_codes(client, code_user, mailer):
    await call_in_parallel(5, verify_code, client, await log_in(client), WRONG_CODE)
    challenge = await log_in(client)

    response = await verify_code(client, challenge, get_latest_code(mailer))

    assert get_status_and_code(response) == (429, "too_many_attempts")


async def test_sixth_resend_is_delayed(client, code_user):
    challenge = await log_in(client)

    responses = await call_in_parallel(6, resend_code, client, challenge)

    assert count_status_codes(responses) == {204: 5, 429: 1}


async def test_admin_reset_ends_the_delay(client, user, admin_client):
    await call_in_parallel(5, log_in, client, WRONG_PASSWORD)

    reset = await post_user_action(admin_client, user, "reset-password")

    assert (await log_in(client, reset.json()["temporaryPassword"])).status_code == 200
