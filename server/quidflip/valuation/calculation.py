"""Turns an item and its matched sales into figures, or into the reason why it makes no card."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from quidflip.matching.listing_text import is_not_for_sale, is_placeholder_price
from quidflip.matching.results import Match
from quidflip.valuation.comparable_finder import SALE_WINDOW_DAYS
from quidflip.valuation.issues import Issue, find_price_issues, find_text_issues
from quidflip.valuation.models import ValuationBase
from quidflip.valuation.profit import (
    SellingCosts,
    calculate_fees,
    calculate_profit,
    calculate_roi_pct,
)

# An asking price this far above the median is a typing error or belongs to another item.
IMPLAUSIBLE_ASKING_RATIO = 5
IMPLAUSIBLE_EXCESS_GBP = 100


class NoCardReason(StrEnum):
    """The reasons that lie in the listing. NoMatchReason holds those that lie in the sales."""

    NOT_FOR_SALE = "not_for_sale"
    PLACEHOLDER_PRICE = "placeholder_price"
    IMPLAUSIBLE_PRICE = "implausible_price"
    REMOVED = "removed"
    EXPIRED = "expired"
    NOT_VALUED = "not_valued"


@dataclass(frozen=True, slots=True)
class Item:
    """What is valued: a listing, or a title and price that a user typed."""

    title: str
    asking_gbp: Decimal
    posted_at: datetime
    description: str = ""
    is_photo_missing: bool = False


def find_no_card_reason(item: Item, sold_median_gbp: Decimal | None) -> NoCardReason | None:
    """Check item's wording and price. sold_median_gbp is None when no sales matched."""
    if is_not_for_sale(item.title, item.description):
        return NoCardReason.NOT_FOR_SALE
    if is_placeholder_price(item.title, item.description, item.asking_gbp, sold_median_gbp):
        return NoCardReason.PLACEHOLDER_PRICE
    if sold_median_gbp is not None and item.asking_gbp > max(
        sold_median_gbp * IMPLAUSIBLE_ASKING_RATIO, sold_median_gbp + IMPLAUSIBLE_EXCESS_GBP
    ):
        return NoCardReason.IMPLAUSIBLE_PRICE
    return None


def calculate_valuation(
    item: Item, match: Match, costs: SellingCosts, now: datetime
) -> ValuationBase:
    profit_gbp = calculate_profit(match.median_gbp, item.asking_gbp, costs)
    issues = find_text_issues(item.title, item.description)
    issues += find_price_issues(item.asking_gbp, match.median_gbp, len(match.comparables))
    if item.is_photo_missing:
        issues.append(Issue.NO_PHOTO)
    return ValuationBase(
        matched_query=match.matched_query,
        asking_gbp=item.asking_gbp,
        posted_at=item.posted_at,
        sold_median_gbp=match.median_gbp,
        lower_quartile_gbp=match.lower_quartile_gbp,
        upper_quartile_gbp=match.upper_quartile_gbp,
        sold_sample_count=len(match.comparables),
        sold_sample_days=match.sample_days or SALE_WINDOW_DAYS,
        exclusion_counts=dict(sorted(match.exclusion_counts.items())),
        final_value_rate=costs.final_value_rate,
        per_order_fee_gbp=costs.per_order_fee_gbp,
        fees_gbp=calculate_fees(match.median_gbp, costs),
        parcel_band=costs.parcel_band,
        postage_gbp=costs.postage_gbp,
        profit_gbp=profit_gbp,
        roi_pct=calculate_roi_pct(profit_gbp, item.asking_gbp),
        issues=issues,
        computed_at=now,
    )
