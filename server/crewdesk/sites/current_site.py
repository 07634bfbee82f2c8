from datetime import date

from sqlalchemy import ScalarSelect, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.sites.models import SiteAssignment
from crewdesk.users.models import User


def select_assigned_site_code(day: date) -> ScalarSelect[str]:
    """Select the site of the enclosing query's User on `day`; NULL when unassigned."""
    return (
        select(SiteAssignment.site_code)
        .where(
            SiteAssignment.user_id == User.id,
            SiteAssignment.start_date <= day,
            or_(SiteAssignment.end_date.is_(None), SiteAssignment.end_date >= day),
        )
        .order_by(SiteAssignment.start_date.desc())
        .limit(1)
        .correlate(User)
        .scalar_subquery()
    )


async def get_current_site_code(session: AsyncSession, user: User) -> str | None:
    site_code = select_assigned_site_code(user.contractor.today)
    return await session.scalar(select(site_code).select_from(User).where(User.id == user.id))
