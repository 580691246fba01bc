<!doctype html>
<html lang="en-GB">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#5B3FD1">
    <meta name="format-detection" content="telephone=no">
    <meta name="description" content="Every brave bite earns a surprise.">
    <title>{% block title %}{% endblock %} · Nibblecrate</title>
    <link rel="icon" href="../static/crate.png">
    <link rel="stylesheet" href="../static/page.css">
</head>
<body>
    <header>
        <p class="wordmark">Nibblecrate</p>
        <img class="mascot" src="../static/crate.svg" alt="A smiling wooden crate" width="144" height="150">
    </header>
    <main>
        <h1>{{ self.title() }}</h1>
        <p>{% block introduction %}{% endblock %}</p>
        {% block action %}{% endblock %}
    </main>
    <footer>
        {% if settings.app_store_url or settings.play_store_url %}
        <p>No app on this phone yet?</p>
        <nav aria-label="Get the app">
            {% if settings.app_store_url %}<a href="{{ settings.app_store_url }}">App Store</a>{% endif %}
            {% if settings.play_store_url %}<a href="{{ settings.play_store_url }}">Google Play</a>{% endif %}
        </nav>
        {% else %}
        <p>Every brave bite earns a surprise.</p>
        {% endif %}
    </footer>
</body>
</html>
