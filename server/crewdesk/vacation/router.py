from fastapi import APIRouter

from crewdesk.auth.dependencies import CurrentUser
from crewdesk.core.resources import DatabaseSession
from crewdesk.users.access import get_visible_user
from crewdesk.users.fields import UserIdQuery
from crewdesk.vacation import balance
from crewdesk.vacation.schemas import VacationBalance

router = APIRouter(prefix="/vacation", tags=["vacation"])


@router.get("/balance")
async def get_vacation_balance(
    session: DatabaseSession, actor: CurrentUser, user_id: UserIdQuery = None
) -> VacationBalance:
    user = await get_visible_user(session, actor, user_id)
    return await balance.get_vacation_balance(session, user)
