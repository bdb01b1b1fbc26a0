{% extends "base.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Customer{% endblock %}
{% block heading %}{{ ui.customer_name(user) }}{% endblock %}
{% block lead %}Customer since {{ ui.timestamp(user.created_at) }}{% if user.deleted_at %}, deleted {{ ui.timestamp(user.deleted_at) }}{% endif %}{% endblock %}
{% block page %}
<div class="columns">
  <section class="card stack">
    <h2>Account</h2>
    <dl class="list">
      {% call ui.fact("Credit") %}{{ ui.money(user.credit_cents) }}{% endcall %}
      {% call ui.fact("Language") %}{{ user.locale | upper }}{% endcall %}
      {% call ui.fact("Refund history") %}{{ ui.refund_history(history) }}{% endcall %}
    </dl>
  </section>
  <section class="card stack">
    {% if user.purchases_suspended_at %}
    <h2>Purchases <span class="badge danger">Suspended</span></h2>
    <p class="muted">Since {{ ui.timestamp(user.purchases_suspended_at) }}. Existing plans and refunds still work.</p>
    {% call ui.action_form("customers/%s/allow-purchases" % user.id) %}<button class="small secondary">Allow purchases</button>{% endcall %}
    {% else %}
    <h2>Purchases <span class="badge success">Allowed</span></h2>
    <p class="muted">A suspension stops new orders. Existing plans and refunds still work.</p>
    {% call ui.action_form("customers/%s/suspend-purchases" % user.id, "stack") %}
    <label>Reason, for other agents <input name="note" required maxlength="200"></label>
    <button class="small danger">Suspend purchases</button>
    {% endcall %}
    {% endif %}
  </section>
</div>
<section class="card stack">
  <h2>Orders</h2>
  {% if rows %}
  {% call ui.table(["Order", "Placed", "Plan", "Usage", "Total", "Status"]) %}
  {% for row in rows %}
  <tr>
    <td>{{ ui.order_link(row.id) }}</td>
    <td>{{ ui.timestamp(row.created_at) }}</td>
    <td>
      <span class="nowrap">{{ ui.plan_name(row) }}</span>
      {% if row.Order.assignee_name %}<p class="caption">For <bdi>{{ row.Order.assignee_name }}</bdi></p>{% endif %}
    </td>
    <td>{{ ui.usage(row.PlanInstance) }}</td>
    <td>{{ ui.money(row.Order.total_cents) }}</td>
    <td>{{ ui.order_status(row.Order) }}</td>
  </tr>
  {% endfor %}
  {% endcall %}
  {{ ui.next_page_link(next_cursor) }}
  {% else %}
  <p class="muted">No orders yet.</p>
  {% endif %}
</section>
<div class="columns">
  <section class="card stack">
    <h2>eSIMs</h2>
    <ul class="list">
      {% for esim in esims %}
      <li>
        <div class="row spread">
          <h3>{{ esim.iccid or "No profile yet" }}</h3>
          {% if esim.replacement_pending %}<span class="badge accent">Being replaced</span>
          {% elif esim.installed_at %}<span class="badge success">Installed</span>
          {% else %}<span class="badge">Not installed</span>{% endif %}
        </div>
        <p class="caption">
          {% if esim.companion_name %}For <bdi>{{ esim.companion_name }}</bdi>. {% endif %}
          {% if esim.last_attach_at %}Last connected in {{ esim.last_attach_country }}, {{ ui.timestamp(esim.last_attach_at) }}. {% else %}Never connected. {% endif %}
          {% if esim.replacement_times %}Last replaced {{ ui.timestamp(esim.replacement_times | max) }}.{% endif %}
        </p>
        {% if esim.iccid and not esim.replacement_pending %}
        <details>
          <summary>Replace the profile</summary>
          {% call ui.action_form("esims/%s/replace-profile" % esim.id, "stack") %}
          <input type="hidden" name="iccid" value="{{ esim.iccid }}">
          <p class="muted">The current profile stops working. Plans and data stay, and the customer needs Wi-Fi to install the new one from the app.</p>
          <button class="small danger">Replace profile</button>
          {% endcall %}
        </details>
        {% endif %}
      </li>
      {% else %}
      <li class="muted">No eSIMs.</li>
      {% endfor %}
    </ul>
  </section>
  <section class="card stack">
    <h2>Companions</h2>
    <ul class="list">
      {% for companion in companions %}
      <li>
        <div class="row spread">
          <h3><bdi>{{ companion.name }}</bdi></h3>
          {% if companion.claimed_by_user_id %}<a href="/admin/customers/{{ companion.claimed_by_user_id }}">Claimed</a>
          {% else %}<span class="badge">Not claimed</span>{% endif %}
        </div>
        <p class="caption">{{ format_phone(companion.phone) }}</p>
        <details>
          <summary>Change the number</summary>
          {% call ui.action_form("companions/%s/change-phone" % companion.id, "stack") %}
          <label>New number, with country code <input name="phone" type="tel" required maxlength="64"></label>
          <button class="small secondary">Change number</button>
          {% endcall %}
        </details>
      </li>
      {% else %}
      <li class="muted">No companions.</li>
      {% endfor %}
    </ul>
  </section>
</div>
{% if entries %}
<section class="card stack"><h2>Recent actions by agents</h2>{{ ui.audit_table(entries) }}</section>
{% endif %}
{% endblock %}
