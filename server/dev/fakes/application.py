"""Assembles the fake providers into one ASGI application."""

import socket
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from http import HTTPStatus

from anyio.to_thread import current_default_thread_limiter
from fastapi import Depends, FastAPI, Request
from fastapi.responses import JSONResponse
from pydantic import SecretStr

from dev.fakes import control, messaging, payment, payment_page, supplier
from dev.fakes.inbox import serve_inbox
from dev.fakes.state import FakeProviderError, FakeState
from landfall.pages.router import router as static_router

# A delayed call holds a thread, and one fake's delays must not block the other fakes.
MAX_THREAD_COUNT = 1000


def build_provider_urls(base_url: str) -> dict[str, str]:
    """Return the settings that point the production clients at the fakes under `base_url`."""
    return {f"{name}_url": f"{base_url}/{name}" for name in ("sms", "payment", "supplier", "push")}


def create_fakes_app(state: FakeState, smtp_listener: socket.socket) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        current_default_thread_limiter().total_tokens = MAX_THREAD_COUNT
        async with serve_inbox(state, smtp_listener):
            yield

    app = FastAPI(
        openapi_url=None,
        lifespan=run_lifespan,
        exception_handlers={FakeProviderError: render_provider_error},
    )
    app.state.fakes = state
    for router, api_key in (
        (messaging.sms_router, state.settings.sms_api_key),
        (messaging.push_router, state.settings.push_api_key),
        (payment.router, state.settings.payment_api_key),
        (supplier.router, state.settings.supplier_api_key),
    ):
        app.include_router(router, dependencies=[Depends(create_api_key_check(api_key))])
    app.include_router(control.router)
    app.include_router(payment_page.router)
    app.include_router(static_router)
    return app


def create_api_key_check(api_key: SecretStr) -> Callable[[Request], Awaitable[None]]:
    async def check_api_key(request: Request) -> None:
        if request.headers.get("Authorization") != f"Bearer {api_key.get_secret_value()}":
            raise FakeProviderError(HTTPStatus.UNAUTHORIZED, "invalid_api_key")

    return check_api_key


async def render_provider_error(_request: Request, error: FakeProviderError) -> JSONResponse:
    retry_after = error.retry_after_seconds
    headers = {} if retry_after is None else {"Retry-After": str(retry_after)}
    return JSONResponse({"code": error.code}, error.status, headers)
