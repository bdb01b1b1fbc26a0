{% extends "base.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Problems{% endblock %}
{% block lead %}Travellers waiting for an eSIM, and work that has stopped retrying by itself.{% endblock %}
{% block page %}
<section class="card stack">
  <h2>Stalled deliveries</h2>
  {% if deliveries %}
  <ul class="list">
    {% for delivery in deliveries %}
    <li class="row">
      <div class="grow">
        <h3>
          {{ ui.order_link(delivery.order_id) }}
          {% if delivery.has_invalid_profile %}<span class="badge danger">Invalid profile from the supplier</span>
          {% else %}<span class="badge warning">Waiting for the supplier</span>{% endif %}
        </h3>
        <p class="caption">Paid {{ ui.age(delivery.paid_at) }} ago. Supplier package {{ delivery.plan_id }}</p>
      </div>
      {% call ui.action_form("orders/%s/retry-delivery" % delivery.order_id) %}<button class="small">Retry</button>{% endcall %}
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {{ ui.empty_state("No delivery is late", "An order appears here five minutes after its payment.") }}
  {% endif %}
</section>
<section class="card stack">
  <h2>Failed jobs</h2>
  {{ ui.failed_jobs(jobs) if jobs else ui.empty_state("No job has failed", "A job appears here after a day of retries, or when retrying cannot help.") }}
</section>
{% endblock %}
