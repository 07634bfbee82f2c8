from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.mail.models import OutboxMail
from crewdesk.mail.templates import render_mail
from crewdesk.users.models import User, UserStatus


def enqueue_notification_mail(
    session: AsyncSession, recipient: User, template_name: str, **values: object
) -> None:
    """Store a mail in the transaction of `session`, unless `recipient` is disabled or opted out."""
    if recipient.status == UserStatus.DISABLED or not recipient.receives_notification_mail:
        return
    mail = render_mail(recipient, template_name, **values)
    session.add(OutboxMail(recipient=mail.recipient, subject=mail.subject, body=mail.body))
