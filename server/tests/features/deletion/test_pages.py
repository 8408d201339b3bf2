from dataclasses import replace

import pytest

from atajo.models.auth import Identity
from tests.accounts import get_other_code, list_queued_mail, read_mailed_code
from tests.factories import save_row


def request_code(client, email):
    return client.post("/app/delete-account", data={"email": email})


def confirm_deletion(client, email, code):
    return client.post("/app/delete-account/confirm", data={"email": email, "code": code})


@pytest.fixture
def code(client, session, member):
    request_code(client, member.email)
    return read_mailed_code(session, member.email)


def test_form_warns_about_printed_codes(client):
    assert "printed QR codes stop working" in client.get("/app/delete-account").text


def test_request_alone_deletes_nothing(session, member, code):
    session.refresh(member)

    assert member.deletion_requested_at is None


def test_code_requests_the_deletion(client, session, member, code):
    confirm_deletion(client, member.email, code)

    session.refresh(member)
    assert member.deletion_requested_at is not None


def test_result_page_says_how_to_cancel(client, member, code):
    assert "write to support@atajo.example" in confirm_deletion(client, member.email, code).text


def test_wrong_code_shows_the_code_form_again(client, member, code):
    response = confirm_deletion(client, member.email, get_other_code(code))

    assert "That code is wrong." in response.text
    assert 'name="code"' in response.text


def test_used_code_offers_a_new_one(client, member, code):
    confirm_deletion(client, member.email, code)

    assert "Send me a code" in confirm_deletion(client, member.email, code).text


def test_unknown_address_gets_the_code_form(client):
    assert 'name="code"' in request_code(client, "nobody@example.com").text


def test_unknown_address_gets_no_mail(client, session):
    request_code(client, "nobody@example.com")

    assert list_queued_mail(session, "nobody@example.com") == []


def test_unconfirmed_address_from_a_provider_gets_no_code(client, session, member):
    save_row(session, Identity(provider="google", subject="subject-1", user_id=member.id))

    request_code(client, member.email)

    assert list_queued_mail(session, member.email) == []


def test_invalid_address_stays_in_the_field_as_text(client):
    response = request_code(client, '"><b>')

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text


class TestWithoutSmtp:
    @pytest.fixture
    def adapters(self, adapters):
        return replace(adapters, mailer=None)

    def test_form_gives_the_contact_address(self, client, member):
        response = request_code(client, member.email)

        assert response.status_code == 503
        assert "Write to support@atajo.example" in response.text
