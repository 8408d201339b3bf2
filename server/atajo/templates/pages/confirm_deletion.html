{% extends "pages/base.html" %}
{% block title %}{{ translate("deletion.title") }}{% endblock %}
{% block introduction %}{{ translate("deletion.warning") }}{% endblock %}
{% block content %}
<form class="card" method="post" action="/app/delete-account/confirm">
  <p>{{ translate("deletion.code_sent", email=email) }}</p>
  <input name="email" type="hidden" value="{{ email }}">
  <label for="code">{{ translate("deletion.code") }}</label>
  <input id="code" name="code" dir="ltr" inputmode="numeric" autocomplete="one-time-code" required>
  {% if error_key %}<p class="error" role="alert">{{ translate(error_key) }}</p>{% endif %}
  <button class="danger">{{ translate("deletion.confirm") }}</button>
  <p class="help">{{ translate("deletion.help", contact_email=contact_email) }}</p>
</form>
{% endblock %}
