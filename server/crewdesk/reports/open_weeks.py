"""Finds the weeks of a month whose hours are not in the payroll, because they lack approval."""

from sqlalchemy import (
    ColumnElement,
    Subquery,
    Text,
    cast,
    exists,
    literal,
    or_,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor
from crewdesk.core.calendar import get_week_start
from crewdesk.reports.month import ReportMonth
from crewdesk.timesheets.missing import build_join_date_column, build_missing_week_filter
from crewdesk.timesheets.models import Timesheet, TimesheetStatus
from crewdesk.timesheets.weeks import get_current_week_start
from crewdesk.users.models import User

MISSING_STATUS = "missing"


def build_joined_filter(contractor: Contractor, month: ReportMonth) -> ColumnElement[bool]:
    """Match the users who were created by the last day of `month`."""
    return build_join_date_column(contractor) <= month.end_date


async def select_open_weeks(
    session: AsyncSession, contractor: Contractor, month: ReportMonth
) -> Subquery:
    """Select user_id, week_start and status, which is a TimesheetStatus or MISSING_STATUS."""
    current_week_start = get_current_week_start(contractor)
    unapproved_weeks = select(
        Timesheet.user_id, Timesheet.week_start, cast(Timesheet.status, Text).label("status")
    ).where(
        Timesheet.contractor_id == contractor.id,
        Timesheet.week_start.in_(month.week_starts),
        Timesheet.status != TimesheetStatus.APPROVED,
        or_(Timesheet.status != TimesheetStatus.DRAFT, Timesheet.week_start < current_week_start),
    )
    working_week_starts = {
        get_week_start(day, contractor.week_start_day) for day in month.working_dates
    }
    missing_weeks = [
        select(User.id, literal(week_start), literal(MISSING_STATUS)).where(
            await build_missing_week_filter(session, contractor, week_start),
            build_joined_filter(contractor, month),
            ~exists().where(Timesheet.user_id == User.id, Timesheet.week_start == week_start),
        )
        for week_start in working_week_starts
        if week_start < current_week_start
    ]
    return union_all(unapproved_weeks, *missing_weeks).subquery()
