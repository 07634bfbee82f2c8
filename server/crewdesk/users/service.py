"""Reads users. Changes belong to workflow.py."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from crewdesk.core.database import force_custom_plans
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.core.search import build_search_filter
from crewdesk.sites.current_site import get_current_site_code, select_assigned_site_code
from crewdesk.users.access import build_visibility_filter
from crewdesk.users.administrators import is_last_administrator
from crewdesk.users.models import Role, User, UserStatus
from crewdesk.users.schemas import UserAction, UserAttributes, UserCounts, UserDetail, UserSummary
from crewdesk.users.validation import CAN_APPROVE


def build_list_filter(actor: User, search: str, role: Role | None) -> ColumnElement[bool]:
    """Match the whole contractor for an administrator, and the assigned users for an approver."""
    conditions = [build_visibility_filter(actor), build_search_filter(search, User.search_text)]
    if actor.role != Role.ADMIN:
        conditions.append(User.id != actor.id)
    if role:
        conditions.append(User.role == role)
    return and_(*conditions)


async def list_users(
    session: AsyncSession,
    actor: User,
    page: PageParams,
    *,
    search: str,
    role: Role | None,
    status: UserStatus | None,
    approver_id: UUID | None,
    can_approve: bool,
) -> Page[UserSummary]:
    if search:
        await force_custom_plans(session)
    statement = (
        select(User, select_assigned_site_code(actor.contractor.today).label("site_code"))
        .options(joinedload(User.approver))
        .where(build_list_filter(actor, search, role))
    )
    if status:
        statement = statement.where(User.status == status)
    if approver_id:
        statement = statement.where(User.approver_id == approver_id)
    if can_approve:
        statement = statement.where(CAN_APPROVE)
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[User.full_name, User.id],
        build_item=lambda row: UserSummary(
            **dict(UserAttributes.model_validate(row.User)),
            approver=row.User.approver,
            current_site_code=row.site_code,
        ),
    )


async def count_users(
    session: AsyncSession, actor: User, *, search: str = "", role: Role | None = None
) -> UserCounts:
    statement = select(
        func.count().label("total"),
        *(func.count().filter(User.status == status).label(status.value) for status in UserStatus),
    ).where(build_list_filter(actor, search, role))
    return UserCounts.model_validate((await session.execute(statement)).one())


async def find_approver(session: AsyncSession, user: User) -> User | None:
    """Return the assigned approver of `user`, who may not have signed in yet."""
    return await session.get(User, user.approver_id) if user.approver_id else None


async def list_allowed_actions(session: AsyncSession, user: User, actor: User) -> list[UserAction]:
    if actor.role != Role.ADMIN or actor.status == UserStatus.DISABLED:
        return []
    if user.status == UserStatus.DISABLED:
        return [UserAction.EDIT, UserAction.REACTIVATE]
    if user.id != actor.id:
        return [UserAction.EDIT, UserAction.RESET_PASSWORD, UserAction.DEACTIVATE]
    if await is_last_administrator(session, user):
        return [UserAction.EDIT]
    return [UserAction.EDIT, UserAction.DEACTIVATE]


async def build_user_detail(session: AsyncSession, user: User, actor: User) -> UserDetail:
    await session.flush()
    return UserDetail(
        **dict(UserAttributes.model_validate(user)),
        approver=await find_approver(session, user),
        current_site_code=await get_current_site_code(session, user),
        temporary_password_expires_at=user.temporary_password_expires_at,
        allowed_actions=await list_allowed_actions(session, user, actor),
    )
