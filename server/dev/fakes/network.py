"""What a traveller's phone does on a mobile network, reported as supplier events."""

import math
from datetime import datetime
from http import HTTPStatus

from pydantic import JsonValue, ValidationError

from dev.fakes.records import PackageRecord, ProfileRecord, get_current_time
from dev.fakes.state import FakeProviderError, FakeState, WebhookResult
from dev.fakes.supplier import normalize_iccid
from dev.fakes.webhooks import generate_id, send_supplier_webhook
from landfall.providers.supplier_events import (
    AttachEvent,
    DeletedEvent,
    UsageEvent,
    parse_supplier_event,
)


def build_event(
    event_type: str, iccid: str, occurred_at: datetime | None = None, **fields: JsonValue
) -> JsonValue:
    return {
        "eventId": generate_id("evt"),
        "type": event_type,
        "iccid": iccid,
        "occurredAt": (occurred_at or get_current_time()).isoformat(),
        **fields,
    }


def emit_events(state: FakeState, events: list[JsonValue]) -> WebhookResult:
    """Deliver `events` unchanged, after applying the valid ones to the supplier's records."""
    with state.lock:
        for event in events:
            record_event(state, event)
    return send_supplier_webhook(state, events)


def record_event(state: FakeState, raw_event: JsonValue) -> None:
    try:
        event = parse_supplier_event(raw_event)
    except ValidationError:
        return
    profile = state.records.profiles.get(normalize_iccid(event.iccid))
    if profile is None:
        return
    profile.installed = not isinstance(event, DeletedEvent)
    if isinstance(event, AttachEvent):
        profile.country = event.country
    if isinstance(event, AttachEvent | UsageEvent) and event.plan_instance_id:
        for package in state.records.find_packages(event.plan_instance_id):
            package.started = True
            if isinstance(event, UsageEvent):
                package.used_mb = max(package.used_mb, event.used_mb)


def list_countries(state: FakeState, package: PackageRecord) -> list[str]:
    networks = state.catalog[package.package_id].networks
    return list(dict.fromkeys(network.country for network in networks))


def list_usable_packages(state: FakeState, profile: ProfileRecord) -> list[PackageRecord]:
    """Return packages with data left, in order of use: started, fewest countries, oldest."""
    with state.lock:
        packages = [
            package
            for package in state.records.list_packages(profile)
            if not package.revoked
            and package.package_id in state.catalog
            and package.used_mb < state.catalog[package.package_id].data_mb
        ]
    return sorted(packages, key=lambda p: (not p.started, len(list_countries(state, p))))


def select_package(state: FakeState, profile: ProfileRecord, country: str) -> PackageRecord | None:
    packages = list_usable_packages(state, profile)
    return next((p for p in packages if country in list_countries(state, p)), None)


def attach_profile(
    state: FakeState, profile: ProfileRecord, country: str, occurred_at: datetime | None = None
) -> WebhookResult:
    package = select_package(state, profile, country)
    plan_instance_id = package.plan_instance_id if package else None
    event = build_event(
        "attach", profile.iccid, occurred_at, country=country, planInstanceId=plan_instance_id
    )
    return emit_events(state, [event])


def consume_data(
    state: FakeState, profile: ProfileRecord, percent: float, occurred_at: datetime | None = None
) -> WebhookResult:
    """Raise the current package's usage to `percent`. At 100, the next package takes over."""
    country = profile.country
    package = select_package(state, profile, country) if country else None
    if country is None or package is None:
        raise FakeProviderError(HTTPStatus.CONFLICT, "no_package_in_use")
    used_mb = math.ceil(state.catalog[package.package_id].data_mb * percent / 100)
    event = build_event(
        "usage", profile.iccid, occurred_at, planInstanceId=package.plan_instance_id, usedMB=used_mb
    )
    result = emit_events(state, [event])
    if select_package(state, profile, country) not in (package, None):
        return attach_profile(state, profile, country, occurred_at)
    return result
