import asyncio
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID

Topic = Literal["progress", "devices", "backups"]


@dataclass(eq=False)
class Subscription:
    """Pending topics form a set, so a slow connection needs no growing queue."""

    device_id: UUID
    loop: asyncio.AbstractEventLoop = field(default_factory=asyncio.get_running_loop)
    pending_topics: set[Topic] = field(default_factory=set)
    has_pending_topics: asyncio.Event = field(default_factory=asyncio.Event)
    revoked: asyncio.Event = field(default_factory=asyncio.Event)

    def add_topic(self, topic: Topic) -> None:
        self.pending_topics.add(topic)
        self.has_pending_topics.set()

    async def wait_for_topics(self) -> set[Topic]:
        await self.has_pending_topics.wait()
        self.has_pending_topics.clear()
        topics, self.pending_topics = self.pending_topics, set()
        return topics


class LiveHub:
    """The open WebSockets of this process. Publishing is safe from any thread."""

    def __init__(self) -> None:
        self._subscriptions: set[Subscription] = set()
        self._lock = threading.Lock()

    @contextmanager
    def subscribe_device(self, device_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(device_id)
        with self._lock:
            self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            with self._lock:
                self._subscriptions.discard(subscription)

    def publish_change(self, topic: Topic, excluded_device_id: UUID | None = None) -> None:
        with self._lock:
            for subscription in self._subscriptions:
                if subscription.device_id != excluded_device_id:
                    subscription.loop.call_soon_threadsafe(subscription.add_topic, topic)

    def disconnect_device(self, device_id: UUID) -> None:
        with self._lock:
            for subscription in list(self._subscriptions):
                if subscription.device_id == device_id:
                    self._subscriptions.remove(subscription)
                    subscription.loop.call_soon_threadsafe(subscription.revoked.set)
