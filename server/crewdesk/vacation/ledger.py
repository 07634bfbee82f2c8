"""Appends entries to the vacation ledger."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.events.publisher import ResourceName, publish_change
from crewdesk.requests.models import LeaveType, ServiceRequest
from crewdesk.users.models import User, UserStatus
from crewdesk.vacation.models import LedgerEntry, LedgerKind


def publish_balance_change(
    session: AsyncSession, contractor_id: UUID, user_id: UUID | None
) -> None:
    """`user_id` is None when the balances of many users changed."""
    publish_change(
        session, ResourceName.VACATION, None, contractor_id=contractor_id, owner_id=user_id
    )


def build_granted_filter(year: int) -> ColumnElement[bool]:
    """Match the users who hold the entitlement of `year`."""
    return exists().where(
        LedgerEntry.user_id == User.id,
        LedgerEntry.year == year,
        LedgerEntry.kind == LedgerKind.ENTITLEMENT,
    )


async def grant_entitlements(
    session: AsyncSession, user_filter: ColumnElement[bool], year: int
) -> int:
    """Grant `year` to each matching, enabled user who lacks it. Return the number of grants."""
    grants = select(
        func.gen_random_uuid(),
        User.id,
        literal(year),
        literal(LedgerKind.ENTITLEMENT.value),
        User.yearly_entitlement,
    ).where(user_filter, User.status != UserStatus.DISABLED, ~build_granted_filter(year))
    granted_ids = await session.scalars(
        insert(LedgerEntry)
        # Concurrent grants insert in the same order, so they cannot deadlock on the unique index.
        .from_select(["id", "user_id", "year", "kind", "days"], grants.order_by(User.id))
        .on_conflict_do_nothing()
        .returning(LedgerEntry.id)
    )
    return len(granted_ids.all())


def append_linked_entry(
    session: AsyncSession,
    vacation: ServiceRequest,
    actor: User,
    *,
    kind: LedgerKind,
    days: Decimal,
    reason: str | None = None,
) -> None:
    """Append an entry in the year in which the submitted `vacation` starts."""
    if vacation.start_date is None:
        raise ValueError(f"request id={vacation.id} has no start_date")
    session.add(
        LedgerEntry(
            user_id=vacation.user_id,
            year=vacation.start_date.year,
            kind=kind,
            days=days,
            request_id=vacation.id,
            reason=reason,
            actor_id=actor.id,
        )
    )
    publish_balance_change(session, vacation.contractor_id, vacation.user_id)


def record_taken_days(session: AsyncSession, service_request: ServiceRequest, actor: User) -> None:
    """Deduct the days of approved annual leave. Any other request leaves the ledger unchanged."""
    if service_request.leave_type == LeaveType.ANNUAL and service_request.days:
        append_linked_entry(
            session, service_request, actor, kind=LedgerKind.TAKEN, days=-service_request.days
        )


async def refund_taken_days(
    session: AsyncSession, vacation: ServiceRequest, actor: User, *, reason: str
) -> None:
    net_days = await session.scalar(
        select(func.sum(LedgerEntry.days)).where(LedgerEntry.request_id == vacation.id)
    )
    if net_days:
        append_linked_entry(
            session, vacation, actor, kind=LedgerKind.ADJUSTMENT, days=-net_days, reason=reason
        )
