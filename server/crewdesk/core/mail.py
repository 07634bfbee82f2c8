from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib
import structlog

from crewdesk.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise MailDeliveryError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def build_message(self, mail: Mail) -> EmailMessage:
        _, sender_address = parseaddr(self.settings.mail_from)
        message = EmailMessage()
        message["From"] = self.settings.mail_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(mail.body, cte="quoted-printable")
        return message

    async def send_mail(self, mail: Mail) -> None:
        settings = self.settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                self.build_message(mail),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(
                f"delivery through smtp_host={settings.smtp_host} failed: {error}"
            ) from error


async def send_secret_mail(mailer: Mailer, mail: Mail) -> None:
    """Send a code or a temporary password once, as a background task after the commit.

    The outbox cannot retry such a mail, because it would have to store the secret.
    """
    try:
        await mailer.send_mail(mail)
    except MailDeliveryError as error:
        logger.warning("mail_delivery_failed", error=str(error))
