{% extends "layout.html" %}
{% from "components.html" import button, code_box, paragraph %}
{% block preview %}Your link is inside, and there’s no password to remember. Open this email on your phone, tap the button and you’re in.{% endblock %}
{% block title %}Let’s get you in{% endblock %}
{% block content %}
{% call paragraph() %}Tap the button on your phone. There’s no password to remember.{% endcall %}
{{ button(link_url, "Sign in to Nibblecrate") }}
{% call paragraph(14) %}Or type this code into the app:{% endcall %}
{{ code_box(code) }}
{% call paragraph(14) %}It works once, for the next {{ lifetime_minutes }} minutes.{% endcall %}
{% endblock %}
{% block footnote %}Didn’t ask to sign in? You can ignore this email. Please don’t pass the link or code to anyone.{% endblock %}
