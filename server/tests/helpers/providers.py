"""Fixtures that run the production provider clients against the fakes, in this process."""

import socket

import httpx
import pytest
from fastapi.testclient import TestClient

from dev.fakes import network
from dev.fakes.application import create_fakes_app
from dev.fakes.faults import Fault
from dev.fakes.payment import resolve_payment
from dev.fakes.records import ProfilePreset
from dev.fakes.state import FakeState, WebhookResult
from landfall.providers import create_providers
from landfall.providers.payment import PaymentStatus


class Fakes:
    """Drives the fake providers. Each webhook has been handled when its method returns."""

    def __init__(self, state, control_client, smtp_port):
        self.state = state
        self.records = state.records
        self.control_client = control_client
        self.smtp_port = smtp_port

    def add_fault(self, provider, mode, **options):
        self.state.faults.append(Fault(provider=provider, mode=mode, **options))

    def clear_faults(self):
        self.state.faults.clear()

    def list_sms(self, phone):
        return [message.text for message in self.records.sms if message.phone == phone]

    def list_pushes(self, token=None):
        return [push for push in self.records.pushes if token in (None, push.token)]

    def resolve_payment(self, payment_ref, result="paid", *, webhook_count=1):
        payment = self.records.payments[payment_ref]
        return resolve_payment(self.state, payment, PaymentStatus(result), webhook_count)

    def send_events(self, *events):
        return network.emit_events(self.state, list(events))

    def preset_next_profile(self, **details):
        self.state.profile_presets.append(ProfilePreset(**details))

    def set_usage(self, plan_instance_id, used_mb):
        """Change the supplier's record without a webhook."""
        [package] = self.records.find_packages(str(plan_instance_id))
        package.used_mb = used_mb

    def set_catalog(self, packages):
        self.state.catalog = {package.id: package for package in packages}


@pytest.fixture
def fakes(request, settings):
    def post_webhook(path, body, headers):
        response = request.getfixturevalue("client").post(path, content=body, headers=headers)
        return WebhookResult(status_code=response.status_code, body=response.text)

    state = FakeState(settings=settings, post_webhook=post_webhook, catalog={})
    with socket.create_server(("127.0.0.1", 0)) as smtp_listener:
        smtp_port = smtp_listener.getsockname()[1]
        app = create_fakes_app(state, smtp_listener)
        with TestClient(app, base_url="http://providers.test") as control_client:
            yield Fakes(state, control_client, smtp_port)


@pytest.fixture
def providers(fakes, settings):
    def forward_request(request):
        response = fakes.control_client.request(
            request.method, str(request.url), content=request.read(), headers=dict(request.headers)
        )
        return httpx.Response(
            response.status_code, headers=dict(response.headers), content=response.content
        )

    smtp_settings = settings.model_copy(update={"smtp_port": fakes.smtp_port})
    return create_providers(smtp_settings, httpx.MockTransport(forward_request))
