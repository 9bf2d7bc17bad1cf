"""Finds the sales that are described like a listing, where the description sets the price."""

import math
from collections import Counter, defaultdict

from quidflip.matching.comparing.prices import MIN_SALE_COUNT
from quidflip.matching.comparing.sales import ParsedSale
from quidflip.matching.lexing.lexicon import is_colour, is_everyday_word
from quidflip.matching.parsing.titles import ParsedTitle

MIN_SIMILARITY = 0.25
# A sale must also be this similar relative to the REFERENCE_RANK-th most similar sale.
MIN_RELATIVE_SIMILARITY = 0.6
REFERENCE_RANK = 5
# A word that hardly any sale has is more often noise than a name.
UNSUPPORTED_WORD_WEIGHT = 0.5
# Sellers append the names of other colourways to be found in searches.
POSITION_DECAY = 0.85

Description = tuple[str, ...]
Vector = dict[str, float]


def list_description(title: ParsedTitle) -> Description:
    """Return the words about the subject that are not part of its name."""
    product = title.product
    name = {*product.brands, *product.models, *product.words, *product.variants, *product.nouns}
    name.update(
        value
        for dimension, values in title.details.items()
        if dimension != "code"
        for value in values
    )
    return tuple(
        word if is_everyday_word(word) else word.removesuffix("s")
        for word in title.mentions
        if word not in name
        and word not in product.category.feature_texts
        and not word.replace(".", "").isdigit()
    )


class DescriptionIndex:
    """Cosine similarity between descriptions, in which rare and early words count most."""

    def __init__(self, sales: list[ParsedSale]) -> None:
        self._sale_count = len(sales)
        self._sales_by_description: dict[Description, list[ParsedSale]] = defaultdict(list)
        self._frequencies: Counter[str] = Counter()
        for sale in sales:
            description = list_description(sale.title)
            self._sales_by_description[description].append(sale)
            self._frequencies.update(description)
        self._vectors = {words: self._build_vector(words) for words in self._sales_by_description}

    def select_similar(self, description: Description, codes: frozenset[str]) -> list[ParsedSale]:
        """Return the sales that have one of codes or resemble description."""
        vector = self._build_vector(description)
        scored_sales = []
        for words, sales in self._sales_by_description.items():
            is_equal = words == description or not codes.isdisjoint(words)
            score = 1.0 if is_equal else _calculate_similarity(vector, self._vectors[words])
            if score >= MIN_SIMILARITY:
                scored_sales += [(score, sale) for sale in sales]
        best_scores = sorted((score for score, _ in scored_sales), reverse=True)[:REFERENCE_RANK]
        sales = [
            sale
            for score, sale in scored_sales
            if score >= MIN_RELATIVE_SIMILARITY * best_scores[-1]
        ]
        if all(map(is_everyday_word, description)) and all(map(self._has_colourway_name, sales)):
            return []  # A listing that says only "black" is no "Black Cat".
        return [] if _has_other_colour(description, sales) else sales

    def _has_colourway_name(self, sale: ParsedSale) -> bool:
        return any(
            self._frequencies[word] >= MIN_SALE_COUNT and not is_everyday_word(word)
            for word in list_description(sale.title)
        )

    def _build_vector(self, description: Description) -> Vector:
        weights = {
            word: self._calculate_rarity(word) * POSITION_DECAY**index
            for index, word in enumerate(description)
        }
        norm = math.hypot(*weights.values())
        return {word: weight / norm for word, weight in weights.items()}

    def _calculate_rarity(self, word: str) -> float:
        frequency = self._frequencies[word]
        rarity = math.log(1 + self._sale_count / max(frequency, MIN_SALE_COUNT))
        return rarity if frequency >= MIN_SALE_COUNT else rarity * UNSUPPORTED_WORD_WEIGHT


def _calculate_similarity(vector: Vector, other_vector: Vector) -> float:
    shared_words = vector.keys() & other_vector.keys()
    is_partial = len(shared_words) < len(vector)
    if is_partial and all(map(is_everyday_word, shared_words)):
        return 0.0  # "Black Cat" and "Military Black" share only a colour.
    return math.fsum(vector[word] * other_vector[word] for word in shared_words)


def _has_other_colour(description: Description, sales: list[ParsedSale]) -> bool:
    """Return whether description replaces a colour that all sales have with one that none has."""
    colours = set(filter(is_colour, description))
    sale_colours = [set(filter(is_colour, sale.title.mentions)) for sale in sales]
    if not sales or colours <= set.union(*sale_colours):
        return False
    return not set.intersection(*sale_colours) <= colours
