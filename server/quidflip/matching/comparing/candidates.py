"""Sorts the sales that share a listing's index tokens into its product's and the others."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from functools import cached_property

from quidflip.matching.comparing.comparison import Relation, compare_products
from quidflip.matching.comparing.sales import ParsedSale
from quidflip.matching.comparing.similarity import DescriptionIndex
from quidflip.matching.parsing.offers import OfferKind
from quidflip.matching.parsing.product_identity import Product
from quidflip.matching.results import ExclusionReason

MAX_MORE_SPECIFIC_RATIO = 3
MIN_MAIN_MODEL_SHARE = 0.8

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

    sales: list[ParsedSale] = field(default_factory=list)
    more_specific_sales: list[ParsedSale] = field(default_factory=list)
    exclusion_counts: Counter[ExclusionReason] = field(default_factory=Counter)

    @cached_property
    def is_product_range(self) -> bool:
        """Whether the sales show that the name covers several products, as "iPad" does."""
        if len(self.more_specific_sales) > MAX_MORE_SPECIFIC_RATIO * len(self.sales):
            return True
        model_counts = Counter(
            sale.title.product.models
            for sale in self.sales
            if sale.title.product.has_specific_model
        )
        return max(model_counts.values(), default=0) < MIN_MAIN_MODEL_SHARE * model_counts.total()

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
        result = ProductSales()
        for sale_product, sales in self._sales_by_product.items():
            relation = compare_products(product, mentions, sale_product)
            if relation is Relation.UNRELATED:
                continue
            if sale_product.kind is not product.kind:
                _count_other_kind(sales, result.exclusion_counts)
            elif relation is Relation.SAME:
                result.sales += _select_usable(sales, result.exclusion_counts)
            elif relation is Relation.OTHER_TYPE:
                result.exclusion_counts[ExclusionReason.ACCESSORY] += len(sales)
            else:
                result.exclusion_counts[ExclusionReason.OTHER_VARIANT] += len(sales)
                if relation is Relation.MORE_SPECIFIC:
                    result.more_specific_sales += sales
        return result


def _count_other_kind(sales: list[ParsedSale], counts: Counter[ExclusionReason]) -> None:
    for sale in sales:
        kind = sale.title.product.kind
        # "iPhone 13 cracked screen" is a faulty phone, although it ends with the name of a part.
        is_faulty_item = kind is OfferKind.PART and sale.is_faulty
        counts[ExclusionReason.FAULTY if is_faulty_item else _REASONS_BY_KIND[kind]] += 1


def _select_usable(sales: list[ParsedSale], counts: Counter[ExclusionReason]) -> list[ParsedSale]:
    """Drop the faulty sales, and repeats of one title at one price on one day."""
    working_sales = [sale for sale in sales if not sale.is_faulty]
    distinct_sales = {
        (
            *sale.comparable.title.casefold().split(),
            sale.comparable.price_gbp,
            sale.comparable.sold_at,
        ): sale
        for sale in reversed(working_sales)
    }
    counts[ExclusionReason.FAULTY] += len(sales) - len(working_sales)
    counts[ExclusionReason.DUPLICATE] += len(working_sales) - len(distinct_sales)
    return list(distinct_sales.values())
