"""Reads saved flips, each beside the present state of its listing."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, case, inspect, select, tuple_
from sqlmodel import Session, col

from quidflip.accounts.models import User
from quidflip.deck.cards import calculate_listing_distance_miles
from quidflip.errors import NotFoundError
from quidflip.flips.access import is_breakdown_locked
from quidflip.flips.models import FlipStatus, SavedFlip, Unlock
from quidflip.flips.schemas import SavedFlipPage, SavedFlipResponse
from quidflip.marketplace.models import Listing
from quidflip.valuation.responses import withhold_locked_figures

PAGE_SIZE = 25
# The last flip's saved_at in microseconds since the epoch, and its ID.
SAVED_FLIP_CURSOR_PATTERN = r"^[0-9]{1,17}_[0-9a-f]{32}$"

ACTUAL_PROFIT_GBP = (
    col(SavedFlip.sold_gbp)
    - col(SavedFlip.fees_gbp)
    - col(SavedFlip.postage_gbp)
    - col(SavedFlip.paid_gbp)
)

_EPOCH = datetime.fromtimestamp(0, UTC)
_MICROSECOND = timedelta(microseconds=1)

_IS_AVAILABLE = col(Listing.removed_at).is_(None)
_FLIPS_QUERY = (
    select(
        *(column for column in inspect(SavedFlip).columns if column.name != "evidence"),
        _IS_AVAILABLE.label("available"),
        case((_IS_AVAILABLE, Listing.asking_gbp)).label("current_asking_gbp"),
        case((col(SavedFlip.status) == FlipStatus.SOLD, ACTUAL_PROFIT_GBP)).label(
            "actual_profit_gbp"
        ),
        col(Unlock.listing_id).is_not(None).label("is_unlocked"),
    )
    .outerjoin_from(SavedFlip, Listing, col(Listing.id) == SavedFlip.listing_id)
    .outerjoin(
        Unlock,
        (col(Unlock.user_id) == SavedFlip.user_id) & (Unlock.listing_id == SavedFlip.listing_id),
    )
    .where(col(SavedFlip.user_id) == bindparam("user_id"))
)
_PAGE_QUERY = _FLIPS_QUERY.order_by(col(SavedFlip.saved_at).desc(), col(SavedFlip.id).desc()).limit(
    PAGE_SIZE + 1
)
_DETAIL_QUERY = _FLIPS_QUERY.add_columns(col(SavedFlip.evidence)).where(
    col(SavedFlip.id) == bindparam("flip_id")
)


def load_saved_flip_page(
    session: Session, user: User, status: FlipStatus | None, cursor: str | None, now: datetime
) -> SavedFlipPage:
    query = _PAGE_QUERY
    if status is not None:
        query = query.where(col(SavedFlip.status) == status)
    if cursor is not None:
        sort_key = tuple_(col(SavedFlip.saved_at), col(SavedFlip.id))
        query = query.where(sort_key < _parse_cursor(cursor))
    rows = session.connection().execute(query, {"user_id": user.id}).all()
    items = [_build_response(row._asdict(), user, now) for row in rows[:PAGE_SIZE]]
    next_cursor = _format_cursor(items[-1]) if len(rows) > PAGE_SIZE else None
    return SavedFlipPage(items=items, next_cursor=next_cursor)


def load_saved_flip(
    session: Session, user: User, flip_id: UUID, now: datetime
) -> SavedFlipResponse:
    """Return the flip with its snapshot's evidence."""
    session.flush()
    params = {"user_id": user.id, "flip_id": flip_id}
    row = session.connection().execute(_DETAIL_QUERY, params).one_or_none()
    if row is None:
        raise NotFoundError(f"saved flip {flip_id} does not exist")
    return _build_response(row._asdict() | {"snapshot": row.snapshot | row.evidence}, user, now)


def _build_response(fields: Mapping[str, object], user: User, now: datetime) -> SavedFlipResponse:
    is_locked = is_breakdown_locked(
        user.entitlement,
        now,
        is_unlocked=bool(fields["is_unlocked"]),
        was_saved_while_subscribed=bool(fields["was_saved_while_subscribed"]),
    )
    flip = SavedFlipResponse.model_validate({**fields, "locked": is_locked})
    if is_locked:
        flip.snapshot = withhold_locked_figures(flip.snapshot)
    if flip.listing_snapshot and (position := user.position):
        flip.distance_miles = calculate_listing_distance_miles(position, flip.listing_snapshot)
    return flip


def _format_cursor(flip: SavedFlipResponse) -> str:
    return f"{(flip.saved_at - _EPOCH) // _MICROSECOND}_{flip.id.hex}"


def _parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, flip_id = cursor.split("_")
    return _EPOCH + int(microseconds) * _MICROSECOND, UUID(flip_id)
