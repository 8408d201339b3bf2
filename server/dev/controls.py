"""Routes under /app/dev that act as the outside world: a mailbox, a DNS panel and an operator."""

from typing import Annotated

from fastapi import APIRouter, Body

from atajo.core.errors import NotConfiguredError
from atajo.dependencies import AdaptersDep, SessionDep, SettingsDep
from atajo.features.domains.dns_checks import get_verify_record_name
from atajo.features.invoices.service import issue_invoice
from dev.fakes.dns import FakeDnsResolver
from dev.fakes.smtp import PrintingMailer, get_text_body

router = APIRouter(prefix="/app/dev", include_in_schema=False)


@router.get("/mail")
def list_mail(to: str, adapters: AdaptersDep) -> list[dict[str, str]]:
    assert isinstance(adapters.mailer, PrintingMailer)
    return [
        {
            "subject": message["Subject"],
            "text": get_text_body(message),
            "html": body.get_content() if (body := message.get_body(["html"])) else "",
        }
        for message in adapters.mailer.messages
        if message["To"] == to
    ]


@router.put("/dns/{hostname}", status_code=204)
def publish_records(
    hostname: str,
    token: Annotated[str, Body(embed=True)],
    adapters: AdaptersDep,
    settings: SettingsDep,
) -> None:
    """Publish the TXT record with `token`, and the CNAME record."""
    assert isinstance(adapters.dns_resolver, FakeDnsResolver)
    adapters.dns_resolver.records[get_verify_record_name(hostname), "TXT"] = [token]
    adapters.dns_resolver.records[hostname, "CNAME"] = [settings.default_hostname]


@router.post("/business-requests/{request_id}/invoice", status_code=204)
def issue_sample_invoice(request_id: int, session: SessionDep, settings: SettingsDep) -> None:
    if settings.issuer is None:
        raise NotConfiguredError("SRI")
    issue_invoice(session, settings.issuer, request_id, "Atajo para empresas, un año", "120.00")
