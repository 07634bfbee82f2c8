from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from crewdesk.core.models import Base, JsonObject
from crewdesk.decisions.models import DecidableItem, HistoryRecord


class RequestType(StrEnum):
    VACATION = auto()
    OVERTIME = auto()
    TRAVEL = auto()
    MOBILIZATION = auto()
    DEMOBILIZATION = auto()
    INSURANCE = auto()


class RequestStatus(StrEnum):
    DRAFT = auto()
    SUBMITTED = auto()
    RETURNED = auto()
    APPROVED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()
    PROCESSED = auto()


class LeaveType(StrEnum):
    ANNUAL = auto()
    SICK = auto()
    UNPAID = auto()


MOBILIZATION_TYPES = (RequestType.MOBILIZATION, RequestType.DEMOBILIZATION)
# A request of these types has no approver_id, whether or not its owner has an approver.
ADMIN_DECIDED_TYPES = (RequestType.INSURANCE,)

OPEN_STATUSES = (RequestStatus.SUBMITTED, RequestStatus.RETURNED, RequestStatus.APPROVED)
GRANTED_STATUSES = (RequestStatus.APPROVED, RequestStatus.PROCESSED)
# A request in one of these statuses reserves its dates or hours.
RESERVING_STATUSES = (RequestStatus.SUBMITTED, *GRANTED_STATUSES)


class ServiceRequest(DecidableItem):
    __tablename__ = "requests"
    __table_args__ = (
        UniqueConstraint("contractor_id", "number"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "type", "end_date", "start_date"),
        Index(
            "ix_requests_inbox",
            "approver_id",
            "contractor_id",
            postgresql_where=text("status = 'submitted'"),
        ),
        Index(
            "ix_requests_processing_queue",
            "contractor_id",
            "decided_at",
            "id",
            postgresql_where=text("status = 'approved'"),
        ),
        Index(None, "contractor_id", "submitted_at", "id"),
        Index(None, "contractor_id", "type", "end_date", "start_date"),
        Index(
            "ix_requests_absences",
            "contractor_id",
            "start_date",
            "id",
            "end_date",
            postgresql_where=text("type = 'vacation'"),
        ),
        Index(
            "ix_requests_vacation_length",
            "contractor_id",
            text("(end_date - start_date)"),
            postgresql_where=text("type = 'vacation'"),
        ),
        Index("ix_requests_site_code", text("lower(payload ->> 'siteCode')")),
        Index(
            None,
            "processed_ref",
            postgresql_using="gin",
            postgresql_ops={"processed_ref": "gin_trgm_ops"},
        ),
    )

    type: Mapped[RequestType]
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.DRAFT)
    payload: Mapped[JsonObject]
    number: Mapped[int | None]
    processed_ref: Mapped[str | None]
    cancelled_at: Mapped[datetime | None]

    # Copies of the payload as last submitted, so that SQL can filter and sum typed columns.
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    days: Mapped[Decimal | None]
    hours: Mapped[Decimal | None]
    leave_type: Mapped[LeaveType | None]


class RequestAction(HistoryRecord):
    __tablename__ = "request_actions"
    __table_args__ = (Index(None, "request_id", "at"),)

    request_id: Mapped[UUID] = mapped_column(ForeignKey("requests.id"))


class Attachment(Base):
    __tablename__ = "attachments"

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("requests.id", ondelete="CASCADE"), primary_key=True
    )
    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("documents.id"), primary_key=True, index=True
    )


class RequestCounter(Base):
    """The last request number that a contractor has used."""

    __tablename__ = "request_counters"

    contractor_id: Mapped[UUID] = mapped_column(ForeignKey("contractors.id"), primary_key=True)
    last_number: Mapped[int]
