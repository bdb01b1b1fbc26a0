"""Messages to Celery workers and other API processes, sent through Redis after a commit."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import BoundedSemaphore

import structlog
from celery import Celery
from pydantic_core import to_json
from redis import Redis
from sqlalchemy import make_url

from landfall.database import CommitEffects
from landfall.settings import Settings

RUN_DUE_JOBS_TASK = "jobs.run_due_jobs"
REDIS_TIMEOUT_SECONDS = 2
MAX_QUEUED_COMMITS = 1000
MAX_TASKS_PER_COMMIT = 8
# A worker holds a countdown task in memory, so jobs with a longer delay are left to beat.
MAX_COUNTDOWN = timedelta(seconds=30)

logger = structlog.get_logger()


def get_redis_prefix(settings: Settings) -> str:
    """Return the prefix that separates deployments, since pub/sub ignores the Redis database."""
    return f"landfall:{make_url(settings.database_url).database}:"


def get_change_channel(settings: Settings) -> str:
    return f"{get_redis_prefix(settings)}changes"


def create_redis(settings: Settings) -> Redis:
    return Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


def create_celery(settings: Settings) -> Celery:
    celery = Celery("landfall", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={
            "global_keyprefix": get_redis_prefix(settings),
            # With it, a worker crashes while restoring countdown messages after losing Redis.
            "ack_emulation": False,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    return celery


class CommitPublisher:
    """Sends a commit's effects from a background thread, so a request never waits for Redis.

    A message may be lost: beat runs due jobs anyway, and the app polls.
    """

    def __init__(self, settings: Settings, redis: Redis) -> None:
        self._redis = redis
        self._celery = create_celery(settings)
        # Kombu would retry a refused connection for seconds, while later messages wait.
        self._celery.conf.broker_transport_options["max_retries"] = 0
        self._channel = get_change_channel(settings)
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="commit-publisher")
        self._queue_slots = BoundedSemaphore(MAX_QUEUED_COMMITS)

    def submit(self, effects: CommitEffects) -> None:
        if not effects.job_delays and not effects.topics_by_user:
            return
        if self._queue_slots.acquire(blocking=False):
            self._executor.submit(self._publish_effects, effects)
        else:
            logger.warning("commit_effects_dropped")

    def close(self) -> None:
        self._executor.shutdown()
        self._celery.close()

    def _publish_effects(self, effects: CommitEffects) -> None:
        try:
            if effects.topics_by_user:
                self._redis.publish(self._channel, to_json(effects.topics_by_user))
            for delay in sorted(effects.job_delays)[:MAX_TASKS_PER_COMMIT]:
                if delay <= MAX_COUNTDOWN:
                    countdown = delay.total_seconds()
                    self._celery.send_task(RUN_DUE_JOBS_TASK, countdown=countdown, retry=False)
        except Exception:
            logger.exception("commit_effects_not_published")
        finally:
            self._queue_slots.release()
