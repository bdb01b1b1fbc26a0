import pytest
from pydantic import ValidationError

from landfall.providers.errors import ProviderRejectedError, ProvisioningPendingError
from landfall.providers.supplier_events import parse_supplier_event

USAGE_EVENT = {
    "eventId": "event-1",
    "type": "usage",
    "iccid": "8944000000000000001",
    "occurredAt": "2027-01-01T00:00:00Z",
    "planInstanceId": "plan-1",
    "usedMB": 800,
}


@pytest.fixture
def supplier(providers):
    return providers.supplier


@pytest.fixture
def iccid(supplier):
    iccid = supplier.issue_esim(idempotency_key="issue").iccid
    supplier.add_package(iccid, package_id="jp", plan_instance_id="plan-1", idempotency_key="add")
    return iccid


def test_pending_issue_says_when_to_ask_again(supplier, fakes):
    fakes.add_fault("supplier", "pending", retry_after_seconds=20)

    with pytest.raises(ProvisioningPendingError) as raised:
        supplier.issue_esim(idempotency_key="issue")

    assert raised.value.retry_after_seconds == 20


def test_repeated_issue_returns_the_same_profile(supplier, iccid):
    assert supplier.issue_esim(idempotency_key="issue").iccid == iccid


def test_activation_details_are_passed_on_unvalidated(supplier, fakes):
    details = {
        "iccid": "8930 0000 0000 0341 43F",
        "activation_string": "LPA:1$smdp.example.com$ABC\n123$$1",
        "confirmation_code": "1234",
        "apn": "globaldata",
    }
    fakes.preset_next_profile(**details)

    assert dict(supplier.issue_esim(idempotency_key="issue")) == details


def test_profile_repr_hides_activation_details(supplier):
    assert repr(supplier.issue_esim(idempotency_key="issue")) == "SupplierProfile(apn=None)"


def test_replacement_profile_keeps_packages_and_usage(supplier, fakes, iccid):
    fakes.set_usage("plan-1", 400)

    profile = supplier.replace_profile(iccid, idempotency_key="replace")

    [usage] = supplier.get_usage(profile.iccid)
    assert (usage.plan_instance_id, usage.used_mb) == ("plan-1", 400)


def test_replaced_profile_accepts_no_package(supplier, iccid):
    supplier.replace_profile(iccid, idempotency_key="replace")

    with pytest.raises(ProviderRejectedError, match="profile_disabled"):
        supplier.add_package(iccid, package_id="jp", plan_instance_id="2", idempotency_key="2")


def test_revoked_package_is_reported(supplier, iccid):
    supplier.revoke_package("plan-1", idempotency_key="revoke")

    assert [usage.revoked for usage in supplier.get_usage(iccid)] == [True]


def test_revoking_a_profile_stops_its_packages(supplier, iccid):
    supplier.revoke_profile(iccid, idempotency_key="revoke")

    assert [usage.revoked for usage in supplier.get_usage(iccid)] == [True]


def test_revoking_an_unknown_package_is_rejected(supplier):
    with pytest.raises(ProviderRejectedError, match="package_not_found"):
        supplier.revoke_package("unknown", idempotency_key="revoke")


def test_usage_event_is_parsed():
    assert parse_supplier_event(USAGE_EVENT).used_mb == 800


@pytest.mark.parametrize(
    "change",
    [
        {"type": "unknown"},
        {"usedMB": -1},
        {"usedMB": 2**31},
        {"occurredAt": "2027-01-01T00:00:00"},
        {"eventId": "a\0b"},
        {"type": "attach", "country": "Japan"},
    ],
)
def test_invalid_event_is_refused(change):
    with pytest.raises(ValidationError):
        parse_supplier_event(USAGE_EVENT | change)
