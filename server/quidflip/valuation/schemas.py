"""The one valuation shape of deck cards, card detail, saved snapshots and checks."""

from datetime import date, datetime
from uuid import UUID

from quidflip.matching.categories import ParcelBand
from quidflip.matching.results import ExclusionReason
from quidflip.schemas import Money, Schema
from quidflip.valuation.issues import Issue


class SalePoint(Schema):
    price_gbp: Money
    sold_at: date


class SoldComparable(SalePoint):
    title: str


class Evidence(Schema):
    """The lists that only a single card's response holds, newest sale first."""

    sold_comparables: list[SoldComparable]
    sale_history: list[SalePoint]


class FeeRateResponse(Schema):
    """finalValueRate is a fraction: 0.128 is 12.8%."""

    final_value_rate: Money
    per_order_fee_gbp: Money


class Exclusion(Schema):
    reason: ExclusionReason
    count: int


class AmountRange(Schema):
    low_gbp: Money
    high_gbp: Money


class ScoreParts(Schema):
    """ROI (up to 50), confidence (30) and freshness (20), minus the issues' penalty."""

    roi_points: float
    confidence_points: float
    freshness_points: float
    penalty_points: int
    is_loss_capped: bool


class LockableFigures(Schema):
    """Null on a locked card. soldComparables and saleHistory are also null in a page of cards."""

    fees_gbp: Money | None
    postage_gbp: Money | None
    fee_rate: FeeRateResponse | None
    parcel_band: ParcelBand | None
    sold_sample_count: int | None
    sold_comparables: list[SoldComparable] | None
    sale_history: list[SalePoint] | None
    sales_per_week: float | None
    exclusions: list[Exclusion] | None
    price_range: AmountRange | None
    profit_range: AmountRange | None
    break_even_gbp: Money | None
    score_parts: ScoreParts | None


class ValuationResponse(LockableFigures):
    id: UUID
    matched_query: str
    asking_gbp: Money
    sold_median_gbp: Money
    profit_gbp: Money
    roi_pct: float | None
    flip_score: int
    issues: list[Issue]
    computed_at: datetime
