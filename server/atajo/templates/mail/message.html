<!doctype html>
<html lang="{{ locale }}" dir="{{ locale.direction }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  {# Mail clients drop style sheets, so every style is inline. #}
  <body style="margin: 0; padding: 24px 16px; background: #f5f7f3; color: #101a15; font: 16px/1.55 system-ui, Arial, sans-serif">
    <div dir="{{ locale.direction }}" style="max-width: 520px; margin: 0 auto; overflow-wrap: break-word">
      <div style="padding: 24px; border-radius: 28px; background: #0b3b2c">
        <div style="color: #c9f26b; font-size: 20px; font-weight: 700">Atajo</div>
        <h1 style="margin: 24px 0 0; color: #ffffff; font-size: 26px; line-height: 1.25">{{ subject }}</h1>
      </div>
      <div style="margin-top: 12px; padding: 8px 24px; border: 1px solid #dce2d9; border-radius: 20px; background: #ffffff">
        {% if code %}
        <p dir="ltr" style="margin: 16px 0; padding: 16px; border-radius: 14px; background: #dff1e3; color: #0b5d43; font-size: 32px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ code }}</p>
        {% endif %}
        {% for paragraph in body.split("\n\n") %}
        {# A line that holds only a URL is left to right in every language. #}
        <div style="margin: 16px 0">{% for line in paragraph.splitlines() %}<div dir="auto">{{ line }}</div>{% endfor %}</div>
        {% endfor %}
      </div>
    </div>
  </body>
</html>
