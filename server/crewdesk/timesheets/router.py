from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from crewdesk.auth.dependencies import CurrentUser
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import DatabaseSession
from crewdesk.core.schemas import CalendarDate, VersionBody
from crewdesk.decisions.models import Action
from crewdesk.decisions.schemas import ApprovalBody, CommentBody
from crewdesk.timesheets import drafts, service, weeks, workflow
from crewdesk.timesheets.detail import build_timesheet_detail
from crewdesk.timesheets.models import TimesheetStatus
from crewdesk.timesheets.schemas import (
    TimesheetDetail,
    TimesheetSaveBody,
    TimesheetSummary,
    WeekDetail,
    WeekSummary,
)
from crewdesk.users.access import get_visible_user
from crewdesk.users.fields import UserIdQuery

router = APIRouter(prefix="/timesheets", tags=["timesheets"])


@router.get("")
async def list_timesheets(
    session: DatabaseSession,
    actor: CurrentUser,
    page: PageQuery,
    user_id: UserIdQuery = None,
    status: TimesheetStatus | None = None,
) -> Page[TimesheetSummary]:
    owner = await get_visible_user(session, actor, user_id)
    return await service.list_timesheets(session, owner, page, status=status)


@router.put("")
async def save_timesheet(
    body: TimesheetSaveBody, session: DatabaseSession, actor: CurrentUser
) -> TimesheetDetail:
    timesheet = await drafts.save_timesheet(session, actor, body)
    return await build_timesheet_detail(session, timesheet, actor)


@router.get("/weeks")
async def list_timesheet_weeks(
    session: DatabaseSession, actor: CurrentUser, page: PageQuery, user_id: UserIdQuery = None
) -> Page[WeekSummary]:
    owner = await get_visible_user(session, actor, user_id)
    return await weeks.list_weeks(session, owner, page)


@router.get("/weeks/{date}")
async def get_timesheet_week(
    date: Annotated[CalendarDate, Path(description="Any date of the week.")],
    session: DatabaseSession,
    actor: CurrentUser,
    user_id: UserIdQuery = None,
) -> WeekDetail:
    owner = await get_visible_user(session, actor, user_id)
    return await weeks.build_week_detail(session, owner, date, actor)


@router.get("/{timesheet_id}")
async def get_timesheet(
    timesheet_id: UUID, session: DatabaseSession, actor: CurrentUser
) -> TimesheetDetail:
    timesheet = await service.get_visible_timesheet(session, actor, timesheet_id)
    return await build_timesheet_detail(session, timesheet, actor)


@router.post("/{timesheet_id}/submit")
async def submit_timesheet(
    timesheet_id: UUID, body: VersionBody, session: DatabaseSession, actor: CurrentUser
) -> TimesheetDetail:
    timesheet = await service.get_visible_timesheet(session, actor, timesheet_id)
    await workflow.submit_timesheet(session, timesheet, actor=actor, version=body.version)
    return await build_timesheet_detail(session, timesheet, actor)


@router.post("/{timesheet_id}/approve")
async def approve_timesheet(
    timesheet_id: UUID, body: ApprovalBody, session: DatabaseSession, actor: CurrentUser
) -> TimesheetDetail:
    timesheet = await service.get_visible_timesheet(session, actor, timesheet_id)
    await workflow.decide_timesheet(
        session, timesheet, Action.APPROVE, actor=actor, version=body.version, comment=body.comment
    )
    return await build_timesheet_detail(session, timesheet, actor)


@router.post("/{timesheet_id}/return")
async def return_timesheet(
    timesheet_id: UUID, body: CommentBody, session: DatabaseSession, actor: CurrentUser
) -> TimesheetDetail:
    timesheet = await service.get_visible_timesheet(session, actor, timesheet_id)
    await workflow.decide_timesheet(
        session, timesheet, Action.RETURN, actor=actor, version=body.version, comment=body.comment
    )
    return await build_timesheet_detail(session, timesheet, actor)
