import asyncio

import pytest

from tests.dependents.api import create_dependent
from tests.documents.api import upload_document

RECORD_ID = "7b0c1c5e-52a4-4a55-9d0e-0d1f0a3f6c11"


async def create_candidate(client, **fields):
    return await client.post("/candidates", json={"fullName": "Faisal Noor", **fields})


async def adjust_own_balance(client, **fields):
    user_id = (await client.get("/account")).json()["id"]
    body = {"userId": user_id, "days": 5, "reason": "Worked on Eid", **fields}
    return await client.post("/vacation/adjustments", json=body)


CREATE_CALLS = [create_dependent, create_candidate, upload_document, adjust_own_balance]


@pytest.mark.parametrize("create_record", CREATE_CALLS)
async def test_parallel_creates_with_one_id_return_one_record(admin_client, create_record):
    responses = await asyncio.gather(
        create_record(admin_client, id=RECORD_ID), create_record(admin_client, id=RECORD_ID)
    )

    assert [response.json()["id"] for response in responses] == [RECORD_ID, RECORD_ID]


@pytest.mark.parametrize("create_record", CREATE_CALLS)
async def test_id_of_another_contractor_is_not_found(
    admin_client, other_contractor_client, create_record
):
    await create_record(other_contractor_client, id=RECORD_ID)

    response = await create_record(admin_client, id=RECORD_ID)

    assert response.status_code == 404


@pytest.mark.parametrize("create_record", [create_dependent, create_candidate])
async def test_repeated_create_keeps_a_correction(admin_client, create_record):
    await create_record(admin_client, id=RECORD_ID, fullName="Sara Kahn")

    response = await create_record(admin_client, id=RECORD_ID, fullName="Sara Khan")

    assert response.json()["fullName"] == "Sara Khan"


async def test_repeated_create_of_a_dependent_keeps_the_document(employee_client):
    document_id = (await upload_document(employee_client)).json()["id"]
    await create_dependent(employee_client, id=RECORD_ID, documentId=document_id)

    response = await create_dependent(employee_client, id=RECORD_ID, documentId=document_id)

    assert response.json()["document"]["id"] == document_id


async def test_repeated_adjustment_with_other_days_is_a_conflict(admin_client):
    await adjust_own_balance(admin_client, id=RECORD_ID, days=5)

    response = await adjust_own_balance(admin_client, id=RECORD_ID, days=6)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
