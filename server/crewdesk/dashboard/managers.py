"""The dashboards of approvers and administrators."""

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.approvals.service import count_pending_items
from crewdesk.dashboard.badges import build_badge_counts
from crewdesk.dashboard.schemas import AdminDashboard, ApproverDashboard
from crewdesk.documents.expiry import count_expiring_documents
from crewdesk.requests.models import GRANTED_STATUSES, ServiceRequest
from crewdesk.team.absences import build_absence, select_absences
from crewdesk.team.missing_timesheets import count_missing_timesheets
from crewdesk.team.schemas import Absence
from crewdesk.timesheets.weeks import get_last_week_start
from crewdesk.users.models import User
from crewdesk.users.service import count_users

ABSENCE_PREVIEW_COUNT = 5


async def build_approver_dashboard(session: AsyncSession, actor: User) -> ApproverDashboard:
    approval_counts = await count_pending_items(session, actor)
    absences_today, absent_today_count = await preview_absences_today(session, actor)
    last_week_start = get_last_week_start(actor.contractor)
    return ApproverDashboard(
        **dict(await build_badge_counts(session, actor, approval_counts)),
        approval_counts=approval_counts,
        absent_today_count=absent_today_count,
        absences_today=absences_today,
        last_week_start=last_week_start,
        missing_timesheet_count=await count_missing_timesheets(session, actor, last_week_start),
    )


async def preview_absences_today(session: AsyncSession, actor: User) -> tuple[list[Absence], int]:
    """Return the first ABSENCE_PREVIEW_COUNT granted absences of today, and the count of all."""
    today = actor.contractor.today
    result = await session.execute(
        select_absences(actor, today, today)
        .where(ServiceRequest.status.in_(GRANTED_STATUSES))
        .add_columns(func.count().over().label("total_count"))
        .order_by(ServiceRequest.start_date.desc(), User.full_name)
        .limit(ABSENCE_PREVIEW_COUNT)
    )
    rows = result.all()
    total_count = rows[0].total_count if rows else 0
    return [build_absence(row.ServiceRequest) for row in rows], total_count


async def build_admin_dashboard(session: AsyncSession, actor: User) -> AdminDashboard:
    approval_counts = await count_pending_items(session, actor)
    return AdminDashboard(
        **dict(await build_badge_counts(session, actor, approval_counts)),
        approval_counts=approval_counts,
        headcount=await count_users(session, actor),
        expiring_document_count=await count_expiring_documents(session, actor),
    )
