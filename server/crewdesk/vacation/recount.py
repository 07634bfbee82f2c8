"""Recounts vacations after a change of a contractor's holidays or weekend days."""

from datetime import date
from decimal import Decimal

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.locking import lock_calendar_for_update
from crewdesk.contractors.working_days import get_holiday_dates
from crewdesk.core.schemas import MAX_DATE, MIN_DATE, serialize_decimal
from crewdesk.requests.actions import publish_request_change
from crewdesk.requests.filters import build_period_filter
from crewdesk.requests.models import (
    GRANTED_STATUSES,
    RESERVING_STATUSES,
    LeaveType,
    RequestType,
    ServiceRequest,
)
from crewdesk.requests.payloads import VacationPayload
from crewdesk.users.access import lock_users
from crewdesk.users.administrators import lock_user_administration
from crewdesk.users.models import User
from crewdesk.vacation.day_count import count_vacation_days
from crewdesk.vacation.ledger import append_linked_entry
from crewdesk.vacation.models import LedgerKind


async def lock_work_calendar(session: AsyncSession, actor: User) -> None:
    """Call before changing holidays or weekend days, and before taking any other lock.

    A vacation's submission holds the calendar for share. It has therefore either committed, so
    the recount sees it, or waits and then reads the new calendar.
    """
    await lock_user_administration(session, actor)
    await lock_calendar_for_update(session, actor.contractor)


async def recount_vacations(
    session: AsyncSession, actor: User, start_date: date = MIN_DATE, end_date: date = MAX_DATE
) -> None:
    """Recount the vacations that overlap start_date..end_date and have not ended."""
    contractor = actor.contractor
    holiday_dates = await get_holiday_dates(session, contractor.id, MIN_DATE, MAX_DATE)
    is_affected = and_(
        ServiceRequest.contractor_id == contractor.id,
        ServiceRequest.end_date >= contractor.today,
        build_period_filter(RequestType.VACATION, RESERVING_STATUSES, start_date, end_date),
    )
    await lock_users(session, User.id.in_(select(ServiceRequest.user_id).where(is_affected)))
    for vacation in await session.scalars(select(ServiceRequest).where(is_affected)):
        days = count_submitted_days(vacation, contractor.weekend_days, holiday_dates)
        if days != vacation.days:
            update_vacation_days(session, vacation, days, actor)


def count_submitted_days(
    vacation: ServiceRequest, weekend_days: list[int], holiday_dates: set[date]
) -> Decimal:
    payload = VacationPayload.model_validate(vacation.payload)
    if payload.start_date is None or payload.end_date is None:
        raise ValueError(f"request id={vacation.id} has no date range")
    return count_vacation_days(
        payload.start_date, payload.end_date, weekend_days, holiday_dates, half_day=payload.half_day
    )


def update_vacation_days(
    session: AsyncSession, vacation: ServiceRequest, days: Decimal, actor: User
) -> None:
    if vacation.status in GRANTED_STATUSES and vacation.leave_type == LeaveType.ANNUAL:
        refunded_days = (vacation.days or 0) - days
        append_linked_entry(
            session, vacation, actor, kind=LedgerKind.ADJUSTMENT, days=refunded_days
        )
    vacation.days = days
    vacation.payload = {**vacation.payload, "days": serialize_decimal(days)}
    publish_request_change(session, vacation)
