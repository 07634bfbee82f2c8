from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewdesk.core.clock import get_current_time
from crewdesk.core.models import Base
from crewdesk.users.models import User


class InvitationStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()


class Invitation(Base):
    """The delivery state of the mail that gives an imported user a temporary password."""

    __tablename__ = "invitations"
    __table_args__ = (
        Index(
            "ix_invitations_queue", "next_attempt_at", postgresql_where=text("status = 'queued'")
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    status: Mapped[InvitationStatus] = mapped_column(default=InvitationStatus.QUEUED)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Set during an attempt. After a restart it distinguishes the undelivered password of the
    # interrupted attempt, which may be replaced, from a password that somebody else issued.
    undelivered_password_hash: Mapped[str | None]

    user: Mapped[User] = relationship(lazy="raise_on_sql", innerjoin=True)
