"""The changes that an administrator makes to a user, with their effects on other domains."""

from sqlalchemy import or_
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEvent
from crewdesk.audit.recorder import record_audit_entry
from crewdesk.auth import password_workflow
from crewdesk.auth.sessions import revoke_user_sessions
from crewdesk.candidates.hiring import link_candidate, lock_unlinked_candidate
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import ConflictError, ForbiddenError
from crewdesk.users.access import lock_user, lock_users
from crewdesk.users.administrators import (
    build_active_admin_filter,
    check_not_last_administrator,
    lock_user_administration,
)
from crewdesk.users.changes import get_audited_values, publish_team_change, record_user_change
from crewdesk.users.invitation import create_invited_user
from crewdesk.users.models import MANAGER_ROLES, Role, User, UserStatus
from crewdesk.users.reassignment import check_items_have_decider, reassign_submitted_items
from crewdesk.users.replacement import replace_approver
from crewdesk.users.schemas import DeactivationBody, UserAction, UserInviteBody, UserUpdateBody
from crewdesk.users.validation import get_eligible_approver, save_unique_user
from crewdesk.vacation.ledger import grant_entitlements

PERMITTED_STATUSES = {
    UserAction.EDIT: {UserStatus.INVITED, UserStatus.ACTIVE, UserStatus.DISABLED},
    UserAction.RESET_PASSWORD: {UserStatus.INVITED, UserStatus.ACTIVE},
    UserAction.DEACTIVATE: {UserStatus.INVITED, UserStatus.ACTIVE},
    UserAction.REACTIVATE: {UserStatus.DISABLED},
}


async def begin_user_action(
    session: AsyncSession, user: User, action: UserAction, actor: User, version: int
) -> None:
    """Lock everyone whose decider the action can change, then check the version and status."""
    await lock_user_administration(session, actor)
    is_active_admin = build_active_admin_filter(user.contractor_id)
    await lock_users(session, or_(User.id == user.id, User.approver_id == user.id, is_active_admin))
    await lock_user(session, user)
    user.check_version(version)
    if user.status not in PERMITTED_STATUSES[action]:
        raise ConflictError(
            ErrorCode.INVALID_STATUS, f"action={action} is not permitted in status={user.status}"
        )


async def invite_user(session: AsyncSession, actor: User, body: UserInviteBody) -> tuple[User, str]:
    """Return the new user and their temporary password."""
    await lock_user_administration(session, actor)
    candidate = None
    if body.candidate_id:
        candidate = await lock_unlinked_candidate(session, actor, body.candidate_id)
    user, temporary_password = await create_invited_user(session, actor.contractor, body)
    if candidate:
        await link_candidate(session, candidate, user)
    await record_user_change(session, user, AuditEvent.USER_INVITED, actor=actor, before={})
    return user, temporary_password


def apply_user_fields(user: User, body: UserUpdateBody) -> None:
    user.email = body.email
    user.full_name = body.full_name
    user.role = body.role
    user.employee_number = body.employee_number
    user.approver_id = body.approver_id
    user.yearly_entitlement = body.yearly_entitlement
    user.requires_one_time_code = body.requires_one_time_code
    user.language = body.language or user.language


async def update_user(
    session: AsyncSession, user: User, *, actor: User, body: UserUpdateBody
) -> None:
    await begin_user_action(session, user, UserAction.EDIT, actor, body.version)
    before = await get_audited_values(session, user)
    is_role_changed = body.role != user.role
    is_approver_changed = body.approver_id != user.approver_id
    if is_role_changed:
        await check_not_last_administrator(session, user, field="role")
    if is_approver_changed:
        await get_eligible_approver(session, user, body.approver_id)
        publish_team_change(session, user)

    apply_user_fields(user, body)
    if not session.is_modified(user):
        return
    await save_unique_user(session, user)

    if is_approver_changed:
        await reassign_submitted_items(session, user.contractor_id, User.id == user.id)
    if is_role_changed and user.role == Role.EMPLOYEE:
        await replace_approver(session, user, body.replacement_approver_id, actor=actor)
    if is_role_changed or is_approver_changed:
        await check_items_have_decider(session, user.contractor_id)
    await record_user_change(session, user, AuditEvent.USER_UPDATED, actor=actor, before=before)


async def deactivate_user(
    session: AsyncSession, user: User, *, actor: User, body: DeactivationBody
) -> None:
    await begin_user_action(session, user, UserAction.DEACTIVATE, actor, body.version)
    await check_not_last_administrator(session, user)
    before = await get_audited_values(session, user)
    user.status = UserStatus.DISABLED
    await revoke_user_sessions(session, user)
    if user.role in MANAGER_ROLES:
        await replace_approver(session, user, body.replacement_approver_id, actor=actor)
        await check_items_have_decider(session, user.contractor_id)
    await record_user_change(session, user, AuditEvent.USER_DEACTIVATED, actor=actor, before=before)


async def reactivate_user(session: AsyncSession, user: User, *, actor: User, version: int) -> None:
    await begin_user_action(session, user, UserAction.REACTIVATE, actor, version)
    before = await get_audited_values(session, user)
    has_own_password = user.password_hash and user.temporary_password_expires_at is None
    user.status = UserStatus.ACTIVE if has_own_password else UserStatus.INVITED
    await session.flush()
    await grant_entitlements(session, User.id == user.id, actor.contractor.today.year)
    await record_user_change(session, user, AuditEvent.USER_REACTIVATED, actor=actor, before=before)


async def reset_password(session: AsyncSession, user: User, *, actor: User, version: int) -> str:
    """Sign `user` out everywhere and return their new temporary password."""
    # Resetting the actor's password would bypass the current-password check of Change Password.
    if user.id == actor.id:
        raise ForbiddenError(f"actor_id={actor.id} may not reset their own password")
    await begin_user_action(session, user, UserAction.RESET_PASSWORD, actor, version)
    record_audit_entry(session, actor, AuditEvent.PASSWORD_RESET, user.full_name)
    return await password_workflow.reset_password(session, user)
