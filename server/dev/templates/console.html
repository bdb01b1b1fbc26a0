{% extends "layout.html" %}
{% block title %}Developer console{% endblock %}
{% block body_class %}wide{% endblock %}
{% block lead %}What the fake providers received, and controls for what they do next.{% endblock %}
{% block navigation %}
<nav><a href="{{ admin_url }}">Back office</a></nav>
{% endblock %}
{% block head %}
<style>
  progress { display: block; width: 100%; height: 8px; margin-top: 4px; appearance: none; }
  progress::-webkit-progress-bar { border-radius: 4px; background: var(--subtle); }
  progress::-webkit-progress-value { border-radius: 4px; background: var(--gold); }
  .fields { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
  .mail-text { white-space: pre-wrap; }
  #error { position: fixed; inset: auto 16px 16px; }
</style>
{% endblock %}

{% macro post_button(label, path, body=none, method="POST") %}
<button type="button" class="small secondary" data-path="/control/{{ path }}" data-method="{{ method }}"
  {% if body %}data-body='{{ body | tojson }}'{% endif %}>{{ label }}</button>
{% endmacro %}

{% macro record_heading(title, record) %}
<div class="row spread"><b class="grow" dir="auto">{{ title }}</b><span class="caption">{{ record.created_at.astimezone().strftime("%H:%M:%S") }}</span></div>
{% endmacro %}

{% block content %}
<div class="columns">
  <div class="stack">
    <section class="card stack">
      <h2>Text messages</h2>
      <div class="list" id="messages" data-live>
        {% for message in messages %}
        <div>{{ record_heading(message.phone, message) }}<p dir="auto">{{ message.text }}</p></div>
        {% else %}
        <p class="muted">Ask for a sign-in code in the app, and it appears here.</p>
        {% endfor %}
      </div>
    </section>
    <section class="card stack">
      <h2>Pushes</h2>
      <div class="list" id="pushes" data-live>
        {% for push in pushes %}
        <div>{{ record_heading(push.title, push) }}<p dir="auto">{{ push.body }}</p></div>
        {% else %}
        <p class="muted">Allow notifications in the app, then use 80% of a plan.</p>
        {% endfor %}
      </div>
    </section>
    <section class="card stack">
      <h2>Mail</h2>
      <div class="list" id="mail" data-live>
        {% for message in mail %}
        <div>
          {{ record_heading(message.subject, message) }}
          <p class="caption">From {{ message.reply_to or message.sender }}</p>
          <p class="mail-text" dir="auto">{{ message.text }}</p>
          {% for name in message.attachment_names %}<span class="badge">{{ name }}</span>{% endfor %}
        </div>
        {% else %}
        <p class="muted">Messages from the app's support form appear here.</p>
        {% endfor %}
      </div>
    </section>
  </div>

  <div class="stack">
    <section class="card stack">
      <h2>eSIMs</h2>
      <form class="row">
        <div class="grow"><input name="phone" type="tel" value="{{ phone }}" aria-label="Phone number" placeholder="Phone number"></div>
        <button class="small secondary">Filter</button>
      </form>
      <div class="list" id="esims" data-live>
        {% for row in profile_rows %}
        {% set path = "profiles/" ~ row.profile.iccid %}
        <div class="stack">
          <div class="row spread">
            <div><b>{{ row.owner_phone }}</b><p class="caption">{{ row.profile.iccid }}</p></div>
            {% if not row.profile.installed %}<span class="badge accent">Not installed</span>
            {% elif row.is_online %}<span class="badge success">In {{ country_names[row.profile.country] }}</span>
            {% else %}<span class="badge">Installed</span>{% endif %}
          </div>
          {% for package, terms in row.packages %}
          <div>
            <div class="row spread">
              <span>{{ terms.destination.name }}</span>
              <span class="caption">{% if package.revoked %}Revoked{% else %}{{ "{:,} of {:,} MB".format(package.used_mb, terms.data_mb) }}{% endif %}</span>
            </div>
            <progress value="{{ package.used_mb }}" max="{{ terms.data_mb }}" aria-label="Data used"></progress>
          </div>
          {% endfor %}
          <div class="row">
            {% if not row.profile.installed %}{{ post_button("Installed", path ~ "/installed") }}{% endif %}
            {% if row.country_codes | length > 3 %}
            <select data-attach-path="/control/{{ path }}/attach" aria-label="Land in a country">
              <option value="">Land in…</option>
              {% for code in row.country_codes %}<option value="{{ code }}">{{ country_names[code] }}</option>{% endfor %}
            </select>
            {% else %}
            {% for code in row.country_codes %}
            {{ post_button("Land in " ~ country_names[code], path ~ "/attach", {"country": code}) }}
            {% endfor %}
            {% endif %}
            {% for percent in (50, 80, 95, 100) if row.is_online %}
            {{ post_button("Use %d%%" % percent, path ~ "/consume", {"percent": percent}) }}
            {% endfor %}
            {% if row.profile.installed %}{{ post_button("Delete from phone", path ~ "/deleted") }}{% endif %}
          </div>
        </div>
        {% else %}
        <p class="muted">Buy a plan in the app, and its eSIM appears here.</p>
        {% endfor %}
      </div>
    </section>
  </div>

  <div class="stack">
    <section class="card stack">
      <h2>Demo accounts</h2>
      <div class="list">
        {% for account in demo_accounts %}
        <div><b>{{ account.phone }}</b><p class="caption">{{ account.description }}</p></div>
        {% endfor %}
        <div><b>{{ agent_email }}</b><p class="caption"><a href="{{ admin_url }}">Back office</a>, password {{ agent_password }}</p></div>
      </div>
    </section>
    <section class="card stack">
      <h2>Faults</h2>
      <div class="list" id="faults" data-live>
        {% for fault in faults %}
        <div class="row">
          <span class="grow"><b>{{ fault.provider }}</b> <span class="badge danger">{{ fault.mode }}</span> <span class="caption">{{ fault.subject or "" }}</span></span>
          {{ post_button("Clear", "faults/" ~ fault.id, method="DELETE") }}
        </div>
        {% else %}
        <p class="muted">Every provider works normally.</p>
        {% endfor %}
      </div>
      <form class="stack" id="fault-form">
        <div class="fields">
          <label>Provider<select name="provider">{% for name in fault_providers %}<option>{{ name }}</option>{% endfor %}</select></label>
          <label>Mode<select name="mode">{% for name in fault_modes %}<option>{{ name }}</option>{% endfor %}</select></label>
          <label>Calls<input name="callCount" type="number" min="1" placeholder="All"></label>
          <label>Delay, seconds<input name="delaySeconds" type="number" min="0" placeholder="0"></label>
        </div>
        <button class="small">Add fault</button>
      </form>
    </section>
  </div>
</div>
<p class="notice danger" id="error" role="alert" hidden></p>

<script>
  const REFRESH_INTERVAL_MS = 2000;
  const errorNotice = document.querySelector('#error');

  async function refreshSections() {
    const html = await (await fetch(location.href)).text();
    const page = new DOMParser().parseFromString(html, 'text/html');
    for (const section of document.querySelectorAll('[data-live]')) {
      const { innerHTML } = page.getElementById(section.id);
      if (section.innerHTML !== innerHTML) section.innerHTML = innerHTML;
    }
  }

  async function callControlApi(method, path, body) {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(path, { method, headers, body });
    errorNotice.hidden = response.ok;
    if (!response.ok) {
      const error = await response.json();
      errorNotice.textContent = error.code ?? error.detail[0].msg;
    }
    await refreshSections();
  }

  document.addEventListener('click', ({ target: { dataset } }) => {
    if (dataset.path) callControlApi(dataset.method, dataset.path, dataset.body);
  });

  document.addEventListener('change', ({ target: { dataset, value } }) => {
    if (dataset.attachPath && value) {
      callControlApi('POST', dataset.attachPath, JSON.stringify({ country: value }));
    }
  });

  document.querySelector('#fault-form').addEventListener('submit', (event) => {
    event.preventDefault();
    const fields = [...new FormData(event.target)].filter(([, value]) => value);
    callControlApi('POST', '/control/faults', JSON.stringify(Object.fromEntries(fields)));
  });

  setInterval(() => document.hidden || refreshSections(), REFRESH_INTERVAL_MS);
</script>
{% endblock %}
