{% extends "layout.html" %}
{% from "components.html" import code_box, paragraph %}
{% block preview %}This one is for the grown-ups. Open this email away from little eyes, and you’ll be able to choose a new PIN in no time.{% endblock %}
{% block title %}Forgotten your PIN?{% endblock %}
{% block content %}
{% call paragraph() %}It happens to us all. Type this code into the app, then choose a new PIN.{% endcall %}
{{ code_box(code) }}
{% call paragraph(14) %}It works once, for the next {{ lifetime_minutes }} minutes.{% endcall %}
{% endblock %}
{% block footnote %}Didn’t ask for this? A curious explorer may have tapped “Forgot PIN”. Your PIN hasn’t changed.{% endblock %}
