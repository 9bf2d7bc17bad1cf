"""The outcomes of matching a title against completed sales."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum


class ExclusionReason(StrEnum):
    """Why a sale that names the product is left out of its median."""

    FAULTY = "faulty"
    BOX_ONLY = "box_only"
    ACCESSORY = "accessory"
    PART = "part"
    LOT = "lot"
    SEALED = "sealed"
    OTHER_VARIANT = "other_variant"
    DUPLICATE = "duplicate"
    OUTLIER = "outlier"


class NoMatchReason(StrEnum):
    NO_PRODUCT = "no_product"
    MULTIPLE_ITEMS = "multiple_items"
    TOO_FEW_SALES = "too_few_sales"
    INCONSISTENT_PRICES = "inconsistent_prices"


@dataclass(frozen=True, slots=True)
class Comparable:
    id: str
    title: str
    price_gbp: Decimal
    sold_at: date


@dataclass(frozen=True, slots=True)
class Match:
    """A valuation. comparables holds every sale in the median, newest first."""

    matched_query: str
    category: str
    comparables: tuple[Comparable, ...]
    median_gbp: Decimal
    lower_quartile_gbp: Decimal
    upper_quartile_gbp: Decimal
    exclusion_counts: Mapping[ExclusionReason, int]
    # The days that comparables were drawn from, when fewer than the whole window were read.
    sample_days: int | None = None


@dataclass(frozen=True, slots=True)
class NoMatch:
    """No valuation. suggested_words are words that would narrow the title to one product."""

    reason: NoMatchReason
    matched_sale_count: int = 0
    suggested_words: tuple[str, ...] = ()
