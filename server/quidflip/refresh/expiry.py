"""Takes a listing out of the deck when 48 hours of successful refreshes have not returned it."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select, update

from quidflip.bulk import is_any_of
from quidflip.marketplace.service import expire_listings
from quidflip.refresh.models import MissingListing, RefreshResult

MAX_MISSING_DURATION = timedelta(hours=48)


def get_previous_listing_ids(session: Session, scope_id: UUID) -> set[str]:
    result = session.get(RefreshResult, scope_id)
    return set(result.listing_ids) if result else set()


def clear_missing_listings(session: Session, listing_ids: Collection[str]) -> None:
    """Restart the count, in every scope, for listings that a refresh has just returned."""
    is_returned = _lock_rows(is_any_of(MissingListing.listing_id, listing_ids))
    session.exec(delete(MissingListing).where(is_returned))


def record_refresh_result(
    session: Session,
    scope_id: UUID,
    listing_ids: set[str],
    covered_duration: timedelta,
    now: datetime,
) -> None:
    """Store a complete result, which adds covered_duration to each listing still missing."""
    is_in_scope = col(MissingListing.scope_id) == scope_id
    missing_duration = col(MissingListing.missing_duration)
    session.exec(
        update(MissingListing)
        .where(_lock_rows(is_in_scope))
        .values(missing_duration=missing_duration + covered_duration)
    )
    expired_ids = session.scalars(
        delete(MissingListing)
        .where(is_in_scope, missing_duration >= MAX_MISSING_DURATION)
        .returning(col(MissingListing.listing_id))
    ).all()
    expire_listings(session, expired_ids, now)

    new_rows = [
        {"scope_id": scope_id, "listing_id": listing_id, "missing_duration": timedelta()}
        for listing_id in get_previous_listing_ids(session, scope_id) - listing_ids
    ]
    if new_rows:
        session.exec(insert(MissingListing).on_conflict_do_nothing(), params=new_rows)
    session.merge(RefreshResult(scope_id=scope_id, listing_ids=sorted(listing_ids)))


def _lock_rows(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Select rows in key order, so that refreshes of overlapping scopes never deadlock."""
    key = (col(MissingListing.scope_id), col(MissingListing.listing_id))
    return tuple_(*key).in_(select(*key).where(condition).order_by(*key).with_for_update())
