"""The visibility rule, and the row lock for checks that span one user's records."""

from datetime import date
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    any_,
    func,
    literal,
    or_,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.models import Contractor
from crewdesk.core.errors import NotFoundError
from crewdesk.delegations.models import Delegation
from crewdesk.users.models import Role, User


def build_current_delegation_filter(today: date | ColumnElement[date]) -> ColumnElement[bool]:
    return and_(Delegation.start_date <= today, Delegation.end_date >= today)


def build_represented_filter(
    approver_id: SQLColumnExpression[UUID | None],
    actor_id: ColumnElement[UUID],
    today: date | ColumnElement[date],
) -> ColumnElement[bool]:
    """Match if `approver_id` is the actor or has delegated to the actor for `today`."""
    approver_ids = union_all(
        select(actor_id),
        select(Delegation.approver_id).where(
            Delegation.delegate_id == actor_id, build_current_delegation_filter(today)
        ),
    )
    # Inside an OR, PostgreSQL uses an index for ANY(array) but not for IN (subquery).
    return approver_id == any_(func.array(approver_ids.scalar_subquery()))


def build_role_visibility_filter(
    role: Role, actor_id: ColumnElement[UUID], contractor: Contractor
) -> ColumnElement[bool]:
    """The visibility rule. `actor_id` is a column when one statement covers many actors."""
    if role == Role.ADMIN:
        return User.contractor_id == contractor.id
    if role == Role.APPROVER:
        is_assigned = build_represented_filter(User.approver_id, actor_id, contractor.today)
        return or_(User.id == actor_id, is_assigned)
    return User.id == actor_id


def build_visibility_filter(actor: User) -> ColumnElement[bool]:
    """Match the users whose records `actor` can see."""
    return build_role_visibility_filter(actor.role, literal(actor.id), actor.contractor)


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
