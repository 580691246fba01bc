{% extends "code_layout.html" %}
{% block title %}A badge for you{% endblock %}
{% block introduction %}A family made their own badge. Take a look and add it to your catalogue.{% endblock %}
{% block instructions %}Or redeem it from the app’s Badges tab with this code.{% endblock %}
