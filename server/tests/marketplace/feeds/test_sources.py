import json
import time
from decimal import Decimal
from email.utils import formatdate
from itertools import count

import pytest
from werkzeug import Response

from quidflip.marketplace.feeds.sources import create_feed_sources
from quidflip.marketplace.sources import SourceError
from tests.support.feed_server import build_feed_listing, build_page_response, run_feed_server


def search_listing_ids(feed, **options):
    records = feed.create_listing_source(**options).search(51.5, -0.15, 15, None)
    return [record.id for record in records]


def test_search_sends_its_arguments_and_token(feed):
    list(feed.create_listing_source().search(51.5, -0.15, 15, "b&o speaker"))

    request = feed.requests[0]
    assert request.args.to_dict() == {
        "lat": "51.5",
        "lng": "-0.15",
        "radius": "15",
        "query": "b&o speaker",
        "limit": "100",
    }
    assert request.headers["Authorization"] == "Bearer feed-token"


def test_whole_uk_search_sends_no_radius(feed):
    list(feed.create_listing_source().search(54.5, -3.5, None, None))

    assert set(feed.requests[0].args) == {"lat", "lng", "limit"}


def test_search_reads_a_listing_with_only_the_required_fields(feed):
    feed.listings = [
        {
            "id": "l1",
            "sourceUrl": "https://classifieds.example/l1",
            "title": "PS5 disc",
            "askingGBP": 249.99,
            "lat": 51.5,
            "lng": -0.12,
            "postedAt": "2027-01-05T10:00:00Z",
        }
    ]

    [record] = feed.create_listing_source().search(51.5, -0.15, 15, None)

    assert (record.asking_gbp, record.lng) == (Decimal("249.99"), -0.12)


def test_completed_reads_the_sales_for_a_query(feed):
    feed.sales = [{"title": "PS5 disc", "priceGBP": 310, "soldAt": "2027-01-02"}]

    [sale] = feed.create_sold_source().completed("ps5", 90)

    assert sale.price_gbp == 310
    assert feed.requests[0].args.to_dict() == {"query": "ps5", "days": "90", "limit": "100"}


def test_search_follows_cursors_to_the_last_page(feed):
    feed.listings = [build_feed_listing() for _ in range(250)]

    assert search_listing_ids(feed) == [listing["id"] for listing in feed.listings]


def test_search_continues_past_an_empty_page_with_a_cursor(feed):
    responses = iter(
        [build_page_response([], "2"), build_page_response([build_feed_listing(id="a")])]
    )
    feed.handlers_by_path["/listings"] = lambda _request: next(responses)

    assert search_listing_ids(feed) == ["a"]


@pytest.mark.parametrize(
    "malformed_record",
    [
        None,
        "text",
        {},
        build_feed_listing() | {"askingGBP": "lots"},
        build_feed_listing() | {"askingGBP": float("nan")},
        build_feed_listing() | {"askingGBP": 1e300},
        build_feed_listing() | {"lat": [51]},
        build_feed_listing() | {"postedAt": 10**30},
        build_feed_listing() | {"title": "NUL \x00"},
        build_feed_listing() | {"title": "half an emoji \ud83d"},
        build_feed_listing() | {"sourceUrl": "javascript:alert(1)"},
    ],
)
def test_malformed_record_loses_no_other(feed, malformed_record, caplog):
    feed.listings = [build_feed_listing(id="a"), malformed_record, build_feed_listing(id="b")]

    assert search_listing_ids(feed) == ["a", "b"]
    assert "skipped feed page 1 item 2" in caplog.text


def test_page_repeated_with_new_cursors_is_an_error(feed):
    items, cursors = [build_feed_listing()], count(1)
    feed.handlers_by_path["/listings"] = lambda _request: build_page_response(items, next(cursors))

    with pytest.raises(SourceError, match="page 2 repeats the previous page"):
        search_listing_ids(feed)


def test_repeated_cursor_is_an_error(feed):
    feed.set_response("/listings", build_page_response([], "same"))

    with pytest.raises(SourceError, match="page 2 repeats an earlier nextCursor"):
        search_listing_ids(feed)


