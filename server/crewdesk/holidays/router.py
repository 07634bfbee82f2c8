import asyncio
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewdesk.auth.dependencies import CurrentAdmin, CurrentUser
from crewdesk.contractors.options import NamedCode
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import DatabaseSession
from crewdesk.core.schemas import MAX_DATE, MIN_DATE, CalendarDate, Version
from crewdesk.holidays import service, workflow
from crewdesk.holidays.public_holidays import list_countries
from crewdesk.holidays.schemas import (
    HolidayCreateBody,
    HolidayImportBody,
    HolidayImportResult,
    HolidaySummary,
    HolidayUpdateBody,
)

router = APIRouter(prefix="/holidays", tags=["holidays"])


@router.get("")
async def list_holidays(
    session: DatabaseSession,
    actor: CurrentUser,
    page: PageQuery,
    start_date: Annotated[CalendarDate, Query(alias="startDate")] = MIN_DATE,
    end_date: Annotated[CalendarDate, Query(alias="endDate")] = MAX_DATE,
) -> Page[HolidaySummary]:
    return await service.list_holidays(session, actor.contractor_id, page, start_date, end_date)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_holiday(
    body: HolidayCreateBody, session: DatabaseSession, actor: CurrentAdmin
) -> HolidaySummary:
    return HolidaySummary.model_validate(await workflow.create_holiday(session, actor, body))


@router.get("/countries")
async def list_holiday_countries(actor: CurrentAdmin) -> Page[NamedCode]:
    """Return every country in one page."""
    return Page(items=await asyncio.to_thread(list_countries, actor.language), next_cursor=None)


@router.post("/import")
async def import_holidays(
    body: HolidayImportBody, session: DatabaseSession, actor: CurrentAdmin
) -> HolidayImportResult:
    return await workflow.import_holidays(session, actor, body)


@router.put("/{holiday_id}")
async def update_holiday(
    holiday_id: UUID, body: HolidayUpdateBody, session: DatabaseSession, actor: CurrentAdmin
) -> HolidaySummary:
    holiday = await workflow.update_holiday(session, actor, holiday_id, body)
    return HolidaySummary.model_validate(holiday)


@router.delete("/{holiday_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_holiday(
    holiday_id: UUID, version: Version, session: DatabaseSession, actor: CurrentAdmin
) -> None:
    await workflow.delete_holiday(session, actor, holiday_id, version)
