from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator
from pydantic_core import PydanticCustomError

from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.idempotency import NewRecordId
from crewdesk.core.schemas import ApiModel, JsonDecimal, Quantity, RequiredFreeText
from crewdesk.users.fields import validate_day_step
from crewdesk.vacation.models import LedgerKind

MAX_ADJUSTMENT_DAYS = 1000


class VacationBalance(ApiModel):
    """available = entitlement + carriedOver + adjustments - taken - pending"""

    entitlement: JsonDecimal
    carried_over: JsonDecimal
    adjustments: JsonDecimal
    taken: JsonDecimal
    pending: JsonDecimal
    available: JsonDecimal


class AdjustmentType(StrEnum):
    MANUAL = auto()
    OPENING_BALANCE = auto()
    RECOUNT = auto()
    CANCELLATION = auto()


class LedgerRequest(ApiModel):
    id: UUID
    number: int
    start_date: date
    end_date: date


class LedgerEntrySummary(ApiModel):
    id: UUID
    user_id: UUID
    year: int
    kind: LedgerKind
    adjustment_type: AdjustmentType | None = Field(description="Null unless kind is adjustment.")
    days: JsonDecimal = Field(description="Negative for a deduction.")
    reason: str | None
    request_id: UUID | None
    request: LedgerRequest | None
    created_at: datetime


class AdjustmentBody(ApiModel):
    id: NewRecordId = None
    user_id: UUID
    days: Annotated[Quantity, Field(ge=-MAX_ADJUSTMENT_DAYS, le=MAX_ADJUSTMENT_DAYS)]
    reason: RequiredFreeText

    @field_validator("days")
    @classmethod
    def validate_days(cls, days: Decimal) -> Decimal:
        if days == 0:
            raise PydanticCustomError(ErrorCode.ZERO_ADJUSTMENT.value, "days is 0")
        return validate_day_step(days)


class GrantBody(ApiModel):
    year: int = Field(description="Must be next year, so a repeat after New Year grants nothing.")


class GrantStatus(ApiModel):
    """How many enabled users hold, and how many lack, the entitlement of next year."""

    year: int
    granted_user_count: int
    remaining_user_count: int
