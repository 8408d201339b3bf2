{% extends "pages/base.html" %}
{% from "pages/fields.html" import render_input with context %}
{% block title %}{{ translate("deletion.title") }}{% endblock %}
{% block introduction %}{{ translate("deletion.warning") }}{% endblock %}
{% block content %}
<form class="card" method="post" action="/app/delete-account/confirm">
  <p>{{ translate("deletion.code_sent", email=email) }}</p>
  <input name="email" type="hidden" value="{{ email }}">
  {{ render_input("code", translate("deletion.code"), inputmode="numeric", autocomplete="one-time-code") }}
  <button class="danger">{{ translate("deletion.confirm") }}</button>
  <a class="secondary-action" href="/app/delete-account">{{ translate("deletion.start_over") }}</a>
  <p class="help">{{ translate("deletion.help", contact_email=contact_email) }}</p>
</form>
{% endblock %}
