from pydantic import Field

from crewdesk.contractors.schemas import ContractorSettings
from crewdesk.core.schemas import VersionBody
from crewdesk.users.fields import Language, UserReference
from crewdesk.users.schemas import UserAttributes


class Account(UserAttributes):
    approver: UserReference | None = Field(description="Null unless the approver is active.")
    contractor: ContractorSettings
    current_site_code: str | None
    receives_notification_mail: bool


class PreferencesBody(VersionBody):
    """An omitted preference is unchanged."""

    language: Language | None = None
    receives_notification_mail: bool | None = None
