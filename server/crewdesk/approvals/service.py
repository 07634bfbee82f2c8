"""Reads the submitted requests and timesheets that wait for an actor's decision."""

from typing import Any

from sqlalchemy import CompoundSelect, Row, case, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.approvals.schemas import ApprovalCounts, ApprovalItem, ApprovalKind, ApprovalType
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.decisions.service import build_decider_filter
from crewdesk.requests.models import RequestStatus, ServiceRequest
from crewdesk.requests.payloads import parse_payload
from crewdesk.timesheets.flags import TIMESHEET_FLAGS
from crewdesk.timesheets.models import Timesheet, TimesheetStatus
from crewdesk.users.fields import UserReference
from crewdesk.users.models import User

# The parts that do not depend on the actor are built once, because the inbox is read so often.
SUBMITTED_TIMESHEETS = select(
    Timesheet.id,
    Timesheet.user_id,
    Timesheet.version,
    Timesheet.submitted_at,
    literal(ApprovalType.TIMESHEET.value).label("type"),
).where(Timesheet.status == TimesheetStatus.SUBMITTED)

SUBMITTED_REQUESTS = select(
    ServiceRequest.id,
    ServiceRequest.user_id,
    ServiceRequest.version,
    ServiceRequest.submitted_at,
    ServiceRequest.type,
).where(ServiceRequest.status == RequestStatus.SUBMITTED)

ITEM_DETAILS = select(
    User.full_name,
    User.employee_number,
    ServiceRequest.number,
    ServiceRequest.payload,
    Timesheet.week_start,
    Timesheet.total_hours,
    case((Timesheet.id.is_not(None), TIMESHEET_FLAGS)).label("flags"),
)


def select_pending_items(actor: User) -> CompoundSelect[*tuple[Any, ...]]:
    return union_all(
        SUBMITTED_TIMESHEETS.where(build_decider_filter(actor, Timesheet)),
        SUBMITTED_REQUESTS.where(build_decider_filter(actor, ServiceRequest)),
    )


def build_approval_item(row: Row[*tuple[Any, ...]]) -> ApprovalItem:
    is_timesheet = row.type == ApprovalType.TIMESHEET
    return ApprovalItem(
        kind=ApprovalKind.TIMESHEET if is_timesheet else ApprovalKind.REQUEST,
        id=row.id,
        type=row.type,
        version=row.version,
        owner=UserReference(
            id=row.user_id, full_name=row.full_name, employee_number=row.employee_number
        ),
        submitted_at=row.submitted_at,
        number=row.number,
        payload=None if is_timesheet else parse_payload(row.type, row.payload),
        week_start=row.week_start,
        total_hours=row.total_hours,
        flags=row.flags or [],
    )


async def list_pending_items(
    session: AsyncSession, actor: User, page: PageParams, item_type: ApprovalType | None
) -> Page[ApprovalItem]:
    # Sorted ahead of the joins, so PostgreSQL stops joining when the page is full.
    items = select_pending_items(actor).order_by("submitted_at", "id").subquery()
    statement = (
        ITEM_DETAILS.add_columns(items)
        .join_from(items, User, User.id == items.c.user_id)
        .outerjoin(ServiceRequest, ServiceRequest.id == items.c.id)
        .outerjoin(Timesheet, Timesheet.id == items.c.id)
    )
    if item_type:
        statement = statement.where(items.c.type == item_type)
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[items.c.submitted_at, items.c.id],
        build_item=build_approval_item,
    )


async def count_pending_items(session: AsyncSession, actor: User) -> ApprovalCounts:
    items = select_pending_items(actor).subquery()
    statement = select(
        items.c.type,
        func.count().label("item_count"),
        func.min(items.c.submitted_at).label("oldest_submitted_at"),
    ).group_by(items.c.type)
    rows = (await session.execute(statement)).all()
    counts_by_type = dict.fromkeys(ApprovalType, 0)
    counts_by_type.update({row.type: row.item_count for row in rows})
    return ApprovalCounts(
        total=sum(counts_by_type.values()),
        by_type=counts_by_type,
        oldest_submitted_at=min((row.oldest_submitted_at for row in rows), default=None),
    )
