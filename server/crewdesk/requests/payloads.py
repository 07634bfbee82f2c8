"""The payload of each request type. Every field is optional, because a draft may be incomplete."""

from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, SkipValidation, ValidationError

from crewdesk.core.models import JsonObject
from crewdesk.core.schemas import (
    ApiModel,
    CalendarDate,
    FreeText,
    Quantity,
    ShortText,
    remove_blank_fields,
)
from crewdesk.core.validation import build_validation_error
from crewdesk.requests.models import LeaveType, RequestType

MAX_DEPENDENT_COUNT = 50


def remove_duplicate_ids(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


DependentIds = Annotated[
    list[UUID], Field(max_length=MAX_DEPENDENT_COUNT), AfterValidator(remove_duplicate_ids)
]
MoneyAmount = Annotated[Quantity, Field(decimal_places=2)]


class VacationPayload(ApiModel):
    leave_type: LeaveType = LeaveType.ANNUAL
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    half_day: bool = False
    days: Quantity | None = Field(default=None, description="Computed by the server on submit.")
    reason: FreeText = ""


class OvertimePayload(ApiModel):
    date: CalendarDate | None = None
    hours: Quantity | None = None
    site_code: ShortText = ""
    reason: FreeText = ""


class TravelPayload(ApiModel):
    origin: ShortText = ""
    destination: ShortText = ""
    depart_date: CalendarDate | None = None
    return_date: CalendarDate | None = None
    purpose: FreeText = ""
    advance_amount: MoneyAmount | None = None


class MobilizationPayload(ApiModel):
    """The payload of a mobilization or a demobilization."""

    effective_date: CalendarDate | None = None
    site_code: ShortText = ""
    reason: FreeText = ""


class InsuranceAction(StrEnum):
    ENROLL = auto()
    REMOVE = auto()
    CLAIM = auto()


class InsurancePayload(ApiModel):
    action: InsuranceAction | None = None
    dependent_ids: DependentIds = []
    note: FreeText = ""


RequestPayload = (
    VacationPayload | OvertimePayload | TravelPayload | MobilizationPayload | InsurancePayload
)

ParsedPayload = SkipValidation[RequestPayload]
"""A payload in a response. Validating the union would read it again as each of the five types."""

PAYLOAD_MODELS: dict[RequestType, type[RequestPayload]] = {
    RequestType.VACATION: VacationPayload,
    RequestType.OVERTIME: OvertimePayload,
    RequestType.TRAVEL: TravelPayload,
    RequestType.MOBILIZATION: MobilizationPayload,
    RequestType.DEMOBILIZATION: MobilizationPayload,
    RequestType.INSURANCE: InsurancePayload,
}


UnparsedPayload = Annotated[
    JsonObject, BeforeValidator(remove_blank_fields, json_schema_input_type=RequestPayload)
]
"""A payload in a request body. parse_payload validates it once the request type is known."""


def parse_payload(request_type: RequestType, payload: JsonObject) -> RequestPayload:
    try:
        return PAYLOAD_MODELS[request_type].model_validate(payload)
    except ValidationError as error:
        raise build_validation_error(error.errors()) from error
