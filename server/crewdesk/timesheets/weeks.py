"""A user's weeks, whether or not they have a timesheet."""

from datetime import date, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import Date, and_, cast, func, literal, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor
from crewdesk.core.calendar import DAYS_PER_WEEK, get_week_end, get_week_start
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.timesheets.day_facts import list_day_facts
from crewdesk.timesheets.detail import build_timesheet_detail
from crewdesk.timesheets.models import Timesheet
from crewdesk.timesheets.schemas import WeekDetail, WeekSummary
from crewdesk.timesheets.service import find_timesheet
from crewdesk.users.models import User

ONE_WEEK = timedelta(weeks=1)


def get_current_week_start(contractor: Contractor) -> date:
    return get_week_start(contractor.today, contractor.week_start_day)


def get_last_week_start(contractor: Contractor) -> date:
    return get_current_week_start(contractor) - ONE_WEEK


def build_week_summary(week_start: date, timesheet: Timesheet | None) -> WeekSummary:
    if timesheet is None:
        return WeekSummary(
            week_start=week_start, timesheet_id=None, status=None, total_hours=Decimal(0)
        )
    return WeekSummary(
        week_start=week_start,
        timesheet_id=timesheet.id,
        status=timesheet.status,
        total_hours=timesheet.total_hours,
    )


async def list_weeks(session: AsyncSession, owner: User, page: PageParams) -> Page[WeekSummary]:
    """List each week since `owner` joined and each other week with a timesheet, newest first."""
    contractor = owner.contractor
    join_date = owner.created_at.astimezone(ZoneInfo(contractor.time_zone)).date()
    first_week_start = get_week_start(join_date, contractor.week_start_day)
    day_offsets = func.generate_series(0, (contractor.today - first_week_start).days, DAYS_PER_WEEK)
    weeks = union(
        select(cast(literal(first_week_start) + day_offsets, Date).label("week_start")),
        select(Timesheet.week_start).where(Timesheet.user_id == owner.id),
    ).subquery()
    statement = select(weeks.c.week_start, Timesheet).outerjoin_from(
        weeks,
        Timesheet,
        and_(Timesheet.user_id == owner.id, Timesheet.week_start == weeks.c.week_start),
    )
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[weeks.c.week_start],
        descending=True,
        build_item=lambda row: build_week_summary(row.week_start, row.Timesheet),
    )


async def build_week_detail(
    session: AsyncSession, owner: User, day: date, actor: User
) -> WeekDetail:
    """Describe the week of `owner` that contains `day`."""
    week_start = get_week_start(day, owner.contractor.week_start_day)
    timesheet = await find_timesheet(session, owner, week_start)
    previous_timesheet = await find_timesheet(session, owner, week_start - ONE_WEEK)
    detail = await build_timesheet_detail(session, timesheet, actor) if timesheet else None
    return WeekDetail(
        week_start=week_start,
        submittable_from=get_week_end(week_start),
        timesheet=detail,
        days=detail.days if detail else await list_day_facts(session, owner, week_start),
        previous_entries=previous_timesheet.entries if previous_timesheet else [],
    )
