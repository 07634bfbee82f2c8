"""The messages of the /events WebSocket."""

from typing import Literal
from uuid import UUID

from crewdesk.core.schemas import ApiModel
from crewdesk.events.publisher import ResourceName


class CredentialsMessage(ApiModel):
    """The client's first and only message."""

    access_token: str


class ReadyMessage(ApiModel):
    """Every change that commits from now on will be reported."""

    type: Literal["ready"] = "ready"


class ChangeMessage(ApiModel):
    type: Literal["change"] = "change"
    resource: ResourceName
    id: UUID | None


class ResyncMessage(ApiModel):
    """Changes may have been lost, so the client must refetch its data."""

    type: Literal["resync"] = "resync"


ServerMessage = ReadyMessage | ChangeMessage | ResyncMessage
