"""Keeps one LISTEN connection per server process, and passes its changes to the hub."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg
import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from crewdesk.core.error_handlers import describe_error
from crewdesk.core.resources import Resources
from crewdesk.events.hub import EventHub
from crewdesk.events.publisher import CHANNEL_NAME, Change

RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 30
HEARTBEAT_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


@asynccontextmanager
async def run_event_hub(resources: Resources) -> AsyncIterator[EventHub]:
    hub = EventHub(resources)
    tasks = [asyncio.create_task(run_listener(hub)), asyncio.create_task(hub.run_dispatcher())]
    try:
        yield hub
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)


async def run_listener(hub: EventHub) -> None:
    """Listen until cancelled, and reconnect after any failure."""
    while True:
        try:
            await listen_for_changes(hub)
        except Exception as error:
            logger.warning("event_listener_disconnected", error=describe_error(error))
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_for_changes(hub: EventHub) -> None:
    def handle_notification(_connection: object, _pid: int, _channel: str, payload: str) -> None:
        hub.enqueue_change(Change.model_validate_json(payload))

    async with hub.resources.engine.connect() as connection:
        try:
            # PostgreSQL delivers notifications only between transactions.
            await connection.execution_options(isolation_level="AUTOCOMMIT")
            raw_connection = await connection.get_raw_connection()
            driver_connection: asyncpg.Connection = raw_connection.driver_connection
            terminated = asyncio.Event()
            driver_connection.add_termination_listener(lambda _: terminated.set())
            await driver_connection.add_listener(CHANNEL_NAME, handle_notification)

            hub.broadcast_resync()
            hub.listening.set()
            await monitor_connection(connection, terminated)
        finally:
            hub.listening.clear()
            # A connection that listens must not return to the pool.
            await connection.invalidate()


async def monitor_connection(connection: AsyncConnection, terminated: asyncio.Event) -> None:
    """Send heartbeats until one raises. A termination triggers the next one immediately.

    When a heartbeat finds the connection closed, SQLAlchemy also replaces the pool's other
    connections, which the same outage has usually closed.
    """
    while True:
        with suppress(TimeoutError):
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                await terminated.wait()
        async with asyncio.timeout(HEARTBEAT_TIMEOUT_SECONDS):
            await connection.execute(select(1))
