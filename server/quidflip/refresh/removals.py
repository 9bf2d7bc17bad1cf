"""Asks the listing source whether single listings are still for sale. Callers commit."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import Session, col, select

from quidflip.flips.models import FlipStatus, SavedFlip
from quidflip.marketplace.models import Listing
from quidflip.marketplace.service import mark_listings_removed, upsert_listings
from quidflip.marketplace.sources import ListingSource, SourceError
from quidflip.refresh.models import ListingConfirmation, SourceName
from quidflip.refresh.pauses import apply_retry_after, is_source_paused
from quidflip.valuation.service import value_pending_listings

CONFIRMATION_INTERVAL = timedelta(hours=1)

logger = logging.getLogger(__name__)


def confirm_listing(
    session: Session, source: ListingSource | None, listing_id: str, now: datetime
) -> None:
    """Store the listing's removal or its current price. A failed request changes nothing."""
    if source is None or is_source_paused(session, SourceName.LISTINGS, now):
        return
    try:
        record = source.get_listing(listing_id)
    except SourceError as error:
        logger.warning("listing request failed: %s", error)
        apply_retry_after(session, SourceName.LISTINGS, error, now)
        return
    if record is None:
        mark_listings_removed(session, [listing_id], now)
    elif changed_ids := upsert_listings(session, [record], now, renews_expiry=False):
        value_pending_listings(session, now, changed_ids)


def confirm_saved_listing(
    session: Session, source: ListingSource, listing_id: str, now: datetime
) -> None:
    confirm_listing(session, source, listing_id, now)
    session.merge(ListingConfirmation(listing_id=listing_id, requested_at=now))


def list_unconfirmed_listing_ids(session: Session, now: datetime, limit: int) -> Sequence[str]:
    """Return the listings that a user may still buy, least recently confirmed first."""
    saved_ids = select(SavedFlip.listing_id).where(
        col(SavedFlip.status).in_([FlipStatus.SAVED, FlipStatus.CONTACTED])
    )
    requested_at = col(ListingConfirmation.requested_at)
    return session.exec(
        select(Listing.id)
        .outerjoin(ListingConfirmation)
        .where(
            col(Listing.id).in_(saved_ids),
            col(Listing.removed_at).is_(None),
            requested_at.is_(None) | (requested_at <= now - CONFIRMATION_INTERVAL),
        )
        .order_by(requested_at.nulls_first())
        .limit(limit)
    ).all()
