"""Narrows the sales of a product to the version and condition that a listing offers."""

import math
import re
from collections import defaultdict

from quidflip.matching.comparing.prices import MIN_SALE_COUNT, calculate_median_log_price
from quidflip.matching.comparing.sales import ParsedSale
from quidflip.matching.parsing.details import Details, parse_capacity_gb

# Groups of sales whose median prices are within 10% count as equal in price.
LOG_PRICE_TOLERANCE = math.log(1.1)
SMALL_GROUP_TOLERANCE = math.log(1.2)
# A doubtful sale that lowers a valuation does less harm than one that raises it.
LOW_PRICE_TOLERANCE = math.log(1.35)
# Sales at under half the price are of something else, such as an accessory that no file lists.
MAX_LOG_DISCOUNT = math.log(2)

# Another value of these is another item, where another capacity is only a little off in price.
_EXCLUSIVE_DIMENSIONS = frozenset(
    {"aperture", "chip", "fit", "mount", "movement", "size", "submodel"}
)
_UNSTATED: frozenset[str] = frozenset()
_BODY = frozenset({"body"})
_KIT = frozenset({"kit"})

SaleGroups = dict[frozenset[str], list[ParsedSale]]


def select_version(details: Details, sales: list[ParsedSale]) -> list[ParsedSale]:
    """Keep the sales that agree with a listing's details, and the cheapest where it states none."""
    for dimension, values in details.items():
        compatible_sales = _remove_conflicts(dimension, values, sales)
        if _imply_other_value(dimension, compatible_sales, sales):
            return []
        sales = compatible_sales
    for dimension in details:
        sales = _prefer_stated(dimension, sales)
    dimensions = {dimension for sale in sales for dimension in sale.title.details}
    for dimension in sorted(dimensions - details.keys()):
        select_sales = (
            _select_plain if dimension in ("edition", "code", "bundle") else _select_cheapest
        )
        sales = select_sales(dimension, sales)
    return sales


def select_compatible(details: Details, sales: list[ParsedSale]) -> list[ParsedSale]:
    """Keep the sales that contradict none of details. An edition may be only description."""
    for dimension, values in details.items():
        if dimension != "edition":
            sales = _remove_conflicts(dimension, values, sales)
    return sales


def include_smaller_capacities(details: Details, sales: list[ParsedSale]) -> Details:
    """Return details widened to the smaller memory and storage sizes among sales."""
    widened_details = dict(details)
    for dimension in details.keys() & {"capacity", "memory"}:
        max_size_gb = max(map(parse_capacity_gb, details[dimension]))
        sizes = {size for sale in sales for size in sale.title.details.get(dimension, ())}
        widened_details[dimension] |= {
            size for size in sizes if parse_capacity_gb(size) < max_size_gb
        }
    return widened_details


def select_condition(sales: list[ParsedSale], *, is_new: bool) -> list[ParsedSale]:
    """Keep the new sales for a new listing, if there are enough, and otherwise the used ones."""
    new_sales = [sale for sale in sales if sale.conditions]
    used_sales = [sale for sale in sales if not sale.conditions]
    if not new_sales or not used_sales:
        return sales if is_new else used_sales
    premium = _calculate_premium(new_sales, used_sales)
    if is_new:
        return (
            new_sales
            if premium > LOG_PRICE_TOLERANCE and len(new_sales) >= MIN_SALE_COUNT
            else sales
        )
    # New items that sold for about the used price can make up a sample that is too small.
    return (
        sales
        if len(used_sales) < MIN_SALE_COUNT and premium <= SMALL_GROUP_TOLERANCE
        else used_sales
    )


def confirm_by_price(
    uncertain_sales: list[ParsedSale], sales: list[ParsedSale]
) -> list[ParsedSale]:
    """Return the uncertain_sales at the price of sales, when sales are too few by themselves."""
    return select_near_median(uncertain_sales, sales) if 0 < len(sales) < MIN_SALE_COUNT else []


