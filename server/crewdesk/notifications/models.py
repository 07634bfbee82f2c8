from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from crewdesk.core.clock import get_current_time
from crewdesk.core.models import Base, JsonObject, Record


class NotificationKind(StrEnum):
    REQUEST_ACTION = auto()
    TIMESHEET_ACTION = auto()
    TIMESHEET_MISSING = auto()
    DOCUMENT_EXPIRING = auto()


class Notification(Record):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        UniqueConstraint("user_id", "deduplication_key"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    record_id: Mapped[UUID | None]
    # The values from which the app builds the sentence in the user's language.
    params: Mapped[JsonObject]
    # Set by scheduled jobs, so a repeated run inserts nothing.
    deduplication_key: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]


class DailyJobRun(Base):
    """The last date, in a contractor's time zone, on which a daily job ran for the contractor."""

    __tablename__ = "daily_job_runs"

    contractor_id: Mapped[UUID] = mapped_column(ForeignKey("contractors.id"), primary_key=True)
    job_name: Mapped[str] = mapped_column(primary_key=True)
    last_run_date: Mapped[date]
