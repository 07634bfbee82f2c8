import asyncio
from datetime import datetime

import pytest

from crewdesk.sites.models import Site
from tests.timesheets.api import (
    build_entry,
    post_timesheet_action,
    return_timesheet,
    save_timesheet,
    submit_timesheet,
)


@pytest.fixture
async def site(factory, contractor):
    return await factory.insert_record(
        Site(contractor_id=contractor.id, code="JUB-02", name="Jubail", client="Gulf Refining")
    )


@pytest.mark.parametrize(
    ("current_time", "expected_status_code"),
    [("2027-01-15T23:59+03:00", 422), ("2027-01-16T00:00+03:00", 200)],
)
async def test_submit_opens_on_last_day_in_contractor_time_zone(
    clock, create_client, employee, current_time, expected_status_code
):
    clock.move_to(datetime.fromisoformat(current_time).timestamp())

    response = await submit_timesheet(await create_client(employee), "2027-01-10")

    assert response.status_code == expected_status_code


async def test_early_submit_error_names_first_permitted_date(employee_client):
    error = (await submit_timesheet(employee_client, "2027-01-10")).json()

    assert (error["code"], error["params"]) == ("week_not_ended", {"submittableFrom": "2027-01-16"})


async def test_submit_requires_site_on_each_date_with_hours(employee_client):
    entries = [
        build_entry("2027-01-03"),
        build_entry("2027-01-05", siteCode=""),
        build_entry("2027-01-08", siteCode=" ", regularHours=0, overtimeReferenceHours=0.01),
    ]

    response = await submit_timesheet(employee_client, entries=entries)

    assert response.json()["fields"] == {
        "entries.2.siteCode": {"code": "required", "params": {}},
        "entries.5.siteCode": {"code": "required", "params": {}},
    }


async def test_submit_rejects_unlisted_site(employee_client, site):
    response = await submit_timesheet(employee_client, entries=[build_entry(siteCode="YAN-01")])

    assert response.json()["fields"]["entries.0.siteCode"]["code"] == "unknown_site"


async def test_submit_ignores_site_on_date_without_hours(employee_client, site):
    entries = [build_entry(siteCode="YAN-01", regularHours=0)]

    response = await submit_timesheet(employee_client, entries=entries)

    assert response.status_code == 200


async def test_submit_stores_site_as_listed(employee_client, site):
    response = await submit_timesheet(employee_client, entries=[build_entry(siteCode="jub-02")])

    assert (response.json()["entries"][0]["siteCode"], response.json()["version"]) == ("JUB-02", 2)


async def test_submit_assigns_owners_approver(employee_client):
    response = await submit_timesheet(employee_client)

    assert response.json()["approver"]["fullName"] == "Omar Said"


async def test_admin_decides_week_of_user_without_approver(approver_client, admin_client):
    submitted = await submit_timesheet(approver_client)

    response = await post_timesheet_action(admin_client, submitted, "approve")

    assert (response.json()["status"], response.json()["approverId"]) == ("approved", None)


async def test_submit_fails_without_decider(admin_client):
    response = await submit_timesheet(admin_client)

    assert (response.status_code, response.json()["code"]) == (422, "no_decider")


async def test_submit_rejects_stale_version(employee_client):
    stale_draft = await save_timesheet(employee_client)
    await save_timesheet(employee_client, entries=[], version=1)

    response = await post_timesheet_action(employee_client, stale_draft, "submit")

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_return_requires_comment(employee_client, approver_client):
    submitted = await submit_timesheet(employee_client)

    response = await post_timesheet_action(approver_client, submitted, "return", comment=" ")

    assert response.json()["fields"]["comment"]["code"] == "required"


async def test_history_records_each_action_with_its_actor(employee_client, approver_client):
    returned = await return_timesheet(approver_client, await submit_timesheet(employee_client))

    history = (await post_timesheet_action(employee_client, returned, "submit")).json()["history"]

    assert [(item["action"], item["actor"]["fullName"], item["comment"]) for item in history] == [
        ("submit", "Imran Khan", None),
        ("return", "Omar Said", "Check Sunday"),
        ("resubmit", "Imran Khan", None),
    ]


async def test_concurrent_decisions_apply_once(employee_client, approver_client):
    submitted = await submit_timesheet(employee_client)

    responses = await asyncio.gather(
        post_timesheet_action(approver_client, submitted, "approve"),
        post_timesheet_action(approver_client, submitted, "approve"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
