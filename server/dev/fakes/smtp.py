from email.message import EmailMessage


def get_text_body(message: EmailMessage) -> str:
    body = message.get_body(["plain"])
    return str(body.get_content()) if body else ""


class PrintingMailer:
    sender = "Atajo <hello@atajo.example>"

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    def send(self, message: EmailMessage) -> None:
        self.messages.append(message)
        print(
            f"\nMail to {message['To']}: {message['Subject']}\n{get_text_body(message)}", flush=True
        )
