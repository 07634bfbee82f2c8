import asyncio
import secrets
from datetime import timedelta
from itertools import count
from threading import Event

import pytest

from crewdesk.auth.passwords import hash_secret, hashing_context
from crewdesk.core.clock import get_current_time
from crewdesk.users.models import UserStatus
from tests.auth.api import EMAIL, PASSWORD, log_in
from tests.waiting import TIMEOUT_SECONDS


@pytest.fixture(autouse=True)
def sequential_codes(monkeypatch):
    """The codes of a test are 012345, 012346 and so on, so no wrong entry matches by chance."""
    code_values = count(12345)
    monkeypatch.setattr(secrets, "randbelow", lambda _: next(code_values))


@pytest.fixture
def client(anonymous_client):
    return anonymous_client


@pytest.fixture
def create_account(factory, contractor):
    """Returns a function that creates the user with EMAIL and PASSWORD."""

    async def create_user_with_password(**overrides):
        defaults = {"email": EMAIL, "password_hash": await hash_secret(PASSWORD)}
        return await factory.create_user(contractor, **defaults | overrides)

    return create_user_with_password


@pytest.fixture
def create_invited_account(create_account):
    """Returns a function that creates the user with EMAIL, for whom PASSWORD is temporary."""

    async def create_user_with_temporary_password(**overrides):
        expires_at = get_current_time() + timedelta(days=7)
        return await create_account(
            status=UserStatus.INVITED, temporary_password_expires_at=expires_at, **overrides
        )

    return create_user_with_temporary_password


@pytest.fixture
async def user(create_account):
    return await create_account()


@pytest.fixture
async def sign_in_response(client, user):
    """The response of a completed sign-in."""
    return await log_in(client)


@pytest.fixture
async def code_user(create_account):
    return await create_account(requires_one_time_code=True)


@pytest.fixture
async def invited_user(create_invited_account):
    return await create_invited_account()


@pytest.fixture
def run_during_verification(monkeypatch):
    """Returns a function that suspends `call` in bcrypt until `concurrent_call` has completed."""
    started, resumed = Event(), Event()
    original_verify = hashing_context.verify

    def verify_after_resume(*arguments):
        started.set()
        resumed.wait(TIMEOUT_SECONDS)
        return original_verify(*arguments)

    async def interleave_calls(call, concurrent_call):
        monkeypatch.setattr(hashing_context, "verify", verify_after_resume)
        task = asyncio.create_task(call)
        await asyncio.to_thread(started.wait, TIMEOUT_SECONDS)
        await concurrent_call
        resumed.set()
        return await task

    return interleave_calls
