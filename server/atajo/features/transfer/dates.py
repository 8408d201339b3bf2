"""Reads creation dates without guessing whether 01/02/2024 is in January or February."""

import re
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta

from dateutil import parser

from atajo.core.clock import get_current_time
from atajo.core.errors import InvalidInputError

ISO_TIME_PATTERN = re.compile(r"\d{4}-\d\d-\d\d[T ]\d\d:\d\d:[\d.]+(Z|[+-][\d:]+)?")
NUMERIC_DATE_PATTERN = re.compile(r"(?<![\d:./-])(\d{1,2})([./-])(\d{1,2})\2\d{2,4}")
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
    """A date without a time zone is in UTC."""
    numbers = get_leading_numbers(text)
    if numbers and is_day_first is None and len(set(numbers)) == 2 and max(numbers) <= MONTH_COUNT:
        raise InvalidInputError(
            "ambiguous_date", f"The day and month of {text!r} are ambiguous; use YYYY-MM-DD."
        )
    try:
        value = parse_time(text[:MAX_DATE_LENGTH], bool(numbers and is_day_first))
        if value.year >= MIN_YEAR and value <= get_current_time() + MAX_CLOCK_SKEW:
            return value
    except (ValueError, ArithmeticError):
        pass
    raise InvalidInputError(
        "invalid_date", f"{text[:MAX_DATE_LENGTH]!r} is not a past date; use YYYY-MM-DD."
    )


def parse_time(text: str, is_day_first: bool) -> datetime:
    # The shorteners export this form, which the standard library reads much faster.
    if ISO_TIME_PATTERN.fullmatch(text):
        iso_time = datetime.fromisoformat(text)
        return iso_time if iso_time.tzinfo else iso_time.replace(tzinfo=UTC)
    value: datetime = parser.parse(
        ZONE_NAME_PATTERN.sub("", text), default=DEFAULT_TIME, dayfirst=is_day_first
    )
    return value
