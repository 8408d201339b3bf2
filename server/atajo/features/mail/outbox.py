"""Queues mail in the caller's transaction, so that it is sent exactly if that commits."""

import base64
from collections.abc import Mapping

from sqlmodel import Session

from atajo.core.i18n import translate
from atajo.core.pages import render_template
from atajo.core.settings import Settings
from atajo.models.mail import OutgoingMail
from atajo.models.user import User


def enqueue_member_mail(
    session: Session,
    user: User,
    name: str,
    parameters: Mapping[str, object] | None = None,
    *,
    recipient: str | None = None,
    code: str | None = None,
    attachments: Mapping[str, bytes] | None = None,
) -> None:
    """Queue the catalog's `mail.<name>` in the member's language, if they have an address."""
    recipient = recipient or user.email
    if recipient is None:
        return
    subject = translate(user.locale, f"mail.{name}.subject", **parameters or {})
    body = translate(user.locale, f"mail.{name}.body", **parameters or {})
    if code:
        body += f"\n\n{translate(user.locale, 'mail.code_note')}"
    html = render_template("mail/message.html", user.locale, subject=subject, body=body, code=code)
    session.add(
        OutgoingMail(
            user_id=user.id,
            recipient=recipient,
            subject=subject,
            text_body=f"{code}\n\n{body}" if code else body,
            html_body=html,
            attachments={
                file_name: base64.b64encode(content).decode()
                for file_name, content in (attachments or {}).items()
            },
        )
    )


def enqueue_team_mail(
    session: Session, settings: Settings, subject: str, body: str, author: User | None = None
) -> None:
    """Queue plain text for SUPPORT_EMAIL, if it is set. A reply goes to `author`."""
    if settings.support_email is None:
        return
    if author:
        body = f"From {describe_author(author)}\n\n{body}"
    session.add(
        OutgoingMail(
            user_id=author.id if author else None,
            recipient=settings.support_email,
            reply_to=author.email if author else None,
            subject=subject,
            text_body=body,
        )
    )


def describe_author(author: User) -> str:
    name = author.username or author.id
    if author.email is None:
        return f"{name} (no e-mail address)"
    return f"{name} <{author.email}>" + ("" if author.email_verified_at else " (unconfirmed)")
