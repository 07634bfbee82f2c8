from unittest.mock import ANY

import pytest

from crewdesk.candidates.models import Candidate
from tests.documents.api import (
    JPEG_CONTENT,
    PDF_CONTENT,
    PNG_CONTENT,
    list_documents,
    list_stored_files,
    upload_document,
)


async def test_upload_returns_the_document(employee_client, employee):
    response = await upload_document(employee_client, docType="visa", expiryDate="2028-03-01")

    assert response.status_code == 201
    assert response.json() == {
        "id": ANY,
        "ownerId": str(employee.id),
        "docType": "visa",
        "fileName": "scan.pdf",
        "mimeType": "application/pdf",
        "sizeBytes": 15,
        "expiryDate": "2028-03-01",
        "uploadedAt": ANY,
        "dependentName": None,
        "isCurrent": True,
        "isAttached": False,
        "allowedActions": ["delete"],
    }


async def test_upload_stores_one_file_under_a_generated_key(employee_client, storage_directory):
    await upload_document(employee_client, file_name="../scan.pdf")

    [path] = list_stored_files(storage_directory)

    assert (path.parent, path.read_bytes()) == (storage_directory, PDF_CONTENT)
    assert "scan" not in path.name


@pytest.mark.parametrize(
    ("content", "file_name", "expected_mime_type"),
    [
        (PDF_CONTENT, "SCAN.PDF", "application/pdf"),
        (PDF_CONTENT, "Scan 10.01.2027", "application/pdf"),
        (JPEG_CONTENT, "photo.jpeg", "image/jpeg"),
        (JPEG_CONTENT, "IMG_0042.HEIC", "image/jpeg"),
        (PNG_CONTENT, "screenshot.png", "image/png"),
        (PNG_CONTENT, "screenshot.jpg", "image/png"),
    ],
)
async def test_type_comes_from_the_content(employee_client, content, file_name, expected_mime_type):
    response = await upload_document(employee_client, content, file_name)

    assert response.json()["mimeType"] == expected_mime_type


async def test_upload_accepts_exactly_the_size_limit(employee_client):
    response = await upload_document(employee_client, PDF_CONTENT.ljust(10_485_760))

    assert (response.status_code, response.json()["sizeBytes"]) == (201, 10_485_760)


@pytest.mark.parametrize("size_bytes", [10_485_761, 11_534_336])
async def test_upload_rejects_oversize_file(employee_client, storage_directory, size_bytes):
    response = await upload_document(employee_client, PDF_CONTENT.ljust(size_bytes))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")
    assert list_stored_files(storage_directory) == []
    assert await list_documents(employee_client) == []


@pytest.mark.parametrize(
    ("content", "file_name", "expected_code"),
    [
        (b"", "scan.pdf", "empty_file"),
        (b"GIF89a\x01\x00\x01\x00", "photo.gif", "unsupported_file_type"),
        (b"<html>Sign in</html>", "scan.pdf", "unsupported_file_type"),
        (PNG_CONTENT, "scan.pdf", "file_type_mismatch"),
        (PDF_CONTENT, "photo.jpg", "file_type_mismatch"),
        (PDF_CONTENT, "scan.html", "file_type_mismatch"),
        (PDF_CONTENT, " ", "required"),
        (PDF_CONTENT, "a" * 197 + ".pdf", "file_name_too_long"),
    ],
)
async def test_upload_rejects_invalid_file(
    employee_client, storage_directory, content, file_name, expected_code
):
    response = await upload_document(employee_client, content, file_name)

    assert (response.status_code, response.json()["fields"]["file"]["code"]) == (422, expected_code)
    assert list_stored_files(storage_directory) == []
    assert await list_documents(employee_client) == []


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("docType", "invoice", "invalid_value"),
        ("expiryDate", "2027-02-30", "invalid_value"),
        ("expiryDate", "9999-12-31", "date_out_of_range"),
        ("candidateId", "17", "invalid_value"),
    ],
)
async def test_upload_rejects_invalid_field(employee_client, field, value, expected_code):
    response = await upload_document(employee_client, **{field: value})

    assert (response.status_code, response.json()["fields"][field]["code"]) == (422, expected_code)


@pytest.mark.parametrize(
    ("fields", "expected_code"), [({}, "required"), ({"file": "[object Object]"}, "invalid_value")]
)
async def test_upload_requires_a_file_part(employee_client, fields, expected_code):
    response = await employee_client.post("/documents", data={"docType": "visa", **fields})

    assert (response.status_code, response.json()["fields"]["file"]["code"]) == (422, expected_code)


async def test_blank_expiry_date_means_none(employee_client):
    response = await upload_document(employee_client, expiryDate="")

    assert (response.status_code, response.json()["expiryDate"]) == (201, None)


@pytest.mark.parametrize(
    ("multipart_name", "expected_name"),
    [
        ("جواز السفر.pdf", "جواز السفر.pdf"),
        ("पासपोर्ट 护照.pdf", "पासपोर्ट 护照.pdf"),
        ("%D8%AC%D9%88%D8%A7%D8%B2%201.pdf", "جواز 1.pdf"),
        ("100% a+b.pdf", "100% a+b.pdf"),
        ("50%faster.pdf", "50%faster.pdf"),
        ("../visa.pdf", ".._visa.pdf"),
        ("a%00b%0D%0Ac.pdf", "a_b__c.pdf"),
        ("ج" * 196 + ".pdf", "ج" * 196 + ".pdf"),
    ],
)
async def test_upload_normalizes_the_file_name(employee_client, multipart_name, expected_name):
    response = await upload_document(employee_client, file_name=multipart_name)

    assert response.json()["fileName"] == expected_name


async def test_candidate_file_has_no_owner(admin_client, candidate):
    response = await upload_document(admin_client, candidateId=str(candidate.id))

    assert (response.status_code, response.json()["ownerId"]) == (201, None)


@pytest.mark.parametrize("caller", ["colleague", "approver", "other_contractor_admin"])
async def test_upload_for_candidate_requires_its_admin(
    clients, candidate, storage_directory, caller
):
    response = await upload_document(clients[caller], candidateId=str(candidate.id))

    assert response.status_code == 404
    assert list_stored_files(storage_directory) == []


async def test_upload_rejects_hired_candidate(admin_client, factory, employee):
    candidate = await factory.insert_record(
        Candidate(contractor_id=employee.contractor_id, full_name="Imran Khan", user_id=employee.id)
    )

    response = await upload_document(admin_client, candidateId=str(candidate.id))

    assert (response.status_code, response.json()["code"]) == (409, "candidate_already_hired")
