"""Serializes changes to a contractor's users, and guards its last active administrator."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.auth.sessions import check_user_enabled
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError, ForbiddenError
from crewdesk.users.models import Role, User, UserStatus


def build_active_admin_filter(contractor_id: UUID) -> ColumnElement[bool]:
    return and_(
        User.contractor_id == contractor_id,
        User.role == Role.ADMIN,
        User.status == UserStatus.ACTIVE,
    )


async def lock_user_administration(session: AsyncSession, actor: User) -> None:
    """Block other changes to roles, statuses and approvers in the contractor until commit.

    Take this lock before any row lock. It authorizes `actor` again, because the previous holder
    may have deactivated or demoted them.
    """
    lock_key = func.hashtextextended(f"user_administration:{actor.contractor_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    await session.refresh(actor, User.__table__.columns.keys())
    check_user_enabled(actor)
    if actor.role != Role.ADMIN:
        raise ForbiddenError(f"actor_id={actor.id} was demoted to role={actor.role}")


async def has_other_active_admin(session: AsyncSession, user: User) -> bool:
    """Return whether the contractor of `user` has an active administrator other than `user`."""
    other_admin_exists = exists().where(
        build_active_admin_filter(user.contractor_id), User.id != user.id
    )
    return bool(await session.scalar(select(other_admin_exists)))


async def is_last_administrator(session: AsyncSession, user: User) -> bool:
    is_active_admin = user.role == Role.ADMIN and user.status == UserStatus.ACTIVE
    return is_active_admin and not await has_other_active_admin(session, user)


async def check_not_last_administrator(
    session: AsyncSession, user: User, *, field: str | None = None
) -> None:
    """Call under lock_user_administration, before deactivating or demoting `user`."""
    if await is_last_administrator(session, user):
        raise BusinessRuleError(
            ErrorCode.LAST_ADMINISTRATOR,
            f"user id={user.id} is the last active administrator",
            field=field,
        )
