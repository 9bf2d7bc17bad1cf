"""Narrows the sales of a product to the version and condition that a listing offers."""

import math
import re
from collections import defaultdict

from quidflip.matching.details import Details
from quidflip.matching.prices import MIN_SALE_COUNT, calculate_median_log_price
from quidflip.matching.sales import ParsedSale
from quidflip.matching.terms import Role

# Groups of sales whose median prices are within 10% count as equal in price.
LOG_PRICE_TOLERANCE = math.log(1.1)

_UNSTATED: frozenset[str] = frozenset()

SaleGroups = dict[frozenset[str], list[ParsedSale]]


def select_version(details: Details, sales: list[ParsedSale]) -> list[ParsedSale]:
    """Keep the sales that agree with a listing's details, and the cheapest where it states none."""
    for dimension, values in details.items():
        sales = _remove_conflicts(dimension, values, sales)
    for dimension in details:
        sales = _prefer_stated(dimension, sales)
    dimensions = {dimension for sale in sales for dimension in sale.title.details}
    for dimension in sorted(dimensions - details.keys()):
        sales = _select_cheapest(dimension, sales)
    return sales


def select_condition(sales: list[ParsedSale], *, is_new: bool) -> list[ParsedSale]:
    """Keep the new sales for a new listing, if there are enough, and otherwise the used ones."""
    new_sales = [sale for sale in sales if sale.conditions]
    used_sales = [sale for sale in sales if not sale.conditions]
    is_new_dearer = (
        bool(new_sales and used_sales)
        and _calculate_premium(new_sales, used_sales) > LOG_PRICE_TOLERANCE
    )
    if is_new:
        return new_sales if is_new_dearer and len(new_sales) >= MIN_SALE_COUNT else sales
    if is_new_dearer or not 0 < len(used_sales) < MIN_SALE_COUNT:
        return used_sales
    # Unsealed new items that sold for the used price make up a small sample.
    return [sale for sale in sales if Role.SEALED not in sale.conditions]


def _calculate_premium(sales: list[ParsedSale], other_sales: list[ParsedSale]) -> float:
    return calculate_median_log_price(sales) - calculate_median_log_price(other_sales)


def _group_sales(sales: list[ParsedSale], dimension: str) -> SaleGroups:
    groups = defaultdict(list)
    for sale in sales:
        groups[sale.title.details.get(dimension, _UNSTATED)].append(sale)
    return dict(groups)


def _remove_conflicts(
    dimension: str, values: frozenset[str], sales: list[ParsedSale]
) -> list[ParsedSale]:
    if dimension == "edition":
        return [sale for sale in sales if values <= sale.title.mentions]
    return [
        sale
        for sale_values, group in _group_sales(sales, dimension).items()
        if not sale_values
        or any(_can_be_equal(dimension, value, other) for value in values for other in sale_values)
        for sale in group
    ]


def _can_be_equal(dimension: str, value: str, other_value: str) -> bool:
    if value == other_value:
        return True
    if dimension == "screen":
        # Sellers round 13.3 inches to 13, and 23.8 to 24.
        size, other_size = (float(text.removesuffix("inch")) for text in (value, other_value))
        return abs(size - other_size) < 1 and (size.is_integer() or other_size.is_integer())
    # Codes of different forms come from different numbering schemes, and one item has several.
    return dimension == "code" and _build_code_form(value) != _build_code_form(other_value)


def _build_code_form(code: str) -> str:
    return re.sub(r"\d", "0", re.sub(r"[a-z]", "a", code))


def _prefer_stated(dimension: str, sales: list[ParsedSale]) -> list[ParsedSale]:
    """Drop the sales that leave a detail open, when those that state it sold for another price."""
    exact_sales = [sale for sale in sales if len(sale.title.details.get(dimension, ())) == 1]
    open_sales = [sale for sale in sales if len(sale.title.details.get(dimension, ())) != 1]
    if len(exact_sales) < MIN_SALE_COUNT or not open_sales:
        return sales
    is_different = abs(_calculate_premium(open_sales, exact_sales)) > LOG_PRICE_TOLERANCE
    return exact_sales if is_different else sales


def _select_cheapest(dimension: str, sales: list[ParsedSale]) -> list[ParsedSale]:
    groups = _group_sales(sales, dimension)
    medians = {values: calculate_median_log_price(group) for values, group in groups.items()}
    reliable_values = [values for values in groups if len(groups[values]) >= MIN_SALE_COUNT]
    # A product has a plain form without an edition, whereas every phone has some capacity.
    if dimension in ("edition", "code") and _UNSTATED in reliable_values:
        reliable_values = [_UNSTATED]
    limit = (
        min((medians[values] for values in reliable_values), default=math.inf) + LOG_PRICE_TOLERANCE
    )
    return [sale for values, group in groups.items() if medians[values] <= limit for sale in group]
