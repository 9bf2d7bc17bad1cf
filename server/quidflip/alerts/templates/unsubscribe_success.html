{% extends "layout.html" %}

{% block heading %}Email alerts are off{% endblock %}

{% block content %}
<p class="secondary" style="margin: 0; color: #666666; font-size: 17px;">
  You can turn them back on for any search under Searches in the app.
</p>
{% endblock %}
