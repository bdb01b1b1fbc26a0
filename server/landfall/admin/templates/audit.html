{% extends "base.html" %}
{% import "macros.html" as ui with context %}
{% block title %}Audit log{% endblock %}
{% block lead %}Every action of every agent, newest first.{% endblock %}
{% block page %}
<section class="card stack">
  {{ ui.audit_table(entries) }}
  {{ ui.next_page_link(next_cursor) }}
</section>
{% endblock %}
