{% extends "link.html" %}
{# Messengers show the title and the lead as a preview, so neither names the companion or the trip. #}
{% block title %}
{% if status == "waiting" %}{{ _("A travel eSIM is waiting for you") }}
{%- elif status == "expired" %}{{ _("This link has expired") }}
{%- elif status == "claimed" %}{{ _("This eSIM has been claimed") }}
{%- elif status == "refunded" %}{{ _("This plan was refunded") }}
{%- else %}{{ _("This link doesn't work") }}
{%- endif %}
{% endblock %}
{% block lead %}
{% if status == "waiting" %}{{ _("It's already paid for. Claim it in the Landfall app.") }}
{%- elif status == "expired" %}{{ _("Your plan is safe. Ask the person who bought it to send you a new link.") }}
{%- elif status == "claimed" %}{{ _("If that was you, sign in to the app and you'll find it under My eSIMs.") }}
{%- elif status == "refunded" %}{{ _("There is nothing left to claim. You can buy your own plan in the app.") }}
{%- else %}{{ _("It may be incomplete, or a newer link has replaced it. Ask the sender to share it again.") }}
{%- endif %}
{% endblock %}
{% block content %}
{% if status == "waiting" %}
<section class="card stack">
  {% if name %}<h2>{{ _("For {name}", name=name) }}</h2>{% endif %}
  <div class="list">
    {% for plan in plans %}
    <div class="row">
      <div class="grow">
        <h3>{{ plan.name }}</h3>
        <p class="caption">{{ ngettext("{count} day from first connection", "{count} days from first connection", plan.validity_days) }}</p>
      </div>
      <b class="notice accent">{{ plan.data_amount }}</b>
    </div>
    {% endfor %}
  </div>
</section>
{% include "store-buttons.html" %}
<section class="card stack">
  <h2>{{ _("How it works") }}</h2>
  <ol class="steps stack">
    <li>{{ _("Get the app and sign in with your own mobile number.") }}</li>
    <li>{{ _("Claim your eSIM. The app offers it as soon as you're in.") }}</li>
    <li>{{ _("Install your eSIM before you go. The plan starts when you arrive.") }}</li>
  </ol>
</section>
{% else %}
<section class="card stack">
  {% include "store-buttons.html" %}
</section>
{% endif %}
{% endblock %}
