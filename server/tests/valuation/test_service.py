from datetime import timedelta
from decimal import Decimal

import pytest
from sqlmodel import Session, select

from quidflip.matching.results import NoMatch
from quidflip.valuation import batch, service
from quidflip.valuation.models import ComparableSet, DeckEntry, Valuation
from quidflip.valuation.service import (
    count_pending_listings,
    get_current_valuation,
    refresh_valuation,
    request_score_refresh,
    value_item,
    value_pending_listings,
)
from tests.factories.marketplace import (
    REFERENCE_TITLE,
    create_listing,
    create_sales,
    update_listing,
)
from tests.factories.valuation import create_card, list_deck_listing_ids, value_all_listings
from tests.fakes.clock import START_TIME


def test_reference_card_is_stored_with_its_figures(session):
    _, valuation = create_card(session)

    assert valuation.fees_gbp == Decimal("25.90")
    assert valuation.postage_gbp == 5
    assert valuation.profit_gbp == Decimal("69.10")
    assert valuation.roi_pct == Decimal("69.1")


def test_deck_entry_has_a_near_and_a_far_score(session):
    create_card(session)

    assert session.exec(select(DeckEntry.flip_score, DeckEntry.far_away_score)).one() == (67, 52)


def test_profitable_giveaway_has_no_roi_and_sorts_as_200(session):
    _, valuation = create_card(session, asking_gbp=0, description="Free to collector")

    assert valuation.roi_pct is None
    assert session.exec(select(DeckEntry.roi_pct)).one() == 200


def test_two_sales_make_no_card(session):
    create_sales(session, prices_gbp=[200, 200])
    listing = create_listing(session)

    value_all_listings(session)

    assert listing.no_card_reason == "too_few_sales"
    assert list_deck_listing_ids(session) == []


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [
        ({"description": "Now sold"}, "not_for_sale"),
        ({"asking_gbp": 1}, "placeholder_price"),
        ({"asking_gbp": 10_000_000}, "implausible_price"),
    ],
)
def test_listing_that_stops_qualifying_leaves_the_deck(session, changes, expected_reason):
    listing, _ = create_card(session)

    update_listing(session, listing.id, **changes)
    value_all_listings(session)

    assert listing.no_card_reason == expected_reason
    assert get_current_valuation(session, listing.id) is None
    assert list_deck_listing_ids(session) == []


def test_removed_listing_gets_no_deck_entry(session):
    create_sales(session)
    create_listing(session, removed=True)

    value_all_listings(session)

    assert list_deck_listing_ids(session) == []


def test_price_change_makes_a_new_valuation_and_keeps_the_old_amounts(session):
    listing, old_valuation = create_card(session)

    update_listing(session, listing.id, asking_gbp=90)
    value_all_listings(session)

    assert get_current_valuation(session, listing.id).profit_gbp == Decimal("79.10")
    assert (old_valuation.profit_gbp, old_valuation.superseded_at) == (Decimal("69.10"), START_TIME)


def test_listings_of_one_product_share_their_sale_list(session):
    create_card(session)
    create_card(session, asking_gbp=120)

    assert len(session.exec(select(ComparableSet.id)).all()) == 1


def test_slow_batch_ends_at_its_time_limit_and_leaves_the_rest_pending(session, monkeypatch):
    create_sales(session)
    for _ in range(3):
        create_listing(session)
    monkeypatch.setattr(batch, "MAX_BATCH_SECONDS", 0)

    valued_count = value_pending_listings(session, START_TIME)

    assert (valued_count, count_pending_listings(session)) == (1, 2)


def test_value_pending_listings_can_be_limited_to_given_listings(session):
    create_sales(session)
    create_listing(session)
    listing = create_listing(session)

    value_pending_listings(session, START_TIME, [listing.id])

    assert list_deck_listing_ids(session) == [listing.id]


def test_concurrent_workers_value_different_listings(engine, session, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)
    for _ in range(3):
        create_listing(session)

    with Session(engine) as first_worker, Session(engine) as second_worker:
        assert value_pending_listings(first_worker, START_TIME) == 2
        assert value_pending_listings(second_worker, START_TIME) == 1


def test_new_listing_is_valued_before_outdated_cards(session, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 1)
    create_card(session)
    tomorrow = START_TIME + timedelta(days=1)
    request_score_refresh(session, tomorrow)
    new_listing = create_listing(session)

    value_pending_listings(session, tomorrow)

    assert new_listing.id in list_deck_listing_ids(session)


def test_refresh_valuation_keeps_one_that_is_24_hours_old(session):
    listing, _ = create_card(session)
    create_sales(session, prices_gbp=[210] * 20)

    valuation = refresh_valuation(session, listing, START_TIME + timedelta(hours=24))

    assert valuation.sold_median_gbp == 200


def test_refresh_valuation_recomputes_an_older_one(session):
    listing, _ = create_card(session)
    create_sales(session, prices_gbp=[210] * 20)

    valuation = refresh_valuation(session, listing, START_TIME + timedelta(hours=25))

    assert valuation.sold_median_gbp == 210


def test_recomputing_equal_figures_updates_only_the_time(session):
    listing, _ = create_card(session)
    now = START_TIME + timedelta(hours=25)

    valuation = refresh_valuation(session, listing, now)

    assert valuation.computed_at == now
    assert len(session.exec(select(Valuation.id)).all()) == 1


def test_score_refresh_ages_the_deck_score(session):
    create_card(session)
    now = START_TIME + timedelta(days=3)

    request_score_refresh(session, now)
    value_all_listings(session, now)

    entry = session.exec(select(DeckEntry)).one()
    assert entry.flip_score == 61
    assert entry.entered_at == entry.updated_at == START_TIME


def test_score_refresh_skips_cards_valued_today(session):
    create_card(session)

    request_score_refresh(session, START_TIME + timedelta(hours=11))

    assert count_pending_listings(session) == 0


def test_card_leaves_the_deck_when_its_sales_leave_the_window(session):
    create_sales(session, prices_gbp=[200] * 3, now=START_TIME - timedelta(days=87))
    listing = create_listing(session)
    value_all_listings(session)
    assert list_deck_listing_ids(session) == [listing.id]
    tomorrow = START_TIME + timedelta(days=1)

    request_score_refresh(session, tomorrow)
    value_all_listings(session, tomorrow)

    assert list_deck_listing_ids(session) == []


def test_median_between_two_pennies_rounds_up(session):
    create_sales(session, prices_gbp=["19.99", "19.99", "20.00", "20.00"])

    assert value_item(session, REFERENCE_TITLE, Decimal(10), START_TIME).sold_median_gbp == 20


def test_value_item_gives_the_reference_figures_without_a_photo_flag(session):
    create_sales(session)

    response = value_item(session, REFERENCE_TITLE, Decimal(100), START_TIME)

    assert (response.profit_gbp, response.flip_score, response.issues) == (Decimal("69.10"), 67, [])


def test_value_item_without_sales_is_no_match(session):
    assert isinstance(value_item(session, REFERENCE_TITLE, Decimal(100), START_TIME), NoMatch)
