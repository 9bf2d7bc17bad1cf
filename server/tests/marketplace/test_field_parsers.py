from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from quidflip.marketplace.field_parsers import parse_amount, parse_date, parse_timestamp


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [
        ("£1,250.00", "1250"),
        (" 1250.5 ", "1250.50"),
        ("£80 ono", "80"),
        ("80 O.N.O.", "80"),
        ("GBP 80", "80"),
        ("\N{FULLWIDTH DIGIT EIGHT}\N{FULLWIDTH FULL STOP}50", "8.50"),
        ("Free", "0"),
        ("12,50", "12.50"),
        ("1.250,00", "1250"),
        ("1\N{NO-BREAK SPACE}250", "1250"),
        ("19.989999999999998", "19.99"),
    ],
)
def test_parse_amount_reads_pounds(text, expected_amount):
    assert parse_amount(text) == Decimal(expected_amount)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("$80", "another currency"),
        ("80 EUR", "another currency"),
        ("€80", "another currency"),
        ("offers", "must be an amount"),
        ("80-100", "must be an amount"),
        ("NaN", "must be an amount"),
        ("1e3", "must be an amount"),
        ("1,2,3", "must be an amount"),
        ("-5", "between 0 and"),
        ("9" * 40, "between 0 and"),
        ("1.250", "2 decimal places"),
        ("12.3456", "2 decimal places"),
    ],
)
def test_parse_amount_names_the_cause_of_a_refusal(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_amount(text)


@pytest.mark.parametrize(
    "text",
    [
        "2027-01-02",
        "2027/01/02",
        "02/01/2027",
        "2/1/27",
        "02.01.2027",
        "2 Jan 2027",
        "02-Jan-27",
        "Saturday 2nd January 2027",
        "Jan 2, 2027",
        "02/01/2027 14:30",
    ],
)
def test_parse_date_reads_the_second_of_january(text):
    assert parse_date(text) == date(2027, 1, 2)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("12/25/2026", "day before the month"),
        ("2 Jan", "a day, a month and a year"),
        ("Jan 2027", "a day, a month and a year"),
        ("31/02/2027", "must be a date"),
        ("46389", "format the column as dates"),
        ("yesterday", "must be a date"),
        ("2 Jan 2027 10:00 PST", "must be a date"),
        ("0001-01-01", "must have a year between"),
    ],
)
def test_parse_date_names_the_cause_of_a_refusal(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_date(text)


@pytest.mark.parametrize(
    "text",
    ["2027-07-01T09:00:00Z", "2027-07-01 10:00", "1 Jul 2027 10:00 BST", "1 Jul 2027 09:00 GMT"],
)
def test_time_without_an_offset_is_uk_time(text):
    assert parse_timestamp(text) == datetime(2027, 7, 1, 9, tzinfo=UTC)
