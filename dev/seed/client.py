"""Calls the application's HTTP API in-process as any of the sample people."""

from typing import Any
from uuid import UUID

from httpx2 import AsyncClient

from crewdesk.auth.models import AuthSession
from crewdesk.auth.tokens import create_access_token
from crewdesk.core.models import JsonObject
from crewdesk.core.resources import Resources
from dev.seed.timeline import Timeline
from dev.server.mailer import InMemoryMailer


class SeedClient:
    """An `actor` is a key of PEOPLE, or None for an anonymous call."""

    def __init__(
        self, http_client: AsyncClient, resources: Resources, mailer: InMemoryMailer
    ) -> None:
        self.http_client = http_client
        self.resources = resources
        self.mailer = mailer
        self.timeline = Timeline()
        self.user_ids: dict[str, str] = {}
        self.auth_session_ids: dict[str, UUID] = {}
        # Keyed by full name.
        self.candidate_ids: dict[str, str] = {}
        self.dependent_ids: dict[str, str] = {}

    async def register_user(self, username: str, user_id: str) -> None:
        # last_active_at=end_time keeps the session within its inactivity timeout at every step.
        auth_session = AuthSession(user_id=UUID(user_id), last_active_at=self.timeline.end_time)
        async with self.resources.session_factory.begin() as session:
            session.add(auth_session)
        self.user_ids[username] = user_id
        self.auth_session_ids[username] = auth_session.id

    async def call_api(
        self, actor: str | None, method: str, path: str, **options: Any
    ) -> JsonObject:
        headers = {}
        if actor:
            token = create_access_token(self.resources.settings, self.auth_session_ids[actor])
            headers["Authorization"] = f"Bearer {token}"
        response = await self.http_client.request(method, path, headers=headers, **options)
        if not response.is_success:
            raise RuntimeError(
                f"{method} {path} by actor={actor} returned {response.status_code}: {response.text}"
            )
        return response.json() if response.content else {}

    async def post_json(self, actor: str | None, path: str, body: JsonObject) -> JsonObject:
        return await self.call_api(actor, "POST", path, json=body)
