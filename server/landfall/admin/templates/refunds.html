{% extends "base.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Refunds{% endblock %}
{% block lead %}Every request is refunded in full. Approving stops the plan's data and returns the money.{% endblock %}
{% block page %}
<section class="card stack">
  {% if rows %}
  <h2>{{ queue_length }} waiting{% if queue_length > rows | length %}, the oldest {{ rows | length }} shown{% endif %}</h2>
  {% call ui.table(["Customer", "Plan", "Usage", "Refund history", "To return", "Decision"]) %}
  {% for row in rows %}
  <tr>
    <td>
      {{ ui.customer_link(row.User) }}
      {% if row.User.purchases_suspended_at %}<span class="badge danger">Suspended</span>{% endif %}
      <p class="caption">Asked {{ ui.age(row.Order.refund_requested_at) }} ago</p>
    </td>
    <td><span class="nowrap">{{ ui.plan_name(row) }}</span><p class="caption">{{ ui.order_link(row.id) }}</p></td>
    <td>{{ ui.usage(row.PlanInstance) }}</td>
    <td>{{ ui.refund_history(histories[row.User.id]) }}</td>
    <td>
      <strong>{{ ui.money(row.Order.total_cents) }}</strong>
      {% if row.Order.credit_used_cents %}<p class="caption">and {{ ui.money(row.Order.credit_used_cents) }} credit</p>{% endif %}
    </td>
    <td>{% call ui.action_form("orders/%s/approve-refund" % row.id) %}<button class="small">Approve</button>{% endcall %}</td>
  </tr>
  {% endfor %}
  {% endcall %}
  {% else %}
  {{ ui.empty_state("No refunds are waiting", "New requests appear here, oldest first.") }}
  {% endif %}
</section>
{% endblock %}
