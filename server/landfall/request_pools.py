"""Threads for requests that wait for a provider, so that its timeouts block no other route."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from typing import TypeVar

from landfall.providers.errors import ProviderUnavailableError

THREAD_COUNT = 40
# With the provider clients' timeout, this stays below the app's 15 seconds.
STALL_TIMEOUT_SECONDS = 3
# A call that is queued for longer would send an SMS or create an order after the app's timeout.
MAX_WAIT_COUNT = 4

ResultT = TypeVar("ResultT")


class RequestPool:
    """Runs calls in order, and refuses queued ones if the queue stalls or is slow."""

    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="request-pool")
        self._success_count = 0

    async def run(self, function: Callable[[], ResultT]) -> ResultT:
        """Return the result of `function`. A refusal raises `ProviderUnavailableError`."""
        future = self._executor.submit(copy_context().run, function)
        completion = asyncio.wrap_future(future)
        try:
            await self._wait_while_calls_succeed(completion)
        finally:
            # `cancel` succeeds only while the call is queued.
            future.cancel()
        if future.cancelled():
            raise ProviderUnavailableError(
                f"all {THREAD_COUNT} threads are waiting for the provider"
            )
        result = await completion
        self._success_count += 1
        return result

    def close(self) -> None:
        self._executor.shutdown()

    async def _wait_while_calls_succeed(self, completion: asyncio.Future[ResultT]) -> None:
        for _ in range(MAX_WAIT_COUNT):
            previous_success_count = self._success_count
            await asyncio.wait([completion], timeout=STALL_TIMEOUT_SECONDS)
            if completion.done() or self._success_count == previous_success_count:
                return
