"""Determines who decides a request or a timesheet."""

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.decisions.models import DecidableItem
from crewdesk.users.access import select_represented_approver_ids
from crewdesk.users.models import Role, User, UserStatus


def build_decider_filter(actor: User, model: type[DecidableItem]) -> ColumnElement[bool]:
    """Match the items of `model`, in any status, that are assigned to `actor` for a decision."""
    is_assigned: ColumnElement[bool] = model.approver_id.in_(select_represented_approver_ids(actor))
    if actor.role == Role.ADMIN:
        is_for_admins = and_(
            model.approver_id.is_(None), model.contractor_id == actor.contractor_id
        )
        is_assigned = or_(is_assigned, is_for_admins)
    return and_(is_assigned, model.user_id != actor.id)


async def is_decider(session: AsyncSession, actor: User, item: DecidableItem) -> bool:
    if actor.role == Role.EMPLOYEE:
        return False
    model = type(item)
    statement = select(exists().where(model.id == item.id, build_decider_filter(actor, model)))
    return bool(await session.scalar(statement))


async def find_active_approver(session: AsyncSession, owner: User) -> User | None:
    approver = await session.get(User, owner.approver_id) if owner.approver_id else None
    return approver if approver and approver.status == UserStatus.ACTIVE else None


async def assign_approver(
    session: AsyncSession, item: DecidableItem, *, is_for_admins: bool = False
) -> None:
    """Assign `item` to its owner's active approver, or else to the administrators."""
    item.approver = None if is_for_admins else await find_active_approver(session, item.owner)
    if item.approver:
        return
    other_admin_exists = exists().where(
        User.contractor_id == item.contractor_id,
        User.role == Role.ADMIN,
        User.status == UserStatus.ACTIVE,
        User.id != item.user_id,
    )
    if not await session.scalar(select(other_admin_exists)):
        raise BusinessRuleError(
            ErrorCode.NO_DECIDER,
            f"user_id={item.user_id} has no active approver and no other active administrator",
        )
