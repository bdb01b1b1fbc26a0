import pytest

from dev.fakes.faults import Fault
from landfall.providers.errors import ProviderUnavailableError

PHONE = "+4915123456789"


def try_sms(providers, phone=PHONE):
    try:
        providers.sms.send_message(phone=phone, text="Hello")
    except ProviderUnavailableError:
        return "failed"
    return "sent"


def add_fault(fakes, **fields):
    fault = {"provider": "sms", "mode": "fail", **fields}
    return fakes.control_client.post("/control/faults", json=fault)


def test_fault_ends_after_its_call_count(providers, fakes):
    add_fault(fakes, callCount=2)

    assert [try_sms(providers) for _ in range(3)] == ["failed", "failed", "sent"]


def test_fault_with_a_subject_spares_other_calls(providers, fakes):
    add_fault(fakes, subject=PHONE)

    assert [try_sms(providers, "+447400123456"), try_sms(providers)] == ["sent", "failed"]


def test_deleted_fault_has_no_effect(providers, fakes):
    fault_id = add_fault(fakes).json()["id"]

    fakes.control_client.delete(f"/control/faults/{fault_id}")

    assert try_sms(providers) == "sent"


def test_put_replaces_all_faults(providers, fakes):
    add_fault(fakes)

    fakes.control_client.put("/control/faults", json={"items": []})

    assert try_sms(providers) == "sent"


def test_same_seed_affects_the_same_calls():
    def list_triggers():
        fault = Fault(provider="sms", mode="fail", probability=0.5, seed=7)
        return [fault.try_trigger("send_message", []) for _ in range(6)]

    assert list_triggers() == list_triggers() == [True, True, False, True, False, True]


@pytest.mark.parametrize(
    "fields",
    [{"operation": "issue_esim"}, {"mode": "pending"}, {"mode": "delay"}, {"calls": 1}],
)
def test_fault_that_could_not_take_effect_is_refused(fakes, fields):
    assert add_fault(fakes, **fields).status_code == 422
