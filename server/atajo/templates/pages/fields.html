{# Import `with context`, for `translate` and the form's `error_key`. #}
{% macro render_input(name, label) %}
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" dir="ltr" required{{ kwargs | xmlattr }}
  {%- if error_key %} aria-invalid="true" aria-describedby="error" autofocus{% endif %}>
{% if error_key %}<p id="error" class="error" role="alert">{{ translate(error_key) }}</p>{% endif %}
{% endmacro %}
