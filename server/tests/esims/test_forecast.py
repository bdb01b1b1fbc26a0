from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from landfall.esims.forecast import (
    Reading,
    calculate_daily_rate_mb,
    calculate_daily_usage,
    calculate_run_out_time,
)

START = datetime(2027, 3, 1, tzinfo=UTC)


def build_reading(hours, used_mb):
    return Reading(START + timedelta(hours=hours), used_mb)


@pytest.mark.parametrize(
    ("hours", "used_mb", "expected"),
    [(48, 900, 450), (12, 100, 200), (11, 900, None), (48, 0, None)],
)
def test_daily_rate_needs_twelve_hours_with_usage(hours, used_mb, expected):
    assert calculate_daily_rate_mb(build_reading(0, 0), build_reading(hours, used_mb)) == expected


@pytest.mark.parametrize(
    ("days_left", "expected"), [(12, datetime(2027, 3, 5, tzinfo=UTC)), (3, None)]
)
def test_run_out_time_exists_only_before_expiry(days_left, expected):
    run_out_time = calculate_run_out_time(
        build_reading(0, 8200),
        daily_rate_mb=450,
        data_mb=10_000,
        expires_at=START + timedelta(days=days_left),
    )

    assert run_out_time == expected


@pytest.mark.parametrize(
    ("time_zone", "expected"), [("UTC", [300, 0, 50]), ("Asia/Tokyo", [100, 200, 50])]
)
def test_daily_usage_follows_local_midnight(time_zone, expected):
    readings = [build_reading(10, 100), build_reading(20, 300), build_reading(50, 350)]

    usage = calculate_daily_usage(
        readings,
        first_day=date(2027, 3, 1),
        last_day=date(2027, 3, 3),
        time_zone=ZoneInfo(time_zone),
    )

    assert list(usage.values()) == expected


def test_daily_usage_excludes_earlier_days_and_falling_readings():
    readings = [build_reading(1, 500), build_reading(25, 400), build_reading(30, 650)]

    usage = calculate_daily_usage(
        readings, first_day=date(2027, 3, 2), last_day=date(2027, 3, 2), time_zone=UTC
    )

    assert usage == {date(2027, 3, 2): 150}
