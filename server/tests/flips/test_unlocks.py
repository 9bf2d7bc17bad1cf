from uuid import uuid4

from tests.factories.accounts import create_subscriber
from tests.factories.deck import create_ranked_cards, delete_sales, list_ids, remove_listing
from tests.support.responses import get_error
from tests.support.user_client import UserClient


def test_unlock_spends_one_credit_and_reveals_the_costs(card, create_free_user):
    body = create_free_user(unlock_credits=1).unlock_card(card).json()

    valuation = body["card"]["valuation"]
    assert (valuation["feesGBP"], valuation["postageGBP"]) == (25.9, 5)
    assert (body["card"]["locked"], body["unlockCredits"]) == (False, 0)


def test_unlock_needs_a_credit(card, free_user):
    assert get_error(free_user.unlock_card(card)) == (403, "no_unlock_credits")


def test_repeated_unlock_spends_nothing(card, create_free_user):
    user = create_free_user(unlock_credits=2)
    user.unlock_card(card)

    assert user.unlock_card(card).json()["unlockCredits"] == 1


def test_subscriber_spends_nothing(client, session):
    cards = create_ranked_cards(session, 11)
    subscriber = UserClient(client, session, create_subscriber(session, unlock_credits=1))

    assert subscriber.unlock_card(cards[0]).json()["unlockCredits"] == 1
    assert subscriber.unlock_card().json()["unlockCredits"] == 1


def test_removed_listing_costs_nothing(session, card, create_free_user):
    user = create_free_user(unlock_credits=1)
    remove_listing(session, card)

    assert get_error(user.unlock_card(card)) == (409, "listing_unavailable")
    assert user.get_credit_count() == 1


def test_withdrawn_card_costs_nothing(session, clock, card, create_free_user):
    user = create_free_user(unlock_credits=1)
    delete_sales(session)
    clock.advance_time(hours=25)

    assert get_error(user.unlock_card(card)) == (409, "no_valuation")
    assert user.get_credit_count() == 1


def test_unlocked_deck_card_counts_as_viewed_once(card, create_free_user):
    user = create_free_user(unlock_credits=1)

    assert user.unlock_card(card).json()["card"]["allowance"]["remaining"] == 9
    user.swipe_card(card)
    assert user.get_remaining_count() == 9


def test_unlocked_card_can_be_saved_past_the_limit(card, create_free_user):
    user = create_free_user(unlock_credits=1, daily_free_viewed=10)

    user.unlock_card(card)

    assert user.get_saved_flip(user.swipe_card(card))["locked"] is False


def test_credit_at_the_limit_reveals_the_next_best_card(session, create_free_user):
    best_card, _ = create_ranked_cards(session, 2)
    user = create_free_user(unlock_credits=1, daily_free_viewed=10)

    body = user.unlock_card().json()

    [deck_card] = user.get_deck()["cards"]
    assert body["card"]["listingId"] == deck_card["listingId"] == best_card.listing_id
    assert (deck_card["locked"], deck_card["viewed"], body["unlockCredits"]) == (False, True, 0)


def test_next_best_card_is_additional_to_the_allowance(session, create_free_user):
    cards = create_ranked_cards(session, 3)
    user = create_free_user(unlock_credits=1, daily_free_viewed=9)

    assert user.unlock_card().json()["card"]["listingId"] == cards[1].listing_id
    assert user.list_deck_ids() == list_ids(cards[:2])


def test_retried_next_best_unlock_returns_the_same_card(session, create_free_user):
    create_ranked_cards(session, 2)
    user = create_free_user(unlock_credits=2, daily_free_viewed=10)
    request_id = uuid4()
    first_response = user.unlock_card(request_id=request_id)

    second_response = user.unlock_card(request_id=request_id)

    assert second_response.json() == first_response.json()
    assert user.get_credit_count() == 1


def test_retry_succeeds_after_the_last_credit_and_the_last_card(card, create_free_user):
    user = create_free_user(unlock_credits=1, daily_free_viewed=10)
    request_id = uuid4()
    user.unlock_card(request_id=request_id)

    assert user.unlock_card(request_id=request_id).json()["card"]["listingId"] == card.listing_id


def test_second_next_best_unlock_reveals_another_card(session, create_free_user):
    cards = create_ranked_cards(session, 3)
    user = create_free_user(unlock_credits=2, daily_free_viewed=10)

    user.unlock_card()
    user.unlock_card()

    assert user.list_deck_ids() == list_ids(cards[:2])


def test_next_best_unlock_needs_a_credit(card, create_free_user):
    user = create_free_user(daily_free_viewed=10)

    assert get_error(user.unlock_card()) == (403, "no_unlock_credits")


def test_no_next_card_costs_nothing(create_free_user):
    user = create_free_user(unlock_credits=1, daily_free_viewed=10)

    assert get_error(user.unlock_card()) == (409, "no_next_flip")
    assert user.get_credit_count() == 1
