import pytest

from tests.requests.api import post_action, submit_overtime, submit_vacation
from tests.timesheets.api import build_entry, save_timesheet


@pytest.fixture
async def approved_vacation(employee_client, approver_client):
    submitted = await submit_vacation(employee_client, "2027-01-04", "2027-01-05")
    return await post_action(approver_client, submitted, "approve")


@pytest.fixture
async def approved_overtime(employee_client, approver_client):
    submitted = await submit_overtime(employee_client, "2027-01-06", hours=2)
    return await post_action(approver_client, submitted, "approve")


@pytest.mark.parametrize(
    ("entry", "expected_flags"),
    [
        (build_entry("2027-01-03"), []),
        (build_entry("2027-01-04"), ["hours_on_leave"]),
        (build_entry("2027-01-05", regularHours=0.01), ["hours_on_leave"]),
        (build_entry("2027-01-05", regularHours=0), []),
        (build_entry("2027-01-06"), []),
        (
            build_entry("2027-01-04", regularHours=0, overtimeReferenceHours=1),
            ["hours_on_leave", "overtime_mismatch"],
        ),
    ],
)
async def test_hours_on_leave_are_flagged(
    employee_client, approved_vacation, entry, expected_flags
):
    response = await save_timesheet(employee_client, entries=[entry])

    assert response.json()["flags"] == expected_flags


async def test_hours_on_half_day_leave_are_not_flagged(employee_client, approver_client):
    vacation = await submit_vacation(employee_client, "2027-01-04", "2027-01-04", halfDay=True)
    await post_action(approver_client, vacation, "approve")

    response = await save_timesheet(employee_client, entries=[build_entry("2027-01-04")])

    assert response.json()["flags"] == []


async def test_hours_on_cancelled_leave_are_not_flagged(
    employee_client, admin_client, approved_vacation
):
    await post_action(admin_client, approved_vacation, "cancel", comment="Project extended")

    response = await save_timesheet(employee_client, entries=[build_entry("2027-01-04")])

    assert response.json()["flags"] == []


@pytest.mark.parametrize(
    ("date", "hours", "expected_flags"),
    [
        ("2027-01-06", 2, []),
        ("2027-01-06", 1.99, ["overtime_mismatch"]),
        ("2027-01-06", 2.01, ["overtime_mismatch"]),
        ("2027-01-06", 0, ["overtime_mismatch"]),
        ("2027-01-07", 2, ["overtime_mismatch"]),
    ],
)
async def test_overtime_is_compared_by_date(
    employee_client, approved_overtime, date, hours, expected_flags
):
    entries = [build_entry(date, overtimeReferenceHours=hours)]

    response = await save_timesheet(employee_client, entries=entries)

    assert response.json()["flags"] == expected_flags


async def test_approved_and_processed_overtime_are_summed(
    employee_client, approver_client, admin_client, approved_overtime
):
    await post_action(admin_client, approved_overtime, "process")
    await post_action(approver_client, await submit_overtime(employee_client, hours=1), "approve")
    entries = [build_entry("2027-01-06", overtimeReferenceHours=3)]

    response = await save_timesheet(employee_client, entries=entries)

    assert response.json()["flags"] == []


async def test_undecided_requests_cause_no_flag(employee_client):
    await submit_vacation(employee_client, "2027-01-04", "2027-01-04")
    await submit_overtime(employee_client, "2027-01-06")

    response = await save_timesheet(employee_client, entries=[build_entry("2027-01-04")])

    assert response.json()["flags"] == []


async def test_other_users_requests_cause_no_flag(
    employee_client, approver_client, approved_vacation, approved_overtime
):
    await save_timesheet(employee_client, entries=[build_entry("2027-01-04")])

    response = await save_timesheet(approver_client, entries=[build_entry("2027-01-04")])

    assert response.json()["flags"] == []
