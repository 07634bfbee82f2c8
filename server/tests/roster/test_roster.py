from datetime import date

import pytest

from tests.requests.api import post_action, submit_vacation
from tests.requests.records import build_assignment
from tests.sites.api import create_site


@pytest.fixture
async def approved_leave(employee_client, approver_client):
    """Imran Khan is on leave today."""
    submitted = await submit_vacation(employee_client, "2027-01-10", "2027-01-14")
    return await post_action(approver_client, submitted, "approve")


@pytest.fixture
async def roster_users(factory, contractor, employee, admin_client, approved_leave):
    """Imran Khan and Anil Thapa are at JUB-02 and Bilal Ahmed at a site that is not listed."""
    anil = await factory.create_user(contractor, full_name="Anil Thapa")
    bilal = await factory.create_user(contractor, full_name="Bilal Ahmed")
    await factory.insert_record(build_assignment(employee, "jub-02"))
    await factory.insert_record(build_assignment(anil, "JUB-02"))
    await factory.insert_record(build_assignment(bilal, "Gate 4"))
    await create_site(admin_client, "JUB-02", "Jubail refinery", "Gulf Petro")


async def list_names(client, **params):
    response = await client.get("/roster", params=params)
    return [entry["fullName"] for entry in response.json()["items"]]


async def test_summary_counts_people_by_site_and_state(roster_users, admin_client):
    response = await admin_client.get("/roster/summary")

    assert response.json() == {
        "onSiteCount": 2,
        "onLeaveCount": 1,
        "unassignedCount": 2,
        "sites": [
            {
                "siteCode": "Gate 4",
                "name": None,
                "client": None,
                "onSiteCount": 1,
                "onLeaveCount": 0,
            },
            {
                "siteCode": "JUB-02",
                "name": "Jubail refinery",
                "client": "Gulf Petro",
                "onSiteCount": 1,
                "onLeaveCount": 1,
            },
        ],
    }


async def test_summary_of_approver_counts_visible_people(roster_users, approver_client):
    summary = (await approver_client.get("/roster/summary")).json()

    assert (summary["onSiteCount"], summary["onLeaveCount"], summary["unassignedCount"]) == (
        0,
        1,
        1,
    )


async def test_leave_without_site_counts_as_on_leave(approved_leave, approver_client):
    summary = (await approver_client.get("/roster/summary")).json()

    assert summary == {"onSiteCount": 0, "onLeaveCount": 1, "unassignedCount": 1, "sites": []}


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"siteCode": "JUB-02"}, ["Anil Thapa", "Imran Khan"]),
        ({"siteCode": "JUB-02", "state": "on_site"}, ["Anil Thapa"]),
        ({"state": "on_site"}, ["Anil Thapa", "Bilal Ahmed"]),
        ({"state": "on_leave"}, ["Imran Khan"]),
        ({"state": "unassigned"}, ["Dana Yousef", "Omar Said"]),
        ({"search": "bilal"}, ["Bilal Ahmed"]),
    ],
)
async def test_list_applies_filters(roster_users, admin_client, params, expected_names):
    assert await list_names(admin_client, **params) == expected_names


async def test_cursor_continues_list(roster_users, admin_client):
    cursor = (await admin_client.get("/roster", params={"limit": 3})).json()["nextCursor"]

    assert await list_names(admin_client, cursor=cursor) == ["Imran Khan", "Omar Said"]


async def test_approver_lists_visible_people(roster_users, approver_client):
    assert await list_names(approver_client) == ["Imran Khan", "Omar Said"]


async def test_entry_describes_assignment_and_leave(roster_users, employee, admin_client):
    response = await admin_client.get("/roster", params={"state": "on_leave"})

    assert response.json()["items"] == [
        {
            "id": str(employee.id),
            "fullName": "Imran Khan",
            "employeeNumber": employee.employee_number,
            "state": "on_leave",
            "siteCode": "JUB-02",
            "assignmentStartDate": "2027-01-01",
            "assignmentEndDate": None,
            "leaveEndDate": "2027-01-14",
        }
    ]


@pytest.mark.parametrize(
    ("day", "expected_names"),
    [(date(2027, 1, 9), []), (date(2027, 1, 10), ["Imran Khan"]), (date(2027, 1, 11), [])],
)
async def test_on_site_requires_assignment_today(
    factory, employee, admin_client, day, expected_names
):
    await factory.insert_record(build_assignment(employee, start_date=day, end_date=day))

    assert await list_names(admin_client, state="on_site") == expected_names


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_names"),
    [
        ("2027-01-07", "2027-01-09", []),
        ("2027-01-10", "2027-01-10", ["Imran Khan"]),
        ("2027-01-11", "2027-01-12", []),
    ],
)
async def test_on_leave_requires_leave_today(
    employee_client, approver_client, start_date, end_date, expected_names
):
    submitted = await submit_vacation(employee_client, start_date, end_date)
    await post_action(approver_client, submitted, "approve")

    assert await list_names(approver_client, state="on_leave") == expected_names


async def test_submitted_leave_is_not_counted(employee_client, approver_client):
    await submit_vacation(employee_client, "2027-01-10", "2027-01-14")

    assert await list_names(approver_client, state="on_leave") == []


async def test_cancelled_leave_is_not_counted(approved_leave, admin_client):
    await post_action(admin_client, approved_leave, "cancel", comment="Project extended")

    assert await list_names(admin_client, state="on_leave") == []


async def test_disabled_user_is_excluded(factory, contractor, admin_client):
    await factory.create_user(contractor, status="disabled")

    assert await list_names(admin_client) == ["Dana Yousef"]


async def test_user_of_other_contractor_is_excluded(factory, admin_client, other_contractor):
    await factory.create_user(other_contractor)

    assert await list_names(admin_client) == ["Dana Yousef"]


@pytest.mark.parametrize("path", ["/roster", "/roster/summary"])
async def test_employee_is_forbidden(employee_client, path):
    response = await employee_client.get(path)

    assert response.status_code == 403
