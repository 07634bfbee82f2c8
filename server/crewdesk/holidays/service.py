from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Holiday
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError, NotFoundError
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.holidays.schemas import HolidaySummary


async def list_holidays(
    session: AsyncSession, contractor_id: UUID, page: PageParams, start_date: date, end_date: date
) -> Page[HolidaySummary]:
    statement = select(Holiday).where(
        Holiday.contractor_id == contractor_id, Holiday.date.between(start_date, end_date)
    )
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[Holiday.date],
        build_item=lambda row: HolidaySummary.model_validate(row.Holiday),
    )


async def get_holiday(session: AsyncSession, contractor_id: UUID, holiday_id: UUID) -> Holiday:
    holiday = await session.scalar(
        select(Holiday).where(Holiday.id == holiday_id, Holiday.contractor_id == contractor_id)
    )
    if holiday is None:
        raise NotFoundError("holiday", holiday_id)
    return holiday


async def check_date_unused(session: AsyncSession, contractor_id: UUID, day: date) -> None:
    existing_name = await session.scalar(
        select(Holiday.name).where(Holiday.contractor_id == contractor_id, Holiday.date == day)
    )
    if existing_name is not None:
        raise BusinessRuleError(
            ErrorCode.HOLIDAY_EXISTS,
            f"date={day} already has a holiday",
            field="date",
            params={"name": existing_name},
        )
