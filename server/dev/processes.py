"""The API, the Celery worker and beat, each in a child process."""

import multiprocessing
import os
import signal
import socket
import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import partial
from multiprocessing.synchronize import Event

from dev.serving import allow_preview_origins, create_server
from landfall.application import create_app
from landfall.context import AppContext, create_context
from landfall.logs import configure_logging
from landfall.providers import create_providers
from landfall.settings import Settings
from landfall.worker import create_worker

STOP_TIMEOUT_SECONDS = 5


def run_api(context: AppContext, *, listener: socket.socket, dev_host: str) -> None:
    create_server(allow_preview_origins(create_app(context), dev_host)).run([listener])


def run_worker(context: AppContext) -> None:
    options = ["--without-gossip", "--without-mingle", "--without-heartbeat"]
    create_worker(context).start(["--quiet", "worker", *options])


def run_beat(context: AppContext) -> None:
    create_worker(context).start(["--quiet", "beat"])


def run_child(run: Callable[[AppContext], None], settings: Settings, may_start: Event) -> None:
    # Ctrl-C then reaches only the parent, which stops its children in order.
    os.setpgid(0, 0)
    threading.Thread(target=stop_when_parent_exits, daemon=True).start()
    may_start.wait()
    configure_logging(settings)
    run(create_context(settings, create_providers(settings)))


def stop_when_parent_exits() -> None:
    if parent := multiprocessing.parent_process():
        parent.join()
        os.kill(os.getpid(), signal.SIGTERM)


@contextmanager
def start_children(
    settings: Settings, api_listener: socket.socket, dev_host: str, may_start: Event
) -> Iterator[list[multiprocessing.Process]]:
    """Start the processes, which wait for `may_start`. Call it before any thread: it may fork."""
    targets = {
        "API": partial(run_api, listener=api_listener, dev_host=dev_host),
        "worker": run_worker,
        "beat": run_beat,
    }
    processes = [
        multiprocessing.Process(name=name, target=run_child, args=(run, settings, may_start))
        for name, run in targets.items()
    ]
    for process in processes:
        process.start()
    try:
        yield processes
    finally:
        stop_children(processes)


def stop_children(processes: list[multiprocessing.Process]) -> None:
    for process in processes:
        process.terminate()
    for process in processes:
        process.join(STOP_TIMEOUT_SECONDS)
        process.kill()
