"""Suggests the words that would make a vague title name one product."""

from collections import Counter
from collections.abc import Iterable

from quidflip.matching.prices import MIN_SALE_COUNT
from quidflip.matching.sales import ParsedSale
from quidflip.matching.tokens import tokenize_title

MAX_SUGGESTION_COUNT = 5


def suggest_words(title: str, sales: Iterable[ParsedSale]) -> tuple[str, ...]:
    """Return what the sales' names most often add to title, such as "13 Pro" for "iPhone"."""
    known_tokens = {word for token in tokenize_title(title) for word in token.split()}
    additions: Counter[str] = Counter()
    for sale in sales:
        words = [
            word for word in sale.title.display_name.split() if word.lower() not in known_tokens
        ]
        additions[" ".join(words)] += 1
    ranked_additions = sorted(additions, key=lambda addition: (-additions[addition], addition))
    return tuple(
        addition
        for addition in ranked_additions
        if addition and additions[addition] >= MIN_SALE_COUNT
    )[:MAX_SUGGESTION_COUNT]
