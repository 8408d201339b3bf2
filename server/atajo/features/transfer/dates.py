"""Reads dates without guessing whether 01/02/2024 is in January or February."""

import re
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta

from dateutil import parser

from atajo.core.clock import get_current_time
from atajo.core.errors import InvalidInputError

ISO_TIME_PATTERN = re.compile(
    r"(?P<time>\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:[\d.]+)?) ?(?P<offset>Z|[+-][\d:]+)?( UTC)?"
)
NUMERIC_DATE_PATTERN = re.compile(r"(?<![\d:./-])(\d{1,2})([./-])(\d{1,2})\2\d{2,4}")
# A spreadsheet writes a date cell that has lost its format as the days since its epoch.
SERIAL_DATE_PATTERN = re.compile(r"\d{5}([.,]\d+)?")
SPREADSHEET_EPOCH = datetime(1899, 12, 30, tzinfo=UTC)
# dateutil misreads a zone name beside an offset: "GMT-0500 (Ecuador Time)" and "+0000 UTC".
ZONE_NAME_PATTERN = re.compile(r"(GMT|UTC)(?=[+-])|(?<=[+-]\d{4}) .*")
# Supplies missing fields. Noon UTC is the same day almost everywhere, and year 1 is out of range.
DEFAULT_TIME = datetime(1, 1, 1, 12, tzinfo=UTC)
MIN_YEAR = 1995
MAX_CLOCK_SKEW = timedelta(days=1)
MAX_DATE_LENGTH = 100
MONTH_COUNT = 12


def get_leading_numbers(text: str) -> tuple[int, int] | None:
    match = NUMERIC_DATE_PATTERN.search(text)
    return (int(match[1]), int(match[3])) if match else None


def infer_day_first(texts: Iterable[str]) -> bool | None:
    """Return the order that a file's dates prove, such as 25/02/2024; None if they prove none."""
    orders = {
        numbers[0] > numbers[1]
        for numbers in map(get_leading_numbers, texts)
        if numbers and max(numbers) > MONTH_COUNT
    }
    return orders.pop() if len(orders) == 1 else None


def parse_creation_date(text: str, is_day_first: bool | None) -> datetime:
    value = parse_date(text, is_day_first)
    if value > get_current_time() + MAX_CLOCK_SKEW:
        raise InvalidInputError("invalid_date", f"The creation date {value} is in the future.")
    return value


def parse_date(cell: str, is_day_first: bool | None) -> datetime:
    """Return the time in UTC, which is also the zone of a date that names none."""
    text = cell[:MAX_DATE_LENGTH]
    try:
        value = parse_any_format(text, is_day_first).astimezone(UTC)
    except (ValueError, ArithmeticError):
        value = None
    if value is None or value.year < MIN_YEAR:
        raise InvalidInputError("invalid_date", f"{text!r} is not a date; use YYYY-MM-DD.")
    return value


def parse_any_format(text: str, is_day_first: bool | None) -> datetime:
    # The shorteners export this form, which the standard library reads much faster.
    if iso_time := ISO_TIME_PATTERN.fullmatch(text):
        return datetime.fromisoformat(iso_time["time"] + (iso_time["offset"] or "Z"))
    if SERIAL_DATE_PATTERN.fullmatch(text):
        return parse_serial_date(text)
    numbers = get_leading_numbers(text)
    if numbers and is_day_first is None and len(set(numbers)) == 2 and max(numbers) <= MONTH_COUNT:
        raise InvalidInputError(
            "ambiguous_date", f"The day and month of {text!r} are ambiguous; use YYYY-MM-DD."
        )
    value: datetime = parser.parse(
        ZONE_NAME_PATTERN.sub("", text),
        default=DEFAULT_TIME,
        dayfirst=bool(numbers and is_day_first),
    )
    return value


def parse_serial_date(text: str) -> datetime:
    if text.isdigit():
        return SPREADSHEET_EPOCH + timedelta(days=int(text), hours=DEFAULT_TIME.hour)
    offset = timedelta(days=float(text.replace(",", ".")))
    return SPREADSHEET_EPOCH + timedelta(seconds=round(offset.total_seconds()))
