{% extends "base.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Order {{ (row.id | string)[:8] }}{% endblock %}
{% block lead %}{{ ui.plan_name(row) }}{% endblock %}
{% block page %}
{% set order, plan = row.Order, row.PlanInstance %}
{% if jobs %}
<section class="card stack"><h2>Failed jobs</h2>{{ ui.failed_jobs(jobs) }}</section>
{% endif %}
<div class="columns">
  <section class="card stack">
    <h2>Payment {{ ui.order_status(order) }}</h2>
    <dl class="list">
      {% call ui.fact("Subtotal") %}{{ ui.money(order.subtotal_cents) }}{% endcall %}
      {% if order.discount_cents %}{% call ui.fact("First-order discount") %}{{ ui.money(-order.discount_cents) }}{% endcall %}{% endif %}
      {% if order.credit_used_cents %}{% call ui.fact("Credit") %}{{ ui.money(-order.credit_used_cents) }}{% endcall %}{% endif %}
      {% call ui.fact("Total") %}<strong>{{ ui.money(order.total_cents) }}</strong>{% endcall %}
      {% if order.receipt_number %}{% call ui.fact("Receipt") %}{{ format_receipt_number(order.receipt_number) }}{% endcall %}{% endif %}
      {% if order.payment_ref %}{% call ui.fact("Payment reference") %}{{ order.payment_ref }}{% endcall %}{% endif %}
      {% if payout and payout.manual_reference %}{% call ui.fact("Manual payout") %}{{ payout.manual_reference }}{% endcall %}{% endif %}
    </dl>
  </section>
  <section class="card stack">
    <h2>Customer and plan</h2>
    <dl class="list">
      {% call ui.fact("Buyer") %}{{ ui.customer_link(row.User) }}{% endcall %}
      {% if order.assignee_name %}{% call ui.fact("Companion") %}<bdi>{{ order.assignee_name }}</bdi>{% endcall %}{% endif %}
      {% call ui.fact("Refund history") %}{{ ui.refund_history(history) }}{% endcall %}
      {% if plan %}
      {% call ui.fact("Top-up" if plan.is_top_up else "Plan") %}{{ apply_expiry(plan.state, plan.expires_at, now) | capitalize }}{% endcall %}
      {% call ui.fact("Usage") %}{{ ui.usage(plan) }}{% endcall %}
      {% if plan.expires_at %}{% call ui.fact("Valid until") %}{{ ui.timestamp(plan.expires_at) }}{% endcall %}{% endif %}
      {% endif %}
    </dl>
  </section>
  <section class="card stack">
    <h2>History</h2>
    <dl class="list">
      {% for label, time in [
        ("Placed", order.created_at),
        ("Closed unpaid", order.closed_at),
        ("Paid", order.paid_at),
        ("Delivered", plan and plan.delivered_at),
        ("First connected", plan and plan.started_at),
        ("Refund requested", order.refund_requested_at),
        ("Refund approved", order.refund_approved_at),
        ("Money returned", payout and payout.completed_at),
      ] if time %}
      {% call ui.fact(label) %}{{ ui.timestamp(time) }}{% endcall %}
      {% endfor %}
    </dl>
  </section>
</div>
{% if order.paid_at and not order.refund_approved_at %}
<section class="card stack">
  <h2>Refund</h2>
  <p class="muted">Stops the plan's data and returns {{ ui.money(order.total_cents) }} to the payment method{% if order.credit_used_cents %} and {{ ui.money(order.credit_used_cents) }} as credit{% endif %}.</p>
  {% if order.refund_requested_at %}
  {% call ui.action_form("orders/%s/approve-refund" % order.id) %}<button class="small">Approve</button>{% endcall %}
  {% else %}
  <details>
    <summary>Refund at the buyer's request</summary>
    {% call ui.action_form("orders/%s/start-refund" % order.id, "stack") %}
    <label>Where the buyer asked, such as the support request's reference <input name="note" required maxlength="200"></label>
    <button class="small danger">Refund order</button>
    {% endcall %}
  </details>
  {% endif %}
</section>
{% endif %}
{% endblock %}
