"""Amounts and dates as people and spreadsheets write them."""

import re
import unicodedata
from datetime import date, datetime, timedelta, timezone, tzinfo
from decimal import Decimal
from functools import lru_cache

from dateutil import parser as date_parser

from quidflip.clock import LONDON, get_london_date
from quidflip.money import round_to_pence
from quidflip.schemas import MAX_AMOUNT_GBP

MIN_YEAR = 2000
MAX_YEAR = 2100
MONTH_COUNT = 12

_FREE_PATTERN = re.compile(r"free(?: to (?:a )?(?:collect(?:or)?|good home))?")
_OTHER_CURRENCY_PATTERN = re.compile(
    r"[$€¥₹]|(?<![a-z])(?:usd|eur|euros?|dollars?|aud|cad|chf|jpy|cny|inr|pln|zł|kr)(?![a-z])"
)
_AMOUNT_PATTERN = re.compile(
    r"(?:£|gbp)? ?(?P<number>-?[\d.,][\d., ']*?) ?(?:£|gbp|pounds?|quid)?"
    r" ?\(?(?:o\.?v?\.?n\.?o\.?|obo|or (?:very )?(?:near(?:est)?|best) offer|firm|no offers)?\)?"
)
_DECIMAL_POINT_PATTERN = re.compile(r"-?(?:\d+|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.\d+)?|\.\d+")
_DECIMAL_COMMA_PATTERN = re.compile(r"-?(?:\d+|[1-9]\d{0,2}(?:[. ']\d{3})+),\d{1,2}")
# "1.250" is £1.25 in the UK and £1,250 in a file saved with continental settings.
_AMBIGUOUS_PATTERN = re.compile(r"[1-9]\d{0,2}\.\d{3}")
# Spreadsheets and JSON encoders write 19.99 as 19.989999999999998.
_FLOAT_TOLERANCE = Decimal("0.000001")

_NUMERIC_DATE_PATTERN = re.compile(r"(?<![\d:./-])(\d{1,2})[/. -]+(\d{1,2})[/. -]+\d{2,4}")
_YEAR_FIRST_PATTERN = re.compile(r"\d{4}")
# The parser fills omitted parts from its default, so two defaults reveal an incomplete date.
_DEFAULT_DATES = (datetime(2000, 1, 1, tzinfo=LONDON), datetime(2004, 3, 3, tzinfo=LONDON))


def parse_amount(text: str) -> Decimal:
    """Parse an amount in pounds, such as "£1,250.00", "£80 ono" or "Free"."""
    normalized_text = " ".join(unicodedata.normalize("NFKC", text).lower().split())
    if _FREE_PATTERN.fullmatch(normalized_text):
        return Decimal("0.00")
    if _OTHER_CURRENCY_PATTERN.search(normalized_text):
        raise ValueError("must be in pounds, not in another currency")
    match = _AMOUNT_PATTERN.fullmatch(normalized_text)
    number = match["number"] if match else ""
    if _DECIMAL_POINT_PATTERN.fullmatch(number):
        amount = Decimal(re.sub("[, ']", "", number))
    elif _DECIMAL_COMMA_PATTERN.fullmatch(number):
        amount = Decimal(re.sub("[. ']", "", number).replace(",", "."))
    else:
        raise ValueError("must be an amount")
    if not 0 <= amount <= MAX_AMOUNT_GBP:
        raise ValueError(f"must be between 0 and {MAX_AMOUNT_GBP}")
    rounded_amount = round_to_pence(amount)
    if abs(amount - rounded_amount) > _FLOAT_TOLERANCE or _AMBIGUOUS_PATTERN.fullmatch(number):
        raise ValueError("must have at most 2 decimal places, and a comma between thousands")
    return rounded_amount


def get_leading_date_numbers(text: str) -> tuple[int, int] | None:
    """Return the two numbers before the year of a date such as "02/01/2027"."""
    match = _NUMERIC_DATE_PATTERN.search(text)
    return (int(match[1]), int(match[2])) if match else None


@lru_cache(maxsize=1024)
def parse_timestamp(text: str) -> datetime:
    """Parse an ISO 8601, day-first or written date. A time with no offset is UK time."""
    try:
        timestamp = datetime.fromisoformat(text)
    except ValueError:
        timestamp = _parse_written_timestamp(text)
    if not MIN_YEAR <= timestamp.year <= MAX_YEAR:
        raise ValueError(f"must have a year between {MIN_YEAR} and {MAX_YEAR}")
    return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=LONDON)


def parse_date(text: str) -> date:
    return get_london_date(parse_timestamp(text))


def _parse_written_timestamp(text: str) -> datetime:
    if text.replace(".", "", 1).isdigit():
        raise ValueError("must be a date, not a number; format the column as dates")
    is_day_first = not _YEAR_FIRST_PATTERN.match(text)
    date_numbers = get_leading_date_numbers(text)
    if is_day_first and date_numbers and date_numbers[1] > MONTH_COUNT:
        raise ValueError("must have the day before the month")
    try:
        first_result, second_result = (
            date_parser.parse(text, default=default, dayfirst=is_day_first, tzinfos=_get_time_zone)
            for default in _DEFAULT_DATES
        )
        is_complete = first_result == second_result
    except (ValueError, ArithmeticError) as error:
        raise ValueError("must be a date such as 2027-01-02, 02/01/2027 or 2 Jan 2027") from error
    if not is_complete:
        raise ValueError("must have a day, a month and a year")
    return first_result


def _get_time_zone(name: str | None, offset_seconds: int | None) -> tzinfo:
    if offset_seconds is not None:
        return timezone(timedelta(seconds=offset_seconds))
    if name in (None, "BST"):
        return LONDON
    raise ValueError(f"unknown time zone {name!r}")
