from typing import Annotated
from uuid import UUID

from babel.numbers import is_currency
from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from crewdesk.contractors.options import TIME_ZONES
from crewdesk.core.calendar import DAYS_PER_WEEK
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.schemas import ApiModel, JsonDecimal, Quantity, RequiredShortText, VersionBody

HOURS_PER_WEEK = 168

WeeklyHours = Annotated[Quantity, Field(ge=0, le=HOURS_PER_WEEK, decimal_places=2)]
WeekdayIndex = Annotated[int, Field(ge=0, le=DAYS_PER_WEEK - 1, description="0 is Sunday.")]


class ContractorSettings(ApiModel):
    id: UUID
    name: str
    week_start_day: int
    weekend_days: list[int]
    max_overtime_hours_per_week: JsonDecimal
    time_zone: str
    currency: str
    version: int


class ContractorDetail(ContractorSettings):
    is_week_start_locked: bool


class ContractorUpdateBody(VersionBody):
    name: RequiredShortText
    week_start_day: WeekdayIndex
    weekend_days: list[WeekdayIndex] = Field(max_length=DAYS_PER_WEEK)
    max_overtime_hours_per_week: WeeklyHours
    time_zone: RequiredShortText
    currency: RequiredShortText

    @field_validator("weekend_days")
    @classmethod
    def normalize_weekend_days(cls, weekend_days: list[int]) -> list[int]:
        distinct_days = sorted(set(weekend_days))
        if len(distinct_days) == DAYS_PER_WEEK:
            raise PydanticCustomError(
                ErrorCode.WORKING_DAY_REQUIRED.value, "weekendDays contains every weekday"
            )
        return distinct_days

    @field_validator("time_zone")
    @classmethod
    def validate_time_zone(cls, time_zone: str) -> str:
        if time_zone not in TIME_ZONES:
            raise ValueError(f"timeZone={time_zone} is not an IANA time zone")
        return time_zone

    @field_validator("currency")
    @classmethod
    def validate_currency(cls, currency: str) -> str:
        if not is_currency(currency):
            raise ValueError(f"currency={currency} is not an ISO 4217 code")
        return currency
