"""A loopback SMTP server with STARTTLS, implicit TLS and AUTH PLAIN."""

import base64
import socketserver
import ssl
from contextlib import suppress
from email import message_from_bytes, policy

CREDENTIALS = b"\0atajo\0smtp-password"


class SmtpServer(socketserver.TCPServer):
    def __init__(self, ssl_context):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.ssl_context = ssl_context
        self.security = "starttls"
        self.recipient_reply = "250 2.1.5 OK"
        self.plaintext_verbs = []
        self.messages = []


class SmtpHandler(socketserver.BaseRequestHandler):
    def handle(self):
        self.stream = self.request.makefile("rb")
        # A client that distrusts the certificate aborts the handshake.
        with suppress(ssl.SSLError, ConnectionError):
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 loopback")
            while line := self.stream.readline():
                self.handle_command(*line.decode().split())
        self.stream.close()
        self.request.close()

    def handle_command(self, verb, *arguments):
        verb = verb.upper()
        if not isinstance(self.request, ssl.SSLSocket):
            self.server.plaintext_verbs.append(verb)
        match verb:
            case "EHLO":
                starttls = "250-STARTTLS\r\n" if self.server.security == "starttls" else ""
                self.send_reply(f"250-loopback\r\n{starttls}250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 Ready")
                self.start_tls()
            case "AUTH":
                is_valid = base64.b64decode(arguments[1]) == CREDENTIALS
                self.send_reply("235 OK" if is_valid else "535 5.7.8 Bad credentials")
            case "RCPT":
                self.send_reply(self.server.recipient_reply)
            case "DATA":
                self.send_reply("354 Continue")
                content = b"".join(iter(self.stream.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.SMTP))
                self.send_reply("250 Queued")
            case "QUIT":
                self.send_reply("221 Bye")
            case _:
                self.send_reply("250 OK")

    def start_tls(self):
        self.stream.close()
        self.request = self.server.ssl_context.wrap_socket(self.request, server_side=True)
        self.stream = self.request.makefile("rb")

    def send_reply(self, text):
        self.request.sendall(f"{text}\r\n".encode())
