"""Determines who decides a request or a timesheet."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    ScalarSelect,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    exists,
    or_,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.decisions.models import DecidableItem
from crewdesk.users.access import build_represented_filter
from crewdesk.users.administrators import has_other_active_admin
from crewdesk.users.models import Role, User, UserStatus
from crewdesk.users.service import find_approver

# Named parameters let the inbox build its statement once for each role.
ACTOR_ID = bindparam("actor_id", type_=Uuid())
CONTRACTOR_ID = bindparam("actor_contractor_id", type_=Uuid())
TODAY = bindparam("today", type_=Date())

Approver = aliased(User, name="approver")


def build_decider_filter(role: Role, model: type[DecidableItem]) -> ColumnElement[bool]:
    """Match the items of `model`, in any status, that are assigned to an actor for a decision.

    Execute the statement with build_decider_parameters.
    """
    is_assigned = build_represented_filter(model.approver_id, ACTOR_ID, TODAY)
    if role == Role.ADMIN:
        is_for_admins = and_(model.approver_id.is_(None), model.contractor_id == CONTRACTOR_ID)
        is_assigned = or_(is_assigned, is_for_admins)
    return and_(is_assigned, model.user_id != ACTOR_ID)


def build_decider_parameters(actor: User) -> dict[str, object]:
    return {
        ACTOR_ID.key: actor.id,
        CONTRACTOR_ID.key: actor.contractor_id,
        TODAY.key: actor.contractor.today,
    }


async def is_decider(session: AsyncSession, actor: User, item: DecidableItem) -> bool:
    if actor.role == Role.EMPLOYEE:
        return False
    model = type(item)
    statement = select(exists().where(model.id == item.id, build_decider_filter(actor.role, model)))
    return bool(await session.scalar(statement, build_decider_parameters(actor)))


def select_active_approver_id(
    approver_id: UUID | SQLColumnExpression[UUID | None] | None,
) -> ScalarSelect[UUID]:
    """Select `approver_id` if that user is active, and NULL otherwise."""
    return (
        select(Approver.id)
        .where(Approver.id == approver_id, Approver.status == UserStatus.ACTIVE)
        .correlate_except(Approver)
        .scalar_subquery()
    )


async def find_active_approver(session: AsyncSession, owner: User) -> User | None:
    approver = await find_approver(session, owner)
    return approver if approver and approver.status == UserStatus.ACTIVE else None


async def assign_approver(
    session: AsyncSession, item: DecidableItem, *, is_for_admins: bool = False
) -> None:
    """Assign `item` to its owner's active approver, or else to the administrators."""
    item.approver = None if is_for_admins else await find_active_approver(session, item.owner)
    if item.approver:
        return
    if not await has_other_active_admin(session, item.owner):
        raise BusinessRuleError(
            ErrorCode.NO_DECIDER,
            f"user_id={item.user_id} has no active approver and no other active administrator",
        )
