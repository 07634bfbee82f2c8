from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewdesk.core.models import Record, VersionedRecord


class Site(VersionedRecord):
    __tablename__ = "sites"
    __table_args__ = (Index("uq_sites_code", "contractor_id", text("lower(code)"), unique=True),)

    contractor_id: Mapped[UUID] = mapped_column(ForeignKey("contractors.id"))
    code: Mapped[str]
    name: Mapped[str]
    client: Mapped[str]


class SiteAssignment(Record):
    """A period, both dates inclusive, in which a user works at a site."""

    __tablename__ = "site_assignments"
    __table_args__ = (
        Index(None, "user_id", "start_date"),
        Index("ix_site_assignments_site_code", text("lower(site_code)")),
        CheckConstraint("start_date <= end_date", name="date_order"),
        ExcludeConstraint(
            ("user_id", "="),
            (text("daterange(start_date, end_date, '[]')"), "&&"),
            name="ex_site_assignments_overlap",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # A code and not a foreign key, because free text is accepted while the site list is empty.
    site_code: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
