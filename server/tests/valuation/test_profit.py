from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from quidflip.matching.categories import ParcelBand
from quidflip.valuation.profit import (
    SellingCosts,
    calculate_fees,
    calculate_profit,
    calculate_roi_pct,
)

COSTS = SellingCosts(Decimal("0.128"), Decimal("0.30"), ParcelBand.SMALL, Decimal(5))
AMOUNTS = st.decimals(0, 100_000, places=2)


def test_calculate_fees_adds_per_order_fee():
    assert calculate_fees(Decimal(200), COSTS) == Decimal("25.90")


def test_calculate_fees_rounds_half_a_penny_up():
    costs = SellingCosts(Decimal("0.1"), Decimal(0), ParcelBand.SMALL, Decimal(5))

    assert calculate_fees(Decimal("10.05"), costs) == Decimal("1.01")


def test_calculate_profit_subtracts_fees_postage_and_asking_price():
    assert calculate_profit(Decimal(200), Decimal(100), COSTS) == Decimal("69.10")


@settings(derandomize=True, deadline=None)
@given(median=AMOUNTS, asking=AMOUNTS)
def test_breakdown_adds_up_in_whole_pence(median, asking):
    profit = calculate_profit(median, asking, COSTS)

    assert profit == round(profit, 2)
    assert asking + calculate_fees(median, COSTS) + COSTS.postage_gbp + profit == median


def test_calculate_roi_pct_rounds_half_up_to_one_decimal():
    assert calculate_roi_pct(Decimal("12.25"), Decimal(100)) == Decimal("12.3")


def test_calculate_roi_pct_is_none_for_a_free_item():
    assert calculate_roi_pct(Decimal(50), Decimal(0)) is None
