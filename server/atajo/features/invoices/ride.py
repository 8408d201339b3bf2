"""The RIDE: an authorized invoice's printable form, in Spanish as SRI prescribes.

Its values come from the signed XML, so a later change of the issuer's settings cannot alter it.
"""

import io
from datetime import datetime
from decimal import Decimal
from xml.sax.saxutils import escape

from lxml import etree
from reportlab.graphics.barcode.code128 import Code128
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Paragraph, SimpleDocTemplate, Spacer, Table

from atajo.core.clock import ECUADOR_TIME_ZONE
from atajo.features.invoices.payment_methods import PAYMENT_METHOD_NAMES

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
ENVIRONMENT_NAMES = {"1": "PRUEBAS", "2": "PRODUCCIÓN"}
ISSUER_LABELS = {
    "nombreComercial": "Nombre comercial",
    "dirMatriz": "Dirección matriz",
    "dirEstablecimiento": "Dirección sucursal",
    "contribuyenteEspecial": "Contribuyente especial No.",
    "obligadoContabilidad": "Obligado a llevar contabilidad",
    "agenteRetencion": "Agente de retención, resolución No.",
}
BUYER_LABELS = {
    "razonSocialComprador": "Razón social / Nombres y apellidos",
    "identificacionComprador": "Identificación",
    "direccionComprador": "Dirección",
    "fechaEmision": "Fecha de emisión",
}
LINE_LABELS = {
    "codigoPrincipal": "Código",
    "cantidad": "Cantidad",
    "descripcion": "Descripción",
    "precioUnitario": "Precio unitario",
    "descuento": "Descuento",
    "precioTotalSinImpuesto": "Total",
}

# The text of each element of the factura, by tag. With one line, repeated tags have one value.
Values = dict[str, str]


def build_ride(signed_xml: bytes, authorized_at: datetime) -> bytes:
    factura = etree.fromstring(signed_xml)
    values = {element.tag: element.text for element in factura.iter()}
    additional_fields = {
        field.get("nombre"): field.text for field in factura.iter("campoAdicional")
    }
    title = f"FACTURA No. {values['estab']}-{values['ptoEmi']}-{values['secuencial']}"
    header = [[build_issuer_block(values), build_document_block(values, title, authorized_at)]]
    blocks = [
        Table(header, [80 * mm, 100 * mm], style=BOX_STYLE),
        Table([[build_fields(values, BUYER_LABELS)]], [180 * mm], style=BOX_STYLE),
        build_line_table(values),
        build_totals_table(values, additional_fields),
    ]
    output = io.BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        title=title,
        leftMargin=12 * mm,
        rightMargin=12 * mm,
        topMargin=12 * mm,
        bottomMargin=12 * mm,
    )
    document.build([item for block in blocks for item in (block, Spacer(0, 5 * mm))])
    return output.getvalue()


def build_field(label: str, value: str) -> Flowable:
    return Paragraph(f"<b>{escape(label)}:</b> {escape(value)}", BODY_STYLE)


def build_fields(values: Values, labels: dict[str, str]) -> list[Flowable]:
    return [build_field(label, values[tag]) for tag, label in labels.items() if tag in values]


def build_issuer_block(values: Values) -> list[Flowable]:
    return [
        Paragraph(escape(values["razonSocial"]), HEADING_STYLE),
        *build_fields(values, ISSUER_LABELS),
        Paragraph(values.get("contribuyenteRimpe", ""), BODY_STYLE),
    ]


def build_document_block(values: Values, title: str, authorized_at: datetime) -> list[Flowable]:
    local_time = authorized_at.astimezone(ECUADOR_TIME_ZONE)
    return [
        Paragraph(title, HEADING_STYLE),
        build_field("RUC", values["ruc"]),
        build_field("Número de autorización y clave de acceso", values["claveAcceso"]),
        build_field("Fecha de autorización", f"{local_time:%d/%m/%Y %H:%M:%S}"),
        build_field("Ambiente", ENVIRONMENT_NAMES[values["ambiente"]]),
        build_field("Emisión", "NORMAL"),
        Spacer(0, 3 * mm),
        Code128(
            values["claveAcceso"],
            barHeight=12 * mm,
            barWidth=0.27 * mm,
            lquiet=3 * mm,
            rquiet=3 * mm,
        ),
    ]


def build_line_table(values: Values) -> Flowable:
    cells = values | {"descripcion": Paragraph(escape(values["descripcion"]), BODY_STYLE)}
    rows = [list(LINE_LABELS.values()), [cells[tag] for tag in LINE_LABELS]]
    style = [
        *BOX_STYLE,
        ("BACKGROUND", (0, 0), (-1, 0), "#DFF1E3"),
        ("ALIGN", (3, 0), (-1, -1), "RIGHT"),
    ]
    return Table(rows, [width * mm for width in (18, 18, 70, 27, 22, 25)], style=style)


def build_totals_table(values: Values, additional_fields: dict[str, str]) -> Flowable:
    payment = f"{PAYMENT_METHOD_NAMES[values['formaPago']]}, USD {values['total']}"
    notes = {"Forma de pago": payment} | additional_fields
    rate = f"{Decimal(values['tarifa']).normalize():f}%"
    rows = [
        [
            list(map(build_field, notes, notes.values())),
            f"Subtotal {rate}",
            values["baseImponible"],
        ],
        ["", "Subtotal sin impuestos", values["totalSinImpuestos"]],
        ["", "Descuento", values["totalDescuento"]],
        ["", f"IVA {rate}", values["valor"]],
        ["", "Propina", values["propina"]],
        ["", "Valor total (USD)", values["importeTotal"]],
    ]
    style = [
        *BOX_STYLE,
        ("SPAN", (0, 0), (0, -1)),
        ("ALIGN", (2, 0), (2, -1), "RIGHT"),
        ("FONTNAME", (1, -1), (-1, -1), "Helvetica-Bold"),
    ]
    return Table(rows, [106 * mm, 49 * mm, 25 * mm], style=style)
