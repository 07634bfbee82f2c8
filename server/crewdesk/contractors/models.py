import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, SmallInteger, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from crewdesk.core.clock import get_current_date
from crewdesk.core.models import VersionedRecord

FRIDAY = 5
SATURDAY = 6


class Contractor(VersionedRecord):
    __tablename__ = "contractors"
    __table_args__ = (CheckConstraint("week_start_day BETWEEN 0 AND 6", name="week_start_day"),)

    name: Mapped[str]
    week_start_day: Mapped[int] = mapped_column(SmallInteger, default=0)
    weekend_days: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=lambda: [FRIDAY, SATURDAY]
    )
    max_overtime_hours_per_week: Mapped[Decimal] = mapped_column(default=Decimal(20))
    time_zone: Mapped[str] = mapped_column(default="Asia/Riyadh")
    currency: Mapped[str] = mapped_column(default="SAR")

    @property
    def today(self) -> datetime.date:
        return get_current_date(self.time_zone)


class Holiday(VersionedRecord):
    __tablename__ = "holidays"
    __table_args__ = (UniqueConstraint("contractor_id", "date"),)

    contractor_id: Mapped[UUID] = mapped_column(ForeignKey("contractors.id"))
    date: Mapped[datetime.date]
    name: Mapped[str]
