from unittest.mock import ANY, Mock

import pytest
from sqlalchemy.ext.asyncio import AsyncSession

from tests.clients import JSON_HEADERS, create_app_client
from tests.dependents.api import create_dependent


@pytest.mark.parametrize(
    ("method", "path", "expected_status", "expected_code"),
    [
        ("GET", "/unknown", 404, "not_found"),
        ("DELETE", "/health", 405, "invalid_value"),
        ("GET", "/requests", 401, "invalid_token"),
    ],
)
async def test_refused_call_has_the_error_shape(
    anonymous_client, method, path, expected_status, expected_code
):
    response = await anonymous_client.request(method, path)

    assert response.status_code == expected_status
    assert response.json() == {"code": expected_code, "message": ANY, "params": {}, "fields": {}}


async def test_validation_error_reports_every_field(employee_client):
    response = await create_dependent(employee_client, fullName="a" * 201, birthDate=None)

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")
    assert response.json()["fields"] == {
        "fullName": {"code": "too_long", "params": {"max": 200}},
        "birthDate": {"code": "required", "params": {}},
    }


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [
        (b"", 422),
        (b'{"fullName":', 422),
        (b"[]", 422),
        (b'{"fullName": NaN}', 422),
        (b'{"fullName": "\\ud800", "relation": "child", "birthDate": "2019-05-04"}', 422),
        (b'{"fullName": "\xff"}', 400),
    ],
)
async def test_malformed_body_has_the_error_shape(employee_client, content, expected_status):
    response = await employee_client.post("/dependents", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status
    assert set(response.json()) == {"code", "message", "params", "fields"}


async def test_unhandled_exception_hides_its_details(app, monkeypatch):
    monkeypatch.setattr(AsyncSession, "execute", Mock(side_effect=RuntimeError("internal state")))
    client = create_app_client(app, raise_app_exceptions=False)

    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "internal state" not in response.text
