import pytest

from tests.factories.deck import create_deck_card, delete_sales, prune_database, remove_listing
from tests.factories.marketplace import create_sales, update_listing
from tests.support.responses import get_error


def test_detail_holds_the_evidence(card, subscriber):
    valuation = subscriber.open_card(card).json()["valuation"]

    assert (valuation["profitGBP"], valuation["roiPct"]) == (69.1, 69.1)
    assert valuation["soldSampleCount"] == len(valuation["saleHistory"]) == 20
    assert len(valuation["soldComparables"]) == 10


def test_detail_names_the_saved_flip(card, subscriber):
    flip_id = subscriber.swipe_card(card)

    assert subscriber.open_card(card).json()["savedFlipId"] == flip_id


def test_opening_reports_the_used_allowance(card, free_user):
    detail = free_user.open_card(card).json()

    assert (detail["viewed"], detail["allowance"]["remaining"]) == (True, 9)


@pytest.mark.parametrize(("age_seconds", "expected_median"), [(86_400, 200), (86_401, 220)])
def test_valuation_is_recomputed_after_24_hours(
    session, clock, card, subscriber, age_seconds, expected_median
):
    create_sales(session, prices_gbp=[220] * 20)
    clock.advance_time(seconds=age_seconds)

    assert subscriber.open_card(card).json()["valuation"]["soldMedianGBP"] == expected_median


def test_recomputation_leaves_the_snapshot_unchanged(session, clock, card, subscriber):
    flip_id = subscriber.swipe_card(card)
    expected_snapshot = subscriber.get_saved_flip(flip_id)["snapshot"]
    create_sales(session, prices_gbp=[220] * 20)
    clock.advance_time(hours=25)

    subscriber.open_card(card).raise_for_status()

    assert subscriber.get_saved_flip(flip_id)["snapshot"] == expected_snapshot


def test_edited_listing_is_valued_on_opening(session, card, subscriber):
    update_listing(session, card.listing_id, asking_gbp=120)

    assert subscriber.open_card(card).json()["valuation"]["profitGBP"] == 49.1


def test_card_with_too_few_sales_is_withdrawn_at_no_cost(session, clock, card, free_user):
    delete_sales(session)
    clock.advance_time(hours=25)

    assert get_error(free_user.open_card(card)) == (409, "no_valuation")
    assert free_user.list_deck_ids() == []
    assert free_user.get_remaining_count() == 10


def test_unlocked_card_opens_long_after_it_was_withdrawn(session, clock, card, create_free_user):
    user = create_free_user(unlock_credits=1)
    user.unlock_card(card)
    delete_sales(session)
    clock.advance_time(hours=25)
    user.open_card(card)
    clock.advance_time(days=70)
    prune_database(session, clock())

    detail = user.open_card(card).json()

    assert (detail["isValuationOutdated"], detail["valuation"]["feesGBP"]) == (True, 25.9)


def test_removed_listing_opens_as_unavailable(session, card, subscriber):
    remove_listing(session, card)

    assert subscriber.open_card(card).json()["available"] is False


@pytest.mark.parametrize("listing_id", ["ads/12/contact", "50% off?", "o'neil_📱"])
def test_listing_id_can_hold_any_characters(session, subscriber, listing_id):
    card = create_deck_card(session, id=listing_id)

    assert subscriber.open_card(card).json()["listingId"] == listing_id
    assert subscriber.contact_seller(card).json()["listingId"] == listing_id


def test_unknown_listing_is_not_found(subscriber):
    assert get_error(subscriber.send_request("GET", "/flips/unknown")) == (404, "not_found")
