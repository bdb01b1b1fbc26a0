{% extends "layout.html" %}
{% block head %}
<meta name="description" content="{{ self.lead() | trim }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Landfall">
<meta property="og:title" content="{{ self.title() | trim }}">
<meta property="og:description" content="{{ self.lead() | trim }}">
<meta property="og:image" content="{{ links.site }}{{ static_url('icon.png') }}">
<meta name="twitter:card" content="summary">
<script src="{{ static_url('copy-button.js') }}" defer></script>
{% endblock %}
{% block footer %}
<a href="{{ links.support }}">{{ _("Contact support") }}</a>
<a href="{{ links.terms }}">{{ _("Terms") }}</a>
<a href="{{ links.privacy }}">{{ _("Privacy") }}</a>
{% endblock %}
