from dataclasses import replace

import pytest
from sqlmodel import func, select
from werkzeug import Response

from quidflip.valuation.models import DeckEntry
from tests.support.concurrency import run_concurrently
from tests.support.feed_server import build_feed_listing, build_page_response


def count_cards(session):
    return session.exec(select(func.count()).select_from(DeckEntry)).one()


@pytest.fixture
def stored_listing(feed, run_refresh):
    feed.listings = [build_feed_listing(id="stored")]
    run_refresh()
    return feed.listings[0]


def test_changed_price_is_valued_again(stored_listing, run_refresh, get_deck):
    stored_listing["askingGBP"] = 90

    run_refresh()

    assert get_deck()["cards"][0]["valuation"]["profitGBP"] == 79.1


def test_listing_marked_removed_leaves_the_deck(stored_listing, run_refresh, get_deck_listing_ids):
    stored_listing["removed"] = True

    run_refresh()

    assert get_deck_listing_ids() == set()


@pytest.mark.parametrize(
    "response",
    [
        Response(status=403),
        Response(status=429, headers={"Retry-After": "60"}),
        Response("<html>"),
        build_page_response([]),
    ],
)
def test_stored_deck_is_served_when_the_feed_fails(
    feed, stored_listing, run_refresh, get_deck_listing_ids, response
):
    feed.set_response("/listings", response)

    run_refresh()

    assert get_deck_listing_ids() == {"stored"}


def test_stored_deck_is_served_when_the_feed_times_out(
    feed, adapters, stored_listing, run_refresh, get_deck_listing_ids
):
    feed.block_requests("/listings")
    source = feed.create_listing_source(timeout_seconds=0.1)

    run_refresh(adapters=replace(adapters, listing_source=source))

    assert get_deck_listing_ids() == {"stored"}


def test_malformed_listing_loses_no_card(feed, run_refresh, get_deck_listing_ids):
    feed.listings = [build_feed_listing(id="a"), {"id": "bad"}, build_feed_listing(id="b")]

    run_refresh()

    assert get_deck_listing_ids() == {"a", "b"}


def test_page_that_repeats_forever_is_stored(feed, run_refresh, get_deck_listing_ids):
    feed.set_response("/listings", build_page_response([build_feed_listing(id="a")], "next"))

    run_refresh()

    assert get_deck_listing_ids() == {"a"}
    assert feed.count_requests("/listings") == 2


def test_first_page_is_in_the_deck_before_the_second_is_requested(feed, run_refresh, session):
    feed.listings = [build_feed_listing() for _ in range(101)]
    card_counts = []

    def count_cards_and_respond(request):
        card_counts.append(count_cards(session))
        return feed.build_default_response(request)

    feed.handlers_by_path["/listings"] = count_cards_and_respond

    run_refresh()

    assert card_counts == [0, 100]


def test_retry_after_pauses_every_scope(feed, run_refresh, clock):
    feed.set_response("/listings", Response(status=429, headers={"Retry-After": "120"}))
    run_refresh()

    clock.advance_time(seconds=119)
    run_refresh("ps5")
    assert feed.count_requests("/listings") == 1
    clock.advance_time(seconds=1)
    run_refresh("ps5")
    assert feed.count_requests("/listings") == 2


def test_poll_stops_at_the_first_page_with_nothing_new(feed, run_refresh, session):
    feed.listings = [build_feed_listing() for _ in range(350)]
    run_refresh()
    feed.listings.insert(0, build_feed_listing())
    feed.requests.clear()

    run_refresh(is_poll=True)

    assert feed.count_requests("/listings") == 2
    assert count_cards(session) == 351


def test_overlapping_refreshes_store_each_card_once(feed, run_refresh, session):
    feed.listings = [build_feed_listing() for _ in range(150)]

    run_concurrently(run_refresh, [None, "iphone", "iphone 12", "128gb"])

    assert count_cards(session) == 150
    assert feed.count_requests("/sales") == 1


def test_failure_log_holds_no_position_query_or_token(feed, run_refresh, caplog):
    feed.set_response("/listings", Response(status=500))

    run_refresh("ps5")

    messages = [record.message for record in caplog.records if record.name.startswith("quidflip")]
    assert messages == ["listing search failed: feed responded with status 500"]
