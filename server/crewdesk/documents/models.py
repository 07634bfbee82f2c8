from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from crewdesk.candidates.models import Candidate
from crewdesk.core.clock import get_current_time
from crewdesk.core.models import Record


class DocumentType(StrEnum):
    PASSPORT = auto()
    VISA = auto()
    CV = auto()
    CERTIFICATE = auto()
    ID = auto()
    MEDICAL = auto()
    OTHER = auto()


class Document(Record):
    __tablename__ = "documents"
    __table_args__ = (
        CheckConstraint("num_nonnulls(owner_id, candidate_id) = 1", name="owner_or_candidate"),
        Index(None, "owner_id", "doc_type", "uploaded_at", "id"),
        Index(
            "ix_documents_expiry",
            "contractor_id",
            "expiry_date",
            "id",
            postgresql_where=text("expiry_date IS NOT NULL AND NOT is_superseded"),
        ),
    )

    contractor_id: Mapped[UUID] = mapped_column(ForeignKey("contractors.id"))
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    candidate_id: Mapped[UUID | None] = mapped_column(ForeignKey(Candidate.id), index=True)
    doc_type: Mapped[DocumentType]
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    storage_key: Mapped[str] = mapped_column(unique=True)
    expiry_date: Mapped[date | None]
    # Never reset, so a dependent's former ID document does not become the owner's own.
    is_for_dependent: Mapped[bool] = mapped_column(default=False)
    # Keeps renewed documents out of ix_documents_expiry. A job sets it, so it lags behind
    # build_current_filter, which is the rule.
    is_superseded: Mapped[bool] = mapped_column(server_default=false())
    uploaded_at: Mapped[datetime] = mapped_column(default=get_current_time)
