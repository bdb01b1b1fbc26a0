"""Decorators with which a package's `tasks.py` registers its job handlers and periodic tasks."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any, TypeVar

from landfall.context import AppContext
from landfall.jobs.outbox import JobPayload

PayloadT = TypeVar("PayloadT", bound=JobPayload)
JobHandler = Callable[[AppContext, PayloadT], None]
PeriodicTask = Callable[[AppContext], None]

job_handlers: dict[str, tuple[type[JobPayload], JobHandler[Any]]] = {}
periodic_tasks: dict[PeriodicTask, timedelta] = {}


def handle_job(
    payload_class: type[PayloadT],
) -> Callable[[JobHandler[PayloadT]], JobHandler[PayloadT]]:
    """Register a job's handler. It may run more than once, so it must be idempotent."""

    def register_handler(handler: JobHandler[PayloadT]) -> JobHandler[PayloadT]:
        if payload_class.job_name in job_handlers:
            raise ValueError(f"job_name {payload_class.job_name!r} already has a handler")
        job_handlers[payload_class.job_name] = (payload_class, handler)
        return handler

    return register_handler


def run_periodically(interval: timedelta) -> Callable[[PeriodicTask], PeriodicTask]:
    """Register a task that beat starts every `interval`. Runs may overlap or be skipped."""

    def register_task(task: PeriodicTask) -> PeriodicTask:
        periodic_tasks[task] = interval
        return task

    return register_task
