from datetime import date, datetime
from uuid import UUID

from crewdesk.core.schemas import ApiModel
from crewdesk.documents.models import DocumentType


class DocumentSummary(ApiModel):
    id: UUID
    owner_id: UUID | None
    doc_type: DocumentType
    file_name: str
    mime_type: str
    size_bytes: int
    expiry_date: date | None
    uploaded_at: datetime
