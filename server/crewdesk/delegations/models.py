from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewdesk.core.models import VersionedRecord
from crewdesk.users.models import User


class Delegation(VersionedRecord):
    __tablename__ = "delegations"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="date_order"),
        CheckConstraint("approver_id <> delegate_id", name="delegate_is_another_user"),
        ExcludeConstraint(
            ("approver_id", "="),
            (text("daterange(start_date, end_date, '[]')"), "&&"),
            name="ex_delegations_overlap",
        ),
    )

    approver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    delegate_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    start_date: Mapped[date]
    end_date: Mapped[date]

    approver: Mapped[User] = relationship(foreign_keys=[approver_id], lazy="joined", innerjoin=True)
    delegate: Mapped[User] = relationship(foreign_keys=[delegate_id], lazy="joined", innerjoin=True)
