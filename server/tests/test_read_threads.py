import asyncio
import threading

import pytest
import structlog


@pytest.mark.settings(database_pool_size=2)
def test_reads_use_no_more_threads_than_there_are_connections(context):
    barrier = threading.Barrier(2, timeout=10)

    def get_thread_name():
        barrier.wait()
        return threading.current_thread().name

    async def run_reads():
        return await asyncio.gather(*(context.database.run_read(get_thread_name) for _ in range(6)))

    assert set(asyncio.run(run_reads())) == {"read_0", "read_1"}


def test_read_logs_with_the_id_of_its_request(context):
    with structlog.contextvars.bound_contextvars(request_id="abc"):
        variables = asyncio.run(context.database.run_read(structlog.contextvars.get_contextvars))

    assert variables["request_id"] == "abc"


@pytest.mark.settings(database_pool_size=1)
def test_read_works_while_the_default_executor_is_blocked(client, user):
    """Asyncio resolves host names there, and aiofiles writes screenshots."""
    started, released = threading.Event(), threading.Event()

    def block_thread():
        started.set()
        return released.wait(timeout=10)

    was_released = client.portal.start_task_soon(asyncio.to_thread, block_thread)
    started.wait()

    client.get("/v1/me", headers=user.headers).raise_for_status()
    released.set()

    assert was_released.result()
