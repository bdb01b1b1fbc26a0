import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from functools import partial
from threading import Event
from unittest.mock import Mock

import pytest
from anyio.to_thread import current_default_thread_limiter

from landfall import request_pools
from landfall.providers.errors import ProviderUnavailableError
from landfall.request_pools import RequestPool
from tests.helpers.auth import request_code
from tests.helpers.orders import add_plan, get_error, list_orders, post_order


@pytest.fixture(autouse=True)
def single_thread_pools(monkeypatch):
    monkeypatch.setattr(request_pools, "THREAD_COUNT", 1)


@pytest.fixture
def skip_stall_timeout(monkeypatch):
    return lambda: monkeypatch.setattr(request_pools, "STALL_TIMEOUT_SECONDS", 0)


@pytest.fixture
def hang_request(fakes, monkeypatch):
    """Return a context manager during which `send_request` waits for its provider."""

    @contextmanager
    def hang(send_request):
        started, released = Event(), Event()

        def block_first_call(*_subjects):
            if not started.is_set():
                started.set()
                released.wait()

        monkeypatch.setattr(fakes.state, "trigger_fault", block_first_call)
        with ThreadPoolExecutor() as executor:
            executor.submit(send_request)
            started.wait()
            try:
                yield
            finally:
                released.set()

    return hang


def count_shared_threads_in_use(client):
    return client.portal.call(lambda: current_default_thread_limiter().borrowed_tokens)


def test_hanging_sms_holds_no_thread_that_other_routes_use(client, hang_request):
    with hang_request(lambda: request_code(client)):
        assert count_shared_threads_in_use(client) == 0


def test_hanging_payment_holds_no_thread_that_other_routes_use(client, context, user, hang_request):
    plan_id = add_plan(context, price_cents=2000)

    with hang_request(lambda: post_order(client, user, plan_id, 1800)):
        assert count_shared_threads_in_use(client) == 0


def test_checkout_works_while_sms_hangs(client, context, user, hang_request):
    plan_id = add_plan(context, price_cents=2000)

    with hang_request(lambda: request_code(client)):
        assert post_order(client, user, plan_id, 1800).status_code == 200


def test_code_request_is_refused_while_all_sms_threads_hang(
    client, hang_request, skip_stall_timeout
):
    with hang_request(lambda: request_code(client)):
        skip_stall_timeout()
        assert get_error(request_code(client, "+12015550123")) == (503, "sms_unavailable")


def test_refused_checkout_creates_no_order(client, context, user, hang_request, skip_stall_timeout):
    plan_id = add_plan(context, price_cents=2000)

    with hang_request(lambda: post_order(client, user, plan_id, 1800)):
        skip_stall_timeout()
        response = post_order(client, user, plan_id, 1800)

    assert get_error(response) == (503, "payment_unavailable")
    assert len(list_orders(client, user)) == 1


class ManualClockLoop(asyncio.SelectorEventLoop):
    now = 0

    def time(self):
        return self.now

    async def advance_clock(self, seconds):
        timer = asyncio.create_task(asyncio.sleep(seconds))
        await asyncio.sleep(0)
        self.now += seconds
        await timer


def run_burst(call_count, seconds_per_call):
    """Submit all calls at once, and return their results."""
    loop = ManualClockLoop()

    async def run_calls(pool):
        started_events = [Event() for _ in range(call_count)]
        released_events = [Event() for _ in range(call_count)]

        def call_provider(index):
            started_events[index].set()
            released_events[index].wait()
            return index

        tasks = [
            asyncio.create_task(pool.run(partial(call_provider, i))) for i in range(call_count)
        ]
        await asyncio.sleep(0)
        for task, started, released in zip(tasks, started_events, released_events, strict=True):
            if not task.done():
                started.wait()
                await loop.advance_clock(seconds_per_call)
            released.set()
            await asyncio.wait([task])
        return await asyncio.gather(*tasks)

    with closing(loop), closing(RequestPool()) as pool:
        return loop.run_until_complete(run_calls(pool))


def test_burst_is_not_refused_while_calls_succeed():
    assert run_burst(call_count=5, seconds_per_call=2) == [0, 1, 2, 3, 4]


def test_started_call_outlasts_the_stall_timeout():
    assert run_burst(call_count=1, seconds_per_call=9) == [0]


def test_call_is_refused_once_it_has_been_queued_for_the_apps_timeout():
    with pytest.raises(ProviderUnavailableError):
        run_burst(call_count=12, seconds_per_call=2)


def test_cancelled_request_does_not_run_its_queued_call():
    released, queued_call = Event(), Mock()

    async def cancel_queued_request(pool):
        running = asyncio.create_task(pool.run(released.wait))
        queued = asyncio.create_task(pool.run(queued_call))
        await asyncio.sleep(0)
        queued.cancel()
        await asyncio.wait([queued])
        released.set()
        await running

    with closing(RequestPool()) as pool:
        asyncio.run(cancel_queued_request(pool))

    queued_call.assert_not_called()
