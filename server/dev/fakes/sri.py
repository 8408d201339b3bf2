"""SRI's two SOAP services in memory, for the real client to call."""

import base64
from dataclasses import dataclass, field

import httpx
from lxml import etree
from lxml.builder import E

from atajo.adapters.sri.soap import SOAP_NAMESPACE, SoapSriClient
from atajo.core.clock import ECUADOR_TIME_ZONE, get_current_time
from dev.fakes.certificates import get_signing_identity


@dataclass
class FakeSri:
    # (code, message) with which the next submission is returned, or else not authorized.
    reception_error: tuple[str, str] | None = None
    authorization_error: tuple[str, str] | None = None
    is_processing: bool = False
    documents: list[bytes] = field(default_factory=list)
    decisions: dict[str, list[etree._Element]] = field(default_factory=dict)

    def handle_request(self, body: bytes) -> bytes:
        request = etree.fromstring(body)
        if document := request.findtext(
            ".//{http://ec.gob.sri.ws.recepcion}validarComprobante/xml"
        ):
            result = self.receive_document(base64.b64decode(document))
            reply = E("{http://ec.gob.sri.ws.recepcion}validarComprobanteResponse", result)
        else:
            result = self.report_decisions(request.findtext(".//claveAccesoComprobante"))
            reply = E("{http://ec.gob.sri.ws.autorizacion}autorizacionComprobanteResponse", result)
        envelope = E(f"{{{SOAP_NAMESPACE}}}Envelope", E(f"{{{SOAP_NAMESPACE}}}Body", reply))
        return bytes(etree.tostring(envelope))

    def receive_document(self, document: bytes) -> etree._Element:
        self.documents.append(document)
        decisions = self.decisions.setdefault(
            etree.fromstring(document).findtext(".//claveAcceso"), []
        )
        error, self.reception_error = self.reception_error, None
        if any(decision.findtext("estado") == "AUTORIZADO" for decision in decisions):
            error = ("43", "CLAVE ACCESO REGISTRADA")
        if error is None:
            decisions.append(self.build_decision())
        return E.RespuestaRecepcionComprobante(
            E.estado("DEVUELTA" if error else "RECIBIDA"),
            E.comprobantes(E.comprobante(build_messages(error))),
        )

    def build_decision(self) -> etree._Element:
        error, self.authorization_error = self.authorization_error, None
        return E.autorizacion(
            E.estado("NO AUTORIZADO" if error else "AUTORIZADO"),
            E.fechaAutorizacion(get_current_time().astimezone(ECUADOR_TIME_ZONE).isoformat()),
            build_messages(error),
        )

    def report_decisions(self, access_key: str) -> etree._Element:
        decisions = self.decisions.get(access_key, [])
        if self.is_processing:
            decisions = [E.autorizacion(E.estado("EN PROCESO"))]
        return E.RespuestaAutorizacionComprobante(E.autorizaciones(*decisions))


def build_messages(error: tuple[str, str] | None) -> etree._Element:
    if error is None:
        return E.mensajes()
    return E.mensajes(E.mensaje(E.identificador(error[0]), E.mensaje(error[1]), E.tipo("ERROR")))


def create_in_memory_sri_client() -> SoapSriClient:
    sri = FakeSri()
    transport = httpx.MockTransport(
        lambda request: httpx.Response(200, content=sri.handle_request(request.content))
    )
    return SoapSriClient(
        httpx.Client(transport=transport), "http://sri.invalid", get_signing_identity()
    )
