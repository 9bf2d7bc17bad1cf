from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from quidflip.marketplace.records import InvalidRecordError, ListingRecord, SaleRecord, parse_record

LISTING = {
    "id": "l1",
    "sourceUrl": "https://classifieds.example/l1",
    "title": "PS5 disc",
    "askingGBP": 250,
    "lat": 51.5,
    "lng": -0.12,
    "postedAt": "2027-01-05T10:00:00Z",
}


def test_null_and_blank_optional_fields_are_absent():
    record = parse_record(ListingRecord, LISTING | {"photoUrl": " ", "description": None})

    assert (record.photo_url, record.description) == (None, "")


def test_numeric_id_becomes_text():
    assert parse_record(ListingRecord, LISTING | {"id": 42}).id == "42"


def test_title_becomes_one_line():
    assert parse_record(ListingRecord, LISTING | {"title": " PS5\n  disc "}).title == "PS5 disc"


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"sourceUrl": "javascript:alert(1)"}, "sourceUrl must be an http or https address"),
        ({"photoUrl": "file:///photo.jpg"}, "photoUrl must be an http or https address"),
        ({"title": " "}, "title must not be empty"),
        ({"title": "PS5\x00"}, "title must not contain a NUL character"),
        ({"title": "PS5\ud83d"}, "title must be a valid string"),
        ({"title": "x" * 301}, "title must have at most 300 characters"),
        ({"askingGBP": float("nan")}, "askingGBP must be an amount, got 'nan'"),
        ({"askingGBP": True}, "askingGBP must be an amount"),
        ({"currency": "EUR"}, "currency must be GBP, got 'EUR'"),
        ({"lat": -0.12, "lng": 51.5}, "lat must be greater than or equal to 48, got '-0.12'"),
        ({"lat": "nan"}, "lat must be"),
        ({"id": "1.23457E+11"}, "id must not be a number that a spreadsheet has rounded"),
    ],
)
def test_invalid_field_is_named(changes, expected_message):
    with pytest.raises(InvalidRecordError, match=expected_message):
        parse_record(ListingRecord, LISTING | changes)


def test_sale_must_have_a_price_above_zero():
    with pytest.raises(InvalidRecordError, match="priceGBP must be greater than 0"):
        parse_record(SaleRecord, {"title": "PS5", "priceGBP": 0, "soldAt": "2027-01-02"})


@settings(derandomize=True, deadline=None, max_examples=300)
@given(
    name=st.sampled_from(list(LISTING)),
    value=st.text() | st.text("0123456789/:-+., TZ£") | st.floats() | st.integers(),
)
def test_any_value_is_refused_or_survives_a_round_trip(name, value):
    with suppress(InvalidRecordError):
        record = parse_record(ListingRecord, LISTING | {name: value})

        assert ListingRecord.model_validate_json(record.model_dump_json()) == record
