"""Adjusts balances, adds a delegation, and runs the scheduled jobs that the history needs."""

from collections.abc import Iterator
from datetime import date, timedelta
from decimal import Decimal
from functools import partial

from crewdesk.documents.jobs import notify_expiring_documents
from crewdesk.notifications.jobs import send_timesheet_reminders
from crewdesk.vacation.jobs import grant_yearly_entitlements
from dev.seed.client import SeedClient
from dev.seed.data.people import PEOPLE
from dev.seed.timeline import FIRST_DAY, Step


def build_administration_steps(client: SeedClient) -> Iterator[Step]:
    resources = client.resources
    year = client.timeline.today.year
    new_year_day = client.timeline.get_day(date(year, 1, 1))
    if new_year_day > FIRST_DAY:
        # No sample vacation is submitted between these two steps, when the balances are empty.
        yield Step((new_year_day - 1, "20:00"), partial(pay_out_unused_days, client, year - 1))
        yield Step((new_year_day, "00:00"), partial(grant_yearly_entitlements, resources))
    reason = "Worked through the shutdown weekend"
    yield Step((-5, "09:45"), partial(adjust_balance, client, "tariq", Decimal(2), reason))
    yield Step((-5, "13:00"), partial(mark_notifications_read, client))
    yield Step((-3, "09:30"), partial(create_delegation, client, "omar", "nadia", 21, 25))
    yield Step(timedelta(hours=2), partial(notify_expiring_documents, resources))
    yield Step(timedelta(minutes=20), partial(send_timesheet_reminders, resources))


async def adjust_balance(client: SeedClient, username: str, days: Decimal, reason: str) -> None:
    body = {"userId": client.user_ids[username], "days": float(days), "reason": reason}
    await client.post_json(PEOPLE[username].contractor.first_admin, "/vacation/adjustments", body)


async def pay_out_unused_days(client: SeedClient, year: int) -> None:
    """Reduce each active user's remainder of `year` to their carry_over_days."""
    for username in client.auth_session_ids:
        ledger = await client.call_api(username, "GET", "/vacation/ledger")
        unused_days = sum(entry["days"] for entry in ledger["items"] if entry["year"] == year)
        days = Decimal(PEOPLE[username].carry_over_days - unused_days)
        await adjust_balance(client, username, days, f"Unused days of {year} paid out")


async def mark_notifications_read(client: SeedClient) -> None:
    for username in client.auth_session_ids:
        await client.post_json(username, "/notifications/read", {"ids": None})


async def create_delegation(
    client: SeedClient, approver: str, delegate: str, start_day: int, end_day: int
) -> None:
    body = {
        "delegateId": client.user_ids[delegate],
        "startDate": client.timeline.format_day(start_day),
        "endDate": client.timeline.format_day(end_day),
    }
    await client.post_json(approver, "/delegations", body)
