from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from crewdesk.core.calendar import DAYS_PER_WEEK, get_week_end
from crewdesk.core.schemas import (
    ApiModel,
    CalendarDate,
    FreeText,
    JsonDecimal,
    ShortText,
    Version,
    validate_date_bounds,
)
from crewdesk.decisions.models import Action
from crewdesk.decisions.schemas import HistoryEntry
from crewdesk.requests.models import LeaveType
from crewdesk.timesheets.models import TimesheetStatus
from crewdesk.users.fields import UserReference

MAX_DAILY_HOURS = 24
HOURS_DECIMAL_PLACES = 2

DailyHours = Annotated[
    JsonDecimal, Field(ge=0, le=MAX_DAILY_HOURS, decimal_places=HOURS_DECIMAL_PLACES)
]


class TimesheetFlag(StrEnum):
    HOURS_ON_LEAVE = auto()
    OVERTIME_MISMATCH = auto()


class TimesheetEntry(ApiModel):
    date: CalendarDate
    regular_hours: DailyHours = Decimal(0)
    overtime_reference_hours: DailyHours = Decimal(0)
    site_code: ShortText = ""
    note: FreeText = ""

    @property
    def worked_hours(self) -> Decimal:
        return self.regular_hours + self.overtime_reference_hours


class TimesheetSaveBody(ApiModel):
    week_start: CalendarDate
    entries: list[TimesheetEntry] = Field(
        max_length=DAYS_PER_WEEK, description="An omitted date is stored with no hours."
    )
    version: Version | None = Field(default=None, description="Null for a new week.")

    @field_validator("week_start")
    @classmethod
    def validate_week_end_bounds(cls, week_start: date) -> date:
        validate_date_bounds(get_week_end(week_start))
        return week_start


class TimesheetSummary(ApiModel):
    id: UUID
    user_id: UUID
    approver_id: UUID | None
    week_start: date
    status: TimesheetStatus
    entries: list[TimesheetEntry] = Field(description="Seven entries in date order.")
    total_hours: JsonDecimal = Field(description="The sum of regularHours.")
    submitted_at: datetime | None
    decided_at: datetime | None
    version: int


class DayLeave(ApiModel):
    type: LeaveType
    half_day: bool


class DayFacts(ApiModel):
    """What the contractor's calendar and the owner's other records say about one date."""

    date: date
    is_weekend: bool
    holiday_name: str | None
    leave: DayLeave | None
    approved_overtime_hours: JsonDecimal
    assigned_site_code: str | None


class TimesheetDetail(TimesheetSummary):
    owner: UserReference
    approver: UserReference | None
    days: list[DayFacts]
    flags: list[TimesheetFlag]
    history: list[HistoryEntry] = Field(description="Oldest first.")
    allowed_actions: list[Action]


class WeekSummary(ApiModel):
    """The state of one week. timesheetId and status are null for a week that is not started."""

    week_start: date
    timesheet_id: UUID | None
    status: TimesheetStatus | None
    total_hours: JsonDecimal


class WeekDetail(ApiModel):
    week_start: date
    submittable_from: date = Field(description="The first date on which submit is accepted.")
    timesheet: TimesheetDetail | None
    days: list[DayFacts]
    previous_entries: list[TimesheetEntry] = Field(
        description="The entries of the preceding week; empty when it has no timesheet."
    )
