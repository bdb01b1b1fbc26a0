import random
import time

import structlog
from prometheus_client import Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_DURATION = Histogram(
    "landfall_request_duration_seconds", "Duration of HTTP requests", ["route", "status"]
)

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id, and records its route, status and duration."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = random.randbytes(8).hex()  # noqa: S311 (not a secret)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        start_time = time.perf_counter()
        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            duration_seconds = time.perf_counter() - start_time
            # The route's name stands in for the path, which can hold a claim or receipt token.
            route = scope["route"].name if "route" in scope else "unmatched"
            REQUEST_DURATION.labels(route, status_code).observe(duration_seconds)
            logger.info(
                "request",
                method=scope["method"],
                route=route,
                status=status_code,
                duration_ms=round(duration_seconds * 1000, 1),
            )
