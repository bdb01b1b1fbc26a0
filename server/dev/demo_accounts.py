"""Demo accounts, made by using the real API on a clock that is set back."""

import re
import socket
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import httpx
import time_machine
from sqlalchemy import exists, select

from dev.fakes import network
from dev.fakes.payment import resolve_payment
from dev.fakes.records import ProfileRecord
from dev.fakes.state import FakeState
from dev.fakes.supplier import get_profile
from dev.serving import create_webhook_transport, serve_in_thread
from landfall.admin.agents import save_agent
from landfall.application import create_app
from landfall.context import AppContext
from landfall.jobs.runner import claim_due_job, run_job
from landfall.models import now_utc
from landfall.providers.payment import PaymentStatus
from landfall.users.models import User


@dataclass(frozen=True)
class DemoAccount:
    phone: str
    description: str


NEW_ACCOUNT = DemoAccount("+4915123450001", "New, with the first-order discount")
INSTALL_ACCOUNT = DemoAccount("+4915123450002", "An eSIM for Turkey to install")
MID_TRIP_ACCOUNT = DemoAccount("+4915123450003", "Mid-trip in Japan, with a queued plan and credit")
DEMO_ACCOUNTS = (NEW_ACCOUNT, INSTALL_ACCOUNT, MID_TRIP_ACCOUNT)
INVITED_PHONE = "+4915123450004"

AGENT_EMAIL = "agent@landfall.example"
AGENT_PASSWORD = "landfall-demo-agent"

# Cumulative, one value for each day of the trip so far.
TRIP_USAGE_PERCENTS = (6.2, 15.5, 22.9, 36.1, 44.6, 55.8, 64.0)


@dataclass(frozen=True)
class Seeder:
    context: AppContext
    state: FakeState
    client: httpx.Client

    def sign_in(self, phone: str, referral_code: str | None = None) -> dict[str, str]:
        """Return the headers of a new session."""
        self.client.post("/v1/auth/codes", json={"phone": phone})
        code = re.findall(r"\d{6}", self.state.records.sms.pop().text)[0]
        body = {"phone": phone, "code": code, "referralCode": referral_code}
        token = self.client.post("/v1/auth/sessions", json=body).json()["token"]
        return {"Authorization": f"Bearer {token}"}

    def buy_plan(self, headers: dict[str, str], plan_id: str) -> None:
        body = {"planId": plan_id, "useCredit": False}
        quote = self.client.post("/v1/quotes", json=body, headers=headers).json()
        order = self.client.post(
            "/v1/orders",
            json=body | {"expectedTotalCents": quote["totalCents"]},
            headers=headers | {"Idempotency-Key": str(uuid4())},
        ).json()
        payment = self.state.records.payments[order["paymentRef"]]
        resolve_payment(self.state, payment, PaymentStatus.PAID)
        self.run_jobs()

    def get_profile(self, headers: dict[str, str]) -> ProfileRecord:
        [esim] = self.client.get("/v1/esims", headers=headers).json()["items"]
        return get_profile(self.state, esim["iccid"])

    def run_jobs(self) -> None:
        while job := claim_due_job(self.context):
            if error := run_job(self.context, job):
                raise error


def seed_demo_accounts(context: AppContext, state: FakeState) -> None:
    """Seed a database that has no users. No worker may run meanwhile, as its clock would differ."""
    with context.database.connect() as connection:
        if connection.scalar(select(exists().select_from(User))):
            return
    with context.database.begin() as session:
        save_agent(session, AGENT_EMAIL, AGENT_PASSWORD)
    with create_seeder(context, state) as seeder:
        seed_trips(seeder)
        seeder.run_jobs()


@contextmanager
def create_seeder(context: AppContext, state: FakeState) -> Iterator[Seeder]:
    """Serve a private copy of the API in this process, where the clock can be set back."""
    listener = socket.create_server(("127.0.0.1", 0))
    api_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    client = httpx.Client(
        base_url=api_url, timeout=60, event_hooks={"response": [httpx.Response.raise_for_status]}
    )
    post_webhook, state.post_webhook = state.post_webhook, create_webhook_transport(api_url)
    with serve_in_thread(create_app(context), listener), client:
        yield Seeder(context, state, client)
    state.post_webhook = post_webhook


def seed_trips(seeder: Seeder) -> None:
    now = now_utc()
    with time_machine.travel(now - timedelta(days=12)) as clock:
        seeder.sign_in(NEW_ACCOUNT.phone)
        traveller = seeder.sign_in(MID_TRIP_ACCOUNT.phone)
        seeder.buy_plan(traveller, "jp-10gb-30d")
        profile = seeder.get_profile(traveller)
        network.emit_events(seeder.state, [network.build_event("installed", profile.iccid)])
        referral_code = seeder.client.get("/v1/me", headers=traveller).json()["referralCode"]

        trip_length = timedelta(days=len(TRIP_USAGE_PERCENTS) - 1)
        clock.move_to(now - trip_length - timedelta(hours=8))
        network.attach_profile(seeder.state, profile, "JP")
        for day_index, percent in enumerate(TRIP_USAGE_PERCENTS):
            clock.move_to(now - trip_length + timedelta(days=day_index, minutes=-20))
            network.consume_data(seeder.state, profile, percent)
            seeder.run_jobs()

        seeder.buy_plan(traveller, "kr-3gb-15d")
        seeder.buy_plan(seeder.sign_in(INSTALL_ACCOUNT.phone, referral_code), "tr-5gb-30d")
        seeder.sign_in(INVITED_PHONE, referral_code)
