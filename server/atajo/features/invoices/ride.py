"""The RIDE: an authorized invoice's printable form, in Spanish as SRI prescribes."""

import io
from xml.sax.saxutils import escape

from reportlab.graphics.barcode.code128 import Code128
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Paragraph, SimpleDocTemplate, Spacer, Table

from atajo.core.clock import ECUADOR_TIME_ZONE
from atajo.core.settings.billing import IssuerSettings
from atajo.features.invoices.factura import PRODUCT_CODE, RIMPE_LEGEND, SOFTWARE_PROVIDER_FIELD
from atajo.features.invoices.payment_methods import PAYMENT_METHOD_NAMES
from atajo.models.invoice import Invoice

BODY_STYLE = ParagraphStyle("body", fontName="Helvetica", fontSize=8.5, leading=13)
HEADING_STYLE = ParagraphStyle(
    "heading", fontName="Helvetica-Bold", fontSize=15, leading=20, textColor="#0B3B2C", spaceAfter=6
)
BOX_STYLE = [
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("GRID", (0, 0), (-1, -1), 0.6, "#DCE2D9"),
    ("FONTSIZE", (0, 0), (-1, -1), 8.5),
    ("TOPPADDING", (0, 0), (-1, -1), 6),
    ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
]
ENVIRONMENT_NAMES = {"test": "PRUEBAS", "production": "PRODUCCIÓN"}


def build_ride(issuer: IssuerSettings, invoice: Invoice) -> bytes:
    header = [[build_issuer_block(issuer), build_document_block(issuer, invoice)]]
    blocks = [
        Table(header, [80 * mm, 100 * mm], style=BOX_STYLE),
        Table([[build_buyer_block(invoice)]], [180 * mm], style=BOX_STYLE),
        build_line_table(invoice),
        build_totals_table(issuer, invoice),
    ]
    output = io.BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        title=f"Factura {invoice.number}",
        leftMargin=12 * mm,
        rightMargin=12 * mm,
    )
    document.build([item for block in blocks for item in (block, Spacer(0, 5 * mm))])
    return output.getvalue()


def build_field(label: str, value: str) -> Flowable:
    return Paragraph(f"<b>{label}:</b> {escape(value)}", BODY_STYLE)


def build_issuer_block(issuer: IssuerSettings) -> list[Flowable]:
    return [
        Paragraph(escape(issuer.legal_name), HEADING_STYLE),
        build_field("Dirección matriz", issuer.address),
        build_field("Obligado a llevar contabilidad", "SI" if issuer.keeps_accounts else "NO"),
        Paragraph(RIMPE_LEGEND if issuer.is_rimpe else "", BODY_STYLE),
    ]


def build_document_block(issuer: IssuerSettings, invoice: Invoice) -> list[Flowable]:
    authorized_at = invoice.authorized_at and invoice.authorized_at.astimezone(ECUADOR_TIME_ZONE)
    return [
        Paragraph(f"FACTURA No. {invoice.number}", HEADING_STYLE),
        build_field("RUC", issuer.ruc),
        build_field("Número de autorización y clave de acceso", invoice.access_key),
        build_field("Fecha de autorización", f"{authorized_at:%d/%m/%Y %H:%M:%S}"),
        build_field("Ambiente", ENVIRONMENT_NAMES[invoice.environment]),
        build_field("Emisión", "NORMAL"),
        Spacer(0, 3 * mm),
        Code128(invoice.access_key, barHeight=12 * mm, barWidth=0.27 * mm, quiet=False),
    ]


def build_buyer_block(invoice: Invoice) -> list[Flowable]:
    return [
        build_field("Razón social / Nombres y apellidos", invoice.buyer_name),
        build_field("Identificación", invoice.buyer_tax_id),
        build_field("Dirección", invoice.buyer_address),
        build_field("Fecha de emisión", f"{invoice.issued_on:%d/%m/%Y}"),
    ]


def build_line_table(invoice: Invoice) -> Flowable:
    price = f"{invoice.subtotal:.2f}"
    rows = [
        ["Código", "Cantidad", "Descripción", "Precio unitario", "Descuento", "Total"],
        [
            PRODUCT_CODE,
            "1",
            Paragraph(escape(invoice.description), BODY_STYLE),
            price,
            "0.00",
            price,
        ],
    ]
    style = [
        *BOX_STYLE,
        ("BACKGROUND", (0, 0), (-1, 0), "#DFF1E3"),
        ("ALIGN", (3, 0), (-1, -1), "RIGHT"),
    ]
    return Table(rows, [width * mm for width in (18, 18, 70, 27, 22, 25)], style=style)


def build_totals_table(issuer: IssuerSettings, invoice: Invoice) -> Flowable:
    payment = f"{PAYMENT_METHOD_NAMES[invoice.payment_code]}, USD {invoice.total:.2f}"
    notes = [build_field("Forma de pago", payment)]
    if issuer.software_provider_ruc:
        notes.append(build_field(SOFTWARE_PROVIDER_FIELD, issuer.software_provider_ruc))
    rate = f"{invoice.iva_percent.normalize():f}%"
    rows = [
        [notes, f"Subtotal {rate}", f"{invoice.subtotal:.2f}"],
        ["", "Subtotal sin impuestos", f"{invoice.subtotal:.2f}"],
        ["", "Descuento", "0.00"],
        ["", f"IVA {rate}", f"{invoice.iva_amount:.2f}"],
        ["", "Propina", "0.00"],
        ["", "Valor total (USD)", f"{invoice.total:.2f}"],
    ]
    style = [
        *BOX_STYLE,
        ("SPAN", (0, 0), (0, -1)),
        ("ALIGN", (2, 0), (2, -1), "RIGHT"),
        ("FONTNAME", (1, -1), (-1, -1), "Helvetica-Bold"),
    ]
    return Table(rows, [106 * mm, 49 * mm, 25 * mm], style=style)
