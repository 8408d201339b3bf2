{% extends "pages/base.html" %}
{% from "pages/icons.html" import notice_icons %}
{% block icon %}
{% if name in notice_icons %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">{{ notice_icons[name] | safe }}</svg>
{% endif %}
{% endblock %}
{% block title %}{{ title }}{% endblock %}
{% block introduction %}{{ body }}{% endblock %}
