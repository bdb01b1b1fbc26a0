"""eSIMs, supplier events, notifications and companions through the real routes."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import timedelta
from threading import Barrier

import pytest

from dev.fakes.network import build_event
from landfall.models import now_utc
from tests.helpers.orders import add_plan, buy_plan, read_json

COMPANION_PHONE = "+447400123456"


@dataclass(frozen=True)
class DeliveredPlan:
    order: dict
    iccid: str

    @property
    def id(self):
        return self.order["planInstanceId"]

    @property
    def esim_id(self):
        return self.order["esimId"]

    def build_attach(self, country="JP", occurred_at=None):
        return build_event("attach", self.iccid, occurred_at, country=country)

    def build_usage(self, used_mb, occurred_at=None):
        return build_event("usage", self.iccid, occurred_at, planInstanceId=self.id, usedMB=used_mb)


@pytest.fixture
def deliver_plan(context, client, fakes, run_jobs):
    """Return a function that buys a plan, by default of 1,000 MB for 7 days, and delivers it."""

    def deliver(user, destination_id="jp", order_fields=None, **terms):
        plan_id = add_plan(
            context, destination_id, **{"data_mb": 1000, "validity_days": 7, **terms}
        )
        order = buy_plan(client, fakes, run_jobs, user, plan_id, **(order_fields or {}))
        [package] = fakes.records.find_packages(order["planInstanceId"])
        return DeliveredPlan(order, package.original_iccid)

    return deliver


@pytest.fixture
def queued_plan(deliver_plan, user):
    return deliver_plan(user)


@pytest.fixture
def active_plan(queued_plan, fakes):
    fakes.send_events(queued_plan.build_attach())
    return queued_plan


@pytest.fixture
def companion_plan(deliver_plan, client, user):
    """An unclaimed plan that `user` bought for Mia, whose number is `COMPANION_PHONE`."""
    return deliver_plan(user, order_fields={"assigneeId": add_companion(client, user)["id"]})


@pytest.fixture
def advance_clock(time_machine):
    return lambda **duration: time_machine.move_to(now_utc() + timedelta(**duration))


def list_esims(client, user):
    return read_json(client.get("/v1/esims", headers=user.headers))["items"]


def get_only_esim(client, user):
    [esim] = list_esims(client, user)
    return esim


def get_plan_instance(client, user, plan):
    instances = [item for esim in list_esims(client, user) for item in esim["planInstances"]]
    return next(instance for instance in instances if instance["id"] == plan.id)


def post_installation(client, user, plan, **fields):
    body = {"iccid": plan.iccid, **fields}
    return client.post(f"/v1/esims/{plan.esim_id}/installation", json=body, headers=user.headers)


def post_replacement(client, user, esim):
    body = {"iccid": esim["iccid"]}
    return client.post(f"/v1/esims/{esim['id']}/replacements", json=body, headers=user.headers)


def register_push_token(client, user, token="phone-token", platform="android"):
    body = {"token": token, "platform": platform}
    assert client.put("/v1/push-tokens", json=body, headers=user.headers).status_code == 204


def put_alert_settings(client, user, thresholds=(80, 95), push_enabled=True):
    body = {"thresholds": thresholds, "pushEnabled": push_enabled}
    return client.put("/v1/alert-settings", json=body, headers=user.headers)


def get_notification_page(client, user, **parameters):
    return read_json(client.get("/v1/notifications", params=parameters, headers=user.headers))


def list_notification_titles(client, user):
    """Return the titles, oldest first."""
    return [item["title"] for item in reversed(get_notification_page(client, user)["items"])]


def list_push_titles(fakes, token=None):
    return [push.title for push in fakes.list_pushes(token)]


def post_companion(client, user, name="Mia", phone=COMPANION_PHONE):
    return client.post("/v1/companions", json={"name": name, "phone": phone}, headers=user.headers)


def add_companion(client, user, **fields):
    response = post_companion(client, user, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def list_companions(client, user):
    return read_json(client.get("/v1/companions", headers=user.headers))["items"]


def get_claim_token(client, buyer):
    [companion] = list_companions(client, buyer)
    return companion["claimUrl"].rpartition("/")[2]


def post_claim(client, user, token):
    return client.post("/v1/claims", json={"token": token}, headers=user.headers)


def run_in_parallel(*functions):
    """Start `functions` at the same moment, each on its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
