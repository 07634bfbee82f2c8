import asyncio

import pytest

from tests.audit.api import list_audit_entries
from tests.sites.api import create_site, delete_site, update_site


async def list_codes(client, **params):
    return [site["code"] for site in (await client.get("/sites", params=params)).json()["items"]]


async def test_create_trims_code(admin_client):
    response = await create_site(admin_client, " JUB-02 ")

    assert (response.status_code, response.json()["code"]) == (201, "JUB-02")


async def test_create_requires_code_and_name(admin_client):
    response = await admin_client.post("/sites", json={"code": " "})

    assert response.json()["fields"] == {
        "code": {"code": "required", "params": {}},
        "name": {"code": "required", "params": {}},
    }


@pytest.mark.parametrize(
    ("search", "expected_codes"),
    [
        ("", ["JUB-02", "YNB-01"]),
        ("ynb", ["YNB-01"]),
        ("refinery", ["JUB-02"]),
        ("red sea", ["YNB-01"]),
    ],
)
async def test_employee_lists_matching_sites_by_code(
    admin_client, employee_client, search, expected_codes
):
    await create_site(admin_client, "YNB-01", "Yanbu port", "Red Sea Ports")
    await create_site(admin_client, "JUB-02", "Jubail refinery", "Gulf Petro")

    assert await list_codes(employee_client, search=search) == expected_codes


async def test_create_rejects_code_in_other_case(admin_client):
    await create_site(admin_client, "JUB-02")

    response = await create_site(admin_client, "jub-02")

    assert response.status_code == 422
    assert response.json()["fields"]["code"]["code"] == "site_code_taken"


async def test_parallel_creates_make_one_site(admin_client):
    responses = await asyncio.gather(
        create_site(admin_client, "JUB-02"), create_site(admin_client, "jub-02")
    )

    assert {response.status_code for response in responses} == {201, 422}


async def test_update_rejects_code_of_other_site(admin_client):
    await create_site(admin_client, "JUB-02")
    site = await create_site(admin_client, "YNB-01")

    response = await update_site(admin_client, site, code="Jub-02")

    assert response.json()["fields"]["code"]["code"] == "site_code_taken"


async def test_update_renames_unused_code(admin_client):
    site = await create_site(admin_client, "JUB-20")

    response = await update_site(admin_client, site, code="JUB-02")

    assert (response.json()["code"], response.json()["version"]) == ("JUB-02", 2)


async def test_delete_removes_unused_site(admin_client):
    site = await create_site(admin_client)

    response = await delete_site(admin_client, site)

    assert response.status_code == 204
    assert await list_codes(admin_client) == []


@pytest.mark.parametrize("write_site", [update_site, delete_site])
async def test_write_with_stale_version_is_a_conflict(admin_client, write_site):
    site = await create_site(admin_client)
    await update_site(admin_client, site, name="Jubail plant")

    response = await write_site(admin_client, site)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_approver_cannot_create_site(approver_client):
    response = await create_site(approver_client)

    assert response.status_code == 403


@pytest.mark.parametrize("write_site", [update_site, delete_site])
async def test_approver_cannot_change_site(admin_client, approver_client, write_site):
    response = await write_site(approver_client, await create_site(admin_client))

    assert response.status_code == 403


@pytest.mark.parametrize("write_site", [update_site, delete_site])
async def test_site_of_other_contractor_is_not_found(
    admin_client, other_contractor_client, write_site
):
    response = await write_site(other_contractor_client, await create_site(admin_client))

    assert response.status_code == 404


async def test_each_contractor_has_its_own_codes(admin_client, other_contractor_client):
    await create_site(admin_client, "JUB-02")

    await create_site(other_contractor_client, "jub-02")

    assert await list_codes(other_contractor_client) == ["jub-02"]


async def test_each_change_writes_audit_entry(admin_client):
    created = await create_site(admin_client, name="Jubail refinery")
    updated = await update_site(admin_client, created, name="Jubail plant")
    await delete_site(admin_client, updated)

    entries = await list_audit_entries(admin_client)

    assert [entry["event"] for entry in entries] == ["site_deleted", "site_updated", "site_added"]
    assert entries[1]["changes"] == [
        {"field": "name", "before": "Jubail refinery", "after": "Jubail plant"}
    ]


async def test_update_without_change_writes_no_audit_entry(admin_client):
    await update_site(admin_client, await create_site(admin_client))

    entries = await list_audit_entries(admin_client)

    assert [entry["event"] for entry in entries] == ["site_added"]
