from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewdesk.core.clock import get_current_time
from crewdesk.core.models import JsonObject, Record
from crewdesk.core.search import build_search_column, build_search_index
from crewdesk.users.models import User


class AuditEvent(StrEnum):
    USER_INVITED = auto()
    USER_UPDATED = auto()
    USER_DEACTIVATED = auto()
    USER_REACTIVATED = auto()
    PASSWORD_RESET = auto()
    USERS_IMPORTED = auto()
    BALANCE_ADJUSTED = auto()
    ENTITLEMENTS_GRANTED = auto()
    VACATION_CANCELLED = auto()
    SETTINGS_UPDATED = auto()
    HOLIDAY_ADDED = auto()
    HOLIDAY_UPDATED = auto()
    HOLIDAY_DELETED = auto()
    SITE_ADDED = auto()
    SITE_UPDATED = auto()
    SITE_DELETED = auto()
    DELEGATION_ADDED = auto()
    DELEGATION_DELETED = auto()


class AuditEntry(Record):
    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "contractor_id", "at", "id"),
        build_search_index(),
    )

    contractor_id: Mapped[UUID] = mapped_column(ForeignKey("contractors.id"))
    # None for an operator command.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    event: Mapped[AuditEvent]
    # The name, at that time, of the user, holiday, site or contractor that changed.
    subject_name: Mapped[str]
    # [{field, before, after}], with camelCase field names and display values instead of ids.
    changes: Mapped[list[JsonObject]]
    at: Mapped[datetime] = mapped_column(default=get_current_time)
    search_text: Mapped[str] = build_search_column("subject_name")

    actor: Mapped[User | None] = relationship(lazy="raise_on_sql")
