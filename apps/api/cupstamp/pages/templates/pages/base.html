<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Cupstamp</title>
    <style>
      {% include "pages/style.css" %}
    </style>
  </head>
  <body>
    <header>
      {% include "pages/stamp.svg" %}
      <span class="wordmark">Cupstamp</span>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav>
        <a href="/privacy">Privacy</a>
        <a href="/delete-account">Delete your account</a>
        <a href="mailto:{{ support_email }}">Contact</a>
      </nav>
      <p>Cupstamp is run by {{ operator_name }}</p>
    </footer>
  </body>
</html>
