from datetime import datetime, timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.clock import get_current_time
from crewdesk.core.mail import Mail, MailDeliveryError, Mailer
from crewdesk.core.resources import Resources
from crewdesk.mail.models import OutboxMail

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=4)
# With the delays above, the last attempt is made about three days after the first.
MAX_ATTEMPT_COUNT = 26

logger = structlog.get_logger()


async def deliver_outbox_mails(resources: Resources) -> None:
    """Attempt each due mail once. One transaction per mail limits a crash to one repeated mail."""
    start_time = get_current_time()
    while True:
        async with resources.session_factory.begin() as session:
            outbox_mail = await lock_next_due_mail(session, start_time)
            if outbox_mail is None:
                return
            await deliver_mail(session, resources.mailer, outbox_mail)


async def lock_next_due_mail(session: AsyncSession, due_time: datetime) -> OutboxMail | None:
    return await session.scalar(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= due_time)
        .order_by(OutboxMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


async def deliver_mail(session: AsyncSession, mailer: Mailer, outbox_mail: OutboxMail) -> None:
    try:
        await mailer.send_mail(Mail(outbox_mail.recipient, outbox_mail.subject, outbox_mail.body))
    except MailDeliveryError as error:
        logger.warning("mail_delivery_failed", mail_id=str(outbox_mail.id), error=str(error))
        await record_failed_attempt(session, outbox_mail)
    else:
        await session.delete(outbox_mail)


async def record_failed_attempt(session: AsyncSession, outbox_mail: OutboxMail) -> None:
    retry_delay = min(FIRST_RETRY_DELAY * 2**outbox_mail.failed_attempt_count, MAX_RETRY_DELAY)
    outbox_mail.next_attempt_at = get_current_time() + retry_delay
    outbox_mail.failed_attempt_count += 1
    if outbox_mail.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("mail_discarded", mail_id=str(outbox_mail.id), attempt_count=MAX_ATTEMPT_COUNT)
        await session.delete(outbox_mail)
