import pytest

from tests.helpers.esims import (
    COMPANION_PHONE,
    add_companion,
    get_claim_token,
    get_plan_instance,
    list_esims,
    post_claim,
    post_installation,
)
from tests.helpers.orders import add_plan, get_error, post_quote, refund_order
from tests.helpers.users import create_signed_in_user


@pytest.fixture
def traveller_with_two_esims(context, client, deliver_plan, user, companion_plan):
    """A traveller with a claimed eSIM, and an own one that is newer."""
    traveller = create_signed_in_user(context, COMPANION_PHONE)
    own_plan = deliver_plan(traveller)
    post_claim(client, traveller, get_claim_token(client, user))
    return traveller, own_plan


def test_plan_attaches_to_the_most_recently_installed_esim(
    client, deliver_plan, companion_plan, traveller_with_two_esims
):
    traveller, own_plan = traveller_with_two_esims
    post_installation(client, traveller, own_plan)
    post_installation(client, traveller, companion_plan)

    assert deliver_plan(traveller).esim_id == companion_plan.esim_id


def test_plan_attaches_to_the_esim_that_the_purchase_started_from(
    client, deliver_plan, companion_plan, traveller_with_two_esims
):
    traveller, own_plan = traveller_with_two_esims
    post_installation(client, traveller, own_plan)

    plan = deliver_plan(traveller, order_fields={"esimId": companion_plan.esim_id})

    assert plan.esim_id == companion_plan.esim_id


def test_depleted_esim_accepts_a_new_plan(client, fakes, deliver_plan, user, active_plan):
    fakes.send_events(active_plan.build_usage(1000))

    assert deliver_plan(user).esim_id == active_plan.esim_id


def test_buyers_own_plan_never_attaches_to_a_companions_esim(deliver_plan, user, companion_plan):
    plan = deliver_plan(user, order_fields={"esimId": companion_plan.esim_id})

    assert plan.esim_id != companion_plan.esim_id


def test_companions_first_plan_issues_a_new_esim(client, deliver_plan, user, queued_plan):
    deliver_plan(user, order_fields={"assigneeId": add_companion(client, user)["id"]})

    assert len(list_esims(client, user)) == 2


def test_companions_later_plan_attaches_to_their_esim(deliver_plan, user, companion_plan):
    plan = deliver_plan(user, "kr", {"assigneeId": companion_plan.order["assigneeId"]})

    assert plan.esim_id == companion_plan.esim_id


def test_top_up_is_its_own_queued_plan_on_the_same_esim(client, deliver_plan, user, active_plan):
    top_up = deliver_plan(user, order_fields={"topUpPlanInstanceId": active_plan.id}, data_mb=3000)

    expected = {"esimId": active_plan.esim_id, "state": "queued", "dataMB": 3000, "isTopUp": True}
    assert get_plan_instance(client, user, top_up).items() >= expected.items()


def test_top_up_of_a_companions_plan_is_for_that_companion(deliver_plan, user, companion_plan):
    top_up = deliver_plan(user, order_fields={"topUpPlanInstanceId": companion_plan.id})

    assert top_up.esim_id == companion_plan.esim_id
    assert top_up.order["assigneeId"] == companion_plan.order["assigneeId"]


def test_acceptance_7_server_refuses_a_top_up_that_is_not_allowed(
    context, client, deliver_plan, user
):
    plan = deliver_plan(user, top_up_allowed=False)

    response = post_quote(client, user, add_plan(context), topUpPlanInstanceId=plan.id)

    assert get_error(response) == (409, "top_up_not_allowed")


def test_top_up_for_another_destination_is_refused(context, client, user, active_plan):
    response = post_quote(client, user, add_plan(context, "kr"), topUpPlanInstanceId=active_plan.id)

    assert get_error(response) == (409, "top_up_not_allowed")


def test_top_up_of_a_refunded_plan_is_refused(context, client, run_jobs, user, active_plan):
    refund_order(context, client, run_jobs, user, active_plan.order)

    response = post_quote(client, user, add_plan(context), topUpPlanInstanceId=active_plan.id)

    assert get_error(response) == (409, "top_up_not_allowed")


@pytest.mark.parametrize(
    ("field", "order_field"),
    [("esimId", "esimId"), ("assigneeId", "assigneeId"), ("topUpPlanInstanceId", "planInstanceId")],
)
def test_another_users_target_is_not_found(context, client, companion_plan, field, order_field):
    other_user = create_signed_in_user(context)

    response = post_quote(
        client, other_user, add_plan(context), **{field: companion_plan.order[order_field]}
    )

    assert response.status_code == 404
