{% extends "layout.html" %}
{% block action %}
<a class="button" href="{{ app_url }}">Open Nibblecrate</a>
<p class="instructions">{% block instructions %}{% endblock %}</p>
<p class="code" translate="no">{% for group in code | batch(4) %}<span>{{ group | join }}</span>{% endfor %}</p>
{% endblock %}
