{% extends "pages/base.html" %}
{% block title %}Política de privacidad{% endblock %}
{% block introduction %}Qué recoge Atajo, para qué y cómo borrarlo.{% endblock %}
{% block content %}
<article class="card">
  <h2>Tu cuenta</h2>
  <p>Guardamos tu correo, tu nombre de usuario, tu idioma, un hash de tu contraseña, la hora en
    que cada dispositivo inició sesión y, si entras con Apple o Google, tu identificador allí y
    el token de revocación de Apple.</p>
  <p>Guardamos tus enlaces con sus títulos, etiquetas y miniaturas, tus dominios, los usuarios
    que bloqueas, tus denuncias, tus mensajes de soporte y de empresa, y el token de la tienda
    si compras. Para facturar en Ecuador guardamos tu cédula o RUC, tu razón social y tu
    dirección. Una publicación muestra a todos tu nombre de usuario y el enlace.</p>
  <h2>Quienes abren un enlace corto</h2>
  <p>Guardamos la hora; el país, la región y la ciudad estimados a partir de la dirección IP; el
    sitio de procedencia; el tipo de dispositivo; si se escaneó un código QR, y un identificador
    del dispositivo. Ese identificador es un hash con clave del enlace, la IP, el navegador y el
    idioma; cambia con cada enlace y solo sirve para no contar un clic dos veces. El dueño del
    enlace solo ve totales.</p>
  <p>No guardamos ni registramos direcciones IP y no usamos cookies. Para limitar abusos en el
    inicio de sesión y los formularios, conservamos un hash con clave de la IP durante unas dos
    horas como máximo. <a href="https://db-ip.com">IP Geolocation by DB-IP</a>.</p>
  <h2>Tu teléfono</h2>
  <p>La app nunca pide tu ubicación. Las imágenes de la cámara y el logo de tu código QR no
    salen del teléfono. Con «Acortar desde el portapapeles» activado, recibimos la dirección web
    que hayas copiado; ningún otro contenido del portapapeles.</p>
  <h2>Quién más recibe datos</h2>
  <p>Google Firebase Crashlytics recibe informes de errores con el modelo del teléfono, la
    versión del sistema y un identificador de instalación, sin enlaces ni correos. Salvo que
    quites los anuncios, Google AdMob muestra anuncios no personalizados y recibe tu IP,
    identificadores del dispositivo e interacciones con los anuncios. Apple y Google procesan
    las compras. Nuestro proveedor de correo entrega nuestros mensajes. El SRI de Ecuador recibe
    las facturas. Nuestro servidor, no tu teléfono, visita tus destinos para leer su título e
    imagen y comprobar que funcionan. No vendemos datos.</p>
  <h2>Eliminación</h2>
  <p>Elimina tu cuenta en Ajustes o en <a href="/app/delete-account">esta página</a>. Tus
    enlaces dejan de funcionar al instante y borramos tus datos a los 14 días. Solo conservamos
    el dominio y el nombre de cada enlace, sin dueño, para que nadie más pueda usarlo, y las
    facturas emitidas, como exige la ley. Un enlace que eliminas permanece en nuestros registros
    hasta que se borra tu cuenta.</p>
  <h2>Contacto</h2>
  <p>Puedes exportar tus enlaces en Ajustes. Para acceder a tus datos, corregirlos o preguntar,
    escribe a <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</article>
{% endblock %}
