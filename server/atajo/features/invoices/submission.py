"""Advances an invoice by one step. Each step commits first, so a retry resends the same bytes."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel import Session, select

from atajo.adapters.sri.protocol import Authorization, SriClient, SriMessage
from atajo.core.clock import EPOCH, get_current_time
from atajo.core.errors import UnavailableError
from atajo.core.settings import Settings
from atajo.core.settings.billing import IssuerSettings
from atajo.features.invoices.factura import build_factura
from atajo.features.invoices.files import build_invoice_files
from atajo.features.mail.outbox import enqueue_member_mail, enqueue_team_mail
from atajo.models.business import BusinessRequest, BusinessRequestStatus
from atajo.models.invoice import Invoice, InvoiceStatus
from atajo.models.user import User

FIRST_POLL_DELAY = timedelta(seconds=3)
MAX_EXPECTED_DELAY = timedelta(hours=24)
# 43: the access key is registered. 70: it is being processed.
ALREADY_RECEIVED_CODES = {"43", "70"}
INTERNAL_ERROR_CODE = "50"


def get_precedence(decision: Authorization) -> tuple[bool, datetime]:
    return decision.is_authorized, decision.decided_at or EPOCH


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
        if decision is not None:
            self.apply_decision(decision)
        elif self.invoice.status == InvoiceStatus.SUBMITTED:
            self.submit()

    def sign(self) -> None:
        self.invoice.signed_xml = self.sri_client.sign(build_factura(self.issuer, self.invoice))
        self.invoice.signed_at = get_current_time()
        self.invoice.status = InvoiceStatus.SUBMITTED
        self.session.commit()

    def submit(self) -> None:
        assert self.invoice.signed_xml is not None
        reception = self.sri_client.submit(self.invoice.signed_xml)
        codes = {error.code for error in reception.errors}
        if reception.is_received or codes & ALREADY_RECEIVED_CODES:
            self.invoice.status = InvoiceStatus.RECEIVED
            self.invoice.schedule(FIRST_POLL_DELAY)
            self.session.commit()
        elif INTERNAL_ERROR_CODE in codes:
            raise UnavailableError("sri_unavailable", "SRI reported an internal error (code 50).")
        elif decision := self.find_decision():
            # SRI also returns a repeated document if it decided on the first copy in the meantime.
            self.apply_decision(decision)
        else:
            self.reject(reception.errors)

    def find_decision(self) -> Authorization | None:
        """SRI keeps listing its refusals of earlier submissions, so those are skipped."""
        decisions = self.sri_client.get_authorizations(self.invoice.access_key)
        new_decisions = [decision for decision in decisions if self.is_new(decision)]
        return max(new_decisions, key=get_precedence, default=None)

    def is_new(self, decision: Authorization) -> bool:
        refused_at = self.invoice.refused_at
        if decision.is_authorized or refused_at is None or decision.decided_at is None:
            return True
        return decision.decided_at > refused_at

    def apply_decision(self, decision: Authorization) -> None:
        if decision.is_authorized:
            self.authorize(decision)
        else:
            self.invoice.refused_at = decision.decided_at
            self.reject(decision.errors)

    def authorize(self, decision: Authorization) -> None:
        self.invoice.status = InvoiceStatus.AUTHORIZED
        self.invoice.authorized_at = decision.decided_at or get_current_time()
        self.invoice.next_attempt_at = None
        statement = (
            select(BusinessRequest, User).select_from(Invoice).join(BusinessRequest).join(User)
        )
        # Nothing is found if the buyer's account has been erased.
        if row := self.session.exec(statement.where(Invoice.id == self.invoice.id)).first():
            self.deliver(*row)
        self.session.commit()

    def deliver(self, request: BusinessRequest, buyer: User) -> None:
        number = self.invoice.number
        request.status = BusinessRequestStatus.INVOICED
        request.invoice_number = number
        files = build_invoice_files(self.invoice)
        enqueue_member_mail(self.session, buyer, "invoice", {"number": number}, attachments=files)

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
