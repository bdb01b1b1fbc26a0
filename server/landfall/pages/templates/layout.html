<!doctype html>
<html lang="{{ locale }}" dir="{{ text_direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="theme-color" content="#1A3C5E">
  <title>{% block title required %}{% endblock %} · Landfall</title>
  <link rel="icon" href="{{ static_url('logo.svg') }}">
  <link rel="stylesheet" href="{{ static_url('landfall.css') }}">
  {% block head %}{% endblock %}
</head>
<body class="{% block body_class %}{% endblock %}">
  <header class="hero">
    <div class="container">
      <div class="top-bar">
        <span class="brand"><img src="{{ static_url('logo.svg') }}" alt="" width="28" height="28">Landfall</span>
        {% block navigation %}{% endblock %}
      </div>
      <h1>{% block heading %}{{ self.title() }}{% endblock %}</h1>
      <p class="lead">{% block lead %}{% endblock %}</p>
    </div>
  </header>
  <main class="container stack">
    {% block content %}{% endblock %}
  </main>
  <footer class="container">{% block footer %}{% endblock %}</footer>
</body>
</html>
