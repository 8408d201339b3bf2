"""SRI's offline reception and authorization services. Any reply element may be absent."""

from dataclasses import dataclass
from datetime import datetime

import httpx
from lxml import etree
from lxml.builder import E

from atajo.adapters.sri.certificates import SigningIdentity
from atajo.adapters.sri.protocol import Authorization, Reception, SriMessage
from atajo.adapters.sri.xades import encode_base64, sign_document
from atajo.core.clock import ECUADOR_TIME_ZONE, get_current_time
from atajo.core.errors import UnavailableError
from atajo.core.text import collapse_whitespace

SRI_ORIGINS = {"test": "https://celcer.sri.gob.ec", "production": "https://cel.sri.gob.ec"}
SOAP_NAMESPACE = "http://schemas.xmlsoap.org/soap/envelope/"
SOAP_HEADERS = {"Content-Type": "text/xml; charset=utf-8", "SOAPAction": '""'}
AUTHORIZED_STATE = "AUTORIZADO"
DECIDED_STATES = (AUTHORIZED_STATE, "NO AUTORIZADO", "RECHAZADO")


@dataclass(frozen=True)
class SoapSriClient:
    http_client: httpx.Client
    origin: str
    identity: SigningIdentity

    def sign(self, document: bytes) -> bytes:
        signed_at = get_current_time().astimezone(ECUADOR_TIME_ZONE)
        return sign_document(document, self.identity, signed_at)

    def submit(self, signed_document: bytes) -> Reception:
        operation = E(
            "{http://ec.gob.sri.ws.recepcion}validarComprobante",
            E.xml(encode_base64(signed_document)),
        )
        reply = self.call_service("RecepcionComprobantesOffline", operation)
        state = reply.findtext(".//{*}estado")
        if state not in ("RECIBIDA", "DEVUELTA"):
            raise UnavailableError("sri_unavailable", f"SRI's reception state is {state!r}.")
        return Reception(state == "RECIBIDA", read_errors(reply))

    def get_authorizations(self, access_key: str) -> list[Authorization]:
        operation = E(
            "{http://ec.gob.sri.ws.autorizacion}autorizacionComprobante",
            E.claveAccesoComprobante(access_key),
        )
        reply = self.call_service("AutorizacionComprobantesOffline", operation)
        return [
            Authorization(
                state == AUTHORIZED_STATE, read_decision_time(element), read_errors(element)
            )
            for element in reply.iter("{*}autorizacion")
            if (state := element.findtext("{*}estado")) in DECIDED_STATES
        ]

    def call_service(self, service_name: str, operation: etree._Element) -> etree._Element:
        envelope = E(f"{{{SOAP_NAMESPACE}}}Envelope", E(f"{{{SOAP_NAMESPACE}}}Body", operation))
        url = f"{self.origin}/comprobantes-electronicos-ws/{service_name}"
        try:
            response = self.http_client.post(
                url, content=etree.tostring(envelope), headers=SOAP_HEADERS
            )
            parser = etree.XMLParser(resolve_entities=False)
            return etree.fromstring(response.raise_for_status().content, parser)
        except (httpx.HTTPError, etree.XMLSyntaxError) as error:
            raise UnavailableError(
                "sri_unavailable", f"{service_name} failed: {error!r}"
            ) from error


def read_errors(parent: etree._Element) -> list[SriMessage]:
    return [
        read_message(message)
        for message in parent.iterfind(".//{*}mensajes/{*}mensaje")
        if message.findtext("{*}tipo") != "ADVERTENCIA"
    ]


def read_message(message: etree._Element) -> SriMessage:
    parts = (message.findtext("{*}mensaje"), message.findtext("{*}informacionAdicional"))
    text = collapse_whitespace(". ".join(filter(None, parts)))
    return SriMessage(message.findtext("{*}identificador", ""), text)


def read_decision_time(authorization: etree._Element) -> datetime | None:
    try:
        value = datetime.fromisoformat(authorization.findtext("{*}fechaAutorizacion", ""))
    except ValueError:
        return None
    return value if value.tzinfo else value.replace(tzinfo=ECUADOR_TIME_ZONE)
