import asyncio
import json
from contextlib import asynccontextmanager
from uuid import uuid4

from websockets.asyncio.client import connect

from crewdesk.events.publisher import ResourceName, publish_change
from tests.waiting import TIMEOUT_SECONDS


def connect_websocket(port, path="/events"):
    return connect(f"ws://127.0.0.1:{port}{path}", proxy=None, open_timeout=TIMEOUT_SECONDS)


def build_credentials(client):
    return json.dumps({"accessToken": client.headers["Authorization"].removeprefix("Bearer ")})


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def authenticate_websocket(websocket, client):
    await websocket.send(build_credentials(client))
    assert await receive_message(websocket) == {"type": "ready"}


@asynccontextmanager
async def subscribe_to_server(server, client):
    async with connect_websocket(server.port) as websocket:
        await authenticate_websocket(websocket, client)
        yield websocket


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


async def commit_change(resources, contractor, resource, record_id=None, owner_id=None):
    async with resources.session_factory.begin() as session:
        publish_change(session, resource, record_id, contractor_id=contractor.id, owner_id=owner_id)


async def receive_pending_messages(resources, contractor, websocket):
    """Return the messages that precede a sentinel change. Changes arrive in commit order."""
    sentinel_id = uuid4()
    await commit_change(resources, contractor, ResourceName.SITE, sentinel_id)
    messages = []
    while (message := await receive_message(websocket)).get("id") != str(sentinel_id):
        messages.append(message)
    return messages
