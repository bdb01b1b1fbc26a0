import pytest

from dev import console
from dev.demo_accounts import (
    INSTALL_ACCOUNT,
    MID_TRIP_ACCOUNT,
    NEW_ACCOUNT,
    create_seeder,
    seed_demo_accounts,
)
from dev.sample_catalog import build_sample_catalog
from landfall.catalog.sync import sync_catalog


@pytest.fixture(autouse=True)
def seed(context, fakes):
    fakes.set_catalog(p for p in build_sample_catalog() if p.destination.id in ("jp", "kr", "tr"))
    sync_catalog(context)
    seed_demo_accounts(context, fakes.state)


def read_as(context, fakes, account, path):
    with create_seeder(context, fakes.state) as seeder:
        return seeder.client.get(path, headers=seeder.sign_in(account.phone)).json()


def test_new_account_has_the_discount(context, fakes):
    assert read_as(context, fakes, NEW_ACCOUNT, "/v1/me")["qualifiesForFirstOrderDiscount"] is True


def test_install_account_has_an_esim_to_install(context, fakes):
    [esim] = read_as(context, fakes, INSTALL_ACCOUNT, "/v1/esims")["items"]

    assert esim["status"] == "ready"


def test_mid_trip_account_has_an_active_and_a_queued_plan(context, fakes):
    [esim] = read_as(context, fakes, MID_TRIP_ACCOUNT, "/v1/esims")["items"]

    plans = {plan["state"]: plan["usedMB"] for plan in esim["planInstances"]}
    assert plans == {"active": 6400, "queued": 0}


def test_mid_trip_account_has_referral_credit(context, fakes):
    assert read_as(context, fakes, MID_TRIP_ACCOUNT, "/v1/me")["creditCents"] == 300


def test_second_start_seeds_nothing(context, fakes):
    seed_demo_accounts(context, fakes.state)

    assert len(fakes.records.payments) == 3


def test_console_offers_the_next_steps_of_a_trip(context, fakes):
    fakes.control_client.app.state.context = context
    fakes.control_client.app.include_router(console.router)

    html = fakes.control_client.get("/", params={"phone": MID_TRIP_ACCOUNT.phone}).text

    assert "Land in South Korea" in html
    assert "Use 80%" in html
