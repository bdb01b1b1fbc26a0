{% extends "layout.html" %}
{% block title %}Back office{% endblock %}
{% block lead %}For Landfall's support agents.{% endblock %}
{% block content %}
<form class="card stack" method="post" action="/admin/sign-in">
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <label>E-mail <input name="email" type="email" autocomplete="username" required maxlength="200" value="{{ email }}"></label>
  <label>Password <input name="password" type="password" autocomplete="current-password" required maxlength="1000"></label>
  {% if error %}<p class="notice danger" role="alert">{{ error }}</p>{% endif %}
  <button>Sign in</button>
</form>
{% endblock %}
