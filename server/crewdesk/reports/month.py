"""The calendar month that a report covers."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date
from typing import Annotated

from fastapi import Depends, Query

from crewdesk.auth.dependencies import CurrentAdmin
from crewdesk.contractors.working_days import get_holiday_dates
from crewdesk.core.calendar import get_week_start, list_dates, list_working_dates
from crewdesk.core.resources import DatabaseSession
from crewdesk.timesheets.weeks import get_current_week_start

MONTH_PATTERN = r"^20[0-9]{2}-(0[1-9]|1[0-2])$"


@dataclass(frozen=True)
class ReportMonth:
    start_date: date
    end_date: date
    dates: list[date]
    working_dates: list[date]
    # The start of each contractor week that overlaps the month.
    week_starts: list[date]
    # The first working date in a week that has not ended, and so is not due for submission.
    incomplete_from_date: date | None

    @property
    def label(self) -> str:
        name = f"{self.start_date:%B %Y}"
        if day := self.incomplete_from_date:
            return f"{name} (incomplete from {day.day} {day:%B})"
        return name


async def get_report_month(
    month: Annotated[str, Query(pattern=MONTH_PATTERN, description="YYYY-MM")],
    session: DatabaseSession,
    actor: CurrentAdmin,
) -> ReportMonth:
    contractor = actor.contractor
    start_date = date.fromisoformat(f"{month}-01")
    _, day_count = monthrange(start_date.year, start_date.month)
    end_date = start_date.replace(day=day_count)
    dates = list_dates(start_date, end_date)
    holiday_dates = await get_holiday_dates(session, contractor.id, start_date, end_date)
    working_dates = list_working_dates(start_date, end_date, contractor.weekend_days, holiday_dates)
    current_week_start = get_current_week_start(contractor)
    incomplete_dates = [day for day in working_dates if day >= current_week_start]
    return ReportMonth(
        start_date=start_date,
        end_date=end_date,
        dates=dates,
        working_dates=working_dates,
        week_starts=sorted({get_week_start(day, contractor.week_start_day) for day in dates}),
        incomplete_from_date=min(incomplete_dates, default=None),
    )


MonthQuery = Annotated[ReportMonth, Depends(get_report_month)]
