import re
from datetime import timedelta

import pytest

from tests.helpers.admin import read_page_text
from tests.helpers.orders import get_order, post_refund_request, refund_order


@pytest.fixture
def order(client, user, deliver_plan):
    order = deliver_plan(user, price_cents=2000).order
    post_refund_request(client, user, order)
    return order


@pytest.fixture
def stalled_order(agent, order, fakes, run_jobs, clock):
    """An approved refund that the payment provider has failed for a day."""
    fakes.add_fault("payment", "fail")
    agent.submit(f"orders/{order['id']}/approve-refund")
    clock.shift(timedelta(days=1))
    run_jobs()
    fakes.clear_faults()
    agent.sign_in()
    return order


def sum_refunds(fakes, order):
    return fakes.records.payments[order["paymentRef"]].sum_refunds("succeeded")


def test_queue_shows_the_plan_and_the_amount(agent, order):
    text = read_page_text(agent.get("/admin"))

    assert "1 GB · 7 days" in text
    assert "No earlier refunds €18.00 Approve" in text


def test_queue_shows_the_customers_refund_history(
    agent, context, client, fakes, run_jobs, user, deliver_plan
):
    used_plan = deliver_plan(user, price_cents=2000)
    fakes.send_events(used_plan.build_usage(1000))
    refund_order(context, client, run_jobs, user, used_plan.order)
    post_refund_request(client, user, deliver_plan(user, "tr").order)

    text = read_page_text(agent.get("/admin"))

    assert "1 of 2 orders refunded €18.00 returned, 1 after use" in text


def test_acceptance_8_approval_refunds_a_depleted_plan_in_full(
    agent, client, fakes, run_jobs, user, deliver_plan
):
    plan = deliver_plan(user, price_cents=2000)
    fakes.send_events(plan.build_usage(1000))
    post_refund_request(client, user, plan.order)

    agent.submit(f"orders/{plan.order['id']}/approve-refund")
    run_jobs()

    assert get_order(client, user, plan.order)["status"] == "refunded"
    assert sum_refunds(fakes, plan.order) == 1800


def test_approved_refund_leaves_the_queue(agent, order):
    response = agent.submit(f"orders/{order['id']}/approve-refund")

    assert "Refund approved. No refunds are waiting" in read_page_text(response)


def test_approving_twice_is_audited_once(agent, order):
    agent.submit(f"orders/{order['id']}/approve-refund")
    agent.submit(f"orders/{order['id']}/approve-refund")

    text = read_page_text(agent.get("/admin/audit"))

    assert text.count("agent@landfall.example Refund approved") == 1


def test_refund_that_nobody_requested_cannot_be_approved(agent, queued_plan):
    response = agent.submit(f"orders/{queued_plan.order['id']}/approve-refund")

    assert response.status_code == 409
    assert "The buyer has not requested a refund" in read_page_text(response)


def test_agent_refunds_a_deleted_buyers_companion_order(
    agent, client, fakes, run_jobs, user, companion_plan
):
    order = companion_plan.order
    client.delete("/v1/me", headers=user.headers).raise_for_status()

    agent.submit(f"orders/{order['id']}/start-refund", note="Asked by e-mail")
    run_jobs()

    assert sum_refunds(fakes, order) == order["totalCents"]


def test_stalled_refund_can_be_retried(agent, stalled_order, fakes, run_jobs):
    [retry_path] = re.findall(r"jobs/\d+/retry", agent.get("/admin/problems").text)

    agent.submit(retry_path)
    run_jobs()

    assert sum_refunds(fakes, stalled_order) == 1800


def test_manual_payout_finishes_without_the_provider(
    agent, stalled_order, client, fakes, run_jobs, user
):
    agent.submit(f"orders/{stalled_order['id']}/record-payout", reference="SEPA 4711")
    run_jobs()

    assert get_order(client, user, stalled_order)["status"] == "refunded"
    assert sum_refunds(fakes, stalled_order) == 0
