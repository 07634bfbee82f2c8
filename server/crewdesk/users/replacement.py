"""Replaces an approver who is deactivated or demoted to employee."""

from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, and_, delete, func, literal, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEvent
from crewdesk.audit.recorder import record_audit_entry
from crewdesk.delegations.models import Delegation
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.users.models import User
from crewdesk.users.reassignment import reassign_submitted_items
from crewdesk.users.validation import get_eligible_approver


def build_open_delegation_filter(user: User) -> ColumnElement[bool]:
    """Match the current and future delegations from or to `user`."""
    return and_(
        or_(Delegation.approver_id == user.id, Delegation.delegate_id == user.id),
        Delegation.end_date >= user.contractor.today,
    )


async def move_assigned_users(
    session: AsyncSession, approver: User, replacement: User | None, actor: User
) -> list[UUID]:
    """Assign the users of `approver` to `replacement`, and return their ids."""
    replacement_id = replacement.id if replacement else None
    result = await session.execute(
        update(User)
        .where(User.approver_id == approver.id)
        .values(
            # A replacement who is one of these users falls back to the administrators.
            approver_id=func.nullif(literal(replacement_id, Uuid), User.id),
            version=User.version + 1,
        )
        .returning(User.id, User.full_name, User.approver_id)
        .execution_options(synchronize_session=False)
    )
    moved_users = result.all()
    for moved_user in moved_users:
        approver_name = replacement.full_name if replacement and moved_user.approver_id else None
        record_audit_entry(
            session,
            actor,
            AuditEvent.USER_UPDATED,
            moved_user.full_name,
            before={"approver": approver.full_name},
            after={"approver": approver_name},
        )
    return [moved_user.id for moved_user in moved_users]


async def end_delegations(session: AsyncSession, user: User) -> None:
    deleted_ids = await session.scalars(
        delete(Delegation).where(build_open_delegation_filter(user)).returning(Delegation.id)
    )
    if deleted_ids.first():
        publish_change(session, ResourceName.DELEGATION, None, contractor_id=user.contractor_id)


async def replace_approver(
    session: AsyncSession, approver: User, replacement_id: UUID | None, *, actor: User
) -> None:
    """Move the assigned users and their items to the replacement, or to the administrators."""
    replacement = await get_eligible_approver(
        session, approver, replacement_id, field="replacementApproverId"
    )
    await end_delegations(session, approver)
    if moved_ids := await move_assigned_users(session, approver, replacement, actor):
        await reassign_submitted_items(session, approver.contractor_id, User.id.in_(moved_ids))
        publish_change(session, ResourceName.USER, None, contractor_id=approver.contractor_id)
