import asyncio
from datetime import datetime

import pytest

from crewdesk.core.jobs import run_job
from crewdesk.users.models import UserStatus
from crewdesk.vacation.jobs import grant_yearly_entitlements
from tests.audit.api import get_latest_audit_entry
from tests.vacation.api import approve_vacation, get_balance

NEW_YEAR_TIMESTAMP = datetime.fromisoformat("2028-01-01T00:00+03:00").timestamp()


async def grant_entitlements(client, year=2028):
    return await client.post("/vacation/grants", json={"year": year})


@pytest.mark.parametrize(
    ("run_time", "expected_days"),
    [
        ("2027-12-31T23:58+03:00", 30),
        ("2028-01-01T00:00+03:00", 60),
        ("2028-01-08T12:00+03:00", 60),
    ],
)
async def test_job_grants_from_local_new_year(
    resources, clock, create_client, employee, run_time, expected_days
):
    clock.move_to(datetime.fromisoformat(run_time).timestamp())

    await run_job(resources, grant_yearly_entitlements)

    assert (await get_balance(await create_client(employee)))["available"] == expected_days


async def test_parallel_runs_grant_once(resources, clock, create_client, employee):
    clock.move_to(NEW_YEAR_TIMESTAMP)

    await asyncio.gather(grant_yearly_entitlements(resources), grant_yearly_entitlements(resources))

    assert (await get_balance(await create_client(employee)))["entitlement"] == 30


async def test_unused_days_carry_over(
    resources, clock, create_client, employee, employee_client, approver_client
):
    await approve_vacation(employee_client, approver_client)
    clock.move_to(NEW_YEAR_TIMESTAMP)

    await run_job(resources, grant_yearly_entitlements)

    balance = await get_balance(await create_client(employee))
    assert (balance["carriedOver"], balance["taken"], balance["available"]) == (25, 0, 55)


async def test_repeated_early_grant_counts_once(admin_client, employee_client):
    await grant_entitlements(admin_client)

    await grant_entitlements(admin_client)

    assert (await get_balance(employee_client))["available"] == 60


async def test_job_grants_only_users_added_after_early_grant(
    resources, clock, factory, contractor, create_client, admin_client, employee
):
    await grant_entitlements(admin_client)
    new_employee = await factory.create_user(contractor)
    clock.move_to(NEW_YEAR_TIMESTAMP)

    await run_job(resources, grant_yearly_entitlements)

    assert (await get_balance(await create_client(employee)))["available"] == 60
    assert (await get_balance(await create_client(new_employee)))["available"] == 60


async def test_status_counts_enabled_users(factory, contractor, admin_client, employee):
    await grant_entitlements(admin_client)
    await factory.create_user(contractor, status=UserStatus.INVITED)
    await factory.create_user(contractor, status=UserStatus.DISABLED)

    response = await admin_client.get("/vacation/grants")

    assert response.json() == {"year": 2028, "grantedUserCount": 3, "remainingUserCount": 1}


async def test_early_grant_skips_other_contractors(
    factory, create_client, admin_client, other_contractor
):
    other_user = await factory.create_user(other_contractor)

    await grant_entitlements(admin_client)

    assert (await get_balance(await create_client(other_user)))["available"] == 30


@pytest.mark.parametrize("year", [2027, 2029, 10**30])
async def test_early_grant_accepts_only_next_year(admin_client, year):
    response = await grant_entitlements(admin_client, year)

    assert response.json()["fields"]["year"]["code"] == "invalid_value"


async def test_approver_cannot_grant(approver_client):
    response = await grant_entitlements(approver_client)

    assert response.status_code == 403


async def test_early_grant_is_audited(admin_client):
    await grant_entitlements(admin_client)

    entry = await get_latest_audit_entry(admin_client)

    assert entry["event"] == "entitlements_granted"
    assert entry["changes"] == [
        {"field": "year", "before": None, "after": 2028},
        {"field": "userCount", "before": None, "after": 1},
    ]
