import io
from datetime import UTC, datetime

import pytest
from pypdf import PdfReader

from atajo.features.invoices.factura import build_factura
from atajo.features.invoices.ride import build_ride
from tests.features.invoices.factories import OPTIONAL_ISSUER_VALUES, build_invoice, build_issuer

AUTHORIZED_AT = datetime(2027, 1, 10, 1, 30, tzinfo=UTC)


def read_pages(invoice):
    factura = build_factura(build_issuer(**OPTIONAL_ISSUER_VALUES), invoice)
    reader = PdfReader(io.BytesIO(build_ride(factura, AUTHORIZED_AT)))
    return [" ".join(page.extract_text().split()) for page in reader.pages]


@pytest.mark.parametrize(
    "expected_text",
    [
        "FACTURA No. 001-001-000000042",
        "RUC: 1790011674001",
        "Fecha de autorización: 09/01/2027 20:30:00",
        "Ambiente: PRUEBAS",
        "CONTRIBUYENTE RÉGIMEN RIMPE",
        "María Peña",
        "Subtotal 15% 120.50",
        "IVA 15% 18.08",
        "Valor total (USD) 138.58",
        "RUC Proveedor: 1760013210001",
    ],
)
def test_ride_shows_required_field(expected_text):
    assert expected_text in read_pages(build_invoice())[0]


def test_ride_shows_access_key_unbroken():
    invoice = build_invoice()

    assert invoice.access_key in read_pages(invoice)[0]


@pytest.mark.parametrize("column", ["buyer_name", "buyer_address", "description"])
def test_ride_keeps_markup_as_text(column):
    text = "<b>Pérez</b> &amp; <font>"

    assert text in read_pages(build_invoice(**{column: text}))[0]


def test_ride_fits_longest_values_on_one_page():
    text = "W" * 300

    assert (
        len(read_pages(build_invoice(buyer_name=text, buyer_address=text, description=text))) == 1
    )
