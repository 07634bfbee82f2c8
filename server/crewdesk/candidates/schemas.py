from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from crewdesk.candidates.models import CandidateStage
from crewdesk.core.idempotency import NewRecordId
from crewdesk.core.limits import MAX_BULK_ITEM_COUNT
from crewdesk.core.schemas import ApiModel, FreeText, RequiredShortText, ShortText, VersionBody
from crewdesk.documents.schemas import DocumentSummary
from crewdesk.users.fields import EmailAddress


class CandidateAction(StrEnum):
    EDIT = auto()
    DELETE = auto()
    CHANGE_STAGE = auto()
    ADD_DOCUMENT = auto()
    HIRE = auto()


class CandidateBody(ApiModel):
    full_name: RequiredShortText
    email: EmailAddress | None = None
    phone: ShortText | None = None
    stage: CandidateStage = CandidateStage.APPLIED
    notes: FreeText = ""
    document_ids: list[UUID] | None = Field(
        default=None,
        max_length=MAX_BULK_ITEM_COUNT,
        description="All of the candidate's files: an unattached upload of the caller moves to the "
        "candidate, and a file that is not listed is deleted. Omit it to keep the files unchanged.",
    )


class CandidateCreateBody(CandidateBody):
    id: NewRecordId = None


class CandidateUpdateBody(CandidateBody, VersionBody):
    stage: CandidateStage


class CandidateAttributes(ApiModel):
    id: UUID
    contractor_id: UUID
    full_name: str
    email: str | None
    phone: str | None
    stage: CandidateStage
    notes: str
    user_id: UUID | None = Field(description="The account that hiring created.")
    created_at: datetime
    version: int


class CandidateDetail(CandidateAttributes):
    document_ids: list[UUID]
    documents: list[DocumentSummary]
    allowed_actions: list[CandidateAction]


class CandidateCounts(ApiModel):
    total: int
    applied: int
    screening: int
    offered: int
    hired: int
    dropped: int
