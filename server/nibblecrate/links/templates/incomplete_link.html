{% extends "layout.html" %}
{% block title %}This link is missing a bite{% endblock %}
{% block introduction %}Part of it got lost on the way. Go back to your message and tap the whole link, or type its code into the app.{% endblock %}
