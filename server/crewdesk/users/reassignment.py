"""Keeps submitted requests and timesheets assigned to somebody who can decide them."""

from uuid import UUID

from sqlalchemy import ColumnElement, Update, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.decisions.models import DecidableItem
from crewdesk.decisions.service import select_active_approver_id
from crewdesk.decisions.submitted_items import (
    IS_SUBMITTED_REQUEST,
    IS_SUBMITTED_TIMESHEET,
    SUBMITTED_ITEMS,
)
from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.requests.models import ADMIN_DECIDED_TYPES, ServiceRequest
from crewdesk.timesheets.models import Timesheet
from crewdesk.users.access import lock_users
from crewdesk.users.administrators import build_active_admin_filter
from crewdesk.users.models import User


def build_reassignment(model: type[DecidableItem], owner_filter: ColumnElement[bool]) -> Update:
    """Set approver_id to the owner's active approver, or to NULL, wherever it differs."""
    active_approver_id = select_active_approver_id(User.approver_id)
    return (
        update(model)
        .where(
            model.user_id == User.id,
            owner_filter,
            model.approver_id.is_distinct_from(active_approver_id),
        )
        # The new version makes a concurrent decision by the former approver fail.
        .values(approver_id=active_approver_id, version=model.version + 1)
        .returning(model.id)
        .execution_options(synchronize_session=False)
    )


async def reassign_submitted_items(
    session: AsyncSession, contractor_id: UUID, user_filter: ColumnElement[bool]
) -> None:
    """Move the matching users' submitted items to their active approver or the administrators."""
    owner_filter = user_filter & (User.contractor_id == contractor_id)
    # Waits for submissions in progress, which may still assign the former approver.
    await lock_users(session, owner_filter)
    statements_by_resource = {
        ResourceName.REQUEST: build_reassignment(ServiceRequest, owner_filter).where(
            IS_SUBMITTED_REQUEST, ServiceRequest.type.not_in(ADMIN_DECIDED_TYPES)
        ),
        ResourceName.TIMESHEET: build_reassignment(Timesheet, owner_filter).where(
            IS_SUBMITTED_TIMESHEET
        ),
    }
    for resource, statement in statements_by_resource.items():
        moved_ids = await session.scalars(statement)
        if moved_ids.first():
            publish_change(session, resource, None, contractor_id=contractor_id)


async def check_items_have_decider(session: AsyncSession, contractor_id: UUID) -> None:
    """Refuse a change that leaves the only active administrator to decide their own items."""
    statement = select(User).where(build_active_admin_filter(contractor_id)).limit(2)
    admins = (await session.scalars(statement)).all()
    if len(admins) != 1:
        return
    admin = admins[0]
    item_count = await session.scalar(
        select(func.count()).where(
            SUBMITTED_ITEMS.c.user_id == admin.id, SUBMITTED_ITEMS.c.approver_id.is_(None)
        )
    )
    if item_count:
        raise BusinessRuleError(
            ErrorCode.ITEMS_WITHOUT_DECIDER,
            f"item_count={item_count} submitted items of user_id={admin.id} would have no decider",
            params={"userId": admin.id, "fullName": admin.full_name, "count": item_count},
        )
