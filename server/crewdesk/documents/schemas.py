from datetime import date, datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, model_validator

from crewdesk.core.idempotency import NewRecordId
from crewdesk.core.schemas import ApiModel, CalendarDate, remove_blank_fields
from crewdesk.decisions.models import Action
from crewdesk.documents.models import DocumentType
from crewdesk.users.fields import UserReference


class DocumentUploadForm(ApiModel):
    id: NewRecordId = None
    file: UploadFile
    doc_type: DocumentType
    expiry_date: CalendarDate | None = None
    candidate_id: UUID | None = Field(default=None, description="For administrators only.")
    is_for_dependent: bool = Field(
        default=False,
        description="Keeps the file from superseding the caller's own document of this type.",
    )

    @model_validator(mode="before")
    @classmethod
    def ignore_blank_fields(cls, form: object) -> object:
        """A multipart body cannot express null."""
        return remove_blank_fields(form)


class DocumentSummary(ApiModel):
    id: UUID
    owner_id: UUID | None
    doc_type: DocumentType
    file_name: str
    mime_type: str
    size_bytes: int
    expiry_date: date | None
    uploaded_at: datetime


class DocumentDetail(DocumentSummary):
    dependent_name: str | None = Field(description="The dependent whose ID document this is.")
    is_current: bool = Field(description="False once superseded: its expiry needs no warning.")
    is_attached: bool = Field(description="On a request, a dependent or a candidate.")
    allowed_actions: list[Action]


class ExpiringDocument(DocumentSummary):
    expiry_date: date
    days_left: int = Field(description="Negative once the document has expired.")
    owner: UserReference
    dependent_name: str | None
