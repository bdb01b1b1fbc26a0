{% extends "link.html" %}
{% block title %}{{ _("Get {percent}% off your first travel eSIM", percent=discount_percent) }}{% endblock %}
{% block lead %}{{ _("Be online the moment you land, with prepaid data in 190+ destinations.") }}{% endblock %}
{% block content %}
{% if code %}
<section class="card row">
  <div class="grow">
    <h2 class="label">{{ _("Your invite code") }}</h2>
    <bdi class="code">{{ code }}</bdi>
  </div>
  <button type="button" class="small secondary" data-copy="{{ code }}" data-copied-label="{{ _('Copied') }}" aria-live="polite" hidden>{{ _("Copy") }}</button>
</section>
{% else %}
<section class="card stack">
  <h2>{{ _("This invite link is incomplete") }}</h2>
  <p class="muted">{{ _("Ask your friend to send it again. You get the discount either way.") }}</p>
</section>
{% endif %}
{% include "store-buttons.html" %}
<section class="card stack">
  <h2>{{ _("How it works") }}</h2>
  <ol class="steps stack">
    {% if code %}
    <li>{{ _("Get the app, then open this link again or enter the code when you sign in.") }}</li>
    {% endif %}
    <li>{{ _("Pick a plan. Your discount is applied at checkout.") }}</li>
    <li>{{ _("Install your eSIM before you go. The plan starts when you arrive.") }}</li>
  </ol>
</section>
{% endblock %}
