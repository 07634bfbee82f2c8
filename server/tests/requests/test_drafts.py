from uuid import uuid4

import pytest

from tests.requests.api import (
    create_draft,
    delete_request,
    get_request,
    post_action,
    update_request,
)
from tests.requests.records import build_document


@pytest.fixture
def body():
    payload = {"startDate": "2027-02-07", "endDate": "2027-02-11"}
    return {"id": str(uuid4()), "type": "vacation", "payload": payload}


async def create_document_ids(factory, owner, count):
    return [str((await factory.insert_record(build_document(owner))).id) for _ in range(count)]


@pytest.mark.parametrize(
    "request_type",
    ["vacation", "overtime", "travel", "mobilization", "demobilization", "insurance"],
)
async def test_create_accepts_empty_payload(employee_client, request_type):
    response = await create_draft(employee_client, request_type, {})

    assert (response.status_code, response.json()["status"]) == (201, "draft")


@pytest.mark.parametrize(
    ("request_type", "field", "value", "expected_code"),
    [
        ("vacation", "startDate", "9999-01-01", "date_out_of_range"),
        ("vacation", "leaveType", "study", "invalid_value"),
        ("vacation", "reason", "a\x00b", "invalid_value"),
        ("overtime", "hours", "NaN", "invalid_value"),
        ("travel", "advanceAmount", 1e12, "too_large"),
        ("travel", "origin", "x" * 201, "too_long"),
        ("insurance", "action", "renew", "invalid_value"),
    ],
)
async def test_create_rejects_malformed_field(
    employee_client, request_type, field, value, expected_code
):
    response = await create_draft(employee_client, request_type, {field: value})

    assert response.status_code == 422
    assert response.json()["fields"][field]["code"] == expected_code


async def test_repeated_create_returns_existing_request(employee_client, body):
    created = await employee_client.post("/requests", json=body)

    response = await employee_client.post("/requests", json=body | {"payload": {}})

    assert (response.status_code, response.json()) == (200, created.json())


async def test_repeated_create_keeps_submitted_status(employee_client, body):
    await post_action(employee_client, await employee_client.post("/requests", json=body), "submit")

    response = await employee_client.post("/requests", json=body)

    assert (response.status_code, response.json()["status"]) == (200, "submitted")


async def test_create_with_id_of_other_user_is_not_found(employee_client, admin_client, body):
    await employee_client.post("/requests", json=body)

    response = await admin_client.post("/requests", json=body)

    assert response.status_code == 404


async def test_update_with_stale_version_keeps_payload(employee_client):
    draft = await create_draft(employee_client, "travel", {})
    await update_request(employee_client, draft, {"origin": "Jubail"})

    response = await update_request(employee_client, draft, {"origin": "Yanbu"})

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
    assert (await get_request(employee_client, draft)).json()["payload"]["origin"] == "Jubail"


async def test_delete_removes_draft_with_attachment(factory, employee, employee_client):
    document_ids = await create_document_ids(factory, employee, 1)
    draft = await create_draft(employee_client, "travel", {}, document_ids)

    response = await delete_request(employee_client, draft)

    assert response.status_code == 204
    assert (await get_request(employee_client, draft)).status_code == 404


async def test_delete_with_stale_version_is_a_conflict(employee_client):
    draft = await create_draft(employee_client, "travel", {})
    await update_request(employee_client, draft, {"origin": "Jubail"})

    response = await delete_request(employee_client, draft)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_create_accepts_ten_attachments(factory, employee, employee_client):
    document_ids = await create_document_ids(factory, employee, 10)

    response = await create_draft(employee_client, "travel", {}, document_ids)

    assert response.json()["documentIds"] == document_ids


async def test_create_rejects_eleven_attachments(factory, employee, employee_client):
    document_ids = await create_document_ids(factory, employee, 11)

    response = await create_draft(employee_client, "travel", {}, document_ids)

    assert response.json()["fields"] == {
        "documentIds": {"code": "too_many_items", "params": {"max": 10}}
    }


async def test_attachment_of_other_user_is_not_found(factory, approver, employee_client):
    document_ids = await create_document_ids(factory, approver, 1)

    response = await create_draft(employee_client, "travel", {}, document_ids)

    assert response.status_code == 404


async def test_update_replaces_attachments(factory, employee, employee_client):
    removed_id, kept_id, added_id = await create_document_ids(factory, employee, 3)
    draft = await create_draft(employee_client, "travel", {}, [removed_id, kept_id])

    response = await update_request(employee_client, draft, {}, [kept_id, added_id])

    assert (response.json()["documentIds"], response.json()["version"]) == ([kept_id, added_id], 2)
