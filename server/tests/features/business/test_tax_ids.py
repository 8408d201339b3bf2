import pytest
from hypothesis import given
from hypothesis import strategies as st

from atajo.features.business.tax_ids import normalize_tax_id

CEDULA = "1710034065"


@pytest.mark.parametrize(
    "tax_id",
    [
        pytest.param(CEDULA, id="cédula"),
        pytest.param("0960000008", id="cédula with third digit 6"),
        pytest.param("3000000004", id="cédula issued abroad"),
        pytest.param(f"{CEDULA}001", id="person RUC"),
        pytest.param("1790011674001", id="company RUC"),
        pytest.param("1790011675001", id="company RUC that fails the legacy checksum"),
        pytest.param("1760013210001", id="public RUC"),
    ],
)
def test_normalize_tax_id_accepts_valid_id(tax_id):
    assert normalize_tax_id(tax_id) == tax_id


def test_normalize_tax_id_removes_separators():
    assert normalize_tax_id(" 171.003.406-5 ") == CEDULA


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("", id="empty"),
        pytest.param(CEDULA[:9], id="too short"),
        pytest.param(f"{CEDULA}01", id="12 digits"),
        pytest.param("2590011674001", id="unknown province"),
        pytest.param("1710034066001", id="person RUC with a wrong check digit"),
        pytest.param("1790011674000", id="zero suffix"),
        pytest.param("9999999999999", id="consumidor final"),
        pytest.param("۱۷۱۰۰۳۴۰۶۵", id="non-ASCII digits"),
    ],
)
def test_normalize_tax_id_rejects_invalid_id(text):
    assert normalize_tax_id(text) is None


@given(index=st.integers(0, 9), increment=st.integers(1, 9))
def test_normalize_tax_id_rejects_any_single_digit_error_in_cedula(index, increment):
    digit = (int(CEDULA[index]) + increment) % 10

    assert normalize_tax_id(f"{CEDULA[:index]}{digit}{CEDULA[index + 1 :]}") is None
