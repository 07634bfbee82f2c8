import pytest

from tests.requests.api import create_draft, submit_overtime, submit_request
from tests.requests.records import build_assignment
from tests.sites.api import create_site, delete_site, update_site
from tests.timesheets.api import build_entry, submit_timesheet

REQUESTS_WITH_SITE = [
    ("overtime", {"date": "2027-01-06", "hours": 2}),
    ("mobilization", {"effectiveDate": "2027-02-01"}),
    ("demobilization", {"effectiveDate": "2027-02-01"}),
]


@pytest.fixture
async def site(admin_client):
    return await create_site(admin_client, "JUB-02")


@pytest.mark.parametrize(("request_type", "payload"), REQUESTS_WITH_SITE)
async def test_empty_site_list_accepts_free_text(employee_client, request_type, payload):
    response = await submit_request(employee_client, request_type, payload | {"siteCode": "Gate 4"})

    assert response.json()["payload"]["siteCode"] == "Gate 4"


@pytest.mark.parametrize(("request_type", "payload"), REQUESTS_WITH_SITE)
async def test_submit_uses_spelling_of_site_list(site, employee_client, request_type, payload):
    response = await submit_request(employee_client, request_type, payload | {"siteCode": "jub-02"})

    assert response.json()["payload"]["siteCode"] == "JUB-02"


@pytest.mark.parametrize(("request_type", "payload"), REQUESTS_WITH_SITE)
async def test_submit_rejects_unlisted_code(site, employee_client, request_type, payload):
    response = await submit_request(employee_client, request_type, payload | {"siteCode": "Gate 4"})

    assert response.json()["fields"] == {
        "siteCode": {"code": "unknown_site", "params": {"siteCode": "Gate 4"}}
    }


async def test_request_blocks_rename(site, employee_client, admin_client):
    await submit_overtime(employee_client)

    response = await update_site(admin_client, site, code="JUB-03")

    assert response.status_code == 409
    assert response.json()["fields"] == {
        "code": {"code": "site_in_use", "params": {"siteCode": "JUB-02"}}
    }


async def test_request_blocks_delete(site, employee_client, admin_client):
    await submit_overtime(employee_client)

    response = await delete_site(admin_client, site)

    assert (response.status_code, response.json()["code"]) == (409, "site_in_use")


async def test_assignment_in_other_case_blocks_delete(site, factory, employee, admin_client):
    await factory.insert_record(build_assignment(employee, "jub-02"))

    response = await delete_site(admin_client, site)

    assert response.status_code == 409


async def test_timesheet_blocks_delete(site, employee_client, admin_client):
    entry = {"date": "2027-01-03", "regularHours": 8, "siteCode": "JUB-02"}
    body = {"weekStart": "2027-01-03", "entries": [entry], "version": None}
    (await employee_client.put("/timesheets", json=body)).raise_for_status()

    response = await delete_site(admin_client, site)

    assert response.status_code == 409


async def test_request_draft_does_not_block_delete(site, employee_client, admin_client):
    await create_draft(employee_client, "overtime", {"siteCode": "JUB-02"})

    response = await delete_site(admin_client, site)

    assert response.status_code == 204


async def test_other_contractor_does_not_block_delete(
    site, factory, admin_client, other_contractor
):
    other_user = await factory.create_user(other_contractor)
    await factory.insert_record(build_assignment(other_user, "JUB-02"))

    response = await delete_site(admin_client, site)

    assert response.status_code == 204


async def test_name_of_used_site_can_change(site, employee_client, admin_client):
    await submit_overtime(employee_client)

    response = await update_site(admin_client, site, name="Jubail plant")

    assert response.json()["name"] == "Jubail plant"


async def test_timesheet_in_other_case_blocks_delete(admin_client, employee_client):
    await submit_timesheet(employee_client, entries=[build_entry(siteCode="Jub-02")])
    site = await create_site(admin_client, "JUB-02")

    response = await delete_site(admin_client, site)

    assert response.status_code == 409
