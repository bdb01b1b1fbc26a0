"""Fans the changes from one Redis subscription out to this process's WebSockets."""

import asyncio
from collections.abc import AsyncIterator, Iterable, Iterator, Mapping
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import structlog
from pydantic import TypeAdapter
from redis import RedisError
from redis.asyncio import Redis

from landfall.broker import REDIS_TIMEOUT_SECONDS, get_change_channel
from landfall.live.topics import Topic
from landfall.settings import Settings

RECONNECT_DELAY_SECONDS = 1
CANCEL_INTERVAL_SECONDS = 0.1
HEALTH_CHECK_INTERVAL_SECONDS = 15

changes_adapter = TypeAdapter(dict[UUID, list[str]])
logger = structlog.get_logger()


class Subscriber:
    """Merges the topics that one WebSocket has not sent yet, so a slow client needs no queue."""

    def __init__(self) -> None:
        self._topics: set[str] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, topics: Iterable[str]) -> None:
        self._topics.update(topics)
        self._has_topics.set()

    async def wait_for_topics(self) -> list[str]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, set()
        return sorted(topics)


class LiveHub:
    def __init__(self, settings: Settings) -> None:
        self.is_listening = asyncio.Event()
        self.connection_count = 0
        self._settings = settings
        self._subscribers_by_user: dict[UUID, set[Subscriber]] = {}

    def count_subscribers(self, user_id: UUID) -> int:
        return len(self._subscribers_by_user.get(user_id, ()))

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber()
        subscribers = self._subscribers_by_user.setdefault(user_id, set())
        subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            subscribers.remove(subscriber)
            if not subscribers:
                del self._subscribers_by_user[user_id]

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            listener = task_group.create_task(self._listen_forever())
            yield
            # On Python 3.11, redis-py's use of `asyncio.wait_for` can swallow a cancellation.
            while listener.cancel():
                await asyncio.wait([listener], timeout=CANCEL_INTERVAL_SECONDS)

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._receive_changes()
            except RedisError:
                logger.warning("live_subscription_lost", exc_info=True)
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_changes(self) -> None:
        redis = Redis.from_url(
            self._settings.redis_url,
            client_name=get_change_channel(self._settings),
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(get_change_channel(self._settings))
            while True:
                match await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    case {"type": "subscribe"}:
                        # Changes published while the subscription was down are lost.
                        self._notify_subscribers(
                            dict.fromkeys(self._subscribers_by_user, tuple(Topic))
                        )
                        self.is_listening.set()
                    case {"type": "message", "data": data}:
                        self._notify_subscribers(changes_adapter.validate_json(data))

    def _notify_subscribers(self, topics_by_user: Mapping[UUID, Iterable[str]]) -> None:
        for user_id, topics in topics_by_user.items():
            for subscriber in self._subscribers_by_user.get(user_id, ()):
                subscriber.add_topics(topics)
