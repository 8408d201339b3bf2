import pytest
from sqlmodel import select

from atajo.features.support.service import TICKET_LIMIT
from atajo.models.support import SupportTicket
from tests.accounts import get_error, list_queued_mail


def send_message(client, message="My QR code is blurry."):
    return client.post("/api/support", json={"message": message})


def test_message_is_stored_as_an_open_ticket(member_client, session, member):
    send_message(member_client, "  My QR code is blurry.\n")

    ticket = session.exec(select(SupportTicket)).one()
    assert (ticket.user_id, ticket.message, ticket.status) == (
        member.id,
        "My QR code is blurry.",
        "open",
    )


def test_message_is_mailed_to_the_team_with_reply_to(member_client, session, settings, member):
    send_message(member_client)

    [mail] = list_queued_mail(session, settings.support_email)
    assert (mail.reply_to, mail.text_body.splitlines()[-1]) == (
        member.email,
        "My QR code is blurry.",
    )


@pytest.mark.parametrize("message", ["", " \n", "a\x00b", pytest.param("x" * 5001, id="oversized")])
def test_invalid_message_is_rejected(member_client, message):
    assert get_error(send_message(member_client, message)) == (422, "invalid_request")


@pytest.mark.usefixtures("frozen_clock")
def test_messages_are_rate_limited(member_client):
    for _ in range(TICKET_LIMIT.max_count):
        send_message(member_client)

    assert get_error(send_message(member_client)) == (429, "rate_limited")
