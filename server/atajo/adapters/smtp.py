import smtplib
import ssl
from email.message import EmailMessage
from typing import Protocol

from atajo.core.settings import Settings
from atajo.core.settings.accounts import SmtpSettings

SMTP_TIMEOUT_SECONDS = 15
# RFC 3463 and 7505 statuses of an invalid recipient. Any other may be a configuration error.
BAD_RECIPIENT_STATUSES = (b"5.1.1", b"5.1.2", b"5.1.3", b"5.1.6", b"5.1.10")


class RecipientRejectedError(Exception):
    """The mail server refused the recipient permanently, so a retry cannot succeed."""


class Mailer(Protocol):
    sender: str

    def send(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings, ssl_context: ssl.SSLContext) -> None:
        self.settings = settings
        self.sender = settings.sender
        self.ssl_context = ssl_context

    def send(self, message: EmailMessage) -> None:
        with self.connect() as connection:
            if self.settings.security == "starttls":
                connection.starttls(context=self.ssl_context)
            if self.settings.username:
                connection.login(self.settings.username, self.settings.password.get_secret_value())
            try:
                connection.send_message(message)
            except smtplib.SMTPRecipientsRefused as error:
                status_code, reply = next(iter(error.recipients.values()))
                if reply.startswith(BAD_RECIPIENT_STATUSES):
                    raise RecipientRejectedError from None
                raise smtplib.SMTPException(f"RCPT failed with status {status_code}.") from None

    def connect(self) -> smtplib.SMTP:
        host, port = self.settings.host, self.settings.port
        if self.settings.security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self.ssl_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def create_mailer(settings: Settings) -> Mailer | None:
    # smtplib verifies no certificate unless it is given a context.
    return SmtpMailer(settings.smtp, ssl.create_default_context()) if settings.smtp else None
