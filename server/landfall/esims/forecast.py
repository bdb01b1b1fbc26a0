"""Usage rate, run-out forecast and daily totals, calculated from cumulative readings."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta, tzinfo
from typing import NamedTuple

RATE_WINDOW = timedelta(days=3)
MIN_HISTORY = timedelta(hours=12)
DAY = timedelta(days=1)


class Reading(NamedTuple):
    measured_at: datetime
    used_mb: int


def calculate_daily_rate_mb(baseline: Reading, latest: Reading) -> float | None:
    """Return MB per day between two readings, or `None` if they are too close or show no usage."""
    duration = latest.measured_at - baseline.measured_at
    if duration < MIN_HISTORY or latest.used_mb <= baseline.used_mb:
        return None
    return (latest.used_mb - baseline.used_mb) / (duration / DAY)


def calculate_run_out_time(
    latest: Reading, *, daily_rate_mb: float, data_mb: int, expires_at: datetime
) -> datetime | None:
    """Return when the allowance is used up, or `None` if it lasts until `expires_at`."""
    days_of_data = (data_mb - latest.used_mb) / daily_rate_mb
    if days_of_data >= (expires_at - latest.measured_at) / DAY:
        return None
    return latest.measured_at + days_of_data * DAY


def calculate_daily_usage(
    readings: Iterable[Reading], *, first_day: date, last_day: date, time_zone: tzinfo
) -> dict[date, int]:
    """Return the MB used on each local day. An increase counts on the day of its reading."""
    day_count = (last_day - first_day).days + 1
    usage_by_day = {first_day + index * DAY: 0 for index in range(day_count)}
    cumulative_mb = 0
    for reading in sorted(readings):
        increase_mb = max(reading.used_mb - cumulative_mb, 0)
        cumulative_mb += increase_mb
        day = reading.measured_at.astimezone(time_zone).date()
        if day in usage_by_day:
            usage_by_day[day] += increase_mb
    return usage_by_day
