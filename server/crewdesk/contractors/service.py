from collections.abc import Awaitable, Callable

import structlog
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor
from crewdesk.contractors.schemas import ContractorDetail, ContractorSettings
from crewdesk.core.resources import Resources
from crewdesk.timesheets.models import Timesheet

logger = structlog.get_logger()


async def is_week_start_locked(session: AsyncSession, contractor: Contractor) -> bool:
    statement = select(exists().where(Timesheet.contractor_id == contractor.id))
    return bool(await session.scalar(statement))


async def build_contractor_detail(
    session: AsyncSession, contractor: Contractor
) -> ContractorDetail:
    return ContractorDetail(
        **dict(ContractorSettings.model_validate(contractor)),
        is_week_start_locked=await is_week_start_locked(session, contractor),
    )


async def run_for_each_contractor(
    resources: Resources, operation: Callable[[AsyncSession, Contractor], Awaitable[None]]
) -> None:
    """Run `operation` in one transaction per contractor, so a failure affects only that one."""
    async with resources.session_factory() as session:
        contractor_ids = list(await session.scalars(select(Contractor.id)))
    for contractor_id in contractor_ids:
        try:
            async with resources.session_factory.begin() as session:
                await operation(session, await session.get_one(Contractor, contractor_id))
        except Exception:
            logger.exception("job_failed", job=operation.__name__, contractor_id=str(contractor_id))
