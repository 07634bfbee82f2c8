"""Collects the holiday, leave, granted overtime and site of each date in a user's week."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Holiday
from crewdesk.core.calendar import get_week_end, get_weekday_index, list_dates
from crewdesk.requests.filters import build_period_filter
from crewdesk.requests.models import GRANTED_STATUSES, RequestType, ServiceRequest
from crewdesk.requests.payloads import VacationPayload
from crewdesk.sites.current_site import select_assigned_site_code
from crewdesk.timesheets.schemas import DayFacts, DayLeave
from crewdesk.users.models import User


async def list_day_facts(session: AsyncSession, owner: User, week_start: date) -> list[DayFacts]:
    week_end = get_week_end(week_start)
    dates = list_dates(week_start, week_end)
    holiday_names = await get_holiday_names(session, owner, week_start, week_end)
    leave_by_date = await get_leave_by_date(session, owner, week_start, week_end)
    overtime_hours = await get_overtime_hours(session, owner, week_start, week_end)
    site_codes = await get_assigned_site_codes(session, owner, dates)
    return [
        DayFacts(
            date=day,
            is_weekend=get_weekday_index(day) in owner.contractor.weekend_days,
            holiday_name=holiday_names.get(day),
            leave=leave_by_date.get(day),
            approved_overtime_hours=overtime_hours.get(day, Decimal(0)),
            assigned_site_code=site_codes[day],
        )
        for day in dates
    ]


async def get_holiday_names(
    session: AsyncSession, owner: User, start_date: date, end_date: date
) -> dict[date, str]:
    rows = await session.execute(
        select(Holiday.date, Holiday.name).where(
            Holiday.contractor_id == owner.contractor_id, Holiday.date.between(start_date, end_date)
        )
    )
    return {row.date: row.name for row in rows}


async def get_leave_by_date(
    session: AsyncSession, owner: User, start_date: date, end_date: date
) -> dict[date, DayLeave]:
    vacations = await session.execute(
        select(ServiceRequest.start_date, ServiceRequest.end_date, ServiceRequest.payload).where(
            ServiceRequest.user_id == owner.id,
            build_period_filter(RequestType.VACATION, GRANTED_STATUSES, start_date, end_date),
        )
    )
    leave_by_date = {}
    for vacation in vacations:
        payload = VacationPayload.model_validate(vacation.payload)
        leave = DayLeave(type=payload.leave_type, half_day=payload.half_day)
        for day in list_dates(vacation.start_date, vacation.end_date):
            leave_by_date[day] = leave
    return leave_by_date


async def get_overtime_hours(
    session: AsyncSession, owner: User, start_date: date, end_date: date
) -> dict[date, Decimal]:
    rows = await session.execute(
        select(ServiceRequest.start_date, func.sum(ServiceRequest.hours).label("hours"))
        .where(
            ServiceRequest.user_id == owner.id,
            build_period_filter(RequestType.OVERTIME, GRANTED_STATUSES, start_date, end_date),
        )
        .group_by(ServiceRequest.start_date)
    )
    return {row.start_date: row.hours for row in rows}


async def get_assigned_site_codes(
    session: AsyncSession, owner: User, dates: Sequence[date]
) -> dict[date, str | None]:
    site_columns = [select_assigned_site_code(day) for day in dates]
    result = await session.execute(select(*site_columns).where(User.id == owner.id))
    return dict(zip(dates, result.one(), strict=True))
