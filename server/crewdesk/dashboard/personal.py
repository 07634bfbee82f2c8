"""The dashboard of a user's own requests, balance and timesheets."""

from datetime import timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.approvals.service import count_pending_items
from crewdesk.core.clock import get_current_time
from crewdesk.dashboard.badges import build_badge_counts
from crewdesk.dashboard.schemas import PersonalDashboard, RequestChange, ReturnedRequests
from crewdesk.decisions.schemas import HistoryEntry
from crewdesk.requests.models import RequestAction, RequestStatus, ServiceRequest
from crewdesk.timesheets.missing import build_missing_week_filter
from crewdesk.timesheets.models import Timesheet, TimesheetStatus
from crewdesk.timesheets.schemas import WeekSummary
from crewdesk.timesheets.service import find_timesheet
from crewdesk.timesheets.weeks import (
    build_week_summary,
    get_current_week_start,
    get_last_week_start,
)
from crewdesk.users.models import MANAGER_ROLES, User
from crewdesk.vacation.balance import get_vacation_balance

LATEST_CHANGE_COUNT = 5
RETURNED_REQUEST_MAX_AGE = timedelta(days=30)


async def build_personal_dashboard(session: AsyncSession, actor: User) -> PersonalDashboard:
    is_manager = actor.role in MANAGER_ROLES
    approval_counts = await count_pending_items(session, actor) if is_manager else None
    return PersonalDashboard(
        **dict(await build_badge_counts(session, actor, approval_counts)),
        status_counts=await count_requests_by_status(session, actor),
        balance=await get_vacation_balance(session, actor),
        current_week=await get_current_week(session, actor),
        latest_changes=await list_latest_changes(session, actor),
        returned_requests=await summarize_returned_requests(session, actor),
        returned_timesheets=await list_returned_weeks(session, actor),
        unsubmitted_last_week=await find_unsubmitted_last_week(session, actor),
    )


async def count_requests_by_status(session: AsyncSession, owner: User) -> dict[RequestStatus, int]:
    rows = await session.execute(
        select(ServiceRequest.status, func.count().label("request_count"))
        .where(ServiceRequest.user_id == owner.id)
        .group_by(ServiceRequest.status)
    )
    return dict.fromkeys(RequestStatus, 0) | {row.status: row.request_count for row in rows}


async def list_latest_changes(session: AsyncSession, owner: User) -> list[RequestChange]:
    rows = await session.execute(
        select(RequestAction, ServiceRequest)
        .join_from(RequestAction, ServiceRequest)
        .where(ServiceRequest.user_id == owner.id)
        .order_by(RequestAction.at.desc())
        .limit(LATEST_CHANGE_COUNT)
    )
    return [
        RequestChange(**dict(HistoryEntry.model_validate(request_action)), request=service_request)
        for request_action, service_request in rows
    ]


async def summarize_returned_requests(session: AsyncSession, owner: User) -> ReturnedRequests:
    result = await session.scalars(
        select(ServiceRequest.id)
        .where(
            ServiceRequest.user_id == owner.id,
            ServiceRequest.status == RequestStatus.RETURNED,
            ServiceRequest.decided_at >= get_current_time() - RETURNED_REQUEST_MAX_AGE,
        )
        .order_by(ServiceRequest.decided_at.desc())
    )
    request_ids = result.all()
    newest_id = request_ids[0] if request_ids else None
    return ReturnedRequests(count=len(request_ids), newest_id=newest_id)


async def get_current_week(session: AsyncSession, owner: User) -> WeekSummary:
    week_start = get_current_week_start(owner.contractor)
    return build_week_summary(week_start, await find_timesheet(session, owner, week_start))


async def list_returned_weeks(session: AsyncSession, owner: User) -> list[WeekSummary]:
    timesheets = await session.scalars(
        select(Timesheet)
        .where(Timesheet.user_id == owner.id, Timesheet.status == TimesheetStatus.RETURNED)
        .order_by(Timesheet.week_start.desc())
    )
    return [build_week_summary(timesheet.week_start, timesheet) for timesheet in timesheets]


async def find_unsubmitted_last_week(session: AsyncSession, owner: User) -> WeekSummary | None:
    """Return last week if it needs a first submission; list_returned_weeks has the returned."""
    week_start = get_last_week_start(owner.contractor)
    week = build_week_summary(week_start, await find_timesheet(session, owner, week_start))
    if week.status:
        return week if week.status == TimesheetStatus.DRAFT else None

    missing_filter = await build_missing_week_filter(session, owner.contractor, week_start)
    is_missing = await session.scalar(select(exists().where(User.id == owner.id, missing_filter)))
    return week if is_missing else None
