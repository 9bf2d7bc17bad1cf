"""ListingSource and SoldSource over the JSON contract in docs/feeds.md."""

import logging
from collections.abc import Iterable, Iterator
from http import HTTPStatus
from urllib.parse import quote

from pydantic import HttpUrl, SecretStr

from quidflip.marketplace.feeds.client import FeedClient, FeedStatusError
from quidflip.marketplace.feeds.settings import FeedSettings
from quidflip.marketplace.records import (
    InvalidRecordError,
    ListingRecord,
    RecordT,
    SaleRecord,
    parse_record,
)
from quidflip.marketplace.sources import SourceError

MAX_LISTING_PAGE_COUNT = 100
MAX_SALE_PAGE_COUNT = 10

logger = logging.getLogger(__name__)


class HttpListingSource:
    def __init__(self, client: FeedClient) -> None:
        self._client = client

    def search(
        self, lat: float, lng: float, radius: float | None, query: str | None
    ) -> Iterator[ListingRecord]:
        parameters = {"lat": lat, "lng": lng, "radius": radius, "query": query}
        pages = self._client.fetch_pages("listings", parameters, MAX_LISTING_PAGE_COUNT)
        return _parse_pages(ListingRecord, pages)

    def get_listing(self, listing_id: str) -> ListingRecord | None:
        try:
            values = self._client.fetch_json(f"listings/{quote(listing_id, safe='')}", {})
        except FeedStatusError as error:
            # A 404 confirms nothing: a wrong feed address gives it for every listing.
            if error.status_code == HTTPStatus.GONE:
                return None
            raise
        try:
            record = parse_record(ListingRecord, values)
        except InvalidRecordError as error:
            raise SourceError(f"feed sent an invalid listing: {error}") from error
        if record.id != listing_id:
            raise SourceError(f"feed sent listing {record.id!r}, expected {listing_id!r}")
        return None if record.removed else record


class HttpSoldSource:
    def __init__(self, client: FeedClient) -> None:
        self._client = client

    def completed(self, query: str, days: int) -> Iterator[SaleRecord]:
        parameters: dict[str, str | int] = {"query": query, "days": days}
        pages = self._client.fetch_pages("sales", parameters, MAX_SALE_PAGE_COUNT)
        return _parse_pages(SaleRecord, pages)


def create_feed_sources() -> tuple[HttpListingSource | None, HttpSoldSource | None]:
    """Return the sources that the environment configures."""
    settings = FeedSettings()

    def create_client(url: HttpUrl, token: SecretStr | None) -> FeedClient:
        token_text = token.get_secret_value() if token else None
        return FeedClient(str(url), token_text, settings.feed_timeout_seconds)

    listing_source = sold_source = None
    if url := settings.listing_feed_url:
        listing_source = HttpListingSource(create_client(url, settings.listing_feed_token))
    if url := settings.sold_feed_url:
        sold_source = HttpSoldSource(create_client(url, settings.sold_feed_token))
    return listing_source, sold_source


def _parse_pages(record_class: type[RecordT], pages: Iterable[list[object]]) -> Iterator[RecordT]:
    for page_number, items in enumerate(pages, start=1):
        for item_number, values in enumerate(items, start=1):
            try:
                yield parse_record(record_class, values)
            except InvalidRecordError as error:
                logger.warning("skipped feed page %d item %d: %s", page_number, item_number, error)
