"""Lists the users whom an actor can see and whose timesheet for a week is missing."""

from datetime import date

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.calendar import get_week_start
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.team.schemas import MissingTimesheet
from crewdesk.timesheets.missing import build_missing_week_filter
from crewdesk.timesheets.models import Timesheet
from crewdesk.timesheets.weeks import build_week_summary
from crewdesk.users.access import build_visibility_filter
from crewdesk.users.models import User


async def list_missing_timesheets(
    session: AsyncSession, actor: User, page: PageParams, day: date
) -> Page[MissingTimesheet]:
    """List the missing timesheets of the week that contains `day`, by the owner's name."""
    week_start = get_week_start(day, actor.contractor.week_start_day)
    is_missing = await build_missing_week_filter(session, actor.contractor, week_start)
    is_week_of_user = and_(Timesheet.user_id == User.id, Timesheet.week_start == week_start)
    statement = (
        select(User, Timesheet)
        .outerjoin_from(User, Timesheet, is_week_of_user)
        .where(build_visibility_filter(actor), is_missing)
    )
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[User.full_name, User.id],
        build_item=lambda row: MissingTimesheet(
            **dict(build_week_summary(week_start, row.Timesheet)), owner=row.User
        ),
    )


async def count_missing_timesheets(session: AsyncSession, actor: User, week_start: date) -> int:
    is_missing = await build_missing_week_filter(session, actor.contractor, week_start)
    statement = select(func.count(User.id)).where(build_visibility_filter(actor), is_missing)
    return (await session.execute(statement)).scalar_one()
