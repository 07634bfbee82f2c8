"""Writes each change to a user to the audit log and publishes it."""

from collections.abc import Mapping

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEvent
from crewdesk.audit.recorder import record_audit_entry
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.users.models import User
from crewdesk.users.service import find_approver


async def get_audited_values(session: AsyncSession, user: User) -> dict[str, object]:
    approver = await find_approver(session, user)
    return {
        "fullName": user.full_name,
        "email": user.email,
        "employeeNumber": user.employee_number,
        "role": user.role,
        "status": user.status,
        "approver": approver.full_name if approver else None,
        "yearlyEntitlement": user.yearly_entitlement,
        "requiresOneTimeCode": user.requires_one_time_code,
        "language": user.language,
    }


async def record_user_change(
    session: AsyncSession,
    user: User,
    event: AuditEvent,
    *,
    actor: User,
    before: Mapping[str, object],
) -> None:
    after = await get_audited_values(session, user)
    record_audit_entry(session, actor, event, user.full_name, before=before, after=after)
    publish_user_change(session, user)


def publish_user_change(session: AsyncSession, user: User) -> None:
    publish_change(
        session, ResourceName.USER, user.id, contractor_id=user.contractor_id, owner_id=user.id
    )


def publish_team_change(session: AsyncSession, user: User) -> None:
    """Call before `user` leaves their approver, whom changes to `user` then no longer reach."""
    if user.approver_id:
        publish_change(
            session,
            ResourceName.USER,
            None,
            contractor_id=user.contractor_id,
            owner_id=user.approver_id,
        )
