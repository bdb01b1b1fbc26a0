{% extends "base.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Lookup{% endblock %}
{% block page %}
<section class="card">
  {{ ui.empty_state("No single match", "Enter a phone number with its country code, a whole order id, a receipt number, a payment reference or an ICCID.") }}
</section>
{% endblock %}
