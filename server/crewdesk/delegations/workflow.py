from datetime import date
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEvent
from crewdesk.audit.recorder import record_audit_entry
from crewdesk.core.calendar import validate_date_range
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError, ForbiddenError
from crewdesk.delegations import service
from crewdesk.delegations.models import Delegation
from crewdesk.delegations.schemas import DelegationCreateBody
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.users.access import get_visible_user, lock_users
from crewdesk.users.models import User
from crewdesk.users.validation import CAN_APPROVE


async def create_delegation(
    session: AsyncSession, actor: User, body: DelegationCreateBody
) -> Delegation:
    approver = await get_visible_user(session, actor, body.approver_id)
    authorize_management(actor, approver.id)
    validate_dates(body, actor.contractor.today)
    # Excludes a concurrent delegation by the approver, and a deactivation of either user.
    is_party = User.id.in_([approver.id, body.delegate_id])
    await lock_users(session, and_(is_party, User.contractor_id == actor.contractor_id))
    await check_can_approve(session, approver)
    delegate = await get_eligible_delegate(session, actor, approver, body.delegate_id)
    await check_no_overlap(session, approver, body)

    delegation = Delegation(
        approver=approver, delegate=delegate, start_date=body.start_date, end_date=body.end_date
    )
    session.add(delegation)
    await session.flush()
    record_audit_entry(
        session,
        actor,
        AuditEvent.DELEGATION_ADDED,
        approver.full_name,
        after=get_audited_values(delegation),
    )
    publish_delegation_change(session, delegation)
    return delegation


async def delete_delegation(
    session: AsyncSession, delegation: Delegation, *, actor: User, version: int
) -> None:
    authorize_management(actor, delegation.approver_id)
    delegation.check_version(version)
    await session.delete(delegation)
    await session.flush()
    record_audit_entry(
        session,
        actor,
        AuditEvent.DELEGATION_DELETED,
        delegation.approver.full_name,
        before=get_audited_values(delegation),
    )
    publish_delegation_change(session, delegation)


def authorize_management(actor: User, approver_id: UUID) -> None:
    if not service.can_manage_delegations(actor, approver_id):
        raise ForbiddenError(
            f"actor_id={actor.id} may not manage the delegations of approver_id={approver_id}"
        )


def validate_dates(body: DelegationCreateBody, today: date) -> None:
    validate_date_range(body.start_date, body.end_date)
    if body.end_date < today:
        raise BusinessRuleError(
            ErrorCode.DATE_IN_PAST,
            f"endDate={body.end_date} is before today={today}",
            field="endDate",
        )


async def check_can_approve(session: AsyncSession, approver: User) -> None:
    if not await session.scalar(select(CAN_APPROVE).where(User.id == approver.id)):
        raise BusinessRuleError(
            ErrorCode.INVALID_APPROVER,
            f"approverId={approver.id} is not an enabled approver or administrator",
            field="approverId",
        )


async def get_eligible_delegate(
    session: AsyncSession, actor: User, approver: User, delegate_id: UUID
) -> User:
    delegate = await session.scalar(
        select(User).where(User.id == delegate_id, service.build_eligible_delegate_filter(approver))
    )
    if delegate:
        return delegate
    ineligible_user = await get_visible_user(session, actor, delegate_id)
    raise BusinessRuleError(
        ErrorCode.INVALID_DELEGATE,
        f"delegateId={ineligible_user.id} is not another active approver or administrator",
        field="delegateId",
    )


async def check_no_overlap(
    session: AsyncSession, approver: User, body: DelegationCreateBody
) -> None:
    overlapping_delegation = await session.scalar(
        select(Delegation)
        .where(
            Delegation.approver_id == approver.id,
            Delegation.start_date <= body.end_date,
            Delegation.end_date >= body.start_date,
        )
        .limit(1)
    )
    if overlapping_delegation:
        raise BusinessRuleError(
            ErrorCode.DELEGATION_OVERLAP,
            f"range {body.start_date}..{body.end_date} overlaps id={overlapping_delegation.id}",
            field="startDate",
            params={
                "delegateName": overlapping_delegation.delegate.full_name,
                "startDate": overlapping_delegation.start_date,
                "endDate": overlapping_delegation.end_date,
            },
        )


def get_audited_values(delegation: Delegation) -> dict[str, object]:
    return {
        "delegate": delegation.delegate.full_name,
        "startDate": delegation.start_date,
        "endDate": delegation.end_date,
    }


def publish_delegation_change(session: AsyncSession, delegation: Delegation) -> None:
    for user in (delegation.approver, delegation.delegate):
        publish_change(
            session,
            ResourceName.DELEGATION,
            delegation.id,
            contractor_id=user.contractor_id,
            owner_id=user.id,
        )
