import pytest
from cryptography.hazmat.primitives.serialization import BestAvailableEncryption, pkcs12

from atajo.adapters.sri.soap import SRI_ORIGINS
from atajo.features.invoices.jobs import advance_invoice
from atajo.features.invoices.service import get_invoice
from dev.fakes.certificates import get_signing_identity
from dev.settings import DEV_ISSUER
from tests.features.business.factories import create_business_request
from tests.features.invoices.loopback_sri import LoopbackSri, serve_sri

NUMBER = "001-001-000000001"


@pytest.fixture(autouse=True)
def sri_environment(monkeypatch, tmp_path):
    identity = get_signing_identity()
    p12_path = tmp_path / "signer.p12"
    p12_path.write_bytes(
        pkcs12.serialize_key_and_certificates(
            None, identity.private_key, identity.certificate, None, BestAvailableEncryption(b"pw")
        )
    )
    monkeypatch.setenv("SRI_CERTIFICATE_FILE", str(p12_path))
    monkeypatch.setenv("SRI_CERTIFICATE_PASSWORD", "pw")
    for name, value in DEV_ISSUER.items():
        monkeypatch.setenv(f"ISSUER_{name.upper()}", value)
    with serve_sri(LoopbackSri()) as origin:
        monkeypatch.setitem(SRI_ORIGINS, "test", origin)
        yield


@pytest.fixture
def business_request(session, member):
    return create_business_request(session, member)


@pytest.fixture
def issue_invoice(run_command, business_request):
    return lambda: run_command(
        "issue-invoice", business_request.id, "--description", "Plan anual", "--amount", "120.50"
    )


@pytest.fixture
def invoice(issue_invoice, session, settings):
    issue_invoice()
    return get_invoice(session, settings.issuer, NUMBER)


@pytest.fixture
def rejected_invoice(invoice, session):
    invoice.status = "rejected"
    invoice.rejection_reason = "39: FIRMA INVALIDA"
    session.commit()
    return invoice


def test_issue_invoice_prints_number_and_total(issue_invoice):
    assert issue_invoice().output == f"Queued invoice {NUMBER} for USD 138.58 with IVA.\n"


def test_repeated_issue_invoice_names_existing_invoice(invoice, issue_invoice):
    result = issue_invoice()

    assert result.exit_code == 1
    assert f"already has invoice {NUMBER}" in result.output


def test_issue_invoice_requires_certificate(issue_invoice, monkeypatch):
    monkeypatch.delenv("SRI_CERTIFICATE_FILE")
    monkeypatch.delenv("SRI_CERTIFICATE_PASSWORD")

    assert issue_invoice().output == "The SRI integration is not configured.\n"


def test_list_invoices_shows_rejection_reason(run_command, rejected_invoice):
    assert run_command("list-invoices").output.endswith("rejected\t138.58\t39: FIRMA INVALIDA\n")


def test_resubmit_invoice_queues_correction(run_command, rejected_invoice, session):
    run_command("resubmit-invoice", NUMBER, "--tax-id", "1710034065", "--address", "Cuenca")

    session.refresh(rejected_invoice)
    assert rejected_invoice.status == "draft"
    assert (rejected_invoice.buyer_tax_id, rejected_invoice.buyer_address) == (
        "1710034065",
        "Cuenca",
    )


def test_discard_invoice_allows_new_invoice(run_command, rejected_invoice, issue_invoice):
    run_command("discard-invoice", NUMBER)

    assert "001-001-000000002" in issue_invoice().output


def test_export_invoice_writes_xml_and_pdf(run_command, invoice, session, context, tmp_path):
    session.close()
    advance_invoice(context, invoice)
    advance_invoice(context, invoice)

    run_command("export-invoice", NUMBER, "--output-directory", tmp_path)

    assert (tmp_path / f"factura-{NUMBER}.xml").read_bytes() == invoice.signed_xml
    assert (tmp_path / f"factura-{NUMBER}.pdf").read_bytes().startswith(b"%PDF")


@pytest.mark.parametrize(
    ("number", "expected_message"),
    [(NUMBER, "is draft"), ("001-001-000000009", "No test invoice"), ("42", "No test invoice")],
)
def test_export_invoice_requires_authorized_invoice(run_command, invoice, number, expected_message):
    assert expected_message in run_command("export-invoice", number).output
