{% extends "layout.html" %}

{% block heading %}This link doesn’t work{% endblock %}

{% block content %}
<p class="secondary" style="margin: 0; color: #666666; font-size: 17px;">
  Use the link in your latest alert, or turn alerts off under Searches in the app.
</p>
{% endblock %}
