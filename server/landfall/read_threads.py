"""Reads run on an executor of their own, and writes on FastAPI's threadpool.

The executor takes less CPU time per call, and has no more threads than there are connections, so
fewer of them compete for the GIL. A read also never queues behind writes that wait for locks.
"""

from collections.abc import Awaitable, Callable
from functools import partial, wraps
from typing import ParamSpec, cast

from fastapi import Response

from landfall.users.dependencies import Reader

P = ParamSpec("P")


def run_on_read_thread(route: Callable[P, Response]) -> Callable[P, Awaitable[Response]]:
    """Decorate a route that takes `reader: ReaderDep` and blocks on nothing but its own queries."""

    @wraps(route)
    async def run_route(*args: P.args, **kwargs: P.kwargs) -> Response:
        database = cast(Reader, kwargs["reader"]).context.database
        return await database.run_read(partial(route, *args, **kwargs))

    return run_route
