{% extends "pages/base.html" %}
{% from "pages/fields.html" import render_input with context %}
{% block title %}{{ translate("footer.report") }}{% endblock %}
{% block introduction %}{{ translate("report.introduction") }}{% endblock %}
{% block content %}
<form class="card" method="post" action="/app/report">
  {{ render_input("url", translate("report.url"), inputmode="url", autocapitalize="none", value=url) }}
  <fieldset>
    <legend>{{ translate("report.reason") }}</legend>
    {% for option in reasons %}
    <label>
      <input type="radio" name="reason" value="{{ option }}" {{ "checked" if option == reason else "" }}>
      {{ translate("report.reason." ~ option) }}
    </label>
    {% endfor %}
  </fieldset>
  <label for="comment">{{ translate("report.comment") }}</label>
  <textarea id="comment" name="comment" rows="4" maxlength="{{ max_comment_length }}">{{ comment }}</textarea>
  <button>{{ translate("report.submit") }}</button>
</form>
{% endblock %}
