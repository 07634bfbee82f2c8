from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from crewdesk.core.models import VersionedRecord
from crewdesk.documents.models import Document


class Relation(StrEnum):
    SPOUSE = auto()
    CHILD = auto()
    PARENT = auto()


class Dependent(VersionedRecord):
    __tablename__ = "dependents"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    full_name: Mapped[str]
    relation: Mapped[Relation]
    birth_date: Mapped[date]
    document_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"), index=True)
    # The row outlives its deletion, so closed insurance requests still show the name.
    deleted_at: Mapped[datetime | None]

    document: Mapped[Document | None] = relationship(lazy="raise_on_sql")
