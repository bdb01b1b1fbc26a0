from datetime import UTC, datetime, timedelta

import pytest

from landfall.esims.status import calculate_days_left, derive_esim_status

NOW = datetime(2027, 3, 1, tzinfo=UTC)


@pytest.mark.parametrize(
    ("is_installed", "plan_states", "expected"),
    [
        (False, ["queued"], "ready"),
        (False, ["active"], "ready"),
        (False, ["refunded"], "expired"),
        (True, ["queued", "depleted"], "installed"),
        (True, ["queued", "active"], "active"),
        (True, ["expired", "depleted"], "depleted"),
        (True, ["expired", "refunded"], "expired"),
    ],
)
def test_esim_status_derives_from_installation_and_plans(is_installed, plan_states, expected):
    assert derive_esim_status(is_installed=is_installed, plan_states=plan_states) == expected


@pytest.mark.parametrize(("hours", "expected"), [(168, 7), (145, 7), (1, 1), (0, 0), (-30, 0)])
def test_days_left_round_up(hours, expected):
    assert calculate_days_left(NOW + timedelta(hours=hours), NOW) == expected
