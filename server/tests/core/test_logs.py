import json
import logging
from unittest.mock import ANY, Mock

from sqlalchemy.ext.asyncio import AsyncSession

from tests.clients import create_app_client


async def test_call_logs_one_json_line_with_its_request_id(anonymous_client, capsys):
    response = await anonymous_client.get("/health")

    assert json.loads(capsys.readouterr().out) == {
        "event": "http_request",
        "level": "info",
        "request_id": response.headers["X-Request-ID"],
        "method": "GET",
        "path": "/health",
        "status": 200,
        "duration_ms": ANY,
        "timestamp": ANY,
    }


async def test_each_call_has_its_own_request_id(anonymous_client):
    first_response = await anonymous_client.get("/health")

    second_response = await anonymous_client.get("/health")

    assert first_response.headers["X-Request-ID"] != second_response.headers["X-Request-ID"]


async def test_log_omits_headers_query_and_body(anonymous_client, capsys):
    await anonymous_client.post(
        "/auth/login?code=secret-code",
        headers={"Authorization": "Bearer secret-token"},
        json={"email": "user@example.com", "password": "secret-password"},
    )

    log_output = capsys.readouterr().out

    assert "/auth/login" in log_output
    assert "secret" not in log_output


async def test_unhandled_exception_is_logged_with_the_id_of_its_response(app, monkeypatch, capsys):
    monkeypatch.setattr(AsyncSession, "execute", Mock(side_effect=RuntimeError))

    response = await create_app_client(app, raise_app_exceptions=False).get("/health")

    entries = map(json.loads, capsys.readouterr().out.splitlines())
    assert [(entry["event"], entry["request_id"]) for entry in entries] == [
        ("http_request", response.headers["X-Request-ID"]),
        ("unhandled_exception", response.headers["X-Request-ID"]),
    ]


def test_library_record_is_a_json_line(app, capsys):
    logging.getLogger("apscheduler.scheduler").warning("Run of job %s was skipped", "example")

    assert json.loads(capsys.readouterr().out) == {
        "event": "Run of job example was skipped",
        "logger": "apscheduler.scheduler",
        "level": "warning",
        "timestamp": ANY,
    }
