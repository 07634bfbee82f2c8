from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.account.schemas import Account, PreferencesBody
from crewdesk.decisions.service import find_active_approver
from crewdesk.sites.current_site import get_current_site_code
from crewdesk.users.changes import publish_user_change
from crewdesk.users.models import User
from crewdesk.users.schemas import UserAttributes


async def build_account(session: AsyncSession, user: User) -> Account:
    return Account(
        **dict(UserAttributes.model_validate(user)),
        approver=await find_active_approver(session, user),
        contractor=user.contractor,
        current_site_code=await get_current_site_code(session, user),
        receives_notification_mail=user.receives_notification_mail,
    )


async def update_preferences(session: AsyncSession, user: User, body: PreferencesBody) -> None:
    user.check_version(body.version)
    if body.language is not None:
        user.language = body.language
    if body.receives_notification_mail is not None:
        user.receives_notification_mail = body.receives_notification_mail
    await session.flush()
    publish_user_change(session, user)
