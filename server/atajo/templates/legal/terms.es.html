{% extends "pages/base.html" %}
{% block title %}Términos{% endblock %}
{% block introduction %}Las reglas para usar Atajo.{% endblock %}
{% block content %}
<article class="card">
  <h2>Tus enlaces</h2>
  <p>Eres responsable del destino de tus enlaces. El nombre de un enlace nunca pasa a otra
    persona, ni siquiera si eliminas el enlace o tu cuenta. Puedes crear hasta 100 enlaces al
    día.</p>
  <h2>Qué no se permite</h2>
  <p>No toleramos phishing, malware, spam, acoso, contenido de odio o sexual en las
    publicaciones, ni nada ilegal. Podemos desactivar un enlace, bloquear un destino o suspender
    una cuenta que incumpla estas reglas. Cualquiera puede <a href="/app/report">denunciar un
    enlace</a>, y una persona revisa cada denuncia.</p>
  <h2>Publicaciones</h2>
  <p>Al publicar un enlace nos permites mostrarlo a todos, con su título, su imagen y tu nombre
    de usuario, hasta que lo hagas privado.</p>
  <h2>Dominios y compras</h2>
  <p>Añade solo dominios que controles. «Quitar anuncios» es una compra única que Apple o Google
    cobran y reembolsan según sus términos.</p>
  <h2>El servicio</h2>
  <p>Trabajamos para que cada enlace esté siempre disponible, pero no podemos garantizar un
    servicio ininterrumpido. Las ubicaciones de las estadísticas son estimaciones. Nada de esto
    limita tus derechos como consumidor.</p>
  <h2>Contacto</h2>
  <p>Escribe a <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</article>
{% endblock %}
