"""What a seller's wording says about the item, the ad and its price."""

import re
from decimal import Decimal


def has_faulty_words(text: str) -> bool:
    pattern = r"(?<!no )\b(?:spares|repairs?|cracked|faulty|broken|not working|for parts)\b"
    return re.search(pattern, text.lower()) is not None


def has_locked_words(text: str) -> bool:
    return re.search(r"(?<!not )\b(?:locked|blacklisted)\b", text.lower()) is not None


def is_not_for_sale(title: str, description: str) -> bool:
    return re.search(r"^wanted\b|\bwe buy\b", f"{title}\n{description}".lower()) is not None


def is_placeholder_price(
    title: str, description: str, asking_gbp: Decimal, sold_median_gbp: Decimal | None
) -> bool:
    is_giveaway = "free" in f"{title}\n{description}".lower()
    return asking_gbp <= 1 and (sold_median_gbp or 0) > 50 and not is_giveaway
