{% extends "pages/base.html" %}
{% block title %}Terms{% endblock %}
{% block introduction %}The rules for using Atajo.{% endblock %}
{% block content %}
<article class="card">
  <h2>Your links</h2>
  <p>You are responsible for where your links lead. A link’s name is never given to anyone else,
    even after you delete the link or your account. You may create up to 100 links a day.</p>
  <h2>What is not allowed</h2>
  <p>We do not tolerate phishing, malware, spam, harassment, hateful or sexual content in public
    posts, or anything illegal. We may disable a link, block a destination or suspend an account
    that breaks these rules. Anyone can <a href="/app/report">report a link</a>, and a person
    reviews each report.</p>
  <h2>Public posts</h2>
  <p>By publishing a link, you allow us to show it, with its title, its image and your username,
    to everyone until you make it private.</p>
  <h2>Domains and purchases</h2>
  <p>Add only domains that you control. “Remove ads” is a one-time purchase, billed and refunded
    by Apple or Google under their terms.</p>
  <h2>The service</h2>
  <p>We work to keep every link available, but cannot promise uninterrupted service. Locations
    in statistics are estimates. Nothing here limits the rights that consumer law gives you.</p>
  <h2>Contact</h2>
  <p>Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</article>
{% endblock %}
