from datetime import datetime

import pytest

from tests.timesheets.api import save_timesheet, submit_timesheet


def get_week_starts(response):
    return [item["weekStart"] for item in response.json()["items"]]


@pytest.mark.parametrize(
    ("join_time", "expected_week_starts"),
    [
        ("2027-01-02T23:59+03:00", ["2027-01-10", "2027-01-03", "2026-12-27"]),
        ("2027-01-03T00:00+03:00", ["2027-01-10", "2027-01-03"]),
    ],
)
async def test_weeks_begin_with_join_week(
    factory, contractor, create_client, join_time, expected_week_starts
):
    user = await factory.create_user(contractor, created_at=datetime.fromisoformat(join_time))
    client = await create_client(user)

    response = await client.get("/timesheets/weeks")

    assert get_week_starts(response) == expected_week_starts


async def test_weeks_include_earlier_week_with_timesheet(employee_client):
    draft_id = (await save_timesheet(employee_client, "2026-12-06")).json()["id"]

    response = await employee_client.get("/timesheets/weeks")

    assert response.json()["items"] == [
        {"weekStart": "2027-01-10", "timesheetId": None, "status": None, "totalHours": 0},
        {"weekStart": "2026-12-06", "timesheetId": draft_id, "status": "draft", "totalHours": 8},
    ]


async def test_weeks_ignore_other_users_timesheets(employee_client, approver_client):
    await save_timesheet(approver_client, "2027-01-03")
    await save_timesheet(approver_client, "2027-01-10")

    response = await employee_client.get("/timesheets/weeks")

    assert [week["status"] for week in response.json()["items"]] == [None]


@pytest.mark.parametrize("path", ["/timesheets", "/timesheets/weeks"])
async def test_cursor_continues_with_older_weeks(employee_client, path):
    await save_timesheet(employee_client, "2026-12-27")
    await save_timesheet(employee_client, "2027-01-10")
    await save_timesheet(employee_client, "2027-01-03")

    first_page = await employee_client.get(path, params={"limit": 2})
    last_page = await employee_client.get(path, params={"cursor": first_page.json()["nextCursor"]})

    assert get_week_starts(first_page) == ["2027-01-10", "2027-01-03"]
    assert get_week_starts(last_page) == ["2026-12-27"]


async def test_timesheets_filter_by_status(employee_client):
    await save_timesheet(employee_client, "2027-01-10")
    await submit_timesheet(employee_client, "2027-01-03")

    response = await employee_client.get("/timesheets", params={"status": "submitted"})

    assert get_week_starts(response) == ["2027-01-03"]
