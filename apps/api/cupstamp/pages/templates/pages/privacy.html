{% extends "pages/base.html" %}

{% block title %}Privacy{% endblock %}

{% block content %}
<h1>Privacy</h1>
<p class="summary">
  Cupstamp keeps what you put on your map and in your passport. It shows no ads, has no trackers,
  and sells nothing about you.
</p>

<section>
  <h2>What we keep, and why</h2>
  <ul>
    <li><strong>Your e-mail address</strong>, to send you sign-in codes.</li>
    <li><strong>Your name and handle</strong>, so that other members can find you.</li>
    <li>
      <strong>Your cafés and visits</strong>, with their scores, notes and photos, and the lists you
      import, to build your map and passport.
    </li>
    <li>
      <strong>Your follows, blocks, likes, comments and reports</strong>, to run the feed and keep
      it safe.
    </li>
  </ul>
</section>

<section>
  <h2>What we don’t keep</h2>
  <ul>
    <li>
      <strong>Where you are.</strong> If you allow location, your position is sent to find cafés
      nearby. We never store or log it. A café that you add keeps the pin you chose.
    </li>
    <li>
      <strong>Hidden details in photos.</strong> The place, time and camera details are removed
      before a photo is stored.
    </li>
    <li>
      <strong>Your IP address.</strong> To limit sign-in attempts we keep a scrambled form of it for
      up to two hours. Our request logs leave it out.
    </li>
  </ul>
</section>

<section>
  <h2>Who sees what</h2>
  <ul>
    <li>You choose who sees each visit: all members, your followers, or only you.</li>
    <li>Other members see the day of a visit, never the time.</li>
    <li>Only public visits count towards a café’s scores.</li>
    <li>Your e-mail address, saved cafés and private café notes are shown to no other member.</li>
    <li>Moderators see what has been reported to them.</li>
  </ul>
</section>

<section>
  <h2>Who else is involved</h2>
  <p>
    Our hosting and e-mail providers handle data only to run Cupstamp. Maps are drawn by Apple Maps
    on iPhone and Google Maps on Android, which learn the area you are looking at. Everything
    between the app and our server is encrypted.
  </p>
</section>

<section>
  <h2>Your choices</h2>
  <p>
    We keep your data until you delete it. In Settings you can edit your profile, export everything
    you have stored, or <a href="/delete-account">delete your account</a>.
  </p>
  <p>
    {{ operator_name }} is responsible for your data. For any question or request, write to
    <a href="mailto:{{ support_email }}">{{ support_email }}</a>. You can also complain to your data
    protection authority.
  </p>
</section>
{% endblock %}
