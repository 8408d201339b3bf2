import smtplib
import ssl
from email.message import EmailMessage
from ipaddress import ip_address
from threading import Thread

import pytest
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from atajo.adapters.smtp import RecipientRejectedError, create_mailer
from dev.fakes.certificates import create_certificate, encode_private_key
from dev.settings import create_dev_settings
from tests.adapters.smtp_server import SmtpServer
from tests.factories import SHORT_BASE_URL


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for 127.0.0.1, with its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    names = x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))])
    path = tmp_path / "smtp.pem"
    path.write_bytes(
        create_certificate("smtp", key, extensions=[names]).public_bytes(Encoding.PEM)
        + encode_private_key(key).encode()
    )
    return path


@pytest.fixture
def server(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    ssl_context.load_cert_chain(certificate_path)
    with SmtpServer(ssl_context) as server:
        Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.shutdown()


def send_message(server, **overrides):
    smtp = {
        "host": "127.0.0.1",
        "port": server.server_address[1],
        "sender": "Atajo <hello@atajo.example>",
        "username": "atajo",
        "password": "smtp-password",
        **overrides,
    }
    mailer = create_mailer(create_dev_settings("postgresql:///unused", SHORT_BASE_URL, smtp=smtp))
    message = EmailMessage()
    message["From"] = mailer.sender
    message["To"] = "ana@example.com"
    message["Subject"] = "Contraseña"
    mailer.send(message)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_message_is_delivered(server, security):
    server.security = security

    send_message(server, security=security)

    assert [message["Subject"] for message in server.messages] == ["Contraseña"]


def test_credentials_and_message_follow_starttls(server):
    send_message(server)

    assert server.plaintext_verbs == ["EHLO", "STARTTLS"]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_untrusted_certificate_is_refused(server, monkeypatch, security):
    server.security = security
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError, match=r"self.signed"):
        send_message(server, security=security)


def test_certificate_of_another_host_is_refused(server):
    with pytest.raises(ssl.SSLCertVerificationError, match="mismatch"):
        send_message(server, host="localhost")


def test_server_without_starttls_is_refused(server):
    server.security = None

    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_message(server)


def test_wrong_password_raises(server):
    with pytest.raises(smtplib.SMTPAuthenticationError):
        send_message(server, password="wrong")


def test_unknown_recipient_is_a_permanent_failure(server):
    server.recipient_reply = "550 5.1.1 No such user"

    with pytest.raises(RecipientRejectedError):
        send_message(server)


@pytest.mark.parametrize(
    "reply", ["450 4.2.0 Greylisted", "554 5.7.1 Relay denied", "550 5.1.8 Bad sender domain"]
)
def test_other_refusal_of_the_recipient_can_be_retried(server, reply):
    server.recipient_reply = reply

    with pytest.raises(smtplib.SMTPException, match=f"status {reply[:3]}"):
        send_message(server)
