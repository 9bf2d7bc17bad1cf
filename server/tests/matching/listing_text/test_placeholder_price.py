from decimal import Decimal

import pytest

from quidflip.matching.listing_text import is_placeholder_price


@pytest.mark.parametrize(
    ("description", "asking", "median"),
    [
        ("Offers", "0", "20"),
        ("Make me an offer", "1234", "1200"),
        ("", "1", "50.01"),
        ("", "0", "200"),
        ("Free local delivery, from a smoke free home", "0", "200"),
        ("Sim free, feel free to ask", "1", "200"),
        ("", "12345", "200"),
        ("", "123", "600"),
        ("Make me an offer", "999", "200"),
    ],
)
def test_price_is_a_placeholder(description, asking, median):
    assert is_placeholder_price("Xbox One", description, Decimal(asking), Decimal(median))


@pytest.mark.parametrize(
    ("description", "asking", "median"),
    [
        ("Free to collector", "0", "200"),
        ("", "1", "8"),
        ("", "1", "50"),
        ("", "1.01", "200"),
        ("", "123", "150"),
        ("Make me an offer", "150", "200"),
        ("Make me an offer", "999", "1100"),
    ],
)
def test_price_is_real(description, asking, median):
    assert not is_placeholder_price("Xbox One", description, Decimal(asking), Decimal(median))
