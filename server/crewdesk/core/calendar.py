"""Calendar arithmetic. Weekday indexes count from 0 = Sunday, as in the API."""

from collections.abc import Collection
from datetime import date, timedelta

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import BusinessRuleError
from crewdesk.core.limits import MAX_DATE_RANGE_DAYS

DAYS_PER_WEEK = 7


def get_weekday_index(day: date) -> int:
    return day.isoweekday() % DAYS_PER_WEEK


def get_week_start(day: date, week_start_day: int) -> date:
    return day - timedelta(days=(get_weekday_index(day) - week_start_day) % DAYS_PER_WEEK)


def get_week_end(week_start: date) -> date:
    return week_start + timedelta(days=DAYS_PER_WEEK - 1)


def list_dates(start_date: date, end_date: date) -> list[date]:
    """Return every date from start_date to end_date inclusive."""
    day_count = (end_date - start_date).days + 1
    return [start_date + timedelta(days=offset) for offset in range(day_count)]


def list_working_dates(
    start_date: date,
    end_date: date,
    weekend_days: Collection[int],
    holiday_dates: Collection[date],
) -> list[date]:
    return [
        day
        for day in list_dates(start_date, end_date)
        if get_weekday_index(day) not in weekend_days and day not in holiday_dates
    ]


def validate_date_range(start_date: date, end_date: date, *, field: str = "endDate") -> None:
    """Raise an error on `field` if the range is reversed or exceeds MAX_DATE_RANGE_DAYS."""
    if end_date < start_date:
        raise BusinessRuleError(
            ErrorCode.END_BEFORE_START,
            f"{field}={end_date} is before start_date={start_date}",
            field=field,
        )
    if (end_date - start_date).days >= MAX_DATE_RANGE_DAYS:
        raise BusinessRuleError(
            ErrorCode.DATE_RANGE_TOO_LONG,
            f"range {start_date}..{end_date} exceeds {MAX_DATE_RANGE_DAYS} days",
            field=field,
            params={"max": MAX_DATE_RANGE_DAYS},
        )
