import pytest
from werkzeug import Response

from quidflip.marketplace.models import Listing
from quidflip.refresh.settings import RefreshSettings
from tests.factories.valuation import create_card
from tests.support.feed_server import build_feed_listing, build_page_response

INTERVAL_HOURS = 6


@pytest.fixture(autouse=True)
def missing_listing(feed, run_refresh):
    """A listing that one refresh returned and the next left out."""
    feed.listings = [build_feed_listing(id="present"), build_feed_listing(id="missing")]
    run_refresh()
    listing = feed.listings.pop()
    run_refresh()
    return listing


@pytest.fixture
def repeat_refresh(run_refresh, clock):
    def refresh_at_intervals(hours):
        for _ in range(hours // INTERVAL_HOURS):
            clock.advance_time(hours=INTERVAL_HOURS)
            run_refresh(settings=RefreshSettings(refresh_interval_seconds=INTERVAL_HOURS * 3600))

    return refresh_at_intervals


def test_listing_leaves_the_deck_after_48_hours_of_refreshes(repeat_refresh, get_deck_listing_ids):
    repeat_refresh(hours=42)
    assert get_deck_listing_ids() == {"present", "missing"}
    repeat_refresh(hours=6)
    assert get_deck_listing_ids() == {"present"}


def test_expired_listing_does_not_count_as_removed(repeat_refresh, session):
    repeat_refresh(hours=48)

    assert session.get_one(Listing, "missing").removed_at is None


def test_expired_listing_returns_with_the_feed(
    feed, missing_listing, repeat_refresh, run_refresh, get_deck_listing_ids
):
    repeat_refresh(hours=48)
    feed.listings.append(missing_listing)

    run_refresh()

    assert "missing" in get_deck_listing_ids()


@pytest.mark.parametrize(
    "response",
    [
        Response(status=500),
        build_page_response([]),
        build_page_response([build_feed_listing(id="present")], "same"),
    ],
    ids=["failed", "empty", "incomplete"],
)
def test_unsuccessful_refreshes_expire_nothing(
    feed, repeat_refresh, get_deck_listing_ids, response
):
    feed.set_response("/listings", response)

    repeat_refresh(hours=60)

    assert get_deck_listing_ids() == {"present", "missing"}


def test_outage_does_not_count_towards_the_48_hours(run_refresh, clock, get_deck_listing_ids):
    clock.advance_time(hours=72)

    run_refresh()

    assert "missing" in get_deck_listing_ids()


def test_listing_that_another_scope_returns_stays(
    feed, missing_listing, repeat_refresh, run_refresh, get_deck_listing_ids
):
    repeat_refresh(hours=42)
    feed.listings.append(missing_listing)
    run_refresh("iphone")
    feed.listings.pop()

    repeat_refresh(hours=12)

    assert "missing" in get_deck_listing_ids()


def test_imported_listing_is_not_expired_by_refreshes(
    session, repeat_refresh, get_deck_listing_ids
):
    create_card(session, id="imported")

    repeat_refresh(hours=60)

    assert get_deck_listing_ids() == {"present", "imported"}
