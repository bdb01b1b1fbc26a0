"""Route dependencies. They are async because FastAPI runs each sync one on the threadpool."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection

from landfall.context import AppContext
from landfall.i18n import Locale, negotiate_locale


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_locale(request: Request) -> Locale:
    return negotiate_locale(request.headers.get("accept-language", ""))


async def get_client_address(request: Request) -> str:
    """Return the peer's address, which Uvicorn takes from X-Forwarded-For of a trusted proxy."""
    return request.client.host if request.client else "unknown"


async def read_raw_body(request: Request) -> bytes:
    return await request.body()


ContextDep = Annotated[AppContext, Depends(get_context)]
LocaleDep = Annotated[Locale, Depends(get_locale)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
RawBodyDep = Annotated[bytes, Depends(read_raw_body)]
