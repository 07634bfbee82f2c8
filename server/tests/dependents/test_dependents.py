from datetime import UTC, datetime
from unittest.mock import ANY

import pytest

from crewdesk.users.models import Role
from tests.dependents.api import create_dependent, delete_dependent, update_dependent
from tests.documents.api import create_document


async def test_create_returns_the_dependent(employee_client, employee):
    response = await create_dependent(employee_client, fullName=" سارة خان ")

    assert response.status_code == 201
    assert response.json() == {
        "id": ANY,
        "userId": str(employee.id),
        "fullName": "سارة خان",
        "relation": "child",
        "birthDate": "2019-05-04",
        "documentId": None,
        "document": None,
        "version": 1,
        "allowedActions": ["edit", "delete"],
    }


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("fullName", " ", "required"),
        ("fullName", "a" * 201, "too_long"),
        ("fullName", "Sara\x00", "invalid_value"),
        ("relation", "cousin", "invalid_value"),
        ("birthDate", None, "required"),
        ("birthDate", "1899-12-31", "date_out_of_range"),
        ("birthDate", "2027-01-11", "date_in_future"),
    ],
)
async def test_create_rejects_invalid_field(employee_client, field, value, expected_code):
    response = await create_dependent(employee_client, **{field: value})

    assert (response.status_code, response.json()["fields"][field]["code"]) == (422, expected_code)


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(20, 422), (21, 201)])
async def test_birth_date_limit_follows_the_contractor_time_zone(
    create_client, employee, clock, utc_hour, expected_status
):
    clock.move_to(datetime(2027, 1, 10, utc_hour, tzinfo=UTC).timestamp())
    client = await create_client(employee)

    response = await create_dependent(client, birthDate="2027-01-11")

    assert response.status_code == expected_status


async def test_create_rejects_document_of_another_user(employee_client, approver_client):
    document_id = await create_document(employee_client)

    response = await create_dependent(approver_client, documentId=document_id)

    assert response.status_code == 404


async def test_get_includes_the_id_document(employee_client):
    document_id = await create_document(employee_client, file_name="iqama.pdf")
    created = await create_dependent(employee_client, documentId=document_id)

    response = await employee_client.get(f"/dependents/{created.json()['id']}")

    assert response.json()["document"]["fileName"] == "iqama.pdf"


async def test_update_returns_the_next_version(employee_client):
    created = await create_dependent(employee_client)
    changes = {
        "fullName": "Amina Khan",
        "relation": "spouse",
        "birthDate": "1992-02-29",
        "documentId": await create_document(employee_client),
    }

    response = await update_dependent(employee_client, created, **changes)

    assert response.json() == created.json() | changes | {"document": ANY, "version": 2}


async def test_update_removes_the_id_document(employee_client):
    document_id = await create_document(employee_client)
    created = await create_dependent(employee_client, documentId=document_id)

    response = await update_dependent(employee_client, created, documentId=None)

    assert (response.json()["documentId"], response.json()["document"]) == (None, None)


@pytest.mark.parametrize("write_dependent", [update_dependent, delete_dependent])
async def test_write_rejects_stale_version(employee_client, write_dependent):
    created = await create_dependent(employee_client)
    await update_dependent(employee_client, created, fullName="Sarah Khan")

    response = await write_dependent(employee_client, created)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


@pytest.mark.parametrize("write_dependent", [update_dependent, delete_dependent])
async def test_write_requires_the_owner(
    employee_client, approver_client, admin_client, write_dependent
):
    created = await create_dependent(employee_client)

    approver_response = await write_dependent(approver_client, created)
    admin_response = await write_dependent(admin_client, created)

    assert (approver_response.status_code, admin_response.status_code) == (403, 403)


async def test_list_pages_by_birth_date(employee_client):
    await create_dependent(employee_client, fullName="Ali Khan", birthDate="2019-05-04")
    await create_dependent(employee_client, fullName="Zara Khan", birthDate="2015-01-01")
    first_page = (await employee_client.get("/dependents?limit=1")).json()

    response = await employee_client.get("/dependents", params={"cursor": first_page["nextCursor"]})

    assert [item["fullName"] for item in response.json()["items"]] == ["Ali Khan"]


async def test_list_defaults_to_own_dependents(employee_client, admin_client):
    await create_dependent(employee_client)

    response = await admin_client.get("/dependents")

    assert response.json()["items"] == []


async def test_list_is_read_only_for_the_approver(employee_client, employee, approver_client):
    await create_dependent(employee_client)

    response = await approver_client.get(f"/dependents?userId={employee.id}")

    assert [item["allowedActions"] for item in response.json()["items"]] == [[]]


@pytest.mark.parametrize("role", [Role.EMPLOYEE, Role.APPROVER])
async def test_dependent_is_hidden_from_unrelated_user(
    employee_client, create_client, factory, contractor, role
):
    created = await create_dependent(employee_client)
    client = await create_client(await factory.create_user(contractor, role=role))

    response = await client.get(f"/dependents/{created.json()['id']}")

    assert response.status_code == 404


async def test_dependent_is_hidden_from_other_contractor(employee_client, other_contractor_client):
    created = await create_dependent(employee_client)

    response = await other_contractor_client.get(f"/dependents/{created.json()['id']}")

    assert response.status_code == 404
