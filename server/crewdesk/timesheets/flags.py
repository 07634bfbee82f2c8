"""Compares the entries of a timesheet with its owner's granted requests.

The comparison is SQL, so the inbox reads the flags of a whole page in its one statement.
"""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Date, Numeric, case, column, func, select, union_all
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.calendar import DAYS_PER_WEEK
from crewdesk.core.database import inline_constant
from crewdesk.requests.filters import build_full_day_leave_filter, build_period_filter
from crewdesk.requests.models import GRANTED_STATUSES, RequestType, ServiceRequest
from crewdesk.timesheets.models import Timesheet
from crewdesk.timesheets.schemas import TimesheetFlag

ENTRIES = (
    func.jsonb_to_recordset(Timesheet.entries)
    .table_valued(
        column("date", Date),
        column("regularHours", Numeric),
        column("overtimeReferenceHours", Numeric),
    )
    .render_derived("entry", with_types=True)
)
WEEK_END = Timesheet.week_start + (DAYS_PER_WEEK - 1)


def build_hours_on_leave_filter() -> ColumnElement[bool]:
    worked_day_count = (
        select(func.count(ENTRIES.c.date))
        .where(
            ENTRIES.c.date.between(ServiceRequest.start_date, ServiceRequest.end_date),
            ENTRIES.c.regularHours + ENTRIES.c.overtimeReferenceHours > 0,
        )
        .correlate(Timesheet, ServiceRequest)
        .scalar_subquery()
    )
    worked_vacations = select(ServiceRequest.id).where(
        ServiceRequest.user_id == Timesheet.user_id,
        build_full_day_leave_filter(Timesheet.week_start, WEEK_END),
        worked_day_count > 0,
    )
    return worked_vacations.correlate(Timesheet).exists()


def build_overtime_mismatch_filter() -> ColumnElement[bool]:
    """Match if the reference hours minus the granted hours are not zero on some date."""
    reference_hours = select(ENTRIES.c.date, ENTRIES.c.overtimeReferenceHours.label("hours")).where(
        ENTRIES.c.overtimeReferenceHours > 0
    )
    negated_granted_hours = select(ServiceRequest.start_date, -ServiceRequest.hours).where(
        ServiceRequest.user_id == Timesheet.user_id,
        build_period_filter(RequestType.OVERTIME, GRANTED_STATUSES, Timesheet.week_start, WEEK_END),
    )
    terms = union_all(
        reference_hours.correlate(Timesheet), negated_granted_hours.correlate(Timesheet)
    ).subquery()
    return select(terms.c.date).group_by(terms.c.date).having(func.sum(terms.c.hours) != 0).exists()


def build_flags_column() -> ColumnElement[Sequence[str]]:
    """Build the array of TimesheetFlag values for the Timesheet of the enclosing query."""
    nullable_flags = [
        case((build_hours_on_leave_filter(), inline_constant(TimesheetFlag.HOURS_ON_LEAVE))),
        case((build_overtime_mismatch_filter(), inline_constant(TimesheetFlag.OVERTIME_MISMATCH))),
    ]
    return func.array_remove(array(nullable_flags), None)


TIMESHEET_FLAGS = build_flags_column()


async def list_flags(session: AsyncSession, timesheet: Timesheet) -> list[TimesheetFlag]:
    result = await session.execute(select(TIMESHEET_FLAGS).where(Timesheet.id == timesheet.id))
    return [TimesheetFlag(value) for value in result.scalar_one()]
