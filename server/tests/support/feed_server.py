"""A local HTTP feed that follows docs/feeds.md until a test replaces one of its handlers."""

import json
from contextlib import contextmanager
from threading import Event, Thread

from werkzeug import Request, Response
from werkzeug.serving import make_server

from quidflip.marketplace.feeds.client import FeedClient
from quidflip.marketplace.feeds.sources import HttpListingSource, HttpSoldSource
from tests.factories.marketplace import build_listing_record, build_sale_records
from tests.fakes.clock import START_TIME

FEED_TOKEN = "feed-token"


def build_feed_listing(**fields):
    return build_listing_record(**fields).model_dump(mode="json", by_alias=True)


def build_feed_sales(now=START_TIME):
    return [sale.model_dump(mode="json", by_alias=True) for sale in build_sale_records(now=now)]


def build_page_response(items, next_cursor=None):
    return Response(json.dumps({"items": items, "nextCursor": next_cursor}))


class LocalFeed:
    def __init__(self):
        self.url = None
        self.listings = []
        self.sales = build_feed_sales()
        self.requests = []
        self.handlers_by_path = {}
        self.release_event = Event()

    def create_listing_source(self, timeout_seconds=30):
        return HttpListingSource(FeedClient(self.url, FEED_TOKEN, timeout_seconds))

    def create_sold_source(self, timeout_seconds=30):
        return HttpSoldSource(FeedClient(self.url, FEED_TOKEN, timeout_seconds))

    def set_response(self, path, response):
        self.handlers_by_path[path] = lambda _request: response

    def block_requests(self, path):
        """Hold each response until release_event is set."""

        def respond_after_release(request):
            self.release_event.wait()
            return self.build_default_response(request)

        self.handlers_by_path[path] = respond_after_release

    def count_requests(self, path):
        return sum(request.path == path for request in self.requests)

    def handle_request(self, request):
        self.requests.append(request)
        return self.handlers_by_path.get(request.path, self.build_default_response)(request)

    def build_default_response(self, request):
        if request.path in ("/listings", "/sales"):
            items = self.listings if request.path == "/listings" else self.sales
            start = int(request.args.get("cursor", 0))
            end = start + int(request.args["limit"])
            return build_page_response(items[start:end], str(end) if end < len(items) else None)
        for listing in self.listings:
            if request.path == f"/listings/{listing['id']}":
                return Response(json.dumps(listing))
        return Response(status=404)


@contextmanager
def run_feed_server():
    feed = LocalFeed()
    server = make_server("127.0.0.1", 0, Request.application(feed.handle_request), threaded=True)
    feed.url = f"http://127.0.0.1:{server.port}"
    thread = Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    try:
        yield feed
    finally:
        feed.release_event.set()
        server.shutdown()
        thread.join()
