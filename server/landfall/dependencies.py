"""Route dependencies. They are async because FastAPI runs each sync one on the threadpool."""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from starlette.types import Scope

from landfall.context import AppContext
from landfall.i18n import Locale, negotiate_locale


def identify_client(scope: Scope) -> str:
    """Return the address that rate limits count: IPv4, or the /64 network of one IPv6 subscriber.

    Uvicorn takes the address from X-Forwarded-For when the peer is a trusted proxy.
    """
    host: str = scope["client"][0] if scope.get("client") else "unknown"
    if ":" not in host:
        return host
    try:
        return str(IPv6Address(host).ipv4_mapped or IPv6Network((host, 64), strict=False))
    except ValueError:
        return host


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_locale(request: Request) -> Locale:
    return negotiate_locale(request.headers.get("accept-language", ""))


async def get_client_address(request: Request) -> str:
    return identify_client(request.scope)


async def read_raw_body(request: Request) -> bytes:
    return await request.body()


ContextDep = Annotated[AppContext, Depends(get_context)]
LocaleDep = Annotated[Locale, Depends(get_locale)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
RawBodyDep = Annotated[bytes, Depends(read_raw_body)]
