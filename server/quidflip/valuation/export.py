"""Each listing's valuation, or the reason why it has none, for `quidflip export-valuations`."""

from collections.abc import Iterator
from datetime import datetime

from sqlmodel import Session, col, select

from quidflip.clock import get_london_date
from quidflip.marketplace.models import Listing, PendingReason
from quidflip.schemas import Money, Schema
from quidflip.valuation.calculation import NoCardReason
from quidflip.valuation.issues import Issue, find_text_issues
from quidflip.valuation.models import ComparableSet, Valuation
from quidflip.valuation.score import calculate_score

FETCH_SIZE = 1_000


class ExportedValuation(Schema):
    listing_id: str
    no_card_reason: str | None = None
    sold_median_gbp: Money | None = None
    profit_gbp: Money | None = None
    flip_score: int | None = None
    sale_ids: list[str]
    issues: list[Issue]


def read_exported_valuations(session: Session, now: datetime) -> Iterator[ExportedValuation]:
    is_current = (col(Valuation.listing_id) == Listing.id) & col(Valuation.superseded_at).is_(None)
    rows = session.exec(
        select(Listing, Valuation, ComparableSet.sale_ids)
        .outerjoin(Valuation, is_current)
        .outerjoin(ComparableSet, col(ComparableSet.id) == Valuation.comparable_set_id)
        .order_by(Listing.id)
        .execution_options(yield_per=FETCH_SIZE)
    )
    today = get_london_date(now)
    for listing, valuation, sale_ids in rows:
        if no_card_reason := _get_no_card_reason(listing, now):
            yield ExportedValuation(
                listing_id=listing.id,
                no_card_reason=no_card_reason,
                sale_ids=[],
                issues=find_text_issues(listing.title, listing.description),
            )
        else:
            score = calculate_score(valuation, 0, today)
            yield ExportedValuation(
                listing_id=listing.id,
                sold_median_gbp=valuation.sold_median_gbp,
                profit_gbp=valuation.profit_gbp,
                flip_score=score.total,
                sale_ids=sale_ids,
                issues=score.issues,
            )


def _get_no_card_reason(listing: Listing, now: datetime) -> str | None:
    if listing.removed_at is not None:
        return NoCardReason.REMOVED
    if listing.expires_at <= now:
        return NoCardReason.EXPIRED
    if listing.pending_reason is PendingReason.CHANGED:
        return NoCardReason.NOT_VALUED
    return listing.no_card_reason
