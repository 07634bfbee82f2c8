import asyncio

import pytest

from crewdesk.users.models import Role, UserStatus
from tests.imports.api import (
    apply_import,
    build_csv,
    build_line,
    find_user,
    get_action_counts,
    list_cell_errors,
    preview_import,
)

SECOND_USER_CELLS = {
    "email": "faisal@example.com",
    "full_name": "Faisal Noor",
    "employee_number": "123",
}


async def test_preview_creates_no_user(admin_client):
    response = await preview_import(admin_client, build_csv(build_line()))

    assert get_action_counts(response) == (1, 0, 0)
    assert (await admin_client.get("/users/counts")).json()["total"] == 1


async def test_imported_user_is_invited_without_a_password_or_mail(admin_client, mailer):
    await apply_import(admin_client, build_csv(build_line()))

    user = await find_user(admin_client)
    assert (user["status"], user["role"], user["employeeNumber"]) == (
        "invited",
        "employee",
        "00123",
    )
    assert (await admin_client.get("/invitations/progress")).json()["unsent"] == 1
    assert mailer.mails == []


@pytest.mark.parametrize(
    ("role", "expected"), [("Employee", False), ("Approver", True), ("Administrator", True)]
)
async def test_one_time_code_defaults_by_role(admin_client, role, expected):
    await apply_import(admin_client, build_csv(build_line(role=role)))

    assert (await find_user(admin_client))["requiresOneTimeCode"] is expected


@pytest.mark.parametrize(
    ("opening_balance", "expected_available"),
    [("12", 12), ("", 30), ("30", 30), ("0", 0), ("41.5", 41.5), ("-2", -2)],
)
async def test_opening_balance_sets_available_days(
    admin_client, opening_balance, expected_available
):
    await apply_import(admin_client, build_csv(build_line(opening_balance=opening_balance)))

    user = await find_user(admin_client)
    balance = (await admin_client.get(f"/vacation/balance?userId={user['id']}")).json()
    assert (balance["entitlement"], balance["available"]) == (30, expected_available)


async def test_opening_balance_has_its_own_adjustment_type(admin_client):
    await apply_import(admin_client, build_csv(build_line(opening_balance="12")))

    user = await find_user(admin_client)
    entry = (await admin_client.get(f"/vacation/ledger?userId={user['id']}")).json()["items"][0]
    assert (entry["adjustmentType"], entry["reason"]) == ("opening_balance", None)


async def test_apply_with_an_error_changes_nothing(admin_client):
    content = build_csv(build_line(), build_line(**SECOND_USER_CELLS, role="Welder"))

    response = await apply_import(admin_client, content)

    assert (response.status_code, response.json()["code"]) == (422, "import_has_errors")
    assert list_cell_errors(response) == [(3, "role", "invalid_role")]
    assert (await admin_client.get("/users/counts")).json()["total"] == 1


async def test_parallel_imports_create_each_user_once(admin_client):
    content = build_csv(build_line())

    responses = await asyncio.gather(
        apply_import(admin_client, content), apply_import(admin_client, content)
    )

    assert sorted(map(get_action_counts, responses)) == [(0, 0, 1), (1, 0, 0)]


async def test_users_in_one_file_can_approve_each_other(admin_client):
    content = build_csv(
        build_line(role="Approver", approver_email="Faisal@example.com"),
        build_line(**SECOND_USER_CELLS, role="Approver", approver_email="anil@example.com"),
    )

    await apply_import(admin_client, content)

    assert (await find_user(admin_client))["approver"]["fullName"] == "Faisal Noor"


@pytest.mark.parametrize(
    "overrides", [{"role": Role.EMPLOYEE}, {"role": Role.APPROVER, "status": UserStatus.DISABLED}]
)
async def test_approver_must_be_able_to_approve(admin_client, factory, contractor, overrides):
    user = await factory.create_user(contractor, **overrides)

    response = await preview_import(admin_client, build_csv(build_line(approver_email=user.email)))

    assert list_cell_errors(response) == [(2, "approverEmail", "invalid_approver")]


async def test_user_cannot_be_their_own_approver(admin_client):
    content = build_csv(build_line(role="Approver", approver_email="anil@example.com"))

    response = await preview_import(admin_client, content)

    assert list_cell_errors(response) == [(2, "approverEmail", "approver_is_self")]


async def test_approver_of_another_contractor_is_unknown(admin_client, factory, other_contractor):
    user = await factory.create_user(other_contractor, role=Role.APPROVER)

    response = await preview_import(admin_client, build_csv(build_line(approver_email=user.email)))

    assert list_cell_errors(response) == [(2, "approverEmail", "unknown_approver")]


async def test_misspelled_role_is_not_reported_on_assigned_users(admin_client):
    content = build_csv(
        build_line(approver_email="faisal@example.com"),
        build_line(**SECOND_USER_CELLS, role="Aprover"),
    )

    response = await preview_import(admin_client, content)

    assert list_cell_errors(response) == [(3, "role", "invalid_role")]


@pytest.mark.parametrize(
    ("cells", "expected_column"),
    [({"email": "ANIL@example.com"}, "email"), ({"employee_number": "00123"}, "employeeNumber")],
)
async def test_duplicate_in_the_file_names_the_first_row(admin_client, cells, expected_column):
    content = build_csv(build_line(), build_line(**SECOND_USER_CELLS | cells))

    response = await preview_import(admin_client, content)

    assert list_cell_errors(response) == [(3, expected_column, "duplicate_in_file")]
    assert response.json()["errors"][0]["params"]["firstRow"] == 2


async def test_email_of_a_colleague_names_their_number(admin_client, factory, contractor):
    await factory.create_user(contractor, email="anil@example.com", employee_number="00123")

    response = await preview_import(admin_client, build_csv(build_line(employee_number="123")))

    assert list_cell_errors(response) == [(2, "email", "duplicate_email")]
    assert response.json()["errors"][0]["params"]["employeeNumber"] == "00123"


async def test_email_in_another_contractor_reveals_no_number(
    admin_client, factory, other_contractor
):
    await factory.create_user(other_contractor, email="anil@example.com", employee_number="00123")

    response = await preview_import(admin_client, build_csv(build_line()))

    assert list_cell_errors(response) == [(2, "email", "duplicate_email")]
    assert response.json()["errors"][0]["params"]["employeeNumber"] is None


async def test_approver_cannot_import(approver_client):
    response = await preview_import(approver_client, build_csv(build_line()))

    assert response.status_code == 403
