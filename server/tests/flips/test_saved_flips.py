import pytest
from sqlmodel import delete

from quidflip.marketplace.models import Listing
from tests.factories.deck import (
    calculate_lat,
    change_asking_price,
    create_deck_card,
    create_deck_cards,
    prune_database,
    remove_listing,
)
from tests.support.responses import get_error


def test_flips_are_paged_newest_first(session, clock, subscriber):
    flip_ids = []
    for card in create_deck_cards(session, [{}] * 30):
        clock.advance_time(microseconds=1)
        flip_ids.append(subscriber.swipe_card(card))

    assert subscriber.get_json("/saved-flips")["nextCursor"] is not None
    assert [flip["id"] for flip in subscriber.list_saved_flips()] == flip_ids[::-1]


def test_flips_saved_at_the_same_time_are_each_listed_once(session, subscriber):
    flip_ids = [subscriber.swipe_card(card) for card in create_deck_cards(session, [{}] * 30)]

    assert sorted(flip["id"] for flip in subscriber.list_saved_flips()) == sorted(flip_ids)


def test_status_filters_the_list(session, card, subscriber):
    subscriber.swipe_card(card)
    passed_id = subscriber.swipe_card(create_deck_card(session))
    subscriber.update_flip(passed_id, status="passed")

    assert [flip["id"] for flip in subscriber.list_saved_flips(status="passed")] == [passed_id]


def test_only_a_single_flip_holds_evidence(card, subscriber):
    expected_snapshot = subscriber.open_card(card).json()["valuation"]

    flip_id = subscriber.swipe_card(card)

    assert subscriber.get_saved_flip(flip_id)["snapshot"] == expected_snapshot
    assert subscriber.list_saved_flips()[0]["snapshot"]["soldComparables"] is None


def test_flip_states_its_distance(session, subscriber):
    flip_id = subscriber.swipe_card(create_deck_card(session, lat=calculate_lat(2.4)))

    assert subscriber.get_saved_flip(flip_id)["distanceMiles"] == pytest.approx(2.4)


def test_price_drop_is_shown_beside_the_unchanged_snapshot(session, card, subscriber):
    subscriber.swipe_card(card)

    change_asking_price(session, card, 85)

    [flip] = subscriber.list_saved_flips()
    assert flip["currentAskingGBP"] == 85
    assert (flip["snapshot"]["askingGBP"], flip["snapshot"]["profitGBP"]) == (100, 69.1)


def test_removed_listing_stays_unavailable_after_pruning(session, clock, card, subscriber):
    flip_id = subscriber.swipe_card(card)
    remove_listing(session, card)
    clock.advance_time(days=70)
    prune_database(session, clock())

    flip = subscriber.get_saved_flip(flip_id)

    assert (flip["available"], flip["currentAskingGBP"]) == (False, None)


def test_expired_listing_is_not_reported_as_removed(session, clock, card, subscriber):
    flip_id = subscriber.swipe_card(card)
    clock.advance_time(days=70)
    prune_database(session, clock())

    assert subscriber.get_saved_flip(flip_id)["available"] is True


def test_snapshot_outlives_its_listing_and_valuation(session, card, subscriber):
    flip_id = subscriber.swipe_card(card)
    expected_flip = subscriber.get_saved_flip(flip_id) | {"currentAskingGBP": None}

    session.exec(delete(Listing))
    session.commit()

    assert subscriber.get_saved_flip(flip_id) == expected_flip


def test_deleting_a_flip_keeps_the_swipe(card, subscriber):
    subscriber.delete_flip(subscriber.swipe_card(card))

    assert subscriber.list_saved_flips() == []
    assert subscriber.list_deck_ids() == []


def test_repeated_deletion_succeeds(card, subscriber):
    flip_id = subscriber.swipe_card(card)
    subscriber.delete_flip(flip_id)

    assert subscriber.delete_flip(flip_id).status_code == 204


def test_unavailable_flip_can_be_deleted(session, card, subscriber):
    flip_id = subscriber.swipe_card(card)
    remove_listing(session, card)

    subscriber.delete_flip(flip_id)

    assert subscriber.list_saved_flips() == []


def test_user_cannot_read_another_users_flip(card, subscriber, free_user):
    flip_id = subscriber.swipe_card(card)

    assert free_user.list_saved_flips() == []
    assert get_error(free_user.send_request("GET", f"/saved-flips/{flip_id}")) == (404, "not_found")


def test_user_cannot_change_another_users_flip(card, subscriber, free_user):
    flip_id = subscriber.swipe_card(card)

    assert get_error(free_user.update_flip(flip_id, status="passed")) == (404, "not_found")
    free_user.delete_flip(flip_id)

    assert subscriber.get_saved_flip(flip_id)["status"] == "saved"


@pytest.mark.parametrize("params", [{"status": "skipped"}, {"cursor": "2"}])
def test_invalid_parameter_is_refused(subscriber, params):
    assert subscriber.send_request("GET", "/saved-flips", params=params).status_code == 422
