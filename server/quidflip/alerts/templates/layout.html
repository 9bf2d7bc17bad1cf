{# Mail clients need tables and inline styles; the style element only adds the dark palette. #}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="referrer" content="no-referrer">
  <title>{% block heading %}{% endblock %}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #1C1C1C !important; color: #F5F5F5 !important; }
      .card { background: #2A2A2A !important; border-color: #3D3D3D !important; }
      .divider { border-color: #3D3D3D !important; }
      .primary { color: #F5F5F5 !important; }
      .secondary { color: #B0B0B0 !important; }
      .profit { color: #4CD07D !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #F5F5F5;">
  <table role="presentation" class="page" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width: 520px; table-layout: fixed; color: #2A2A2A; overflow-wrap: break-word;
      font: 15px/1.4 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
    <tr>
      <td style="padding: 24px 16px;">
        <p style="margin: 0 0 24px; font-size: 20px; font-weight: 700;">
          <span aria-hidden="true" style="display: inline-block; width: 26px; margin-right: 4px;
            border-radius: 7px; background: #E4760F; color: #FFFFFF; line-height: 32px;
            text-align: center;">£</span>
          Quidflip
        </p>
        <h1 style="margin: 0 0 4px; font-size: 24px; line-height: 1.25;">{{ self.heading() }}</h1>
        {% block content %}{% endblock %}
      </td>
    </tr>
  </table>
</body>
</html>
