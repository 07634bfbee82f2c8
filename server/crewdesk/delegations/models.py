from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewdesk.core.models import VersionedRecord


class Delegation(VersionedRecord):
    __tablename__ = "delegations"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="date_order"),
        CheckConstraint("approver_id <> delegate_id", name="delegate_is_another_user"),
    )

    approver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    delegate_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    start_date: Mapped[date]
    end_date: Mapped[date]
