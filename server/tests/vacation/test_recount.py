import asyncio

import pytest
from sqlalchemy import text

from crewdesk.users.access import lock_users
from crewdesk.users.models import User
from tests.contractors.api import update_settings
from tests.holidays.api import create_holiday, delete_holiday, import_holidays, update_holiday
from tests.requests.api import create_draft, post_action, submit_vacation
from tests.vacation.api import approve_vacation, get_balance, list_ledger_entries

BLOCKED_BACKEND_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def reload_request(client, previous_response):
    return await client.get(f"/requests/{previous_response.json()['id']}")


async def wait_until_blocked(resources, backend_count):
    async with asyncio.timeout(10), resources.engine.connect() as connection:
        while await connection.scalar(BLOCKED_BACKEND_COUNT) < backend_count:
            # pg_stat_activity is constant within a transaction.
            await connection.rollback()


async def run_overlapping_calls(resources, owner, *calls):
    """Start all `calls` before any can commit; they get the lock on `owner` in the given order."""
    tasks = []
    async with resources.session_factory.begin() as session:
        await lock_users(session, User.id == owner.id)
        for call in calls:
            tasks.append(asyncio.create_task(call))
            await wait_until_blocked(resources, len(tasks))
    return await asyncio.gather(*tasks)


async def create_vacation_draft(client):
    payload = {"startDate": "2027-02-07", "endDate": "2027-02-11"}
    return await create_draft(client, "vacation", payload)


async def add_weekend_day(client):
    return await update_settings(client, weekendDays=[4, 5, 6])


@pytest.mark.parametrize("remove_working_day", [create_holiday, add_weekend_day])
async def test_recount_refunds_approved_day(
    employee_client, approver_client, admin_client, remove_working_day
):
    await approve_vacation(employee_client, approver_client)

    await remove_working_day(admin_client)

    balance = await get_balance(employee_client)
    assert (balance["taken"], balance["adjustments"], balance["available"]) == (5, 1, 26)


async def test_deleted_holiday_deducts_day_again(employee_client, approver_client, admin_client):
    await approve_vacation(employee_client, approver_client)
    holiday = await create_holiday(admin_client)

    await delete_holiday(admin_client, holiday)

    entries = await list_ledger_entries(employee_client)
    assert [(entry["adjustmentType"], entry["days"]) for entry in entries] == [
        ("recount", -1),
        ("recount", 1),
        (None, -5),
        (None, 30),
    ]


async def test_moved_holiday_recounts_previous_date(employee_client, admin_client):
    holiday = await create_holiday(admin_client)
    await submit_vacation(employee_client)

    await update_holiday(admin_client, holiday, date="2027-03-01")

    assert (await get_balance(employee_client))["pending"] == 5


async def test_import_recounts_payload_days(employee_client, admin_client):
    submitted = await submit_vacation(employee_client, "2027-02-21", "2027-02-25")

    await import_holidays(admin_client)

    assert (await reload_request(employee_client, submitted)).json()["payload"]["days"] == 4


async def test_recount_of_submitted_vacation_writes_no_adjustment(employee_client, admin_client):
    await submit_vacation(employee_client)

    await create_holiday(admin_client)

    balance = await get_balance(employee_client)
    assert (balance["pending"], balance["adjustments"]) == (4, 0)


async def test_recount_of_sick_leave_writes_no_adjustment(
    employee_client, approver_client, admin_client
):
    approved = await approve_vacation(employee_client, approver_client, leaveType="sick")

    await create_holiday(admin_client)

    assert (await reload_request(employee_client, approved)).json()["payload"]["days"] == 4
    assert (await get_balance(employee_client))["available"] == 30


async def test_recount_refunds_half_day(employee_client, approver_client, admin_client):
    await approve_vacation(
        employee_client, approver_client, "2027-02-09", "2027-02-09", halfDay=True
    )

    await create_holiday(admin_client)

    assert (await get_balance(employee_client))["adjustments"] == 0.5


@pytest.mark.parametrize(("end_date", "expected_days"), [("2027-01-09", 0), ("2027-01-10", 1)])
async def test_recount_skips_ended_vacation(
    employee_client, approver_client, admin_client, end_date, expected_days
):
    await approve_vacation(employee_client, approver_client, "2027-01-04", end_date)

    await create_holiday(admin_client, "2027-01-05")

    assert (await get_balance(employee_client))["adjustments"] == expected_days


async def test_recount_skips_cancelled_vacation(employee_client, approver_client, admin_client):
    approved = await approve_vacation(employee_client, approver_client)
    await post_action(admin_client, approved, "cancel", comment="Project extended")

    await create_holiday(admin_client)

    assert (await get_balance(employee_client))["available"] == 30


async def test_cancel_after_recount_refunds_net_days(
    employee_client, approver_client, admin_client
):
    approved = await approve_vacation(employee_client, approver_client)
    await create_holiday(admin_client)
    recounted = await reload_request(admin_client, approved)

    await post_action(admin_client, recounted, "cancel", comment="Project extended")

    entry = (await list_ledger_entries(employee_client))[0]
    assert (entry["adjustmentType"], entry["days"]) == ("cancellation", 4)


@pytest.mark.parametrize("remove_working_day", [create_holiday, add_weekend_day])
async def test_submit_during_calendar_change_reads_new_calendar(
    resources, employee, employee_client, admin_client, remove_working_day
):
    draft = await create_vacation_draft(employee_client)

    await run_overlapping_calls(
        resources,
        employee,
        remove_working_day(admin_client),
        post_action(employee_client, draft, "submit"),
    )

    assert (await get_balance(employee_client))["pending"] == 4


async def test_calendar_change_during_submit_recounts_it(
    resources, employee, employee_client, admin_client
):
    draft = await create_vacation_draft(employee_client)

    await run_overlapping_calls(
        resources,
        employee,
        post_action(employee_client, draft, "submit"),
        create_holiday(admin_client),
    )

    assert (await get_balance(employee_client))["pending"] == 4


async def test_approval_during_recount_gets_version_conflict(
    resources, employee, employee_client, approver_client, admin_client
):
    submitted = await submit_vacation(employee_client)

    _, response = await run_overlapping_calls(
        resources,
        employee,
        create_holiday(admin_client),
        post_action(approver_client, submitted, "approve"),
    )

    assert response.json()["code"] == "version_conflict"
    assert (await get_balance(employee_client))["available"] == 26


async def test_calendar_change_during_approval_refunds_day(
    resources, employee, employee_client, approver_client, admin_client
):
    submitted = await submit_vacation(employee_client)

    await run_overlapping_calls(
        resources,
        employee,
        post_action(approver_client, submitted, "approve"),
        create_holiday(admin_client),
    )

    balance = await get_balance(employee_client)
    assert (balance["taken"], balance["available"]) == (5, 26)
