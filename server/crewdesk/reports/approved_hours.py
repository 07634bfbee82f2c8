"""The hours that both reports count, so that their totals always agree."""

from decimal import Decimal

from sqlalchemy import (
    ColumnElement,
    Date,
    Numeric,
    Subquery,
    Text,
    column,
    false,
    func,
    select,
    true,
    union_all,
)

from crewdesk.contractors.models import Contractor
from crewdesk.core.database import sum_values
from crewdesk.reports.month import ReportMonth
from crewdesk.requests.filters import build_period_filter
from crewdesk.requests.models import GRANTED_STATUSES, RequestType, ServiceRequest
from crewdesk.timesheets.models import Timesheet, TimesheetStatus


def select_approved_hours(contractor: Contractor, month: ReportMonth) -> Subquery:
    """Select user_id, date, site_code, hours and is_overtime.

    Regular hours come from approved timesheets and overtime from approved or processed requests.
    A timesheet's overtime reference hours are never counted.
    """
    entry = (
        func.jsonb_to_recordset(Timesheet.entries)
        .table_valued(
            column("date", Date), column("siteCode", Text), column("regularHours", Numeric)
        )
        .render_derived(with_types=True)
    )
    regular_hours = (
        select(
            Timesheet.user_id,
            entry.c.date,
            entry.c.siteCode.label("site_code"),
            entry.c.regularHours.label("hours"),
            false().label("is_overtime"),
        )
        .join_from(Timesheet, entry, true())
        .where(
            Timesheet.contractor_id == contractor.id,
            Timesheet.week_start.in_(month.week_starts),
            Timesheet.status == TimesheetStatus.APPROVED,
            entry.c.date.between(month.start_date, month.end_date),
            entry.c.regularHours > 0,
        )
    )
    overtime_hours = select(
        ServiceRequest.user_id,
        ServiceRequest.start_date,
        ServiceRequest.payload["siteCode"].astext,
        ServiceRequest.hours,
        true(),
    ).where(
        ServiceRequest.contractor_id == contractor.id,
        build_period_filter(
            RequestType.OVERTIME, GRANTED_STATUSES, month.start_date, month.end_date
        ),
    )
    return union_all(regular_hours, overtime_hours).subquery()


def sum_hours_by_kind(approved_hours: Subquery) -> list[ColumnElement[Decimal]]:
    """Build the aggregate columns regular_hours and overtime_hours."""
    hours, is_overtime = approved_hours.c.hours, approved_hours.c.is_overtime
    return [
        sum_values(hours, ~is_overtime).label("regular_hours"),
        sum_values(hours, is_overtime).label("overtime_hours"),
    ]
