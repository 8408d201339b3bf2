"""The factura XML, version 1.1.0. The order of its elements is part of SRI's schema."""

from lxml import etree
from lxml.builder import E

from atajo.core.settings.billing import IssuerSettings
from atajo.features.business.tax_ids import CEDULA_LENGTH
from atajo.features.invoices.access_keys import (
    ENVIRONMENT_CODES,
    INVOICE_DOCUMENT_CODE,
    NORMAL_EMISSION_CODE,
)
from atajo.models.invoice import Invoice

IVA_TAX_CODE = "2"
RUC_BUYER_CODE = "04"
CEDULA_BUYER_CODE = "05"
PRODUCT_CODE = "ATAJO"
RIMPE_LEGEND = "CONTRIBUYENTE RÉGIMEN RIMPE"
SOFTWARE_PROVIDER_FIELD = "RUC Proveedor"


def build_factura(issuer: IssuerSettings, invoice: Invoice) -> bytes:
    factura = E.factura(
        build_issuer_block(issuer, invoice),
        build_totals_block(issuer, invoice),
        E.detalles(build_line(invoice)),
        id="comprobante",
        version="1.1.0",
    )
    if issuer.software_provider_ruc:
        field = E.campoAdicional(issuer.software_provider_ruc, nombre=SOFTWARE_PROVIDER_FIELD)
        factura.append(E.infoAdicional(field))
    return bytes(etree.tostring(factura, xml_declaration=True, encoding="UTF-8"))


def build_optional(tag: str, text: str | None) -> list[etree._Element]:
    return [E(tag, text)] if text else []


def build_issuer_block(issuer: IssuerSettings, invoice: Invoice) -> etree._Element:
    establishment, emission_point, sequence = invoice.number.split("-")
    return E.infoTributaria(
        E.ambiente(ENVIRONMENT_CODES[invoice.environment]),
        E.tipoEmision(NORMAL_EMISSION_CODE),
        E.razonSocial(issuer.legal_name),
        *build_optional("nombreComercial", issuer.trade_name),
        E.ruc(issuer.ruc),
        E.claveAcceso(invoice.access_key),
        E.codDoc(INVOICE_DOCUMENT_CODE),
        E.estab(establishment),
        E.ptoEmi(emission_point),
        E.secuencial(sequence),
        E.dirMatriz(issuer.address),
        *build_optional("agenteRetencion", issuer.withholding_agent_number),
        *build_optional("contribuyenteRimpe", RIMPE_LEGEND if issuer.is_rimpe else None),
    )


def build_totals_block(issuer: IssuerSettings, invoice: Invoice) -> etree._Element:
    is_cedula = len(invoice.buyer_tax_id) == CEDULA_LENGTH
    return E.infoFactura(
        E.fechaEmision(f"{invoice.issued_on:%d/%m/%Y}"),
        *build_optional("dirEstablecimiento", issuer.branch_address),
        *build_optional("contribuyenteEspecial", issuer.special_taxpayer_number),
        E.obligadoContabilidad("SI" if issuer.keeps_accounts else "NO"),
        E.tipoIdentificacionComprador(CEDULA_BUYER_CODE if is_cedula else RUC_BUYER_CODE),
        E.razonSocialComprador(invoice.buyer_name),
        E.identificacionComprador(invoice.buyer_tax_id),
        E.direccionComprador(invoice.buyer_address),
        E.totalSinImpuestos(f"{invoice.subtotal:.2f}"),
        E.totalDescuento("0.00"),
        E.totalConImpuestos(E.totalImpuesto(*build_iva_fields(invoice))),
        E.propina("0.00"),
        E.importeTotal(f"{invoice.total:.2f}"),
        E.moneda("DOLAR"),
        E.pagos(E.pago(E.formaPago(invoice.payment_code), E.total(f"{invoice.total:.2f}"))),
    )


def build_line(invoice: Invoice) -> etree._Element:
    code, rate_code, base, amount = build_iva_fields(invoice)
    rate = E.tarifa(f"{invoice.iva_percent:.2f}")
    return E.detalle(
        E.codigoPrincipal(PRODUCT_CODE),
        E.descripcion(invoice.description),
        E.cantidad("1"),
        E.precioUnitario(f"{invoice.subtotal:.2f}"),
        E.descuento("0.00"),
        E.precioTotalSinImpuesto(f"{invoice.subtotal:.2f}"),
        E.impuestos(E.impuesto(code, rate_code, rate, base, amount)),
    )


def build_iva_fields(invoice: Invoice) -> list[etree._Element]:
    return [
        E.codigo(IVA_TAX_CODE),
        E.codigoPorcentaje(invoice.iva_rate_code),
        E.baseImponible(f"{invoice.subtotal:.2f}"),
        E.valor(f"{invoice.iva_amount:.2f}"),
    ]
