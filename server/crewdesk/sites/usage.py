from sqlalchemy import exists, func, literal_column, or_, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.database import force_custom_plans
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import ConflictError
from crewdesk.requests.filters import PAYLOAD_SITE_CODE
from crewdesk.requests.models import RequestStatus, ServiceRequest
from crewdesk.sites.models import Site, SiteAssignment
from crewdesk.sites.site_codes import build_site_code_filter
from crewdesk.timesheets.models import SITE_CODES_SQL, Timesheet
from crewdesk.users.models import User


async def check_site_code_unused(session: AsyncSession, site: Site) -> None:
    """Records store the code as text, so a rename or delete would detach them from the site."""
    is_on_assignment = exists().where(
        SiteAssignment.user_id == User.id,
        User.contractor_id == site.contractor_id,
        build_site_code_filter(SiteAssignment.site_code, site.code),
    )
    is_on_request = exists().where(
        ServiceRequest.contractor_id == site.contractor_id,
        ServiceRequest.status != RequestStatus.DRAFT,
        build_site_code_filter(PAYLOAD_SITE_CODE, site.code),
    )
    # For EXISTS, PostgreSQL expects an early match and scans the table instead of the GIN index.
    timesheet_count = select(func.count()).where(
        Timesheet.contractor_id == site.contractor_id,
        literal_column(SITE_CODES_SQL, JSONB).has_key(func.lower(site.code)),
    )
    is_on_timesheet = timesheet_count.scalar_subquery() > 0
    await force_custom_plans(session)
    if await session.scalar(select(or_(is_on_assignment, is_on_request, is_on_timesheet))):
        raise ConflictError(
            ErrorCode.SITE_IN_USE,
            f"code={site.code} is referenced by an assignment, a request or a timesheet",
            field="code",
            params={"siteCode": site.code},
        )
