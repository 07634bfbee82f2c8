import pytest

from crewdesk.users.models import Role
from tests.requests.api import submit_vacation
from tests.users.api import list_full_names

VISIBILITY_CASES = [
    ("owner", 200),
    ("colleague", 404),
    ("assigned_approver", 200),
    ("other_approver", 404),
    ("admin", 200),
    ("other_contractor_admin", 404),
]
USER_ADMINISTRATION_ROUTES = [
    ("PUT", "/users/{user_id}"),
    ("GET", "/users/{user_id}/open-items"),
    ("POST", "/users/{user_id}/deactivate"),
    ("POST", "/users/{user_id}/reactivate"),
    ("POST", "/users/{user_id}/reset-password"),
]


@pytest.fixture
async def users_by_relation(
    factory, contractor, employee, approver, other_approver, admin, other_contractor_admin
):
    """Users keyed by their relation to `employee`."""
    return {
        "owner": employee,
        "colleague": await factory.create_user(contractor, approver_id=approver.id),
        "assigned_approver": approver,
        "other_approver": other_approver,
        "admin": admin,
        "other_contractor_admin": other_contractor_admin,
    }


@pytest.mark.parametrize("path", ["/users/{user_id}", "/vacation/balance?userId={user_id}"])
@pytest.mark.parametrize(("relation", "expected_status"), VISIBILITY_CASES)
async def test_user_visibility_follows_relation(
    users_by_relation, create_client, employee, path, relation, expected_status
):
    client = await create_client(users_by_relation[relation])

    response = await client.get(path.format(user_id=employee.id))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("relation", "expected_status"), VISIBILITY_CASES)
async def test_request_visibility_follows_relation(
    users_by_relation, create_client, employee_client, relation, expected_status
):
    request_id = (await submit_vacation(employee_client)).json()["id"]
    client = await create_client(users_by_relation[relation])

    response = await client.get(f"/requests/{request_id}")

    assert response.status_code == expected_status


async def test_employee_cannot_see_own_approver(employee_client, approver):
    response = await employee_client.get(f"/users/{approver.id}")

    assert response.status_code == 404


async def test_approver_cannot_see_users_of_subordinate_approver(
    factory, contractor, approver, approver_client
):
    subordinate = await factory.create_user(contractor, role=Role.APPROVER, approver_id=approver.id)
    indirect_user = await factory.create_user(contractor, approver_id=subordinate.id)

    response = await approver_client.get(f"/users/{indirect_user.id}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_names"),
    [
        ("2027-01-03", "2027-01-09", []),
        ("2027-01-03", "2027-01-10", ["Imran Khan"]),
        ("2027-01-10", "2027-01-14", ["Imran Khan"]),
        ("2027-01-11", "2027-01-14", []),
    ],
)
@pytest.mark.usefixtures("employee")
async def test_delegate_sees_assigned_users_only_on_delegated_dates(
    create_delegation, create_client, approver, other_approver, start_date, end_date, expected_names
):
    await create_delegation(approver, other_approver, start_date, end_date)
    delegate_client = await create_client(other_approver)

    response = await delegate_client.get("/users")

    assert list_full_names(response) == expected_names


async def test_delegation_is_not_transitive(
    factory, contractor, create_delegation, create_client, employee, approver, other_approver
):
    third_approver = await factory.create_user(contractor, role=Role.APPROVER)
    await create_delegation(approver, other_approver)
    await create_delegation(other_approver, third_approver)
    client = await create_client(third_approver)

    response = await client.get(f"/users/{employee.id}")

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/users", "/users/counts"])
async def test_employee_cannot_list_users(employee_client, path):
    response = await employee_client.get(path)

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "path"), [("POST", "/users"), *USER_ADMINISTRATION_ROUTES])
async def test_approver_cannot_administer_users(approver_client, employee, method, path):
    body = (await approver_client.get(f"/users/{employee.id}")).json()

    response = await approver_client.request(method, path.format(user_id=employee.id), json=body)

    assert (response.status_code, response.json()["code"]) == (403, "forbidden")


@pytest.mark.parametrize(("method", "path"), USER_ADMINISTRATION_ROUTES)
async def test_other_contractor_cannot_administer_user(
    create_client, other_contractor_admin, employee_client, employee, method, path
):
    body = (await employee_client.get(f"/users/{employee.id}")).json()
    client = await create_client(other_contractor_admin)

    response = await client.request(method, path.format(user_id=employee.id), json=body)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("relation", "expected_actions"),
    [
        ("owner", []),
        ("assigned_approver", []),
        ("admin", ["edit", "reset_password", "deactivate"]),
    ],
)
async def test_user_page_is_read_only_except_for_admins(
    users_by_relation, create_client, employee, relation, expected_actions
):
    client = await create_client(users_by_relation[relation])

    response = await client.get(f"/users/{employee.id}")

    assert response.json()["allowedActions"] == expected_actions
