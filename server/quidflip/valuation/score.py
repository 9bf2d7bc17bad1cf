"""The flip score and its parts."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import ROUND_HALF_UP, Decimal

from quidflip.clock import get_london_date
from quidflip.valuation.issues import Issue, find_viewer_issues
from quidflip.valuation.models import ValuationBase

MAX_ROI_POINTS = Decimal(50)
MAX_CONFIDENCE_POINTS = Decimal(30)
MAX_FRESHNESS_POINTS = Decimal(20)
FULL_SCORE_ROI_PCT = Decimal(200)
FULL_CONFIDENCE_SALE_COUNT = 20
FRESHNESS_DAYS = 10
ISSUE_PENALTY_POINTS = 15
MAX_LOSS_SCORE = 20


@dataclass(frozen=True, slots=True)
class Score:
    total: int
    issues: list[Issue]
    roi_points: Decimal
    confidence_points: Decimal
    freshness_points: Decimal
    penalty_points: int
    is_loss_capped: bool


def calculate_age_days(posted_at: datetime, today: date) -> int:
    """Return the age in Europe/London calendar days, never negative."""
    return max((today - get_london_date(posted_at)).days, 0)


def get_ranking_roi_pct(valuation: ValuationBase) -> Decimal:
    """Return the ROI for scoring and sorting. A profitable £0 listing ranks as the full ROI."""
    if valuation.roi_pct is not None:
        return valuation.roi_pct
    return FULL_SCORE_ROI_PCT if valuation.profit_gbp > 0 else Decimal(0)


def calculate_score(valuation: ValuationBase, distance_miles: float, today: date) -> Score:
    age_days = calculate_age_days(valuation.posted_at, today)
    issues = valuation.issues + find_viewer_issues(age_days, distance_miles)

    roi_pct = min(max(get_ranking_roi_pct(valuation), Decimal(0)), FULL_SCORE_ROI_PCT)
    sale_count = min(valuation.sold_sample_count, FULL_CONFIDENCE_SALE_COUNT)
    roi_points = MAX_ROI_POINTS * roi_pct / FULL_SCORE_ROI_PCT
    confidence_points = MAX_CONFIDENCE_POINTS * sale_count / FULL_CONFIDENCE_SALE_COUNT
    freshness_points = MAX_FRESHNESS_POINTS * max(FRESHNESS_DAYS - age_days, 0) / FRESHNESS_DAYS
    penalty_points = ISSUE_PENALTY_POINTS * len(issues)

    points = roi_points + confidence_points + freshness_points - penalty_points
    total = max(int(points.to_integral_value(ROUND_HALF_UP)), 0)
    is_loss_capped = valuation.profit_gbp <= 0 and total > MAX_LOSS_SCORE
    return Score(
        total=MAX_LOSS_SCORE if is_loss_capped else total,
        issues=issues,
        roi_points=roi_points,
        confidence_points=confidence_points,
        freshness_points=freshness_points,
        penalty_points=penalty_points,
        is_loss_capped=is_loss_capped,
    )
