import subprocess
import sys

import pytest

from crewdesk.core.settings import Settings
from crewdesk.main import create_app

PROCESS_TIMEOUT_SECONDS = 60


@pytest.fixture(autouse=True)
def empty_environment(monkeypatch, pytestconfig):
    monkeypatch.chdir(pytestconfig.rootpath)
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)


def run_module(*arguments):
    command = [sys.executable, "-m", *arguments]
    return subprocess.run(command, capture_output=True, text=True, timeout=PROCESS_TIMEOUT_SECONDS)


def test_server_refuses_to_start_without_its_settings():
    process = run_module("uvicorn", "crewdesk.main:create_app", "--factory", "--port", "0")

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


def test_migrate_requires_only_database_url(monkeypatch, empty_database_url):
    monkeypatch.setenv("DATABASE_URL", empty_database_url)

    process = run_module("crewdesk", "migrate")

    assert (process.returncode, process.stdout) == (0, "The database schema is up to date.\n")
