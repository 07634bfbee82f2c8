from typing import Annotated

from fastapi import APIRouter, Query

from crewdesk.auth.dependencies import CurrentManager
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import DatabaseSession
from crewdesk.core.schemas import ShortText
from crewdesk.core.search import SearchQuery
from crewdesk.roster import service
from crewdesk.roster.schemas import RosterEntry, RosterState, RosterSummary

router = APIRouter(prefix="/roster", tags=["roster"])


@router.get("")
async def list_roster_entries(
    session: DatabaseSession,
    actor: CurrentManager,
    page: PageQuery,
    site_code: Annotated[ShortText, Query(alias="siteCode")] = "",
    state: RosterState | None = None,
    search: SearchQuery = "",
) -> Page[RosterEntry]:
    return await service.list_roster_entries(
        session, actor, page, site_code=site_code, state=state, search=search
    )


@router.get("/summary")
async def get_roster_summary(session: DatabaseSession, actor: CurrentManager) -> RosterSummary:
    return await service.get_roster_summary(session, actor)
