from unittest.mock import patch

import pytest
from sqlmodel import select

from atajo.adapters.smtp import RecipientRejectedError
from atajo.core.clock import get_current_time
from atajo.features.mail.jobs import RETRY_POLICY, send_pending_mail
from atajo.features.mail.outbox import enqueue_member_mail
from atajo.models.mail import OutgoingMail
from tests.factories import save_row


@pytest.fixture
def mailer(adapters):
    return adapters.mailer


def queue_mail(session, **columns):
    defaults = {"recipient": "ana@example.com", "subject": "Hello", "text_body": "Body"}
    return save_row(session, OutgoingMail(**defaults | columns))


def fail_sending(mailer, error):
    return patch.object(mailer, "send", side_effect=error)


def test_job_sends_each_mail_once(context, session, mailer, time_machine):
    queue_mail(session)
    send_pending_mail(context)

    time_machine.move_to(get_current_time() + RETRY_POLICY.max_delay)
    send_pending_mail(context)

    assert [message["To"] for message in mailer.messages] == ["ana@example.com"]


def test_mail_is_sent_after_an_outage(context, session, mailer, time_machine):
    queue_mail(session)
    with fail_sending(mailer, ConnectionRefusedError):
        send_pending_mail(context)

    time_machine.move_to(get_current_time() + RETRY_POLICY.max_delay)
    send_pending_mail(context)

    assert len(mailer.messages) == 1


def test_retry_keeps_the_message_id(context, session, mailer, time_machine):
    queue_mail(session)
    with fail_sending(mailer, TimeoutError) as send:
        send_pending_mail(context)

    time_machine.move_to(get_current_time() + RETRY_POLICY.max_delay)
    send_pending_mail(context)

    assert mailer.messages[0]["Message-ID"] == send.call_args.args[0]["Message-ID"]


def test_mail_to_a_nonexistent_recipient_is_dropped(context, session, mailer):
    queue_mail(session)

    with fail_sending(mailer, RecipientRejectedError):
        send_pending_mail(context)

    assert session.exec(select(OutgoingMail)).all() == []


def test_message_has_the_reply_to_header(context, session, mailer):
    queue_mail(session, reply_to="bob@example.com")

    send_pending_mail(context)

    assert mailer.messages[0]["Reply-To"] == "bob@example.com"


def test_line_break_in_a_subject_adds_no_header(context, session, mailer):
    queue_mail(session, subject="Hello\r\nBcc: bob@example.com")

    send_pending_mail(context)

    assert mailer.messages[0]["Subject"] == "Hello Bcc: bob@example.com"


def test_message_is_seven_bit_on_the_wire(context, session, mailer):
    queue_mail(session, subject="رمز عبور", text_body="비밀번호")

    send_pending_mail(context)

    assert mailer.messages[0].as_bytes().isascii()


def test_attachment_keeps_its_name_type_and_bytes(context, session, mailer, member):
    attachments = {"factura.pdf": b"%PDF\x00\xff"}
    enqueue_member_mail(session, member, "invoice", {"number": "1"}, attachments=attachments)
    session.commit()

    send_pending_mail(context)

    [part] = mailer.messages[0].iter_attachments()
    assert (part.get_filename(), part.get_content_type(), part.get_content()) == (
        "factura.pdf",
        "application/pdf",
        b"%PDF\x00\xff",
    )
