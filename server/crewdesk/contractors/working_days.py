from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor, Holiday


async def get_holiday_dates(
    session: AsyncSession, contractor_id: UUID, start_date: date, end_date: date
) -> set[date]:
    """Return the holidays in start_date..end_date, and reload the session's Contractor.

    A working-day count also reads weekend_days, which may have changed while the caller waited
    for a row lock. One statement reads both from the same snapshot.
    """
    holiday_dates = select(func.array_agg(Holiday.date)).where(
        Holiday.contractor_id == contractor_id, Holiday.date.between(start_date, end_date)
    )
    result = await session.execute(
        select(Contractor, holiday_dates.label("holiday_dates"))
        .where(Contractor.id == contractor_id)
        .execution_options(populate_existing=True)
    )
    return set(result.one().holiday_dates or ())
