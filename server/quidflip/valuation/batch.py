"""Values a batch of listings whose rows the caller has locked."""

import time
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from quidflip.bulk import calculate_digest
from quidflip.clock import get_london_date
from quidflip.marketplace.models import Listing
from quidflip.matching.results import Comparable, Match, NoMatch, NoMatchReason
from quidflip.valuation.calculation import (
    Item,
    NoCardReason,
    calculate_valuation,
    find_no_card_reason,
)
from quidflip.valuation.comparable_finder import ComparableFinder
from quidflip.valuation.models import ValuationBase
from quidflip.valuation.rates import load_rate_tables

# Requests wait for a batch's row locks, and alerts miss a card whose commit comes too long after
# its updated_at.
MAX_BATCH_SECONDS = 5


@dataclass(frozen=True, slots=True)
class ValuedListing:
    listing: Listing
    valuation: ValuationBase
    comparable_set_id: UUID


class BatchResult:
    def __init__(self) -> None:
        self.valued_listings: list[ValuedListing] = []
        self.no_card_reason_by_listing_id: dict[str, NoCardReason | NoMatchReason] = {}
        # The finder returns one tuple for many titles. Keyed by identity, it is digested once.
        self._comparable_sets: dict[int, tuple[UUID, tuple[Comparable, ...]]] = {}

    def list_listing_ids(self) -> list[str]:
        valued_ids = (valued.listing.id for valued in self.valued_listings)
        return [*valued_ids, *self.no_card_reason_by_listing_id]

    def add_comparables(self, comparables: tuple[Comparable, ...]) -> UUID:
        """Return the ID of the comparable set."""
        if id(comparables) not in self._comparable_sets:
            self._comparable_sets[id(comparables)] = (calculate_digest(comparables), comparables)
        return self._comparable_sets[id(comparables)][0]

    def get_comparables_by_set_id(self) -> dict[UUID, tuple[Comparable, ...]]:
        return dict(self._comparable_sets.values())


def value_batch(session: Session, listings: Sequence[Listing], now: datetime) -> BatchResult:
    """Value listings in order, and stop early after MAX_BATCH_SECONDS."""
    deadline = time.monotonic() + MAX_BATCH_SECONDS
    # Sales and rates are read after the listings were locked. A later change to either waits for
    # the locks and then makes the listings pending again, so no change is missed.
    finder = ComparableFinder(session, get_london_date(now))
    rate_tables = load_rate_tables(session)
    result = BatchResult()
    for listing in listings:
        item = _build_item(listing)
        match = finder.find_comparables(item.title)
        sold_median_gbp = match.median_gbp if isinstance(match, Match) else None
        if no_card_reason := find_no_card_reason(item, sold_median_gbp):
            result.no_card_reason_by_listing_id[listing.id] = no_card_reason
        elif isinstance(match, NoMatch):
            result.no_card_reason_by_listing_id[listing.id] = match.reason
        else:
            comparable_set_id = result.add_comparables(match.comparables)
            costs = rate_tables.get_selling_costs(match.category)
            valuation = calculate_valuation(item, match, costs, now)
            result.valued_listings.append(ValuedListing(listing, valuation, comparable_set_id))
        if time.monotonic() >= deadline:
            break
    return result


def _build_item(listing: Listing) -> Item:
    return Item(
        title=listing.title,
        asking_gbp=listing.asking_gbp,
        posted_at=listing.posted_at,
        description=listing.description,
        is_photo_missing=listing.photo_url is None,
    )
