import base64
import logging
import mimetypes
from datetime import timedelta
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import parseaddr
from functools import partial

from sqlmodel import col, delete

from atajo.adapters.smtp import Mailer, RecipientRejectedError
from atajo.context import AppContext
from atajo.core.text import collapse_whitespace
from atajo.jobs import Job, RetryPolicy, process_due_rows
from atajo.models.mail import OutgoingMail

logger = logging.getLogger(__name__)

RETRY_POLICY = RetryPolicy(lease=timedelta(minutes=2), max_delay=timedelta(minutes=30))
# Not every mail server accepts 8-bit bodies.
MESSAGE_POLICY = SMTP.clone(cte_type="7bit")


def send_pending_mail(context: AppContext) -> None:
    if mailer := context.adapters.mailer:
        process_due_rows(context, OutgoingMail, partial(send_mail, mailer), RETRY_POLICY)


def send_mail(mailer: Mailer, context: AppContext, mail: OutgoingMail) -> None:
    try:
        mailer.send(build_message(mailer.sender, mail))
    except RecipientRejectedError:
        logger.warning("Mail %d was dropped: its recipient does not exist.", mail.id)
    with context.open_session() as session:
        session.exec(delete(OutgoingMail).where(col(OutgoingMail.id) == mail.id))
        session.commit()


def build_message(sender: str, mail: OutgoingMail) -> EmailMessage:
    message = EmailMessage(MESSAGE_POLICY)
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = collapse_whitespace(mail.subject)
    message["Date"] = mail.created_at
    # A retry keeps its Message-ID, so that mail clients hide a duplicate.
    sender_domain = parseaddr(sender)[1].rpartition("@")[2]
    message["Message-ID"] = f"<{mail.id}.{mail.created_at:%Y%m%d%H%M%S%f}@{sender_domain}>"
    if mail.reply_to:
        message["Reply-To"] = mail.reply_to
    message.set_content(mail.text_body)
    if mail.html_body:
        message.add_alternative(mail.html_body, subtype="html")
    for file_name, content in mail.attachments.items():
        media_type = mimetypes.guess_type(file_name)[0] or "application/octet-stream"
        maintype, subtype = media_type.split("/")
        message.add_attachment(
            base64.b64decode(content), maintype=maintype, subtype=subtype, filename=file_name
        )
    return message


JOBS = [Job(send_pending_mail, timedelta(seconds=1))]
