"""The interfaces behind which the two marketplaces sit."""

from collections.abc import Iterable
from typing import Protocol

from quidflip.marketplace.records import ListingRecord, SaleRecord


class SourceError(Exception):
    """A source timed out, refused the request or sent a response that cannot be read."""

    def __init__(self, message: str, retry_after_seconds: float | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class ListingSource(Protocol):
    def search(
        self, lat: float, lng: float, radius: float | None, query: str | None
    ) -> Iterable[ListingRecord]:
        """Return the listings within radius miles (None: the whole UK) that match query."""

    def get_listing(self, listing_id: str) -> ListingRecord | None:
        """Return the listing, or None when the source confirms that it was removed."""


class SoldSource(Protocol):
    def completed(self, query: str, days: int) -> Iterable[SaleRecord]:
        """Return the sales that match query and completed in the last days days."""
