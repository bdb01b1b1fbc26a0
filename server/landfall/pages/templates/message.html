{% extends "layout.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<section class="card stack">
  <p>{{ message }}</p>
  <a class="button" href="{{ app_url }}">{{ _("Open Landfall") }}</a>
</section>
{% endblock %}
