{% extends "code_layout.html" %}
{% block title %}You’re invited{% endblock %}
{% block introduction %}A family would love your help cheering on their food explorer.{% endblock %}
{% block instructions %}Or tap “I have an invitation” in the app and type this code.{% endblock %}
