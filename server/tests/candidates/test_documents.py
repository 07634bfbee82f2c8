import pytest

from crewdesk.documents.models import Document
from tests.candidates.api import (
    create_candidate,
    delete_candidate,
    reload_candidate,
    update_candidate,
)
from tests.documents.api import create_document, list_documents
from tests.requests.api import create_draft


@pytest.fixture
async def cv_path(resources, cv_id):
    async with resources.session_factory() as session:
        document = await session.get_one(Document, cv_id)
    return (resources.settings.storage_directory / document.storage_key).resolve(strict=True)


async def test_list_gives_each_candidate_their_own_documents(admin_client, cv_id):
    await create_candidate(admin_client, fullName="Joel Santos")

    response = await admin_client.get("/candidates")

    assert [item["documentIds"] for item in response.json()["items"]] == [[], [cv_id]]


async def test_create_moves_own_upload_to_candidate(admin_client):
    upload_id = await create_document(admin_client, file_name="cv.pdf", docType="cv")

    candidate = await create_candidate(admin_client, documentIds=[upload_id])

    [document] = candidate["documents"]
    assert (document["fileName"], document["ownerId"]) == ("cv.pdf", None)
    assert await list_documents(admin_client) == []


async def test_update_adds_own_upload_to_existing_files(admin_client, candidate, cv_id):
    upload_id = await create_document(admin_client, docType="certificate")

    response = await update_candidate(admin_client, candidate, documentIds=[cv_id, upload_id])

    assert (response.json()["documentIds"], response.json()["version"]) == ([cv_id, upload_id], 2)


async def test_update_without_document_ids_keeps_files(admin_client, candidate, cv_id):
    response = await update_candidate(admin_client, candidate, stage="screening")

    assert response.json()["documentIds"] == [cv_id]


async def test_update_deletes_unlisted_file(admin_client, candidate, cv_path):
    response = await update_candidate(admin_client, candidate, documentIds=[])

    assert response.json()["documentIds"] == []
    assert not cv_path.exists()


async def test_upload_attached_to_request_cannot_move(admin_client, candidate):
    upload_id = await create_document(admin_client)
    await create_draft(admin_client, "travel", {}, [upload_id])

    response = await update_candidate(admin_client, candidate, documentIds=[upload_id])

    assert (response.status_code, response.json()["code"]) == (409, "document_attached")


async def test_document_of_other_user_cannot_move(admin_client, employee_client, candidate):
    document_id = await create_document(employee_client)

    response = await update_candidate(admin_client, candidate, documentIds=[document_id])

    assert response.status_code == 404


async def test_file_of_other_candidate_cannot_move(admin_client, cv_id):
    other_candidate = await create_candidate(admin_client, fullName="Joel Santos")

    response = await update_candidate(admin_client, other_candidate, documentIds=[cv_id])

    assert response.status_code == 404


async def test_delete_document_removes_row_and_file(admin_client, candidate, cv_id, cv_path):
    await admin_client.delete(f"/candidates/{candidate['id']}/documents/{cv_id}")

    assert (await reload_candidate(admin_client, candidate))["documentIds"] == []
    assert not cv_path.exists()


async def test_delete_document_rejects_file_of_user(admin_client, candidate):
    upload_id = await create_document(admin_client)

    response = await admin_client.delete(f"/candidates/{candidate['id']}/documents/{upload_id}")

    assert response.status_code == 404


async def test_delete_candidate_removes_files(admin_client, candidate, cv_id, cv_path):
    await delete_candidate(admin_client, candidate)

    assert (await admin_client.get(f"/documents/{cv_id}")).status_code == 404
    assert not cv_path.exists()
