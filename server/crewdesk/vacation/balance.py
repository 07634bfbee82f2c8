from decimal import Decimal

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.database import sum_values
from crewdesk.requests.models import LeaveType, RequestStatus, ServiceRequest
from crewdesk.users.models import User
from crewdesk.vacation.models import LedgerEntry, LedgerKind
from crewdesk.vacation.schemas import VacationBalance

IS_PAST_YEAR = LedgerEntry.year < bindparam("current_year")


def sum_current_days(kind: LedgerKind) -> ColumnElement[Decimal]:
    """Sum the ledger entries of `kind` in the current and later years."""
    return sum_values(LedgerEntry.days, ~IS_PAST_YEAR, LedgerEntry.kind == kind)


PENDING_DAYS = select(func.coalesce(func.sum(ServiceRequest.days), 0)).where(
    ServiceRequest.user_id == bindparam("user_id"),
    ServiceRequest.status == RequestStatus.SUBMITTED,
    ServiceRequest.leave_type == LeaveType.ANNUAL,
)
# One statement reads one snapshot, so a concurrent approval is never counted twice or missed.
BALANCE_STATEMENT = select(
    sum_current_days(LedgerKind.ENTITLEMENT).label("entitlement"),
    sum_values(LedgerEntry.days, IS_PAST_YEAR).label("carried_over"),
    sum_current_days(LedgerKind.ADJUSTMENT).label("adjustments"),
    (-sum_current_days(LedgerKind.TAKEN)).label("taken"),
    PENDING_DAYS.label("pending"),
).where(LedgerEntry.user_id == bindparam("user_id"))


async def get_vacation_balance(session: AsyncSession, user: User) -> VacationBalance:
    parameters = {"user_id": user.id, "current_year": user.contractor.today.year}
    row = (await session.execute(BALANCE_STATEMENT, parameters)).one()
    available = row.entitlement + row.carried_over + row.adjustments - row.taken - row.pending
    return VacationBalance(**row._asdict(), available=available)
