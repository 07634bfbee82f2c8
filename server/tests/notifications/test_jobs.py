import re
from datetime import UTC, datetime, timedelta

import pytest

from crewdesk.core.jobs import run_job
from crewdesk.mail.jobs import deliver_outbox_mails
from crewdesk.notifications.jobs import enqueue_daily_digests, send_timesheet_reminders
from tests.notifications.api import get_unread_count, list_notifications
from tests.requests.api import submit_vacation
from tests.timesheets.api import submit_timesheet


@pytest.fixture
async def employee(factory, contractor, approver):
    join_time = datetime(2026, 12, 1, tzinfo=UTC)
    return await factory.create_user(contractor, approver_id=approver.id, created_at=join_time)


async def send_digests(resources):
    await run_job(resources, enqueue_daily_digests)
    await run_job(resources, deliver_outbox_mails)


@pytest.mark.usefixtures("admin")
async def test_digest_lists_waiting_items(resources, mailer, employee_client, approver):
    await submit_vacation(employee_client)
    await submit_timesheet(employee_client)

    await send_digests(resources)

    [mail] = mailer.mails
    assert (mail.recipient, mail.subject) == (approver.email, "Waiting for your decision: 2")
    assert sorted(re.findall(r"^- (.+)", mail.body, re.MULTILINE)) == [
        "Timesheets: 1",
        "Vacation: 1",
    ]


async def test_admin_gets_digest_of_unassigned_items(resources, mailer, approver_client, admin):
    await submit_vacation(approver_client)

    await send_digests(resources)

    assert [mail.recipient for mail in mailer.mails] == [admin.email]


@pytest.mark.parametrize(
    ("second_run_time", "expected_count"),
    [("2027-01-10T23:00+03:00", 1), ("2027-01-11T06:59+03:00", 1), ("2027-01-11T07:00+03:00", 2)],
)
async def test_digest_repeats_next_local_morning(
    resources, mailer, clock, employee_client, second_run_time, expected_count
):
    await submit_vacation(employee_client)
    await send_digests(resources)
    clock.move_to(datetime.fromisoformat(second_run_time).timestamp())

    await send_digests(resources)

    assert len(mailer.mails) == expected_count


async def test_reminder_names_missing_week(resources, employee_client):
    await run_job(resources, send_timesheet_reminders)

    [notification] = await list_notifications(employee_client)

    assert notification["kind"] == "timesheet_missing"
    assert notification["params"]["weekStart"] == "2027-01-03"


async def test_submitted_week_gets_no_reminder(resources, employee_client):
    await submit_timesheet(employee_client)

    await run_job(resources, send_timesheet_reminders)

    assert await get_unread_count(employee_client) == 0


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 1), (7, 2)])
async def test_reminder_is_sent_once_per_week(
    resources, clock, create_client, employee, day_count, expected_count
):
    await run_job(resources, send_timesheet_reminders)
    clock.shift(timedelta(days=day_count))

    await run_job(resources, send_timesheet_reminders)

    assert await get_unread_count(await create_client(employee)) == expected_count
