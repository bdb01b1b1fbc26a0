"""Catalog responses, kept in the process as serialized and compressed bytes.

Entries expire rather than being invalidated, so no process needs a message to see a sync. An order
never relies on them: checkout reads the price from the database.
"""

import asyncio
import gzip
import hashlib
import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from http import HTTPStatus
from weakref import WeakValueDictionary

from fastapi import Request, Response
from pydantic_core import to_json
from sqlalchemy import Connection

from landfall.database import Database
from landfall.models import now_utc
from landfall.schemas import Schema

TIME_TO_LIVE = timedelta(seconds=5)
# Matches gzip in Accept-Encoding unless its quality is zero.
GZIP_PATTERN = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)

Loader = Callable[[Connection], Schema]


@dataclass(frozen=True)
class CacheEntry:
    body: bytes
    gzip_body: bytes
    etag: str
    loaded_at: datetime

    def is_fresh(self) -> bool:
        return timedelta() <= now_utc() - self.loaded_at < TIME_TO_LIVE

    def create_response(self, request: Request) -> Response:
        headers = {"ETag": f"W/{self.etag}", "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
        if self.etag in request.headers.get("if-none-match", ""):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        if GZIP_PATTERN.search(request.headers.get("accept-encoding", "")):
            headers["Content-Encoding"] = "gzip"
            return Response(self.gzip_body, headers=headers, media_type="application/json")
        return Response(self.body, headers=headers, media_type="application/json")


class CatalogCache:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._entries: dict[str, CacheEntry] = {}
        self._load_locks: WeakValueDictionary[str, asyncio.Lock] = WeakValueDictionary()

    async def get_entry(self, key: str, load: Loader) -> CacheEntry:
        """Return a fresh entry. Requests that find it expired together share one `load`."""
        if entry := self._find_fresh_entry(key):
            return entry
        async with self._load_locks.setdefault(key, asyncio.Lock()):
            if entry := self._find_fresh_entry(key):
                return entry
            self._entries[key] = await asyncio.to_thread(self._load_entry, load)
            return self._entries[key]

    def _find_fresh_entry(self, key: str) -> CacheEntry | None:
        entry = self._entries.get(key)
        return entry if entry and entry.is_fresh() else None

    def _load_entry(self, load: Loader) -> CacheEntry:
        with self._database.connect() as connection:
            body = to_json(load(connection))
        etag = f'"{hashlib.sha256(body).hexdigest()[:32]}"'
        return CacheEntry(body, gzip.compress(body), etag, now_utc())


@lru_cache(maxsize=1)
def get_catalog_cache(database: Database) -> CatalogCache:
    return CatalogCache(database)
