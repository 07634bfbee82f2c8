from fastapi import APIRouter

from crewdesk.account import service
from crewdesk.account.schemas import Account, PreferencesBody
from crewdesk.auth.dependencies import CurrentUser
from crewdesk.core.resources import DatabaseSession

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(session: DatabaseSession, actor: CurrentUser) -> Account:
    return await service.build_account(session, actor)


@router.put("/preferences")
async def update_preferences(
    body: PreferencesBody, session: DatabaseSession, actor: CurrentUser
) -> Account:
    await service.update_preferences(session, actor, body)
    return await service.build_account(session, actor)
