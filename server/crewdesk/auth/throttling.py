"""Delays repeated attempts for one e-mail address. A camp shares an IP address, so none is used."""

from datetime import timedelta
from http import HTTPStatus
from math import ceil

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.auth.models import Throttle, ThrottleScope
from crewdesk.auth.passwords import release_connection, verify_secret
from crewdesk.core.clock import get_current_time
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import ServiceError

UNDELAYED_ATTEMPT_COUNT = 5
INITIAL_DELAY_SECONDS = 30
MAX_DELAY_SECONDS = 60 * 60
# A count restarts from zero this long after its last attempt.
THROTTLE_LIFETIME = timedelta(hours=24)


class TooManyAttemptsError(ServiceError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, scope: ThrottleScope, retry_after_seconds: int) -> None:
        super().__init__(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"scope={scope} is throttled for retry_after_seconds={retry_after_seconds}",
            params={"retryAfterSeconds": retry_after_seconds},
        )
        self.headers["Retry-After"] = str(retry_after_seconds)


def compute_delay(attempt_count: int) -> timedelta:
    if attempt_count < UNDELAYED_ATTEMPT_COUNT:
        return timedelta(0)
    delay_seconds = INITIAL_DELAY_SECONDS * 2 ** (attempt_count - UNDELAYED_ATTEMPT_COUNT)
    return timedelta(seconds=min(delay_seconds, MAX_DELAY_SECONDS))


async def acquire_throttle(session: AsyncSession, email: str, scope: ThrottleScope) -> Throttle:
    """Lock the counter until commit, or raise TooManyAttemptsError during its delay."""
    statement = (
        insert(Throttle)
        .values(email=email, scope=scope)
        # Unlike DO NOTHING, an update locks and returns the existing row.
        .on_conflict_do_update(index_elements=["email", "scope"], set_={"email": email})
        .returning(Throttle)
        .execution_options(populate_existing=True)
    )
    throttle = (await session.scalars(statement)).one()

    elapsed_time = get_current_time() - throttle.last_attempt_at
    if elapsed_time >= THROTTLE_LIFETIME:
        throttle.attempt_count = 0
    delay = compute_delay(throttle.attempt_count)
    if delay and elapsed_time < delay:
        raise TooManyAttemptsError(scope, ceil((delay - elapsed_time).total_seconds()))
    return throttle


def record_attempt(throttle: Throttle) -> None:
    throttle.attempt_count += 1
    throttle.last_attempt_at = get_current_time()


async def verify_throttled_secret(
    session: AsyncSession, email: str, scope: ThrottleScope, secret: str, secret_hash: str | None
) -> bool:
    """Verify `secret` and commit the count, which therefore survives an error response."""
    await acquire_throttle(session, email, scope)
    await release_connection(session)
    is_correct = await verify_secret(secret, secret_hash)

    # Parallel guesses all pass the first check. This one withholds the results past the limit.
    throttle = await acquire_throttle(session, email, scope)
    if is_correct:
        await session.delete(throttle)
    else:
        record_attempt(throttle)
    await session.commit()
    return is_correct


async def clear_throttles(session: AsyncSession, email: str) -> None:
    await session.execute(delete(Throttle).where(Throttle.email == email))
