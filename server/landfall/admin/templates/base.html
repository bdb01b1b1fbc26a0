{% extends "layout.html" %}
{% from "macros.html" import csrf_field with context %}
{% block head %}<link rel="stylesheet" href="{{ static_url('admin.css') }}">{% endblock %}
{% block body_class %}wide{% endblock %}
{% block navigation %}
<nav aria-label="Back office">
  {% for path, label in [("/admin", "Refunds"), ("/admin/problems", "Problems"), ("/admin/audit", "Audit log")] %}
  <a href="{{ path }}" {% if label == self.title() %}aria-current="page"{% endif %}>{{ label }}</a>
  {% endfor %}
  <form method="post" action="/admin/sign-out">{{ csrf_field() }}<button>Sign out</button></form>
</nav>
{% endblock %}
{% block content %}
<form class="card row" role="search" method="post" action="/admin/search">
  {{ csrf_field() }}
  <input class="grow" name="query" type="search" required maxlength="200" value="{{ query | default('') }}"
         aria-label="Phone, order, receipt or ICCID" placeholder="Phone, order or ICCID">
  <button class="small secondary">Look up</button>
</form>
{% if done is defined and done %}<p class="notice success" role="status">{{ action_labels[done] }}.</p>{% endif %}
{% block page %}{% endblock %}
{% endblock %}
{% block footer %}Signed in as {{ agent_context.agent.email }}. Times are UTC.{% endblock %}
