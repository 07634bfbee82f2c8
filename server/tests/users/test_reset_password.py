import pytest

from crewdesk.auth.models import Throttle, ThrottleScope
from crewdesk.users.models import UserStatus
from tests.auth.api import log_in
from tests.users.api import post_user_action


async def sign_in_after_reset(client, reset_response):
    result = reset_response.raise_for_status().json()
    return await log_in(client, result["temporaryPassword"], result["user"]["email"])


async def test_reset_password_leads_to_set_password(admin_client, anonymous_client, employee):
    reset = await post_user_action(admin_client, employee, "reset-password")

    response = await sign_in_after_reset(anonymous_client, reset)

    assert response.json()["step"] == "set_password"


async def test_reset_invalidates_previous_password(admin_client, anonymous_client, employee):
    first_reset = await post_user_action(admin_client, employee, "reset-password")
    await post_user_action(admin_client, employee, "reset-password")

    response = await sign_in_after_reset(anonymous_client, first_reset)

    assert response.status_code == 401


async def test_reset_clears_sign_in_throttle(admin_client, anonymous_client, employee, factory):
    await factory.insert_record(
        Throttle(email=employee.email, scope=ThrottleScope.PASSWORD_ENTRY, attempt_count=10)
    )
    reset = await post_user_action(admin_client, employee, "reset-password")

    response = await sign_in_after_reset(anonymous_client, reset)

    assert response.status_code == 200


async def test_reset_revokes_sessions(admin_client, employee_client, employee):
    await post_user_action(admin_client, employee, "reset-password")

    response = await employee_client.get("/requests")

    assert (response.status_code, response.json()["code"]) == (401, "session_revoked")


@pytest.mark.parametrize(
    ("status", "expected_subject"),
    [
        (UserStatus.ACTIVE, "Your new temporary Crewdesk password"),
        (UserStatus.INVITED, "Harbor Line invited you to Crewdesk"),
    ],
)
async def test_reset_mails_temporary_password(
    admin_client, factory, contractor, mailer, status, expected_subject
):
    user = await factory.create_user(contractor, status=status)

    response = await post_user_action(admin_client, user, "reset-password")

    [mail] = mailer.list_mails(user.email)
    assert mail.subject == expected_subject
    assert response.json()["temporaryPassword"] in mail.body


async def test_admin_cannot_reset_own_password(admin_client, admin):
    response = await post_user_action(admin_client, admin, "reset-password")

    assert (response.status_code, response.json()["code"]) == (403, "forbidden")
