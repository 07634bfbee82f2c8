"""Stores the pending step of a sign-in or a password reset."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from crewdesk.auth.models import Challenge, ChallengeKind
from crewdesk.auth.sessions import check_user_enabled
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import AuthenticationError
from crewdesk.users.access import lock_user
from crewdesk.users.models import User


class ChallengeExpiredError(AuthenticationError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.CHALLENGE_EXPIRED, "challengeToken is used, void or for another step"
        )


async def create_challenge(
    session: AsyncSession, kind: ChallengeKind, email: str, user: User | None
) -> Challenge:
    challenge = Challenge(kind=kind, email=email)
    if user:
        challenge.user_id = user.id
        challenge.user_version = user.version
    session.add(challenge)
    await session.flush()
    return challenge


async def lock_challenge(
    session: AsyncSession, challenge_id: UUID, kinds: list[ChallengeKind]
) -> Challenge:
    """Lock and reload the challenge, which must be of one of `kinds`."""
    challenge = await session.scalar(
        select(Challenge)
        .where(Challenge.id == challenge_id, Challenge.kind.in_(kinds))
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if challenge is None:
        raise ChallengeExpiredError
    return challenge


async def lock_challenge_user(session: AsyncSession, challenge: Challenge) -> User:
    """Lock the user of `challenge`, who must be unchanged since its creation."""
    if challenge.user_id is None:
        raise ChallengeExpiredError
    statement = select(User).options(joinedload(User.contractor)).filter_by(id=challenge.user_id)
    user = (await session.scalars(statement)).one()
    await lock_user(session, user)
    check_user_enabled(user)
    if user.version != challenge.user_version:
        raise ChallengeExpiredError
    return user
