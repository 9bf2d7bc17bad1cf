from datetime import timedelta
from random import Random

import pytest

from tests.factories.deck import (
    CardIds,
    calculate_lat,
    create_deck_card,
    create_deck_cards,
    list_ids,
)
from tests.factories.valuation import create_card
from tests.fakes.clock import START_TIME

FIGURE_BY_SORT = {"score": "flipScore", "profit": "profitGBP", "roi": "roiPct"}


@pytest.mark.parametrize(
    ("sort", "expected_ids"),
    [
        ("score", ["fresh", "expensive", "stale"]),
        ("profit", ["expensive", "stale", "fresh"]),
        ("roi", ["stale", "fresh", "expensive"]),
    ],
)
def test_cards_follow_the_chosen_sort(session, subscriber, sort, expected_ids):
    create_card(session, id="fresh")
    create_card(session, id="stale", asking_gbp=80, posted_at=START_TIME - timedelta(days=20))
    create_card(session, "iPhone 15 Pro 256GB", 800, id="expensive", asking_gbp=550)

    assert subscriber.list_deck_ids(sort=sort) == expected_ids


def test_profitable_free_item_sorts_as_roi_200(session, subscriber):
    cards = create_deck_cards(
        session,
        [
            {"asking_gbp": 56},
            {"asking_gbp": 0, "description": "Free to collector"},
            {"asking_gbp": 57},
        ],
    )

    deck_cards = subscriber.get_deck(sort="roi")["cards"]

    assert [card["listingId"] for card in deck_cards] == list_ids(cards)
    assert [card["valuation"]["roiPct"] for card in deck_cards] == [202.0, None, 196.7]


def test_distant_card_ranks_by_its_reduced_score(session, subscriber):
    cards = create_deck_cards(
        session, [{"asking_gbp": 120}, {"lat": calculate_lat(40)}, {"asking_gbp": 164}]
    )

    assert subscriber.list_deck_ids(radius=50) == list_ids(cards)


@pytest.mark.parametrize("sort", FIGURE_BY_SORT)
@pytest.mark.parametrize(("radius", "max_miles"), [(25, 25), (50, 50), ("uk", 70)])
def test_pages_hold_every_card_once_in_order(session, subscriber, sort, radius, max_miles):
    random = Random(1)
    distances = [random.uniform(0, 70) for _ in range(90)]
    cards = create_deck_cards(
        session,
        [
            {"lat": calculate_lat(miles), "asking_gbp": random.choice((85, 100, 130))}
            for miles in distances
        ],
    )

    deck_cards = subscriber.list_all_pages("/deck", "cards", radius=radius, sort=sort)

    expected_ids = [
        card.listing_id for card, miles in zip(cards, distances, strict=True) if miles <= max_miles
    ]
    sort_values = [card["valuation"][FIGURE_BY_SORT[sort]] for card in deck_cards]
    assert sorted(card["listingId"] for card in deck_cards) == sorted(expected_ids)
    assert sort_values == sorted(sort_values, reverse=True)
    assert [card["rank"] for card in deck_cards] == list(range(1, len(expected_ids) + 1))


def test_next_page_is_unchanged_by_swipes_and_better_listings(session, subscriber):
    create_deck_cards(session, [{}] * 25)
    first_page = subscriber.get_deck()
    expected_ids = subscriber.list_deck_ids(cursor=first_page["nextCursor"])

    for card in first_page["cards"][-3:]:
        subscriber.swipe_card(CardIds(card["listingId"], card["valuation"]["id"]))
    create_deck_card(session, asking_gbp=80)

    assert len(expected_ids) == 5
    assert subscriber.list_deck_ids(cursor=first_page["nextCursor"]) == expected_ids


def test_exactly_full_page_has_no_next_cursor(session, subscriber):
    create_deck_cards(session, [{}] * 20)

    deck = subscriber.get_deck()

    assert (len(deck["cards"]), deck["nextCursor"]) == (20, None)
