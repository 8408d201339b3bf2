import base64
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import event
from sqlalchemy.orm.exc import StaleDataError

from atajo.features.deletion.erasure import erase_next_due_user
from atajo.features.invoices.jobs import RETRY_POLICY, advance_due_invoices, advance_invoice
from atajo.jobs import claim_due_rows
from atajo.models.invoice import Invoice
from tests.accounts import list_queued_mail
from tests.factories import save_row
from tests.features.invoices.factories import build_issuer

NUMBER = "001-001-000000001"


def test_member_sees_authorized_invoice_on_request(invoice, run_worker, member_client):
    run_worker()

    [request] = member_client.get("/api/business-requests").json()["items"]
    assert (request["status"], request["invoiceNumber"]) == ("invoiced", NUMBER)


def test_buyer_receives_submitted_xml_and_pdf(invoice, run_worker, session, member, sri):
    run_worker()

    [mail] = list_queued_mail(session, member.email)
    files = {name: base64.b64decode(content) for name, content in mail.attachments.items()}
    assert [files[f"factura-{NUMBER}.xml"]] == sri.documents
    assert files[f"factura-{NUMBER}.pdf"].startswith(b"%PDF")


@pytest.mark.parametrize("sri_timeout_seconds", [1])
@pytest.mark.parametrize("lost_part", ["request", "response"])
def test_timeout_ends_in_one_submission(invoice, run_worker, business_request, sri, lost_part):
    sri.lost_part = lost_part

    run_worker()

    assert (business_request.status, len(sri.documents)) == ("invoiced", 1)


def test_internal_error_resends_identical_bytes(invoice, run_worker, sri):
    sri.reception_error = ("50", "ERROR INTERNO GENERAL")

    run_worker()

    assert invoice.status == "authorized"
    assert sri.documents == [invoice.signed_xml] * 2


@pytest.mark.parametrize("code", ["43", "70"])
def test_registered_access_key_is_polled_without_resending(invoice, run_worker, sri, code):
    sri.reception_error = (code, "CLAVE DE ACCESO EN PROCESAMIENTO")

    run_worker()

    assert (invoice.status, len(sri.documents)) == ("received", 1)


def test_processing_invoice_is_polled_until_authorized(invoice, run_worker, sri):
    sri.is_processing = True
    run_worker()
    sri.is_processing = False

    run_worker(1)

    assert (invoice.status, len(sri.documents)) == ("authorized", 1)


def test_team_is_mailed_once_after_24_hours_without_decision(
    invoice, run_worker, sri, clock, session, settings
):
    sri.is_processing = True
    run_worker(1)
    clock.shift(timedelta(hours=24))

    run_worker()

    [mail] = list_queued_mail(session, settings.support_email)
    assert mail.subject == f"Invoice {NUMBER} is not authorized after 24 hours"


@pytest.mark.parametrize("stage", ["reception_error", "authorization_error"])
def test_rejection_reaches_team_with_reason(invoice, run_worker, sri, session, settings, stage):
    setattr(sri, stage, ("39", "FIRMA INVALIDA"))

    run_worker()

    [mail] = list_queued_mail(session, settings.support_email)
    assert invoice.status == "rejected"
    assert "39: FIRMA INVALIDA" in mail.text_body


@pytest.mark.parametrize("lost_status", ["submitted", "received", "authorized"])
def test_crash_before_saving_a_step_ends_in_one_invoice(
    invoice, run_worker, sri, session, member, lost_status
):
    pending_crashes = [lost_status]

    def crash_once(mapper, connection, row):
        if row.status in pending_crashes:
            raise ConnectionError(f"Simulated crash before saving {pending_crashes.pop()}.")

    event.listen(Invoice, "before_update", crash_once)
    try:
        run_worker()
    finally:
        event.remove(Invoice, "before_update", crash_once)

    assert pending_crashes == []
    assert sri.documents == [invoice.signed_xml]
    assert len(list_queued_mail(session, member.email)) == 1


@pytest.mark.parametrize("completed_round_count", [0, 1])
def test_worker_that_lost_its_lease_changes_nothing(
    invoice, run_worker, context, clock, sri, session, member, completed_round_count
):
    run_worker(completed_round_count)
    clock.shift(RETRY_POLICY.max_delay)
    with context.open_session() as stalled_session:
        [stale_invoice] = claim_due_rows(stalled_session, Invoice, 1, RETRY_POLICY)
    run_worker()

    with pytest.raises(StaleDataError):
        advance_invoice(context, stale_invoice)

    assert (len(sri.documents), len(list_queued_mail(session, member.email))) == (1, 1)


def test_test_invoice_is_never_sent_to_production(invoice, context, sri):
    issuer = build_issuer(environment="production")
    settings = context.settings.model_copy(update={"issuer": issuer})

    advance_due_invoices(replace(context, settings=settings))

    assert sri.documents == []


@pytest.mark.parametrize("completed_round_count", [0, 1, 2])
def test_invoice_outlives_erased_account(
    invoice, run_worker, session, member, completed_round_count
):
    run_worker(completed_round_count)
    member.deletion_requested_at = member.created_at - timedelta(days=30)
    save_row(session, member)
    erase_next_due_user(session)

    run_worker()

    assert (invoice.status, invoice.business_request_id) == ("authorized", None)
