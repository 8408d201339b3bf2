import base64
from datetime import UTC, datetime

import httpx
import pytest
from lxml import etree

from atajo.adapters.sri.protocol import Authorization, Reception, SriMessage
from atajo.adapters.sri.soap import SOAP_NAMESPACE, SoapSriClient
from atajo.core.errors import UnavailableError
from dev.fakes.certificates import get_signing_identity

ACCESS_KEY = "0503201201176001321000110010030009900641234567814"
RETURNED_REPLY = """
    <estado>DEVUELTA</estado>
    <comprobantes><comprobante><mensajes>
      <mensaje>
        <identificador>35</identificador><mensaje>DOCUMENTO INVÁLIDO</mensaje>
        <informacionAdicional>Falta codDoc</informacionAdicional><tipo>ERROR</tipo>
      </mensaje>
      <mensaje>
        <identificador>60</identificador><mensaje>PRUEBAS</mensaje><tipo>ADVERTENCIA</tipo>
      </mensaje>
    </mensajes></comprobante></comprobantes>
"""


def create_response(service, operation, result_tag, content):
    return httpx.Response(
        200,
        text=f"""<soap:Envelope xmlns:soap="{SOAP_NAMESPACE}"><soap:Body>
          <ns2:{operation}Response xmlns:ns2="http://ec.gob.sri.ws.{service}">
            <{result_tag}>{content}</{result_tag}>
          </ns2:{operation}Response>
        </soap:Body></soap:Envelope>""",
    )


def create_reception_response(content):
    return create_response(
        "recepcion", "validarComprobante", "RespuestaRecepcionComprobante", content
    )


def create_authorization_response(content):
    return create_response(
        "autorizacion",
        "autorizacionComprobante",
        "RespuestaAutorizacionComprobante",
        f"<autorizaciones>{content}</autorizaciones>",
    )


def create_client(response, requests=None):
    def handle_request(request):
        if requests is not None:
            requests.append(request)
        return response

    http_client = httpx.Client(transport=httpx.MockTransport(handle_request))
    return SoapSriClient(http_client, "https://sri.example", get_signing_identity())


def test_submit_posts_base64_document_to_reception_service():
    requests = []

    create_client(create_reception_response("<estado>RECIBIDA</estado>"), requests).submit(b"<a/>")

    [request] = requests
    path = ".//{http://ec.gob.sri.ws.recepcion}validarComprobante/xml"
    assert request.url.path == "/comprobantes-electronicos-ws/RecepcionComprobantesOffline"
    assert base64.b64decode(etree.fromstring(request.content).findtext(path)) == b"<a/>"


def test_submit_reports_reception():
    client = create_client(create_reception_response("<estado>RECIBIDA</estado><comprobantes/>"))

    assert client.submit(b"<a/>") == Reception(is_received=True, errors=[])


def test_submit_reports_errors_without_warnings():
    reception = create_client(create_reception_response(RETURNED_REPLY)).submit(b"<a/>")

    assert reception == Reception(False, [SriMessage("35", "DOCUMENTO INVÁLIDO. Falta codDoc")])


def test_submit_reports_multiline_error_on_one_line():
    reply = RETURNED_REPLY.replace("Falta codDoc", "Falta\n\tcodDoc")

    [error] = create_client(create_reception_response(reply)).submit(b"<a/>").errors

    assert error.text == "DOCUMENTO INVÁLIDO. Falta codDoc"


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(500, text="<Fault/>"),
        httpx.Response(302, headers={"Location": "https://sri.example/maintenance"}),
        httpx.Response(200, text="Servicio en mantenimiento"),
        create_reception_response(""),
    ],
    ids=["fault", "redirect", "not XML", "no state"],
)
def test_submit_treats_unusable_reply_as_outage(response):
    with pytest.raises(UnavailableError):
        create_client(response).submit(b"<a/>")


def test_get_authorizations_posts_access_key_to_authorization_service():
    requests = []

    create_client(create_authorization_response(""), requests).get_authorizations(ACCESS_KEY)

    [request] = requests
    path = ".//{http://ec.gob.sri.ws.autorizacion}autorizacionComprobante/claveAccesoComprobante"
    assert request.url.path == "/comprobantes-electronicos-ws/AutorizacionComprobantesOffline"
    assert etree.fromstring(request.content).findtext(path) == ACCESS_KEY


@pytest.mark.parametrize(
    ("time_text", "expected_time"),
    [
        ("2027-01-10T09:30:00-05:00", datetime(2027, 1, 10, 14, 30, tzinfo=UTC)),
        ("2027-01-10T09:30:00", datetime(2027, 1, 10, 14, 30, tzinfo=UTC)),
        ("", None),
    ],
)
def test_get_authorizations_reads_authorization_time(time_text, expected_time):
    fields = f"<estado>AUTORIZADO</estado><fechaAutorizacion>{time_text}</fechaAutorizacion>"
    client = create_client(create_authorization_response(f"<autorizacion>{fields}</autorizacion>"))

    assert client.get_authorizations(ACCESS_KEY) == [Authorization(True, expected_time, [])]


@pytest.mark.parametrize("state", ["NO AUTORIZADO", "RECHAZADO"])
def test_get_authorizations_reports_refusal(state):
    content = f"<autorizacion><estado>{state}</estado></autorizacion>"
    client = create_client(create_authorization_response(content))

    assert client.get_authorizations(ACCESS_KEY) == [Authorization(False, None, [])]


@pytest.mark.parametrize(
    "content",
    [
        "",
        "<autorizacion/>",
        "<autorizacion><estado>EN PROCESO</estado></autorizacion>",
        "<autorizacion><estado>PPR</estado></autorizacion>",
    ],
)
def test_get_authorizations_is_empty_until_sri_decides(content):
    client = create_client(create_authorization_response(content))

    assert client.get_authorizations(ACCESS_KEY) == []
