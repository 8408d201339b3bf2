import pytest

from atajo.core.errors import ConflictError, InvalidInputError
from atajo.features.invoices.corrections import discard_invoice, resubmit_invoice
from atajo.features.invoices.service import issue_invoice


@pytest.fixture
def rejected_invoice(invoice, sri, run_worker):
    sri.authorization_error = ("39", "FIRMA INVALIDA")
    run_worker()
    return invoice


@pytest.fixture
def run_resubmission(session, settings, adapters, invoice):
    return lambda **changes: resubmit_invoice(
        session, settings.issuer, adapters.sri_client, invoice, **changes
    )


def test_resubmission_keeps_access_key(rejected_invoice, run_resubmission, run_worker, sri):
    access_key = rejected_invoice.access_key
    run_resubmission()

    run_worker()

    assert list(sri.decisions) == [access_key]


def test_resubmission_sends_correction(rejected_invoice, run_resubmission, run_worker, sri):
    run_resubmission(legal_name="Café del Sur")

    run_worker()

    assert "Café del Sur".encode() in sri.documents[-1]


def test_resubmitted_invoice_is_authorized(rejected_invoice, run_resubmission, run_worker):
    run_resubmission()

    run_worker()

    assert rejected_invoice.status == "authorized"


def test_earlier_refusal_does_not_reject_resubmission(
    rejected_invoice, run_resubmission, run_worker, sri
):
    run_resubmission()
    sri.reception_error = ("70", "CLAVE DE ACCESO EN PROCESAMIENTO")

    run_worker()

    assert rejected_invoice.status == "received"


def test_second_refusal_reports_its_own_reason(rejected_invoice, run_resubmission, run_worker, sri):
    run_resubmission()
    sri.authorization_error = ("56", "ESTABLECIMIENTO CERRADO")

    run_worker()

    assert rejected_invoice.rejection_reason == "56: ESTABLECIMIENTO CERRADO"


def test_resubmission_rejects_invalid_tax_id(rejected_invoice, run_resubmission):
    with pytest.raises(InvalidInputError):
        run_resubmission(tax_id="123")


@pytest.mark.parametrize("round_count", [0, 1, 2])
def test_only_rejected_invoice_can_be_resubmitted(run_resubmission, run_worker, round_count):
    run_worker(round_count)

    with pytest.raises(ConflictError, match="not rejected"):
        run_resubmission()


def test_discarded_number_is_not_reused(
    rejected_invoice, session, settings, adapters, business_request
):
    discard_invoice(session, adapters.sri_client, rejected_invoice)

    new_invoice = issue_invoice(session, settings.issuer, business_request.id, "Plan", "10")

    assert new_invoice.sequence_number == rejected_invoice.sequence_number + 1


def test_invoice_that_sri_authorized_later_is_delivered_instead_of_discarded(
    rejected_invoice, session, adapters, sri, run_worker, business_request
):
    sri.decisions[rejected_invoice.access_key].append(sri.build_decision())

    with pytest.raises(ConflictError, match="SRI has authorized"):
        discard_invoice(session, adapters.sri_client, rejected_invoice)
    run_worker()

    assert business_request.invoice_number == rejected_invoice.number
