"""Issues and verifies the one-time code of a challenge."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.auth.challenges import lock_challenge
from crewdesk.auth.models import Challenge, ChallengeKind, ThrottleScope
from crewdesk.auth.passwords import hash_secret
from crewdesk.auth.throttling import verify_throttled_secret
from crewdesk.core.clock import get_current_time
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import AuthenticationError

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_WRONG_ENTRY_COUNT = 5
CODE_CHALLENGE_KINDS = [ChallengeKind.SIGN_IN_CODE, ChallengeKind.PASSWORD_RESET_CODE]


@dataclass(frozen=True)
class OneTimeCode:
    digits: str
    code_hash: str


async def generate_code() -> OneTimeCode:
    digits = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    return OneTimeCode(digits, await hash_secret(digits))


def assign_code(challenge: Challenge, code: OneTimeCode) -> None:
    """Make `code` the only valid code of `challenge`."""
    challenge.code_hash = code.code_hash
    challenge.code_expires_at = get_current_time() + CODE_LIFETIME
    challenge.wrong_entry_count = 0


def check_code_usable(challenge: Challenge) -> None:
    if challenge.wrong_entry_count >= MAX_WRONG_ENTRY_COUNT:
        message = f"code is void after wrong_entry_count={challenge.wrong_entry_count}"
        raise AuthenticationError(ErrorCode.CODE_EXPIRED, message, field="code")
    if challenge.code_expires_at is None or challenge.code_expires_at <= get_current_time():
        message = f"code exceeded code_lifetime={CODE_LIFETIME}"
        raise AuthenticationError(ErrorCode.CODE_EXPIRED, message, field="code")


async def verify_code(session: AsyncSession, challenge_id: UUID, digits: str) -> Challenge:
    """Return the locked challenge if `digits` is its code; otherwise count a wrong entry."""
    challenge = await lock_challenge(session, challenge_id, CODE_CHALLENGE_KINDS)
    check_code_usable(challenge)
    verified_hash = challenge.code_hash
    is_correct = await verify_throttled_secret(
        session, challenge.email, ThrottleScope.CODE_ENTRY, digits, verified_hash
    )

    # A parallel call may have used, voided or replaced the code while no lock was held.
    challenge = await lock_challenge(session, challenge_id, CODE_CHALLENGE_KINDS)
    check_code_usable(challenge)
    if is_correct and challenge.code_hash == verified_hash:
        return challenge

    challenge.wrong_entry_count += 1
    # The error response would roll the count back.
    await session.commit()
    raise AuthenticationError(
        ErrorCode.INVALID_CODE,
        f"code does not match, wrong_entry_count={challenge.wrong_entry_count}",
        field="code",
        params={"remainingAttempts": MAX_WRONG_ENTRY_COUNT - challenge.wrong_entry_count},
    )
