"""Compares the entries of a timesheet with its owner's granted requests.

The comparison is SQL, so the inbox reads the flags of a whole page in its one statement.
"""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Date, Numeric, and_, case, column, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.calendar import DAYS_PER_WEEK
from crewdesk.requests.models import RequestType, ServiceRequest
from crewdesk.timesheets.models import Timesheet
from crewdesk.timesheets.request_filters import build_full_day_leave_filter, build_granted_filter
from crewdesk.timesheets.schemas import TimesheetFlag


def build_flags_column() -> ColumnElement[Sequence[str]]:
    """Build the array of TimesheetFlag values for the Timesheet of the enclosing query."""
    entry = (
        func.jsonb_to_recordset(Timesheet.entries)
        .table_valued(
            column("date", Date),
            column("regularHours", Numeric),
            column("overtimeReferenceHours", Numeric),
        )
        .render_derived("entry", with_types=True)
    )
    is_in_owners_week = and_(
        ServiceRequest.user_id == Timesheet.user_id,
        ServiceRequest.end_date >= Timesheet.week_start,
        ServiceRequest.start_date < Timesheet.week_start + DAYS_PER_WEEK,
    )
    is_leave = and_(is_in_owners_week, build_full_day_leave_filter(entry.c.date))
    is_overtime = and_(is_in_owners_week, build_granted_filter(RequestType.OVERTIME, entry.c.date))

    worked_leave_dates = (
        select(entry.c.date)
        .join_from(entry, ServiceRequest, is_leave)
        .where(entry.c.regularHours + entry.c.overtimeReferenceHours > 0)
        .correlate(Timesheet)
    )
    mismatched_overtime_dates = (
        select(entry.c.date)
        .outerjoin_from(entry, ServiceRequest, is_overtime)
        .group_by(entry.c.date, entry.c.overtimeReferenceHours)
        .having(entry.c.overtimeReferenceHours != func.coalesce(func.sum(ServiceRequest.hours), 0))
        .correlate(Timesheet)
    )
    nullable_flags = [
        case((worked_leave_dates.exists(), TimesheetFlag.HOURS_ON_LEAVE.value)),
        case((mismatched_overtime_dates.exists(), TimesheetFlag.OVERTIME_MISMATCH.value)),
    ]
    return func.array_remove(array(nullable_flags), None)


TIMESHEET_FLAGS = build_flags_column()


async def list_flags(session: AsyncSession, timesheet: Timesheet) -> list[TimesheetFlag]:
    result = await session.execute(select(TIMESHEET_FLAGS).where(Timesheet.id == timesheet.id))
    return [TimesheetFlag(value) for value in result.scalar_one()]
