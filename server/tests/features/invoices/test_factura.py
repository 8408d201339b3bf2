from decimal import Decimal

import pytest
from lxml import etree

from atajo.features.invoices.factura import build_factura
from tests.features.invoices.factories import OPTIONAL_ISSUER_VALUES, build_invoice, build_issuer


def parse_factura(issuer=None, **columns):
    return etree.fromstring(build_factura(issuer or build_issuer(), build_invoice(**columns)))


@pytest.mark.parametrize(
    ("path", "expected_tags"),
    [
        (".", "infoTributaria infoFactura detalles infoAdicional"),
        (
            "infoTributaria",
            "ambiente tipoEmision razonSocial nombreComercial ruc claveAcceso codDoc estab ptoEmi "
            "secuencial dirMatriz agenteRetencion contribuyenteRimpe",
        ),
        (
            "infoFactura",
            "fechaEmision dirEstablecimiento contribuyenteEspecial obligadoContabilidad "
            "tipoIdentificacionComprador razonSocialComprador identificacionComprador "
            "direccionComprador totalSinImpuestos totalDescuento totalConImpuestos propina "
            "importeTotal moneda pagos",
        ),
        (".//totalImpuesto", "codigo codigoPorcentaje baseImponible valor"),
        (
            ".//detalle",
            "codigoPrincipal descripcion cantidad precioUnitario descuento "
            "precioTotalSinImpuesto impuestos",
        ),
        (".//impuesto", "codigo codigoPorcentaje tarifa baseImponible valor"),
    ],
)
def test_factura_follows_element_order_of_schema(path, expected_tags):
    factura = parse_factura(build_issuer(**OPTIONAL_ISSUER_VALUES))

    assert [child.tag for child in factura.find(path)] == expected_tags.split()


def test_factura_has_no_empty_element_for_unset_option():
    assert parse_factura().xpath("//*[not(node())]") == []


@pytest.mark.parametrize(
    ("subtotal", "expected_iva", "expected_total"),
    [("120.50", "18.08", "138.58"), ("0.30", "0.05", "0.35"), ("100", "15.00", "115.00")],
)
def test_factura_rounds_iva_half_up_to_cents(subtotal, expected_iva, expected_total):
    factura = parse_factura(subtotal=Decimal(subtotal))

    assert factura.xpath("//valor/text()") == [expected_iva] * 2
    assert factura.xpath("//importeTotal/text() | //pago/total/text()") == [expected_total] * 2


@pytest.mark.parametrize(
    ("tax_id", "expected_code"), [("1710034065", "05"), ("1790011674001", "04")]
)
def test_factura_states_type_of_buyer_id(tax_id, expected_code):
    factura = parse_factura(buyer_tax_id=tax_id)

    assert factura.findtext(".//tipoIdentificacionComprador") == expected_code


def test_factura_keeps_markup_in_buyer_name_as_text():
    name = "Pérez & Hijos </razonSocialComprador>"

    assert parse_factura(buyer_name=name).findtext(".//razonSocialComprador") == name
