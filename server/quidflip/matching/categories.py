"""A title's category, which sets its fee rate and parcel band."""

from enum import StrEnum

from quidflip.matching.tokens import tokenize_title

UNKNOWN_CATEGORY = "other"


class ParcelBand(StrEnum):
    LARGE_LETTER = "large_letter"
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"
    COLLECTION_ONLY = "collection_only"


_PARCEL_BANDS = {"phones": ParcelBand.SMALL, "consoles": ParcelBand.MEDIUM}
_CATEGORY_BY_TOKEN = {"iphone": "phones", "ps5": "consoles"}


def classify_category(title: str) -> str:
    categories = (_CATEGORY_BY_TOKEN.get(token) for token in tokenize_title(title))
    return next(filter(None, categories), UNKNOWN_CATEGORY)


def list_categories() -> list[str]:
    return sorted([*_PARCEL_BANDS, UNKNOWN_CATEGORY])


def get_parcel_band(category: str) -> ParcelBand:
    return _PARCEL_BANDS.get(category, ParcelBand.MEDIUM)
