{% extends "pages/base.html" %}
{% block title %}{{ translate("deletion.title") }}{% endblock %}
{% block introduction %}{{ translate("deletion.warning") }}{% endblock %}
{% block content %}
<form class="card" method="post" action="/app/delete-account">
  <label for="email">{{ translate("deletion.email") }}</label>
  <input id="email" name="email" type="email" dir="ltr" autocomplete="email" required value="{{ email }}">
  {% if error_key %}<p class="error" role="alert">{{ translate(error_key) }}</p>{% endif %}
  <button>{{ translate("deletion.send_code") }}</button>
  <p class="help">{{ translate("deletion.help", contact_email=contact_email) }}</p>
</form>
{% endblock %}
