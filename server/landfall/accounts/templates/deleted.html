{% extends "layout.html" %}
{% block title %}{{ _("Your account is deleted") }}{% endblock %}
{% block content %}
<section class="card stack">
  <p>{{ _("You are signed out on every phone. You can now remove the Landfall eSIM in your phone's settings.") }}</p>
  <p class="muted">{{ _("Thank you for travelling with us.") }}</p>
</section>
{% endblock %}
