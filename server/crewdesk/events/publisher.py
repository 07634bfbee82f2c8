"""Publishes changed records through PostgreSQL NOTIFY, which delivers only on commit."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import event, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from crewdesk.core.schemas import ApiModel

CHANNEL_NAME = "crewdesk_changes"
PENDING_CHANGES_KEY = "pending_changes"
NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


class ResourceName(StrEnum):
    CANDIDATE = auto()
    CONTRACTOR = auto()
    DELEGATION = auto()
    DEPENDENT = auto()
    DOCUMENT = auto()
    HOLIDAY = auto()
    INVITATION = auto()
    NOTIFICATION = auto()
    REQUEST = auto()
    SESSION = auto()
    SITE = auto()
    TIMESHEET = auto()
    USER = auto()
    VACATION = auto()


class Change(ApiModel):
    resource: ResourceName
    record_id: UUID | None
    contractor_id: UUID
    owner_id: UUID | None


def publish_change(
    session: AsyncSession,
    resource: ResourceName,
    record_id: UUID | None,
    *,
    contractor_id: UUID,
    owner_id: UUID | None = None,
) -> None:
    """Queue a change for the commit of `session`.

    `record_id` is None when many records changed. `owner_id` is the user whose record changed,
    or None for a record of the contractor.
    """
    change = Change(
        resource=resource, record_id=record_id, contractor_id=contractor_id, owner_id=owner_id
    )
    session.info.setdefault(PENDING_CHANGES_KEY, []).append(change.model_dump_json())


@event.listens_for(Session, "before_commit")
def notify_pending_changes(session: Session) -> None:
    if session.in_nested_transaction():
        return
    if payloads := session.info.pop(PENDING_CHANGES_KEY, None):
        session.execute(NOTIFY_STATEMENT, {"channel": CHANNEL_NAME, "payloads": payloads})
