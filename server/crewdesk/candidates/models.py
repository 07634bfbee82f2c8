from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewdesk.core.clock import get_current_time
from crewdesk.core.models import VersionedRecord
from crewdesk.core.search import build_search_column, build_search_index


class CandidateStage(StrEnum):
    APPLIED = auto()
    SCREENING = auto()
    OFFERED = auto()
    HIRED = auto()
    DROPPED = auto()


class Candidate(VersionedRecord):
    __tablename__ = "candidates"
    __table_args__ = (
        Index(None, "contractor_id", "created_at", "id"),
        Index(None, "contractor_id", "stage", "created_at", "id"),
        build_search_index(),
    )

    contractor_id: Mapped[UUID] = mapped_column(ForeignKey("contractors.id"))
    full_name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    stage: Mapped[CandidateStage] = mapped_column(default=CandidateStage.APPLIED)
    notes: Mapped[str] = mapped_column(default="")
    # The account that hiring created.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    search_text: Mapped[str] = build_search_column(
        "full_name", "coalesce(email, '')", "coalesce(phone, '')", "notes"
    )
