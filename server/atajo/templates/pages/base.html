{% set logo %}{% include "pages/logo.svg" %}{% endset -%}
<!doctype html>
<html lang="{{ locale }}" dir="{{ locale.direction }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ self.title() }} · Atajo</title>
    <link rel="icon" href="data:image/svg+xml,{{ logo | urlencode }}">
    <style>{% include "pages/styles.css" %}</style>
  </head>
  <body>
    <main>
      <div class="hero">
        <div class="brand">{{ logo }}Atajo</div>
        {% block icon %}{% endblock %}
        <h1>{% block title %}{% endblock %}</h1>
        <p>{% block introduction %}{% endblock %}</p>
      </div>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <a href="/app/report">{{ translate("footer.report") }}</a>
      <a href="/app/privacy">{{ translate("footer.privacy") }}</a>
      <a href="/app/terms">{{ translate("footer.terms") }}</a>
    </footer>
  </body>
</html>
