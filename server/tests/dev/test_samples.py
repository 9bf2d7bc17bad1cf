import pytest
from sqlmodel import select

from dev.samples.listing_source import SampleListingSource
from dev.samples.sold_source import SampleSoldSource
from quidflip.geography.distance import calculate_distance_miles
from quidflip.marketplace.models import Listing
from quidflip.marketplace.service import upsert_listings
from quidflip.refresh.sales import fetch_stale_sales
from quidflip.refresh.scopes import build_scope_keys
from quidflip.valuation.issues import Issue
from quidflip.valuation.models import Valuation
from quidflip.valuation.responses import build_valuation_response
from tests.factories.accounts import WESTMINSTER
from tests.factories.valuation import value_all_listings


@pytest.fixture
def valuations(session, clock):
    """The valuation of each sample card, as a user in Westminster sees it."""
    [scope] = build_scope_keys(*WESTMINSTER, 10, None)
    source = SampleListingSource("https://samples.example", clock)
    records = source.search(scope.lat, scope.lng, scope.radius_miles, None)
    titles = [record.title for record in records]
    fetch_stale_sales(session, SampleSoldSource(clock), titles, clock.now)
    upsert_listings(session, records, clock.now)
    value_all_listings(session)
    return [
        build_valuation_response(
            valuation, calculate_distance_miles(WESTMINSTER, listing), clock.now.date()
        )
        for listing, valuation in session.exec(select(Listing, Valuation).join(Valuation))
    ]


def test_samples_make_at_least_120_cards(valuations):
    assert len(valuations) >= 120


def test_samples_show_every_card_state(valuations):
    assert {issue for valuation in valuations for issue in valuation.issues} == set(Issue)
    assert any(valuation.profit_gbp < 0 for valuation in valuations)
    assert any(valuation.asking_gbp == 0 for valuation in valuations)
