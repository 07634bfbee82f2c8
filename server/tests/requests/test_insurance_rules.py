import pytest

from tests.requests.api import (
    create_draft,
    get_request,
    post_action,
    submit_insurance,
    submit_request,
    update_request,
)
from tests.requests.records import build_dependent

pytestmark = pytest.mark.usefixtures("admin")


@pytest.fixture
async def dependent(factory, employee):
    return await factory.insert_record(build_dependent(employee, "Sara Khan"))


@pytest.fixture
async def other_dependent(factory, approver):
    return await factory.insert_record(build_dependent(approver, "Lina Said"))


def build_payload(dependent):
    return {"action": "enroll", "dependentIds": [str(dependent.id)]}


async def delete_dependent(client, dependent):
    response = await client.delete(f"/dependents/{dependent.id}", params={"version": 1})
    response.raise_for_status()


async def test_submit_requires_action(employee_client):
    response = await submit_request(employee_client, "insurance", {})

    assert response.json()["fields"] == {"action": {"code": "required", "params": {}}}


async def test_submit_accepts_request_without_dependents(employee_client):
    response = await submit_insurance(employee_client)

    assert (response.json()["status"], response.json()["dependents"]) == ("submitted", [])


async def test_detail_describes_dependents(employee_client, dependent):
    response = await submit_insurance(employee_client, [dependent.id])

    assert response.json()["dependents"] == [
        {
            "id": str(dependent.id),
            "fullName": "Sara Khan",
            "relation": "child",
            "birthDate": "2019-04-02",
            "deletedAt": None,
        }
    ]


async def test_repeated_dependent_id_is_stored_once(employee_client, dependent):
    response = await submit_insurance(employee_client, [dependent.id, dependent.id])

    assert response.json()["payload"]["dependentIds"] == [str(dependent.id)]


async def test_create_with_dependent_of_other_user_is_not_found(employee_client, other_dependent):
    response = await create_draft(employee_client, "insurance", build_payload(other_dependent))

    assert response.status_code == 404
    assert (await employee_client.get("/requests")).json()["items"] == []


async def test_admin_cannot_name_dependent_of_visible_user(admin_client, dependent):
    response = await create_draft(admin_client, "insurance", build_payload(dependent))

    assert response.status_code == 404


async def test_update_with_dependent_of_other_user_is_not_found(employee_client, other_dependent):
    draft = await create_draft(employee_client, "insurance", {})

    response = await update_request(employee_client, draft, build_payload(other_dependent))

    assert response.status_code == 404


async def test_create_accepts_deleted_dependent(employee_client, dependent):
    await delete_dependent(employee_client, dependent)

    response = await create_draft(employee_client, "insurance", build_payload(dependent))

    assert response.status_code == 201


async def test_submit_rejects_dependent_deleted_after_draft(employee_client, dependent):
    draft = await create_draft(employee_client, "insurance", build_payload(dependent))
    await delete_dependent(employee_client, dependent)

    response = await post_action(employee_client, draft, "submit")

    assert response.status_code == 422
    assert response.json()["fields"]["dependentIds"] == {
        "code": "dependent_deleted",
        "params": {"dependentId": str(dependent.id), "fullName": "Sara Khan"},
    }


async def test_closed_request_keeps_name_of_deleted_dependent(employee_client, dependent):
    submitted = await submit_insurance(employee_client, [dependent.id])
    await post_action(employee_client, submitted, "withdraw")
    await delete_dependent(employee_client, dependent)

    response = await get_request(employee_client, submitted)

    assert response.json()["dependents"][0]["fullName"] == "Sara Khan"
