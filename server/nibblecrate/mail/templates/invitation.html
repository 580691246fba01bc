{% extends "layout.html" %}
{% from "components.html" import button, code_box, paragraph %}
{% block preview %}A young food explorer would love to have you on their team. Open this email on your phone to accept the invitation.{% endblock %}
{% block title %}Come and cheer <bdi>{{ child_name }}</bdi> on{% endblock %}
{% block content %}
{% call paragraph() %}<bdi>{{ inviter_name }}</bdi> has invited you to join <bdi>{{ child_name }}</bdi> on Nibblecrate, the app that rewards children for trying foods.{% endcall %}
{% call paragraph() %}{% include "invitation_role.txt" %}{% endcall %}
{{ button(link_url, "Accept the invitation") }}
{% call paragraph(14) %}Or tap “I have an invitation” in the app and type this code:{% endcall %}
{{ code_box(code) }}
{% call paragraph(14) %}It works once, for the next {{ lifetime_days }} days.{% endcall %}
{% endblock %}
{% block footnote %}Anyone with this code can join, so please keep it to yourself. Not expecting it? You can ignore this email.{% endblock %}
