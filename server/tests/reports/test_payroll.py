from datetime import UTC, date, datetime

import pytest

from crewdesk.contractors.models import Holiday
from tests.reports.api import (
    download_report,
    get_open_weeks,
    get_summary,
    list_payroll_rows,
    submit_hours,
)
from tests.requests.api import post_action, submit_overtime, submit_vacation
from tests.timesheets.api import (
    build_entry,
    post_timesheet_action,
    return_timesheet,
    save_timesheet,
    submit_timesheet,
)
from tests.users.api import post_user_action


@pytest.mark.parametrize(("month", "expected_hours"), [("2026-12", 21.3), ("2027-01", 5)])
async def test_week_across_the_boundary_is_split_by_date(
    admin_client, approve_hours, month, expected_hours
):
    await approve_hours(
        "2026-12-27", {"2026-12-29": 7.1, "2026-12-30": 7.1, "2026-12-31": 7.1, "2027-01-01": 5}
    )

    summary = await get_summary(admin_client, "payroll", month)

    assert summary["regularHours"] == expected_hours


async def test_submitted_week_is_reported_and_not_counted(admin_client, employee_client):
    await submit_hours(employee_client, "2027-01-03", {"2027-01-04": 8})

    summary = await get_summary(admin_client, "payroll", "2027-01")

    assert (summary["regularHours"], summary["unapprovedWeekCount"]) == (0, 1)


async def test_overtime_counts_approved_and_processed_requests(
    admin_client, approver_client, employee_client
):
    await submit_overtime(employee_client, "2027-01-04", 1)
    await post_action(approver_client, await submit_overtime(employee_client, hours=2), "approve")
    approved = await post_action(
        approver_client, await submit_overtime(employee_client, "2027-01-31", 4.5), "approve"
    )
    await post_action(admin_client, approved, "process")

    summary = await get_summary(admin_client, "payroll", "2027-01")

    assert summary["overtimeHours"] == 6.5


async def test_overtime_reference_hours_are_not_counted(
    admin_client, approver_client, employee_client
):
    submitted = await submit_timesheet(
        employee_client, entries=[build_entry(overtimeReferenceHours=3)]
    )
    await post_timesheet_action(approver_client, submitted, "approve")

    summary = await get_summary(admin_client, "payroll", "2027-01")

    assert (summary["regularHours"], summary["overtimeHours"]) == (8, 0)


@pytest.mark.parametrize(
    ("month", "expected_days"), [("2027-01", 2), ("2027-02", 19), ("2027-03", 1)]
)
async def test_leave_is_split_by_working_date(
    admin_client, approver_client, employee_client, factory, contractor, month, expected_days
):
    holiday = Holiday(contractor_id=contractor.id, date=date(2027, 2, 22), name="Founding Day")
    await factory.insert_record(holiday)
    submitted = await submit_vacation(employee_client, "2027-01-28", "2027-03-01")
    await post_action(approver_client, submitted, "approve")

    summary = await get_summary(admin_client, "payroll", month)

    assert summary["annualLeaveDays"] == expected_days


@pytest.mark.parametrize(
    ("fields", "expected_days"),
    [
        ({"halfDay": True}, (0.5, 0, 0)),
        ({"leaveType": "sick"}, (0, 1, 0)),
        ({"leaveType": "unpaid"}, (0, 0, 1)),
    ],
)
async def test_leave_is_reported_by_type(
    admin_client, approver_client, employee_client, fields, expected_days
):
    submitted = await submit_vacation(employee_client, "2027-01-31", "2027-01-31", **fields)
    await post_action(approver_client, submitted, "approve")

    workbook = await download_report(admin_client, "payroll", "2027-01")

    assert ("00123", "Imran Khan", 0, 0, *expected_days) in list_payroll_rows(workbook)


async def test_cancelled_and_submitted_leave_is_not_counted(
    admin_client, approver_client, employee_client
):
    approved = await post_action(approver_client, await submit_vacation(employee_client), "approve")
    await post_action(admin_client, approved, "cancel", comment="Project extended")
    await submit_vacation(employee_client, "2027-02-14", "2027-02-15")

    summary = await get_summary(admin_client, "payroll", "2027-02")

    assert summary["annualLeaveDays"] == 0


async def test_disabled_user_with_hours_is_listed(admin_client, employee, approve_hours):
    await approve_hours("2026-12-27", {"2026-12-28": 8})
    await post_user_action(admin_client, employee, "deactivate")

    workbook = await download_report(admin_client, "payroll", "2026-12")

    assert list_payroll_rows(workbook) == [
        ("00123", "Imran Khan", 8, 0, 0, 0, 0),
        ("Total", None, 8, 0, 0, 0, 0),
    ]


async def test_disabled_user_without_hours_is_omitted(admin_client, employee):
    await post_user_action(admin_client, employee, "deactivate")

    workbook = await download_report(admin_client, "payroll", "2026-12")

    assert list_payroll_rows(workbook) == [("Total", None, 0, 0, 0, 0, 0)]


async def test_missing_weeks_have_ended_and_have_working_days_in_the_month(admin_client, employee):
    workbook = await download_report(admin_client, "payroll", "2027-01")

    assert get_open_weeks(workbook) == {"Imran Khan": {"Week of 3 Jan": "Missing"}}


async def test_draft_is_listed_once_its_week_has_ended(admin_client, employee_client):
    await save_timesheet(employee_client, "2027-01-03")
    await save_timesheet(employee_client, "2027-01-10")

    workbook = await download_report(admin_client, "payroll", "2027-01")

    assert get_open_weeks(workbook) == {"Imran Khan": {"Week of 3 Jan": "Draft"}}


async def test_returned_week_is_listed(admin_client, approver_client, employee_client):
    await return_timesheet(approver_client, await submit_timesheet(employee_client))

    workbook = await download_report(admin_client, "payroll", "2027-01")

    assert get_open_weeks(workbook) == {"Imran Khan": {"Week of 3 Jan": "Returned"}}


@pytest.mark.parametrize(("month", "expected_date"), [("2026-12", None), ("2027-01", "2027-01-10")])
async def test_summary_names_the_first_date_that_is_not_due(admin_client, month, expected_date):
    summary = await get_summary(admin_client, "payroll", month)

    assert summary["incompleteFromDate"] == expected_date


async def test_name_and_number_are_never_formulas(admin_client, factory, contractor):
    created_at = datetime(2026, 12, 1, tzinfo=UTC)
    await factory.create_user(
        contractor, employee_number="=1+1", full_name="=A1", created_at=created_at
    )

    workbook = await download_report(admin_client, "payroll", "2026-12")

    cells = workbook["Payroll"][5][:2]
    assert [(cell.value, cell.data_type) for cell in cells] == [("=1+1", "s"), ("=A1", "s")]
