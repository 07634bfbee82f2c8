from datetime import date
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.calendar import get_week_end, get_week_start
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.core.validation import build_required_error
from crewdesk.requests.filters import build_period_filter
from crewdesk.requests.models import RESERVING_STATUSES, RequestType, ServiceRequest
from crewdesk.requests.payloads import OvertimePayload
from crewdesk.requests.schemas import OvertimeWeek
from crewdesk.sites.site_codes import resolve_site_code
from crewdesk.users.models import User

MIN_HOURS = Decimal("0.5")
MAX_HOURS = Decimal(12)
HOURS_STEP = Decimal("0.5")
MAX_AGE_DAYS = 30


async def apply_overtime_rules(session: AsyncSession, overtime: ServiceRequest) -> None:
    owner = overtime.owner
    payload = OvertimePayload.model_validate(overtime.payload)
    if payload.date is None or payload.hours is None or not payload.site_code:
        raise build_required_error(
            {"date": payload.date, "hours": payload.hours, "siteCode": payload.site_code}
        )
    # An unchanged date passed when it was first submitted, so a late return cannot invalidate it.
    if payload.date != overtime.start_date:
        check_date_age(payload.date, owner.contractor.today)
    check_hours(payload.hours)
    payload.site_code = await resolve_site_code(session, owner.contractor_id, payload.site_code)
    await check_weekly_cap(session, owner, payload.date, payload.hours)

    overtime.payload = payload.model_dump(mode="json")
    overtime.start_date = overtime.end_date = payload.date
    overtime.hours = payload.hours


def check_date_age(overtime_date: date, today: date) -> None:
    if (today - overtime_date).days > MAX_AGE_DAYS:
        raise BusinessRuleError(
            ErrorCode.OVERTIME_DATE_TOO_OLD,
            f"date={overtime_date} is more than {MAX_AGE_DAYS} days before today={today}",
            field="date",
            params={"max": MAX_AGE_DAYS},
        )


def check_hours(hours: Decimal) -> None:
    if hours < MIN_HOURS:
        raise BusinessRuleError(
            ErrorCode.TOO_SMALL,
            f"hours={hours} is below min_hours={MIN_HOURS}",
            field="hours",
            params={"min": MIN_HOURS},
        )
    if hours > MAX_HOURS:
        raise BusinessRuleError(
            ErrorCode.TOO_LARGE,
            f"hours={hours} exceeds max_hours={MAX_HOURS}",
            field="hours",
            params={"max": MAX_HOURS},
        )
    if hours % HOURS_STEP != 0:
        raise BusinessRuleError(
            ErrorCode.INVALID_STEP,
            f"hours={hours} is not a multiple of step={HOURS_STEP}",
            field="hours",
            params={"step": HOURS_STEP},
        )


async def get_overtime_week(session: AsyncSession, owner: User, day: date) -> OvertimeWeek:
    """Return the overtime that `owner` has reserved in the contractor week that contains `day`."""
    week_start = get_week_start(day, owner.contractor.week_start_day)
    week_end = get_week_end(week_start)
    reserved_hours = await session.scalar(
        select(func.sum(ServiceRequest.hours)).where(
            ServiceRequest.user_id == owner.id,
            build_period_filter(RequestType.OVERTIME, RESERVING_STATUSES, week_start, week_end),
        )
    )
    used_hours = reserved_hours or Decimal(0)
    cap_hours = owner.contractor.max_overtime_hours_per_week
    return OvertimeWeek(
        week_start=week_start,
        cap=cap_hours,
        used=used_hours,
        # The cap may have been lowered below the hours that are already reserved.
        available=max(cap_hours - used_hours, Decimal(0)),
    )


async def check_weekly_cap(session: AsyncSession, owner: User, day: date, hours: Decimal) -> None:
    week = await get_overtime_week(session, owner, day)
    if hours > week.available:
        raise BusinessRuleError(
            ErrorCode.WEEKLY_CAP_EXCEEDED,
            f"hours={hours} exceeds available_hours={week.available} in week {week.week_start}",
            field="hours",
            params={"cap": week.cap, "used": week.used, "available": week.available},
        )
