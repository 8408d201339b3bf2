{% extends "pages/base.html" %}
{% block title %}{{ translate("footer.report") }}{% endblock %}
{% block introduction %}{{ translate("report.introduction") }}{% endblock %}
{% block content %}
<form class="card" method="post" action="/app/report">
  <label for="url">{{ translate("report.url") }}</label>
  <input id="url" name="url" dir="ltr" inputmode="url" autocapitalize="none" required value="{{ url }}">
  {% if error_key %}<p class="error" role="alert">{{ translate(error_key) }}</p>{% endif %}
  <label for="reason">{{ translate("report.reason") }}</label>
  <select id="reason" name="reason">
    {% for option in reasons %}
    <option value="{{ option }}" {{ "selected" if option == reason else "" }}>{{ translate("report.reason." ~ option) }}</option>
    {% endfor %}
  </select>
  <label for="comment">{{ translate("report.comment") }}</label>
  <textarea id="comment" name="comment" rows="4" maxlength="{{ max_comment_length }}">{{ comment }}</textarea>
  <button>{{ translate("report.submit") }}</button>
</form>
{% endblock %}
