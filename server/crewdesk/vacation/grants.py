"""Grants a year's entitlement to all users of a contractor."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.audit.models import AuditEvent
from crewdesk.audit.recorder import record_audit_entry
from crewdesk.contractors.models import Contractor
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.users.models import User, UserStatus
from crewdesk.vacation import ledger
from crewdesk.vacation.schemas import GrantStatus


def get_next_year(contractor: Contractor) -> int:
    return contractor.today.year + 1


async def get_grant_status(session: AsyncSession, contractor: Contractor) -> GrantStatus:
    year = get_next_year(contractor)
    user_count = select(func.count(User.id)).where(
        User.contractor_id == contractor.id, User.status != UserStatus.DISABLED
    )
    is_granted = ledger.build_granted_filter(year)
    result = await session.execute(
        select(
            user_count.where(is_granted).label("granted_user_count"),
            user_count.where(~is_granted).label("remaining_user_count"),
        )
    )
    return GrantStatus(year=year, **result.one()._asdict())


async def grant_year(session: AsyncSession, contractor: Contractor, year: int) -> int:
    """Return the number of users who lacked the entitlement of `year`."""
    user_count = await ledger.grant_entitlements(session, User.contractor_id == contractor.id, year)
    if user_count:
        ledger.publish_balance_change(session, contractor.id, None)
    return user_count


async def grant_current_year(session: AsyncSession, contractor: Contractor) -> None:
    await grant_year(session, contractor, contractor.today.year)


async def grant_next_year(session: AsyncSession, actor: User, year: int) -> None:
    contractor = actor.contractor
    next_year = get_next_year(contractor)
    if year != next_year:
        raise BusinessRuleError(
            ErrorCode.INVALID_VALUE, f"year={year} is not next_year={next_year}", field="year"
        )
    if user_count := await grant_year(session, contractor, year):
        record_audit_entry(
            session,
            actor,
            AuditEvent.ENTITLEMENTS_GRANTED,
            contractor.name,
            after={"year": year, "userCount": user_count},
        )
