import asyncio
import json
from uuid import uuid4

from crewdesk.events.publisher import ResourceName, publish_change

TIMEOUT_SECONDS = 30


def build_credentials(client):
    return json.dumps({"accessToken": client.headers["Authorization"].removeprefix("Bearer ")})


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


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
