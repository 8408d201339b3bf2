import pytest
from sqlmodel import select

from atajo.features.business.service import REQUEST_LIMIT, mark_contacted
from atajo.models.business import BusinessRequest
from atajo.models.mail import OutgoingMail
from tests.factories import create_user, save_row
from tests.features.business.factories import create_business_request

PATH = "/api/business-requests"
FORM = {"country": "DE", "message": "We need five domains."}
ECUADOR_FORM = FORM | {
    "country": "EC",
    "taxId": "171003406-5",
    "legalName": " Café\nAndino ",
    "address": "Calle Bolívar 12, Loja",
}


def test_create_request_starts_as_new(member_client):
    response = member_client.post(PATH, json=FORM)

    assert response.status_code == 201
    assert response.json().items() >= (FORM | {"status": "new", "invoiceNumber": None}).items()


def test_create_request_mails_team_with_reply_address(member_client, session, settings, member):
    member_client.post(PATH, json=FORM)

    mail = session.exec(select(OutgoingMail)).one()
    assert (mail.recipient, mail.reply_to) == (settings.support_email, member.email)
    assert FORM["message"] in mail.text_body


def test_create_request_normalizes_ecuador_invoice_details(member_client, session):
    member_client.post(PATH, json=ECUADOR_FORM)

    request = session.exec(select(BusinessRequest)).one()
    assert (request.tax_id, request.legal_name) == ("1710034065", "Café Andino")


def test_create_request_ignores_tax_id_outside_ecuador(member_client):
    response = member_client.post(PATH, json=ECUADOR_FORM | {"country": "PE"})

    assert response.json()["taxId"] is None


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("taxId", "1710034066", "tax_id_invalid"),
        ("taxId", "", "tax_id_invalid"),
        ("legalName", " \n", "field_required"),
        ("address", "", "field_required"),
        ("address", "a" * 301, "invalid_request"),
        ("message", "  ", "invalid_request"),
        ("country", "ZZ", "invalid_request"),
        ("country", "QQ", "invalid_request"),
        ("country", "Ecuador", "invalid_request"),
    ],
)
def test_create_request_names_invalid_field(member_client, field, value, expected_code):
    response = member_client.post(PATH, json=ECUADOR_FORM | {field: value})

    error = response.json()
    assert response.status_code == 422
    assert (error["code"], error["details"]["field"]) == (expected_code, field)


def test_create_request_requires_address_for_reply(member_client, session, member):
    member.email = None
    save_row(session, member)

    assert member_client.post(PATH, json=FORM).json()["code"] == "email_required"


@pytest.mark.usefixtures("frozen_clock")
def test_create_request_is_rate_limited(member_client):
    for _ in range(REQUEST_LIMIT.max_count):
        member_client.post(PATH, json=FORM)

    assert member_client.post(PATH, json=FORM).status_code == 429


def test_list_requests_returns_own_requests_newest_first(member_client, session, member):
    older = create_business_request(session, member)
    create_business_request(session, create_user(session))
    newer = create_business_request(session, member)

    items = member_client.get(PATH).json()["items"]

    assert [item["id"] for item in items] == [newer.id, older.id]


def test_list_requests_returns_invoice_details(member_client, session, member):
    request = create_business_request(session, member)

    [item] = member_client.get(PATH).json()["items"]

    assert (item["legalName"], item["address"]) == (request.legal_name, request.address)


@pytest.mark.parametrize(
    ("status", "expected_status"), [("new", "contacted"), ("invoiced", "invoiced")]
)
def test_mark_contacted_only_advances_status(
    member_client, session, member, status, expected_status
):
    request = create_business_request(session, member, status=status)

    mark_contacted(session, request.id)

    assert member_client.get(PATH).json()["items"][0]["status"] == expected_status
