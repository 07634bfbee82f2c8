"""Serves one WebSocket. It holds a database connection only while it checks the session."""

import asyncio
from datetime import datetime
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from crewdesk.auth.models import AuthSession
from crewdesk.auth.sessions import INACTIVITY_TIMEOUT, get_active_auth_session
from crewdesk.auth.tokens import TokenAudience, decode_token
from crewdesk.core.clock import get_current_time
from crewdesk.core.error_codes import ErrorCode
from crewdesk.core.errors import AuthenticationError
from crewdesk.core.resources import Resources
from crewdesk.events.hub import EventHub, Subscription
from crewdesk.events.publisher import ResourceName
from crewdesk.events.schemas import ChangeMessage, CredentialsMessage, ServerMessage

CREDENTIALS_TIMEOUT_SECONDS = 10
LISTENER_TIMEOUT_SECONDS = 5


async def serve_connection(websocket: WebSocket, resources: Resources, hub: EventHub) -> None:
    """Return when the client disconnects. Raise the session's error when the session ends."""
    access_token = await receive_access_token(websocket)
    claims = decode_token(resources.settings, TokenAudience.ACCESS, access_token)
    auth_session = await load_auth_session(resources, UUID(claims["sid"]))
    async with asyncio.timeout(LISTENER_TIMEOUT_SECONDS):
        await hub.listening.wait()

    with hub.subscribe_user(auth_session.user) as subscription:
        receiver_task = asyncio.create_task(close_on_disconnect(websocket, subscription))
        try:
            await forward_messages(websocket, subscription, resources, auth_session)
        finally:
            receiver_task.cancel()


async def receive_access_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
            event = await websocket.receive()
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(event["code"])
        return CredentialsMessage.model_validate_json(event.get("text") or "").access_token
    except (TimeoutError, ValidationError) as error:
        message = f"no accessToken message within timeout={CREDENTIALS_TIMEOUT_SECONDS} s"
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, message) from error


async def load_auth_session(resources: Resources, auth_session_id: UUID) -> AuthSession:
    """Check the session without recording activity, so an open socket never extends it."""
    async with resources.session_factory() as session:
        return await get_active_auth_session(session, auth_session_id)


async def close_on_disconnect(websocket: WebSocket, subscription: Subscription) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
    subscription.close()


async def forward_messages(
    websocket: WebSocket,
    subscription: Subscription,
    resources: Resources,
    auth_session: AuthSession,
) -> None:
    while True:
        expiry_time = auth_session.last_active_at + INACTIVITY_TIMEOUT
        try:
            async with asyncio.timeout((expiry_time - get_current_time()).total_seconds()):
                message = await subscription.messages.get()
        except TimeoutError:
            # HTTP calls may have extended the session since it was loaded.
            auth_session = await load_auth_session(resources, auth_session.id)
            continue
        if message is None:
            return
        if requires_session_check(message, expiry_time):
            auth_session = await load_auth_session(resources, auth_session.id)
        await websocket.send_text(message.model_dump_json())


def requires_session_check(message: ServerMessage, expiry_time: datetime) -> bool:
    if isinstance(message, ChangeMessage):
        return message.resource == ResourceName.SESSION or get_current_time() >= expiry_time
    # Ready and resync each follow an interval in which a revocation could have been missed.
    return True
