import pytest

from quidflip.matching.categories import (
    ParcelBand,
    classify_category,
    get_parcel_band,
    list_categories,
)


@pytest.mark.parametrize(
    ("title", "expected_band"),
    [
        ("FIFA 23 PS5", ParcelBand.LARGE_LETTER),
        ("iPhone 14", ParcelBand.SMALL),
        ("Samsung S23", ParcelBand.SMALL),
        ("Nikon 35mm f/1.8", ParcelBand.SMALL),
        ("Sofa cover", ParcelBand.SMALL),
        ("PS5 with FIFA 23", ParcelBand.MEDIUM),
        ("Makita table saw", ParcelBand.MEDIUM),
        ("Icom IC-7300", ParcelBand.MEDIUM),
        ("Dyson V11", ParcelBand.LARGE),
        ("Gaming PC RTX 4070", ParcelBand.LARGE),
        ("Computer desk", ParcelBand.COLLECTION_ONLY),
        ("IKEA Malm 6 drawer chest", ParcelBand.COLLECTION_ONLY),
        ("Samsung washing machine", ParcelBand.COLLECTION_ONLY),
        ("Brompton M6L", ParcelBand.COLLECTION_ONLY),
    ],
)
def test_title_gets_the_parcel_band_of_its_category(title, expected_band):
    assert get_parcel_band(classify_category(title)) is expected_band


def test_unknown_category_is_a_medium_parcel():
    assert get_parcel_band("spacecraft") is ParcelBand.MEDIUM


def test_list_categories_has_the_category_of_a_title():
    assert classify_category("Pixel 8") in list_categories()
