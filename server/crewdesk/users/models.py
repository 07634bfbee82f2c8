from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewdesk.contractors.models import Contractor
from crewdesk.core.clock import get_current_time
from crewdesk.core.models import VersionedRecord
from crewdesk.core.search import build_search_column, build_search_index

DEFAULT_LANGUAGE = "en"


class Role(StrEnum):
    EMPLOYEE = auto()
    APPROVER = auto()
    ADMIN = auto()


# These roles can be an approver, and sign in with a one-time code by default.
MANAGER_ROLES = (Role.APPROVER, Role.ADMIN)


class UserStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    DISABLED = auto()


class User(VersionedRecord):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("contractor_id", "employee_number"),
        CheckConstraint("approver_id <> id", name="approver_is_another_user"),
        Index(None, "contractor_id", "full_name", "id"),
        Index(None, "contractor_id", "role", "full_name", "id"),
        Index(None, "contractor_id", "status", "full_name", "id"),
        build_search_index(),
    )

    contractor_id: Mapped[UUID] = mapped_column(ForeignKey("contractors.id"))
    # Stored trimmed and in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    full_name: Mapped[str]
    role: Mapped[Role]
    employee_number: Mapped[str]
    approver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.INVITED)
    yearly_entitlement: Mapped[Decimal]
    requires_one_time_code: Mapped[bool]
    # None for an imported user whose invitation has not been issued.
    password_hash: Mapped[str | None]
    # Set while password_hash is the hash of a temporary password.
    temporary_password_expires_at: Mapped[datetime | None]
    language: Mapped[str] = mapped_column(default=DEFAULT_LANGUAGE)
    receives_notification_mail: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    search_text: Mapped[str] = build_search_column("full_name", "email", "employee_number")

    contractor: Mapped[Contractor] = relationship(lazy="raise_on_sql", innerjoin=True)
    approver: Mapped["User | None"] = relationship(remote_side="User.id", lazy="raise_on_sql")
