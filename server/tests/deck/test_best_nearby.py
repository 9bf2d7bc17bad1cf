import pytest

from tests.factories.accounts import create_subscriber
from tests.factories.deck import (
    calculate_lat,
    create_deck_card,
    create_deck_cards,
    list_ids,
    remove_listing,
)
from tests.factories.marketplace import REFERENCE_LNG, update_listing
from tests.factories.valuation import value_all_listings
from tests.support.responses import get_error
from tests.support.user_client import UserClient


def test_reference_card_has_its_breakdown(session, subscriber):
    create_deck_card(session)

    [card] = subscriber.get_deck()["cards"]

    expected_figures = {
        "soldMedianGBP": 200,
        "askingGBP": 100,
        "feesGBP": 25.9,
        "postageGBP": 5,
        "profitGBP": 69.1,
        "roiPct": 69.1,
        "flipScore": 67,
    }
    assert {name: card["valuation"][name] for name in expected_figures} == expected_figures
    assert (card["rank"], card["locked"]) == (1, False)


def test_page_omits_evidence_lists(session, subscriber):
    create_deck_card(session)

    valuation = subscriber.get_deck()["cards"][0]["valuation"]

    assert (valuation["soldComparables"], valuation["saleHistory"]) == (None, None)


def test_deck_needs_a_location(create_free_user):
    response = create_free_user(position=None).send_request("GET", "/deck")

    assert get_error(response) == (409, "location_required")


@pytest.mark.parametrize("params", [{}, {"minProfit": 0}])
def test_deck_holds_profits_of_at_least_five_pounds(session, subscriber, params):
    card, _ = create_deck_cards(session, [{"asking_gbp": "164.10"}, {"asking_gbp": "164.11"}])

    assert subscriber.list_deck_ids(**params) == [card.listing_id]


def test_min_profit_hides_lower_profits(session, subscriber):
    card, _ = create_deck_cards(session, [{"asking_gbp": 100}, {"asking_gbp": 140}])

    assert subscriber.list_deck_ids(minProfit=30) == [card.listing_id]


@pytest.mark.parametrize(("radius", "expected_count"), [(1, 0), (10, 1), (100, 2), ("uk", 3)])
def test_radius_limits_the_distance(session, subscriber, radius, expected_count):
    cards = create_deck_cards(
        session, [{"lat": calculate_lat(miles)} for miles in (9.9, 10.1, 300)]
    )

    assert set(subscriber.list_deck_ids(radius=radius)) == set(list_ids(cards[:expected_count]))


def test_corner_of_the_bounding_box_is_outside_the_radius(session, subscriber):
    create_deck_card(session, lat=calculate_lat(9), lng=REFERENCE_LNG + 0.2)

    assert subscriber.list_deck_ids(radius=10) == []


def test_radius_defaults_to_the_account_setting(client, session):
    subscriber = UserClient(client, session, create_subscriber(session, default_radius_miles=25))

    assert subscriber.get_deck()["filters"] == {
        "searchId": None,
        "name": "Best nearby",
        "radiusMiles": 25,
        "sort": "score",
        "minProfitGBP": 5,
    }


@pytest.mark.parametrize(
    ("miles", "expected_score", "expected_issues"), [(30, 67, []), (31, 52, ["far_away"])]
)
def test_far_away_depends_on_the_viewer(
    session, subscriber, miles, expected_score, expected_issues
):
    create_deck_card(session, lat=calculate_lat(miles - 1e-9))

    [card] = subscriber.get_deck(radius=50)["cards"]

    assert card["distanceMiles"] == pytest.approx(miles)
    assert card["valuation"]["flipScore"] == expected_score
    assert card["valuation"]["issues"] == expected_issues


@pytest.mark.parametrize("direction", ["left", "right"])
def test_swiped_listing_is_hidden(session, subscriber, direction):
    subscriber.swipe_card(create_deck_card(session), direction)

    assert subscriber.list_deck_ids() == []


def test_swipe_hides_nothing_from_other_users(session, subscriber, free_user):
    card = create_deck_card(session)

    subscriber.swipe_card(card)

    assert free_user.list_deck_ids() == [card.listing_id]


def test_repost_of_a_swiped_listing_is_hidden(session, subscriber):
    subscriber.swipe_card(create_deck_card(session, seller_display="Ana"), "left")

    _, other_card = create_deck_cards(
        session, [{"seller_display": "Ana"}, {"seller_display": "Bo"}]
    )

    assert subscriber.list_deck_ids() == [other_card.listing_id]


def test_page_holds_only_the_best_of_a_listing_and_its_reposts(session, subscriber):
    reposts = [{"seller_display": "Ana", "asking_gbp": 100 + index} for index in range(30)]
    cards = create_deck_cards(session, [*reposts, {"asking_gbp": 150}])

    assert subscriber.list_deck_ids(sort="profit") == list_ids([cards[0], cards[-1]])


def test_swiped_listing_stays_hidden_after_an_edit(session, subscriber, free_user):
    card = create_deck_card(session)
    subscriber.swipe_card(card, "left")

    update_listing(session, card.listing_id, lat=calculate_lat(1))
    value_all_listings(session)

    assert free_user.list_deck_ids() == [card.listing_id]
    assert subscriber.list_deck_ids() == []


def test_removed_listing_is_hidden(session, subscriber):
    remove_listing(session, create_deck_card(session))

    assert subscriber.list_deck_ids() == []


def test_listing_leaves_the_deck_after_30_days_without_a_worker(session, clock, free_user):
    card = create_deck_card(session)
    clock.advance_time(days=30, seconds=-1)
    assert free_user.list_deck_ids() == [card.listing_id]

    clock.advance_time(seconds=1)

    assert free_user.list_deck_ids() == []


@pytest.mark.parametrize(
    "params",
    [
        {"radius": 0},
        {"radius": 101},
        {"radius": "france"},
        {"sort": "distance"},
        {"minProfit": "NaN"},
        {"minProfit": -1},
        {"cursor": "page-2"},
        {"search": "ps5"},
    ],
)
def test_invalid_parameter_is_refused(subscriber, params):
    assert subscriber.send_request("GET", "/deck", params=params).status_code == 422


def test_empty_parameters_use_the_defaults(session, subscriber):
    card = create_deck_card(session)

    assert subscriber.list_deck_ids(search="", radius="", sort="") == [card.listing_id]
