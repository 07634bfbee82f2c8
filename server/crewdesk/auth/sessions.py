from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from crewdesk.auth.models import AuthSession
from crewdesk.core.clock import get_current_time
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import AuthenticationError, ForbiddenError
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.users.models import User, UserStatus

INACTIVITY_TIMEOUT = timedelta(minutes=60)

# Built once, because every authenticated call runs it.
AUTH_SESSION_STATEMENT = (
    select(AuthSession)
    .options(joinedload(AuthSession.user).joinedload(User.contractor))
    .where(AuthSession.id == bindparam("auth_session_id"))
)


def check_user_enabled(user: User) -> None:
    if user.status == UserStatus.DISABLED:
        raise ForbiddenError("Account disabled", ErrorCode.ACCOUNT_DISABLED)


async def create_auth_session(session: AsyncSession, user: User) -> AuthSession:
    auth_session = AuthSession(user=user)
    session.add(auth_session)
    await session.flush()
    return auth_session


async def get_active_auth_session(session: AsyncSession, auth_session_id: UUID) -> AuthSession:
    auth_session = await session.scalar(
        AUTH_SESSION_STATEMENT, {"auth_session_id": auth_session_id}
    )
    if auth_session is None:
        raise AuthenticationError(ErrorCode.SESSION_EXPIRED, "session no longer exists")
    # Deactivation also revokes sessions; this order lets the app report the actual cause.
    check_user_enabled(auth_session.user)
    if auth_session.revoked_at:
        raise AuthenticationError(ErrorCode.SESSION_REVOKED, "session is revoked")
    if get_current_time() - auth_session.last_active_at >= INACTIVITY_TIMEOUT:
        raise AuthenticationError(
            ErrorCode.SESSION_EXPIRED, f"session exceeded inactivity_timeout={INACTIVITY_TIMEOUT}"
        )
    return auth_session


async def rotate_refresh_token(
    session: AsyncSession, auth_session_id: UUID, generation: int
) -> AuthSession:
    """Advance the session to the successor of the refresh token with `generation`.

    The preceding token gets the same successor again, because its response may have been lost.
    """
    await session.execute(
        select(AuthSession.id).where(AuthSession.id == auth_session_id).with_for_update()
    )
    auth_session = await get_active_auth_session(session, auth_session_id)
    current_generation = auth_session.refresh_generation
    if generation not in (current_generation, current_generation - 1):
        await revoke_auth_session(session, auth_session_id)
        # The error response would roll the revocation back.
        await session.commit()
        raise AuthenticationError(
            ErrorCode.SESSION_REVOKED,
            f"generation={generation} was reused at current_generation={current_generation}",
        )
    auth_session.refresh_generation = generation + 1
    return auth_session


async def revoke_auth_session(session: AsyncSession, auth_session_id: UUID) -> None:
    """Revoke one session. A session that is already revoked or deleted is left unchanged."""
    auth_session = await session.scalar(
        AUTH_SESSION_STATEMENT, {"auth_session_id": auth_session_id}
    )
    if auth_session is None or auth_session.revoked_at:
        return
    auth_session.revoked_at = get_current_time()
    publish_session_change(session, auth_session.user, auth_session.id)


async def revoke_user_sessions(
    session: AsyncSession, user: User, *, except_session_id: UUID | None = None
) -> None:
    await session.execute(
        update(AuthSession)
        .where(
            AuthSession.user_id == user.id,
            AuthSession.revoked_at.is_(None),
            AuthSession.id.is_distinct_from(except_session_id),
        )
        .values(revoked_at=get_current_time())
    )
    publish_session_change(session, user, None)


def publish_session_change(session: AsyncSession, user: User, auth_session_id: UUID | None) -> None:
    publish_change(
        session,
        ResourceName.SESSION,
        auth_session_id,
        contractor_id=user.contractor_id,
        owner_id=user.id,
    )
