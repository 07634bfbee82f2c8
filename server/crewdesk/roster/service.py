"""Lists and counts users by their site and RosterState today."""

from typing import Any

from sqlalchemy import Select, and_, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.database import force_custom_plans
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.core.search import build_search_filter
from crewdesk.requests.filters import build_period_filter
from crewdesk.requests.models import GRANTED_STATUSES, RequestType, ServiceRequest
from crewdesk.roster.schemas import RosterEntry, RosterState, RosterSummary, SiteHeadcount
from crewdesk.sites.current_site import build_assignment_filter
from crewdesk.sites.models import Site, SiteAssignment
from crewdesk.sites.site_codes import build_site_code_filter
from crewdesk.users.access import build_visibility_filter
from crewdesk.users.models import User, UserStatus

STATE_FILTERS = {
    RosterState.ON_SITE: and_(
        ServiceRequest.user_id.is_(None), SiteAssignment.user_id.is_not(None)
    ),
    RosterState.ON_LEAVE: ServiceRequest.user_id.is_not(None),
    RosterState.UNASSIGNED: and_(
        ServiceRequest.user_id.is_(None), SiteAssignment.user_id.is_(None)
    ),
}
STATE = case(*((condition, state.value) for state, condition in STATE_FILTERS.items()))
SITE_CODE = func.coalesce(Site.code, SiteAssignment.site_code)


def select_roster(actor: User) -> Select[*tuple[Any, ...]]:
    """Join each visible, enabled user to today's assignment, site and leave. Selects no column."""
    today = actor.contractor.today
    is_current_assignment = and_(SiteAssignment.user_id == User.id, build_assignment_filter(today))
    is_assigned_site = and_(
        Site.contractor_id == actor.contractor_id,
        build_site_code_filter(Site.code, SiteAssignment.site_code),
    )
    is_current_leave = and_(
        ServiceRequest.contractor_id == actor.contractor_id,
        ServiceRequest.user_id == User.id,
        build_period_filter(RequestType.VACATION, GRANTED_STATUSES, today, today),
    )
    return (
        select()
        .select_from(User)
        .outerjoin(SiteAssignment, is_current_assignment)
        .outerjoin(Site, is_assigned_site)
        .outerjoin(ServiceRequest, is_current_leave)
        .where(build_visibility_filter(actor), User.status != UserStatus.DISABLED)
    )


async def list_roster_entries(
    session: AsyncSession,
    actor: User,
    page: PageParams,
    *,
    site_code: str,
    state: RosterState | None,
    search: str,
) -> Page[RosterEntry]:
    await force_custom_plans(session)
    statement = select_roster(actor).add_columns(
        User.id,
        User.full_name,
        User.employee_number,
        STATE.label("state"),
        SITE_CODE.label("site_code"),
        SiteAssignment.start_date.label("assignment_start_date"),
        SiteAssignment.end_date.label("assignment_end_date"),
        ServiceRequest.end_date.label("leave_end_date"),
    )
    if site_code:
        statement = statement.where(build_site_code_filter(SiteAssignment.site_code, site_code))
    if state:
        statement = statement.where(STATE_FILTERS[state])
    return await fetch_page(
        session,
        statement.where(build_search_filter(search, User.search_text)),
        page,
        sort_columns=[User.full_name, User.id],
        build_item=RosterEntry.model_validate,
    )


async def get_roster_summary(session: AsyncSession, actor: User) -> RosterSummary:
    await force_custom_plans(session)
    statement = (
        select_roster(actor)
        .add_columns(
            func.min(SITE_CODE).label("site_code"),
            Site.name,
            Site.client,
            func.count().filter(STATE_FILTERS[RosterState.ON_SITE]).label("on_site_count"),
            func.count().filter(STATE_FILTERS[RosterState.ON_LEAVE]).label("on_leave_count"),
            func.count().filter(STATE_FILTERS[RosterState.UNASSIGNED]).label("unassigned_count"),
        )
        .group_by(func.lower(SiteAssignment.site_code), Site.id)
        .order_by(func.lower(SiteAssignment.site_code))
    )
    rows = (await session.execute(statement)).all()
    return RosterSummary(
        on_site_count=sum(row.on_site_count for row in rows),
        on_leave_count=sum(row.on_leave_count for row in rows),
        unassigned_count=sum(row.unassigned_count for row in rows),
        sites=[SiteHeadcount.model_validate(row) for row in rows if row.site_code],
    )
