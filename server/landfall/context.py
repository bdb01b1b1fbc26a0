from dataclasses import dataclass, field

from redis import Redis

from landfall.broker import CommitPublisher, create_redis
from landfall.database import Database
from landfall.logs import configure_logging
from landfall.providers import Providers, create_providers
from landfall.request_pools import RequestPool
from landfall.settings import Settings, load_settings


@dataclass(frozen=True)
class AppContext:
    """The resources of one process, passed to routes, jobs and commands."""

    settings: Settings
    database: Database
    redis: Redis
    providers: Providers
    publisher: CommitPublisher
    sms_pool: RequestPool = field(default_factory=RequestPool)
    payment_pool: RequestPool = field(default_factory=RequestPool)

    def close(self) -> None:
        self.sms_pool.close()
        self.payment_pool.close()
        self.publisher.close()
        self.database.close()
        self.redis.close()


def create_context(settings: Settings, providers: Providers) -> AppContext:
    redis = create_redis(settings)
    publisher = CommitPublisher(settings, redis)
    database = Database(settings, on_commit=publisher.submit)
    return AppContext(settings, database, redis, providers, publisher)


def load_context() -> AppContext:
    """Configure logging and create the context, both from environment variables."""
    settings = load_settings()
    configure_logging(settings)
    return create_context(settings, create_providers(settings))
