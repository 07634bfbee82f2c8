import asyncio

import pytest

from crewdesk.contractors.service import run_for_each_contractor
from tests.audit.api import get_latest_audit_entry
from tests.contractors.api import DEFAULT_SETTINGS, update_settings
from tests.timesheets.api import save_timesheet


async def test_employee_reads_settings(employee_client, contractor):
    response = await employee_client.get("/contractor")

    assert response.json() == {
        **DEFAULT_SETTINGS,
        "id": str(contractor.id),
        "isWeekStartLocked": False,
    }


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "هاربر لاين"),
        ("weekStartDay", 6),
        ("weekendDays", []),
        ("weekendDays", [0, 1, 2, 3, 4, 5]),
        ("maxOvertimeHoursPerWeek", 0),
        ("maxOvertimeHoursPerWeek", 12.25),
        ("maxOvertimeHoursPerWeek", 168),
        ("timeZone", "America/Toronto"),
        ("currency", "AED"),
    ],
)
async def test_update_stores_value(admin_client, field, value):
    await update_settings(admin_client, **{field: value})

    settings = (await admin_client.get("/contractor")).json()

    assert (settings[field], settings["version"]) == (value, 2)


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", " ", "required"),
        ("weekStartDay", 7, "too_large"),
        ("weekendDays", [0, 1, 2, 3, 4, 5, 6], "working_day_required"),
        ("maxOvertimeHoursPerWeek", -0.5, "too_small"),
        ("maxOvertimeHoursPerWeek", 168.5, "too_large"),
        ("maxOvertimeHoursPerWeek", 12.125, "too_many_decimals"),
        ("timeZone", "Asia", "invalid_value"),
        ("timeZone", "localtime", "invalid_value"),
        ("currency", "ABC", "invalid_value"),
    ],
)
async def test_update_rejects_invalid_value(admin_client, field, value, expected_code):
    response = await update_settings(admin_client, **{field: value})

    assert response.status_code == 422
    assert response.json()["fields"][field]["code"] == expected_code


async def test_update_without_a_difference_keeps_version(admin_client):
    response = await update_settings(admin_client, weekendDays=[6, 5, 5])

    assert response.json()["version"] == 1


async def test_update_rejects_stale_version(admin_client):
    await update_settings(admin_client, currency="AED")

    response = await update_settings(admin_client, currency="QAR", version=1)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_approver_cannot_update_settings(approver_client):
    response = await update_settings(approver_client, currency="AED")

    assert response.status_code == 403


async def test_update_is_audited(admin_client):
    await update_settings(admin_client, maxOvertimeHoursPerWeek=12.5)

    entry = await get_latest_audit_entry(admin_client)

    assert entry["event"] == "settings_updated"
    assert entry["changes"] == [{"field": "maxOvertimeHoursPerWeek", "before": 20, "after": 12.5}]


async def test_timesheet_locks_week_start(admin_client, employee_client):
    await save_timesheet(employee_client)

    response = await update_settings(admin_client, weekStartDay=1)

    assert response.json()["fields"]["weekStartDay"]["code"] == "week_start_locked"


async def test_locked_week_start_leaves_other_settings_editable(admin_client, employee_client):
    await save_timesheet(employee_client)

    settings = (await update_settings(admin_client, currency="AED")).json()

    assert (settings["currency"], settings["isWeekStartLocked"]) == ("AED", True)


async def test_week_start_change_against_first_timesheet_has_one_winner(
    admin_client, employee_client
):
    responses = await asyncio.gather(
        update_settings(admin_client, weekStartDay=1), save_timesheet(employee_client)
    )

    assert sorted(response.is_success for response in responses) == [False, True]


async def test_options_name_time_zones_and_currencies(admin_client):
    options = (await admin_client.get("/contractor/options")).json()

    assert {"code": "Asia/Riyadh", "name": "Riyadh"} in options["timeZones"]
    assert {"code": "SAR", "name": "Saudi Riyal"} in options["currencies"]


async def test_job_continues_after_failing_for_a_contractor(resources, factory):
    await factory.create_contractor(name="First")
    await factory.create_contractor(name="Second")
    visited_names = set()

    async def fail_operation(session, contractor):
        visited_names.add(contractor.name)
        raise RuntimeError("operation failed")

    await run_for_each_contractor(resources, fail_operation)

    assert visited_names == {"First", "Second"}
