from decimal import Decimal

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.requests.models import LeaveType, RequestStatus, ServiceRequest
from crewdesk.users.models import User
from crewdesk.vacation.models import LedgerEntry, LedgerKind
from crewdesk.vacation.schemas import VacationBalance


def sum_ledger_days(*conditions: ColumnElement[bool]) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(LedgerEntry.days).filter(*conditions), 0)


IS_PAST_YEAR = LedgerEntry.year < bindparam("current_year")
PENDING_DAYS = select(func.coalesce(func.sum(ServiceRequest.days), 0)).where(
    ServiceRequest.user_id == bindparam("user_id"),
    ServiceRequest.status == RequestStatus.SUBMITTED,
    ServiceRequest.leave_type == LeaveType.ANNUAL,
)
# One statement reads one snapshot, so a concurrent approval is never counted twice or missed.
BALANCE_STATEMENT = select(
    sum_ledger_days(~IS_PAST_YEAR, LedgerEntry.kind == LedgerKind.ENTITLEMENT).label("entitlement"),
    sum_ledger_days(IS_PAST_YEAR).label("carried_over"),
    sum_ledger_days(~IS_PAST_YEAR, LedgerEntry.kind == LedgerKind.ADJUSTMENT).label("adjustments"),
    (-sum_ledger_days(~IS_PAST_YEAR, LedgerEntry.kind == LedgerKind.TAKEN)).label("taken"),
    PENDING_DAYS.label("pending"),
).where(LedgerEntry.user_id == bindparam("user_id"))


async def get_vacation_balance(session: AsyncSession, user: User) -> VacationBalance:
    parameters = {"user_id": user.id, "current_year": user.contractor.today.year}
    row = (await session.execute(BALANCE_STATEMENT, parameters)).one()
    available = row.entitlement + row.carried_over + row.adjustments - row.taken - row.pending
    return VacationBalance(**row._asdict(), available=available)
