"""Transactions for writes and autocommit connections for reads.

A connection is checked out and returned within one `with` block on one thread. Holding it across
threadpool calls, as a session dependency does, deadlocks once all threads wait for the pool.
Nesting two blocks has the same effect.
"""

import asyncio
from collections import defaultdict
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from contextvars import copy_context
from dataclasses import dataclass, field
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Connection, create_engine
from sqlalchemy.orm import Session

from landfall.settings import Settings

POOL_TIMEOUT_SECONDS = 10
CONNECT_ARGUMENTS = {"connect_timeout": 5, "options": "-c timezone=UTC"}

ResultT = TypeVar("ResultT")


@dataclass
class CommitEffects:
    """What workers and connected apps are told once a transaction has committed."""

    job_delays: list[timedelta] = field(default_factory=list)
    topics_by_user: defaultdict[UUID, set[str]] = field(default_factory=lambda: defaultdict(set))


def get_commit_effects(session: Session) -> CommitEffects:
    effects: CommitEffects = session.info["commit_effects"]
    return effects


class Database:
    def __init__(self, settings: Settings, on_commit: Callable[[CommitEffects], None]) -> None:
        options = {
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": POOL_TIMEOUT_SECONDS,
            "connect_args": CONNECT_ARGUMENTS,
            "hide_parameters": True,
        }
        self.engine = create_engine(settings.database_url, pool_pre_ping=True, **options)
        self.read_engine = create_engine(
            settings.database_url,
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            **options,
        )
        self._read_executor = ThreadPoolExecutor(settings.database_pool_size, "read")
        self._on_commit = on_commit

    @contextmanager
    def begin(self) -> Iterator[Session]:
        """Open a transaction that commits when the block ends and rolls back on an exception."""
        effects = CommitEffects()
        session = Session(self.engine, expire_on_commit=False, info={"commit_effects": effects})
        with session, session.begin():
            yield session
        self._on_commit(effects)

    def connect(self) -> Connection:
        """Return an autocommit connection, which saves the BEGIN and ROLLBACK round trips."""
        return self.read_engine.connect()

    async def run_read(self, function: Callable[[], ResultT]) -> ResultT:
        """Run `function`, which blocks on nothing but its own queries, on a read thread."""
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(self._read_executor, copy_context().run, function)

    def close(self) -> None:
        self._read_executor.shutdown()
        self.engine.dispose()
        self.read_engine.dispose()
