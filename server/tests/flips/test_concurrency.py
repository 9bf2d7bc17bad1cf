from collections import Counter
from functools import partial
from operator import call
from uuid import uuid4

from sqlmodel import select

from quidflip.flips.models import Swipe, Unlock
from tests.factories.deck import create_deck_cards, create_ranked_cards
from tests.support.concurrency import run_concurrently
from tests.support.user_client import build_swipe


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_20_unlocks_with_one_credit_spend_one(session, create_free_user):
    user = create_free_user(unlock_credits=1)

    responses = run_concurrently(user.unlock_card, create_deck_cards(session, [{}] * 20))

    assert count_statuses(responses) == {200: 1, 403: 19}
    assert len(session.exec(select(Unlock)).all()) == 1
    assert user.get_credit_count() == 0


def test_20_unlocks_of_one_card_spend_one(card, create_free_user):
    user = create_free_user(unlock_credits=5)

    responses = run_concurrently(user.unlock_card, [card] * 20)

    assert count_statuses(responses) == {200: 20}
    assert user.get_credit_count() == 4


def test_20_copies_of_a_next_best_unlock_reveal_one_card(session, create_free_user):
    best_card, *_ = create_ranked_cards(session, 5)
    user = create_free_user(unlock_credits=5, daily_free_viewed=10)

    responses = run_concurrently(partial(user.unlock_card, None), [uuid4()] * 20)

    assert {response.json()["card"]["listingId"] for response in responses} == {
        best_card.listing_id
    }
    assert user.get_credit_count() == 4


def test_20_next_best_unlocks_reveal_one_card_per_credit(session, create_free_user):
    create_ranked_cards(session, 5)
    user = create_free_user(unlock_credits=3, daily_free_viewed=10)

    responses = run_concurrently(user.unlock_card, [None] * 20)

    assert count_statuses(responses) == {200: 3, 403: 17}
    assert len(user.list_deck_ids()) == 3


def test_swipes_never_allow_an_eleventh_card(session, free_user):
    swipes = [build_swipe(card) for card in create_deck_cards(session, [{}] * 20)]

    responses = run_concurrently(free_user.send_swipe, swipes)

    assert count_statuses(responses) == {200: 10, 403: 10}
    assert len(free_user.list_saved_flips()) == 10


def test_openings_never_allow_an_eleventh_card(session, free_user):
    responses = run_concurrently(free_user.open_card, create_deck_cards(session, [{}] * 20))

    assert count_statuses(responses) == {200: 10, 403: 10}


def test_20_copies_of_a_swipe_are_applied_once(session, card, free_user):
    responses = run_concurrently(free_user.send_swipe, [build_swipe(card)] * 20)

    assert count_statuses(responses) == {200: 20}
    assert len(session.exec(select(Swipe)).all()) == 1
    assert free_user.get_remaining_count() == 9


def test_mixed_requests_for_a_stale_card_count_and_save_it_once(clock, card, create_free_user):
    clock.advance_time(hours=25)
    user = create_free_user(unlock_credits=2)
    actions = [
        partial(action, card)
        for action in (user.open_card, user.unlock_card, user.contact_seller) * 5
    ]
    actions += [partial(user.send_swipe, build_swipe(card)) for _ in range(5)]

    responses = run_concurrently(call, actions)

    assert count_statuses(responses) == {200: 20}
    assert len(user.list_saved_flips()) == 1
    assert (user.get_remaining_count(), user.get_credit_count()) == (9, 1)


def test_swipe_that_races_its_undo_ends_undone(session, subscriber):
    swipes = [build_swipe(card) for card in create_deck_cards(session, [{}] * 10)]
    actions = [partial(subscriber.send_swipe, swipe) for swipe in swipes]
    actions += [partial(subscriber.undo_swipe, swipe["id"]) for swipe in swipes]

    responses = run_concurrently(call, actions)

    assert count_statuses(responses) == {200: 10, 204: 10}
    assert len(subscriber.list_deck_ids()) == 10
    assert subscriber.list_saved_flips() == []
