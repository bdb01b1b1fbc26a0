import asyncio
import threading

import pytest
import structlog
from fastapi import Response

from landfall.read_threads import run_on_read_thread, start_read_threads


@pytest.mark.settings(database_pool_size=2)
def test_reads_use_no_more_threads_than_there_are_connections(settings):
    barrier = threading.Barrier(2, timeout=10)

    @run_on_read_thread
    def get_thread_name():
        barrier.wait()
        return Response(threading.current_thread().name)

    async def run_reads():
        start_read_threads(settings)
        return await asyncio.gather(*(get_thread_name() for _ in range(6)))

    assert {response.body for response in asyncio.run(run_reads())} == {b"read_0", b"read_1"}


def test_read_logs_with_the_id_of_its_request():
    @run_on_read_thread
    def get_request_id():
        return Response(structlog.contextvars.get_contextvars()["request_id"])

    with structlog.contextvars.bound_contextvars(request_id="abc"):
        assert asyncio.run(get_request_id()).body == b"abc"
