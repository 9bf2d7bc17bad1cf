"""Builds the valuation that one viewer sees."""

from datetime import date
from decimal import Decimal

from quidflip.valuation.models import ValuationBase
from quidflip.valuation.profit import SellingCosts, calculate_profit, round_to_tenth
from quidflip.valuation.schemas import (
    AmountRange,
    Evidence,
    Exclusion,
    FeeRateResponse,
    LockableFigures,
    ScoreParts,
    ValuationResponse,
)
from quidflip.valuation.score import calculate_score

DAYS_PER_WEEK = Decimal(7)

_WITHHELD_FIGURES = dict.fromkeys(LockableFigures.model_fields)


def build_valuation_response(
    valuation: ValuationBase, distance_miles: float, today: date, evidence: Evidence | None = None
) -> ValuationResponse:
    """Return the unlocked response. Pages of cards pass no evidence."""
    score = calculate_score(valuation, distance_miles, today)
    costs = SellingCosts(
        valuation.final_value_rate,
        valuation.per_order_fee_gbp,
        valuation.parcel_band,
        valuation.postage_gbp,
    )
    return ValuationResponse(
        id=valuation.id,
        matched_query=valuation.matched_query,
        asking_gbp=valuation.asking_gbp,
        sold_median_gbp=valuation.sold_median_gbp,
        profit_gbp=valuation.profit_gbp,
        roi_pct=valuation.roi_pct,
        flip_score=score.total,
        issues=score.issues,
        computed_at=valuation.computed_at,
        fees_gbp=valuation.fees_gbp,
        postage_gbp=valuation.postage_gbp,
        fee_rate=FeeRateResponse.model_validate(costs),
        parcel_band=valuation.parcel_band,
        sold_sample_count=valuation.sold_sample_count,
        sold_comparables=evidence.sold_comparables if evidence else None,
        sale_history=evidence.sale_history if evidence else None,
        sales_per_week=round_to_tenth(
            valuation.sold_sample_count * DAYS_PER_WEEK / valuation.sold_sample_days
        ),
        exclusions=[
            Exclusion(reason=reason, count=count)
            for reason, count in sorted(
                valuation.exclusion_counts.items(), key=lambda item: (-item[1], item[0])
            )
        ],
        price_range=AmountRange(
            low_gbp=valuation.lower_quartile_gbp, high_gbp=valuation.upper_quartile_gbp
        ),
        profit_range=AmountRange(
            low_gbp=calculate_profit(valuation.lower_quartile_gbp, valuation.asking_gbp, costs),
            high_gbp=calculate_profit(valuation.upper_quartile_gbp, valuation.asking_gbp, costs),
        ),
        break_even_gbp=valuation.asking_gbp + valuation.profit_gbp,
        score_parts=ScoreParts.model_validate(score),
    )


def withhold_locked_figures(response: ValuationResponse) -> ValuationResponse:
    return response.model_copy(update=_WITHHELD_FIGURES)
