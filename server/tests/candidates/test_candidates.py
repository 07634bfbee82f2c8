import pytest

from tests.candidates.api import (
    create_candidate,
    delete_candidate,
    reload_candidate,
    update_candidate,
)
from tests.users.api import list_full_names

RECORD_ROUTES = [
    ("GET", "/candidates/{id}"),
    ("PUT", "/candidates/{id}"),
    ("DELETE", "/candidates/{id}?version=1"),
    ("DELETE", "/candidates/{id}/documents/{cv_id}"),
]
COLLECTION_ROUTES = [("GET", "/candidates"), ("POST", "/candidates"), ("GET", "/candidates/counts")]


@pytest.fixture
async def create_candidates(admin_client, other_contractor_client):
    await create_candidate(admin_client, fullName="Anil Thapa", notes="Certified welder")
    await create_candidate(admin_client, fullName="Bilal Ahmed", phone="+966501234567")
    await create_candidate(admin_client, fullName="Joel Santos", stage="offered")
    await create_candidate(other_contractor_client, fullName="Joel Reyes")


async def test_create_starts_in_applied_stage(admin_client):
    response = await admin_client.post("/candidates", json={"fullName": "Faisal Noor"})

    assert (response.status_code, response.json()["stage"]) == (201, "applied")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("fullName", " ", "required"),
        ("email", "faisal", "invalid_email"),
        ("stage", "interview", "invalid_value"),
        ("notes", "x" * 2001, "too_long"),
    ],
)
async def test_create_rejects_invalid_field(admin_client, field, value, expected_code):
    response = await admin_client.post("/candidates", json={"fullName": "Faisal", field: value})

    assert response.json()["fields"][field]["code"] == expected_code


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("fullName", "Faisal A. Noor"),
        ("email", "faisal@example.com"),
        ("phone", "+966 50 123 4567"),
        ("stage", "screening"),
        ("notes", "Strong references\nAvailable in March"),
    ],
)
async def test_update_stores_field_and_advances_version(admin_client, candidate, field, value):
    response = await update_candidate(admin_client, candidate, **{field: value})

    assert (response.json()[field], response.json()["version"]) == (value, 2)
    assert await reload_candidate(admin_client, candidate) == response.json()


@pytest.mark.parametrize("write_candidate", [update_candidate, delete_candidate])
async def test_write_rejects_stale_version(admin_client, candidate, write_candidate):
    await update_candidate(admin_client, candidate, stage="screening")

    response = await write_candidate(admin_client, candidate)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_delete_removes_candidate(admin_client, candidate):
    await delete_candidate(admin_client, candidate)

    assert (await admin_client.get(f"/candidates/{candidate['id']}")).status_code == 404


@pytest.mark.usefixtures("create_candidates")
@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Joel Santos", "Bilal Ahmed", "Anil Thapa"]),
        ({"stage": "applied"}, ["Bilal Ahmed", "Anil Thapa"]),
        ({"search": "joel"}, ["Joel Santos"]),
        ({"search": "welder"}, ["Anil Thapa"]),
        ({"search": "1234567"}, ["Bilal Ahmed"]),
    ],
)
async def test_list_filters_candidates_newest_first(admin_client, params, expected_names):
    response = await admin_client.get("/candidates", params=params)

    assert list_full_names(response) == expected_names


@pytest.mark.usefixtures("create_candidates")
async def test_counts_cover_every_stage(admin_client):
    response = await admin_client.get("/candidates/counts")

    assert response.json() == {
        "total": 3,
        "applied": 2,
        "screening": 0,
        "offered": 1,
        "hired": 0,
        "dropped": 0,
    }


@pytest.mark.usefixtures("create_candidates")
async def test_counts_follow_search(admin_client):
    response = await admin_client.get("/candidates/counts?search=welder")

    assert (response.json()["total"], response.json()["applied"]) == (1, 1)


@pytest.mark.parametrize(("method", "path"), COLLECTION_ROUTES + RECORD_ROUTES)
async def test_approver_cannot_access_candidates(approver_client, candidate, cv_id, method, path):
    url = path.format(id=candidate["id"], cv_id=cv_id)

    response = await approver_client.request(method, url, json=candidate)

    assert response.status_code == 403


@pytest.mark.parametrize(("method", "path"), RECORD_ROUTES)
async def test_other_contractor_cannot_access_candidate(
    other_contractor_client, candidate, cv_id, method, path
):
    url = path.format(id=candidate["id"], cv_id=cv_id)

    response = await other_contractor_client.request(method, url, json=candidate)

    assert response.status_code == 404
