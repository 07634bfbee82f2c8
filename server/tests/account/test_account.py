from datetime import date

import pytest

from crewdesk.sites.models import SiteAssignment
from crewdesk.users.models import Role, UserStatus


async def update_preferences(client, version=1, **fields):
    return await client.put("/account/preferences", json={"version": version, **fields})


async def test_account_names_the_user_contractor_and_approver(employee_client):
    account = (await employee_client.get("/account")).json()

    assert account["fullName"] == "Imran Khan"
    assert account["contractor"]["name"] == "Harbor Line"
    assert account["approver"]["fullName"] == "Omar Said"


@pytest.mark.parametrize("status", [UserStatus.INVITED, UserStatus.DISABLED])
async def test_account_omits_an_inactive_approver(factory, contractor, create_client, status):
    approver = await factory.create_user(contractor, role=Role.APPROVER, status=status)
    client = await create_client(await factory.create_user(contractor, approver_id=approver.id))

    account = (await client.get("/account")).json()

    assert account["approver"] is None


async def test_account_has_the_current_site(factory, employee, employee_client):
    await factory.insert_record(
        SiteAssignment(user_id=employee.id, site_code="JUB-02", start_date=date(2027, 1, 3))
    )

    account = (await employee_client.get("/account")).json()

    assert account["currentSiteCode"] == "JUB-02"


async def test_account_requires_authentication(anonymous_client):
    assert (await anonymous_client.get("/account")).status_code == 401


@pytest.mark.parametrize(
    ("fields", "expected_preferences"),
    [({"language": "ar"}, ("ar", True)), ({"receivesNotificationMail": False}, ("en", False))],
)
async def test_update_changes_only_given_preferences(employee_client, fields, expected_preferences):
    await update_preferences(employee_client, **fields)

    account = (await employee_client.get("/account")).json()
    assert (account["language"], account["receivesNotificationMail"]) == expected_preferences


async def test_update_returns_the_next_version(employee_client):
    response = await update_preferences(employee_client, language="ar")

    assert response.json()["version"] == 2


async def test_update_refuses_a_stale_version(employee_client):
    await update_preferences(employee_client, language="ar")

    response = await update_preferences(employee_client, language="en")

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_update_refuses_an_unsupported_language(employee_client):
    response = await update_preferences(employee_client, language="xx")

    assert response.json()["fields"]["language"]["code"] == "invalid_value"
