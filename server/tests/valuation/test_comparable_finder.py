from datetime import date, timedelta

from quidflip.marketplace.records import SaleRecord
from quidflip.marketplace.service import upsert_sales
from quidflip.matching.results import ExclusionReason
from quidflip.valuation import comparable_finder
from quidflip.valuation.comparable_finder import ComparableFinder

TODAY = date(2027, 1, 9)


def store_sales(session, ages_days, condition=""):
    records = [
        SaleRecord(
            title="Sony PlayStation 5 disc",
            price_gbp=300,
            sold_at=TODAY - timedelta(days=age_days),
            condition=condition,
        )
        for age_days in ages_days
    ]
    upsert_sales(session, records)


def find_ages_days(session):
    match = ComparableFinder(session, TODAY).find_comparables("PS5 disc")
    return [(TODAY - comparable.sold_at).days for comparable in match.comparables]


def test_window_ends_with_day_90(session):
    store_sales(session, [0, 1, 90, 91])

    assert find_ages_days(session) == [0, 1, 90]


def test_newest_sales_are_read_when_there_are_too_many(session, monkeypatch):
    monkeypatch.setattr(comparable_finder, "MAX_CANDIDATE_COUNT", 3)
    store_sales(session, [5, 4, 3, 2, 1])

    assert find_ages_days(session) == [1, 2, 3]


def test_truncated_sample_reports_the_days_that_it_covers(session, monkeypatch):
    monkeypatch.setattr(comparable_finder, "MAX_CANDIDATE_COUNT", 3)
    store_sales(session, [2, 4, 6, 8])

    assert ComparableFinder(session, TODAY).find_comparables("PS5 disc").sample_days == 6


def test_stored_condition_excludes_a_sale(session):
    store_sales(session, [1, 2, 3])
    store_sales(session, [4], condition="For parts or not working")

    match = ComparableFinder(session, TODAY).find_comparables("PS5 disc")

    assert match.exclusion_counts == {ExclusionReason.FAULTY: 1}


def test_titles_of_one_product_share_their_comparables(session):
    store_sales(session, [1, 2, 3])
    finder = ComparableFinder(session, TODAY)

    first_match = finder.find_comparables("PS5 disc")
    second_match = finder.find_comparables("PS5 disc, collection only")

    assert first_match.comparables is second_match.comparables
