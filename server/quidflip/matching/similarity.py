"""Finds the sales that are described like a listing, where the description sets the price."""

import math
from collections import Counter, defaultdict

from quidflip.matching.lexicon import is_everyday_word
from quidflip.matching.prices import MIN_SALE_COUNT
from quidflip.matching.sales import ParsedSale
from quidflip.matching.titles import ParsedTitle

MIN_SIMILARITY = 0.3
# A sale must also be this similar relative to the REFERENCE_RANK-th most similar sale.
MIN_RELATIVE_SIMILARITY = 0.7
REFERENCE_RANK = 5
# A word that hardly any sale has is more often noise than a name.
UNSUPPORTED_WORD_WEIGHT = 0.2


def list_description(title: ParsedTitle) -> frozenset[str]:
    """Return the words about the subject that are not part of its name."""
    product = title.product
    words = title.mentions.difference(
        product.brands, product.models, product.words, product.variants, product.nouns
    )
    return frozenset(word for word in words if not word.replace(".", "").isdigit())


class DescriptionIndex:
    """Cosine similarity between descriptions, in which rare words count most."""

    def __init__(self, sales: list[ParsedSale]) -> None:
        self._sale_count = len(sales)
        self._sales_by_description: dict[frozenset[str], list[ParsedSale]] = defaultdict(list)
        self._frequencies: Counter[str] = Counter()
        for sale in sales:
            description = list_description(sale.title)
            self._sales_by_description[description].append(sale)
            self._frequencies.update(description)
        self._norms = {
            words: math.sqrt(self._sum_weights(words)) for words in self._sales_by_description
        }

    def select_similar(
        self, description: frozenset[str], codes: frozenset[str]
    ) -> list[ParsedSale]:
        """Return the sales that have one of codes or resemble description."""
        norm = math.sqrt(self._sum_weights(description))
        scored_sales = []
        for words, sales in self._sales_by_description.items():
            if words == description or not codes.isdisjoint(words):
                scored_sales += [(1.0, sale) for sale in sales]
            elif not words.isdisjoint(description) and not _are_named_differently(
                words, description
            ):
                similarity = self._sum_weights(words & description) / (norm * self._norms[words])
                scored_sales += [(similarity, sale) for sale in sales]
        best_scores = sorted((score for score, _ in scored_sales), reverse=True)[:REFERENCE_RANK]
        threshold = max(MIN_SIMILARITY, MIN_RELATIVE_SIMILARITY * min(best_scores, default=0))
        return [sale for score, sale in scored_sales if score >= threshold]

    def _sum_weights(self, words: frozenset[str]) -> float:
        return math.fsum(map(self._calculate_weight, words))

    def _calculate_weight(self, word: str) -> float:
        frequency = self._frequencies[word]
        weight = math.log(1 + self._sale_count / max(frequency, MIN_SALE_COUNT)) ** 2
        return weight if frequency >= MIN_SALE_COUNT else weight * UNSUPPORTED_WORD_WEIGHT


def _are_named_differently(words: frozenset[str], other_words: frozenset[str]) -> bool:
    """Return whether both have a name but share only colours: "Black Cat" and "Military Black"."""
    return all(map(is_everyday_word, words & other_words)) and not (
        all(map(is_everyday_word, words)) or all(map(is_everyday_word, other_words))
    )
