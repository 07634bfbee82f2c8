from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from crewdesk.core.clock import get_current_time
from crewdesk.core.models import Record


class OutboxMail(Record):
    """A notification mail that awaits delivery. The row is deleted once the mail is sent."""

    __tablename__ = "mail_outbox"

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
