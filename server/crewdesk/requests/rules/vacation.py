from datetime import date
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.contractors.working_days import get_holiday_dates
from crewdesk.core.calendar import validate_date_range
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.core.validation import build_required_error
from crewdesk.requests.filters import build_period_filter
from crewdesk.requests.models import RESERVING_STATUSES, LeaveType, RequestType, ServiceRequest
from crewdesk.requests.payloads import VacationPayload
from crewdesk.users.models import User
from crewdesk.vacation.balance import get_vacation_balance
from crewdesk.vacation.day_count import count_vacation_days


async def apply_vacation_rules(session: AsyncSession, vacation: ServiceRequest) -> None:
    owner = vacation.owner
    payload = VacationPayload.model_validate(vacation.payload)
    start_date, end_date = payload.start_date, payload.end_date
    if start_date is None or end_date is None:
        raise build_required_error({"startDate": start_date, "endDate": end_date})
    validate_date_range(start_date, end_date)

    days = await count_requested_days(session, owner, start_date, end_date, payload.half_day)
    await check_no_overlap(session, owner, start_date, end_date)
    if payload.leave_type == LeaveType.ANNUAL:
        await check_balance(session, owner, days)

    payload.days = days
    vacation.payload = payload.model_dump(mode="json")
    vacation.start_date, vacation.end_date = start_date, end_date
    vacation.days = days
    vacation.leave_type = payload.leave_type


async def count_requested_days(
    session: AsyncSession, owner: User, start_date: date, end_date: date, half_day: bool
) -> Decimal:
    if half_day and start_date != end_date:
        raise BusinessRuleError(
            ErrorCode.HALF_DAY_REQUIRES_SINGLE_DATE,
            f"halfDay requires startDate={start_date} to equal endDate={end_date}",
            field="halfDay",
        )
    holiday_dates = await get_holiday_dates(session, owner.contractor_id, start_date, end_date)
    days = count_vacation_days(
        start_date, end_date, owner.contractor.weekend_days, holiday_dates, half_day=half_day
    )
    if days == 0:
        raise BusinessRuleError(
            ErrorCode.NO_WORKING_DAYS,
            f"range {start_date}..{end_date} contains no working day",
            field="endDate",
        )
    return days


async def check_no_overlap(
    session: AsyncSession, owner: User, start_date: date, end_date: date
) -> None:
    overlapping_vacation = await session.scalar(
        select(ServiceRequest)
        .where(
            ServiceRequest.user_id == owner.id,
            build_period_filter(RequestType.VACATION, RESERVING_STATUSES, start_date, end_date),
        )
        .limit(1)
    )
    if overlapping_vacation:
        raise BusinessRuleError(
            ErrorCode.VACATION_OVERLAP,
            f"range {start_date}..{end_date} overlaps request id={overlapping_vacation.id}",
            field="startDate",
            params={"requestId": overlapping_vacation.id, "number": overlapping_vacation.number},
        )


async def check_balance(session: AsyncSession, owner: User, days: Decimal) -> None:
    balance = await get_vacation_balance(session, owner)
    if days > balance.available:
        raise BusinessRuleError(
            ErrorCode.INSUFFICIENT_BALANCE,
            f"days={days} exceeds available_days={balance.available}",
            field="endDate",
            params={"days": days, "available": balance.available},
        )
