from dataclasses import replace

import pytest

from quidflip.marketplace.sources import SourceError
from tests.factories.deck import create_deck_card
from tests.fakes.sources import FakeListingSource


@pytest.fixture
def listing_source():
    return FakeListingSource()


@pytest.fixture
def adapters(adapters, listing_source):
    return replace(adapters, listing_source=listing_source)


def test_first_visit_to_an_area_is_refreshing(free_user):
    deck = free_user.get_deck()

    assert (deck["cards"], deck["isRefreshing"]) == ([], True)


def test_stored_deck_is_served_without_calling_the_source(session, listing_source, free_user):
    card = create_deck_card(session)
    listing_source.error = SourceError("the feed timed out")

    assert free_user.list_deck_ids() == [card.listing_id]
    assert listing_source.search_calls == []
