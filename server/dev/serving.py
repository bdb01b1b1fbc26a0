"""Serves ASGI applications on sockets that are bound before anything else starts."""

import re
import socket
import threading
from collections.abc import Iterator, Mapping
from contextlib import contextmanager

import httpx
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.fakes.state import WebhookResult, WebhookTransport

SHUTDOWN_TIMEOUT_SECONDS = 2
WEBHOOK_TIMEOUT_SECONDS = 30


def bind_listener(host: str, port: int, variable_name: str) -> socket.socket:
    try:
        return socket.create_server((host, port), backlog=2048)
    except OSError as error:
        raise SystemExit(
            f"Cannot listen on {host}:{port}: stop what uses it, or set {variable_name} or "
            f"DEV_HOST. ({error.strerror})"
        ) from None


def allow_preview_origins(app: ASGIApp, dev_host: str) -> ASGIApp:
    """Add CORS for the browser preview. A phone needs none."""
    return CORSMiddleware(
        app,
        allow_origin_regex=rf"http://(localhost|127\.0\.0\.1|{re.escape(dev_host)})(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )


def create_server(app: ASGIApp) -> uvicorn.Server:
    return uvicorn.Server(
        uvicorn.Config(
            app,
            log_config=None,
            access_log=False,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
    )


@contextmanager
def serve_in_thread(app: ASGIApp, listener: socket.socket) -> Iterator[None]:
    server = create_server(app)
    thread = threading.Thread(target=server.run, args=([listener],))
    thread.start()
    try:
        yield
    finally:
        server.should_exit = True
        thread.join()


def create_webhook_transport(api_url: str) -> WebhookTransport:
    client = httpx.Client(base_url=api_url, timeout=WEBHOOK_TIMEOUT_SECONDS)

    def post_webhook(path: str, body: bytes, headers: Mapping[str, str]) -> WebhookResult:
        try:
            response = client.post(path, content=body, headers=headers)
        except httpx.RequestError as error:
            return WebhookResult(status_code=None, body=repr(error))
        return WebhookResult(status_code=response.status_code, body=response.text)

    return post_webhook
