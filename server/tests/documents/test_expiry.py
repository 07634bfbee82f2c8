from datetime import date

import pytest
from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from crewdesk.core.jobs import run_job
from crewdesk.documents.expiry import count_expiring_documents, list_expired_travel_documents
from crewdesk.documents.jobs import notify_expiring_documents
from crewdesk.documents.models import Document
from crewdesk.users.models import User, UserStatus
from tests.candidates.api import create_candidate
from tests.dependents.api import create_dependent, delete_dependent, update_dependent
from tests.documents.api import create_document


async def list_expiring_ids(client, **params):
    response = await client.get("/documents/expiring", params=params)
    return [item["id"] for item in response.raise_for_status().json()["items"]]


async def test_list_runs_from_expired_to_90_days_ahead(employee_client, admin_client):
    await create_document(employee_client, docType="id", expiryDate="2027-04-11")
    await create_document(employee_client, docType="visa", expiryDate="2027-04-10")
    await create_document(employee_client, docType="passport", expiryDate="2026-01-10")
    await create_document(employee_client, docType="cv")

    response = await admin_client.get("/documents/expiring")

    assert [item["daysLeft"] for item in response.json()["items"]] == [-365, 90]


async def test_list_names_the_owner_and_the_dependent(employee_client, admin_client):
    document_id = await create_document(employee_client, expiryDate="2027-02-01")
    await create_dependent(employee_client, documentId=document_id)

    [item] = (await admin_client.get("/documents/expiring")).json()["items"]

    assert (item["owner"]["fullName"], item["dependentName"]) == ("Imran Khan", "Sara Khan")


async def test_cursor_continues_with_the_next_date(employee_client, admin_client):
    later_id = await create_document(employee_client, docType="id", expiryDate="2027-02-02")
    await create_document(employee_client, docType="visa", expiryDate="2027-02-01")
    first_page = (await admin_client.get("/documents/expiring?limit=1")).json()

    document_ids = await list_expiring_ids(admin_client, cursor=first_page["nextCursor"])

    assert document_ids == [later_id]


@pytest.mark.parametrize("caller", ["owner", "approver"])
async def test_list_requires_admin(clients, caller):
    response = await clients[caller].get("/documents/expiring")

    assert response.status_code == 403


async def test_list_omits_other_contractors(clients):
    await create_document(clients["owner"], expiryDate="2027-02-01")

    assert await list_expiring_ids(clients["other_contractor_admin"]) == []


async def test_list_omits_disabled_users(employee_client, employee, admin_client, resources):
    await create_document(employee_client, expiryDate="2027-02-01")

    async with resources.session_factory.begin() as session:
        await session.execute(
            update(User).where(User.id == employee.id).values(status=UserStatus.DISABLED)
        )

    assert await list_expiring_ids(admin_client) == []


@pytest.mark.parametrize(
    ("uploader", "newer_fields", "expected_count"),
    [
        ("owner", {"expiryDate": "2037-02-01"}, 0),
        ("owner", {}, 0),
        ("owner", {"docType": "visa"}, 1),
        ("owner", {"isForDependent": "true"}, 1),
        ("colleague", {}, 1),
    ],
)
async def test_only_newer_document_of_same_type_and_person_clears_expiry(
    clients, uploader, newer_fields, expected_count
):
    await create_document(clients["owner"], expiryDate="2027-02-01")

    await create_document(clients[uploader], **newer_fields)

    assert len(await list_expiring_ids(clients["admin"])) == expected_count


async def test_job_flags_only_superseded_documents(employee_client, resources):
    await create_document(employee_client, file_name="old.pdf")
    await create_document(employee_client, file_name="new.pdf")

    await run_job(resources, notify_expiring_documents)

    async with resources.session_factory() as session:
        file_names = await session.scalars(select(Document.file_name).where(Document.is_superseded))
    assert list(file_names) == ["old.pdf"]


