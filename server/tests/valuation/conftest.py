from datetime import timedelta
from decimal import Decimal

import pytest

from quidflip.matching.categories import ParcelBand
from quidflip.matching.results import Comparable, Match
from quidflip.valuation.calculation import Item, calculate_valuation
from quidflip.valuation.evidence import build_evidence
from quidflip.valuation.profit import SellingCosts
from quidflip.valuation.responses import build_valuation_response
from tests.fakes.clock import START_TIME

TODAY = START_TIME.date()
COSTS = SellingCosts(Decimal("0.128"), Decimal("0.30"), ParcelBand.SMALL, Decimal(5))


@pytest.fixture
def build_response():
    """Value the reference card without a database, with the given values changed."""

    def build_response(
        *,
        asking="100",
        median="200",
        sale_count=20,
        sample_days=None,
        age_days=0,
        distance_miles=0,
        exclusion_counts=None,
        **item_fields,
    ):
        median_gbp = Decimal(median)
        comparables = tuple(
            Comparable(f"s{index}", "iPhone 12", median_gbp, TODAY - timedelta(days=index))
            for index in range(sale_count)
        )
        match = Match(
            matched_query="iphone 12",
            category="phones",
            comparables=comparables,
            median_gbp=median_gbp,
            lower_quartile_gbp=median_gbp - 20,
            upper_quartile_gbp=median_gbp + 50,
            exclusion_counts=exclusion_counts or {},
            sample_days=sample_days,
        )
        posted_at = START_TIME - timedelta(days=age_days)
        item = Item("iPhone 12", Decimal(asking), posted_at, **item_fields)
        valuation = calculate_valuation(item, match, COSTS, START_TIME)
        return build_valuation_response(
            valuation, distance_miles, TODAY, build_evidence(comparables)
        )

    return build_response
