"""The visibility rule, and the row lock for checks that span one user's records."""

from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, literal, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.errors import NotFoundError
from crewdesk.delegations.models import Delegation
from crewdesk.users.models import Role, User


def select_represented_approver_ids(actor: User) -> CompoundSelect[UUID]:
    """Select the id of `actor` and of each approver who has delegated to `actor` for today."""
    today = actor.contractor.today
    return union_all(
        select(literal(actor.id)),
        select(Delegation.approver_id).where(
            Delegation.delegate_id == actor.id,
            Delegation.start_date <= today,
            Delegation.end_date >= today,
        ),
    )


def build_visibility_filter(actor: User) -> ColumnElement[bool]:
    """Match the users whose records `actor` can see."""
    if actor.role == Role.ADMIN:
        return User.contractor_id == actor.contractor_id
    if actor.role == Role.APPROVER:
        is_assigned = User.approver_id.in_(select_represented_approver_ids(actor))
        return or_(User.id == actor.id, is_assigned)
    return User.id == actor.id


async def get_visible_user(session: AsyncSession, actor: User, user_id: UUID | None) -> User:
    """Return the user with `user_id`, or `actor` when `user_id` is None."""
    if user_id is None or user_id == actor.id:
        return actor
    statement = select(User).where(User.id == user_id, build_visibility_filter(actor))
    user = await session.scalar(statement)
    if user is None:
        raise NotFoundError("user", user_id)
    return user


async def lock_user(session: AsyncSession, user: User) -> None:
    """Lock the row of `user` until commit and reload its columns."""
    # key_share selects FOR NO KEY UPDATE, which does not block inserts that reference the user.
    await session.refresh(user, User.__table__.columns.keys(), with_for_update={"key_share": True})


async def lock_users(session: AsyncSession, user_filter: ColumnElement[bool]) -> None:
    """Lock the matching rows in id order, so two overlapping calls cannot deadlock."""
    await session.execute(
        select(User.id).where(user_filter).order_by(User.id).with_for_update(key_share=True)
    )
