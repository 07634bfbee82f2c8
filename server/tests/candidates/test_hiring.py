import asyncio

import pytest

from crewdesk.candidates.models import Candidate
from tests.auth.api import build_authorization_header, log_in, set_password
from tests.candidates.api import delete_candidate, reload_candidate, update_candidate
from tests.documents.api import PDF_CONTENT, create_document
from tests.users.api import invite_user


@pytest.fixture
async def hired_candidate(admin_client, candidate, cv_id):
    await invite_user(admin_client, candidateId=candidate["id"])
    return await reload_candidate(admin_client, candidate)


async def test_invite_links_candidate_and_sets_hired_stage(admin_client, candidate):
    user = (await invite_user(admin_client, candidateId=candidate["id"])).json()["user"]

    hired = await reload_candidate(admin_client, candidate)

    assert (hired["stage"], hired["userId"]) == ("hired", user["id"])
    assert hired["allowedActions"] == ["edit", "delete"]


async def test_hired_user_finds_cv_in_own_documents(
    admin_client, anonymous_client, candidate, cv_id
):
    invitation = (await invite_user(admin_client, candidateId=candidate["id"])).json()
    challenge = await log_in(
        anonymous_client, invitation["temporaryPassword"], "faisal@example.com"
    )
    headers = build_authorization_header(await set_password(anonymous_client, challenge))

    response = await anonymous_client.get("/documents", headers=headers)

    assert [document["id"] for document in response.json()["items"]] == [cv_id]


async def test_parallel_invites_link_candidate_once(admin_client, candidate):
    other_fields = {"email": "other@example.com", "employeeNumber": "01189"}

    responses = await asyncio.gather(
        invite_user(admin_client, candidateId=candidate["id"]),
        invite_user(admin_client, candidateId=candidate["id"], **other_fields),
    )

    created, refused = sorted(responses, key=lambda response: response.status_code)
    assert (created.status_code, refused.json()["code"]) == (201, "candidate_already_hired")


async def test_refused_invite_leaves_candidate_unchanged(admin_client, admin, candidate, cv_id):
    await invite_user(admin_client, candidateId=candidate["id"], email=admin.email)

    unchanged = await reload_candidate(admin_client, candidate)

    assert (unchanged["stage"], unchanged["documentIds"]) == ("applied", [cv_id])


async def test_candidate_of_other_contractor_is_not_found(admin_client, factory, other_contractor):
    other_candidate = await factory.insert_record(
        Candidate(contractor_id=other_contractor.id, full_name="Joel Reyes")
    )

    response = await invite_user(admin_client, candidateId=str(other_candidate.id))

    assert response.status_code == 404


async def test_linked_candidate_cannot_change_stage(admin_client, hired_candidate):
    response = await update_candidate(admin_client, hired_candidate, stage="dropped")

    assert (response.status_code, response.json()["code"]) == (409, "candidate_already_hired")


async def test_linked_candidate_accepts_no_file(admin_client, hired_candidate):
    upload_id = await create_document(admin_client)

    response = await update_candidate(admin_client, hired_candidate, documentIds=[upload_id])

    assert (response.status_code, response.json()["code"]) == (409, "candidate_already_hired")


async def test_notes_of_linked_candidate_are_editable(admin_client, hired_candidate):
    response = await update_candidate(admin_client, hired_candidate, notes="Starts 1 March")

    assert response.json()["notes"] == "Starts 1 March"


async def test_deleting_linked_candidate_keeps_user_files(admin_client, hired_candidate, cv_id):
    await delete_candidate(admin_client, hired_candidate)

    response = await admin_client.get(f"/documents/{cv_id}/file")

    assert response.content == PDF_CONTENT
