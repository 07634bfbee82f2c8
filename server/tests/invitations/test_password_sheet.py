import pytest

from crewdesk.users.models import UserStatus
from tests.invitations.api import (
    create_password_sheet,
    get_progress,
    get_sheet_password,
    is_temporary_password_valid,
)


async def test_row_identifies_the_user_and_the_expiry(admin_client, imported_user):
    response = await create_password_sheet(admin_client, imported_user)

    [row] = response.json()["rows"]
    assert (row["fullName"], row["employeeNumber"]) == ("Anil Thapa", "00123")
    assert row["email"] == "anil@example.com"
    assert row["expiresAt"].startswith("2027-01-17T09:")


async def test_password_is_valid_and_not_mailed(
    admin_client, anonymous_client, imported_user, mailer
):
    password = get_sheet_password(await create_password_sheet(admin_client, imported_user))

    assert await is_temporary_password_valid(anonymous_client, imported_user, password)
    assert mailer.mails == []


async def test_active_user_is_signed_out(admin_client, employee, employee_client):
    await create_password_sheet(admin_client, employee)

    assert (await employee_client.get("/account")).status_code == 401


@pytest.mark.parametrize(("id_count", "expected_status"), [(0, 422), (25, 200), (26, 422)])
async def test_selection_has_1_to_25_ids(admin_client, imported_user, id_count, expected_status):
    response = await create_password_sheet(admin_client, *[imported_user] * id_count)

    assert response.status_code == expected_status


async def test_repeated_id_gives_one_row(admin_client, imported_user):
    response = await create_password_sheet(admin_client, imported_user, imported_user)

    assert len(response.json()["rows"]) == 1


async def test_caller_cannot_be_selected(admin_client, admin):
    response = await create_password_sheet(admin_client, admin)

    assert response.status_code == 422
    assert response.json()["fields"]["userIds"]["code"] == "own_user_selected"


async def test_disabled_user_cancels_the_whole_sheet(
    admin_client, imported_user, factory, contractor
):
    disabled_user = await factory.create_user(contractor, status=UserStatus.DISABLED)

    response = await create_password_sheet(admin_client, imported_user, disabled_user)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status")
    assert (await get_progress(admin_client))["unsent"] == 1


async def test_user_of_another_contractor_is_not_found(admin_client, factory, other_contractor):
    other_user = await factory.create_user(other_contractor)

    response = await create_password_sheet(admin_client, other_user)

    assert response.status_code == 404


async def test_approver_is_forbidden(approver_client, employee):
    assert (await create_password_sheet(approver_client, employee)).status_code == 403
