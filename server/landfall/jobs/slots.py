"""Bounds a worker's concurrent jobs per name, so that one provider's timeouts block no others."""

from collections import Counter
from threading import Lock

from landfall.context import AppContext
from landfall.jobs.runner import claim_due_job, run_job

SLOTS_PER_JOB_NAME = 8


class JobSlots:
    def __init__(self) -> None:
        self._running_counts: Counter[str] = Counter()
        self._lock = Lock()

    def run_next_job(self, context: AppContext) -> bool:
        """Run the first due job whose name has a free slot. Return False if there is none."""
        with self._lock:
            saturated_names = [
                name for name, count in self._running_counts.items() if count >= SLOTS_PER_JOB_NAME
            ]
            job = claim_due_job(context, excluded_names=saturated_names)
            if job is None:
                return False
            self._running_counts[job.name] += 1
        try:
            run_job(context, job)
        finally:
            with self._lock:
                self._running_counts[job.name] -= 1
        return True
