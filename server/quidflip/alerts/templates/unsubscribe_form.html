{% extends "layout.html" %}

{% block heading %}Turn off email alerts?{% endblock %}

{% block content %}
<p class="secondary" style="margin: 0 0 24px; color: #666666; font-size: 17px;">
  We’ll stop emailing you about new flips. Your searches and your plan stay as they are.
</p>
<form method="post">
  <button style="width: 100%; padding: 14px; border: 0; border-radius: 999px; background: #E4760F;
    color: #1C1C1C; font: inherit; font-size: 17px; font-weight: 600; cursor: pointer;">
    Turn off alerts
  </button>
</form>
{% endblock %}
