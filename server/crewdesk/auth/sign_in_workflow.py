"""The steps of a sign-in and of Forgot Password, up to Set Password."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.auth import codes, service
from crewdesk.auth.challenges import create_challenge, lock_challenge, lock_challenge_user
from crewdesk.auth.models import AuthSession, Challenge, ChallengeKind, ThrottleScope
from crewdesk.auth.passwords import release_connection
from crewdesk.auth.sessions import create_auth_session
from crewdesk.auth.throttling import acquire_throttle, clear_throttles, record_attempt
from crewdesk.core.mail import Mail
from crewdesk.mail.templates import render_mail
from crewdesk.users.models import User, UserStatus


async def start_sign_in(
    session: AsyncSession, email: str, password: str
) -> tuple[Challenge | AuthSession, Mail | None]:
    """Return the next step, and the mail with its code if it has one."""
    user = await service.authenticate_user(session, email, password)
    if not user.requires_one_time_code:
        return await complete_sign_in(session, user), None

    await release_connection(session)
    code = await codes.generate_code()
    challenge = await create_challenge(session, ChallengeKind.SIGN_IN_CODE, email, user)
    codes.assign_code(challenge, code)
    return challenge, render_code_mail(challenge, user, code)


async def complete_sign_in(session: AsyncSession, user: User) -> Challenge | AuthSession:
    """Open a session, unless `user` has a temporary password to replace first."""
    if user.temporary_password_expires_at:
        return await create_challenge(session, ChallengeKind.SET_PASSWORD, user.email, user)
    return await create_auth_session(session, user)


async def start_password_reset(session: AsyncSession, email: str) -> tuple[Challenge, Mail | None]:
    """Create a challenge with a code for any `email`, so no response shows whether it is known."""
    record_attempt(await acquire_throttle(session, email, ThrottleScope.CODE_MAIL))
    recipient = await find_reset_recipient(session, email)
    await release_connection(session)
    code = await codes.generate_code()

    # The mailbox alone must not pass both steps of an account that signs in with a code.
    user = recipient if recipient and not recipient.requires_one_time_code else None
    challenge = await create_challenge(session, ChallengeKind.PASSWORD_RESET_CODE, email, user)
    codes.assign_code(challenge, code)
    return challenge, render_code_mail(challenge, recipient, code)


async def find_reset_recipient(session: AsyncSession, email: str) -> User | None:
    """A disabled user, or an imported one who has not been invited yet, counts as unknown."""
    user = await service.find_user_by_email(session, email)
    if user is None or user.status == UserStatus.DISABLED or user.password_hash is None:
        return None
    return user


async def resend_code(session: AsyncSession, challenge_id: UUID) -> Mail | None:
    challenge = await lock_challenge(session, challenge_id, codes.CODE_CHALLENGE_KINDS)
    if challenge.kind == ChallengeKind.PASSWORD_RESET_CODE:
        recipient = await find_reset_recipient(session, challenge.email)
    else:
        recipient = await lock_challenge_user(session, challenge)
    record_attempt(await acquire_throttle(session, challenge.email, ThrottleScope.CODE_MAIL))
    await release_connection(session)
    code = await codes.generate_code()

    challenge = await lock_challenge(session, challenge_id, codes.CODE_CHALLENGE_KINDS)
    codes.assign_code(challenge, code)
    return render_code_mail(challenge, recipient, code)


def render_code_mail(
    challenge: Challenge, recipient: User | None, code: codes.OneTimeCode
) -> Mail | None:
    if recipient is None:
        return None
    if challenge.kind == ChallengeKind.SIGN_IN_CODE:
        return render_mail(recipient, "sign_in_code", code=code.digits)
    if recipient.requires_one_time_code:
        return render_mail(recipient, "password_reset_refused")
    return render_mail(recipient, "password_reset_code", code=code.digits)


async def complete_code_challenge(
    session: AsyncSession, challenge_id: UUID, digits: str
) -> Challenge | AuthSession:
    challenge = await codes.verify_code(session, challenge_id, digits)
    user = await lock_challenge_user(session, challenge)
    await session.delete(challenge)
    await clear_throttles(session, user.email)
    if challenge.kind == ChallengeKind.PASSWORD_RESET_CODE:
        return await create_challenge(session, ChallengeKind.SET_PASSWORD, user.email, user)
    return await complete_sign_in(session, user)
