from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime

import pytest

from atajo.core.errors import ConflictError, InvalidInputError, NotFoundError
from atajo.features.invoices.service import issue_invoice, list_invoices
from tests.features.business.factories import create_business_request
from tests.features.invoices.factories import build_issuer

THREAD_COUNT = 5


@pytest.fixture
def create_invoice(context):
    def create_invoice(request_id, issuer=None, **arguments):
        arguments = {"description": "Plan anual", "amount": "120"} | arguments
        with context.open_session() as session:
            return issue_invoice(session, issuer or build_issuer(), request_id, **arguments)

    return create_invoice


def test_concurrent_invoices_get_consecutive_numbers(create_invoice, session, member):
    request_ids = [create_business_request(session, member).id for _ in range(THREAD_COUNT)]

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        invoices = list(executor.map(create_invoice, request_ids))

    assert sorted(invoice.sequence_number for invoice in invoices) == [1, 2, 3, 4, 5]


def test_concurrent_commands_for_one_request_issue_one_invoice(
    create_invoice, session, business_request
):
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = [
            executor.submit(create_invoice, business_request.id) for _ in range(THREAD_COUNT)
        ]

    assert sum(isinstance(future.exception(), ConflictError) for future in futures) == 4
    assert len(list_invoices(session)) == 1


def test_numbering_starts_at_configured_number(create_invoice, business_request):
    issuer = build_issuer(establishment="002", first_sequence_number=700)

    assert create_invoice(business_request.id, issuer).number == "002-001-000000700"


def test_production_numbering_ignores_test_invoices(create_invoice, invoice, session, member):
    request = create_business_request(session, member)

    assert create_invoice(request.id, build_issuer(environment="production")).sequence_number == 1


def test_invoice_has_date_of_ecuador(create_invoice, business_request, clock):
    clock.move_to(datetime(2027, 3, 2, 1, 30, tzinfo=UTC))

    assert create_invoice(business_request.id).issued_on == date(2027, 3, 1)


def test_invoice_uses_configured_iva_rate(create_invoice, business_request):
    invoice = create_invoice(business_request.id, build_issuer(iva_percent="13"))

    assert (invoice.iva_rate_code, str(invoice.total)) == ("10", "135.60")


@pytest.mark.parametrize(
    "arguments",
    [
        *({"amount": amount} for amount in ("0", "-5", "1.005", "1,50", "1e3", "NaN", "1" * 10)),
        {"description": " "},
        {"description": "a" * 301},
        {"payment_code": "99"},
    ],
)
def test_invalid_argument_takes_no_number(create_invoice, session, business_request, arguments):
    with pytest.raises(InvalidInputError):
        create_invoice(business_request.id, **arguments)

    assert list_invoices(session) == []


def test_request_outside_ecuador_cannot_be_invoiced(create_invoice, session, member):
    request = create_business_request(session, member, country="DE", tax_id=None)

    with pytest.raises(InvalidInputError, match="not from Ecuador"):
        create_invoice(request.id)


def test_unknown_request_cannot_be_invoiced(create_invoice):
    with pytest.raises(NotFoundError):
        create_invoice(404)
