{% extends "code_layout.html" %}
{% block title %}You’re nearly in{% endblock %}
{% block introduction %}Open the app to finish signing in.{% endblock %}
{% block instructions %}Signing in on another device? Type this code there.{% endblock %}
