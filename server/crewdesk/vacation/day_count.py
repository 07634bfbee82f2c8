from collections.abc import Collection
from datetime import date
from decimal import Decimal

from crewdesk.core.calendar import list_working_dates

HALF_DAY = Decimal("0.5")


def count_vacation_days(
    start_date: date,
    end_date: date,
    weekend_days: Collection[int],
    holiday_dates: Collection[date],
    *,
    half_day: bool,
) -> Decimal:
    day_count = len(list_working_dates(start_date, end_date, weekend_days, holiday_dates))
    return day_count * HALF_DAY if half_day else Decimal(day_count)
