{% extends "pages/base.html" %}
{% block title %}{{ title }}{% endblock %}
{% block introduction %}{{ body }}{% endblock %}
