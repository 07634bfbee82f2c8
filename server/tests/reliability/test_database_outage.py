"""A database that is unreachable, or that aborts a transaction, gives a 503."""

import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from crewdesk.core.resources import create_resources
from dev.server.databases import build_database_url
from tests.auth.api import get_status_and_code
from tests.clients import create_app_client
from tests.smtp import reserve_closed_port


@pytest.fixture
def client(app):
    return create_app_client(app, raise_app_exceptions=False)


@pytest.fixture
def set_database_url(app, settings, mailer, monkeypatch):
    def replace_resources(database_url):
        new_settings = settings.model_copy(update={"database_url": database_url})
        monkeypatch.setattr(app.state, "resources", create_resources(new_settings, mailer))

    return replace_resources


async def test_refused_connection_is_unavailable(client, set_database_url):
    with reserve_closed_port() as port:
        set_database_url(f"postgresql://127.0.0.1:{port}/crewdesk")
        response = await client.get("/health")

    assert get_status_and_code(response) == (503, "service_unavailable")


async def test_missing_unix_socket_is_unavailable(client, set_database_url, tmp_path):
    set_database_url(f"postgresql:///crewdesk?host={tmp_path}")

    response = await client.get("/health")

    assert get_status_and_code(response) == (503, "service_unavailable")


async def test_missing_database_is_unavailable(client, set_database_url):
    set_database_url(build_database_url("crewdesk_missing"))

    response = await client.get("/health")

    assert get_status_and_code(response) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("condition_name", "expected_result"),
    [
        ("deadlock_detected", (503, "service_unavailable")),
        ("disk_full", (503, "service_unavailable")),
        ("query_canceled", (503, "service_unavailable")),
        ("admin_shutdown", (503, "service_unavailable")),
        ("read_only_sql_transaction", (503, "service_unavailable")),
        ("numeric_value_out_of_range", (422, "invalid_value")),
        ("undefined_table", (500, "internal_error")),
    ],
)
async def test_status_depends_on_the_database_error(
    client, monkeypatch, condition_name, expected_result
):
    statement = text(f"DO $$ BEGIN RAISE {condition_name}; END $$")
    monkeypatch.setattr(AsyncSession, "commit", lambda session: session.execute(statement))

    response = await client.get("/health")

    assert get_status_and_code(response) == expected_result
