from datetime import date
from decimal import Decimal

from atajo.core.settings.billing import IssuerSettings
from atajo.features.invoices.access_keys import generate_access_key
from atajo.models.invoice import Invoice
from dev.settings import DEV_ISSUER

OPTIONAL_ISSUER_VALUES = {
    "trade_name": "Atajo",
    "branch_address": "Av. 9 de Octubre 100, Guayaquil",
    "is_rimpe": True,
    "special_taxpayer_number": "5368",
    "withholding_agent_number": "1",
    "software_provider_ruc": "1760013210001",
}


def build_issuer(**values):
    return IssuerSettings(**DEV_ISSUER | values)


def build_invoice(**columns):
    issued_on = date(2027, 1, 9)
    defaults = {
        "environment": "test",
        "series": "001-001",
        "sequence_number": 42,
        "access_key": generate_access_key(build_issuer(), issued_on, 42),
        "issued_on": issued_on,
        "buyer_tax_id": "1710034065",
        "buyer_name": "María Peña",
        "buyer_address": "Calle Bolívar 12, Loja",
        "description": "Atajo para empresas, un año",
        "payment_code": "20",
        "subtotal": Decimal("120.50"),
        "iva_percent": Decimal(15),
        "iva_rate_code": "4",
    }
    return Invoice(**defaults | columns)
