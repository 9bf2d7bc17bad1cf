from datetime import timedelta

import pytest
from sqlmodel import Session, select
from werkzeug import Response

from quidflip.marketplace.models import Sale
from quidflip.refresh.sales import fetch_stale_sales
from tests.factories.marketplace import REFERENCE_TITLE
from tests.support.feed_server import build_feed_listing


@pytest.fixture
def fetch_sales(session, adapters, clock):
    def fetch_and_commit(titles=(REFERENCE_TITLE,), **options):
        is_current = fetch_stale_sales(session, adapters.sold_source, titles, clock(), **options)
        session.commit()
        return is_current

    return fetch_and_commit


def test_titles_of_one_product_share_a_request(feed, fetch_sales):
    fetch_sales(["iPhone 12 128GB", "IPHONE  12 128gb"])

    assert feed.count_requests("/sales") == 1


def test_product_is_fetched_once_in_24_hours(feed, fetch_sales, clock):
    fetch_sales()

    clock.advance_time(hours=23, minutes=59)
    fetch_sales()
    assert feed.count_requests("/sales") == 1
    clock.advance_time(minutes=1)
    fetch_sales()
    assert feed.count_requests("/sales") == 2


def test_sale_dated_in_the_future_is_not_stored(feed, session, clock, fetch_sales):
    today = clock.now.date()
    feed.sales = [
        {"title": REFERENCE_TITLE, "priceGBP": 200, "soldAt": str(sold_at)}
        for sold_at in (today, today + timedelta(days=1))
    ]

    fetch_sales()

    assert session.exec(select(Sale.sold_at)).all() == [today]


def test_wait_for_another_process_ends_at_the_timeout(engine, adapters, clock, fetch_sales):
    with Session(engine) as other_session:
        fetch_stale_sales(other_session, adapters.sold_source, [REFERENCE_TITLE], clock.now)

        assert fetch_sales(timeout_seconds=0.1) is False


def test_product_without_sales_is_not_fetched_again(feed, fetch_sales):
    feed.sales = []

    fetch_sales()
    fetch_sales()

    assert feed.count_requests("/sales") == 1


def test_only_the_failed_product_is_fetched_again(feed, fetch_sales):
    def refuse_consoles(request):
        is_console = "iphone" not in request.args["query"].lower()
        return Response(status=500) if is_console else feed.build_default_response(request)

    feed.handlers_by_path["/sales"] = refuse_consoles

    assert fetch_sales([REFERENCE_TITLE, "PS5 disc"]) is False
    fetch_sales([REFERENCE_TITLE, "PS5 disc"])

    assert feed.count_requests("/sales") == 3


def test_slow_source_fails_at_the_timeout(feed, fetch_sales):
    feed.block_requests("/sales")

    assert fetch_sales(timeout_seconds=0.1) is False


def test_retry_after_pauses_every_product(feed, fetch_sales):
    feed.set_response("/sales", Response(status=429, headers={"Retry-After": "60"}))
    fetch_sales()

    assert fetch_sales(["PS5 disc"]) is False
    assert feed.count_requests("/sales") == 1


def test_listing_gets_its_card_when_the_sold_feed_recovers(feed, run_refresh, get_deck_listing_ids):
    feed.listings = [build_feed_listing(id="a")]
    feed.set_response("/sales", Response(status=503))
    run_refresh()
    assert get_deck_listing_ids() == set()

    feed.handlers_by_path.clear()
    run_refresh()

    assert get_deck_listing_ids() == {"a"}


def test_new_sales_change_an_unchanged_listings_card(feed, run_refresh, get_deck, clock):
    feed.listings = [build_feed_listing()]
    run_refresh()
    feed.sales = [sale | {"priceGBP": 220} for sale in feed.sales]

    clock.advance_time(hours=24)
    run_refresh()

    assert get_deck()["cards"][0]["valuation"]["soldMedianGBP"] == 220
