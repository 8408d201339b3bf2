"""Advances an invoice by one step. Each step commits first, so a retry resends the same bytes."""

from dataclasses import dataclass
from datetime import timedelta

from sqlmodel import Session

from atajo.adapters.sri.protocol import Authorization, SriClient, SriMessage
from atajo.core.clock import get_current_time
from atajo.core.settings import Settings
from atajo.core.settings.billing import IssuerSettings
from atajo.features.invoices.factura import build_factura
from atajo.features.invoices.ride import build_ride
from atajo.features.mail.outbox import enqueue_member_mail, enqueue_team_mail
from atajo.models.business import BusinessRequest, BusinessRequestStatus
from atajo.models.invoice import Invoice, InvoiceStatus
from atajo.models.user import User

FIRST_POLL_DELAY = timedelta(seconds=3)
MAX_EXPECTED_DELAY = timedelta(hours=24)
# 43: the access key is registered. 70: it is being processed.
ALREADY_RECEIVED_CODES = {"43", "70"}
INTERNAL_ERROR_CODE = "50"


@dataclass(frozen=True)
class InvoiceSubmission:
    session: Session
    settings: Settings
    issuer: IssuerSettings
    sri_client: SriClient
    invoice: Invoice

    def advance(self) -> None:
        if self.invoice.status == InvoiceStatus.DRAFT:
            self.sign()
            self.submit()
            return
        self.report_long_delay()
        decision = self.find_decision()
        if decision and decision.is_authorized:
            self.authorize(decision)
        elif decision:
            self.reject(decision.errors)
        elif self.invoice.status == InvoiceStatus.SUBMITTED:
            self.submit()

    def sign(self) -> None:
        self.invoice.signed_xml = self.sri_client.sign(build_factura(self.issuer, self.invoice))
        self.invoice.signed_at = get_current_time().replace(microsecond=0)
        self.invoice.status = InvoiceStatus.SUBMITTED
        self.session.commit()

    def submit(self) -> None:
        reception = self.sri_client.submit(self.invoice.signed_xml or b"")
        codes = {error.code for error in reception.errors}
        if reception.is_received or codes & ALREADY_RECEIVED_CODES:
            self.invoice.status = InvoiceStatus.RECEIVED
            self.invoice.schedule(FIRST_POLL_DELAY)
            self.session.commit()
        elif INTERNAL_ERROR_CODE not in codes:
            self.reject(reception.errors)

    def find_decision(self) -> Authorization | None:
        """A rejection from before the current signature concerns an earlier submission."""
        signed_at = self.invoice.signed_at or get_current_time()
        decisions = [
            decision
            for decision in self.sri_client.get_authorizations(self.invoice.access_key)
            if decision.is_authorized or (decision.decided_at or signed_at) >= signed_at
        ]
        return max(decisions, key=lambda decision: decision.is_authorized, default=None)

    def authorize(self, decision: Authorization) -> None:
        invoice = self.invoice
        self.session.refresh(invoice, with_for_update=True)
        if invoice.status == InvoiceStatus.AUTHORIZED:
            return
        invoice.status = InvoiceStatus.AUTHORIZED
        invoice.authorized_at = decision.decided_at or get_current_time()
        invoice.next_attempt_at = None
        if invoice.business_request_id is not None:
            self.deliver(self.session.get_one(BusinessRequest, invoice.business_request_id))
        self.session.commit()

    def deliver(self, request: BusinessRequest) -> None:
        number = self.invoice.number
        request.status = BusinessRequestStatus.INVOICED
        request.invoice_number = number
        attachments = {
            f"factura-{number}.xml": self.invoice.signed_xml or b"",
            f"factura-{number}.pdf": build_ride(self.issuer, self.invoice),
        }
        buyer = self.session.get_one(User, request.user_id)
        enqueue_member_mail(
            self.session, buyer, "invoice", {"number": number}, attachments=attachments
        )

    def reject(self, errors: list[SriMessage]) -> None:
        self.invoice.status = InvoiceStatus.REJECTED
        self.invoice.rejection_reason = "; ".join(map(str, errors)) or "SRI gave no reason."
        self.invoice.next_attempt_at = None
        self.alert_team("was rejected", self.invoice.rejection_reason)

    def report_long_delay(self) -> None:
        now = get_current_time()
        is_late = now - (self.invoice.signed_at or now) > MAX_EXPECTED_DELAY
        if is_late and self.invoice.delay_reported_at is None:
            self.invoice.delay_reported_at = now
            self.alert_team("is not authorized after 24 hours", "The worker keeps asking SRI.")

    def alert_team(self, event: str, details: str) -> None:
        body = f"Business request {self.invoice.business_request_id}\n\n{details}"
        enqueue_team_mail(
            self.session, self.settings, f"Invoice {self.invoice.number} {event}", body
        )
        self.session.commit()
