"""Notifies the users concerned by an action on a request or a timesheet."""

from sqlalchemy import ColumnElement, and_, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.decisions.models import Action
from crewdesk.delegations.models import Delegation
from crewdesk.mail.outbox import enqueue_notification_mail
from crewdesk.notifications.models import NotificationKind
from crewdesk.notifications.schemas import NotificationParams
from crewdesk.notifications.service import notify_users
from crewdesk.requests.models import ServiceRequest
from crewdesk.timesheets.models import Timesheet
from crewdesk.users.access import build_current_delegation_filter
from crewdesk.users.administrators import build_active_admin_filter
from crewdesk.users.models import User, UserStatus

ACTIONS_NOTIFYING_DECIDERS = {Action.SUBMIT, Action.RESUBMIT, Action.WITHDRAW}


async def enqueue_action_notifications(
    session: AsyncSession,
    item: ServiceRequest | Timesheet,
    action: Action,
    actor: User,
    comment: str | None,
) -> None:
    """Notify the owner of another user's action, or the deciders of the owner's action.

    A submitted timesheet notifies nobody: one arrives per employee and week, and the inbox
    count already includes it.
    """
    params = NotificationParams(action=action, actor_name=actor.full_name, comment=comment or None)
    if isinstance(item, ServiceRequest):
        params.request_type, params.number = item.type, item.number
    else:
        params.week_start = item.week_start

    if actor.id != item.user_id:
        await notify_owner(session, item, params)
    elif isinstance(item, ServiceRequest) and action in ACTIONS_NOTIFYING_DECIDERS:
        await notify_deciders(session, item, params)


async def notify_owner(
    session: AsyncSession, item: ServiceRequest | Timesheet, params: NotificationParams
) -> None:
    if isinstance(item, ServiceRequest):
        kind = NotificationKind.REQUEST_ACTION
        enqueue_notification_mail(
            session, item.owner, "request_action", processed_ref=item.processed_ref, **dict(params)
        )
    else:
        kind = NotificationKind.TIMESHEET_ACTION
        enqueue_notification_mail(session, item.owner, "timesheet_action", **dict(params))
    is_owner = User.id == item.user_id
    await notify_users(
        session, item.contractor_id, is_owner, kind=kind, record_id=item.id, params=params
    )


async def notify_deciders(
    session: AsyncSession, service_request: ServiceRequest, params: NotificationParams
) -> None:
    # The flush copies a newly assigned approver to approver_id.
    await session.flush()
    await notify_users(
        session,
        service_request.contractor_id,
        build_deciding_user_filter(service_request),
        kind=NotificationKind.REQUEST_ACTION,
        record_id=service_request.id,
        params=params,
    )


def build_deciding_user_filter(service_request: ServiceRequest) -> ColumnElement[bool]:
    """Match the active users who can decide `service_request` today."""
    is_eligible = and_(User.status == UserStatus.ACTIVE, User.id != service_request.user_id)
    if service_request.approver_id is None:
        return and_(is_eligible, build_active_admin_filter(service_request.contractor_id))

    today = service_request.owner.contractor.today
    decider_ids = union_all(
        select(literal(service_request.approver_id)),
        select(Delegation.delegate_id).where(
            Delegation.approver_id == service_request.approver_id,
            build_current_delegation_filter(today),
        ),
    )
    return and_(is_eligible, User.id.in_(decider_ids))
