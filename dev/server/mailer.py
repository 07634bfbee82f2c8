from crewdesk.core.mail import Mail, MailDeliveryError


class InMemoryMailer:
    def __init__(self) -> None:
        self.mails: list[Mail] = []
        self.is_available = True

    async def send_mail(self, mail: Mail) -> None:
        if not self.is_available:
            raise MailDeliveryError("in-memory mailer has is_available=False")
        self.mails.append(mail)

    def list_mails(self, recipient: str) -> list[Mail]:
        return [mail for mail in self.mails if mail.recipient == recipient]


class PrintingMailer(InMemoryMailer):
    """Also prints each mail, so a developer can read one-time codes in the terminal."""

    async def send_mail(self, mail: Mail) -> None:
        await super().send_mail(mail)
        print(f"Mail to {mail.recipient}: {' '.join(mail.body.split())}", flush=True)
