from asyncio import CancelledError
from contextlib import suppress
from datetime import timedelta
from unittest.mock import patch

import pytest

from crewdesk.core.mail import MailDeliveryError
from crewdesk.users.models import UserStatus
from tests.invitations.api import (
    create_password_sheet,
    get_mailed_password,
    get_progress,
    get_sheet_password,
    is_temporary_password_valid,
    run_invitation_job,
)
from tests.users.api import post_user_action


@pytest.fixture
async def interrupted_user(queued_user, resources, mailer):
    """A user whose password was committed when the server stopped, before the mail was sent."""
    with patch.object(mailer, "send_mail", side_effect=CancelledError), suppress(CancelledError):
        await run_invitation_job(resources)
    return queued_user


@pytest.fixture
async def failed_user(queued_user, resources, mailer, clock):
    """A user whose first attempt and three retries failed."""
    mailer.is_available = False
    for delay_minutes in [0, 1, 5, 30]:
        clock.shift(timedelta(minutes=delay_minutes))
        await run_invitation_job(resources)
    mailer.is_available = True
    return queued_user


async def test_send_queues_without_mailing(admin_client, imported_user, mailer):
    response = await admin_client.post("/invitations/send")

    assert response.status_code == 202
    assert response.json() == {"unsent": 0, "queued": 1, "sent": 0, "failed": 0}
    assert mailer.mails == []


@pytest.mark.parametrize(
    "overrides",
    [{"status": UserStatus.INVITED, "password_hash": "issued"}, {"status": UserStatus.DISABLED}],
)
async def test_send_skips_a_user_who_needs_no_password(
    admin_client, factory, contractor, overrides
):
    await factory.create_user(contractor, **overrides)

    response = await admin_client.post("/invitations/send")

    assert response.json()["queued"] == 0


async def test_send_skips_other_contractors(
    admin_client, factory, resources, mailer, other_contractor
):
    await factory.create_user(other_contractor, status=UserStatus.INVITED)

    await admin_client.post("/invitations/send")
    await run_invitation_job(resources)

    assert mailer.mails == []


async def test_job_mails_a_valid_password(queued_user, resources, mailer, anonymous_client):
    await run_invitation_job(resources)

    [mail] = mailer.list_mails("anil@example.com")
    assert await is_temporary_password_valid(
        anonymous_client, queued_user, get_mailed_password(mail)
    )


async def test_progress_counts_a_sent_invitation(queued_user, resources, admin_client):
    await run_invitation_job(resources)

    assert await get_progress(admin_client) == {"unsent": 0, "queued": 0, "sent": 1, "failed": 0}


async def test_repeated_send_mails_once(queued_user, resources, admin_client, mailer):
    await admin_client.post("/invitations/send")
    await run_invitation_job(resources)

    await admin_client.post("/invitations/send")
    await run_invitation_job(resources)

    assert len(mailer.mails) == 1


async def test_new_batch_restarts_the_sent_count(
    queued_user, resources, admin_client, factory, contractor
):
    await run_invitation_job(resources)
    await factory.create_user(contractor, status=UserStatus.INVITED)

    response = await admin_client.post("/invitations/send")

    assert response.json() == {"unsent": 0, "queued": 1, "sent": 0, "failed": 0}


@pytest.mark.parametrize(("elapsed_seconds", "expected_mail_count"), [(30, 0), (60, 1)])
async def test_failed_delivery_is_retried_after_a_minute(
    queued_user, resources, mailer, clock, elapsed_seconds, expected_mail_count
):
    mailer.is_available = False
    await run_invitation_job(resources)
    mailer.is_available = True

    clock.shift(timedelta(seconds=elapsed_seconds))
    await run_invitation_job(resources)

    assert len(mailer.mails) == expected_mail_count


async def test_invitation_fails_after_the_last_retry(failed_user, create_client, admin):
    admin_client = await create_client(admin)

    assert await get_progress(admin_client) == {"unsent": 0, "queued": 0, "sent": 0, "failed": 1}


async def test_send_queues_a_failed_invitation_again(failed_user, create_client, admin):
    admin_client = await create_client(admin)

    response = await admin_client.post("/invitations/send")

    assert response.json() == {"unsent": 0, "queued": 1, "sent": 0, "failed": 0}


async def test_password_sheet_resolves_a_failed_invitation(failed_user, create_client, admin):
    admin_client = await create_client(admin)

    await create_password_sheet(admin_client, failed_user)

    assert (await get_progress(admin_client))["failed"] == 0


async def test_job_resumes_an_interrupted_attempt(
    interrupted_user, resources, mailer, anonymous_client
):
    await run_invitation_job(resources)

    password = get_mailed_password(mailer.mails[0])
    assert await is_temporary_password_valid(anonymous_client, interrupted_user, password)


async def test_job_keeps_a_password_issued_after_queuing(
    queued_user, resources, admin_client, anonymous_client, mailer
):
    password = get_sheet_password(await create_password_sheet(admin_client, queued_user))

    await run_invitation_job(resources)

    assert await is_temporary_password_valid(anonymous_client, queued_user, password)
    assert mailer.mails == []


async def test_job_keeps_a_password_issued_after_an_interruption(
    interrupted_user, resources, admin_client, anonymous_client
):
    password = get_sheet_password(await create_password_sheet(admin_client, interrupted_user))

    await run_invitation_job(resources)

    assert await is_temporary_password_valid(anonymous_client, interrupted_user, password)


async def test_job_keeps_a_password_issued_during_a_failed_delivery(
    queued_user, resources, admin_client, anonymous_client, mailer
):
    passwords = []

    async def issue_password_and_fail(_):
        passwords.append(get_sheet_password(await create_password_sheet(admin_client, queued_user)))
        raise MailDeliveryError("SMTP timeout")

    with patch.object(mailer, "send_mail", issue_password_and_fail):
        await run_invitation_job(resources)

    assert await is_temporary_password_valid(anonymous_client, queued_user, passwords[0])


async def test_job_drops_a_user_deactivated_after_queuing(
    queued_user, resources, admin_client, mailer
):
    await post_user_action(admin_client, queued_user, "deactivate")

    await run_invitation_job(resources)

    assert mailer.mails == []
    assert (await get_progress(admin_client))["queued"] == 0


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/invitations/send"), ("GET", "/invitations/progress")]
)
async def test_approver_is_forbidden(approver_client, method, path):
    assert (await approver_client.request(method, path)).status_code == 403
