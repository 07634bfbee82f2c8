from datetime import date
from uuid import UUID

from crewdesk.core.idempotency import NewRecordId
from crewdesk.core.schemas import ApiModel, CalendarDate, RequiredShortText, VersionBody
from crewdesk.decisions.models import Action
from crewdesk.dependents.models import Relation
from crewdesk.documents.schemas import DocumentSummary


class DependentBody(ApiModel):
    full_name: RequiredShortText
    relation: Relation
    birth_date: CalendarDate
    document_id: UUID | None = None


class DependentCreateBody(DependentBody):
    id: NewRecordId = None


class DependentUpdateBody(DependentBody, VersionBody):
    pass


class DependentSummary(ApiModel):
    id: UUID
    user_id: UUID
    full_name: str
    relation: Relation
    birth_date: date
    document_id: UUID | None
    version: int


class DependentDetail(DependentSummary):
    document: DocumentSummary | None
    allowed_actions: list[Action]
