"""Routes committed changes to the WebSocket connections of one server process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

import structlog

from crewdesk.core.resources import Resources
from crewdesk.events.audience import load_audience
from crewdesk.events.publisher import Change
from crewdesk.events.schemas import ChangeMessage, ReadyMessage, ResyncMessage, ServerMessage
from crewdesk.users.models import User

# Above the number of messages that the largest bulk action causes for one user.
MAX_QUEUED_MESSAGE_COUNT = 500

logger = structlog.get_logger()


class Subscription:
    """The unsent messages of one connection. None in the queue marks the client's disconnect."""

    def __init__(self) -> None:
        self.messages: asyncio.Queue[ServerMessage | None] = asyncio.Queue()

    def enqueue_message(self, message: ServerMessage) -> None:
        """Queue `message`, or replace a full queue with one resync message."""
        if self.messages.qsize() < MAX_QUEUED_MESSAGE_COUNT:
            self.messages.put_nowait(message)
            return
        while not self.messages.empty():
            self.messages.get_nowait()
        self.messages.put_nowait(ResyncMessage())

    def close(self) -> None:
        self.messages.put_nowait(None)


class EventHub:
    def __init__(self, resources: Resources) -> None:
        self.resources = resources
        # Set while the LISTEN connection is established.
        self.listening = asyncio.Event()
        self.user_ids_by_contractor: dict[UUID, set[UUID]] = defaultdict(set)
        self.subscriptions_by_user: dict[UUID, set[Subscription]] = defaultdict(set)
        self.pending_changes: dict[UUID, list[Change]] = defaultdict(list)
        self.changes_available = asyncio.Event()

    @contextmanager
    def subscribe_user(self, user: User) -> Iterator[Subscription]:
        subscription = Subscription()
        subscription.enqueue_message(ReadyMessage())
        self.user_ids_by_contractor[user.contractor_id].add(user.id)
        self.subscriptions_by_user[user.id].add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions_by_user[user.id].remove(subscription)
            if not self.subscriptions_by_user[user.id]:
                del self.subscriptions_by_user[user.id]
                self.user_ids_by_contractor[user.contractor_id].remove(user.id)

    def enqueue_change(self, change: Change) -> None:
        if self.user_ids_by_contractor.get(change.contractor_id):
            self.pending_changes[change.contractor_id].append(change)
            self.changes_available.set()

    def send_message(self, user_ids: Iterable[UUID], message: ServerMessage) -> None:
        for user_id in user_ids:
            for subscription in self.subscriptions_by_user.get(user_id, ()):
                subscription.enqueue_message(message)

    def broadcast_resync(self) -> None:
        self.send_message(self.subscriptions_by_user, ResyncMessage())

    async def run_dispatcher(self) -> None:
        """Dispatch until cancelled. Changes that arrive during one batch form the next one."""
        while True:
            await self.changes_available.wait()
            self.changes_available.clear()
            batches, self.pending_changes = self.pending_changes, defaultdict(list)
            for contractor_id, changes in batches.items():
                await self.dispatch_changes(contractor_id, changes)

    async def dispatch_changes(self, contractor_id: UUID, changes: Sequence[Change]) -> None:
        user_ids = set(self.user_ids_by_contractor[contractor_id])
        try:
            async with self.resources.session_factory() as session:
                audience = await load_audience(session, contractor_id, user_ids, changes)
        except Exception:
            # No failure may end the dispatcher. The clients recover the changes by refetching.
            logger.exception("event_dispatch_failed", change_count=len(changes))
            self.send_message(user_ids, ResyncMessage())
            return
        for change in changes:
            message = ChangeMessage(resource=change.resource, id=change.record_id)
            self.send_message(audience.get_recipient_ids(change), message)
