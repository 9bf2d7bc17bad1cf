"""Sorts the sales that share a listing's index tokens into its product's and the others."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from decimal import Decimal
from functools import cached_property

from quidflip.matching.comparing.comparison import Relation, compare_products
from quidflip.matching.comparing.ranges import (
    find_name_suffix,
    is_name_incomplete,
    select_described_sales,
)
from quidflip.matching.comparing.sales import ParsedSale, remove_duplicates
from quidflip.matching.comparing.similarity import DescriptionIndex, list_description
from quidflip.matching.comparing.versions import confirm_by_price, select_near_median
from quidflip.matching.lexing.lexicon import is_everyday_word
from quidflip.matching.parsing.offers import OfferKind
from quidflip.matching.parsing.product_identity import Product
from quidflip.matching.results import ExclusionReason

MAX_MORE_SPECIFIC_RATIO = 3

_UNCERTAIN_KINDS = frozenset({OfferKind.ITEM, OfferKind.ACCESSORY, OfferKind.PART})
_REASONS_BY_KIND = {
    OfferKind.ITEM: ExclusionReason.OTHER_VARIANT,
    OfferKind.ACCESSORY: ExclusionReason.ACCESSORY,
    OfferKind.PART: ExclusionReason.PART,
    OfferKind.BOX_ONLY: ExclusionReason.BOX_ONLY,
    OfferKind.LOT: ExclusionReason.LOT,
    OfferKind.REPLICA: ExclusionReason.OTHER_VARIANT,
}


@dataclass(eq=False)
class ProductSales:
    """The distinct working sales of one product, in all its versions."""

    product: Product
    sales: list[ParsedSale] = field(default_factory=list)
    # Excluded sales that may be of the product, with the reason that they are counted under.
    uncertain_sales: dict[ParsedSale, ExclusionReason] = field(default_factory=dict)
    more_specific_count: int = 0
    exclusion_counts: Counter[ExclusionReason] = field(default_factory=Counter)

    def add_sales(self, sales: list[ParsedSale]) -> None:
        """Add sales, except the faulty ones and repeats of one title at one price on one day."""
        working_sales = [sale for sale in sales if not sale.is_faulty]
        distinct_sales = remove_duplicates(working_sales)
        self.exclusion_counts[ExclusionReason.FAULTY] += len(sales) - len(working_sales)
        self.exclusion_counts[ExclusionReason.DUPLICATE] += len(working_sales) - len(distinct_sales)
        self.sales += distinct_sales

    def exclude_sales(self, sales: Iterable[ParsedSale], relation: Relation) -> None:
        """Count sales that have relation to the product."""
        kind = self.product.kind
        for sale in sales:
            reason = _get_exclusion_reason(sale, kind, relation)
            self.exclusion_counts[reason] += 1
            if relation is Relation.MORE_SPECIFIC and sale.title.product.kind is kind:
                self.more_specific_count += 1
            if relation is Relation.UNCERTAIN and kind is OfferKind.ITEM:
                self.uncertain_sales[sale] = reason

    @cached_property
    def is_product_range(self) -> bool:
        """Whether the sales show that the name covers several products, as "iPad" does."""
        if self.more_specific_count + self._count_other_names() > MAX_MORE_SPECIFIC_RATIO * len(
            self.sales
        ):
            return True
        return is_name_incomplete(self.product, self.sales)

    def _count_other_names(self) -> int:
        """Count the uncertain sales that add a model, or a word and another price."""
        if self.product.models:
            return 0
        sales = [sale for sale in self.uncertain_sales if sale.title.product.kind is OfferKind.ITEM]
        nearby_sales = select_near_median(sales, self.sales) if self.sales else []
        return len(sales) - sum(not sale.title.product.models for sale in nearby_sales)

    @cached_property
    def name_suffix(self) -> str | None:
        return find_name_suffix(self.product, self.sales)

    def has_words(self, words: frozenset[str], median_gbp: Decimal) -> bool:
        """Return whether each of words is in a sale at over half of median_gbp."""
        if not words or not self._has_descriptions:
            return True  # Sales with a bare model cannot tell.
        return all(self._max_prices_gbp.get(word, 0) > median_gbp / 2 for word in words)

    @cached_property
    def _max_prices_gbp(self) -> dict[str, Decimal]:
        sales = sorted(self.sales, key=lambda sale: sale.log_price)
        return {word: sale.comparable.price_gbp for sale in sales for word in sale.title.mentions}

    @cached_property
    def _has_descriptions(self) -> bool:
        words = (word for sale in self.sales for word in list_description(sale.title))
        return not all(map(is_everyday_word, words))

    @cached_property
    def description_index(self) -> DescriptionIndex:
        return DescriptionIndex(self.sales)


class CandidateSales:
    def __init__(self, sales: Iterable[ParsedSale]) -> None:
        self._sales_by_product: dict[Product, list[ParsedSale]] = defaultdict(list)
        self.sales = sorted(sales, key=lambda sale: sale.comparable.id)
        for sale in self.sales:
            self._sales_by_product[sale.title.product].append(sale)
        self.name_words = frozenset(
            word for product in self._sales_by_product for word in product.words
        )

    def select_product(self, product: Product, mentions: frozenset[str]) -> ProductSales:
        result = ProductSales(product)
        uncertain_sales: list[ParsedSale] = []
        for sale_product, sales in self._sales_by_product.items():
            relation = compare_products(product, mentions, sale_product)
            if relation is Relation.SAME and sale_product.kind is product.kind:
                result.add_sales(sales)
            elif relation in (Relation.SAME, Relation.UNCERTAIN) and _can_be_item(sale_product):
                uncertain_sales += sales
            elif relation is not Relation.UNRELATED:
                result.exclude_sales(sales, relation)
        confirmed_sales = _confirm_sales(product, uncertain_sales, result.sales)
        result.add_sales(confirmed_sales)
        confirmed_set = set(confirmed_sales)
        other_sales = (sale for sale in uncertain_sales if sale not in confirmed_set)
        result.exclude_sales(other_sales, Relation.UNCERTAIN)
        return result


def _can_be_item(product: Product) -> bool:
    """Return whether the title may only mention an extra, as "lens, original box" does."""
    return product.kind in _UNCERTAIN_KINDS or "box" in product.nouns


def _confirm_sales(
    product: Product, uncertain_sales: list[ParsedSale], sales: list[ParsedSale]
) -> list[ParsedSale]:
    if product.kind is not OfferKind.ITEM:
        return []
    if sales or product.models or product.lines:
        return confirm_by_price(uncertain_sales, sales)
    return select_described_sales(product, uncertain_sales)


def _get_exclusion_reason(sale: ParsedSale, kind: OfferKind, relation: Relation) -> ExclusionReason:
    sale_kind = sale.title.product.kind
    if sale_kind is kind:
        is_accessory = relation is Relation.OTHER_TYPE
        return ExclusionReason.ACCESSORY if is_accessory else ExclusionReason.OTHER_VARIANT
    # "iPhone 13 cracked screen" is a faulty phone, although it ends with the name of a part.
    is_faulty_item = sale_kind is OfferKind.PART and sale.is_faulty
    return ExclusionReason.FAULTY if is_faulty_item else _REASONS_BY_KIND[sale_kind]
