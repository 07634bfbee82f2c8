from datetime import datetime
from uuid import UUID

from pydantic import Field

from crewdesk.core.schemas import ApiModel
from crewdesk.users.fields import UserReference

MAX_PASSWORD_SHEET_USER_COUNT = 25


class InvitationProgress(ApiModel):
    unsent: int = Field(description="Invited users without a password who were never queued.")
    queued: int = Field(description="Includes the invitations that wait for a retry.")
    sent: int = Field(description="Counted from the last send that found the queue empty.")
    failed: int = Field(description="Out of retries. The next send queues them again.")


class PasswordSheetBody(ApiModel):
    user_ids: list[UUID] = Field(min_length=1, max_length=MAX_PASSWORD_SHEET_USER_COUNT)


class PasswordSheetRow(UserReference):
    email: str
    temporary_password: str = Field(description="Returned only in this response.")
    expires_at: datetime


class PasswordSheet(ApiModel):
    rows: list[PasswordSheetRow]
