{% extends "layout.html" %}
{% block title %}Checkout{% endblock %}
{% block navigation %}<span class="badge accent">Test mode</span>{% endblock %}
{% block heading %}{{ amount }}{% endblock %}
{% block lead %}<bdi>{{ payment.description }}</bdi>{% endblock %}
{% block content %}
<form class="stack" method="post">
  <section class="card list">
    <div class="row spread"><span class="muted">Card</span><b>Test card •••• 4242</b></div>
    <div class="row spread"><span class="muted">Total</span><b>{{ amount }}</b></div>
    <div class="row spread"><span class="muted">Order</span><span class="caption" id="order-id">{{ payment.order_id }}</span></div>
  </section>
  {% if payment.status == "open" %}
  <p class="notice caption">No money moves on this page. Choose how the payment ends.</p>
  <button name="result" value="paid">Pay</button>
  <button name="result" value="failed" class="danger">Fail payment</button>
  <button name="result" value="cancelled" class="secondary">Cancel</button>
  {% else %}
  <p class="notice {{ 'success' if payment.status == 'paid' else 'warning' }}">
    {{ {"paid": "This payment is complete.", "failed": "This payment failed.", "cancelled": "This payment was cancelled."}[payment.status] }}
  </p>
  <button name="result" value="{{ payment.status }}">Return to Landfall</button>
  {% endif %}
</form>
<script>
  // The browser preview opens this page in a popup, which cannot follow the app's return URL.
  document.querySelector('form').addEventListener('submit', async (event) => {
    if (!window.opener) return;
    event.preventDefault();
    const body = new FormData(event.target, event.submitter);
    await fetch(location.href, { method: 'POST', body, redirect: 'manual' });
    window.close();
  });
</script>
{% endblock %}
