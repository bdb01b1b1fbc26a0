from pathlib import Path

import pytest

from landfall.settings import Settings, load_settings

EXAMPLE_PATH = Path(__file__).parents[1] / ".env.example"
SECRET_NAMES = [
    "SESSION_SECRET",
    "ENCRYPTION_SECRET",
    "LOOKUP_SECRET",
    "METRICS_TOKEN",
    "PAYMENT_WEBHOOK_SECRET",
    "SUPPLIER_WEBHOOK_SECRET",
]
API_KEY_NAMES = ["SMS_API_KEY", "PAYMENT_API_KEY", "SUPPLIER_API_KEY", "PUSH_API_KEY"]


def read_example():
    lines = EXAMPLE_PATH.read_text().splitlines()
    pairs = [line.split("=", 1) for line in lines if line and not line.startswith("#")]
    return {name: value.strip("'") for name, value in pairs}


@pytest.fixture
def environment(monkeypatch):
    secrets = dict.fromkeys(SECRET_NAMES + API_KEY_NAMES, "0123456789abcdef" * 2)
    for name, value in {**read_example(), **secrets}.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


def test_example_file_lists_every_setting():
    assert set(read_example()) == {name.upper() for name in Settings.model_fields}


def test_example_file_loads_once_secrets_are_filled_in(environment):
    assert load_settings().public_base_url == "https://landfall.example"


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", *SECRET_NAMES, *API_KEY_NAMES])
def test_missing_setting_is_refused_by_name(environment, name):
    environment.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


@pytest.mark.parametrize("name", [*SECRET_NAMES, "FALLBACK_ENCRYPTION_SECRET"])
@pytest.mark.parametrize("value", ["changeme", "ab" * 32])
def test_weak_secret_is_refused_by_name(environment, name, value):
    environment.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{name}: .* at least 32 characters"):
        load_settings()
