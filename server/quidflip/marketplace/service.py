"""The one path by which listings and sales reach the database. Callers commit."""

from collections.abc import Collection, Iterable
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, case, func, or_, tuple_
from sqlmodel import Session, col, delete, select, update
from sqlmodel.sql.expression import SelectOfScalar

from quidflip.bulk import RowValues, build_bulk_insert, calculate_digest, is_any_of
from quidflip.marketplace.models import Listing, PendingReason, Sale
from quidflip.marketplace.records import ListingRecord, SaleRecord
from quidflip.matching.products import build_product_key, build_sold_query
from quidflip.matching.tokens import tokenize_title
from quidflip.suggestions.service import record_product_names
from quidflip.valuation.models import DeckEntry

LISTING_LIFETIME = timedelta(days=30)
# An unchanged listing that a feed returns every minute is rewritten only this often.
EXPIRY_UPDATE_INTERVAL = timedelta(hours=1)
# Keeps a key below PostgreSQL's size limit for an index entry.
MAX_KEY_LENGTH = 400


def upsert_listings(
    session: Session, records: Iterable[ListingRecord], now: datetime, *, renews_expiry: bool = True
) -> list[str]:
    """Store records and return the IDs of the new and changed listings, which need a valuation.

    A changed listing leaves the deck until it is valued, because its card is no longer right.
    Without renews_expiry, a stored listing keeps its expires_at.
    """
    rows = list({record.id: _build_listing_row(record, now) for record in records}.values())
    if not rows:
        return []
    statement = build_bulk_insert(Listing, rows)
    stored, incoming = statement.table.c, statement.excluded

    def is_any_different(*names: str) -> ColumnElement[bool]:
        return tuple_(*stored[names]).is_distinct_from(tuple_(*incoming[names]))

    expires_at = incoming.expires_at if renews_expiry else stored.expires_at
    is_card_changed = or_(
        is_any_different("title", "description", "asking_gbp", "repost_key"),
        stored.photo_url.is_(None) != incoming.photo_url.is_(None),
        stored.removed_at.is_(None) != incoming.removed_at.is_(None),
        incoming.posted_at < stored.posted_at,
        (stored.expires_at <= now) & (expires_at > now),
    )
    upsert = statement.on_conflict_do_update(
        index_elements=["id"],
        set_={name: incoming[name] for name in rows[0] if name != "id"}
        | {
            "expires_at": expires_at,
            "posted_at": func.least(stored.posted_at, incoming.posted_at),
            "pending_reason": case(
                (is_card_changed, incoming.pending_reason), else_=stored.pending_reason
            ),
        },
        where=or_(
            is_card_changed,
            is_any_different("source_url", "photo_url"),
            expires_at >= stored.expires_at + EXPIRY_UPDATE_INTERVAL,
        ),
    ).returning(stored.id, stored.pending_reason)
    changed_ids = [
        listing_id
        for listing_id, pending_reason in session.exec(upsert)
        if pending_reason is PendingReason.CHANGED
    ]
    delete_deck_entries(session, changed_ids)
    return changed_ids


def upsert_sales(session: Session, records: Iterable[SaleRecord]) -> None:
    rows = list({row["id"]: row for row in map(_build_sale_row, records)}.values())
    if not rows:
        return
    statement = build_bulk_insert(Sale, rows)
    stored, incoming = statement.table.c, statement.excluded
    names = tuple(name for name in rows[0] if name != "id")
    upsert = statement.on_conflict_do_update(
        index_elements=["id"],
        set_={name: incoming[name] for name in names},
        where=tuple_(*stored[names]).is_distinct_from(tuple_(*incoming[names])),
    )
    changed_sales = session.exec(upsert.returning(stored.title, stored.sold_at)).all()
    record_product_names(session, changed_sales)


def mark_listings_outdated(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Make the listings that meet conditions pending. Their cards stay until they are valued."""
    # Pending listings are updated too: a worker may be valuing them from the earlier data.
    session.exec(
        update(Listing)
        .where(col(Listing.id).in_(_lock_listings(col(Listing.removed_at).is_(None), *conditions)))
        .values(pending_reason=func.coalesce(Listing.pending_reason, PendingReason.OUTDATED.value))
        .execution_options(synchronize_session=False)
    )


def mark_listings_removed(session: Session, listing_ids: Collection[str], now: datetime) -> None:
    """Record that the source confirmed the removal of listing_ids."""
    live_ids = _lock_listings(is_any_of(Listing.id, listing_ids), col(Listing.removed_at).is_(None))
    session.exec(update(Listing).where(col(Listing.id).in_(live_ids)).values(removed_at=now))
    delete_deck_entries(session, listing_ids)


def expire_listings(session: Session, listing_ids: Collection[str], now: datetime) -> None:
    """Take listing_ids out of the deck until their next upsert. They do not count as removed."""
    live_ids = _lock_listings(is_any_of(Listing.id, listing_ids), col(Listing.expires_at) > now)
    session.exec(update(Listing).where(col(Listing.id).in_(live_ids)).values(expires_at=now))
    delete_deck_entries(session, listing_ids)


def delete_deck_entries(session: Session, listing_ids: Collection[str]) -> None:
    if listing_ids:
        session.exec(delete(DeckEntry).where(is_any_of(DeckEntry.listing_id, listing_ids)))


def build_listing_title_keys(title: str) -> RowValues:
    """Return the listing columns that the matcher derives from title."""
    sold_query = build_sold_query(title)
    return {
        "sold_query": sold_query and sold_query[:MAX_KEY_LENGTH],
        "product_key": build_product_key(title)[:MAX_KEY_LENGTH],
    }


def build_sale_title_keys(title: str) -> RowValues:
    return {"title_tokens": tokenize_title(title)}


def _lock_listings(*conditions: ColumnElement[bool]) -> SelectOfScalar[str]:
    """Lock in ID order, as upsert_listings does, so that concurrent writers never deadlock."""
    return (
        select(Listing.id).where(*conditions).order_by(Listing.id).with_for_update(key_share=True)
    )


def _build_listing_row(record: ListingRecord, now: datetime) -> RowValues:
    return {
        **record.model_dump(exclude={"removed"}),
        **build_listing_title_keys(record.title),
        "repost_key": calculate_digest(
            record.seller_display.casefold(), record.title.casefold(), record.lat, record.lng
        ),
        "expires_at": now + LISTING_LIFETIME,
        "removed_at": now if record.removed else None,
        "pending_reason": PendingReason.CHANGED,
    }


def _build_sale_row(record: SaleRecord) -> RowValues:
    values = record.model_dump(exclude={"id"})
    return {
        "id": record.id or calculate_digest(*values.values()).hex,
        **values,
        **build_sale_title_keys(record.title),
    }
