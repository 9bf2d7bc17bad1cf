"""Suggests the words that would make a vague title name one product."""

from collections import Counter
from collections.abc import Iterable

from quidflip.matching.comparing.prices import MIN_SALE_COUNT
from quidflip.matching.comparing.sales import ParsedSale
from quidflip.matching.parsing.titles import ParsedTitle
from quidflip.matching.products import build_product_name
from quidflip.matching.tokens import tokenize_query, tokenize_title

MAX_SUGGESTION_COUNT = 5


def suggest_words(listing: ParsedTitle, sales: Iterable[ParsedSale]) -> tuple[str, ...]:
    """Return what the sales' names most often add to listing's, such as "13 Pro" for "iPhone"."""
    required_tokens = set(tokenize_query(listing.display_name)) - listing.product.nouns
    known_tokens = set(tokenize_title(listing.display_name))
    name_counts = Counter(build_product_name(sale.comparable.title) for sale in sales)
    additions: Counter[str] = Counter()
    for name, count in name_counts.items():
        if name and required_tokens.issubset(tokenize_title(name)):
            words = [
                word for word in name.split() if not known_tokens.issuperset(tokenize_query(word))
            ]
            additions[" ".join(words)] += count
    frequent_additions = [
        text for text, count in additions.items() if text and count >= MIN_SALE_COUNT
    ]
    frequent_additions.sort(key=lambda text: (-additions[text], text))
    return tuple(frequent_additions[:MAX_SUGGESTION_COUNT])
