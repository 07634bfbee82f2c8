from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Holiday


async def get_holiday_dates(
    session: AsyncSession, contractor_id: UUID, start_date: date, end_date: date
) -> set[date]:
    statement = select(Holiday.date).where(
        Holiday.contractor_id == contractor_id, Holiday.date.between(start_date, end_date)
    )
    return set(await session.scalars(statement))
