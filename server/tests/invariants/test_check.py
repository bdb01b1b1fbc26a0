"""The check finds each kind of damage, and names the record."""

import pytest
from typer.testing import CliRunner

from landfall.cli import cli
from landfall.invariants import commands
from landfall.invariants.provider_records import (
    PACKAGE_INVARIANT,
    PAYMENT_INVARIANT,
    UNKNOWN_PACKAGE_INVARIANT,
)
from landfall.invariants.service import find_violations
from tests.helpers.database import execute_without_triggers
from tests.helpers.orders import add_credit, add_plan, buy_plan, pay_for_plan, refund_order
from tests.helpers.referrals import create_referee


@pytest.fixture
def buyer(context, client, user):
    referee = create_referee(context, client, user)
    add_credit(context, referee, 300)
    return referee


@pytest.fixture
def order(context, client, fakes, run_jobs, buyer):
    return buy_plan(client, fakes, run_jobs, buyer, add_plan(context))


@pytest.fixture
def run_command(context, monkeypatch):
    monkeypatch.setattr(commands, "load_context", lambda: context)
    return lambda *options: CliRunner().invoke(cli, ["check-invariants", *options])


@pytest.mark.parametrize(
    ("statement", "expected_invariant"),
    [
        ("UPDATE users SET credit_cents = 1", "user's credit equals the sum of their ledger"),
        (
            "UPDATE users SET first_order_used = false",
            "user with a paid order has first_order_used",
        ),
        (
            "UPDATE orders SET status = 'refunded'",
            "order has the timestamps of an allowed path to its status",
        ),
        (
            "DELETE FROM credit_entries WHERE kind = 'spent'",
            "order holds its credit until it fails, is cancelled or is refunded",
        ),
        (
            "UPDATE referrals SET state = 'pending', order_id = NULL",
            "referral's state follows the referee's first paid order",
        ),
        (
            "UPDATE referrals SET credit_cents = 600",
            "referrer holds the reward only while the referral is credited",
        ),
        (
            "DELETE FROM plan_instances",
            "order has one plan instance if it was paid, and none otherwise",
        ),
        (
            "UPDATE plan_instances SET state = 'refunded'",
            "plan instance is refunded with its order, and not before the approval",
        ),
        (
            "INSERT INTO usage_readings SELECT id, created_at, 5 FROM plan_instances",
            "plan's used_mb is not below an earlier reading",
        ),
    ],
)
def test_damaged_row_is_found(context, order, statement, expected_invariant):
    execute_without_triggers(context.database.engine, statement)

    violations = find_violations(context, include_providers=False)

    assert expected_invariant in {violation.invariant for violation in violations}


def test_money_missing_at_the_provider_is_found(context, fakes, order):
    fakes.records.payments[order["paymentRef"]].amount_cents -= 1

    assert find_violations(context) == [(PAYMENT_INVARIANT, order["id"])]


def test_money_kept_after_a_refund_is_found(context, client, fakes, run_jobs, buyer, order):
    refund_order(context, client, run_jobs, buyer, order)
    fakes.records.payments[order["paymentRef"]].refunds_by_key.clear()

    assert find_violations(context) == [(PAYMENT_INVARIANT, order["id"])]


def test_missing_package_is_found(context, fakes, order):
    fakes.records.packages_by_key.clear()

    assert find_violations(context) == [(PACKAGE_INVARIANT, order["id"])]


def test_duplicate_package_is_found(context, fakes, order):
    [package] = fakes.records.packages_by_key.values()
    fakes.records.packages_by_key["second"] = package

    assert find_violations(context) == [(PACKAGE_INVARIANT, order["id"])]


def test_live_package_after_a_refund_is_found(context, client, fakes, run_jobs, buyer, order):
    refund_order(context, client, run_jobs, buyer, order)
    [package] = fakes.records.packages_by_key.values()
    package.revoked = False

    assert find_violations(context) == [(PACKAGE_INVARIANT, order["id"])]


def test_package_without_an_order_is_found(context, fakes, order):
    [package] = fakes.records.packages_by_key.values()
    fakes.records.packages_by_key["extra"] = package.model_copy(update={"plan_instance_id": "x"})

    assert find_violations(context) == [(UNKNOWN_PACKAGE_INVARIANT, "x")]


def test_order_whose_delivery_is_still_queued_is_no_violation(context, client, fakes, user):
    pay_for_plan(client, fakes, user, add_plan(context))

    assert find_violations(context) == []


def test_command_succeeds_when_all_invariants_hold(order, run_command):
    result = run_command()

    assert (result.exit_code, result.output) == (0, "All invariants hold.\n")


def test_command_fails_with_the_violating_id(fakes, order, run_command):
    fakes.records.packages_by_key.clear()

    result = run_command()

    assert (result.exit_code, result.output.split()[0]) == (1, order["id"])


def test_command_reports_a_provider_outage_as_incomplete(fakes, order, run_command):
    fakes.add_fault("payment", "fail")

    assert run_command().exit_code == 2
