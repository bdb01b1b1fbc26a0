"""Prepares PostgreSQL and Redis, and keeps the fake providers' records on disk."""

import shutil
from contextlib import closing
from pathlib import Path

import redis
from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.exc import DBAPIError

from dev.fakes.records import Records
from dev.fakes.state import FakeState
from dev.settings import SERVER_DIRECTORY, StackOptions
from landfall.broker import create_redis, get_redis_prefix
from landfall.database import CONNECT_ARGUMENTS
from landfall.settings import Settings


def prepare_storage(options: StackOptions, settings: Settings, *, reset: bool) -> None:
    with closing(create_redis(settings)) as client:
        check_redis(client)
        if create_database(settings.database_url, reset=reset):
            # Messages and provider records of an earlier database refer to rows that are gone.
            shutil.rmtree(options.data_directory, ignore_errors=True)
            for key in client.scan_iter(f"{get_redis_prefix(settings)}*"):
                client.delete(key)
    options.data_directory.mkdir(parents=True, exist_ok=True)
    config = Config(
        SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": settings.database_url}
    )
    command.upgrade(config, "head")


def check_redis(client: redis.Redis) -> None:
    try:
        client.ping()
    except redis.RedisError as error:
        raise SystemExit(f"Start Redis, or set REDIS_URL to a running one. ({error})") from None


def create_database(database_url: str, *, reset: bool) -> bool:
    """Create the database unless it exists, and return whether it is new."""
    url = make_url(database_url)
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args=CONNECT_ARGUMENTS,
    )
    quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
    select_database = text("SELECT 1 FROM pg_database WHERE datname = :name")
    try:
        with engine.connect() as connection:
            if reset:
                connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
            if connection.scalar(select_database, {"name": url.database}):
                return False
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
            return True
    except DBAPIError as error:
        cause = str(error.orig).partition("\n")[0]
        raise SystemExit(
            "Start PostgreSQL, or set DATABASE_URL to a running one whose user can create "
            f"databases. ({cause})"
        ) from None


def load_records(path: Path) -> Records:
    return Records.model_validate_json(path.read_bytes()) if path.exists() else Records()


def save_records(state: FakeState, path: Path) -> None:
    with state.lock:
        content = state.records.model_dump_json().encode()
    if path.exists() and path.read_bytes() == content:
        return
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)
