import re
from datetime import date

import pytest

from atajo.features.invoices.access_keys import compute_check_digit, generate_access_key
from tests.features.invoices.factories import build_issuer


@pytest.mark.parametrize(
    "access_key",
    [
        "0503201201176001321000110010030009900641234567814",
        "1702201205176001321000110010030001000011234567816",
        pytest.param("2111202405176001321000110010010000001241234567810", id="11 becomes 0"),
        pytest.param("0503201201176001321000110010030009900641234567611", id="10 becomes 1"),
    ],
)
def test_compute_check_digit_matches_known_key(access_key):
    assert compute_check_digit(access_key[:-1]) == int(access_key[-1])


def test_generate_access_key_orders_and_pads_fields():
    issuer = build_issuer(ruc="1760013210001", environment="production", emission_point="003")

    access_key = generate_access_key(issuer, date(2027, 3, 5), 990064)

    fields = [
        "05032027",
        "01",
        "1760013210001",
        "2",
        "001",
        "003",
        "000990064",
        r"\d{8}",
        "1",
        r"\d",
    ]
    assert re.fullmatch("".join(fields), access_key)
