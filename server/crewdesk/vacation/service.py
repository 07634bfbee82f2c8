"""Lists a user's ledger and appends manual adjustments."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEvent
from crewdesk.audit.recorder import record_audit_entry
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import ConflictError
from crewdesk.core.idempotency import find_created_record
from crewdesk.core.pagination import Page, PageParams, fetch_page
from crewdesk.requests.models import ServiceRequest
from crewdesk.users.access import get_visible_user, lock_user
from crewdesk.users.models import User
from crewdesk.vacation.balance import get_vacation_balance
from crewdesk.vacation.ledger import publish_balance_change
from crewdesk.vacation.models import LedgerEntry, LedgerKind
from crewdesk.vacation.schemas import AdjustmentBody, AdjustmentType, LedgerEntrySummary


def get_adjustment_type(entry: LedgerEntry) -> AdjustmentType | None:
    if entry.kind != LedgerKind.ADJUSTMENT:
        return None
    # A manual adjustment and a cancellation require a reason; an import and a recount have none.
    if entry.request_id is None:
        return AdjustmentType.MANUAL if entry.reason else AdjustmentType.OPENING_BALANCE
    return AdjustmentType.CANCELLATION if entry.reason else AdjustmentType.RECOUNT


def build_entry_summary(entry: LedgerEntry, vacation: ServiceRequest | None) -> LedgerEntrySummary:
    return LedgerEntrySummary(
        id=entry.id,
        user_id=entry.user_id,
        year=entry.year,
        kind=entry.kind,
        adjustment_type=get_adjustment_type(entry),
        days=entry.days,
        reason=entry.reason,
        request_id=entry.request_id,
        request=vacation,
        created_at=entry.created_at,
    )


async def list_ledger_entries(
    session: AsyncSession, user: User, page: PageParams
) -> Page[LedgerEntrySummary]:
    statement = (
        select(LedgerEntry, ServiceRequest)
        .outerjoin(ServiceRequest, ServiceRequest.id == LedgerEntry.request_id)
        .where(LedgerEntry.user_id == user.id)
    )
    return await fetch_page(
        session,
        statement,
        page,
        sort_columns=[LedgerEntry.created_at, LedgerEntry.id],
        descending=True,
        build_item=lambda row: build_entry_summary(row.LedgerEntry, row.ServiceRequest),
    )


async def adjust_balance(session: AsyncSession, actor: User, body: AdjustmentBody) -> LedgerEntry:
    user = await get_visible_user(session, actor, body.user_id)
    await lock_user(session, user)
    entry = await find_created_record(
        session, LedgerEntry, body.id, scope_filter=LedgerEntry.user_id == user.id
    )
    if entry and entry.days != body.days:
        raise ConflictError(
            ErrorCode.VERSION_CONFLICT, f"adjustment id={body.id} exists with days={entry.days}"
        )
    if entry:
        return entry

    balance = await get_vacation_balance(session, user)
    entry = LedgerEntry(
        id=body.id,
        user_id=user.id,
        year=actor.contractor.today.year,
        kind=LedgerKind.ADJUSTMENT,
        days=body.days,
        reason=body.reason,
        actor_id=actor.id,
    )
    session.add(entry)
    record_audit_entry(
        session,
        actor,
        AuditEvent.BALANCE_ADJUSTED,
        user.full_name,
        before={"availableDays": balance.available},
        after={"availableDays": balance.available + body.days, "reason": body.reason},
    )
    publish_balance_change(session, user.contractor_id, user.id)
    await session.flush()
    return entry
