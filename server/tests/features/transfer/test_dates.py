from datetime import datetime

import pytest

from atajo.core.errors import InvalidInputError
from atajo.features.transfer.dates import infer_day_first, parse_creation_date


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2024-02-01T10:30:00.000Z", "2024-02-01T10:30Z"),
        ("2024-02-01T10:30:00-05:00", "2024-02-01T15:30Z"),
        ("2024-02-01 10:30:00 +0000 UTC", "2024-02-01T10:30Z"),
        ("2024-02-01 10:30:00", "2024-02-01T10:30Z"),
        ("2024/02/01", "2024-02-01T12:00Z"),
        ("February 1, 2024 10:30 PM", "2024-02-01T22:30Z"),
        ("Thu Feb 01 2024 10:30:00 GMT-0500 (Ecuador Time)", "2024-02-01T15:30Z"),
        ("25/02/2024", "2024-02-25T12:00Z"),
        ("2/25/24 8:05", "2024-02-25T08:05Z"),
        ("03.03.2024", "2024-03-03T12:00Z"),
        ("45323", "2024-02-01T12:00Z"),
        ("45323,4375", "2024-02-01T10:30Z"),
    ],
)
def test_parse_creation_date_reads_unambiguous_date(text, expected):
    assert parse_creation_date(text, is_day_first=None) == datetime.fromisoformat(expected)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("01/02/2024", "ambiguous_date"),
        ("1.2.24 10:30", "ambiguous_date"),
        ("10:30 01-02-2024", "ambiguous_date"),
        ("yesterday", "invalid_date"),
        ("12345", "invalid_date"),
        ("Feb 1", "invalid_date"),
        ("2024-02-30", "invalid_date"),
        ("2999-01-01", "invalid_date"),
        ("2024-02-01 10:30 +9900", "invalid_date"),
    ],
)
def test_parse_creation_date_refuses_unusable_date(text, expected_code):
    with pytest.raises(InvalidInputError) as error:
        parse_creation_date(text, is_day_first=None)

    assert error.value.code == expected_code


@pytest.mark.parametrize(("is_day_first", "expected_month"), [(True, 2), (False, 1)])
def test_parse_creation_date_applies_known_order(is_day_first, expected_month):
    assert parse_creation_date("01/02/2024", is_day_first).month == expected_month


def test_parse_creation_date_ignores_day_first_for_iso_date():
    assert parse_creation_date("2024-01-02", is_day_first=True).month == 1


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["01/02/2024", "25/02/2024"], True),
        (["01/02/2024", "02/25/2024"], False),
        (["01/02/2024", "2024-02-25"], None),
        (["25/02/2024", "02/25/2024"], None),
    ],
)
def test_infer_day_first_returns_only_a_proven_order(texts, expected):
    assert infer_day_first(texts) is expected
