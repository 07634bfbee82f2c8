from datetime import datetime
from uuid import UUID

from pydantic import Field, JsonValue

from crewdesk.audit.models import AuditEvent
from crewdesk.core.schemas import ApiModel
from crewdesk.users.fields import UserReference


class AuditFieldChange(ApiModel):
    field: str
    before: JsonValue
    after: JsonValue


class AuditEntrySummary(ApiModel):
    id: UUID
    event: AuditEvent
    actor: UserReference | None = Field(description="Null for an operator command.")
    subject_name: str
    changes: list[AuditFieldChange]
    at: datetime
