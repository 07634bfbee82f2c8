"""The columns that requests and timesheets share as items that somebody decides."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from crewdesk.core.clock import get_current_time
from crewdesk.core.models import Record, VersionedRecord
from crewdesk.users.models import User


class Action(StrEnum):
    EDIT = auto()
    DELETE = auto()
    SUBMIT = auto()
    WITHDRAW = auto()
    APPROVE = auto()
    REJECT = auto()
    RETURN = auto()
    RESUBMIT = auto()
    PROCESS = auto()
    CANCEL = auto()


class DecidableItem(VersionedRecord):
    __abstract__ = True

    contractor_id: Mapped[UUID] = mapped_column(ForeignKey("contractors.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # None on a submitted item means that the administrators decide it.
    approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    submitted_at: Mapped[datetime | None]
    decided_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    @declared_attr
    @classmethod
    def owner(cls) -> Mapped[User]:
        return relationship(foreign_keys=[cls.user_id], lazy="raise_on_sql", innerjoin=True)

    @declared_attr
    @classmethod
    def approver(cls) -> Mapped[User | None]:
        return relationship(foreign_keys=[cls.approver_id], lazy="raise_on_sql")


class HistoryRecord(Record):
    __abstract__ = True

    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[Action]
    comment: Mapped[str | None]
    at: Mapped[datetime] = mapped_column(default=get_current_time)

    @declared_attr
    @classmethod
    def actor(cls) -> Mapped[User]:
        return relationship(lazy="joined", innerjoin=True)
