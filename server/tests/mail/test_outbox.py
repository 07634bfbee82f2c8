import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from crewdesk.core.jobs import run_job
from crewdesk.core.mail import MailDeliveryError
from crewdesk.mail.jobs import deliver_outbox_mails
from crewdesk.mail.models import OutboxMail
from dev.server.mailer import InMemoryMailer
from tests.requests.api import post_action
from tests.timesheets.api import return_timesheet, submit_timesheet
from tests.vacation.api import approve_vacation


class RecipientRefusingMailer(InMemoryMailer):
    async def send_mail(self, mail):
        if mail.recipient == "refused@example.com":
            raise MailDeliveryError(f"recipient={mail.recipient} was refused")
        await super().send_mail(mail)


async def insert_outbox_mail(factory, recipient="imran@example.com", **fields):
    await factory.insert_record(OutboxMail(recipient=recipient, subject="Hi", body="", **fields))


@pytest.mark.parametrize(
    ("user_fields", "expected_subjects"),
    [
        ({"language": "en"}, ["Vacation request 1001 was approved"]),
        ({"language": "ar"}, ["تم اعتماد الطلب 1001 (إجازة)"]),
        ({"receives_notification_mail": False}, []),
    ],
)
async def test_decision_mail_follows_owner_preferences(
    resources, factory, contractor, create_client, admin_client, user_fields, expected_subjects
):
    owner = await factory.create_user(contractor, **user_fields)
    await approve_vacation(await create_client(owner), admin_client)

    await run_job(resources, deliver_outbox_mails)

    assert [mail.subject for mail in resources.mailer.list_mails(owner.email)] == expected_subjects


async def test_processing_mail_has_reference(
    resources, mailer, employee_client, approver_client, admin_client
):
    approved = await approve_vacation(employee_client, approver_client)
    await post_action(admin_client, approved, "process", processedRef="HR-77")

    await run_job(resources, deliver_outbox_mails)

    assert "Reference: HR-77" in mailer.mails[-1].body


async def test_timesheet_mail_names_week(resources, mailer, employee_client, approver_client):
    await return_timesheet(approver_client, await submit_timesheet(employee_client))

    await run_job(resources, deliver_outbox_mails)

    [mail] = mailer.mails
    assert mail.subject == "Your timesheet for the week of 3 January 2027 was returned"


async def test_decision_succeeds_during_smtp_outage(mailer, employee_client, approver_client):
    mailer.is_available = False

    response = await approve_vacation(employee_client, approver_client)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("previous_failure_count", "elapsed_minutes", "expected_count"),
    [(0, 0.5, 0), (0, 1, 1), (3, 7.5, 0), (3, 8, 1), (20, 239, 0), (20, 240, 1)],
)
async def test_failed_mail_is_retried_after_backoff(
    resources, mailer, factory, clock, previous_failure_count, elapsed_minutes, expected_count
):
    await insert_outbox_mail(factory, failed_attempt_count=previous_failure_count)
    mailer.is_available = False
    await run_job(resources, deliver_outbox_mails)
    mailer.is_available = True
    clock.shift(timedelta(minutes=elapsed_minutes))

    await run_job(resources, deliver_outbox_mails)

    assert len(mailer.mails) == expected_count


@pytest.mark.parametrize(("previous_failure_count", "expected_row_count"), [(24, 1), (25, 0)])
async def test_mail_is_discarded_after_last_attempt(
    resources, mailer, factory, previous_failure_count, expected_row_count
):
    await insert_outbox_mail(factory, failed_attempt_count=previous_failure_count)
    mailer.is_available = False

    await run_job(resources, deliver_outbox_mails)

    async with resources.session_factory() as session:
        assert await session.scalar(select(func.count(OutboxMail.id))) == expected_row_count


async def test_refused_recipient_does_not_block_later_mail(resources, factory):
    await insert_outbox_mail(factory, "refused@example.com")
    await insert_outbox_mail(factory, "imran@example.com")
    mailer = RecipientRefusingMailer()

    await run_job(replace(resources, mailer=mailer), deliver_outbox_mails)

    assert [mail.recipient for mail in mailer.mails] == ["imran@example.com"]


async def test_parallel_runs_send_each_mail_once(resources, mailer, factory):
    await insert_outbox_mail(factory, "a@example.com")
    await insert_outbox_mail(factory, "b@example.com")

    await asyncio.gather(deliver_outbox_mails(resources), deliver_outbox_mails(resources))

    assert sorted(mail.recipient for mail in mailer.mails) == ["a@example.com", "b@example.com"]
