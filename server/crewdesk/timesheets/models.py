from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from crewdesk.core.models import JsonObject
from crewdesk.decisions.models import DecidableItem, HistoryRecord

# The site codes of the entries, as a JSON array in lower case.
SITE_CODES_SQL = "(lower(jsonb_path_query_array(entries, '$[*].\"siteCode\"')::text)::jsonb)"


class TimesheetStatus(StrEnum):
    DRAFT = auto()
    SUBMITTED = auto()
    RETURNED = auto()
    APPROVED = auto()


class Timesheet(DecidableItem):
    __tablename__ = "timesheets"
    __table_args__ = (
        UniqueConstraint("user_id", "week_start"),
        Index(None, "contractor_id", "week_start"),
        Index("ix_timesheets_site_codes", text(SITE_CODES_SQL), postgresql_using="gin"),
        Index(
            "ix_timesheets_inbox",
            "approver_id",
            "contractor_id",
            postgresql_where=text("status = 'submitted'"),
        ),
    )

    week_start: Mapped[date]
    status: Mapped[TimesheetStatus] = mapped_column(default=TimesheetStatus.DRAFT)
    # Seven objects in date order: {date, regularHours, overtimeReferenceHours, siteCode, note}.
    entries: Mapped[list[JsonObject]]
    total_hours: Mapped[Decimal]


class TimesheetAction(HistoryRecord):
    __tablename__ = "timesheet_actions"
    __table_args__ = (Index(None, "timesheet_id", "at"),)

    timesheet_id: Mapped[UUID] = mapped_column(ForeignKey("timesheets.id"))
