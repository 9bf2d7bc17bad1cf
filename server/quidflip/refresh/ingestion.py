"""One refresh of a scope: from the listing source to cards in the deck."""

import logging
import time
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel import Session

from quidflip.adapters import Adapters
from quidflip.jobs.queue import defer_alerts
from quidflip.marketplace.records import ListingRecord
from quidflip.marketplace.service import upsert_listings
from quidflip.marketplace.sources import ListingSource, SourceError
from quidflip.matching.products import build_product_key
from quidflip.matching.tokens import tokenize_query, tokenize_title
from quidflip.refresh.expiry import (
    clear_missing_listings,
    get_previous_listing_ids,
    record_refresh_result,
)
from quidflip.refresh.models import RefreshScope, SourceName
from quidflip.refresh.pauses import apply_retry_after, is_source_paused
from quidflip.refresh.sales import fetch_stale_sales
from quidflip.refresh.settings import RefreshSettings
from quidflip.valuation.service import value_pending_listings

MAX_BATCH_SIZE = 100
MAX_BATCH_WAIT_SECONDS = 1
# Valuing a product with many sales is slow, and a card should not wait for its whole page.
LISTINGS_PER_COMMIT = 10
# A longer gap between successful refreshes was an outage, which does not count towards expiry.
MAX_REFRESH_DELAY = timedelta(hours=1)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ScopeRefresher:
    """Commits as it reads, so cards appear while later pages load and survive a failure."""

    session: Session
    adapters: Adapters
    settings: RefreshSettings
    raise_if_aborted: Callable[[], None]

    def refresh_scope(self, scope_id: UUID, *, is_poll: bool = False) -> None:
        """Read the scope's listings. A poll stops at the first batch that holds nothing new."""
        source = self.adapters.listing_source
        scope = self.session.get(RefreshScope, scope_id)
        if source is None or scope is None:
            return
        try:
            listing_ids = self._read_listings(source, scope, is_poll)
        except SourceError as error:
            logger.warning("listing search failed: %s", error)
            self._record_failure(scope_id, error)
        else:
            self._record_success(scope_id, listing_ids)
        self.session.commit()

    def _read_listings(
        self, source: ListingSource, scope: RefreshScope, is_poll: bool
    ) -> set[str] | None:
        """Return the IDs of the complete result, or None when a poll stopped early."""
        if is_source_paused(self.session, SourceName.LISTINGS, self.adapters.clock()):
            raise SourceError("the source's Retry-After has not elapsed")
        previous_ids = get_previous_listing_ids(self.session, scope.id)
        search_arguments = (scope.lat, scope.lng, scope.radius_miles, scope.query)
        query_tokens = set(tokenize_query(scope.query) if scope.query else [])
        # Release the connection while the source responds.
        self.session.commit()

        listing_ids: set[str] = set()
        for batch in _split_into_batches(source.search(*search_arguments)):
            batch_ids = {record.id for record in batch}
            self._store_batch(_sort_by_urgency(batch, previous_ids, query_tokens))
            if is_poll and batch_ids <= previous_ids:
                return None
            listing_ids |= batch_ids
        return listing_ids

    def _store_batch(self, batch: list[ListingRecord]) -> None:
        # Sales come first: a listing stored without them could be valued on a partial set.
        titles = [record.title for record in batch if not record.removed]
        fetch_stale_sales(self.session, self.adapters.sold_source, titles, self.adapters.clock())
        self.session.commit()

        for start_index in range(0, len(batch), LISTINGS_PER_COMMIT):
            self._store_listings(batch[start_index : start_index + LISTINGS_PER_COMMIT])

    def _store_listings(self, records: list[ListingRecord]) -> None:
        listing_ids = [record.id for record in records]
        clear_missing_listings(self.session, listing_ids)
        upsert_listings(self.session, records, self.adapters.clock())
        valued_count = value_pending_listings(self.session, self.adapters.clock(), listing_ids)
        self.session.commit()
        if valued_count:
            defer_alerts(self.session)
            self.session.commit()
        self.raise_if_aborted()

    def _record_success(self, scope_id: UUID, listing_ids: set[str] | None) -> None:
        now = self.adapters.clock()
        scope = self._lock_scope(scope_id)
        if scope is None:
            return
        scope.attempted_at = now
        scope.failure_count = 0
        # An empty result says nothing about the listings that it leaves out.
        if listing_ids:
            elapsed = now - (scope.succeeded_at or now)
            covered_duration = min(elapsed, self.settings.refresh_interval + MAX_REFRESH_DELAY)
            record_refresh_result(self.session, scope_id, listing_ids, covered_duration, now)
            scope.succeeded_at = now

    def _record_failure(self, scope_id: UUID, error: SourceError) -> None:
        now = self.adapters.clock()
        if scope := self._lock_scope(scope_id):
            scope.attempted_at = now
            scope.failure_count += 1
        apply_retry_after(self.session, SourceName.LISTINGS, error, now)

    def _lock_scope(self, scope_id: UUID) -> RefreshScope | None:
        """Return None when the scope was deleted during its refresh."""
        return self.session.get(
            RefreshScope, scope_id, with_for_update=True, populate_existing=True
        )


def _sort_by_urgency(
    records: list[ListingRecord], previous_ids: set[str], query_tokens: set[str]
) -> list[ListingRecord]:
    """Put possible alerts first, and keep a product's listings together to share their sales."""
    return sorted(
        records,
        key=lambda record: (
            record.id in previous_ids,
            not query_tokens.issubset(tokenize_title(record.title)),
            build_product_key(record.title),
        ),
    )


def _split_into_batches(records: Iterable[ListingRecord]) -> Iterator[list[ListingRecord]]:
    """Yield full batches, and a partial one when the source is slow, fails or ends."""
    batch: list[ListingRecord] = []
    deadline = 0.0
    try:
        for record in records:
            if not batch:
                deadline = time.monotonic() + MAX_BATCH_WAIT_SECONDS
            batch.append(record)
            if len(batch) == MAX_BATCH_SIZE or time.monotonic() > deadline:
                yield batch
                batch = []
    except SourceError:
        if batch:
            yield batch
        raise
    if batch:
        yield batch
