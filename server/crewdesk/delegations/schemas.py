from datetime import date
from uuid import UUID

from pydantic import Field

from crewdesk.core.schemas import ApiModel, CalendarDate
from crewdesk.decisions.models import Action
from crewdesk.users.fields import UserReference


class DelegationCreateBody(ApiModel):
    approver_id: UUID | None = Field(default=None, description="Defaults to the caller.")
    delegate_id: UUID
    start_date: CalendarDate
    end_date: CalendarDate


class DelegationSummary(ApiModel):
    id: UUID
    approver: UserReference
    delegate: UserReference
    start_date: date
    end_date: date
    version: int
    allowed_actions: list[Action]
