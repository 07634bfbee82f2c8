import pytest

from tests.contractors.api import update_settings
from tests.holidays.api import create_holiday, delete_holiday, import_holidays, update_holiday
from tests.requests.api import create_draft, get_request, post_action, submit_vacation
from tests.transactions import run_overlapping_calls
from tests.vacation.api import approve_vacation, get_balance, list_ledger_entries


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

    assert (await get_request(employee_client, submitted)).json()["payload"]["days"] == 4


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

    assert (await get_request(employee_client, approved)).json()["payload"]["days"] == 4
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
    recounted = await get_request(admin_client, approved)

    await post_action(admin_client, recounted, "cancel", comment="Project extended")

    entry = (await list_ledger_entries(employee_client))[0]
    assert (entry["adjustmentType"], entry["days"]) == ("cancellation", 4)


@pytest.mark.parametrize("remove_working_day", [create_holiday, add_weekend_day])
async def test_submit_during_calendar_change_reads_new_calendar(
    employee_client, admin_client, remove_working_day, resources
):
    draft = await create_vacation_draft(employee_client)

    await run_overlapping_calls(
        resources.engine,
        remove_working_day(admin_client),
        post_action(employee_client, draft, "submit"),
    )

    assert (await get_balance(employee_client))["pending"] == 4


async def test_calendar_change_during_submit_recounts_it(employee_client, admin_client, run_race):
    draft = await create_vacation_draft(employee_client)

    await run_race(
        post_action(employee_client, draft, "submit"),
        create_holiday(admin_client),
    )

    assert (await get_balance(employee_client))["pending"] == 4


async def test_approval_during_recount_gets_version_conflict(
    employee_client, approver_client, admin_client, run_race
):
    submitted = await submit_vacation(employee_client)

    _, response = await run_race(
        create_holiday(admin_client),
        post_action(approver_client, submitted, "approve"),
    )

    assert response.json()["code"] == "version_conflict"
    assert (await get_balance(employee_client))["available"] == 26


async def test_calendar_change_during_approval_refunds_day(
    employee_client, approver_client, admin_client, run_race
):
    submitted = await submit_vacation(employee_client)

    await run_race(
        post_action(approver_client, submitted, "approve"),
        create_holiday(admin_client),
    )

    balance = await get_balance(employee_client)
    assert (balance["taken"], balance["available"]) == (5, 26)
