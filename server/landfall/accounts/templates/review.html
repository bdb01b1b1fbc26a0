{% extends "layout.html" %}
{% block title %}{{ _("Before you delete") }}{% endblock %}
{% block lead %}{{ _("Your own eSIMs will stop working, and this can't be undone. Your companions' eSIMs keep working.") }}{% endblock %}
{% block content %}
<section class="card stack">
  <h2 class="label">{{ _("What you would lose") }}</h2>
  {% if preview.plans or preview.credit_cents %}
  <ul class="list">
    {% for plan in preview.plans %}
    <li class="row spread">
      <div class="grow">
        <h3>{{ translate_destination_name(plan.destination.id, plan.destination.name, locale) }}</h3>
        <p class="caption">{{ _("{amount} left", amount=format_data_amount(plan.remaining_mb, locale)) }}</p>
      </div>
      {% if plan.is_refund_requested %}
      <span class="badge warning">{{ _("Refund requested") }}</span>
      {% elif plan.order_id %}
      <form method="post" action="/delete-account/refund">
        <input type="hidden" name="token" value="{{ token }}">
        <input type="hidden" name="order_id" value="{{ plan.order_id }}">
        <button class="small secondary">{{ _("Request refund") }}</button>
      </form>
      {% endif %}
    </li>
    {% endfor %}
    {% if preview.credit_cents %}
    <li class="row spread">
      <h3>{{ _("Credit") }}</h3>
      <strong>{{ format_money(preview.credit_cents, locale) }}</strong>
    </li>
    {% endif %}
  </ul>
  {% else %}
  <p>{{ _("You have no unused data or credit.") }}</p>
  {% endif %}
</section>
{% if preview.has_open_orders %}
<p class="notice warning" role="status">{{ open_orders_message }}</p>
{% else %}
<form class="card stack" method="post" action="/delete-account/confirm">
  <input type="hidden" name="token" value="{{ token }}">
  <label><input type="checkbox" required> {{ _("I understand that this can't be undone.") }}</label>
  <button class="danger">{{ _("Delete my account") }}</button>
</form>
{% endif %}
{% endblock %}
