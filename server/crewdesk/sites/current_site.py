from datetime import date

from sqlalchemy import ColumnElement, ScalarSelect, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.sites.models import SiteAssignment
from crewdesk.users.models import User


def build_assignment_filter(day: date) -> ColumnElement[bool]:
    """Match the assignments that include `day`. A user has at most one."""
    return and_(
        SiteAssignment.start_date <= day,
        or_(SiteAssignment.end_date.is_(None), SiteAssignment.end_date >= day),
    )


def select_assigned_site_code(day: date) -> ScalarSelect[str]:
    """Select the site of the enclosing query's User on `day`; NULL when unassigned."""
    return (
        select(SiteAssignment.site_code)
        .where(SiteAssignment.user_id == User.id, build_assignment_filter(day))
        .correlate(User)
        .scalar_subquery()
    )


async def get_current_site_code(session: AsyncSession, user: User) -> str | None:
    site_code = select_assigned_site_code(user.contractor.today)
    return await session.scalar(select(site_code).select_from(User).where(User.id == user.id))
