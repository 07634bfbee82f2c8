"""Starts and ends site assignments as mobilizations and demobilizations are processed.

Requests can be processed in any order of their effective dates.
"""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.requests.filters import PAYLOAD_SITE_CODE
from crewdesk.requests.models import RequestStatus, RequestType, ServiceRequest
from crewdesk.requests.payloads import MobilizationPayload
from crewdesk.sites.current_site import build_assignment_filter
from crewdesk.sites.models import SiteAssignment
from crewdesk.sites.site_codes import build_site_code_filter
from crewdesk.users.changes import publish_user_change


async def update_assignments(session: AsyncSession, service_request: ServiceRequest) -> None:
    """Apply a mobilization or demobilization. The caller holds the lock on its owner."""
    user_id = service_request.user_id
    payload = MobilizationPayload.model_validate(service_request.payload)
    if payload.effective_date is None:
        raise ValueError(f"request id={service_request.id} has no effectiveDate")
    if service_request.type == RequestType.MOBILIZATION:
        await start_assignment(session, user_id, payload.site_code, payload.effective_date)
    else:
        await end_assignment(session, user_id, payload.site_code, payload.effective_date)
    publish_user_change(session, service_request.owner)


async def start_assignment(
    session: AsyncSession, user_id: UUID, site_code: str, start_date: date
) -> None:
    """Replace an assignment with the same start_date, and end an earlier one the day before."""
    await session.execute(
        delete(SiteAssignment).where(
            SiteAssignment.user_id == user_id, SiteAssignment.start_date == start_date
        )
    )
    await session.execute(
        update(SiteAssignment)
        .where(SiteAssignment.user_id == user_id, build_assignment_filter(start_date))
        .values(end_date=start_date - timedelta(days=1))
    )
    session.add(
        SiteAssignment(
            user_id=user_id,
            site_code=site_code,
            start_date=start_date,
            end_date=await find_end_date(session, user_id, site_code, start_date),
        )
    )


async def find_end_date(
    session: AsyncSession, user_id: UUID, site_code: str, start_date: date
) -> date | None:
    """Return the end that later-dated, already processed requests give to a new assignment."""
    day_before_next_assignment = select(func.min(SiteAssignment.start_date) - 1).where(
        SiteAssignment.user_id == user_id, SiteAssignment.start_date > start_date
    )
    next_demobilization_date = select(func.min(ServiceRequest.start_date)).where(
        ServiceRequest.user_id == user_id,
        ServiceRequest.type == RequestType.DEMOBILIZATION,
        ServiceRequest.status == RequestStatus.PROCESSED,
        ServiceRequest.start_date > start_date,
        build_site_code_filter(PAYLOAD_SITE_CODE, site_code),
    )
    # LEAST ignores NULL arguments.
    earliest_date = func.least(
        day_before_next_assignment.scalar_subquery(), next_demobilization_date.scalar_subquery()
    )
    end_date: date | None = await session.scalar(select(earliest_date))
    return end_date


async def end_assignment(
    session: AsyncSession, user_id: UUID, site_code: str, end_date: date
) -> None:
    """Make `end_date` the last day at `site_code`. An assignment to another site is unchanged."""
    await session.execute(
        update(SiteAssignment)
        .where(
            SiteAssignment.user_id == user_id,
            build_site_code_filter(SiteAssignment.site_code, site_code),
            build_assignment_filter(end_date),
        )
        .values(end_date=end_date)
    )
