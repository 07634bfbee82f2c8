from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewdesk.core.clock import get_current_time
from crewdesk.core.models import Base, Record
from crewdesk.users.models import User


class AuthSession(Record):
    """One sign-in on one device."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The generation of the newest refresh token; each rotation adds one.
    refresh_generation: Mapped[int] = mapped_column(default=0)
    last_active_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="raise_on_sql", innerjoin=True)


class ChallengeKind(StrEnum):
    SIGN_IN_CODE = auto()
    PASSWORD_RESET_CODE = auto()
    SET_PASSWORD = auto()


class Challenge(Record):
    """The pending step of one sign-in or password reset. Completing the step deletes it."""

    __tablename__ = "auth_challenges"

    kind: Mapped[ChallengeKind]
    email: Mapped[str]
    # None when the address cannot reset its password; such a challenge never completes.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Any later write to the user, such as a password reset or a deactivation, voids the challenge.
    user_version: Mapped[int | None]
    code_hash: Mapped[str | None]
    code_expires_at: Mapped[datetime | None]
    wrong_entry_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ThrottleScope(StrEnum):
    """Each scope has its own counter, so a correct password does not reset the count of codes."""

    PASSWORD_ENTRY = auto()
    CODE_ENTRY = auto()
    CODE_MAIL = auto()


class Throttle(Base):
    """Counts the consecutive attempts for an e-mail address, whether or not a user has it."""

    __tablename__ = "auth_throttles"

    email: Mapped[str] = mapped_column(primary_key=True)
    scope: Mapped[ThrottleScope] = mapped_column(primary_key=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
