import pytest

from tests.documents.api import PDF_CONTENT, create_document, list_stored_files


async def test_download_returns_the_uploaded_bytes(employee_client):
    content = PDF_CONTENT + bytes(range(251)) * 5000
    document_id = await create_document(employee_client, content=content)

    response = await employee_client.get(f"/documents/{document_id}/file")

    assert response.content == content
    assert response.headers["Content-Length"] == "1255015"
    assert response.headers["Content-Type"] == "application/pdf"


async def test_download_forbids_sniffing_and_caching(employee_client):
    document_id = await create_document(employee_client)

    response = await employee_client.get(f"/documents/{document_id}/file")

    assert response.headers["X-Content-Type-Options"] == "nosniff"
    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("file_name", "expected_header"),
    [
        ("جواز.pdf", "attachment; filename*=UTF-8''%D8%AC%D9%88%D8%A7%D8%B2.pdf"),
        ('a"; b=c.pdf', "attachment; filename*=UTF-8''a%22%3B%20b%3Dc.pdf"),
    ],
)
async def test_download_encodes_the_file_name(employee_client, file_name, expected_header):
    document_id = await create_document(employee_client, file_name=file_name)

    response = await employee_client.get(f"/documents/{document_id}/file")

    assert response.headers["Content-Disposition"] == expected_header


async def test_download_holds_no_connection_while_streaming(
    employee_client, resources, monkeypatch
):
    async def stream_connection_count(_):
        yield str(resources.engine.pool.checkedout())

    document_id = await create_document(employee_client)
    monkeypatch.setattr("crewdesk.documents.download.read_file_chunks", stream_connection_count)

    response = await employee_client.get(f"/documents/{document_id}/file")

    assert response.text == "0"


async def test_file_missing_from_storage_is_not_found(employee_client, storage_directory):
    document_id = await create_document(employee_client)
    list_stored_files(storage_directory)[0].unlink()

    response = await employee_client.get(f"/documents/{document_id}/file")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_download_requires_a_token(employee_client, anonymous_client):
    document_id = await create_document(employee_client)

    response = await anonymous_client.get(f"/documents/{document_id}/file")

    assert response.status_code == 401


@pytest.mark.parametrize("path_suffix", ["", "/file"])
@pytest.mark.parametrize(
    ("caller", "expected_status"),
    [
        ("owner", 200),
        ("approver", 200),
        ("admin", 200),
        ("colleague", 404),
        ("other_approver", 404),
        ("other_contractor_admin", 404),
    ],
)
async def test_document_is_visible_to_owner_approver_and_admin(
    clients, caller, expected_status, path_suffix
):
    document_id = await create_document(clients["owner"])

    response = await clients[caller].get(f"/documents/{document_id}{path_suffix}")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("caller", "expected_status"),
    [("admin", 200), ("approver", 404), ("colleague", 404), ("other_contractor_admin", 404)],
)
async def test_candidate_file_is_visible_to_admin_only(clients, candidate, caller, expected_status):
    document_id = await create_document(clients["admin"], candidateId=str(candidate.id))

    response = await clients[caller].get(f"/documents/{document_id}/file")

    assert response.status_code == expected_status
