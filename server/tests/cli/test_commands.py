import pytest
from sqlalchemy import select

from crewdesk.audit.models import AuditEntry
from crewdesk.users.models import UserStatus
from dev.server.databases import build_database_url
from tests.auth.api import (
    call_in_parallel,
    get_latest_code,
    get_status_and_code,
    log_in,
    set_password,
    verify_code,
)
from tests.cli.api import run_command
from tests.processes import build_environment
from tests.smtp import reserve_closed_port


@pytest.fixture(autouse=True)
def environment(monkeypatch, resources, smtp_listener):
    for name, value in build_environment(resources.settings, smtp_listener.port).items():
        monkeypatch.setenv(name, value)


async def create_contractor(name="Gulf Works", admin_email="Dana@Example.com"):
    return await run_command(
        "create-contractor", "--name", name, "--admin-email", admin_email, "--admin-name", "دانة"
    )


async def reset_password(email):
    return await run_command("reset-password", "--email", email)


def get_temporary_password(result):
    return result.stdout.splitlines()[-1].removeprefix("Temporary password: ")


async def test_first_administrator_can_sign_in(anonymous_client, mailer):
    password = get_temporary_password(await create_contractor())

    challenge = await log_in(anonymous_client, password, "dana@example.com")
    verified = await verify_code(anonymous_client, challenge, get_latest_code(mailer))
    account = (await set_password(anonymous_client, verified)).json()["user"]

    assert (account["fullName"], account["role"], account["status"]) == ("دانة", "admin", "active")
    assert account["contractor"]["name"] == "Gulf Works"


async def test_create_contractor_mails_the_temporary_password(smtp_listener):
    result = await create_contractor()

    [message] = smtp_listener.messages
    assert get_temporary_password(result) in message.get_content()


async def test_create_contractor_works_when_smtp_is_down(monkeypatch, anonymous_client):
    with reserve_closed_port() as port:
        monkeypatch.setenv("SMTP_PORT", str(port))
        result = await create_contractor()

    response = await log_in(anonymous_client, get_temporary_password(result), "dana@example.com")

    assert (result.exit_code, response.status_code) == (0, 200)
    assert result.stderr.startswith("Warning: no mail was sent")


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({"name": " "}, "--name: String should have at least 1 character"),
        ({"admin_email": "dana"}, "--admin-email: value is not an e-mail address"),
        (
            {"admin_email": "USER1@example.com"},
            "a user with email=user1@example.com already exists",
        ),
    ],
)
async def test_create_contractor_refuses_an_invalid_option(admin, options, expected_message):
    result = await create_contractor(**options)

    assert (result.exit_code, result.output) == (1, f"Error: {expected_message}\n")


async def test_reset_password_issues_a_temporary_password(anonymous_client, admin):
    result = await reset_password(admin.email)

    response = await log_in(anonymous_client, get_temporary_password(result), admin.email)

    assert response.json()["step"] == "set_password"


async def test_reset_password_revokes_sessions(admin, admin_client):
    await reset_password(admin.email)

    assert get_status_and_code(await admin_client.get("/account")) == (401, "session_revoked")


async def test_reset_password_ends_the_sign_in_delay(anonymous_client, admin):
    await call_in_parallel(5, log_in, anonymous_client, "incorrect", admin.email)

    password = get_temporary_password(await reset_password(admin.email))

    assert (await log_in(anonymous_client, password, admin.email)).status_code == 200


async def test_reset_password_is_audited_without_an_actor(admin, resources):
    await reset_password(admin.email)

    async with resources.session_factory() as session:
        entry = (await session.scalars(select(AuditEntry))).one()
    assert (entry.event, entry.actor_id) == ("password_reset", None)


@pytest.mark.parametrize(
    ("email", "expected_message"),
    [
        ("unknown@example.com", "no user has email=unknown@example.com"),
        ("user1@example.com", "the user with email=user1@example.com is disabled"),
    ],
)
async def test_reset_password_requires_an_enabled_user(
    factory, contractor, email, expected_message
):
    await factory.create_user(contractor, status=UserStatus.DISABLED)

    result = await reset_password(email)

    assert (result.exit_code, result.output) == (1, f"Error: {expected_message}\n")


async def test_missing_schema_error_names_the_migrate_command(monkeypatch, empty_database_url):
    monkeypatch.setenv("DATABASE_URL", empty_database_url)

    result = await create_contractor()

    assert result.output == (
        "Error: the database schema is not up to date; run `python -m crewdesk migrate`\n"
    )


async def test_migrate_creates_the_schema(monkeypatch, empty_database_url):
    monkeypatch.setenv("DATABASE_URL", empty_database_url)

    await run_command("migrate")

    assert (await create_contractor()).exit_code == 0


async def test_missing_database_is_reported_in_one_line(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", build_database_url("crewdesk_missing"))

    result = await run_command("migrate")

    assert result.output == (
        "Error: the database at DATABASE_URL is not usable: "
        'database "crewdesk_missing" does not exist\n'
    )


async def test_unreachable_database_is_reported_in_one_line(monkeypatch):
    with reserve_closed_port() as port:
        monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{port}/crewdesk")
        result = await reset_password("dana@example.com")

    [line] = result.output.splitlines()
    assert line.startswith("Error: the database at DATABASE_URL is not usable")
