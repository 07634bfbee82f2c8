"""Sets, changes and resets a password, with the effects on sessions and submitted items."""

from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.auth import service
from crewdesk.auth.challenges import lock_challenge, lock_challenge_user
from crewdesk.auth.models import AuthSession, ChallengeKind
from crewdesk.auth.passwords import hash_secret, issue_temporary_password, release_connection
from crewdesk.auth.sessions import check_user_enabled, create_auth_session, revoke_user_sessions
from crewdesk.auth.throttling import clear_throttles
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.users.access import lock_user, lock_users
from crewdesk.users.changes import publish_user_change
from crewdesk.users.models import Role, User, UserStatus
from crewdesk.users.reassignment import reassign_submitted_items


async def set_password(session: AsyncSession, challenge_id: UUID, password: str) -> AuthSession:
    challenge = await lock_challenge(session, challenge_id, [ChallengeKind.SET_PASSWORD])
    user = await lock_challenge_user(session, challenge)
    await release_connection(session)
    await service.check_not_temporary_password(user, password)
    password_hash = await hash_secret(password)

    # A parallel call may have used or voided the challenge while no lock was held.
    challenge = await lock_challenge(session, challenge_id, [ChallengeKind.SET_PASSWORD])
    is_assigned = User.approver_id == user.id
    # Locking the assigned users in a later statement could deadlock with an administrator's edit.
    await lock_users(session, or_(User.id == user.id, is_assigned))
    user = await lock_challenge_user(session, challenge)
    await session.delete(challenge)
    is_first_sign_in = user.status == UserStatus.INVITED
    user.status = UserStatus.ACTIVE
    user.password_hash = password_hash
    user.temporary_password_expires_at = None
    await complete_password_change(session, user)
    if is_first_sign_in:
        # While an approver is invited, their users' items are assigned to the administrators.
        await reassign_submitted_items(session, user.contractor_id, is_assigned)
    if is_first_sign_in and user.role != Role.EMPLOYEE:
        # The accounts of the assigned users now name their approver.
        publish_change(session, ResourceName.USER, None, contractor_id=user.contractor_id)
    return await create_auth_session(session, user)


async def change_password(
    session: AsyncSession, auth_session: AuthSession, *, current_password: str, new_password: str
) -> None:
    user = auth_session.user
    verified_hash = user.password_hash
    await service.check_current_password(session, user, current_password)
    password_hash = await hash_secret(new_password)

    # A reset or a deactivation may have committed during the hashing.
    await lock_user(session, user)
    check_user_enabled(user)
    if user.password_hash != verified_hash:
        raise service.WrongPasswordError
    user.password_hash = password_hash
    await complete_password_change(session, user, except_session_id=auth_session.id)


async def reset_password(session: AsyncSession, user: User) -> str:
    """Give the locked `user` a temporary password, and return it in clear text."""
    temporary_password = await issue_temporary_password(user)
    await complete_password_change(session, user)
    return temporary_password


async def complete_password_change(
    session: AsyncSession, user: User, *, except_session_id: UUID | None = None
) -> None:
    await revoke_user_sessions(session, user, except_session_id=except_session_id)
    # Failures against the former password must not delay the first sign-in with the new one.
    await clear_throttles(session, user.email)
    publish_user_change(session, user)
