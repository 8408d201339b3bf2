import pytest
from pydantic import ValidationError

from tests.features.invoices.factories import build_issuer


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({}, "4"),
        ({"iva_percent": "5.00"}, "5"),
        ({"iva_percent": "0"}, "0"),
        ({"iva_percent": "16", "iva_rate_code": "11"}, "11"),
    ],
)
def test_issuer_derives_iva_rate_code(values, expected_code):
    assert build_issuer(**values).iva_rate_code == expected_code


def test_issuer_requires_code_for_unknown_iva_rate():
    with pytest.raises(ValidationError, match="ISSUER_IVA_RATE_CODE"):
        build_issuer(iva_percent="16")


@pytest.mark.parametrize(
    "values", [{"ruc": "1790011674002"}, {"address": "Quito\nEcuador"}, {"establishment": "1"}]
)
def test_issuer_rejects_value_that_schema_forbids(values):
    with pytest.raises(ValidationError, match=next(iter(values))):
        build_issuer(**values)
