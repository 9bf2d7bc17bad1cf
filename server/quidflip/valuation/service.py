"""Keeps stored valuations current. Callers commit."""

from collections.abc import Collection
from dataclasses import replace
from datetime import datetime, time, timedelta
from decimal import Decimal

from sqlalchemy import ColumnElement, func
from sqlmodel import Session, col, select

from quidflip.bulk import is_any_of
from quidflip.clock import LONDON, get_london_date
from quidflip.marketplace.invalidation import mark_listings_outdated_in_batches
from quidflip.marketplace.models import Listing, PendingReason
from quidflip.matching.results import NoMatch
from quidflip.valuation.batch import value_batch
from quidflip.valuation.calculation import Item, calculate_valuation
from quidflip.valuation.comparable_finder import ComparableFinder
from quidflip.valuation.evidence import build_evidence
from quidflip.valuation.models import DeckEntry, Valuation
from quidflip.valuation.rates import load_rate_tables
from quidflip.valuation.responses import build_valuation_response
from quidflip.valuation.schemas import ValuationResponse
from quidflip.valuation.storage import store_batch

BATCH_SIZE = 2_000
MAX_VALUATION_AGE = timedelta(hours=24)

_IS_PENDING = col(Listing.pending_reason).is_not(None)


def count_pending_listings(session: Session) -> int:
    return session.exec(select(func.count()).where(_IS_PENDING)).one()


def value_pending_listings(
    session: Session, now: datetime, listing_ids: Collection[str] | None = None
) -> int:
    """Value one batch of pending listings, optionally among listing_ids, and return its size.

    Commit and call again until the result is 0. Concurrent callers get different batches.
    """
    if listing_ids is None:
        return _value_listings(session, _IS_PENDING, now)
    return _value_listings(session, _IS_PENDING & is_any_of(Listing.id, listing_ids), now)


def get_current_valuation(session: Session, listing_id: str) -> Valuation | None:
    """Return None when the listing makes no card. Removed and expired listings keep theirs."""
    return session.exec(
        select(Valuation).where(
            Valuation.listing_id == listing_id, col(Valuation.superseded_at).is_(None)
        )
    ).one_or_none()


def refresh_valuation(session: Session, listing: Listing, now: datetime) -> Valuation | None:
    """Return the current valuation, recomputed first if pending or older than 24 hours."""
    if listing.pending_reason is PendingReason.CHANGED:
        # The stored figures are wrong, so wait for a worker that may be replacing them.
        session.refresh(listing, with_for_update={"key_share": True})
    valuation = get_current_valuation(session, listing.id)
    is_stale = valuation is not None and now - valuation.computed_at > MAX_VALUATION_AGE
    if listing.pending_reason is None and not is_stale:
        return valuation
    _value_listings(session, col(Listing.id) == listing.id, now)
    session.refresh(listing)
    return get_current_valuation(session, listing.id)


def value_item(
    session: Session, title: str, asking_gbp: Decimal, now: datetime
) -> ValuationResponse | NoMatch:
    """Value an item that the user has in front of them. Nothing is stored."""
    today = get_london_date(now)
    finder = ComparableFinder(session, today)
    match = finder.find_comparables(title)
    if isinstance(match, NoMatch):
        return replace(match, suggested_words=finder.suggest_words(title))
    costs = load_rate_tables(session).get_selling_costs(match.category)
    valuation = calculate_valuation(Item(title, asking_gbp, posted_at=now), match, costs, now)
    return build_valuation_response(valuation, 0, today, build_evidence(match.comparables))


def request_score_refresh(session: Session, now: datetime) -> None:
    """Make every card that was last valued before today pending, and commit.

    Valuing it again updates its score and drops the sales that have left the 90-day window.
    """
    start_of_day = datetime.combine(get_london_date(now), time.min, LONDON)
    has_outdated_card = (
        select(DeckEntry.listing_id)
        .join(Valuation, col(Valuation.id) == DeckEntry.valuation_id)
        .where(DeckEntry.listing_id == Listing.id, Valuation.computed_at < start_of_day)
        .exists()
    )
    # IS TRUE keeps this a check per listing; as a join it would scan both tables for each batch.
    mark_listings_outdated_in_batches(session, has_outdated_card.is_(True))


def _value_listings(session: Session, condition: ColumnElement[bool], now: datetime) -> int:
    listings = session.exec(
        select(Listing)
        .where(condition)
        # Listings of one product are adjacent in this order, so they share their queries.
        .order_by(col(Listing.pending_reason), Listing.product_key)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    ).all()
    if not listings:
        return 0
    result = value_batch(session, listings, now)
    store_batch(session, result, now)
    return len(result.list_listing_ids())
