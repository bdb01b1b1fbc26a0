{% extends "layout.html" %}
{% block title %}That didn't work{% endblock %}
{% block content %}
<section class="card stack">
  <p role="alert">{{ message }}</p>
  <a class="button" href="/admin">Back to refunds</a>
</section>
{% endblock %}
