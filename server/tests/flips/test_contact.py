from datetime import timedelta

import pytest

from tests.factories.deck import change_asking_price, create_deck_card, remove_listing
from tests.fakes.clock import START_TIME
from tests.support.responses import get_error


def test_contact_saves_the_flip_with_the_offer_and_time(card, free_user):
    free_user.contact_seller(card, offer_gbp=90)

    [flip] = free_user.list_saved_flips()
    assert (flip["status"], flip["offerGBP"]) == ("contacted", 90)
    assert flip["collectAt"] == "2027-01-11T12:00:00Z"


def test_contacted_listing_leaves_the_deck(card, free_user):
    free_user.contact_seller(card)

    assert free_user.list_deck_ids() == []


def test_second_contact_replaces_the_offer(card, subscriber):
    subscriber.contact_seller(card, offer_gbp=80)
    subscriber.contact_seller(card, offer_gbp=95)

    assert [flip["offerGBP"] for flip in subscriber.list_saved_flips()] == [95]


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("saved", "contacted"), ("passed", "contacted"), ("bought", "bought"), ("sold", "sold")],
)
def test_only_a_bought_or_sold_flip_keeps_its_status(card, subscriber, status, expected_status):
    flip_id = subscriber.swipe_card(card)
    subscriber.update_flip(flip_id, status=status, paidGBP=9, soldGBP=20, feesGBP=2, postageGBP=5)

    flip = subscriber.contact_seller(card).json()

    assert (flip["id"], flip["status"]) == (flip_id, expected_status)


def test_removed_listing_cannot_be_messaged(session, card, subscriber):
    remove_listing(session, card)

    assert get_error(subscriber.contact_seller(card)) == (409, "listing_unavailable")
    assert subscriber.list_saved_flips() == []


def test_free_item_is_contacted_with_no_offer(session, subscriber):
    card = create_deck_card(session, asking_gbp=0, description="Free to collector")

    flip = subscriber.contact_seller(card, offer_gbp=None).json()

    assert (flip["status"], flip["offerGBP"]) == ("contacted", None)


@pytest.mark.parametrize("offer_gbp", [0.99, 100.01])
def test_offer_outside_one_pound_to_asking_is_refused(card, subscriber, offer_gbp):
    assert get_error(subscriber.contact_seller(card, offer_gbp)) == (422, "invalid_offer")


def test_offer_made_before_a_price_drop_is_stored(session, card, subscriber):
    change_asking_price(session, card, 85)

    assert subscriber.contact_seller(card, offer_gbp=100).json()["offerGBP"] == 100


@pytest.mark.parametrize("delay", [timedelta(minutes=-10), timedelta(days=14)])
def test_collection_time_at_either_limit_is_accepted(card, subscriber, delay):
    assert subscriber.contact_seller(card, collect_at=START_TIME + delay).status_code == 200


@pytest.mark.parametrize("delay_days", [-2, 16])
def test_collection_time_outside_the_limits_is_refused(card, subscriber, delay_days):
    response = subscriber.contact_seller(card, collect_at=START_TIME + timedelta(days=delay_days))

    assert get_error(response) == (422, "invalid_collection_time")
