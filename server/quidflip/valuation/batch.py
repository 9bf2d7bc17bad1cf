"""Values a batch of listings whose rows the caller has locked."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from quidflip.bulk import calculate_digest
from quidflip.clock import get_london_date
from quidflip.marketplace.models import Listing
from quidflip.matching.products import build_product_key
from quidflip.matching.results import Match, NoMatch, NoMatchReason
from quidflip.valuation.calculation import (
    Item,
    NoCardReason,
    calculate_valuation,
    find_no_card_reason,
)
from quidflip.valuation.comparable_finder import ComparableFinder
from quidflip.valuation.models import ValuationBase
from quidflip.valuation.rates import load_rate_tables


@dataclass(frozen=True, slots=True)
class ValuedListing:
    listing: Listing
    valuation: ValuationBase
    comparable_set_id: UUID


@dataclass
class BatchResult:
    valued_listings: list[ValuedListing] = field(default_factory=list)
    match_by_comparable_set_id: dict[UUID, Match] = field(default_factory=dict)
    no_card_reason_by_listing_id: dict[str, NoCardReason | NoMatchReason] = field(
        default_factory=dict
    )


def value_batch(session: Session, listings: Sequence[Listing], now: datetime) -> BatchResult:
    # Sales and rates are read after the listings were locked. A later change to either waits for
    # the locks and then makes the listings pending again, so no change is missed.
    finder = ComparableFinder(session, get_london_date(now))
    rate_tables = load_rate_tables(session)
    comparable_set_id_by_product: dict[str, UUID] = {}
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
            product_key = build_product_key(item.title)
            if product_key not in comparable_set_id_by_product:
                comparable_set_id_by_product[product_key] = calculate_digest(match.comparables)
            comparable_set_id = comparable_set_id_by_product[product_key]
            costs = rate_tables.get_selling_costs(match.category)
            valuation = calculate_valuation(item, match, costs, now)
            result.match_by_comparable_set_id[comparable_set_id] = match
            result.valued_listings.append(ValuedListing(listing, valuation, comparable_set_id))
    return result


def _build_item(listing: Listing) -> Item:
    return Item(
        title=listing.title,
        asking_gbp=listing.asking_gbp,
        posted_at=listing.posted_at,
        description=listing.description,
        is_photo_missing=listing.photo_url is None,
    )
