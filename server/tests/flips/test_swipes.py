from uuid import uuid4

import pytest

from tests.factories.deck import (
    change_asking_price,
    create_deck_card,
    delete_sales,
    prune_database,
    remove_listing,
)
from tests.support.responses import get_error
from tests.support.user_client import build_swipe


def test_right_swipe_saves_the_card_as_the_deck_showed_it(card, subscriber):
    [deck_card] = subscriber.get_deck()["cards"]

    swipe_id = subscriber.swipe_card(card)

    [flip] = subscriber.list_saved_flips()
    assert (flip["id"], flip["status"]) == (swipe_id, "saved")
    assert flip["snapshot"] == deck_card["valuation"]
    assert flip["listingSnapshot"] == deck_card["listing"]


def test_left_swipe_saves_nothing(card, subscriber):
    subscriber.swipe_card(card, "left")

    assert subscriber.list_saved_flips() == []


def test_repeated_swipe_has_no_effect(card, free_user):
    swipe = build_swipe(card)
    first_response = free_user.send_swipe(swipe)

    second_response = free_user.send_swipe(swipe)

    assert second_response.json() == first_response.json()
    assert len(free_user.list_saved_flips()) == 1


def test_repeated_swipe_does_not_restore_a_deleted_flip(card, subscriber):
    swipe_id = subscriber.swipe_card(card)
    subscriber.delete_flip(swipe_id)

    subscriber.send_swipe(build_swipe(card, id=swipe_id)).raise_for_status()

    assert subscriber.list_saved_flips() == []


@pytest.mark.parametrize("direction", ["left", "right"])
def test_second_swipe_of_a_listing_keeps_its_saved_flip(card, subscriber, direction):
    flip_id = subscriber.swipe_card(card)
    subscriber.update_flip(flip_id, status="bought", paidGBP=90)

    response = subscriber.send_swipe(build_swipe(card, direction))

    [flip] = subscriber.list_saved_flips()
    assert response.json()["savedFlipId"] == flip_id
    assert (flip["id"], flip["status"]) == (flip_id, "bought")


def test_skipped_listing_can_be_saved_at_the_limit(card, create_free_user):
    user = create_free_user(daily_free_viewed=9)
    user.swipe_card(card, "left")

    swipe_id = user.swipe_card(card)

    assert [flip["id"] for flip in user.list_saved_flips()] == [swipe_id]


def test_two_users_can_use_the_same_swipe_id(card, subscriber, free_user):
    swipe_id = subscriber.swipe_card(card)

    free_user.send_swipe(build_swipe(card, id=swipe_id))

    assert [flip["id"] for flip in free_user.list_saved_flips()] == [swipe_id]


def test_snapshot_is_the_valuation_that_the_user_saw(session, card, subscriber):
    change_asking_price(session, card, 120)

    flip = subscriber.get_saved_flip(subscriber.swipe_card(card))

    assert flip["snapshot"]["profitGBP"] == 69.1
    assert (flip["listingSnapshot"]["askingGBP"], flip["currentAskingGBP"]) == (100, 120)


def test_snapshot_is_the_current_valuation_after_pruning(session, clock, card, subscriber):
    change_asking_price(session, card, 120)
    clock.advance_time(days=8)
    prune_database(session, clock())

    flip = subscriber.get_saved_flip(subscriber.swipe_card(card))

    assert flip["snapshot"]["profitGBP"] == 49.1


def test_valuation_of_another_listing_is_not_used(session, card, subscriber):
    other_card = create_deck_card(session, asking_gbp=80)

    flip_id = subscriber.swipe_card(card._replace(valuation_id=other_card.valuation_id))

    assert subscriber.get_saved_flip(flip_id)["snapshot"]["id"] == card.valuation_id


def test_figures_from_the_client_are_ignored(card, subscriber):
    subscriber.send_swipe(build_swipe(card, profitGBP=999, snapshot={"profitGBP": 999}))

    assert subscriber.list_saved_flips()[0]["snapshot"]["profitGBP"] == 69.1


def test_queued_save_is_kept_after_the_listing_was_removed(session, card, subscriber):
    remove_listing(session, card)

    flip = subscriber.get_saved_flip(subscriber.swipe_card(card))

    assert (flip["snapshot"]["profitGBP"], flip["available"]) == (69.1, False)


def test_queued_save_is_kept_after_the_listing_expired(session, clock, card, free_user):
    clock.advance_time(days=45)
    prune_database(session, clock())

    flip = free_user.get_saved_flip(free_user.swipe_card(card))

    assert flip["snapshot"]["profitGBP"] == 69.1


def test_queued_save_is_kept_after_the_card_was_withdrawn(session, card, subscriber):
    delete_sales(session)
    change_asking_price(session, card, 120)
    assert subscriber.list_deck_ids() == []

    flip = subscriber.get_saved_flip(subscriber.swipe_card(card))

    assert flip["snapshot"]["profitGBP"] == 69.1


def test_unknown_listing_is_not_found(card, free_user):
    response = free_user.send_swipe(build_swipe(card, listingId=str(uuid4())))

    assert get_error(response) == (404, "not_found")
    assert free_user.get_remaining_count() == 10


@pytest.mark.parametrize("fields", [{"id": "1"}, {"direction": "up"}, {"listingId": "a\x00b"}])
def test_invalid_swipe_is_refused(card, subscriber, fields):
    assert subscriber.send_swipe(build_swipe(card, **fields)).status_code == 422
