from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import Query
from pydantic import Field, ValidationInfo, field_validator

from crewdesk.core.schemas import ApiModel, JsonDecimal, ShortText, VersionBody
from crewdesk.decisions.models import Action
from crewdesk.decisions.schemas import HistoryEntry
from crewdesk.dependents.models import Relation
from crewdesk.documents.schemas import DocumentSummary
from crewdesk.requests.models import RequestStatus, RequestType
from crewdesk.requests.payloads import (
    PAYLOAD_MODELS,
    ParsedPayload,
    RequestPayload,
    UnparsedPayload,
)
from crewdesk.users.fields import UserReference

MAX_ATTACHMENT_COUNT = 10

RequestTypeQuery = Annotated[RequestType | None, Query(alias="type")]


class RequestContent(ApiModel):
    payload: UnparsedPayload
    document_ids: list[UUID] = Field(default=[], max_length=MAX_ATTACHMENT_COUNT)


class RequestCreateBody(RequestContent):
    id: UUID = Field(default_factory=uuid4, description="Makes a repeated create idempotent.")
    type: RequestType


class RequestUpdateBody(RequestContent, VersionBody):
    pass


class ProcessBody(VersionBody):
    processed_ref: ShortText | None = None


class RequestSummary(ApiModel):
    id: UUID
    number: int | None
    type: RequestType
    status: RequestStatus
    payload: ParsedPayload
    user_id: UUID
    owner: UserReference
    approver_id: UUID | None
    created_at: datetime
    submitted_at: datetime | None
    decided_at: datetime | None
    cancelled_at: datetime | None
    processed_ref: str | None
    version: int

    @field_validator("payload", mode="before")
    @classmethod
    def parse_stored_payload(cls, payload: object, info: ValidationInfo) -> RequestPayload:
        return PAYLOAD_MODELS[info.data["type"]].model_validate(payload)


class RequestDependent(ApiModel):
    id: UUID
    full_name: str
    relation: Relation
    birth_date: date
    deleted_at: datetime | None


class RequestDetail(RequestSummary):
    approver: UserReference | None
    document_ids: list[UUID]
    documents: list[DocumentSummary]
    dependents: list[RequestDependent] = Field(description="Includes those deleted since.")
    history: list[HistoryEntry] = Field(description="Oldest first.")
    allowed_actions: list[Action]


class OvertimeWeek(ApiModel):
    """One user's overtime hours in one contractor week."""

    week_start: date
    cap: JsonDecimal
    used: JsonDecimal = Field(description="Submitted, approved and processed hours.")
    available: JsonDecimal
