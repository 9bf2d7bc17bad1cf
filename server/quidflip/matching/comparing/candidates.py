"""Sorts the sales that share a listing's index tokens into its product's and the others."""

from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import cached_property

from quidflip.matching.comparing.comparison import Relation, compare_products
from quidflip.matching.comparing.sales import ParsedSale
from quidflip.matching.comparing.similarity import DescriptionIndex, list_description
from quidflip.matching.comparing.versions import confirm_by_price
from quidflip.matching.lexing.lexicon import is_everyday_word
from quidflip.matching.parsing.offers import OfferKind
from quidflip.matching.parsing.product_identity import Product
from quidflip.matching.results import Comparable, ExclusionReason

MAX_MORE_SPECIFIC_RATIO = 3
MIN_PLAIN_NAME_COUNT = 2
MIN_MAIN_MODEL_SHARE = 0.8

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

    sales: list[ParsedSale] = field(default_factory=list)
    more_specific_count: int = 0
    exclusion_counts: Counter[ExclusionReason] = field(default_factory=Counter)

    def add_sales(self, sales: list[ParsedSale]) -> None:
        """Add sales, except the faulty ones and repeats of one title at one price on one day."""
        working_sales = [sale for sale in sales if not sale.is_faulty]
        distinct_sales = {
            _build_duplicate_key(sale.comparable): sale for sale in reversed(working_sales)
        }
        self.exclusion_counts[ExclusionReason.FAULTY] += len(sales) - len(working_sales)
        self.exclusion_counts[ExclusionReason.DUPLICATE] += len(working_sales) - len(distinct_sales)
        self.sales += distinct_sales.values()

    def exclude_sales(
        self, sales: Iterable[ParsedSale], kind: OfferKind, relation: Relation
    ) -> None:
        """Count sales that have relation to a listing of kind."""
        for sale in sales:
            self.exclusion_counts[_get_exclusion_reason(sale, kind, relation)] += 1
            if relation is Relation.MORE_SPECIFIC and sale.title.product.kind is kind:
                self.more_specific_count += 1

    @cached_property
    def is_product_range(self) -> bool:
        """Whether the sales show that the name covers several products, as "iPad" does."""
        if self.more_specific_count > MAX_MORE_SPECIFIC_RATIO * len(self.sales):
            return True
        products = [sale.title.product for sale in self.sales]
        if sum(not product.models for product in products) >= MIN_PLAIN_NAME_COUNT:
            return False
        counts = Counter(product.models[0] for product in products if product.has_specific_model)
        # "1210" counts towards "SL1210".
        main_count = max(
            (
                sum(counts[model] for model in counts if main_model.endswith(model))
                for main_model, _ in counts.most_common(2)
            ),
            default=0,
        )
        return main_count < MIN_MAIN_MODEL_SHARE * counts.total()

    def has_words(self, words: frozenset[str]) -> bool:
        """Return whether some sale has each of words. Sales with a bare model cannot tell."""
        return not self._known_words or words <= self._known_words

    @cached_property
    def _known_words(self) -> frozenset[str]:
        words = {word for sale in self.sales for word in list_description(sale.title)}
        if all(map(is_everyday_word, words)):
            return frozenset()
        return frozenset(word for sale in self.sales for word in sale.title.mentions)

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
        uncertain_sales: list[ParsedSale] = []
        for sale_product, sales in self._sales_by_product.items():
            relation = compare_products(product, mentions, sale_product)
            if relation is Relation.SAME and sale_product.kind is product.kind:
                result.add_sales(sales)
            elif (
                relation in (Relation.SAME, Relation.UNCERTAIN)
                and sale_product.kind in _UNCERTAIN_KINDS
            ):
                uncertain_sales += sales
            elif relation is not Relation.UNRELATED:
                result.exclude_sales(sales, product.kind, relation)
        is_item = product.kind is OfferKind.ITEM
        confirmed_sales = confirm_by_price(uncertain_sales, result.sales) if is_item else []
        result.add_sales(confirmed_sales)
        other_sales = set(uncertain_sales).difference(confirmed_sales)
        relation = Relation.OTHER_VARIANT if product.models else Relation.MORE_SPECIFIC
        result.exclude_sales(other_sales, product.kind, relation)
        return result


def _get_exclusion_reason(sale: ParsedSale, kind: OfferKind, relation: Relation) -> ExclusionReason:
    sale_kind = sale.title.product.kind
    if sale_kind is kind:
        is_accessory = relation is Relation.OTHER_TYPE
        return ExclusionReason.ACCESSORY if is_accessory else ExclusionReason.OTHER_VARIANT
    # "iPhone 13 cracked screen" is a faulty phone, although it ends with the name of a part.
    is_faulty_item = sale_kind is OfferKind.PART and sale.is_faulty
    return ExclusionReason.FAULTY if is_faulty_item else _REASONS_BY_KIND[sale_kind]


def _build_duplicate_key(comparable: Comparable) -> tuple[str, Decimal, date]:
    return " ".join(comparable.title.casefold().split()), comparable.price_gbp, comparable.sold_at
