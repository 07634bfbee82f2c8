import pytest

from crewdesk.core.settings import Settings
from crewdesk.main import create_app
from tests.cli.api import run_command
from tests.processes import UVICORN_ARGUMENTS, run_module


@pytest.fixture(autouse=True)
def empty_environment(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)


async def test_server_refuses_to_start_without_its_settings():
    process = await run_module(UVICORN_ARGUMENTS, {})

    assert process.returncode == 1
    assert process.stderr.splitlines() == [
        "Invalid settings in the environment:",
        "DATABASE_URL: Field required",
        "SECRET_KEY: Field required",
        "STORAGE_DIRECTORY: Field required",
        "MAIL_FROM: Field required",
        "SMTP_HOST: Field required",
        "SMTP_PORT: Field required",
    ]


def test_server_refuses_a_short_secret_key(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "k" * 31)

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* at least 32"):
        create_app()


async def test_migrate_requires_only_database_url(monkeypatch, empty_database_url):
    monkeypatch.setenv("DATABASE_URL", empty_database_url)

    result = await run_command("migrate")

    assert (result.exit_code, result.stdout) == (0, "The database schema is up to date.\n")
