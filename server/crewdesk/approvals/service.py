"""Reads the submitted requests and timesheets that wait for an actor's decision."""

from functools import cache
from typing import Any

from sqlalchemy import CompoundSelect, Row, case, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.approvals.schemas import ApprovalCounts, ApprovalItem, ApprovalKind, ApprovalType
from crewdesk.core.database import inline_constant
from crewdesk.core.pagination import KeysetQuery, Page, PageParams
from crewdesk.decisions.service import build_decider_filter, build_decider_parameters
from crewdesk.decisions.submitted_items import IS_SUBMITTED_REQUEST, IS_SUBMITTED_TIMESHEET
from crewdesk.requests.models import ServiceRequest
from crewdesk.requests.payloads import parse_payload
from crewdesk.timesheets.flags import TIMESHEET_FLAGS
from crewdesk.timesheets.models import Timesheet
from crewdesk.users.fields import UserReference
from crewdesk.users.models import Role, User


def select_pending_items(role: Role) -> CompoundSelect[*tuple[Any, ...]]:
    timesheets = select(
        Timesheet.id,
        Timesheet.user_id,
        Timesheet.version,
        Timesheet.submitted_at,
        inline_constant(ApprovalType.TIMESHEET).label("type"),
    ).where(IS_SUBMITTED_TIMESHEET)
    service_requests = select(
        ServiceRequest.id,
        ServiceRequest.user_id,
        ServiceRequest.version,
        ServiceRequest.submitted_at,
        ServiceRequest.type,
    ).where(IS_SUBMITTED_REQUEST)
    return union_all(
        timesheets.where(build_decider_filter(role, Timesheet)),
        service_requests.where(build_decider_filter(role, ServiceRequest)),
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


@cache
def build_inbox_query(role: Role, item_type: ApprovalType | None) -> KeysetQuery[ApprovalItem]:
    """Memoized, because building this statement takes about as long as running it."""
    # Sorted ahead of the joins, so PostgreSQL stops joining when the page is full. OFFSET 0 keeps
    # the type filter outside the union, where it would select an index over the whole history.
    items = select_pending_items(role).order_by("submitted_at", "id").offset(0).subquery()
    statement = (
        select(
            items,
            User.full_name,
            User.employee_number,
            ServiceRequest.number,
            ServiceRequest.payload,
            Timesheet.week_start,
            Timesheet.total_hours,
            case((Timesheet.id.is_not(None), TIMESHEET_FLAGS)).label("flags"),
        )
        .join_from(items, User, User.id == items.c.user_id)
        .outerjoin(ServiceRequest, ServiceRequest.id == items.c.id)
        .outerjoin(Timesheet, Timesheet.id == items.c.id)
    )
    if item_type:
        statement = statement.where(items.c.type == inline_constant(item_type))
    return KeysetQuery(statement, [items.c.submitted_at, items.c.id], build_approval_item)


async def list_pending_items(
    session: AsyncSession, actor: User, page: PageParams, item_type: ApprovalType | None
) -> Page[ApprovalItem]:
    query = build_inbox_query(actor.role, item_type)
    return await query.fetch_page(session, page, **build_decider_parameters(actor))


async def count_pending_items(session: AsyncSession, actor: User) -> ApprovalCounts:
    items = select_pending_items(actor.role).subquery()
    statement = select(
        items.c.type,
        func.count().label("item_count"),
        func.min(items.c.submitted_at).label("oldest_submitted_at"),
    ).group_by(items.c.type)
    rows = (await session.execute(statement, build_decider_parameters(actor))).all()
    counts_by_type = dict.fromkeys(ApprovalType, 0)
    counts_by_type.update({row.type: row.item_count for row in rows})
    return ApprovalCounts(
        total=sum(counts_by_type.values()),
        by_type=counts_by_type,
        oldest_submitted_at=min((row.oldest_submitted_at for row in rows), default=None),
    )
