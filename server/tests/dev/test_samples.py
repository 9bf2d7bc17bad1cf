import pytest
from sqlmodel import select

from dev.samples.listing_source import LOCAL_RADIUS_MILES, SampleListingSource
from dev.samples.sold_source import SampleSoldSource
from quidflip.marketplace.models import Listing
from quidflip.marketplace.service import upsert_listings, upsert_sales
from quidflip.matching.products import build_sold_query
from tests.factories.accounts import WESTMINSTER, create_auth_headers, create_subscriber
from tests.factories.valuation import value_all_listings


@pytest.fixture
def listing_source(clock):
    return SampleListingSource("http://localhost:8000", clock)


@pytest.fixture
def valued_samples(session, clock, listing_source):
    listings = listing_source.search(*WESTMINSTER, LOCAL_RADIUS_MILES, None)
    sold_source = SampleSoldSource(clock)
    queries = {build_sold_query(listing.title) for listing in listings}
    upsert_sales(session, [sale for query in queries for sale in sold_source.completed(query, 90)])
    upsert_listings(session, listings, clock())
    value_all_listings(session)


@pytest.mark.usefixtures("valued_samples")
def test_at_least_120_samples_make_a_card(session):
    no_card_reasons = session.exec(select(Listing.no_card_reason)).all()

    assert no_card_reasons.count(None) >= 120


@pytest.mark.usefixtures("valued_samples")
def test_samples_cover_every_flag(session, client):
    headers = create_auth_headers(session, create_subscriber(session))
    pages = [client.get("/deck", params={"radius": "uk"}, headers=headers).json()]
    while cursor := pages[-1]["nextCursor"]:
        params = {"radius": "uk", "cursor": cursor}
        pages.append(client.get("/deck", params=params, headers=headers).json())

    cards = [card for page in pages for card in page["cards"]]
    assert {issue for card in cards for issue in card["valuation"]["issues"]} == {
        "far_away",
        "faulty_words",
        "locked_words",
        "low_sample",
        "no_photo",
        "stale_post",
        "too_cheap",
    }


def test_get_listing_returns_the_searched_listing(listing_source):
    listing = listing_source.search(53.8, -1.5, LOCAL_RADIUS_MILES, None)[3]

    assert listing_source.get_listing(listing.id) == listing
