"""Converts the relative dates of the sample data, and runs each step at its own time.

A `day` is an offset from the Sunday of the current week, so it is always the same weekday.
"""

from collections.abc import Awaitable, Callable, Iterable
from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

import time_machine

from crewdesk.contractors.models import FRIDAY, SATURDAY
from crewdesk.core.calendar import get_week_start, get_weekday_index
from crewdesk.core.clock import get_current_time
from crewdesk.holidays.public_holidays import get_public_holidays

TIME_ZONE = ZoneInfo("Asia/Riyadh")
COUNTRY_CODE = "SA"
FIRST_DAY = -91
LAST_DAY = 91

RelativeTime = tuple[int, str] | timedelta
"""A day with its "HH:MM", or an age. The current week needs an age, as it may have just begun."""


class Step(NamedTuple):
    time: RelativeTime
    run: Callable[[], Awaitable[object]]


class Timeline:
    def __init__(self) -> None:
        self.end_time = get_current_time().astimezone(TIME_ZONE)
        self.today = self.end_time.date()
        self.week_start = get_week_start(self.today, week_start_day=0)
        self.years = range(self.get_date(FIRST_DAY).year, self.get_date(LAST_DAY).year + 1)
        self.holiday_dates = {
            holiday_date
            for year in self.years
            for holiday_date in get_public_holidays(COUNTRY_CODE, year, "en")
        }

    def get_date(self, day: int) -> date:
        return self.week_start + timedelta(days=day)

    def get_day(self, calendar_date: date) -> int:
        return (calendar_date - self.week_start).days

    def format_day(self, day: int) -> str:
        return self.get_date(day).isoformat()

    def is_working_day(self, day: int) -> bool:
        calendar_date = self.get_date(day)
        is_weekend = get_weekday_index(calendar_date) in (FRIDAY, SATURDAY)
        return not is_weekend and calendar_date not in self.holiday_dates

    def resolve_time(self, relative_time: RelativeTime) -> datetime:
        if isinstance(relative_time, timedelta):
            return self.end_time - relative_time
        day, clock_time = relative_time
        return datetime.combine(self.get_date(day), time.fromisoformat(clock_time), TIME_ZONE)

    async def run_steps(self, steps: Iterable[Step]) -> None:
        """Run `steps` in time order. Steps with equal times keep their order."""
        with time_machine.travel(0) as clock:
            for step in sorted(steps, key=lambda step: self.resolve_time(step.time)):
                step_time = self.resolve_time(step.time)
                if step_time > self.end_time:
                    raise ValueError(f"step_time={step_time} is after end_time={self.end_time}")
                clock.move_to(max(step_time, get_current_time()).timestamp())
                await step.run()
