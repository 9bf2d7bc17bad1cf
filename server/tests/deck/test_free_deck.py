import pytest

from tests.factories.deck import calculate_lat, create_deck_cards, create_ranked_cards, list_ids
from tests.factories.marketplace import REFERENCE_LNG


def test_free_request_gets_ten_miles_by_score(session, free_user):
    near_card, _ = create_deck_cards(session, [{}, {"lat": calculate_lat(11)}])

    deck = free_user.get_deck(radius="uk", sort="profit", minProfit=500)

    assert [card["listingId"] for card in deck["cards"]] == [near_card.listing_id]
    assert deck["filters"] == {
        "searchId": None,
        "name": "Best nearby",
        "radiusMiles": 10,
        "sort": "score",
        "minProfitGBP": 5,
    }


def test_deck_delivers_the_remaining_cards_in_one_page(session, create_free_user):
    cards = create_ranked_cards(session, 12)

    deck = create_free_user(daily_free_viewed=3).get_deck()

    assert [card["listingId"] for card in deck["cards"]] == list_ids(cards[:7])
    assert deck["nextCursor"] is None
    assert deck["allowance"] == {"limit": 10, "remaining": 7, "resetsAt": "2027-01-10T00:00:00Z"}


def test_cursor_reveals_no_further_cards(session, free_user, subscriber):
    create_deck_cards(session, [{}] * 25)
    cursor = subscriber.get_deck()["nextCursor"]

    assert free_user.list_deck_ids(cursor=cursor) == free_user.list_deck_ids()


def test_opened_card_stays_in_the_deck_and_adds_no_other(session, free_user):
    cards = create_ranked_cards(session, 12)

    free_user.open_card(cards[1])

    deck_cards = free_user.get_deck()["cards"]
    assert [card["listingId"] for card in deck_cards] == list_ids(cards[:10])
    assert [card["rank"] for card in deck_cards if card["viewed"]] == [2]


def test_repost_of_an_opened_card_is_not_offered(session, create_free_user):
    user = create_free_user(daily_free_viewed=9)
    card, _ = create_deck_cards(session, [{"seller_display": "Ana"}] * 2)

    user.open_card(card)

    assert user.get_deck()["hasNextFlip"] is False


def test_undone_card_returns_at_the_limit(session, create_free_user):
    user = create_free_user(daily_free_viewed=9)
    _, card = create_ranked_cards(session, 2)

    user.undo_swipe(user.swipe_card(card))

    assert user.list_deck_ids() == [card.listing_id]
    assert user.get_remaining_count() == 0


def test_refreshing_uses_no_allowance(session, free_user):
    create_ranked_cards(session, 3)

    free_user.get_deck()

    assert free_user.get_remaining_count() == 10


def test_moving_restores_no_allowance(session, create_free_user):
    user = create_free_user(daily_free_viewed=9)
    location = {"lat": calculate_lat(60), "lng": REFERENCE_LNG}
    create_deck_cards(session, [location] * 3)

    user.send_request("PUT", "/account/location", json=location).raise_for_status()

    assert len(user.list_deck_ids()) == 1
    assert user.get_remaining_count() == 1


@pytest.mark.parametrize(("card_count", "expected"), [(2, False), (3, True)])
def test_has_next_flip_needs_a_card_beyond_the_allowance(
    session, create_free_user, card_count, expected
):
    create_ranked_cards(session, card_count)

    assert create_free_user(daily_free_viewed=8).get_deck()["hasNextFlip"] is expected


def test_subscriber_becomes_free_at_the_expiry_time(session, clock, expiring_subscriber):
    create_ranked_cards(session, 12)
    assert expiring_subscriber.get_deck()["allowance"] is None

    clock.advance_time(hours=1)

    assert [card["locked"] for card in expiring_subscriber.get_deck()["cards"]] == [True] * 10
