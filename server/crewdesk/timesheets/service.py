"""Reads timesheets. Writes belong to drafts.py and workflow.py."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from crewdesk.core.errors import NotFoundError
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.timesheets.models import Timesheet, TimesheetStatus
from crewdesk.timesheets.schemas import TimesheetSummary
from crewdesk.users.access import build_visibility_filter
from crewdesk.users.models import User


async def get_visible_timesheet(
    session: AsyncSession, actor: User, timesheet_id: UUID
) -> Timesheet:
    timesheet = await session.scalar(
        select(Timesheet)
        .join(Timesheet.owner)
        .options(contains_eager(Timesheet.owner), joinedload(Timesheet.approver))
        .where(Timesheet.id == timesheet_id, build_visibility_filter(actor))
    )
    if timesheet is None:
        raise NotFoundError("timesheet", timesheet_id)
    return timesheet


async def find_timesheet(session: AsyncSession, owner: User, week_start: date) -> Timesheet | None:
    return await session.scalar(
        select(Timesheet)
        .options(joinedload(Timesheet.approver))
        .where(Timesheet.user_id == owner.id, Timesheet.week_start == week_start)
    )


async def list_timesheets(
    session: AsyncSession, owner: User, page: PageParams, *, status: TimesheetStatus | None
) -> Page[TimesheetSummary]:
    statement = select(Timesheet).where(Timesheet.user_id == owner.id)
    if status:
        statement = statement.where(Timesheet.status == status)
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[Timesheet.week_start],
        descending=True,
        build_item=lambda row: TimesheetSummary.model_validate(row.Timesheet),
    )
