"""Locks on the contractor row, which guard its settings and holidays.

Take them before any lock on a user. Both reload the row, and neither blocks inserts that
reference it.
"""

from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor


async def lock_calendar_for_share(session: AsyncSession, contractor: Contractor) -> None:
    """Keep the week start, weekend days and holidays unchanged until commit."""
    await session.refresh(contractor, with_for_update={"read": True})


async def lock_calendar_for_update(session: AsyncSession, contractor: Contractor) -> None:
    await session.refresh(contractor, with_for_update={"key_share": True})
