from datetime import date
from decimal import Decimal

from quidflip.valuation.responses import withhold_locked_figures
from tests.support.responses import PUBLIC_FIGURES


def test_break_even_is_the_median_after_fees_and_postage(build_response):
    assert build_response().break_even_gbp == Decimal("169.10")


def test_profit_range_applies_the_fees_to_each_quartile(build_response):
    profit_range = build_response().profit_range

    assert (profit_range.low_gbp, profit_range.high_gbp) == (Decimal("51.66"), Decimal("112.70"))


def test_sales_per_week_spreads_the_sales_over_90_days(build_response):
    assert build_response(sale_count=45).sales_per_week == 3.5


def test_sales_per_week_uses_the_days_of_a_truncated_sample(build_response):
    assert build_response(sale_count=20, sample_days=28).sales_per_week == 5


def test_exclusions_are_listed_largest_first(build_response):
    exclusions = build_response(exclusion_counts={"box_only": 1, "faulty": 4}).exclusions

    assert [(item.reason, item.count) for item in exclusions] == [("faulty", 4), ("box_only", 1)]


def test_only_the_newest_10_sales_are_listed(build_response):
    comparables = build_response().sold_comparables

    assert len(comparables) == 10
    assert comparables[-1].sold_at == date(2026, 12, 31)


def test_long_sale_history_is_sampled_across_the_whole_period(build_response):
    history = build_response(sale_count=90).sale_history

    assert len(history) == 60
    assert (history[0].sold_at, history[-1].sold_at) == (date(2027, 1, 9), date(2026, 10, 12))


def test_locked_response_holds_only_the_free_figures(build_response):
    response = withhold_locked_figures(build_response())

    assert set(response.model_dump(by_alias=True, exclude_none=True)) == PUBLIC_FIGURES
