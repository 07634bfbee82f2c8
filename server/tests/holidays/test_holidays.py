import asyncio

import pytest

from crewdesk.users.models import Role
from tests.audit.api import get_latest_audit_entry
from tests.holidays.api import create_holiday, delete_holiday, import_holidays, update_holiday


async def get_names_by_date(client, **params):
    response = await client.get("/holidays", params=params)
    return {holiday["date"]: holiday["name"] for holiday in response.json()["items"]}


@pytest.mark.parametrize(
    ("params", "expected_dates"),
    [
        ({}, ["2027-02-09", "2027-02-22"]),
        ({"startDate": "2027-02-09", "endDate": "2027-02-22"}, ["2027-02-09", "2027-02-22"]),
        ({"startDate": "2027-02-10"}, ["2027-02-22"]),
        ({"endDate": "2027-02-21"}, ["2027-02-09"]),
    ],
)
async def test_employee_lists_date_range(admin_client, employee_client, params, expected_dates):
    await create_holiday(admin_client, "2027-02-22")
    await create_holiday(admin_client, "2027-02-09")

    names_by_date = await get_names_by_date(employee_client, **params)

    assert list(names_by_date) == expected_dates


async def test_list_omits_other_contractors(admin_client, other_contractor_client):
    await create_holiday(admin_client)

    assert await get_names_by_date(other_contractor_client) == {}


@pytest.mark.parametrize("change_holiday", [update_holiday, delete_holiday])
async def test_other_contractor_gets_not_found(
    admin_client, other_contractor_client, change_holiday
):
    created = await create_holiday(admin_client)

    response = await change_holiday(other_contractor_client, created)

    assert response.status_code == 404


@pytest.mark.parametrize("add_holidays", [create_holiday, import_holidays])
async def test_approver_cannot_add_holidays(approver_client, add_holidays):
    response = await add_holidays(approver_client)

    assert response.status_code == 403


@pytest.mark.parametrize("change_holiday", [update_holiday, delete_holiday])
async def test_change_rejects_stale_version(admin_client, change_holiday):
    created = await create_holiday(admin_client)
    await update_holiday(admin_client, created, name="Sandstorm")

    response = await change_holiday(admin_client, created)

    assert response.status_code == 409


async def test_parallel_creates_on_one_date_have_one_winner(admin_client):
    responses = await asyncio.gather(create_holiday(admin_client), create_holiday(admin_client))

    assert sorted(response.status_code for response in responses) == [201, 422]


async def test_update_rejects_date_of_another_holiday(admin_client):
    await create_holiday(admin_client, "2027-02-22", "Founding Day")
    created = await create_holiday(admin_client)

    response = await update_holiday(admin_client, created, date="2027-02-22")

    assert response.json()["fields"] == {
        "date": {"code": "holiday_exists", "params": {"name": "Founding Day"}}
    }


async def test_update_is_audited(admin_client):
    await update_holiday(admin_client, await create_holiday(admin_client), date="2027-02-10")

    entry = await get_latest_audit_entry(admin_client)

    assert entry["event"] == "holiday_updated"
    assert entry["changes"] == [{"field": "date", "before": "2027-02-09", "after": "2027-02-10"}]


async def test_delete_is_audited(admin_client):
    await delete_holiday(admin_client, await create_holiday(admin_client))

    entry = await get_latest_audit_entry(admin_client)

    assert (entry["event"], entry["subjectName"]) == ("holiday_deleted", "Site closure")


@pytest.mark.parametrize(
    ("language", "country_code", "date", "expected_name"),
    [
        ("en", "SA", "2027-09-23", "National Day Holiday"),
        ("ar", "SA", "2027-09-23", "اليوم الوطني"),
        ("ar", "DE", "2027-10-03", "German Unity Day"),
    ],
)
async def test_import_prefers_language_of_admin(
    factory, contractor, create_client, language, country_code, date, expected_name
):
    admin = await factory.create_user(contractor, role=Role.ADMIN, language=language)
    client = await create_client(admin)

    await import_holidays(client, country_code)

    assert (await get_names_by_date(client))[date] == expected_name


async def test_import_keeps_existing_dates(admin_client):
    await create_holiday(admin_client, "2027-09-23", "Company day")

    response = await import_holidays(admin_client)

    assert response.json() == {"createdCount": 11, "skippedCount": 1}
    assert (await get_names_by_date(admin_client))["2027-09-23"] == "Company day"


@pytest.mark.parametrize("country_code", ["ZZ", "NYSE", "utils"])
async def test_import_rejects_unknown_country(admin_client, country_code):
    response = await import_holidays(admin_client, country_code)

    assert response.json()["fields"]["countryCode"]["code"] == "invalid_value"


@pytest.mark.parametrize(("language", "expected_name"), [("en", "Qatar"), ("ar", "قطر")])
async def test_countries_are_named_in_language_of_admin(
    factory, contractor, create_client, language, expected_name
):
    admin = await factory.create_user(contractor, role=Role.ADMIN, language=language)
    client = await create_client(admin)

    response = await client.get("/holidays/countries")

    assert {"code": "QA", "name": expected_name} in response.json()["items"]
