"""Issues temporary passwords that an administrator hands out on paper. No mail is sent."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError, NotFoundError
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.invitations.schemas import PasswordSheet, PasswordSheetRow
from crewdesk.users.access import build_visibility_filter
from crewdesk.users.administrators import lock_user_administration
from crewdesk.users.models import User
from crewdesk.users.workflow import reset_password


async def create_password_sheet(
    session: AsyncSession, actor: User, user_ids: list[UUID]
) -> PasswordSheet:
    if actor.id in user_ids:
        raise BusinessRuleError(
            ErrorCode.OWN_USER_SELECTED, f"userIds contains actor_id={actor.id}", field="userIds"
        )
    await lock_user_administration(session, actor)
    users = await lock_selected_users(session, actor, user_ids)

    rows = []
    for user in sorted(users, key=lambda user: user.full_name):
        temporary_password = await reset_password(session, user, actor=actor, version=user.version)
        rows.append(
            PasswordSheetRow(
                id=user.id,
                full_name=user.full_name,
                employee_number=user.employee_number,
                email=user.email,
                temporary_password=temporary_password,
                expires_at=user.temporary_password_expires_at,
            )
        )
    publish_change(session, ResourceName.INVITATION, None, contractor_id=actor.contractor_id)
    return PasswordSheet(rows=rows)


async def lock_selected_users(
    session: AsyncSession, actor: User, user_ids: list[UUID]
) -> list[User]:
    statement = (
        select(User)
        .where(User.id.in_(user_ids), build_visibility_filter(actor))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    users = list(await session.scalars(statement))
    if unknown_ids := set(user_ids) - {user.id for user in users}:
        raise NotFoundError("user", unknown_ids.pop())
    return users
