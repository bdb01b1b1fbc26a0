{% extends "layout.html" %}
{% block title %}{{ _("Enter your code") }}{% endblock %}
{% block lead %}{{ _("We sent 6 digits by text message to") }} <bdi dir="ltr">{{ phone | replace(" ", "\u00a0") }}</bdi>{% endblock %}
{% block content %}
<form class="card stack" method="post" action="/delete-account/review">
  <input type="hidden" name="phone" value="{{ phone }}">
  <label>
    {{ _("Code") }}
    <input name="code" dir="ltr" inputmode="numeric" autocomplete="one-time-code" maxlength="12" required autofocus>
  </label>
  {% if error %}<p class="notice danger" role="alert">{{ error }}</p>{% endif %}
  <button>{{ _("Continue") }}</button>
  <button class="secondary" formaction="/delete-account/code" formnovalidate>{{ _("Send a new code") }}</button>
</form>
{% endblock %}
