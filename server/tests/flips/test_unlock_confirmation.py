from dataclasses import replace

import pytest

from quidflip.marketplace.sources import SourceError
from tests.factories.deck import create_ranked_cards
from tests.factories.marketplace import build_listing_record
from tests.fakes.sources import FakeListingSource
from tests.support.responses import get_error


@pytest.fixture
def listing_source():
    return FakeListingSource()


@pytest.fixture
def adapters(adapters, listing_source):
    return replace(adapters, listing_source=listing_source)


def test_removal_confirmed_by_the_source_costs_nothing(card, create_free_user):
    user = create_free_user(unlock_credits=1)

    assert get_error(user.unlock_card(card)) == (409, "listing_unavailable")
    assert user.get_credit_count() == 1
    assert user.list_deck_ids() == []


def test_source_timeout_removes_nothing(card, listing_source, create_free_user):
    listing_source.error = SourceError("the feed timed out")

    body = create_free_user(unlock_credits=1).unlock_card(card).json()

    assert (body["card"]["available"], body["card"]["locked"]) == (True, False)


def test_next_best_unlock_passes_over_a_removed_listing(session, listing_source, create_free_user):
    _, second_card = create_ranked_cards(session, 2)
    listing_source.records = [build_listing_record(id=second_card.listing_id)]

    body = create_free_user(unlock_credits=2, daily_free_viewed=10).unlock_card().json()

    assert (body["card"]["listingId"], body["unlockCredits"]) == (second_card.listing_id, 1)


def test_next_best_unlock_costs_nothing_when_every_listing_was_removed(session, create_free_user):
    create_ranked_cards(session, 2)
    user = create_free_user(unlock_credits=1, daily_free_viewed=10)

    assert get_error(user.unlock_card()) == (409, "no_next_flip")
    assert user.get_credit_count() == 1


def test_source_is_not_asked_without_a_credit(card, listing_source, free_user):
    free_user.unlock_card(card)

    assert listing_source.requested_listing_ids == []
