from datetime import UTC, date, datetime

import pytest

from crewdesk.contractors.models import Holiday
from crewdesk.users.models import Role, UserStatus
from tests.requests.api import post_action, submit_vacation
from tests.timesheets.api import post_timesheet_action, save_timesheet, submit_timesheet

JOIN_TIME = datetime(2026, 6, 1, tzinfo=UTC)


@pytest.fixture
async def employee(factory, contractor, approver):
    return await factory.create_user(
        contractor, approver_id=approver.id, full_name="Imran Khan", created_at=JOIN_TIME
    )


async def list_missing_names(client, **params):
    response = await client.get("/team/missing-timesheets", params=params)
    return [item["owner"]["fullName"] for item in response.raise_for_status().json()["items"]]


async def test_week_defaults_to_last_week(employee, approver_client):
    [item] = (await approver_client.get("/team/missing-timesheets")).json()["items"]

    assert (item["weekStart"], item["timesheetId"], item["status"]) == ("2027-01-03", None, None)


async def test_draft_is_missing(employee_client, approver_client):
    draft = await save_timesheet(employee_client)

    [item] = (await approver_client.get("/team/missing-timesheets")).json()["items"]

    assert (item["timesheetId"], item["status"]) == (draft.json()["id"], "draft")


@pytest.mark.parametrize(
    ("day", "expected_names"),
    [("2027-01-02", ["Imran Khan"]), ("2027-01-03", []), ("2027-01-09", [])],
)
async def test_submit_covers_its_week_only(employee_client, approver_client, day, expected_names):
    await submit_timesheet(employee_client, "2027-01-03")

    assert await list_missing_names(approver_client, weekStart=day) == expected_names


@pytest.mark.parametrize(
    ("action", "expected_names"), [("approve", []), ("return", ["Imran Khan"])]
)
async def test_missing_follows_decision(employee_client, approver_client, action, expected_names):
    submitted = await submit_timesheet(employee_client)
    await post_timesheet_action(approver_client, submitted, action, comment="Noted")

    assert await list_missing_names(approver_client) == expected_names


@pytest.mark.parametrize(
    ("join_time", "expected_names"),
    [("2027-01-07T23:59+03:00", ["Anil Thapa"]), ("2027-01-08T00:00+03:00", [])],
)
async def test_user_must_have_joined_by_last_working_day(
    factory, contractor, admin_client, join_time, expected_names
):
    created_at = datetime.fromisoformat(join_time)
    await factory.create_user(contractor, full_name="Anil Thapa", created_at=created_at)

    assert await list_missing_names(admin_client) == expected_names


@pytest.mark.parametrize("status", [UserStatus.INVITED, UserStatus.DISABLED])
async def test_inactive_user_is_not_missing(factory, contractor, admin_client, status):
    await factory.create_user(contractor, status=status, created_at=JOIN_TIME)

    assert await list_missing_names(admin_client) == []


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_names"),
    [
        ("2027-01-03", "2027-01-07", ["Anil Thapa"]),
        ("2027-01-03", "2027-01-06", ["Anil Thapa", "Imran Khan"]),
        ("2027-01-04", "2027-01-07", ["Anil Thapa", "Imran Khan"]),
    ],
)
async def test_leave_on_all_working_days_exempts_its_owner(
    factory,
    contractor,
    employee_client,
    approver_client,
    admin_client,
    start_date,
    end_date,
    expected_names,
):
    await factory.create_user(contractor, full_name="Anil Thapa", created_at=JOIN_TIME)
    vacation = await submit_vacation(employee_client, start_date, end_date)
    await post_action(approver_client, vacation, "approve")

    assert await list_missing_names(admin_client) == expected_names


@pytest.mark.parametrize(("half_day", "expected_names"), [(False, []), (True, ["Imran Khan"])])
async def test_full_day_leaves_and_holiday_combine(
    factory, contractor, employee_client, approver_client, half_day, expected_names
):
    holiday = Holiday(contractor_id=contractor.id, date=date(2027, 1, 6), name="Shutdown")
    await factory.insert_record(holiday)
    first = await submit_vacation(employee_client, "2027-01-03", "2027-01-05")
    second = await submit_vacation(employee_client, "2027-01-07", "2027-01-07", halfDay=half_day)
    await post_action(approver_client, first, "approve")
    await post_action(approver_client, second, "approve")

    assert await list_missing_names(approver_client) == expected_names


async def test_undecided_leave_does_not_exempt(employee_client, approver_client):
    await submit_vacation(employee_client, "2027-01-03", "2027-01-07")

    assert await list_missing_names(approver_client) == ["Imran Khan"]


async def test_week_without_working_day_is_not_missing(factory, create_client):
    contractor = await factory.create_contractor(weekend_days=[1, 2, 3, 4, 5, 6])
    holiday = Holiday(contractor_id=contractor.id, date=date(2027, 1, 3), name="Shutdown")
    await factory.insert_record(holiday)
    admin = await factory.create_user(contractor, role=Role.ADMIN, created_at=JOIN_TIME)

    assert await list_missing_names(await create_client(admin)) == []


async def test_approver_sees_assigned_users_only(factory, contractor, employee, approver_client):
    await factory.create_user(contractor, created_at=JOIN_TIME)

    assert await list_missing_names(approver_client) == ["Imran Khan"]


async def test_admin_sees_own_contractor_only(factory, employee, admin_client, other_contractor):
    await factory.create_user(other_contractor, created_at=JOIN_TIME)

    assert await list_missing_names(admin_client) == ["Imran Khan"]


async def test_cursor_continues_in_name_order(factory, contractor, employee, admin_client):
    await factory.create_user(contractor, full_name="Anil Thapa", created_at=JOIN_TIME)
    cursor = (await admin_client.get("/team/missing-timesheets?limit=1")).json()["nextCursor"]

    assert await list_missing_names(admin_client, cursor=cursor) == ["Imran Khan"]


async def test_employee_cannot_list_missing_timesheets(employee_client):
    assert (await employee_client.get("/team/missing-timesheets")).status_code == 403
