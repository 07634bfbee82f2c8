from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from crewdesk.core.limits import MAX_BULK_ITEM_COUNT
from crewdesk.core.schemas import ApiModel
from crewdesk.decisions.models import Action
from crewdesk.documents.models import DocumentType
from crewdesk.notifications.models import NotificationKind
from crewdesk.requests.models import RequestType


class NotificationParams(ApiModel):
    """The values for the app's sentence. Each kind sets these fields, and the others are null.

    - request_action: action, actorName, requestType, number, comment (if any)
    - timesheet_action: action, actorName, weekStart, comment (if any)
    - timesheet_missing: weekStart
    - document_expiring: docType, expiryDate, daysLeft, ownerId, personName
    """

    action: Action | None = None
    actor_name: str | None = None
    request_type: RequestType | None = None
    number: int | None = None
    week_start: date | None = None
    comment: str | None = None
    doc_type: DocumentType | None = None
    expiry_date: date | None = None
    days_left: int | None = None
    owner_id: UUID | None = None
    person_name: str | None = None


class NotificationSummary(ApiModel):
    id: UUID
    kind: NotificationKind
    record_id: UUID | None = Field(description="The request, timesheet or document to open.")
    params: NotificationParams
    created_at: datetime
    read_at: datetime | None


class NotificationReadBody(ApiModel):
    ids: list[UUID] | None = Field(
        max_length=MAX_BULK_ITEM_COUNT, description="Null marks every notification as read."
    )


class UnreadCount(ApiModel):
    count: int
