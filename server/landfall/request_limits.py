"""Refuses requests that are too frequent or too large before a route spends time on them."""

import time
from collections import Counter
from collections.abc import Mapping

from fastapi import HTTPException, Request
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from landfall.dependencies import identify_client
from landfall.error_handlers import handle_exception
from landfall.errors import ApiError, InvalidRequestError, RateLimitedError

RATE_WINDOW_SECONDS = 60
RATE_EXEMPT_PATH_PREFIXES = ("/webhooks/", "/health/")


class RequestLimitMiddleware:
    def __init__(
        self, app: ASGIApp, requests_per_minute: int, body_limits: Mapping[str, int]
    ) -> None:
        """`body_limits` maps path prefixes to sizes in bytes, and the first match applies."""
        self.app = app
        self.requests_per_minute = requests_per_minute
        self.body_limits = body_limits
        self.window_end = 0.0
        self.request_counts: Counter[str] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
        elif error := self.check_rate(scope) or check_url(scope):
            response = await handle_exception(Request(scope), error)
            await response(scope, receive, send)
        else:
            await self.app(scope, self.limit_body(scope, receive), send)

    def check_rate(self, scope: Scope) -> ApiError | None:
        """Count in this process's memory, because a shared counter would slow every request."""
        if scope["path"].startswith(RATE_EXEMPT_PATH_PREFIXES):
            return None
        now = time.time()
        if now >= self.window_end:
            self.window_end = now + RATE_WINDOW_SECONDS
            self.request_counts.clear()
        address = identify_client(scope)
        self.request_counts[address] += 1
        if self.request_counts[address] > self.requests_per_minute:
            return RateLimitedError(self.window_end - now)
        return None

    def limit_body(self, scope: Scope, receive: Receive) -> Receive:
        """Replace FastAPI's `max_body_size`, whose plain-text 413 bypasses the error handler."""
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            path = scope["path"]
            limit = next(
                size for prefix, size in self.body_limits.items() if path.startswith(prefix)
            )
            if int(Headers(scope=scope).get("content-length", 0)) > limit:
                raise HTTPException(413)
            message = await receive()
            received_size += len(message.get("body", b""))
            if received_size > limit:
                raise HTTPException(413)
            return message

        return receive_within_limit


def check_url(scope: Scope) -> ApiError | None:
    if "\0" in scope["path"] or b"%00" in scope["query_string"]:
        return InvalidRequestError(details={"reason": "the URL contains the NUL character"})
    return None
