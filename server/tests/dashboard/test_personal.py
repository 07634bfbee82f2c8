from datetime import timedelta

import pytest

from tests.requests.api import create_draft, post_action, submit_overtime, submit_vacation
from tests.timesheets.api import (
    post_timesheet_action,
    return_timesheet,
    save_timesheet,
    submit_timesheet,
)


async def get_dashboard(client):
    return (await client.get("/dashboard")).raise_for_status().json()


@pytest.fixture
async def returned_overtime(employee_client, approver_client):
    submitted = await submit_overtime(employee_client)
    return await post_action(approver_client, submitted, "return", comment="Check the hours")


@pytest.fixture
async def returned_timesheet(employee_client, approver_client):
    return await return_timesheet(approver_client, await submit_timesheet(employee_client))


async def test_status_counts_cover_every_status(employee_client, returned_overtime):
    await create_draft(employee_client, "travel", {})
    await submit_vacation(employee_client)
    await submit_overtime(employee_client)

    dashboard = await get_dashboard(employee_client)

    assert dashboard["statusCounts"] == {
        "draft": 1,
        "submitted": 2,
        "returned": 1,
        "approved": 0,
        "rejected": 0,
        "withdrawn": 0,
        "processed": 0,
    }


async def test_balance_reserves_submitted_vacation(employee_client):
    await submit_vacation(employee_client)

    balance = (await get_dashboard(employee_client))["balance"]

    assert (balance["pending"], balance["available"]) == (5, 25)


async def test_current_week_is_present_before_first_save(employee_client):
    week = (await get_dashboard(employee_client))["currentWeek"]

    assert week == {"weekStart": "2027-01-10", "timesheetId": None, "status": None, "totalHours": 0}


async def test_current_week_shows_saved_hours(employee_client):
    await save_timesheet(employee_client, "2027-01-10")

    week = (await get_dashboard(employee_client))["currentWeek"]

    assert (week["status"], week["totalHours"]) == ("draft", 8)


async def test_latest_changes_are_five_newest(employee_client, approver_client, returned_overtime):
    resubmitted = await post_action(employee_client, returned_overtime, "resubmit")
    await post_action(employee_client, await submit_vacation(employee_client), "withdraw")
    await post_action(approver_client, resubmitted, "approve")

    changes = (await get_dashboard(employee_client))["latestChanges"]

    assert [
        (change["request"]["type"], change["action"], change["actor"]["fullName"])
        for change in changes
    ] == [
        ("overtime", "approve", "Omar Said"),
        ("vacation", "withdraw", "Imran Khan"),
        ("vacation", "submit", "Imran Khan"),
        ("overtime", "resubmit", "Imran Khan"),
        ("overtime", "return", "Omar Said"),
    ]


async def test_returned_requests_name_newest(employee_client, approver_client, returned_overtime):
    vacation = await submit_vacation(employee_client)
    await post_action(approver_client, vacation, "return", comment="Pick another week")

    dashboard = await get_dashboard(employee_client)

    assert dashboard["returnedRequests"] == {"count": 2, "newestId": vacation.json()["id"]}


async def test_returned_requests_omit_resubmitted(employee_client, returned_overtime):
    await post_action(employee_client, returned_overtime, "resubmit")

    dashboard = await get_dashboard(employee_client)

    assert dashboard["returnedRequests"] == {"count": 0, "newestId": None}


@pytest.mark.parametrize(
    ("age", "expected_count"),
    [(timedelta(days=30, minutes=-1), 1), (timedelta(days=30, minutes=1), 0)],
)
async def test_returned_requests_span_thirty_days(
    clock, create_client, employee, returned_overtime, age, expected_count
):
    clock.shift(age)

    dashboard = await get_dashboard(await create_client(employee))

    assert dashboard["returnedRequests"]["count"] == expected_count


async def test_returned_timesheets_omit_other_statuses(employee_client, returned_timesheet):
    await submit_timesheet(employee_client, "2026-12-27")

    dashboard = await get_dashboard(employee_client)

    assert [week["weekStart"] for week in dashboard["returnedTimesheets"]] == ["2027-01-03"]


async def test_last_week_is_reported_when_not_started(clock, create_client, employee):
    clock.shift(timedelta(weeks=1))

    week = (await get_dashboard(await create_client(employee)))["unsubmittedLastWeek"]

    assert (week["weekStart"], week["status"]) == ("2027-01-10", None)


async def test_last_week_is_reported_when_draft(employee_client):
    await save_timesheet(employee_client)

    week = (await get_dashboard(employee_client))["unsubmittedLastWeek"]

    assert (week["weekStart"], week["status"]) == ("2027-01-03", "draft")


async def test_last_week_is_omitted_before_join_date(employee_client):
    assert (await get_dashboard(employee_client))["unsubmittedLastWeek"] is None


async def test_last_week_is_omitted_when_submitted(clock, create_client, employee):
    clock.shift(timedelta(weeks=1))
    client = await create_client(employee)
    await submit_timesheet(client, "2027-01-10")

    assert (await get_dashboard(client))["unsubmittedLastWeek"] is None


async def test_last_week_is_omitted_when_returned(employee_client, returned_timesheet):
    assert (await get_dashboard(employee_client))["unsubmittedLastWeek"] is None


async def test_timesheet_decision_is_an_unread_notification(employee_client, approver_client):
    await post_timesheet_action(approver_client, await submit_timesheet(employee_client), "approve")

    assert (await get_dashboard(employee_client))["unreadNotificationCount"] == 1


async def test_dashboard_omits_records_of_assigned_users(
    approver_client, returned_overtime, returned_timesheet
):
    dashboard = await get_dashboard(approver_client)

    assert (dashboard["statusCounts"]["returned"], dashboard["returnedRequests"]["count"]) == (0, 0)
    assert (dashboard["latestChanges"], dashboard["returnedTimesheets"]) == ([], [])
