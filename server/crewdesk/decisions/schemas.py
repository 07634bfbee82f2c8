from datetime import datetime
from uuid import UUID

from crewdesk.core.errors import ErrorResponse
from crewdesk.core.schemas import ApiModel, FreeText, RequiredFreeText, VersionBody
from crewdesk.decisions.models import Action
from crewdesk.users.fields import UserReference


class ApprovalBody(VersionBody):
    comment: FreeText | None = None


class CommentBody(VersionBody):
    comment: RequiredFreeText


class HistoryEntry(ApiModel):
    id: UUID
    action: Action
    actor_id: UUID
    actor: UserReference
    comment: str | None
    at: datetime


class BulkItem(VersionBody):
    id: UUID


class BulkItemResult(ApiModel):
    id: UUID
    error: ErrorResponse | None


class BulkResult(ApiModel):
    results: list[BulkItemResult]
