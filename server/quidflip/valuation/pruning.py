"""Deletes what has expired. Callers commit."""

from datetime import datetime, timedelta

from sqlalchemy import exists
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, delete, select

from quidflip.clock import get_london_date
from quidflip.flips.models import SavedFlip, Unlock
from quidflip.marketplace.models import Listing, Sale
from quidflip.suggestions.service import prune_product_names
from quidflip.valuation.comparable_finder import SALE_WINDOW_DAYS
from quidflip.valuation.models import ComparableSet, DeckEntry, Valuation

VALUATION_RETENTION = timedelta(days=7)
# A swipe that was queued offline can still name a listing that has since expired.
EXPIRED_LISTING_RETENTION = timedelta(days=30)


def prune_expired_rows(session: Session, now: datetime) -> None:
    """Take expired listings out of the deck, and delete the rows that nothing needs any more."""
    _prune_deck_entries(session, now)
    _prune_listings(session, now)
    _prune_valuations(session, now)
    window_start = get_london_date(now) - timedelta(days=SALE_WINDOW_DAYS)
    session.exec(delete(Sale).where(col(Sale.sold_at) < window_start))
    prune_product_names(session, window_start)


def _prune_deck_entries(session: Session, now: datetime) -> None:
    expired_ids = (
        select(Listing.id)
        .where(Listing.expires_at <= now, col(Listing.id).in_(select(DeckEntry.listing_id)))
        .with_for_update(key_share=True, skip_locked=True)
    )
    session.exec(delete(DeckEntry).where(col(DeckEntry.listing_id).in_(expired_ids)))


def _prune_listings(session: Session, now: datetime) -> None:
    unused_ids = (
        select(Listing.id)
        .where(
            Listing.expires_at <= now - EXPIRED_LISTING_RETENTION,
            # A saved or unlocked flip always opens.
            ~exists().where(col(SavedFlip.listing_id) == Listing.id),
            ~exists().where(col(Unlock.listing_id) == Listing.id),
        )
        .with_for_update(skip_locked=True)
    )
    session.exec(delete(Listing).where(col(Listing.id).in_(unused_ids)))


def _prune_valuations(session: Session, now: datetime) -> None:
    cutoff = now - VALUATION_RETENTION
    newer = aliased(Valuation)
    has_newer_valuation = exists().where(
        col(newer.listing_id) == Valuation.listing_id,
        col(newer.superseded_at).is_(None) | (col(newer.superseded_at) > Valuation.superseded_at),
    )
    # A listing that no longer makes a card keeps its last valuation for queued swipes and unlocks.
    session.exec(
        delete(Valuation).where(col(Valuation.superseded_at) <= cutoff, has_newer_valuation)
    )
    session.exec(
        delete(ComparableSet).where(
            col(ComparableSet.used_at) <= cutoff,
            ~exists().where(col(Valuation.comparable_set_id) == ComparableSet.id),
        )
    )