def select_near_median(
    sales: list[ParsedSale], reference_sales: list[ParsedSale]
) -> list[ParsedSale]:
    median = calculate_median_log_price(reference_sales)
    min_log_price, max_log_price = median - LOW_PRICE_TOLERANCE, median + SMALL_GROUP_TOLERANCE
    return [sale for sale in sales if min_log_price <= sale.log_price <= max_log_price]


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
        return _select_edition(values, sales)
    return [
        sale
        for sale_values, group in _group_sales(sales, dimension).items()
        if not sale_values
        or any(_can_be_equal(dimension, value, other) for value in values for other in sale_values)
        for sale in group
    ]


def _imply_other_value(
    dimension: str, compatible_sales: list[ParsedSale], sales: list[ParsedSale]
) -> bool:
    """Return whether compatible_sales only omit the value that the other sales state."""
    if dimension not in _EXCLUSIVE_DIMENSIONS or not compatible_sales:
        return False
    if any(dimension in sale.title.details for sale in compatible_sales):
        return False
    other_sales = [sale for sale in sales if dimension in sale.title.details]
    return (
        bool(other_sales)
        and abs(_calculate_premium(compatible_sales, other_sales)) <= SMALL_GROUP_TOLERANCE
    )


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


def _select_edition(edition: frozenset[str], sales: list[ParsedSale]) -> list[ParsedSale]:
    """Keep the sales with the listing's edition word, and the plain ones that sold for as much."""
    named_sales = [sale for sale in sales if edition.issubset(sale.title.mentions)]
    plain_sales = [
        sale
        for sale in sales
        if "edition" not in sale.title.details and not edition.issubset(sale.title.mentions)
    ]
    if (
        named_sales
        and plain_sales
        and abs(_calculate_premium(plain_sales, named_sales)) <= SMALL_GROUP_TOLERANCE
    ):
        named_sales += plain_sales
    return named_sales


def _select_plain(dimension: str, sales: list[ParsedSale]) -> list[ParsedSale]:
    """Keep the sales that add no word or code to the name, and those that sold for as much."""
    groups = _group_sales(sales, dimension)
    plain_sales = groups.get(_UNSTATED)
    if not plain_sales:
        return _select_cheapest(dimension, sales)
    max_premium = (
        LOG_PRICE_TOLERANCE if len(plain_sales) >= MIN_SALE_COUNT else SMALL_GROUP_TOLERANCE
    )
    return [
        sale
        for group in groups.values()
        if -MAX_LOG_DISCOUNT <= _calculate_premium(group, plain_sales) <= max_premium
        for sale in group
    ]


def _select_cheapest(dimension: str, sales: list[ParsedSale]) -> list[ParsedSale]:
    groups = _group_sales(sales, dimension)
    if groups.keys() == {_KIT}:
        return []
    medians = {values: calculate_median_log_price(group) for values, group in groups.items()}
    # Sales that state nothing may be of any version, so they need a wider gap to rule one out.
    limits = [
        medians[values] + (LOG_PRICE_TOLERANCE if values else SMALL_GROUP_TOLERANCE)
        for values in groups
        if len(groups[values]) >= MIN_SALE_COUNT
    ]
    limit = min(limits, default=math.inf)
    # One sale of the basic version is enough to show that the other versions cost more.
    basic_limits = [
        medians[values] + SMALL_GROUP_TOLERANCE for values in _list_basic_values(dimension, groups)
    ]
    stated_limit = min([limit, *basic_limits])
    return [
        sale
        for values, group in groups.items()
        if medians[values] <= (stated_limit if values else limit)
        for sale in group
    ]


def _list_basic_values(dimension: str, groups: SaleGroups) -> list[frozenset[str]]:
    if dimension == "capacity":
        capacities = [values for values in groups if len(values) == 1]
        return sorted(capacities, key=lambda values: parse_capacity_gb(*values))[:1]
    return [_BODY] if _BODY in groups else []
