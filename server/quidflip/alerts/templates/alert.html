{% extends "layout.html" %}

{% macro figure_row(label, amount) %}
<tr>
  <td class="secondary" style="padding: 0 0 6px; color: #666666;">{{ label }}</td>
  <td align="right" style="padding: 0 0 6px; font-weight: 600;">{{ amount }}</td>
</tr>
{% endmacro %}

{% block heading %}{{ heading }}{% endblock %}

{% block content %}
<p class="secondary" style="margin: 0 0 16px; color: #666666;">
  From your {{ "search" if queries | length == 1 else "searches" }} for “{{ queries | join("”, “") }}”.
</p>
{% for flip in flips %}
<div class="card" style="margin: 0 0 12px; padding: 16px; border: 1px solid #E8E8E8;
  border-radius: 20px; background: #FFFFFF;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout: fixed;">
    <tr>
      {% if flip.listing.photo_url %}
      <td width="84" valign="top">
        <img src="{{ flip.listing.photo_url }}" alt="" width="72" height="72"
          style="display: block; border-radius: 12px; background: #FCECDD; object-fit: cover;">
      </td>
      {% endif %}
      <td valign="top">
        <h2 style="margin: 0 0 2px; font-size: 17px; line-height: 1.3;">{{ flip.listing.title }}</h2>
        <p class="secondary" style="margin: 0; color: #666666; font-size: 13px;">
          {{ flip.distance_miles | distance }} · Flip&nbsp;score&nbsp;{{ flip.valuation.flip_score }}
        </p>
        {% for label in flip.issue_labels %}
        <span style="display: inline-block; margin-top: 6px; padding: 2px 10px; border-radius: 999px;
          background: #FFE08A; color: #4D3600; font-size: 13px; font-weight: 600;">{{ label }}</span>
        {% endfor %}
      </td>
    </tr>
  </table>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
    style="margin: 12px 0; font-variant-numeric: tabular-nums;">
    {{ figure_row("Sold for", flip.valuation.sold_median_gbp | money) }}
    {{ figure_row("Asking", "−" ~ flip.valuation.asking_gbp | money) }}
    {{ figure_row("Fees and postage", "−" ~ (flip.valuation.fees_gbp + flip.valuation.postage_gbp) | money) }}
    <tr>
      <td class="divider" style="padding-top: 6px; border-top: 1px solid #E8E8E8; font-weight: 600;">
        {{ flip.profit_label }}
      </td>
      <td class="divider profit" align="right" style="padding-top: 6px; border-top: 1px solid #E8E8E8;
        color: #1B7F3B; font-size: 24px; font-weight: 700;
        white-space: nowrap;">+{{ flip.valuation.profit_gbp | money }}</td>
    </tr>
  </table>
  <a href="{{ flip.listing.source_url }}" style="display: block; padding: 12px; border-radius: 999px;
    background: #E4760F; color: #1C1C1C; font-weight: 600; text-align: center;
    text-decoration: none;">Open listing</a>
</div>
{% endfor %}
{% if omitted_count %}
<p style="margin: 16px 0; font-weight: 600; text-align: center;">
  And {{ omitted_count }} more under Searches in the app.
</p>
{% endif %}
<p class="secondary" style="margin: 24px 0 8px; color: #666666; font-size: 13px;">
  Profits are estimates from recent sales. Check each item before you buy.
</p>
<p class="secondary" style="margin: 0; color: #666666; font-size: 13px;">
  You turned on these alerts under Searches in Quidflip.
  <a class="primary" href="{{ unsubscribe_url }}" style="color: #2A2A2A;">Unsubscribe from all alerts</a>
</p>
{% endblock %}
