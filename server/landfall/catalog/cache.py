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
from functools import partial
from http import HTTPStatus

from fastapi import Request, Response
from pydantic_core import to_json
from sqlalchemy import Connection
from starlette.routing import BaseRoute
from starlette.types import ASGIApp, Receive, Scope, Send

from landfall.database import Database
from landfall.models import now_utc
from landfall.schemas import Schema

TIME_TO_LIVE = timedelta(seconds=5)
# Matches gzip in Accept-Encoding unless its quality is zero.
GZIP_PATTERN = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)

Loader = Callable[[Connection], Schema]


@dataclass(frozen=True)
class CacheEntry:
    route: BaseRoute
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
    """Holds one entry for each request path that has been answered."""

    def __init__(self, database: Database) -> None:
        self._database = database
        self._entries: dict[str, CacheEntry] = {}
        self._refresh_tasks: dict[str, asyncio.Task[CacheEntry]] = {}

    def find_fresh_entry(self, path: str) -> CacheEntry | None:
        entry = self._entries.get(path)
        return entry if entry and entry.is_fresh() else None

    async def load_response(self, request: Request, load: Loader) -> Response:
        """Answer a cache miss. Requests that miss together share one `load`.

        They await one task, because a lock would release only one of them per event loop iteration.
        """
        path, route = request.scope["path"], request.scope["route"]
        if path not in self._refresh_tasks:
            self._refresh_tasks[path] = asyncio.create_task(self._refresh_entry(path, route, load))
        entry = await asyncio.shield(self._refresh_tasks[path])
        return entry.create_response(request)

    async def _refresh_entry(self, path: str, route: BaseRoute, load: Loader) -> CacheEntry:
        try:
            entry = await self._database.run_read(partial(self._load_entry, route, load))
            self._entries[path] = entry
            return entry
        finally:
            del self._refresh_tasks[path]

    def _load_entry(self, route: BaseRoute, load: Loader) -> CacheEntry:
        with self._database.connect() as connection:
            body = to_json(load(connection))
        etag = f'"{hashlib.sha256(body).hexdigest()[:32]}"'
        return CacheEntry(route, body, gzip.compress(body), etag, now_utc())


class CatalogCacheMiddleware:
    """Answers a cache hit before routing, which would take longer than the rest of the request."""

    def __init__(self, app: ASGIApp, cache: CatalogCache) -> None:
        self.app = app
        self.cache = cache

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") == "GET" and (entry := self.cache.find_fresh_entry(scope["path"])):
            # The request log and the metrics name the route.
            scope["route"] = entry.route
            await entry.create_response(Request(scope))(scope, receive, send)
        else:
            await self.app(scope, receive, send)
