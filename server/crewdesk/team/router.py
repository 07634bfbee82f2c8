from typing import Annotated

from fastapi import APIRouter, Query

from crewdesk.auth.dependencies import CurrentManager
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import DatabaseSession
from crewdesk.core.schemas import CalendarDate
from crewdesk.team import absences, missing_timesheets
from crewdesk.team.schemas import Absence, MissingTimesheet
from crewdesk.timesheets.weeks import get_last_week_start

router = APIRouter(prefix="/team", tags=["team"])


@router.get("/absences")
async def list_absences(
    session: DatabaseSession,
    actor: CurrentManager,
    page: PageQuery,
    start_date: Annotated[CalendarDate, Query(alias="startDate")],
    end_date: Annotated[CalendarDate, Query(alias="endDate")],
) -> Page[Absence]:
    return await absences.list_absences(session, actor, page, start_date, end_date)


@router.get("/missing-timesheets")
async def list_missing_timesheets(
    session: DatabaseSession,
    actor: CurrentManager,
    page: PageQuery,
    week_start: Annotated[
        CalendarDate | None,
        Query(alias="weekStart", description="Any date of the week. Defaults to last week."),
    ] = None,
) -> Page[MissingTimesheet]:
    day = week_start or get_last_week_start(actor.contractor)
    return await missing_timesheets.list_missing_timesheets(session, actor, page, day)
