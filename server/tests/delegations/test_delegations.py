import asyncio

import pytest

from crewdesk.users.models import Role, UserStatus
from tests.audit.api import get_latest_audit_entry
from tests.delegations.api import create_delegation, delete_delegation
from tests.requests.api import post_action, submit_vacation


@pytest.fixture
async def delegate(factory, contractor):
    return await factory.create_user(contractor, role=Role.APPROVER, full_name="Karim Adel")


@pytest.fixture
async def delegate_client(create_client, delegate):
    return await create_client(delegate)


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_status"),
    [("2027-01-10", "2027-01-10", 200), ("2027-01-11", "2027-01-14", 404)],
)
async def test_delegate_decides_only_within_range(
    employee_client,
    approver_client,
    delegate,
    delegate_client,
    start_date,
    end_date,
    expected_status,
):
    submitted = await submit_vacation(employee_client)
    await create_delegation(approver_client, delegate, start_date, end_date)

    response = await post_action(delegate_client, submitted, "approve")

    assert response.status_code == expected_status


async def test_delete_ends_access(employee, approver_client, delegate, delegate_client):
    created = await create_delegation(approver_client, delegate)

    await delete_delegation(approver_client, created)

    assert (await delegate_client.get(f"/requests?userId={employee.id}")).status_code == 404


async def test_admin_delegates_for_approver(admin_client, approver, approver_client, delegate):
    created = await create_delegation(admin_client, delegate, approverId=str(approver.id))

    response = await approver_client.get("/delegations")

    assert created.status_code == 201
    assert response.json()["items"] == [created.json()]


async def test_delegate_lists_delegation_read_only(approver_client, delegate, delegate_client):
    await create_delegation(approver_client, delegate)

    [delegation] = (await delegate_client.get("/delegations")).json()["items"]

    assert (delegation["approver"]["fullName"], delegation["allowedActions"]) == ("Omar Said", [])


async def test_delegate_cannot_delete(approver_client, delegate, delegate_client):
    created = await create_delegation(approver_client, delegate)

    response = await delete_delegation(delegate_client, created)

    assert response.status_code == 403


async def test_unrelated_approver_cannot_find_delegation(approver_client, admin, delegate_client):
    created = await create_delegation(approver_client, admin)

    response = await delete_delegation(delegate_client, created)

    assert response.status_code == 404


async def test_approver_cannot_delegate_for_another(delegate_client, delegate, approver):
    response = await create_delegation(delegate_client, delegate, approverId=str(approver.id))

    assert response.status_code == 404


async def test_employee_cannot_delegate(employee_client, delegate):
    response = await create_delegation(employee_client, delegate)

    assert response.status_code == 403


async def test_admin_cannot_delegate_for_employee(admin_client, employee, delegate):
    response = await create_delegation(admin_client, delegate, approverId=str(employee.id))

    assert response.json()["fields"]["approverId"]["code"] == "invalid_approver"


@pytest.mark.parametrize(
    ("role", "status"),
    [
        (Role.EMPLOYEE, UserStatus.ACTIVE),
        (Role.APPROVER, UserStatus.INVITED),
        (Role.ADMIN, UserStatus.DISABLED),
    ],
)
async def test_create_rejects_ineligible_delegate(admin_client, factory, contractor, role, status):
    user = await factory.create_user(contractor, role=role, status=status)

    response = await create_delegation(admin_client, user)

    assert response.json()["fields"]["delegateId"]["code"] == "invalid_delegate"


async def test_create_rejects_approver_as_own_delegate(approver_client, approver):
    response = await create_delegation(approver_client, approver)

    assert response.json()["fields"]["delegateId"]["code"] == "invalid_delegate"


async def test_delegate_of_another_contractor_is_not_found(admin_client, other_contractor_admin):
    response = await create_delegation(admin_client, other_contractor_admin)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_code"),
    [
        ("2027-01-12", "2027-01-11", "end_before_start"),
        ("2027-01-05", "2027-01-09", "date_in_past"),
        ("2027-01-10", "2028-01-11", "date_range_too_long"),
    ],
)
async def test_create_rejects_invalid_range(
    approver_client, delegate, start_date, end_date, expected_code
):
    response = await create_delegation(approver_client, delegate, start_date, end_date)

    assert response.json()["fields"]["endDate"]["code"] == expected_code


async def test_overlap_error_describes_existing_delegation(approver_client, delegate, admin):
    await create_delegation(approver_client, delegate)

    response = await create_delegation(approver_client, admin, "2027-01-14", "2027-01-20")

    assert response.json()["fields"]["startDate"] == {
        "code": "delegation_overlap",
        "params": {
            "delegateName": "Karim Adel",
            "startDate": "2027-01-10",
            "endDate": "2027-01-14",
        },
    }


async def test_create_accepts_adjacent_range(approver_client, delegate):
    await create_delegation(approver_client, delegate)

    response = await create_delegation(approver_client, delegate, "2027-01-15", "2027-01-20")

    assert response.status_code == 201


async def test_parallel_overlapping_creates_have_one_winner(approver_client, delegate, admin):
    responses = await asyncio.gather(
        create_delegation(approver_client, delegate), create_delegation(approver_client, admin)
    )

    assert sorted(response.status_code for response in responses) == [201, 422]


@pytest.mark.usefixtures("admin", "delegate", "employee")
@pytest.mark.parametrize(
    ("search", "expected_names"), [("", ["Dana Yousef", "Karim Adel"]), ("adel", ["Karim Adel"])]
)
async def test_candidates_are_other_managers(approver_client, search, expected_names):
    response = await approver_client.get("/delegations/candidates", params={"search": search})

    assert [user["fullName"] for user in response.json()["items"]] == expected_names


async def test_create_is_audited(approver_client, admin_client, delegate):
    await create_delegation(approver_client, delegate)

    entry = await get_latest_audit_entry(admin_client)

    assert (entry["event"], entry["subjectName"]) == ("delegation_added", "Omar Said")
    assert entry["changes"][0] == {"field": "delegate", "before": None, "after": "Karim Adel"}
