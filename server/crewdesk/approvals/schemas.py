from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from crewdesk.core.limits import MAX_BULK_ITEM_COUNT
from crewdesk.core.schemas import ApiModel, JsonDecimal
from crewdesk.decisions.schemas import BulkItem
from crewdesk.requests.payloads import ParsedPayload
from crewdesk.timesheets.schemas import TimesheetFlag
from crewdesk.users.fields import UserReference


class ApprovalKind(StrEnum):
    REQUEST = auto()
    TIMESHEET = auto()


class ApprovalType(StrEnum):
    """Timesheet, and every RequestType."""

    TIMESHEET = auto()
    VACATION = auto()
    OVERTIME = auto()
    TRAVEL = auto()
    MOBILIZATION = auto()
    DEMOBILIZATION = auto()
    INSURANCE = auto()


class ApprovalItem(ApiModel):
    kind: ApprovalKind
    id: UUID
    type: ApprovalType
    version: int
    owner: UserReference
    submitted_at: datetime
    number: int | None = Field(description="Null for a timesheet.")
    payload: ParsedPayload | None = Field(description="Null for a timesheet.")
    week_start: date | None = Field(description="Null for a request.")
    total_hours: JsonDecimal | None = Field(description="Null for a request.")
    flags: list[TimesheetFlag] = Field(description="Empty for a request.")


class ApprovalCounts(ApiModel):
    total: int
    by_type: dict[ApprovalType, int] = Field(description="Has a key for every type.")
    oldest_submitted_at: datetime | None


class BulkApproveItem(BulkItem):
    kind: ApprovalKind


class BulkApproveBody(ApiModel):
    items: list[BulkApproveItem] = Field(min_length=1, max_length=MAX_BULK_ITEM_COUNT)
