"""The actions that change the status of a request, with their effects on other domains."""

from typing import assert_never

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEvent
from crewdesk.audit.recorder import record_audit_entry
from crewdesk.contractors.locking import lock_calendar_for_share
from crewdesk.core.clock import get_current_time
from crewdesk.decisions.models import Action
from crewdesk.decisions.service import assign_approver
from crewdesk.requests import service
from crewdesk.requests.actions import begin_action, complete_action
from crewdesk.requests.models import (
    ADMIN_DECIDED_TYPES,
    MOBILIZATION_TYPES,
    RequestType,
    ServiceRequest,
)
from crewdesk.requests.rules.insurance import apply_insurance_rules
from crewdesk.requests.rules.mobilization import apply_mobilization_rules
from crewdesk.requests.rules.overtime import apply_overtime_rules
from crewdesk.requests.rules.travel import apply_travel_rules
from crewdesk.requests.rules.vacation import apply_vacation_rules
from crewdesk.sites.assignments import update_assignments
from crewdesk.users.models import User
from crewdesk.vacation import ledger


async def apply_submission_rules(session: AsyncSession, service_request: ServiceRequest) -> None:
    match service_request.type:
        case RequestType.VACATION:
            await apply_vacation_rules(session, service_request)
        case RequestType.OVERTIME:
            await apply_overtime_rules(session, service_request)
        case RequestType.TRAVEL:
            apply_travel_rules(service_request)
        case RequestType.MOBILIZATION | RequestType.DEMOBILIZATION:
            await apply_mobilization_rules(session, service_request)
        case RequestType.INSURANCE:
            await apply_insurance_rules(session, service_request)
        case _:
            assert_never(service_request.type)


async def submit_request(
    session: AsyncSession,
    service_request: ServiceRequest,
    action: Action,
    *,
    actor: User,
    version: int,
) -> None:
    """Take `action`, which is SUBMIT or RESUBMIT."""
    if service_request.type == RequestType.VACATION:
        await lock_calendar_for_share(session, actor.contractor)
    await begin_action(session, service_request, action, actor, version)
    # One flush at the end advances the version by exactly one.
    with session.no_autoflush:
        await apply_submission_rules(session, service_request)
        await assign_approver(
            session, service_request, is_for_admins=service_request.type in ADMIN_DECIDED_TYPES
        )
        if service_request.number is None:
            service_request.number = await service.allocate_request_number(
                session, actor.contractor_id
            )
    service_request.submitted_at = get_current_time()
    service_request.decided_at = None
    await complete_action(session, service_request, action, actor)


async def withdraw_request(
    session: AsyncSession, service_request: ServiceRequest, *, actor: User, version: int
) -> None:
    await begin_action(session, service_request, Action.WITHDRAW, actor, version)
    await complete_action(session, service_request, Action.WITHDRAW, actor)


async def decide_request(
    session: AsyncSession,
    service_request: ServiceRequest,
    action: Action,
    *,
    actor: User,
    version: int,
    comment: str | None = None,
) -> None:
    """Take `action`, which is APPROVE, REJECT or RETURN."""
    await begin_action(session, service_request, action, actor, version)
    service_request.decided_at = get_current_time()
    if action == Action.APPROVE:
        ledger.record_taken_days(session, service_request, actor)
    await complete_action(session, service_request, action, actor, comment)


async def process_request(
    session: AsyncSession,
    service_request: ServiceRequest,
    *,
    actor: User,
    version: int,
    processed_ref: str | None,
) -> None:
    await begin_action(session, service_request, Action.PROCESS, actor, version)
    if service_request.type in MOBILIZATION_TYPES:
        await update_assignments(session, service_request)
    service_request.processed_ref = processed_ref or None
    await complete_action(session, service_request, Action.PROCESS, actor)


async def cancel_vacation(
    session: AsyncSession, vacation: ServiceRequest, *, actor: User, version: int, comment: str
) -> None:
    await begin_action(session, vacation, Action.CANCEL, actor, version)
    await ledger.refund_taken_days(session, vacation, actor, reason=comment)
    # cancelled_at removes the CANCEL transition, so it is set afterwards, in the same flush.
    with session.no_autoflush:
        await complete_action(session, vacation, Action.CANCEL, actor, comment)
    vacation.cancelled_at = get_current_time()
    record_audit_entry(
        session,
        actor,
        AuditEvent.VACATION_CANCELLED,
        vacation.owner.full_name,
        after={
            "startDate": vacation.start_date,
            "endDate": vacation.end_date,
            "days": vacation.days,
            "reason": comment,
        },
    )
