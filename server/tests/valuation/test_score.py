from datetime import UTC, date, datetime

import pytest

from quidflip.valuation.score import calculate_age_days


def test_reference_card_scores_67(build_response):
    assert build_response().flip_score == 67


def test_reference_card_lists_its_score_parts(build_response):
    assert build_response().score_parts.model_dump() == {
        "roi_points": 17.275,
        "confidence_points": 30,
        "freshness_points": 20,
        "penalty_points": 0,
        "is_loss_capped": False,
    }


@pytest.mark.parametrize(("distance_miles", "expected_score"), [(30, 67), (31, 52)])
def test_distance_over_30_miles_costs_15_points(build_response, distance_miles, expected_score):
    assert build_response(distance_miles=distance_miles).flip_score == expected_score


@pytest.mark.parametrize("description", ["cracked screen", "Cracked, faulty and won't turn on"])
def test_faulty_words_cost_15_points_once(build_response, description):
    assert build_response(description=description).flip_score == 52


def test_roi_above_200_earns_no_more_points(build_response):
    assert build_response(asking="10").score_parts.roi_points == 50


def test_more_than_20_sales_earn_no_more_points(build_response):
    assert build_response(sale_count=45).score_parts.confidence_points == 30


@pytest.mark.parametrize(("age_days", "expected_points"), [(1, 18), (10, 0), (12, 0)])
def test_freshness_falls_to_zero_in_10_days(build_response, age_days, expected_points):
    assert build_response(age_days=age_days).score_parts.freshness_points == expected_points


def test_profitable_free_item_scores_as_roi_200(build_response):
    assert build_response(asking="0").score_parts.roi_points == 50


def test_unprofitable_free_item_earns_no_roi_points(build_response):
    assert build_response(asking="0", median="4").score_parts.roi_points == 0


def test_half_a_point_rounds_up(build_response):
    # 50 + 7.5 + 20 - 15 for too_cheap.
    assert build_response(asking="0", sale_count=5).flip_score == 63


@pytest.mark.parametrize("asking", ["169.10", "250"])
def test_card_without_profit_is_capped_at_20(build_response, asking):
    response = build_response(asking=asking)

    assert (response.flip_score, response.score_parts.is_loss_capped) == (20, True)


def test_score_never_falls_below_zero(build_response):
    response = build_response(sale_count=3, age_days=20, distance_miles=50, is_photo_missing=True)

    assert response.flip_score == 0


def test_age_counts_london_calendar_days():
    just_after_london_midnight = datetime(2027, 6, 1, 23, 30, tzinfo=UTC)

    assert calculate_age_days(just_after_london_midnight, date(2027, 6, 3)) == 1


def test_age_of_a_future_post_is_zero():
    assert calculate_age_days(datetime(2027, 6, 5, tzinfo=UTC), date(2027, 6, 3)) == 0
