{% extends "layout.html" %}
{% block title %}{{ _("Delete your account") }}{% endblock %}
{% block lead %}{{ _("Confirm your number first. You'll see what you would lose before anything is deleted.") }}{% endblock %}
{% block content %}
<form class="card stack" method="post" action="/delete-account/code">
  <label>
    {{ _("Mobile number, with country code") }}
    <input name="phone" type="tel" dir="ltr" autocomplete="tel" maxlength="64" required placeholder="+49 151 23456789" value="{{ phone }}">
  </label>
  {% if error %}<p class="notice danger" role="alert">{{ error }}</p>{% endif %}
  <button>{{ _("Send me a code") }}</button>
</form>
<section class="card stack">
  <h2 class="label">{{ _("What we erase") }}</h2>
  <p>{{ _("Your number, eSIMs, usage history, companions' details and notifications.") }}</p>
  <h2 class="label">{{ _("What we keep") }}</h2>
  <p>{{ _("Orders, receipts and credit records, for our accounts. They are linked to a code made from your number, not to the number itself.") }}</p>
</section>
{% endblock %}
