import pytest

from quidflip.geography.boundary import is_in_uk
from quidflip.geography.distance import Position, calculate_distance_miles
from quidflip.geography.errors import InvalidPostcodeError, OutsideUkError, UnknownPostcodeError
from quidflip.geography.postcodes import (
    geocode_postcode,
    geocode_postcode_or_district,
    load_centroids,
)


@pytest.mark.parametrize(
    "text", ["sw1a1aa", " SW1A  1AA ", "Sw1a\u00a01aa", "SW1A-1AA", "SW1A 1AA."]
)
def test_postcode_is_normalised(text):
    assert geocode_postcode(text).postcode == "SW1A 1AA"


@pytest.mark.parametrize(
    ("postcode", "expected_position"),
    [
        ("SW1A 1AA", Position(51.50101, -0.14159)),
        ("M1 1AE", Position(53.4835, -2.2312)),
        ("EH1 2NG", Position(55.9486, -3.1999)),
        ("CF10 3RB", Position(51.4822, -3.1812)),
        ("BT1 5GS", Position(54.5965, -5.9301)),
    ],
)
def test_city_postcode_is_within_half_a_mile(postcode, expected_position):
    assert calculate_distance_miles(geocode_postcode(postcode).position, expected_position) < 0.5


def test_unknown_sector_falls_back_to_its_district():
    assert geocode_postcode("SW1A 8AA").position == load_centroids()["SW1A"]


def test_listing_may_give_only_its_district():
    assert geocode_postcode_or_district(" sw1a ") == load_centroids()["SW1A"]


@pytest.mark.parametrize(
    "text",
    [
        "JE2 3AB",
        "gy1 1aa",
        "IM1 1AA",
        "GX11 1AA",
        "FIQQ 1ZZ",
        "D02 X285",
        "D6W XY12",
        "a65f4e2",
        "90210",
        "10001-1234",
    ],
)
def test_foreign_postcode_is_outside_the_uk(text):
    with pytest.raises(OutsideUkError):
        geocode_postcode(text)


@pytest.mark.parametrize("text", ["", "SW1A", "SW1A 1A", "SW1A 1AAA", "1234", "Leeds", "📍"])
def test_malformed_postcode_is_invalid(text):
    with pytest.raises(InvalidPostcodeError):
        geocode_postcode(text)


def test_unknown_district_is_reported():
    with pytest.raises(UnknownPostcodeError, match="ZZ9 9ZZ"):
        geocode_postcode("ZZ9 9ZZ")


def test_every_centroid_is_in_the_uk():
    assert [prefix for prefix, position in load_centroids().items() if not is_in_uk(position)] == []
