import json
from unittest.mock import ANY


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
