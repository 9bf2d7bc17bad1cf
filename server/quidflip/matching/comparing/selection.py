"""The steps from a product's sales to a valuation, each counting the sales that it leaves out."""

from collections import Counter
from dataclasses import dataclass
from decimal import Decimal
from functools import cached_property
from typing import NamedTuple, Self

from quidflip.matching.comparing.candidates import ProductSales
from quidflip.matching.comparing.price_words import SaleGroup
from quidflip.matching.comparing.prices import (
    MIN_SALE_COUNT,
    calculate_quartiles,
    remove_outliers,
    remove_rare_editions,
)
from quidflip.matching.comparing.sales import ParsedSale, remove_duplicates
from quidflip.matching.comparing.similarity import Description, list_description
from quidflip.matching.comparing.versions import (
    include_smaller_capacities,
    select_compatible,
    select_condition,
    select_near_median,
    select_version,
)
from quidflip.matching.lexing.terms import Role
from quidflip.matching.parsing.details import Details
from quidflip.matching.parsing.product_identity import Product
from quidflip.matching.parsing.titles import ParsedTitle
from quidflip.matching.results import ExclusionReason, Match, NoMatch, NoMatchReason

# The upper quartile may be this many times the lower one.
MAX_PRICE_SPREAD = Decimal("1.8")
MAX_PRICE_SPREAD_WITHOUT_MODEL = Decimal("1.5")
MAX_OUTLIER_SHARE = 0.4


class Version(NamedTuple):
    """What a listing says about its item beyond the product's name."""

    details: tuple[tuple[str, frozenset[str]], ...]
    description: Description | None  # None where the description does not set the price.
    is_new: bool
    is_computer: bool

    @classmethod
    def from_title(cls, title: ParsedTitle) -> Self:
        is_described = title.product.category.is_colour_significant
        return cls(
            details=tuple(title.details.items()),
            description=list_description(title) if is_described else None,
            is_new=bool(title.conditions) and Role.FAULTY not in title.conditions,
            is_computer=title.product.category.has_components,
        )


@dataclass(frozen=True, eq=False)
class Selection:
    sales: list[ParsedSale]
    exclusion_counts: Counter[ExclusionReason]

    @cached_property
    def price_tree(self) -> SaleGroup:
        return SaleGroup(self.sales)

    def keep_sales(self, sales: list[ParsedSale], reason: ExclusionReason) -> "Selection":
        """Return a selection of sales, with the others counted under reason."""
        return Selection(
            sales, self.exclusion_counts + Counter({reason: len(self.sales) - len(sales)})
        )


def select_version_sales(product_sales: ProductSales, version: Version) -> Selection:
    details = dict(version.details)
    selection = Selection(product_sales.sales, product_sales.exclusion_counts)
    if version.description is not None and selection.sales:
        codes = details.get("code", frozenset())
        sales = product_sales.description_index.select_similar(version.description, codes)
        selection = selection.keep_sales(sales, ExclusionReason.OTHER_VARIANT)
    if not version.is_new:
        sales = [sale for sale in selection.sales if Role.SEALED not in sale.conditions]
        selection = selection.keep_sales(sales, ExclusionReason.SEALED)
    sales = select_version(details, selection.sales)
    if version.is_computer and len(sales) < MIN_SALE_COUNT:
        # Computers come in so many configurations that lesser ones stand in for a rare one.
        sales = select_version(
            include_smaller_capacities(details, selection.sales), selection.sales
        )
    version_sales = selection.sales
    selection = selection.keep_sales(sales, ExclusionReason.OTHER_VARIANT)
    selection = selection.keep_sales(
        select_condition(selection.sales, is_new=version.is_new), ExclusionReason.SEALED
    )
    if not 0 < len(selection.sales) < MIN_SALE_COUNT:
        return selection
    reasons = dict.fromkeys(version_sales, ExclusionReason.OTHER_VARIANT)
    if version.description is None:
        reasons |= product_sales.uncertain_sales
    return _complete_sample(selection, reasons, details)


def _complete_sample(
    selection: Selection, reasons: dict[ParsedSale, ExclusionReason], details: Details
) -> Selection:
    """Restore the used sales among reasons that fit details and sold at selection's price."""
    nearby_sales = select_compatible(details, select_near_median(list(reasons), selection.sales))
    used_sales = [sale for sale in nearby_sales if not (sale.conditions or sale.is_faulty)]
    sales = remove_duplicates(selection.sales + used_sales)
    restored_counts = Counter(reasons[sale] for sale in sales if sale not in selection.sales)
    return Selection(sales, selection.exclusion_counts - restored_counts)


def get_max_price_spread(product: Product) -> Decimal:
    """Return how far prices may disagree. A name of words alone needs closer agreement."""
    return MAX_PRICE_SPREAD if product.models or product.lines else MAX_PRICE_SPREAD_WITHOUT_MODEL


def value_selection(selection: Selection, group: SaleGroup, max_spread: Decimal) -> Match | NoMatch:
    """Return the valuation from a group of selection, with matched_query and category empty."""
    selection = selection.keep_sales(
        remove_rare_editions(group.sales), ExclusionReason.OTHER_VARIANT
    )
    min_sale_count = len(selection.sales) * (1 - MAX_OUTLIER_SHARE)
    selection = selection.keep_sales(remove_outliers(selection.sales), ExclusionReason.OUTLIER)
    sale_count = len(selection.sales)
    if sale_count < min_sale_count:
        return NoMatch(NoMatchReason.INCONSISTENT_PRICES, sale_count)
    if sale_count < MIN_SALE_COUNT:
        return NoMatch(NoMatchReason.TOO_FEW_SALES, sale_count)
    lower_quartile, median, upper_quartile = calculate_quartiles(selection.sales)
    if upper_quartile > lower_quartile * max_spread:
        return NoMatch(NoMatchReason.INCONSISTENT_PRICES, sale_count)
    comparables = [sale.comparable for sale in selection.sales]
    comparables.sort(key=lambda comparable: (-comparable.sold_at.toordinal(), comparable.id))
    return Match(
        matched_query="",
        category="",
        comparables=tuple(comparables),
        median_gbp=median,
        lower_quartile_gbp=lower_quartile,
        upper_quartile_gbp=upper_quartile,
        exclusion_counts=dict(sorted(selection.exclusion_counts.items())),
    )
