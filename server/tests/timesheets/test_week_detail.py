from datetime import date

import pytest

from crewdesk.contractors.models import Holiday
from crewdesk.sites.models import SiteAssignment
from tests.requests.api import post_action, submit_overtime, submit_vacation
from tests.timesheets.api import save_timesheet, submit_timesheet


async def get_day_values(client, field):
    """Return `field` of each day in the week of 3 to 9 January."""
    response = await client.get("/timesheets/weeks/2027-01-03")
    return [day[field] for day in response.json()["days"]]


@pytest.mark.parametrize(
    ("week_start_day", "expected_bounds"),
    [
        (0, ("2027-01-03", "2027-01-09")),
        (1, ("2027-01-04", "2027-01-10")),
        (2, ("2027-01-05", "2027-01-11")),
        (3, ("2027-01-06", "2027-01-12")),
        (4, ("2026-12-31", "2027-01-06")),
        (5, ("2027-01-01", "2027-01-07")),
        (6, ("2027-01-02", "2027-01-08")),
    ],
)
async def test_week_follows_week_start_day(factory, create_client, week_start_day, expected_bounds):
    contractor = await factory.create_contractor(week_start_day=week_start_day)
    client = await create_client(await factory.create_user(contractor))

    week = (await client.get("/timesheets/weeks/2027-01-06")).json()

    assert (week["weekStart"], week["submittableFrom"]) == expected_bounds


@pytest.mark.parametrize(
    ("day", "expected_status_code"),
    [("1899-12-31", 422), ("1900-01-01", 200), ("2100-12-31", 200), ("2101-01-01", 422)],
)
async def test_week_date_is_bounded(employee_client, day, expected_status_code):
    response = await employee_client.get(f"/timesheets/weeks/{day}")

    assert response.status_code == expected_status_code


async def test_first_week_has_no_timesheet_and_no_previous_entries(employee_client):
    week = (await employee_client.get("/timesheets/weeks/2027-01-10")).json()

    assert (week["timesheet"], week["previousEntries"]) == (None, [])


async def test_week_carries_its_timesheet(employee_client):
    submitted = await submit_timesheet(employee_client, "2027-01-03")

    week = (await employee_client.get("/timesheets/weeks/2027-01-09")).json()

    assert week["timesheet"] == submitted.json()


async def test_week_carries_previous_weeks_entries(employee_client):
    await save_timesheet(employee_client, "2027-01-03")

    week = (await employee_client.get("/timesheets/weeks/2027-01-10")).json()

    assert [entry["regularHours"] for entry in week["previousEntries"]] == [8, 0, 0, 0, 0, 0, 0]


async def test_days_mark_weekend(employee_client):
    values = await get_day_values(employee_client, "isWeekend")

    assert values == [False, False, False, False, False, True, True]


async def test_days_name_own_contractors_holidays(factory, contractor, employee_client):
    other_id = (await factory.create_contractor()).id
    await factory.insert_record(Holiday(contractor_id=other_id, date=date(2027, 1, 4), name="Eid"))
    await factory.insert_record(
        Holiday(contractor_id=contractor.id, date=date(2027, 1, 3), name="Shutdown")
    )

    values = await get_day_values(employee_client, "holidayName")

    assert values == ["Shutdown", None, None, None, None, None, None]


async def test_days_mark_approved_leave_only(employee_client, approver_client):
    annual = await submit_vacation(employee_client, "2026-12-30", "2027-01-03")
    sick = await submit_vacation(
        employee_client, "2027-01-05", "2027-01-05", leaveType="sick", halfDay=True
    )
    await submit_vacation(employee_client, "2027-01-06", "2027-01-06")
    await post_action(approver_client, annual, "approve")
    await post_action(approver_client, sick, "approve")

    values = await get_day_values(employee_client, "leave")

    assert values[:4] == [
        {"type": "annual", "halfDay": False},
        None,
        {"type": "sick", "halfDay": True},
        None,
    ]


async def test_days_sum_approved_overtime_only(employee_client, approver_client):
    await post_action(approver_client, await submit_overtime(employee_client, hours=2), "approve")
    await post_action(approver_client, await submit_overtime(employee_client, hours=1.5), "approve")
    await submit_overtime(employee_client, hours=4)

    values = await get_day_values(employee_client, "approvedOvertimeHours")

    assert values == [0, 0, 0, 3.5, 0, 0, 0]


async def test_days_name_assigned_site(factory, employee, employee_client):
    period = {"start_date": date(2027, 1, 4), "end_date": date(2027, 1, 5)}
    await factory.insert_record(SiteAssignment(user_id=employee.id, site_code="JUB-02", **period))

    values = await get_day_values(employee_client, "assignedSiteCode")

    assert values == [None, "JUB-02", "JUB-02", None, None, None, None]


async def test_approver_sees_owner_and_owners_days(employee_client, approver_client):
    await post_action(approver_client, await submit_overtime(employee_client, hours=2), "approve")
    submitted = await submit_timesheet(employee_client)

    timesheet = (await approver_client.get(f"/timesheets/{submitted.json()['id']}")).json()

    assert timesheet["owner"]["fullName"] == "Imran Khan"
    assert timesheet["days"][3] == {
        "date": "2027-01-06",
        "isWeekend": False,
        "holidayName": None,
        "leave": None,
        "approvedOvertimeHours": 2,
        "assignedSiteCode": None,
    }
