"""Counts what an administrator should see before deactivating a user."""

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.decisions.submitted_items import SUBMITTED_ITEMS
from crewdesk.requests.models import OPEN_STATUSES, ServiceRequest
from crewdesk.timesheets.models import Timesheet, TimesheetStatus
from crewdesk.users.models import User, UserStatus
from crewdesk.users.replacement import build_open_delegation_filter
from crewdesk.users.schemas import UserOpenItems

OPEN_TIMESHEET_STATUSES = (TimesheetStatus.SUBMITTED, TimesheetStatus.RETURNED)


def select_row_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()


async def count_open_items(session: AsyncSession, user: User) -> UserOpenItems:
    counts_by_name = {
        "open_request_count": select_row_count(
            ServiceRequest.user_id == user.id, ServiceRequest.status.in_(OPEN_STATUSES)
        ),
        "open_timesheet_count": select_row_count(
            Timesheet.user_id == user.id, Timesheet.status.in_(OPEN_TIMESHEET_STATUSES)
        ),
        "assigned_user_count": select_row_count(
            User.approver_id == user.id, User.status != UserStatus.DISABLED
        ),
        "pending_decision_count": select_row_count(SUBMITTED_ITEMS.c.approver_id == user.id),
        "delegation_count": select_row_count(build_open_delegation_filter(user)),
    }
    statement = select(*(count.label(name) for name, count in counts_by_name.items()))
    return UserOpenItems.model_validate((await session.execute(statement)).one())
