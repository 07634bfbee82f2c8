import asyncio

import pytest

from crewdesk.users.models import Role, UserStatus
from tests.users.api import invite_user


async def test_invite_creates_invited_user(admin_client, approver):
    response = await invite_user(
        admin_client, email=" Faisal@Example.COM ", approverId=str(approver.id)
    )

    user = response.json()["user"]
    assert response.status_code == 201
    assert (user["status"], user["email"], user["version"]) == ("invited", "faisal@example.com", 1)
    assert user["approver"]["fullName"] == "Omar Said"


async def test_temporary_password_leads_to_set_password(admin_client, anonymous_client):
    temporary_password = (await invite_user(admin_client)).json()["temporaryPassword"]

    response = await anonymous_client.post(
        "/auth/login", json={"email": "faisal@example.com", "password": temporary_password}
    )

    assert response.json()["step"] == "set_password"


async def test_invite_mails_temporary_password(admin_client, mailer):
    response = await invite_user(admin_client)

    [mail] = mailer.list_mails("faisal@example.com")
    assert mail.subject == "Harbor Line invited you to Crewdesk"
    assert response.json()["temporaryPassword"] in mail.body


async def test_invite_succeeds_during_mail_outage(admin_client, mailer):
    mailer.is_available = False

    response = await invite_user(admin_client)

    assert response.status_code == 201


@pytest.mark.parametrize("days", [0, 21.5, 366])
async def test_invite_grants_yearly_entitlement(admin_client, days):
    user = (await invite_user(admin_client, yearlyEntitlement=days)).json()["user"]

    response = await admin_client.get("/vacation/balance", params={"userId": user["id"]})

    assert response.json()["available"] == days


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"role": "employee"}, False),
        ({"role": "approver"}, True),
        ({"role": "admin"}, True),
        ({"role": "employee", "requiresOneTimeCode": True}, True),
        ({"role": "admin", "requiresOneTimeCode": False}, False),
    ],
)
async def test_one_time_code_defaults_by_role(admin_client, fields, expected):
    response = await invite_user(admin_client, **fields)

    assert response.json()["user"]["requiresOneTimeCode"] is expected


@pytest.mark.parametrize(
    ("field", "value", "expected_code", "expected_params"),
    [
        ("yearlyEntitlement", -0.5, "too_small", {"min": 0}),
        ("yearlyEntitlement", 366.5, "too_large", {"max": 366}),
        ("yearlyEntitlement", 1e30, "too_large", {"max": 366}),
        ("yearlyEntitlement", 21.25, "invalid_step", {"step": 0.5}),
        ("yearlyEntitlement", "NaN", "invalid_value", {}),
        ("email", "faisal", "invalid_email", {}),
        ("fullName", "  ", "required", {}),
        ("fullName", "Faisal\x00", "invalid_value", {}),
        ("employeeNumber", "1" * 201, "too_long", {"max": 200}),
        ("role", "owner", "invalid_value", {}),
        ("language", "fr", "invalid_value", {}),
    ],
)
async def test_invite_rejects_invalid_field(
    admin_client, field, value, expected_code, expected_params
):
    response = await invite_user(admin_client, **{field: value})

    assert response.status_code == 422
    assert response.json()["fields"] == {field: {"code": expected_code, "params": expected_params}}


async def test_invite_reports_duplicate_email_and_employee_number(admin_client):
    await invite_user(admin_client)

    response = await invite_user(admin_client, email="FAISAL@example.com")

    assert response.status_code == 422
    assert response.json()["fields"]["email"]["code"] == "duplicate_email"
    assert response.json()["fields"]["employeeNumber"]["code"] == "duplicate_employee_number"


async def test_refused_invite_sends_no_mail(admin_client, employee, mailer):
    await invite_user(admin_client, email=employee.email)

    assert mailer.mails == []


async def test_leading_zeros_distinguish_employee_numbers(admin_client):
    await invite_user(admin_client, employeeNumber="00123")

    response = await invite_user(admin_client, email="other@example.com", employeeNumber="123")

    assert response.status_code == 201


async def test_only_email_is_unique_across_contractors(admin_client, other_contractor_admin):
    response = await invite_user(
        admin_client,
        email=other_contractor_admin.email,
        employeeNumber=other_contractor_admin.employee_number,
    )

    assert list(response.json()["fields"]) == ["email"]


async def test_parallel_invites_with_one_employee_number_create_one_user(admin_client):
    responses = await asyncio.gather(
        invite_user(admin_client, email="first@example.com"),
        invite_user(admin_client, email="second@example.com"),
    )

    assert sorted(response.status_code for response in responses) == [201, 422]


async def test_parallel_invites_by_two_contractors_report_duplicate_email(
    admin_client, other_contractor_admin, create_client
):
    other_client = await create_client(other_contractor_admin)

    responses = await asyncio.gather(invite_user(admin_client), invite_user(other_client))

    created, refused = sorted(responses, key=lambda response: response.status_code)
    assert created.status_code == 201
    assert refused.json()["fields"]["email"]["code"] == "duplicate_email"


@pytest.mark.parametrize(
    ("role", "status"), [(Role.ADMIN, UserStatus.ACTIVE), (Role.APPROVER, UserStatus.INVITED)]
)
async def test_invite_accepts_enabled_approver(admin_client, factory, contractor, role, status):
    approver = await factory.create_user(contractor, role=role, status=status)

    response = await invite_user(admin_client, approverId=str(approver.id))

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("role", "status"), [(Role.EMPLOYEE, UserStatus.ACTIVE), (Role.APPROVER, UserStatus.DISABLED)]
)
async def test_invite_rejects_ineligible_approver(admin_client, factory, contractor, role, status):
    approver = await factory.create_user(contractor, role=role, status=status)

    response = await invite_user(admin_client, approverId=str(approver.id))

    assert response.json()["fields"]["approverId"]["code"] == "invalid_approver"


async def test_approver_of_other_contractor_is_not_found(admin_client, other_contractor_admin):
    response = await invite_user(admin_client, approverId=str(other_contractor_admin.id))

    assert response.status_code == 404
