{% macro csrf_field() %}<input type="hidden" name="csrf_token" value="{{ agent_context.csrf_token }}">{% endmacro %}

{% macro action_form(path, class="row") %}
<form class="{{ class }}" method="post" action="/admin/{{ path }}">{{ csrf_field() }}{{ caller() }}</form>
{% endmacro %}

{% macro money(cents) %}{{ format_money(cents, locale) }}{% endmacro %}

{% macro timestamp(value) %}<time datetime="{{ value.isoformat() }}">{{ value.strftime("%d %b %Y, %H:%M") }}</time>{% endmacro %}

{% macro age(value) %}{{ format_timedelta(now - value, locale=locale) }}{% endmacro %}

{% macro customer_name(user) %}{{ format_phone(user.phone) if user.phone else "Deleted account" }}{% endmacro %}

{% macro customer_link(user) %}<a class="nowrap" href="/admin/customers/{{ user.id }}">{{ customer_name(user) }}</a>{% endmacro %}

{% macro order_link(order_id) %}<a class="nowrap" href="/admin/orders/{{ order_id }}">Order {{ (order_id | string)[:8] }}</a>{% endmacro %}

{% macro plan_name(row) %}{{ row.destination_name }} · {{ format_data_amount(row.Order.data_mb, locale) }} · {{ ngettext("{count} day", "{count} days", row.Order.validity_days) }}{% endmacro %}

{% macro order_status(order) %}
{% set label, tone = ("Refunding", "accent") if order.refund_approved_at and not order.refunded_at else {
  "pending": ("Awaiting payment", "accent"),
  "paid": ("Paid", "success"),
  "failed": ("Payment failed", "danger"),
  "cancelled": ("Cancelled", ""),
  "refundRequested": ("Refund requested", "warning"),
  "refunded": ("Refunded", ""),
}[order.status] %}
<span class="badge {{ tone }}">{{ label }}</span>
{% endmacro %}

{% macro usage(plan) %}
{% if plan and plan.delivered_at %}
<progress value="{{ plan.used_mb }}" max="{{ plan.data_mb }}" aria-hidden="true"></progress>
<span class="caption nowrap">{{ format_data_amount(plan.used_mb, locale) }} used</span>
{% elif plan %}
<span class="caption">Not delivered</span>
{% endif %}
{% endmacro %}

{% macro refund_history(history) %}
{% if history and history.refund_count %}
<span class="badge warning">{{ history.refund_count }} of {{ history.paid_count }} orders refunded</span>
<p class="caption">{{ money(history.refunded_cents) }} returned, {{ history.used_refund_count }} after use</p>
{% else %}
<span class="badge">No earlier refunds</span>
{% endif %}
{% endmacro %}

{% macro empty_state(title, text) %}
<div class="empty-state center"><h3>{{ title }}</h3><p class="muted">{{ text }}</p></div>
{% endmacro %}

{% macro next_page_link(next_cursor) %}
{% if next_cursor %}<a class="button small secondary" href="?cursor={{ next_cursor | urlencode }}">Show older</a>{% endif %}
{% endmacro %}

{% macro table(headings) %}
<div class="table-scroll" tabindex="0">
  <table>
    <thead><tr>{% for heading in headings %}<th scope="col">{{ heading }}</th>{% endfor %}</tr></thead>
    <tbody>{{ caller() }}</tbody>
  </table>
</div>
{% endmacro %}

{% macro fact(label) %}<div class="row spread"><dt class="muted">{{ label }}</dt><dd>{{ caller() }}</dd></div>{% endmacro %}

{% macro failed_jobs(jobs) %}
<ul class="list">
  {% for job in jobs %}
  {% set order_id = job.payload.get("order_id") %}
  <li class="stack">
    <div class="row">
      <div class="grow">
        <h3>
          {{ job.name.rpartition(".")[2].replace("_", " ") | capitalize }}
          {% if order_id %} · {{ order_link(order_id) }}
          {% elif "esim_id" in job.payload %} · <a href="/admin/esims/{{ job.payload.esim_id }}">Customer</a>{% endif %}
        </h3>
        <p class="caption">Stopped {{ age(job.finished_at) }} ago, on attempt {{ job.attempt_count }}. {{ job.last_error }}</p>
      </div>
      {% call action_form("jobs/%s/retry" % job.id) %}<button class="small">Retry</button>{% endcall %}
    </div>
    {% if job.name in payout_job_names %}
    <details>
      <summary>Record a manual payout</summary>
      {% call action_form("orders/%s/record-payout" % order_id, "stack") %}
      <p class="muted">First check at the payment provider that no refund is pending. This finishes the refund without the provider.</p>
      <label>Reference of the transfer <input name="reference" required maxlength="200"></label>
      <button class="small secondary">Record payout</button>
      {% endcall %}
    </details>
    {% endif %}
  </li>
  {% endfor %}
</ul>
{% endmacro %}

{% macro audit_table(entries) %}
{% call table(["Time", "Agent", "Action", "Concerns", "Note"]) %}
{% for entry in entries %}
<tr>
  <td>{{ timestamp(entry.created_at) }}</td>
  <td>{{ entry.email }}</td>
  <td>{{ action_labels[entry.action] }}</td>
  <td>
    {% if entry.order_id %}{{ order_link(entry.order_id) }}
    {% elif entry.user_id %}<a href="/admin/customers/{{ entry.user_id }}">Customer</a>{% endif %}
  </td>
  <td class="muted">{{ entry.note or "" }}</td>
</tr>
{% endfor %}
{% endcall %}
{% endmacro %}
