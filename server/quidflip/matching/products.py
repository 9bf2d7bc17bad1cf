"""Normalised product names, for sold-price feeds and caches."""

from quidflip.matching.tokens import tokenize_title


def build_sold_query(title: str) -> str | None:
    """Return the name to ask a sold-price feed for, or None when title names no product."""
    return " ".join(tokenize_title(title)) or None


def build_product_key(title: str) -> str:
    """Return a key that is equal for titles with equal matches and sorts by candidate sales."""
    return " ".join(tokenize_title(title))
