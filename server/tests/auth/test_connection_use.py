import pytest

from crewdesk.auth.passwords import hashing_executor
from tests.auth.api import (
    call_in_parallel,
    change_password,
    count_status_codes,
    log_in,
    resend_code,
    set_password,
    start_password_reset,
    verify_code,
)


@pytest.fixture
def record_connection_counts(resources, monkeypatch):
    """Returns a function that runs a call and lists the connections in use at each bcrypt run."""
    connection_counts = []
    original_submit = hashing_executor.submit

    def record_count_and_submit(*arguments):
        connection_counts.append(resources.engine.pool.checkedout())
        return original_submit(*arguments)

    async def run_call(call):
        monkeypatch.setattr(hashing_executor, "submit", record_count_and_submit)
        await call
        return connection_counts

    return run_call


async def test_burst_of_sign_ins_larger_than_the_pool_succeeds(client, user):
    responses = await call_in_parallel(40, log_in, client)

    assert count_status_codes(responses) == {200: 40}


async def test_login_hashes_without_a_connection(client, code_user, record_connection_counts):
    assert await record_connection_counts(log_in(client)) == [0, 0]


async def test_verify_code_hashes_without_a_connection(client, code_user, record_connection_counts):
    challenge = await log_in(client)

    assert await record_connection_counts(verify_code(client, challenge, "012345")) == [0]


async def test_resend_hashes_without_a_connection(client, code_user, record_connection_counts):
    challenge = await log_in(client)

    assert await record_connection_counts(resend_code(client, challenge)) == [0]


async def test_forgot_password_hashes_without_a_connection(client, record_connection_counts):
    assert await record_connection_counts(start_password_reset(client)) == [0]


async def test_set_password_hashes_without_a_connection(
    client, invited_user, record_connection_counts
):
    challenge = await log_in(client)

    assert await record_connection_counts(set_password(client, challenge)) == [0, 0]


async def test_change_password_hashes_without_a_connection(
    client, sign_in_response, record_connection_counts
):
    assert await record_connection_counts(change_password(client, sign_in_response)) == [0, 0]
