from unittest.mock import Mock

from sqlalchemy.ext.asyncio import AsyncSession


async def test_health_is_ok_without_a_token(anonymous_client):
    response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_health_reports_an_unreachable_database(anonymous_client, monkeypatch):
    monkeypatch.setattr(AsyncSession, "execute", Mock(side_effect=ConnectionRefusedError))

    response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
