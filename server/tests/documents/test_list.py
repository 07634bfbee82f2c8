import pytest

from tests.dependents.api import create_dependent
from tests.documents.api import create_document, list_documents
from tests.requests.api import create_draft


async def test_list_groups_by_type_with_newest_first(employee_client):
    await create_document(employee_client, docType="visa", file_name="old.pdf")
    await create_document(employee_client, docType="cv", file_name="cv.pdf")
    await create_document(employee_client, docType="visa", file_name="new.pdf")

    documents = await list_documents(employee_client)

    assert [document["fileName"] for document in documents] == ["new.pdf", "old.pdf", "cv.pdf"]


async def test_cursor_continues_with_the_next_type(employee_client):
    await create_document(employee_client, docType="visa")
    await create_document(employee_client, docType="cv")
    first_page = (await employee_client.get("/documents?limit=1")).json()

    documents = await list_documents(employee_client, cursor=first_page["nextCursor"])

    assert [document["docType"] for document in documents] == ["cv"]


async def test_list_filters_by_type(employee_client):
    await create_document(employee_client, docType="visa")
    await create_document(employee_client, docType="cv")

    documents = await list_documents(employee_client, docType="cv")

    assert [document["docType"] for document in documents] == ["cv"]


async def test_list_defaults_to_own_documents(employee_client, admin_client, candidate):
    await create_document(employee_client)
    await create_document(admin_client, candidateId=str(candidate.id))

    documents = await list_documents(admin_client)

    assert documents == []


@pytest.mark.parametrize("caller", ["colleague", "other_approver", "other_contractor_admin"])
async def test_list_of_invisible_user_is_not_found(clients, employee, caller):
    response = await clients[caller].get(f"/documents?userId={employee.id}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("caller", "expected_actions"), [("owner", ["delete"]), ("admin", ["delete"]), ("approver", [])]
)
async def test_list_offers_delete_by_role(clients, employee, caller, expected_actions):
    await create_document(clients["owner"])

    [document] = await list_documents(clients[caller], userId=str(employee.id))

    assert document["allowedActions"] == expected_actions


async def test_list_offers_no_delete_for_request_attachment(employee_client):
    await create_draft(employee_client, "travel", {}, [await create_document(employee_client)])
    await create_document(employee_client)

    unattached, attached = await list_documents(employee_client)

    assert (attached["isAttached"], attached["allowedActions"]) == (True, [])
    assert (unattached["isAttached"], unattached["allowedActions"]) == (False, ["delete"])


async def test_list_names_the_dependent_that_holds_a_document(employee_client):
    await create_dependent(employee_client, documentId=await create_document(employee_client))
    await create_document(employee_client)

    unattached, attached = await list_documents(employee_client)

    assert (attached["dependentName"], attached["allowedActions"]) == ("Sara Khan", [])
    assert (unattached["dependentName"], unattached["allowedActions"]) == (None, ["delete"])


async def test_list_marks_superseded_document(employee_client):
    await create_document(employee_client)
    await create_document(employee_client)

    documents = await list_documents(employee_client)

    assert [document["isCurrent"] for document in documents] == [True, False]
