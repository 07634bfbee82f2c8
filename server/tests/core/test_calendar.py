import json
from datetime import date, timedelta
from decimal import Decimal
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from crewdesk.core.calendar import (
    get_week_end,
    get_week_start,
    list_working_dates,
    validate_date_range,
)
from crewdesk.core.errors import BusinessRuleError
from crewdesk.core.schemas import MAX_DATE, MIN_DATE
from crewdesk.vacation.day_count import count_vacation_days

# The app's tests read the same file.
WORKING_DAY_CASES = json.loads(
    Path(__file__).with_name("working_day_cases.json").read_text(), parse_float=Decimal
)

DATES = st.dates(MIN_DATE, MAX_DATE)
DURATIONS = st.integers(0, 365).map(lambda day_count: timedelta(days=day_count))
WEEKEND_DAYS = st.sets(st.integers(0, 6))

derandomized = settings(derandomize=True, deadline=None)


@pytest.mark.parametrize("case", WORKING_DAY_CASES, ids=lambda case: case["name"])
def test_vacation_days_match_the_shared_case(case):
    days = count_vacation_days(
        date.fromisoformat(case["startDate"]),
        date.fromisoformat(case["endDate"]),
        case["weekendDays"],
        set(map(date.fromisoformat, case["holidayDates"])),
        half_day=case["halfDay"],
    )

    assert days == case["expectedDays"]


@pytest.mark.parametrize(
    ("week_start_day", "expected_weekday"),
    [(0, "Sun"), (1, "Mon"), (2, "Tue"), (3, "Wed"), (4, "Thu"), (5, "Fri"), (6, "Sat")],
)
@derandomized
@given(day=DATES)
def test_week_starts_on_week_start_day(week_start_day, expected_weekday, day):
    week_start = get_week_start(day, week_start_day)

    assert week_start.strftime("%a") == expected_weekday


@pytest.mark.parametrize("week_start_day", range(7))
@derandomized
@given(day=DATES)
def test_week_contains_its_date(week_start_day, day):
    week_start = get_week_start(day, week_start_day)

    assert week_start <= day <= get_week_end(week_start)


@pytest.mark.parametrize("week_start_day", range(7))
@derandomized
@given(day=DATES)
def test_next_week_starts_the_day_after_week_end(week_start_day, day):
    next_day = get_week_end(get_week_start(day, week_start_day)) + timedelta(days=1)

    assert get_week_start(next_day, week_start_day) == next_day


@pytest.mark.parametrize("week_start_day", range(7))
@derandomized
@given(day=DATES, weekend_days=WEEKEND_DAYS)
def test_week_contains_each_working_weekday_once(week_start_day, day, weekend_days):
    week_start = get_week_start(day, week_start_day)

    working_dates = list_working_dates(week_start, get_week_end(week_start), weekend_days, [])

    weekdays = [int(working_date.strftime("%w")) for working_date in working_dates]
    assert sorted([*weekdays, *weekend_days]) == [0, 1, 2, 3, 4, 5, 6]


@derandomized
@given(split_date=DATES, before=DURATIONS, after=DURATIONS, weekend_days=WEEKEND_DAYS)
def test_splitting_a_range_preserves_its_working_dates(split_date, before, after, weekend_days):
    start_date, end_date = split_date - before, split_date + after

    first_part = list_working_dates(start_date, split_date, weekend_days, [])
    second_part = list_working_dates(split_date + timedelta(days=1), end_date, weekend_days, [])

    assert first_part + second_part == list_working_dates(start_date, end_date, weekend_days, [])


@derandomized
@given(start_date=DATES, duration=DURATIONS, offsets=st.sets(DURATIONS), weekend_days=WEEKEND_DAYS)
def test_holidays_remove_only_their_own_dates(start_date, duration, offsets, weekend_days):
    end_date = start_date + duration
    holiday_dates = {start_date + offset for offset in offsets}
    dates_without_holidays = list_working_dates(start_date, end_date, weekend_days, [])

    working_dates = list_working_dates(start_date, end_date, weekend_days, holiday_dates)

    assert set(working_dates) == set(dates_without_holidays) - holiday_dates


@pytest.mark.parametrize("end_date", [date(2028, 1, 1), date(2028, 12, 31)])
def test_date_range_accepts_1_to_366_days(end_date):
    validate_date_range(date(2028, 1, 1), end_date)


@pytest.mark.parametrize(
    ("end_date", "expected_code"),
    [(date(2027, 12, 31), "end_before_start"), (date(2029, 1, 1), "date_range_too_long")],
)
def test_date_range_rejects_reversed_or_longer_range(end_date, expected_code):
    with pytest.raises(BusinessRuleError) as error_info:
        validate_date_range(date(2028, 1, 1), end_date)

    assert error_info.value.code == expected_code
