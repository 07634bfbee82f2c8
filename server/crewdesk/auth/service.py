"""Checks the password of a user."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from crewdesk.auth.models import ThrottleScope
from crewdesk.auth.passwords import verify_secret
from crewdesk.auth.sessions import check_user_enabled
from crewdesk.auth.throttling import verify_throttled_secret
from crewdesk.core.clock import get_current_time
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import AuthenticationError, BusinessRuleError
from crewdesk.users.access import lock_user
from crewdesk.users.models import User


class InvalidCredentialsError(AuthenticationError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CREDENTIALS, "email and password match no user")


class WrongPasswordError(BusinessRuleError):
    """A 422, because the app treats a 401 on an authenticated call as the end of its session."""

    def __init__(self) -> None:
        super().__init__(
            ErrorCode.WRONG_PASSWORD, "currentPassword does not match", field="currentPassword"
        )


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    statement = select(User).options(joinedload(User.contractor)).where(User.email == email)
    return (await session.scalars(statement)).one_or_none()


async def authenticate_user(session: AsyncSession, email: str, password: str) -> User:
    """Return the locked, enabled user who has `email` and `password`."""
    user = await find_user_by_email(session, email)
    verified_hash = user.password_hash if user else None
    is_correct = await verify_throttled_secret(
        session, email, ThrottleScope.PASSWORD_ENTRY, password, verified_hash
    )
    if user is None or not is_correct:
        raise InvalidCredentialsError

    # A reset or a deactivation may have committed during the verification.
    await lock_user(session, user)
    if user.password_hash != verified_hash:
        raise InvalidCredentialsError
    check_user_enabled(user)
    expires_at = user.temporary_password_expires_at
    if expires_at and expires_at <= get_current_time():
        raise AuthenticationError(
            ErrorCode.TEMPORARY_PASSWORD_EXPIRED, f"temporary password expired at {expires_at}"
        )
    return user


async def check_current_password(session: AsyncSession, user: User, password: str) -> None:
    is_correct = await verify_throttled_secret(
        session, user.email, ThrottleScope.PASSWORD_ENTRY, password, user.password_hash
    )
    if not is_correct:
        raise WrongPasswordError


async def check_not_temporary_password(user: User, password: str) -> None:
    """An administrator has seen the temporary password, so it cannot become the permanent one."""
    if user.temporary_password_expires_at and await verify_secret(password, user.password_hash):
        raise BusinessRuleError(
            ErrorCode.TEMPORARY_PASSWORD_REUSED,
            "password equals the temporary password",
            field="password",
        )
