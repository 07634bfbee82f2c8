from datetime import date

import pytest

from crewdesk.sites.models import SiteAssignment
from crewdesk.users.models import Role, UserStatus
from tests.users.api import list_full_names


@pytest.fixture(autouse=True)
async def create_users(factory, contractor, admin, employee, other_contractor_admin):
    await factory.create_user(
        contractor,
        full_name="Anil Thapa",
        email="welder@example.com",
        employee_number="01107",
        status=UserStatus.INVITED,
    )
    await factory.create_user(
        contractor, full_name="Yusuf Nasser", role=Role.APPROVER, status=UserStatus.DISABLED
    )


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Anil Thapa", "Dana Yousef", "Imran Khan", "Omar Said", "Yusuf Nasser"]),
        ({"search": "THAPA an"}, ["Anil Thapa"]),
        ({"search": "welder@"}, ["Anil Thapa"]),
        ({"search": "1107"}, ["Anil Thapa"]),
        ({"search": "%"}, []),
        ({"search": "_"}, []),
        ({"search": "\\a"}, []),
        ({"role": "approver"}, ["Omar Said", "Yusuf Nasser"]),
        ({"status": "invited"}, ["Anil Thapa"]),
        ({"role": "approver", "status": "disabled"}, ["Yusuf Nasser"]),
        ({"canApprove": True}, ["Dana Yousef", "Omar Said"]),
    ],
)
async def test_list_filters_users_in_name_order(admin_client, params, expected_names):
    response = await admin_client.get("/users", params=params)

    assert list_full_names(response) == expected_names


@pytest.mark.parametrize("full_name", ["عمران خان", "Émile Roux", "İlhan Kaya"])
async def test_search_finds_non_ascii_name(admin_client, factory, contractor, full_name):
    await factory.create_user(contractor, full_name=full_name)

    response = await admin_client.get("/users", params={"search": full_name})

    assert list_full_names(response) == [full_name]


async def test_list_filters_by_approver(admin_client, approver):
    response = await admin_client.get("/users", params={"approverId": str(approver.id)})

    assert list_full_names(response) == ["Imran Khan"]


async def test_cursor_continues_in_name_order(admin_client):
    first_page = (await admin_client.get("/users?limit=3")).json()

    response = await admin_client.get("/users", params={"cursor": first_page["nextCursor"]})

    assert list_full_names(response) == ["Omar Said", "Yusuf Nasser"]


async def test_row_carries_approver_and_current_site(admin_client, factory, employee):
    await factory.insert_record(
        SiteAssignment(user_id=employee.id, site_code="JUB-02", start_date=date(2027, 1, 3))
    )

    response = await admin_client.get("/users?search=imran")

    [row] = response.json()["items"]
    assert (row["approver"]["fullName"], row["currentSiteCode"]) == ("Omar Said", "JUB-02")


async def test_approver_lists_only_assigned_users(approver_client):
    response = await approver_client.get("/users")

    assert list_full_names(response) == ["Imran Khan"]


@pytest.mark.parametrize(
    ("params", "expected_counts"),
    [
        ({}, {"total": 5, "invited": 1, "active": 3, "disabled": 1}),
        ({"role": "approver"}, {"total": 2, "invited": 0, "active": 1, "disabled": 1}),
        ({"search": "anil"}, {"total": 1, "invited": 1, "active": 0, "disabled": 0}),
    ],
)
async def test_counts_follow_search_and_role(admin_client, params, expected_counts):
    response = await admin_client.get("/users/counts", params=params)

    assert response.json() == expected_counts


async def test_approver_counts_only_assigned_users(approver_client):
    response = await approver_client.get("/users/counts")

    assert response.json()["total"] == 1
