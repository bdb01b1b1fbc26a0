import html
import re
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.helpers.admin import read_page_text
from tests.helpers.esims import add_companion, get_only_esim, list_companions, list_esims
from tests.helpers.orders import add_plan, pay_for_plan, post_order, post_refund_request
from tests.helpers.users import create_signed_in_user


@pytest.mark.parametrize("query", ["+4915123456789", "0049 151 234 567 89"])
def test_customer_is_found_by_phone(agent, context, query):
    user = create_signed_in_user(context, phone="+4915123456789")

    assert agent.submit("search", query=query).url.path == f"/admin/customers/{user.id}"


def test_customer_is_found_by_padded_iccid(agent, user, queued_plan):
    response = agent.submit("search", query=f"{queued_plan.iccid[:4]} {queued_plan.iccid[4:]}F")

    assert response.url.path == f"/admin/customers/{user.id}"


def test_deleted_account_is_found_by_its_number(agent, client, user):
    client.delete("/v1/me", headers=user.headers)

    assert "Deleted account" in read_page_text(agent.submit("search", query=user.phone))


@pytest.mark.parametrize("query", ["{id}", "{id:.8}", "{paymentRef}", "lf-0000001"])
def test_order_is_found_by_any_of_its_references(agent, queued_plan, query):
    response = agent.submit("search", query=query.format(**queued_plan.order))

    assert response.url.path == f"/admin/orders/{queued_plan.order['id']}"


@pytest.mark.parametrize(
    "query", ["Order {id:.8}", "\u200e{id}\u200e", "\u200b{paymentRef}", "LF 0000001", "LF\u20131"]
)
def test_order_is_found_by_a_pasted_reference(agent, queued_plan, query):
    response = agent.submit("search", query=query.format(**queued_plan.order))

    assert response.url.path == f"/admin/orders/{queued_plan.order['id']}"


def test_customer_is_found_by_a_pasted_iccid(agent, user, queued_plan):
    response = agent.submit("search", query=f"\u202a{queued_plan.iccid}\u202c")

    assert response.url.path == f"/admin/customers/{user.id}"


@pytest.mark.parametrize("query", ["+4915123456789", "' OR 1=1 --", "LF-" + "9" * 30])
def test_lookup_without_a_match_says_what_to_enter(agent, query):
    assert "No single match" in read_page_text(agent.submit("search", query=query))


@pytest.mark.parametrize("path", [f"customers/{uuid4()}", f"orders/{uuid4()}", "orders/1"])
def test_unknown_record_is_a_404_page(agent, path):
    response = agent.get(f"/admin/{path}")

    assert response.status_code == 404
    assert "Back to refunds" in read_page_text(response)


def test_no_page_shows_activation_details_or_claim_links(agent, client, user, companion_plan):
    post_refund_request(client, user, companion_plan.order)
    paths = ["", "/problems", f"/customers/{user.id}", f"/orders/{companion_plan.order['id']}"]

    pages = "".join(agent.get(f"/admin{path}").raise_for_status().text for path in paths)

    assert get_only_esim(client, user)["activationCode"] not in pages
    assert "/claim/" not in pages


def test_companion_name_is_escaped(agent, client, user):
    add_companion(client, user, name="<b>Mia</b>")

    assert "&lt;b&gt;Mia&lt;/b&gt;" in agent.get(f"/admin/customers/{user.id}").text


def test_suspension_blocks_purchases(agent, context, client, user):
    agent.submit(f"customers/{user.id}/suspend-purchases", note="Five used plans refunded")

    response = post_order(client, user, add_plan(context, price_cents=2000), 1800)

    assert response.json()["code"] == "purchases_suspended"


def test_lifted_suspension_allows_purchases(agent, context, client, user):
    agent.submit(f"customers/{user.id}/suspend-purchases", note="Mistake")
    agent.submit(f"customers/{user.id}/allow-purchases")

    assert post_order(client, user, add_plan(context, price_cents=2000), 1800).status_code == 200


def test_suspension_is_audited_with_its_reason(agent, user):
    response = agent.submit(f"customers/{user.id}/suspend-purchases", note="Repeated refunds")

    assert "Purchases suspended Customer Repeated refunds" in read_page_text(response)


def test_agent_replaces_a_profile_once_per_page(agent, client, run_jobs, user, queued_plan):
    path = f"esims/{queued_plan.esim_id}/replace-profile"

    status_codes = [agent.submit(path, iccid=queued_plan.iccid).status_code for _ in range(2)]
    run_jobs()

    assert status_codes == [200, 409]
    assert get_only_esim(client, user)["iccid"] != queued_plan.iccid


def test_failed_replacement_links_to_its_customer(agent, fakes, run_jobs, user, queued_plan):
    fakes.preset_next_profile(activation_string="invalid")
    agent.submit(f"esims/{queued_plan.esim_id}/replace-profile", iccid=queued_plan.iccid)
    run_jobs()

    [path] = re.findall(r'href="(/admin/esims/\S+)"', agent.get("/admin/problems").text)

    assert agent.get(path).url.path == f"/admin/customers/{user.id}"


def test_agent_changes_a_companions_number(agent, client, user):
    companion = add_companion(client, user)

    agent.submit(f"companions/{companion['id']}/change-phone", phone="+49 151 23456789")

    assert list_companions(client, user)[0]["phone"] == "+4915123456789"


def test_stalled_delivery_can_be_retried(agent, context, client, fakes, run_jobs, user, clock):
    fakes.add_fault("supplier", "fail", call_count=1)
    pay_for_plan(client, fakes, user, add_plan(context))
    clock.shift(timedelta(minutes=6))
    run_jobs()
    [retry_path] = re.findall(r"orders/\S+/retry-delivery", agent.get("/admin/problems").text)

    agent.submit(retry_path)
    run_jobs()

    assert len(list_esims(client, user)) == 1


def test_audit_log_continues_on_an_older_page(agent):
    agent.submit("search", query="nothing")
    first_page = agent.get("/admin/audit?limit=1")
    older_query = html.unescape(re.search(r'href="(\?cursor=\S+)"', first_page.text)[1])

    text = read_page_text(agent.get(f"/admin/audit{older_query}"))

    assert "agent@landfall.example Signed in" in text
    assert "Looked up" not in text
