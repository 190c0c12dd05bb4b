{% extends "pages/base.html" %}

{% block title %}Delete your account{% endblock %}

{% block content %}
<h1>Delete your account</h1>
<p class="summary">
  This can’t be undone. To keep your cafés, visits and photos, export them from Settings first.
</p>

<section>
  <h2>In the app</h2>
  <ol>
    <li>Open <strong>Profile</strong>, then <strong>Settings</strong>.</li>
    <li>Choose <strong>Delete account</strong>.</li>
    <li>Type your handle and confirm.</li>
  </ol>
  <p>Your account is deleted at once, and you are signed out on every phone.</p>
</section>

<section>
  <h2>Without the app</h2>
  <p>
    Write to
    <a href="mailto:{{ support_email }}?subject=Delete%20my%20account">{{ support_email }}</a>
    from the address you sign in with. We reply to check that it’s you, and delete your account
    within 30 days.
  </p>
</section>

<section>
  <h2>What is deleted</h2>
  <ul>
    <li>Your profile and e-mail address</li>
    <li>Your visits, stamps and photos</li>
    <li>Your saved cafés, notes, imports and exports</li>
    <li>Your follows, blocks, likes, comments and reports</li>
  </ul>
</section>

<section>
  <h2>What stays</h2>
  <p>
    A café that you added and other members can see stays on the map, with no link to you. Backups
    that hold your data are erased within 30 days.
  </p>
</section>
{% endblock %}
