"""Recomputes the stored columns that depend on the matcher's vocabulary."""

from collections.abc import Callable

from sqlmodel import Session, func, select

from quidflip.bulk import RowValues, update_rows
from quidflip.marketplace.invalidation import mark_listings_outdated_in_batches
from quidflip.marketplace.models import Listing, Sale
from quidflip.marketplace.service import (
    build_listing_title_keys,
    build_sale_title_keys,
)

BATCH_SIZE = 2_000

_KEY_BUILDERS: dict[type[Sale | Listing], Callable[[str], RowValues]] = {
    Sale: build_sale_title_keys,
    Listing: build_listing_title_keys,
}


def rebuild_title_keys(session: Session, report_progress: Callable[[int, int], None]) -> None:
    """Update every sale and listing, committing each batch, and make the listings pending."""
    total_count = sum(
        session.exec(select(func.count()).select_from(model)).one() for model in _KEY_BUILDERS
    )
    completed_count = 0
    for model, build_keys in _KEY_BUILDERS.items():
        query = (
            select(model.id, model.title)
            .order_by(model.id)
            .limit(BATCH_SIZE)
            .with_for_update(key_share=True)
        )
        last_id = ""
        while rows := session.exec(query.where(model.id > last_id)).all():
            update_rows(
                session, model, [{"id": row_id, **build_keys(title)} for row_id, title in rows]
            )
            session.commit()
            last_id = rows[-1][0]
            completed_count += len(rows)
            report_progress(completed_count, total_count)
    mark_listings_outdated_in_batches(session)
