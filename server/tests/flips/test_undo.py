import pytest

from tests.support.user_client import build_swipe


@pytest.mark.parametrize("direction", ["left", "right"])
def test_undo_reverses_the_swipe(card, subscriber, direction):
    response = subscriber.undo_swipe(subscriber.swipe_card(card, direction))

    assert response.status_code == 204
    assert subscriber.list_deck_ids() == [card.listing_id]
    assert subscriber.list_saved_flips() == []


def test_undo_keeps_an_edited_flip(card, subscriber):
    swipe_id = subscriber.swipe_card(card)
    subscriber.update_flip(swipe_id, status="bought", paidGBP=90)

    subscriber.undo_swipe(swipe_id)

    assert subscriber.get_saved_flip(swipe_id)["status"] == "bought"


def test_undo_keeps_a_contacted_flip(card, subscriber):
    swipe_id = subscriber.swipe_card(card)
    subscriber.contact_seller(card)

    subscriber.undo_swipe(swipe_id)

    assert subscriber.get_saved_flip(swipe_id)["status"] == "contacted"


def test_swipe_repeated_after_its_undo_has_no_effect(card, subscriber):
    swipe_id = subscriber.swipe_card(card)
    subscriber.undo_swipe(swipe_id)

    response = subscriber.send_swipe(build_swipe(card, id=swipe_id))

    assert response.status_code == 200
    assert subscriber.list_deck_ids() == [card.listing_id]
    assert subscriber.list_saved_flips() == []


def test_swipe_that_arrives_after_its_undo_has_no_effect(card, subscriber):
    swipe = build_swipe(card)
    subscriber.undo_swipe(swipe["id"]).raise_for_status()

    subscriber.send_swipe(swipe).raise_for_status()

    assert subscriber.list_deck_ids() == [card.listing_id]


def test_repeated_undo_leaves_a_later_swipe(card, subscriber):
    first_id = subscriber.swipe_card(card)
    subscriber.undo_swipe(first_id)
    second_id = subscriber.swipe_card(card)

    response = subscriber.undo_swipe(first_id)

    assert response.status_code == 204
    assert [flip["id"] for flip in subscriber.list_saved_flips()] == [second_id]


@pytest.mark.parametrize("undone_index", [0, 1])
def test_undo_of_one_of_two_saves_keeps_the_flip(clock, card, subscriber, undone_index):
    swipe_ids = [subscriber.swipe_card(card)]
    clock.advance_time(seconds=1)
    swipe_ids.append(subscriber.swipe_card(card))

    subscriber.undo_swipe(swipe_ids[undone_index])

    assert len(subscriber.list_saved_flips()) == 1
    assert subscriber.list_deck_ids() == []


def test_undo_of_a_save_after_a_skip_keeps_the_skip(card, subscriber):
    subscriber.swipe_card(card, "left")

    subscriber.undo_swipe(subscriber.swipe_card(card))

    assert subscriber.list_saved_flips() == []
    assert subscriber.list_deck_ids() == []


def test_user_cannot_undo_another_users_swipe(card, subscriber, free_user):
    free_user.undo_swipe(subscriber.swipe_card(card))

    assert len(subscriber.list_saved_flips()) == 1
    assert subscriber.list_deck_ids() == []
