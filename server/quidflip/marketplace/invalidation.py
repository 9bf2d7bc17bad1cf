"""Makes a large part of the listing table pending without locking it all at once."""

from sqlalchemy import ColumnElement
from sqlmodel import Session, select

from quidflip.bulk import is_any_of
from quidflip.marketplace.models import Listing
from quidflip.marketplace.service import mark_listings_outdated

BATCH_SIZE = 2_000


def mark_listings_outdated_in_batches(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Commit after each batch, so that feeds and requests wait for one batch at most."""
    id_query = select(Listing.id).order_by(Listing.id).limit(BATCH_SIZE)
    last_id = ""
    while listing_ids := session.exec(id_query.where(Listing.id > last_id)).all():
        mark_listings_outdated(session, is_any_of(Listing.id, listing_ids), *conditions)
        session.commit()
        last_id = listing_ids[-1]
