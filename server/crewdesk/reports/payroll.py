"""Queries each employee's approved hours, leave days and open weeks in a month."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Date, Row, Select, Subquery, and_, case, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor
from crewdesk.core.database import sum_values
from crewdesk.reports.approved_hours import select_approved_hours, sum_hours_by_kind
from crewdesk.reports.month import ReportMonth
from crewdesk.reports.open_weeks import (
    MISSING_STATUS,
    build_joined_filter,
    select_open_weeks,
)
from crewdesk.reports.schemas import PayrollSummary
from crewdesk.requests.filters import build_period_filter
from crewdesk.requests.models import GRANTED_STATUSES, LeaveType, RequestType, ServiceRequest
from crewdesk.timesheets.models import TimesheetStatus
from crewdesk.users.models import User, UserStatus

HOUR_COLUMNS = ("regular_hours", "overtime_hours")
LEAVE_COLUMNS = tuple(f"{leave_type}_leave_days" for leave_type in LeaveType)
WEEK_COUNT_COLUMNS = ("missing_week_count", "unapproved_week_count")

PayrollRow = Row[*tuple[Any, ...]]
"""employee_number, full_name, the columns above, and statuses_by_week (keyed by ISO date)."""


def select_hours_by_user(contractor: Contractor, month: ReportMonth) -> Subquery:
    approved_hours = select_approved_hours(contractor, month)
    user_id = approved_hours.c.user_id
    return select(user_id, *sum_hours_by_kind(approved_hours)).group_by(user_id).subquery()


def select_leave_by_user(contractor: Contractor, month: ReportMonth) -> Subquery:
    """Split a vacation that crosses the month by date. Any other keeps its approved days.

    The approved days cover a half day, and agree with the ledger after a calendar change.
    """
    start_date, end_date = ServiceRequest.start_date, ServiceRequest.end_date
    working_date = func.unnest(literal(month.working_dates, ARRAY(Date))).column_valued()
    split_days = select(func.count(working_date)).where(working_date.between(start_date, end_date))
    is_within_month = and_(start_date >= month.start_date, end_date <= month.end_date)
    days = case((is_within_month, ServiceRequest.days), else_=split_days.scalar_subquery())
    days_by_type = [
        sum_values(days, ServiceRequest.leave_type == leave_type).label(column_name)
        for leave_type, column_name in zip(LeaveType, LEAVE_COLUMNS, strict=True)
    ]
    is_granted_vacation = build_period_filter(
        RequestType.VACATION, GRANTED_STATUSES, month.start_date, month.end_date
    )
    return (
        select(ServiceRequest.user_id, *days_by_type)
        .where(ServiceRequest.contractor_id == contractor.id, is_granted_vacation)
        .group_by(ServiceRequest.user_id)
        .subquery()
    )


def select_weeks_by_user(open_weeks: Subquery) -> Subquery:
    status = open_weeks.c.status
    is_missing = status.in_([MISSING_STATUS, TimesheetStatus.DRAFT.value])
    statuses_by_week = func.jsonb_object_agg(open_weeks.c.week_start, status, type_=JSONB)
    return (
        select(
            open_weeks.c.user_id,
            func.count().filter(is_missing).label("missing_week_count"),
            func.count().filter(~is_missing).label("unapproved_week_count"),
            func.min(open_weeks.c.week_start).filter(is_missing).label("first_missing_week_start"),
            statuses_by_week.label("statuses_by_week"),
        )
        .group_by(open_weeks.c.user_id)
        .subquery()
    )


async def select_payroll(
    session: AsyncSession, contractor: Contractor, month: ReportMonth
) -> Select[*tuple[Any, ...]]:
    """Select the enabled users who had joined, and anybody else with a record in `month`."""
    hours = select_hours_by_user(contractor, month)
    leave = select_leave_by_user(contractor, month)
    weeks = select_weeks_by_user(await select_open_weeks(session, contractor, month))
    amounts = [*hours.c[HOUR_COLUMNS], *leave.c[LEAVE_COLUMNS], *weeks.c[WEEK_COUNT_COLUMNS]]
    is_employed = and_(User.status != UserStatus.DISABLED, build_joined_filter(contractor, month))
    has_records = func.coalesce(hours.c.user_id, leave.c.user_id, weeks.c.user_id).is_not(None)
    return (
        select(
            User.employee_number,
            User.full_name,
            *(func.coalesce(amount, 0).label(amount.name) for amount in amounts),
            weeks.c.statuses_by_week,
            weeks.c.first_missing_week_start,
        )
        .outerjoin_from(User, hours, hours.c.user_id == User.id)
        .outerjoin(leave, leave.c.user_id == User.id)
        .outerjoin(weeks, weeks.c.user_id == User.id)
        .where(User.contractor_id == contractor.id, or_(is_employed, has_records))
    )


async def list_payroll_rows(
    session: AsyncSession, contractor: Contractor, month: ReportMonth
) -> Sequence[PayrollRow]:
    statement = await select_payroll(session, contractor, month)
    return (await session.execute(statement.order_by(User.employee_number))).all()


async def get_payroll_summary(
    session: AsyncSession, contractor: Contractor, month: ReportMonth
) -> PayrollSummary:
    payroll = (await select_payroll(session, contractor, month)).subquery()
    amounts = payroll.c[*HOUR_COLUMNS, *LEAVE_COLUMNS, *WEEK_COUNT_COLUMNS]
    statement = select(
        func.count().label("employee_count"),
        func.min(payroll.c.first_missing_week_start).label("first_missing_week_start"),
        *(sum_values(amount).label(amount.name) for amount in amounts),
    )
    totals = (await session.execute(statement)).one()
    return PayrollSummary(**totals._asdict(), incomplete_from_date=month.incomplete_from_date)
