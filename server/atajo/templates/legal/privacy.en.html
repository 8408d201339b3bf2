{% extends "pages/base.html" %}
{% block title %}Privacy Policy{% endblock %}
{% block introduction %}What Atajo collects, why, and how to have it erased.{% endblock %}
{% block content %}
<article class="card">
  <h2>Your account</h2>
  <p>We store your e-mail address, username, language, a hash of your password, the time each
    device signed in and, if you sign in with Apple or Google, your identifier there and Apple’s
    revocation token.</p>
  <p>We store your links with their titles, tags and thumbnails, your domains, the users you
    block, your reports, your support and business messages, and the store’s token for a
    purchase. For an invoice in Ecuador we store your tax ID, legal name and address. A public
    post shows your username and the link to everyone.</p>
  <h2>People who open a short link</h2>
  <p>We store the time, the country, region and city estimated from the IP address, the
    referring website’s host, the device type, whether a QR code was scanned, and a device
    identifier. That identifier is a keyed hash of the link, IP address, browser and language;
    it differs for each link and serves only to avoid counting a click twice. The link’s owner
    sees totals only.</p>
  <p>We do not store or log IP addresses, and we set no cookies. To limit abuse of sign-in and
    forms, we keep a keyed hash of the IP address for about two hours at most. <a
    href="https://db-ip.com">IP Geolocation by DB-IP</a>.</p>
  <h2>Your phone</h2>
  <p>The app never asks for your location. Camera images and the logo you put in a QR code stay
    on the phone. With “Shorten from clipboard” on, a web address on your clipboard is sent to
    us; other clipboard content is not.</p>
  <h2>Who else receives data</h2>
  <p>Google Firebase Crashlytics receives crash and error reports with your phone’s model,
    system version and an installation identifier, without links or e-mail addresses. Unless you
    remove ads, Google AdMob shows non-personalized ads and receives your IP address, device
    identifiers and ad interactions. Apple and Google process purchases. Our mail provider
    delivers our messages. Ecuador’s tax authority (SRI) receives invoices. Our server, not your
    phone, visits your destinations to read their title and image and to check that they work.
    We do not sell data.</p>
  <h2>Deletion</h2>
  <p>Delete your account in Settings or on <a href="/app/delete-account">this page</a>. Your
    links stop at once, and we erase your data after 14 days. We keep only each link’s domain
    and name, without an owner, so that nobody else can take it over, and issued tax invoices,
    as the law requires. A link that you delete stays in our records until your account is
    erased.</p>
  <h2>Contact</h2>
  <p>You can export your links in Settings. For access, correction or any question, write to
    <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</article>
{% endblock %}
