{% extends "pages/base.html" %}
{% from "pages/fields.html" import render_input with context %}
{% block title %}{{ translate("deletion.title") }}{% endblock %}
{% block introduction %}{{ translate("deletion.warning") }}{% endblock %}
{% block content %}
<form class="card" method="post" action="/app/delete-account">
  {{ render_input("email", translate("deletion.email"), type="email", autocomplete="email", value=email) }}
  <button>{{ translate("deletion.send_code") }}</button>
  <p class="help">{{ translate("deletion.help", contact_email=contact_email) }}</p>
</form>
{% endblock %}
