from http import HTTPStatus

from fastapi import APIRouter

from crewdesk.auth.dependencies import CurrentAdmin, CurrentUser
from crewdesk.core.pagination import Page, PageQuery
from crewdesk.core.resources import DatabaseSession
from crewdesk.users.access import get_visible_user
from crewdesk.users.fields import UserIdQuery
from crewdesk.vacation import balance, grants, service
from crewdesk.vacation.schemas import (
    AdjustmentBody,
    GrantBody,
    GrantStatus,
    LedgerEntrySummary,
    VacationBalance,
)

router = APIRouter(prefix="/vacation", tags=["vacation"])


@router.get("/balance")
async def get_vacation_balance(
    session: DatabaseSession, actor: CurrentUser, user_id: UserIdQuery = None
) -> VacationBalance:
    user = await get_visible_user(session, actor, user_id)
    return await balance.get_vacation_balance(session, user)


@router.get("/ledger")
async def list_ledger_entries(
    session: DatabaseSession, actor: CurrentUser, page: PageQuery, user_id: UserIdQuery = None
) -> Page[LedgerEntrySummary]:
    user = await get_visible_user(session, actor, user_id)
    return await service.list_ledger_entries(session, user, page)


@router.post("/adjustments", status_code=HTTPStatus.CREATED)
async def adjust_vacation_balance(
    body: AdjustmentBody, session: DatabaseSession, actor: CurrentAdmin
) -> LedgerEntrySummary:
    entry = await service.adjust_balance(session, actor, body)
    return service.build_entry_summary(entry, None)


@router.get("/grants")
async def get_grant_status(session: DatabaseSession, actor: CurrentAdmin) -> GrantStatus:
    return await grants.get_grant_status(session, actor.contractor)


@router.post("/grants")
async def grant_next_year(
    body: GrantBody, session: DatabaseSession, actor: CurrentAdmin
) -> GrantStatus:
    await grants.grant_next_year(session, actor, body.year)
    return await grants.get_grant_status(session, actor.contractor)
