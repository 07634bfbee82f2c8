from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewdesk.core.clock import get_current_time
from crewdesk.core.models import Record


class LedgerKind(StrEnum):
    ENTITLEMENT = auto()
    TAKEN = auto()
    ADJUSTMENT = auto()


class LedgerEntry(Record):
    """An append-only change to a vacation balance. `days` is negative for a deduction."""

    __tablename__ = "vacation_ledger"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(
            "uq_vacation_ledger_entitlement",
            "user_id",
            "year",
            unique=True,
            postgresql_where=text("kind = 'entitlement'"),
        ),
        Index(
            "uq_vacation_ledger_taken",
            "request_id",
            unique=True,
            postgresql_where=text("kind = 'taken'"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    year: Mapped[int]
    kind: Mapped[LedgerKind]
    days: Mapped[Decimal]
    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("requests.id"), index=True)
    reason: Mapped[str | None]
    # None for an entitlement.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
