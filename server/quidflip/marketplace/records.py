"""Listings and sales as they arrive. Feeds and CSV files share this one validation."""

import re
from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
    model_validator,
)
from pydantic_core import ErrorDetails

from quidflip.marketplace.field_parsers import parse_amount, parse_date, parse_timestamp
from quidflip.schemas import Schema

MAX_ID_LENGTH = 200
MAX_TITLE_LENGTH = 300
MAX_DESCRIPTION_LENGTH = 20_000
MAX_URL_LENGTH = 2_000
MAX_REPORTED_VALUE_LENGTH = 80

_HTTP_URL_PATTERN = re.compile(r"https?://[^\s/?#\\]+(?:[/?#][^\x00-\x1f]*)?", re.IGNORECASE)
_SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d(?:[.,]\d+)?E\+\d+", re.IGNORECASE)


def _validate_text(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain a NUL character")
    return text


def _validate_url(url: str) -> str:
    if not _HTTP_URL_PATTERN.fullmatch(url):
        raise ValueError("must be an http or https address")
    return url


def _validate_id(record_id: str) -> str:
    if _SCIENTIFIC_NOTATION_PATTERN.fullmatch(record_id):
        raise ValueError("must not be a number that a spreadsheet has rounded")
    return record_id


def _validate_currency(currency: str) -> str:
    if currency.upper() not in ("GBP", "£"):
        raise ValueError("must be GBP")
    return "GBP"


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


_TEXT = AfterValidator(_validate_text)
_SINGLE_LINE = AfterValidator(_collapse_whitespace)

RecordId = Annotated[str, Field(max_length=MAX_ID_LENGTH), _TEXT, AfterValidator(_validate_id)]
Line = Annotated[str, Field(max_length=MAX_TITLE_LENGTH), _TEXT, _SINGLE_LINE]
Description = Annotated[
    str,
    Field(max_length=MAX_DESCRIPTION_LENGTH),
    _TEXT,
    AfterValidator(lambda text: "\n".join(text.splitlines())),
]
HttpAddress = Annotated[str, Field(max_length=MAX_URL_LENGTH), _TEXT, AfterValidator(_validate_url)]
Amount = Annotated[Decimal, BeforeValidator(lambda value: parse_amount(str(value)))]
Timestamp = Annotated[datetime, BeforeValidator(lambda value: parse_timestamp(str(value).strip()))]
CalendarDate = Annotated[date, BeforeValidator(lambda value: parse_date(str(value).strip()))]
Boolean = Annotated[bool, BeforeValidator(lambda value: str(value).strip())]
Degrees = Annotated[
    float,
    BeforeValidator(lambda value: str(value).replace(",", ".").replace("\N{MINUS SIGN}", "-")),
]


class Record(Schema):
    model_config = ConfigDict(frozen=True, str_strip_whitespace=True, coerce_numbers_to_str=True)

    currency: Annotated[str, AfterValidator(_validate_currency)] = Field("GBP", exclude=True)

    @model_validator(mode="before")
    @classmethod
    def drop_blank_values(cls, values: object) -> object:
        """Treat an empty cell and a JSON null as an absent field."""
        if not isinstance(values, dict):
            return values
        return {
            name: value
            for name, value in values.items()
            if (value.strip() if isinstance(value, str) else value is not None)
        }


class ListingRecord(Record):
    id: RecordId
    source_url: HttpAddress
    title: Line
    photo_url: HttpAddress | None = None
    asking_gbp: Amount
    # A loose box around the UK, which rejects swapped and zeroed coordinates.
    lat: Degrees = Field(ge=48, le=62)
    lng: Degrees = Field(ge=-11, le=4)
    posted_at: Timestamp
    description: Description = ""
    seller_display: Line = ""
    removed: Boolean = False


class SaleRecord(Record):
    id: RecordId | None = None
    title: Line
    price_gbp: Amount = Field(gt=0)
    sold_at: CalendarDate
    condition: Line = ""


RecordT = TypeVar("RecordT", bound=Record)


class InvalidRecordError(Exception):
    """One record is invalid. The message names each bad field and its value."""


def parse_record(record_class: type[RecordT], values: object) -> RecordT:
    try:
        return record_class.model_validate(values)
    except ValidationError as error:
        raise InvalidRecordError("; ".join(map(_describe_error, error.errors()))) from error


def _describe_error(error: ErrorDetails) -> str:
    field_name = error["loc"][0] if error["loc"] else "record"
    if error["type"] == "missing":
        return f"{field_name} must not be empty"
    requirement = re.sub(r"^\w+ should", "must", error["msg"].removeprefix("Value error, "))
    return f"{field_name} {requirement}, got {str(error['input'])[:MAX_REPORTED_VALUE_LENGTH]!r}"