async def test_deleting_the_newer_document_restores_expiry(
    employee_client, admin_client, resources
):
    older_id = await create_document(employee_client, expiryDate="2027-02-01")
    newer_id = await create_document(employee_client)
    await run_job(resources, notify_expiring_documents)

    await employee_client.delete(f"/documents/{newer_id}")

    assert await list_expiring_ids(admin_client) == [older_id]


async def test_moving_the_newer_document_to_a_candidate_restores_expiry(admin_client, resources):
    older_id = await create_document(admin_client, expiryDate="2027-02-01")
    newer_id = await create_document(admin_client)
    await run_job(resources, notify_expiring_documents)

    await create_candidate(admin_client, documentIds=[newer_id])

    assert await list_expiring_ids(admin_client) == [older_id]


async def test_dependent_document_does_not_clear_own(employee_client, admin_client, resources):
    own_id = await create_document(employee_client, expiryDate="2027-02-01")
    newer_id = await create_document(employee_client)
    await run_job(resources, notify_expiring_documents)

    await create_dependent(employee_client, documentId=newer_id)

    assert await list_expiring_ids(admin_client) == [own_id]


async def test_flagged_document_is_listed_once_on_a_dependent(
    employee_client, admin_client, resources
):
    document_id = await create_document(
        employee_client, expiryDate="2027-02-01", isForDependent="true"
    )
    await run_job(resources, notify_expiring_documents)

    await create_dependent(employee_client, documentId=document_id)

    assert await list_expiring_ids(admin_client) == [document_id]


async def test_documents_of_relatives_do_not_clear_a_dependents(employee_client, admin_client):
    document_id = await create_document(employee_client, expiryDate="2027-02-01")
    await create_dependent(employee_client, documentId=document_id)

    await create_dependent(employee_client, documentId=await create_document(employee_client))
    await create_document(employee_client)

    assert await list_expiring_ids(admin_client) == [document_id]


async def test_replaced_dependent_document_does_not_become_own(employee_client, admin_client):
    own_id = await create_document(employee_client, expiryDate="2027-03-01")
    replaced_id = await create_document(employee_client, expiryDate="2027-02-01")
    dependent = await create_dependent(employee_client, documentId=replaced_id)
    renewed_id = await create_document(employee_client)

    await update_dependent(employee_client, dependent, documentId=renewed_id)

    assert await list_expiring_ids(admin_client) == [own_id]


async def test_deleting_a_dependent_clears_expiry(employee_client, admin_client):
    document_id = await create_document(employee_client, expiryDate="2027-02-01")
    dependent = await create_dependent(employee_client, documentId=document_id)

    await delete_dependent(employee_client, dependent)

    assert await list_expiring_ids(admin_client) == []


async def test_count_includes_only_listed_documents(employee_client, admin, resources):
    await create_document(employee_client, docType="visa", expiryDate="2026-02-01")
    await create_document(employee_client, docType="visa", expiryDate="2027-02-01")
    await create_document(employee_client, docType="id", expiryDate="2028-02-01")

    async with resources.session_factory() as session:
        actor = await session.get(User, admin.id, options=[joinedload(User.contractor)])
        document_count = await count_expiring_documents(session, actor)

    assert document_count == 1


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({"docType": "passport", "expiryDate": "2027-05-31"}, 1),
        ({"docType": "visa", "expiryDate": "2027-05-31"}, 1),
        ({"docType": "id", "expiryDate": "2027-05-31"}, 1),
        ({"docType": "id", "expiryDate": "2027-06-01"}, 0),
        ({"docType": "id", "expiryDate": "2027-05-31", "isForDependent": "true"}, 0),
        ({"docType": "medical", "expiryDate": "2027-05-31"}, 0),
    ],
)
async def test_travel_check_finds_own_documents_that_expire_before_the_date(
    employee_client, employee, resources, fields, expected_count
):
    await create_document(employee_client, **fields)

    async with resources.session_factory() as session:
        documents = await list_expired_travel_documents(session, employee, date(2027, 6, 1))

    assert len(documents) == expected_count