def test_endless_feed_is_read_for_100_pages(feed):
    cursors = count(1)
    feed.handlers_by_path["/listings"] = lambda _request: build_page_response(
        [build_feed_listing()], next(cursors)
    )

    assert len(search_listing_ids(feed)) == 100


@pytest.mark.parametrize("status_code", [301, 401, 403, 404, 500, 503])
def test_refusal_is_an_error_that_names_the_status(feed, status_code):
    feed.set_response("/listings", Response(status=status_code))

    with pytest.raises(SourceError, match=f"status {status_code}$"):
        search_listing_ids(feed)


@pytest.mark.parametrize("body", [b"<html>", b"", b"\xff", b"[]", b'{"error": "quota"}'])
def test_body_that_is_not_a_page_is_an_error(feed, body):
    feed.set_response("/listings", Response(body))

    with pytest.raises(SourceError, match=r"not valid JSON|must be an object"):
        search_listing_ids(feed)


def test_oversized_body_is_an_error(feed):
    feed.set_response("/listings", Response(b" " * 10_000_001))

    with pytest.raises(SourceError, match="larger than"):
        search_listing_ids(feed)


def test_stopped_feed_is_an_error():
    with run_feed_server() as stopped_feed:
        pass

    with pytest.raises(SourceError, match="ConnectError"):
        search_listing_ids(stopped_feed)


def test_unresponsive_feed_times_out(feed):
    feed.block_requests("/listings")

    with pytest.raises(SourceError, match="Timeout"):
        search_listing_ids(feed, timeout_seconds=0.1)


def test_endless_slow_body_times_out(feed):
    def generate_chunks():
        while not feed.release_event.wait(0.01):
            yield b" "

    feed.set_response("/listings", Response(generate_chunks()))

    with pytest.raises(SourceError, match=r"took longer|Timeout"):
        search_listing_ids(feed, timeout_seconds=0.3)


@pytest.mark.parametrize(
    ("header", "expected_seconds"), [("120", 120), ("soon", None), ("-1", None)]
)
def test_retry_after_is_read_as_seconds(feed, header, expected_seconds):
    feed.set_response("/listings", Response(status=429, headers={"Retry-After": header}))

    with pytest.raises(SourceError) as raised:
        search_listing_ids(feed)

    assert raised.value.retry_after_seconds == expected_seconds


def test_retry_after_is_read_as_a_date(feed):
    header = formatdate(time.time() + 3600, usegmt=True)
    feed.set_response("/listings", Response(status=429, headers={"Retry-After": header}))

    with pytest.raises(SourceError) as raised:
        search_listing_ids(feed)

    assert raised.value.retry_after_seconds == pytest.approx(3600, abs=60)


def test_get_listing_escapes_the_id(feed):
    feed.listings = [build_feed_listing(id="ads/1?x#y")]

    assert feed.create_listing_source().get_listing("ads/1?x#y").id == "ads/1?x#y"


def test_status_410_confirms_a_removal(feed):
    feed.set_response("/listings/a", Response(status=410))

    assert feed.create_listing_source().get_listing("a") is None


def test_removed_field_confirms_a_removal(feed):
    feed.listings = [build_feed_listing(id="a", removed=True)]

    assert feed.create_listing_source().get_listing("a") is None


def test_get_listing_rejects_a_different_listing(feed):
    feed.set_response("/listings/a", Response(json.dumps(build_feed_listing(id="b", removed=True))))

    with pytest.raises(SourceError, match="expected 'a'"):
        feed.create_listing_source().get_listing("a")


def test_only_a_feed_with_an_address_has_a_source(feed, monkeypatch):
    monkeypatch.setenv("LISTING_FEED_URL", "")
    monkeypatch.setenv("SOLD_FEED_URL", f"{feed.url}/v1")
    monkeypatch.setenv("SOLD_FEED_TOKEN", "sold-token")
    feed.set_response("/v1/sales", build_page_response(feed.sales))

    listing_source, sold_source = create_feed_sources()

    assert listing_source is None
    assert len(list(sold_source.completed("iphone 12", 90))) == 20
    assert feed.requests[0].headers["Authorization"] == "Bearer sold-token"
