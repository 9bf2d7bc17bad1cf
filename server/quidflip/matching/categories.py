"""A title's category, which sets its fee rate and parcel band."""

from quidflip.matching.lexing.vocabulary_files import CATEGORIES, UNKNOWN_CATEGORY, ParcelBand
from quidflip.matching.parsing.titles import parse_title

__all__ = [
    "UNKNOWN_CATEGORY",
    "ParcelBand",
    "classify_category",
    "get_parcel_band",
    "list_categories",
]


def classify_category(title: str) -> str:
    return parse_title(title).category


def list_categories() -> list[str]:
    return sorted(CATEGORIES)


def get_parcel_band(category: str) -> ParcelBand:
    return CATEGORIES.get(category, CATEGORIES[UNKNOWN_CATEGORY]).parcel_band
