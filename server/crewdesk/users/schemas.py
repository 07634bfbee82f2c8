from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from crewdesk.core.schemas import ApiModel, JsonDecimal, RequiredShortText, VersionBody
from crewdesk.users.fields import EmailAddress, Language, UserReference, YearlyEntitlement
from crewdesk.users.models import DEFAULT_LANGUAGE, Role, UserStatus


class UserAction(StrEnum):
    EDIT = auto()
    RESET_PASSWORD = auto()
    DEACTIVATE = auto()
    REACTIVATE = auto()


class UserContent(ApiModel):
    email: EmailAddress
    full_name: RequiredShortText
    role: Role
    employee_number: RequiredShortText
    approver_id: UUID | None = None
    yearly_entitlement: YearlyEntitlement


class UserInviteBody(UserContent):
    requires_one_time_code: bool | None = Field(
        default=None, description="Defaults to true for approvers and administrators."
    )
    language: Language = DEFAULT_LANGUAGE
    candidate_id: UUID | None = Field(default=None, description="The candidate who is hired.")


class UserUpdateBody(UserContent, VersionBody):
    requires_one_time_code: bool
    language: Language | None = Field(default=None, description="Unchanged when omitted.")
    replacement_approver_id: UUID | None = Field(
        default=None, description="Takes over the assigned users when role changes to employee."
    )


class DeactivationBody(VersionBody):
    replacement_approver_id: UUID | None = Field(
        default=None, description="Takes over the assigned users; by default the administrators do."
    )


class UserAttributes(UserReference):
    email: str
    role: Role
    status: UserStatus
    contractor_id: UUID
    approver_id: UUID | None
    yearly_entitlement: JsonDecimal
    requires_one_time_code: bool
    language: str
    created_at: datetime
    version: int


class UserSummary(UserAttributes):
    approver: UserReference | None
    current_site_code: str | None


class UserDetail(UserSummary):
    temporary_password_expires_at: datetime | None
    allowed_actions: list[UserAction]


class TemporaryPasswordResult(ApiModel):
    user: UserDetail
    temporary_password: str = Field(description="Returned only in this response.")


class UserCounts(ApiModel):
    total: int
    invited: int
    active: int
    disabled: int


class UserOpenItems(ApiModel):
    open_request_count: int = Field(description="Own submitted, returned or approved requests.")
    open_timesheet_count: int = Field(description="Own submitted or returned timesheets.")
    assigned_user_count: int = Field(description="Enabled users whose approver the user is.")
    pending_decision_count: int = Field(description="Submitted items assigned to the user.")
    delegation_count: int = Field(description="Current and future delegations from or to the user.")
