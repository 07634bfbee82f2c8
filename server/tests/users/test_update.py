import pytest

from tests.users.api import update_user


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "imran@example.com"),
        ("fullName", "عمران خان"),
        ("role", "approver"),
        ("employeeNumber", "00877"),
        ("approverId", None),
        ("yearlyEntitlement", 21.5),
        ("requiresOneTimeCode", True),
        ("language", "ar"),
    ],
)
async def test_update_stores_field_and_advances_version(admin_client, employee, field, value):
    await update_user(admin_client, employee, **{field: value})

    user = (await admin_client.get(f"/users/{employee.id}")).json()
    assert (user[field], user["version"]) == (value, 2)


async def test_update_rejects_stale_version(admin_client, employee):
    await update_user(admin_client, employee, fullName="Imran A. Khan")

    response = await update_user(admin_client, employee, fullName="Imran B. Khan", version=1)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_update_reports_duplicate_email_and_employee_number(admin_client, employee, approver):
    response = await update_user(
        admin_client, employee, email=approver.email, employeeNumber=approver.employee_number
    )

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["email", "employeeNumber"]


async def test_update_rejects_user_as_own_approver(admin_client, approver):
    response = await update_user(admin_client, approver, approverId=str(approver.id))

    assert response.json()["fields"]["approverId"]["code"] == "approver_is_self"


async def test_update_rejects_employee_as_approver(admin_client, approver, employee):
    response = await update_user(admin_client, approver, approverId=str(employee.id))

    assert response.json()["fields"]["approverId"]["code"] == "invalid_approver"


async def test_changed_entitlement_keeps_granted_days(admin_client, employee_client, employee):
    await update_user(admin_client, employee, yearlyEntitlement=21)

    response = await employee_client.get("/vacation/balance")

    assert response.json()["entitlement"] == 30


async def test_changed_entitlement_applies_to_next_grant(admin_client, employee_client, employee):
    await update_user(admin_client, employee, yearlyEntitlement=21)

    await admin_client.post("/vacation/grants", json={"year": 2028})

    assert (await employee_client.get("/vacation/balance")).json()["available"] == 51
