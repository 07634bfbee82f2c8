"""Determines whose timesheet for a week is missing."""

from datetime import date

from sqlalchemy import ColumnElement, Date, and_, cast, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor
from crewdesk.contractors.working_days import get_holiday_dates
from crewdesk.core.calendar import get_week_end, list_working_dates
from crewdesk.requests.filters import build_full_day_leave_filter
from crewdesk.requests.models import ServiceRequest
from crewdesk.timesheets.models import Timesheet, TimesheetStatus
from crewdesk.users.models import User, UserStatus


def build_join_date_column(contractor: Contractor) -> ColumnElement[date]:
    return cast(func.timezone(contractor.time_zone, User.created_at), Date)


async def build_missing_week_filter(
    session: AsyncSession, contractor: Contractor, week_start: date
) -> ColumnElement[bool]:
    """Match the active Users who were due to work in the week and have not submitted it.

    A user is due on each working day from their join date on, unless on leave for the full day.
    A draft or returned timesheet is not submitted.
    """
    week_end = get_week_end(week_start)
    holiday_dates = await get_holiday_dates(session, contractor.id, week_start, week_end)
    working_dates = list_working_dates(week_start, week_end, contractor.weekend_days, holiday_dates)

    working_date = func.unnest(literal(working_dates, ARRAY(Date))).column_valued("working_date")
    join_date = build_join_date_column(contractor)
    leave = (
        select(ServiceRequest.id)
        .where(
            ServiceRequest.user_id == User.id,
            build_full_day_leave_filter(working_date, working_date),
        )
        .correlate_except(ServiceRequest)
    )
    due_dates = (
        select(working_date).where(working_date >= join_date, ~leave.exists()).correlate(User)
    )
    submitted_timesheet = (
        select(Timesheet.id)
        .where(
            Timesheet.contractor_id == contractor.id,
            Timesheet.user_id == User.id,
            Timesheet.week_start == week_start,
            Timesheet.status.in_([TimesheetStatus.SUBMITTED, TimesheetStatus.APPROVED]),
        )
        .correlate(User)
    )
    return and_(
        User.contractor_id == contractor.id,
        User.status == UserStatus.ACTIVE,
        ~submitted_timesheet.exists(),
        due_dates.exists(),
    )
