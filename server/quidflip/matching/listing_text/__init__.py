"""What a seller's wording says about the item, the ad and its price."""

from quidflip.matching.listing_text.ad_type import is_not_for_sale, is_placeholder_price
from quidflip.matching.listing_text.condition import has_faulty_words, has_locked_words

__all__ = ["has_faulty_words", "has_locked_words", "is_not_for_sale", "is_placeholder_price"]
