import asyncio

import pytest
from sqlalchemy import update

from crewdesk.contractors.models import Contractor
from tests.timesheets.api import build_entry, save_timesheet, submit_timesheet
from tests.transactions import wait_for_blocked_connections


async def test_first_save_creates_draft(employee_client):
    timesheet = (await save_timesheet(employee_client)).json()

    assert (timesheet["status"], timesheet["version"]) == ("draft", 1)


async def test_save_stores_seven_entries_in_date_order(employee_client):
    entries = [build_entry("2027-01-09", regularHours=4), build_entry("2027-01-03")]

    timesheet = (await save_timesheet(employee_client, entries=entries)).json()

    assert [entry["regularHours"] for entry in timesheet["entries"]] == [8, 0, 0, 0, 0, 0, 4]
    assert timesheet["entries"][1] == {
        "date": "2027-01-04",
        "regularHours": 0,
        "overtimeReferenceHours": 0,
        "siteCode": "",
        "note": "",
    }


async def test_total_hours_is_exact_decimal_sum(employee_client):
    entries = [
        build_entry("2027-01-03", regularHours=7.1),
        build_entry("2027-01-04", regularHours=7.1),
        build_entry("2027-01-05", regularHours=7.1),
    ]

    response = await save_timesheet(employee_client, entries=entries)

    assert response.json()["totalHours"] == 21.3


async def test_total_hours_excludes_overtime_reference(employee_client):
    entries = [build_entry(regularHours=8, overtimeReferenceHours=2)]

    response = await save_timesheet(employee_client, entries=entries)

    assert response.json()["totalHours"] == 8


@pytest.mark.parametrize(
    "fields",
    [
        {"regularHours": 0},
        {"regularHours": "0e-99999"},
        {"regularHours": 24},
        {"regularHours": 7.25},
        {"regularHours": 0, "overtimeReferenceHours": 24},
        {"regularHours": 16.1, "overtimeReferenceHours": 7.9},
        {"siteCode": ""},
        {"note": "x" * 2000},
    ],
)
async def test_save_accepts_boundary_values(employee_client, fields):
    response = await save_timesheet(employee_client, entries=[build_entry(**fields)])

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("regularHours", -0.01, "too_small"),
        ("regularHours", 24.01, "too_large"),
        ("regularHours", 7.125, "too_many_decimals"),
        ("regularHours", "NaN", "invalid_value"),
        ("overtimeReferenceHours", -0.01, "too_small"),
        ("overtimeReferenceHours", 0.125, "too_many_decimals"),
        ("overtimeReferenceHours", 16.01, "daily_hours_exceeded"),
        ("date", "2027-01-02", "date_outside_week"),
        ("date", "2027-01-10", "date_outside_week"),
        ("date", "2027-01-03", "duplicate_date"),
        ("siteCode", "JUB\x0002", "invalid_value"),
        pytest.param("note", "x" * 2001, "too_long", id="note-too_long"),
    ],
)
async def test_save_names_invalid_field_by_index(employee_client, field, value, expected_code):
    entries = [build_entry("2027-01-03"), build_entry("2027-01-06") | {field: value}]

    response = await save_timesheet(employee_client, entries=entries)

    assert response.status_code == 422
    assert response.json()["fields"][f"entries.1.{field}"]["code"] == expected_code


async def test_save_rejects_eight_entries(employee_client):
    response = await save_timesheet(employee_client, entries=[build_entry()] * 8)

    assert response.json()["fields"]["entries"] == {"code": "too_many_items", "params": {"max": 7}}


@pytest.mark.parametrize(
    ("week_start", "expected_code"),
    [
        ("2027-01-02", "invalid_week_start"),
        ("2027-01-04", "invalid_week_start"),
        ("2100-12-26", "date_out_of_range"),
        ("9999-12-26", "date_out_of_range"),
    ],
)
async def test_save_rejects_invalid_week_start(employee_client, week_start, expected_code):
    response = await save_timesheet(employee_client, week_start)

    assert response.json()["fields"]["weekStart"]["code"] == expected_code


async def test_second_save_replaces_entries(employee_client):
    await save_timesheet(employee_client)
    entries = [build_entry("2027-01-04", regularHours=6)]

    timesheet = (await save_timesheet(employee_client, entries=entries, version=1)).json()

    assert [entry["regularHours"] for entry in timesheet["entries"]] == [0, 6, 0, 0, 0, 0, 0]
    assert (timesheet["totalHours"], timesheet["version"]) == (6, 2)


async def test_save_accepts_the_seven_entries_that_it_returned(employee_client):
    entries = (await save_timesheet(employee_client)).json()["entries"]

    response = await save_timesheet(employee_client, entries=entries, version=1)

    assert response.json()["entries"] == entries


@pytest.mark.parametrize("version", [None, 0, 2])
async def test_save_rejects_other_version_of_existing_week(employee_client, version):
    await save_timesheet(employee_client)

    response = await save_timesheet(employee_client, version=version)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_save_rejects_version_for_new_week(employee_client):
    response = await save_timesheet(employee_client, version=1)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_first_save_leaves_submitted_week_unchanged(employee_client):
    await submit_timesheet(employee_client)

    await save_timesheet(employee_client, entries=[build_entry(regularHours=1)])

    [timesheet] = (await employee_client.get("/timesheets")).json()["items"]
    assert (timesheet["status"], timesheet["totalHours"]) == ("submitted", 8)


async def test_concurrent_first_saves_create_one_timesheet(employee_client):
    responses = await asyncio.gather(
        save_timesheet(employee_client), save_timesheet(employee_client)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len((await employee_client.get("/timesheets")).json()["items"]) == 1


async def test_first_save_waits_for_concurrent_week_start_day_change(employee_client, resources):
    async with resources.session_factory.begin() as session:
        await session.execute(update(Contractor).values(week_start_day=1))
        save_task = asyncio.create_task(save_timesheet(employee_client))
        await wait_for_blocked_connections(resources.engine, 1)

    response = await save_task

    assert response.json()["fields"]["weekStart"] == {
        "code": "invalid_week_start",
        "params": {"weekStartDay": 1},
    }
