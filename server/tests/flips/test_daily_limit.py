from datetime import datetime, timedelta

import pytest

from tests.factories.deck import create_deck_card, create_ranked_cards
from tests.support.responses import get_error
from tests.support.user_client import build_swipe

LIMIT_ERROR = (403, "daily_limit_reached")


def test_tenth_swipe_is_recorded_and_the_eleventh_refused(session, free_user):
    responses = [
        free_user.send_swipe(build_swipe(card)) for card in create_ranked_cards(session, 11)
    ]

    assert responses[9].json()["allowance"]["remaining"] == 0
    assert get_error(responses[10]) == LIMIT_ERROR
    assert len(free_user.list_saved_flips()) == 10


def test_card_counts_once(card, free_user):
    free_user.open_card(card)
    free_user.open_card(card)
    free_user.undo_swipe(free_user.swipe_card(card, "left"))
    free_user.swipe_card(card)

    assert free_user.get_remaining_count() == 9


def test_opening_another_listing_past_the_limit_is_refused(card, create_free_user):
    assert get_error(create_free_user(daily_free_viewed=10).open_card(card)) == LIMIT_ERROR


def test_contacting_another_seller_past_the_limit_is_refused(card, create_free_user):
    assert get_error(create_free_user(daily_free_viewed=10).contact_seller(card)) == LIMIT_ERROR


def test_saved_flip_opens_past_the_limit(session, clock, card, expiring_subscriber):
    expiring_subscriber.swipe_card(card)
    clock.advance_time(hours=1)
    for other_card in create_ranked_cards(session, 10):
        expiring_subscriber.swipe_card(other_card, "left")

    assert expiring_subscriber.open_card(card).json()["allowance"]["remaining"] == 0


def test_subscriber_uses_no_allowance(session, clock, expiring_subscriber):
    for card in create_ranked_cards(session, 12):
        expiring_subscriber.swipe_card(card)

    clock.advance_time(hours=1)

    assert expiring_subscriber.get_remaining_count() == 10


@pytest.mark.parametrize(
    ("start_of_day", "day_length_hours"),
    [
        pytest.param("2027-01-09T00:00Z", 24, id="GMT"),
        pytest.param("2027-03-28T00:00Z", 23, id="start of BST"),
        pytest.param("2027-06-30T23:00Z", 24, id="BST"),
        pytest.param("2027-10-30T23:00Z", 25, id="end of BST"),
    ],
)
def test_allowance_lasts_one_london_day(
    session, clock, create_free_user, start_of_day, day_length_hours
):
    clock.now = datetime.fromisoformat(start_of_day)
    midnight = clock.now + timedelta(hours=day_length_hours)
    user = create_free_user()
    *cards, eleventh_card = create_ranked_cards(session, 11, clock.now)
    for card in cards:
        user.swipe_card(card)
    swipe = build_swipe(eleventh_card)

    clock.now = midnight - timedelta(seconds=1)
    assert get_error(user.send_swipe(swipe)) == LIMIT_ERROR
    assert datetime.fromisoformat(user.get_deck()["allowance"]["resetsAt"]) == midnight

    clock.now = midnight
    assert user.send_swipe(swipe).json()["savedFlipId"] == swipe["id"]
    assert user.get_remaining_count() == 9


def test_swipe_repeated_after_midnight_uses_no_allowance(clock, card, free_user):
    swipe_id = free_user.swipe_card(card, "left")
    clock.advance_time(hours=12)

    response = free_user.send_swipe(build_swipe(card, "left", id=swipe_id))

    assert response.json()["allowance"]["remaining"] == 10


def test_queued_swipe_of_a_card_opened_before_midnight_uses_no_allowance(clock, card, free_user):
    free_user.open_card(card)
    clock.advance_time(hours=12)

    free_user.swipe_card(card)

    assert free_user.get_remaining_count() == 10


def test_queued_swipe_counts_on_the_day_that_it_arrives(session, clock, create_free_user):
    user = create_free_user(daily_free_viewed=6)
    card = create_deck_card(session)
    clock.advance_time(hours=12)

    user.swipe_card(card)

    assert user.get_remaining_count() == 9
