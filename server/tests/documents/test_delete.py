import pytest

from tests.dependents.api import create_dependent, delete_dependent
from tests.documents.api import create_document, list_documents, list_stored_files
from tests.requests.api import create_draft, submit_request
from tests.transactions import run_overlapping_calls


async def attach_to_draft(client, document_id):
    return await create_draft(client, "travel", {}, [document_id])


async def attach_to_dependent(client, document_id):
    return await create_dependent(client, documentId=document_id)


async def test_delete_removes_the_row_and_the_file(employee_client, storage_directory):
    document_id = await create_document(employee_client)

    await employee_client.delete(f"/documents/{document_id}")

    assert await list_documents(employee_client) == []
    assert list_stored_files(storage_directory) == []


@pytest.mark.parametrize(
    ("caller", "expected_status"),
    [
        ("owner", 204),
        ("admin", 204),
        ("approver", 403),
        ("colleague", 404),
        ("other_contractor_admin", 404),
    ],
)
async def test_delete_requires_owner_or_admin(clients, caller, expected_status):
    document_id = await create_document(clients["owner"])

    response = await clients[caller].delete(f"/documents/{document_id}")

    assert response.status_code == expected_status


async def test_conflict_names_the_request(employee_client):
    document_id = await create_document(employee_client)
    payload = {"startDate": "2027-02-07", "endDate": "2027-02-07"}
    submitted = await submit_request(employee_client, "vacation", payload, [document_id])

    response = await employee_client.delete(f"/documents/{document_id}")

    assert (response.status_code, response.json()["code"]) == (409, "document_attached")
    assert response.json()["params"] == {
        "holder": "request",
        "requestId": submitted.json()["id"],
        "requestType": "vacation",
        "number": 1001,
    }


async def test_conflict_names_the_draft(employee_client):
    document_id = await create_document(employee_client)
    draft = await attach_to_draft(employee_client, document_id)

    response = await employee_client.delete(f"/documents/{document_id}")

    assert response.json()["params"] == {
        "holder": "draft",
        "requestId": draft.json()["id"],
        "requestType": "travel",
        "number": None,
    }


async def test_conflict_names_the_dependent(employee_client):
    document_id = await create_document(employee_client)
    dependent = await attach_to_dependent(employee_client, document_id)

    response = await employee_client.delete(f"/documents/{document_id}")

    assert response.json()["params"] == {
        "holder": "dependent",
        "dependentId": dependent.json()["id"],
        "fullName": "Sara Khan",
    }


async def test_conflict_names_the_candidate(admin_client, candidate):
    document_id = await create_document(admin_client, candidateId=str(candidate.id))

    response = await admin_client.delete(f"/documents/{document_id}")

    assert response.json()["params"] == {
        "holder": "candidate",
        "candidateId": str(candidate.id),
        "fullName": "Faisal Noor",
    }


async def test_document_of_deleted_dependent_can_be_deleted(employee_client):
    document_id = await create_document(employee_client)
    await delete_dependent(employee_client, await attach_to_dependent(employee_client, document_id))

    response = await employee_client.delete(f"/documents/{document_id}")

    assert response.status_code == 204


@pytest.mark.parametrize("attach_document", [attach_to_draft, attach_to_dependent])
async def test_delete_during_attach_is_a_conflict(employee_client, resources, attach_document):
    document_id = await create_document(employee_client)

    attach_response, delete_response = await run_overlapping_calls(
        resources.engine,
        attach_document(employee_client, document_id),
        employee_client.delete(f"/documents/{document_id}"),
    )

    assert (attach_response.status_code, delete_response.status_code) == (201, 409)


@pytest.mark.parametrize("attach_document", [attach_to_draft, attach_to_dependent])
async def test_attach_during_delete_is_not_found(employee_client, resources, attach_document):
    document_id = await create_document(employee_client)

    delete_response, attach_response = await run_overlapping_calls(
        resources.engine,
        employee_client.delete(f"/documents/{document_id}"),
        attach_document(employee_client, document_id),
    )

    assert (delete_response.status_code, attach_response.status_code) == (204, 404)
