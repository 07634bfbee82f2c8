import datetime
from uuid import UUID

from pydantic import Field

from crewdesk.core.schemas import (
    MAX_DATE,
    MIN_DATE,
    ApiModel,
    CalendarDate,
    RequiredShortText,
    VersionBody,
)


class HolidayCreateBody(ApiModel):
    date: CalendarDate
    name: RequiredShortText


class HolidayUpdateBody(HolidayCreateBody, VersionBody):
    pass


class HolidaySummary(ApiModel):
    id: UUID
    date: datetime.date
    name: str
    version: int


class HolidayImportBody(ApiModel):
    country_code: RequiredShortText
    year: int = Field(ge=MIN_DATE.year, le=MAX_DATE.year)


class HolidayImportResult(ApiModel):
    created_count: int
    skipped_count: int = Field(description="Public holidays on a date that already had a holiday.")
