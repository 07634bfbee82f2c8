from datetime import timedelta

import pytest

from crewdesk.users.models import Role, UserStatus
from tests.documents.api import create_document
from tests.requests.api import post_action, submit_insurance, submit_overtime, submit_vacation
from tests.timesheets.api import submit_timesheet


@pytest.fixture
def client(role, employee_client, approver_client, admin_client):
    """The client of the parametrized `role`."""
    return {"employee": employee_client, "approver": approver_client, "admin": admin_client}[role]


@pytest.fixture
async def open_items(employee_client, approver_client, admin):
    """Two items wait for the approver, one for the administrators, and one for processing."""
    await submit_timesheet(employee_client)
    await submit_vacation(employee_client)
    await submit_insurance(employee_client)
    await post_action(approver_client, await submit_overtime(employee_client), "approve")


@pytest.fixture
async def six_absences(factory, contractor, approver, approver_client, create_client):
    for full_name in ["Yusuf", "Tariq", "Ramon", "Joel", "Bilal", "Anil"]:
        user = await factory.create_user(contractor, approver_id=approver.id, full_name=full_name)
        vacation = await submit_vacation(await create_client(user), "2027-01-10", "2027-01-10")
        await post_action(approver_client, vacation, "approve")


@pytest.mark.parametrize(
    ("role", "path", "expected_counts"),
    [
        ("employee", "/dashboard", (1, None, None)),
        ("approver", "/dashboard", (2, 2, None)),
        ("approver", "/dashboard/approver", (2, 2, None)),
        ("admin", "/dashboard", (1, 1, 1)),
        ("admin", "/dashboard/approver", (1, 1, 1)),
        ("admin", "/dashboard/admin", (1, 1, 1)),
    ],
)
async def test_dashboard_carries_badge_counts_of_role(client, open_items, path, expected_counts):
    dashboard = (await client.get(path)).json()

    assert (
        dashboard["unreadNotificationCount"],
        dashboard["inboxCount"],
        dashboard["processingCount"],
    ) == expected_counts


@pytest.mark.parametrize(
    ("role", "path"),
    [
        ("employee", "/dashboard/approver"),
        ("employee", "/dashboard/admin"),
        ("approver", "/dashboard/admin"),
    ],
)
async def test_dashboard_rejects_lower_role(client, path):
    assert (await client.get(path)).status_code == 403


@pytest.mark.parametrize("role", ["approver", "admin"])
async def test_approval_counts_match_inbox(client, role, open_items):
    dashboard = (await client.get(f"/dashboard/{role}")).json()

    assert dashboard["approvalCounts"] == (await client.get("/approvals/counts")).json()


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_count"),
    [
        ("2027-01-07", "2027-01-09", 0),
        ("2027-01-07", "2027-01-10", 1),
        ("2027-01-10", "2027-01-12", 1),
        ("2027-01-11", "2027-01-12", 0),
    ],
)
async def test_absence_must_include_today(
    employee_client, approver_client, start_date, end_date, expected_count
):
    vacation = await submit_vacation(employee_client, start_date, end_date)
    await post_action(approver_client, vacation, "approve")

    dashboard = (await approver_client.get("/dashboard/approver")).json()

    assert dashboard["absentTodayCount"] == expected_count


async def test_undecided_vacation_is_not_an_absence_today(employee_client, approver_client):
    await submit_vacation(employee_client, "2027-01-10", "2027-01-10")

    dashboard = (await approver_client.get("/dashboard/approver")).json()

    assert (dashboard["absentTodayCount"], dashboard["absencesToday"]) == (0, [])


async def test_absences_list_five_and_count_all(approver_client, six_absences):
    dashboard = (await approver_client.get("/dashboard/approver")).json()

    names = [absence["owner"]["fullName"] for absence in dashboard["absencesToday"]]
    assert names == ["Anil", "Bilal", "Joel", "Ramon", "Tariq"]
    assert dashboard["absentTodayCount"] == 6


async def test_missing_timesheet_count_is_for_last_week(clock, create_client, employee, approver):
    clock.shift(timedelta(weeks=1))
    await submit_timesheet(await create_client(employee), "2027-01-10")
    approver_client = await create_client(approver)

    dashboard = (await approver_client.get("/dashboard/approver")).json()

    assert (dashboard["lastWeekStart"], dashboard["missingTimesheetCount"]) == ("2027-01-10", 1)


async def test_headcount_covers_own_contractor(
    factory, contractor, employee, admin_client, other_contractor
):
    await factory.create_user(contractor, status=UserStatus.INVITED)
    await factory.create_user(other_contractor, role=Role.ADMIN)

    dashboard = (await admin_client.get("/dashboard/admin")).json()

    assert dashboard["headcount"] == {"total": 4, "invited": 1, "active": 3, "disabled": 0}


async def test_admin_dashboard_counts_expiring_documents(employee_client, admin_client):
    await create_document(employee_client, docType="visa", expiryDate="2027-02-01")
    await create_document(employee_client, docType="passport", expiryDate="2030-02-01")

    dashboard = (await admin_client.get("/dashboard/admin")).json()

    assert dashboard["expiringDocumentCount"] == 1
