"""What a user may see of one listing, and what seeing it costs a free user."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import Select

from quidflip.entitlements.allowance import consume_free_view, get_remaining_count
from quidflip.entitlements.models import Entitlement
from quidflip.entitlements.service import is_subscriber
from quidflip.errors import NotFoundError
from quidflip.flips.models import CardView, SavedFlip, Unlock
from quidflip.marketplace.models import Listing
from quidflip.valuation.models import DeckEntry


@dataclass(slots=True)
class ListingAccess:
    listing: Listing
    deck_entry_id: int | None
    is_viewed: bool
    is_unlocked: bool
    saved_flip_id: UUID | None
    was_saved_while_subscribed: bool


_ACCESS_QUERY = (
    Select[Listing, int | None, bool, bool, UUID | None, bool](
        Listing,
        select(DeckEntry.id).where(DeckEntry.listing_id == Listing.id).scalar_subquery(),
        exists().where(
            col(CardView.user_id) == bindparam("user_id"), col(CardView.listing_id) == Listing.id
        ),
        exists().where(
            col(Unlock.user_id) == bindparam("user_id"), col(Unlock.listing_id) == Listing.id
        ),
        col(SavedFlip.id),
        col(SavedFlip.was_saved_while_subscribed).is_(True),
    )
    .outerjoin_from(
        Listing,
        SavedFlip,
        (col(SavedFlip.user_id) == bindparam("user_id")) & (SavedFlip.listing_id == Listing.id),
    )
    .where(Listing.id == bindparam("listing_id"))
)


def load_listing_access(session: Session, user_id: UUID, listing_id: str) -> ListingAccess:
    params = {"user_id": user_id, "listing_id": listing_id}
    row = session.exec(_ACCESS_QUERY, params=params).one_or_none()
    if row is None:
        raise NotFoundError(f"listing {listing_id!r} does not exist")
    return ListingAccess(*row)


def is_breakdown_locked(
    entitlement: Entitlement, now: datetime, *, is_unlocked: bool, was_saved_while_subscribed: bool
) -> bool:
    return not (is_unlocked or was_saved_while_subscribed or is_subscriber(entitlement, now))


def is_first_free_view(entitlement: Entitlement, access: ListingAccess, now: datetime) -> bool:
    return not (access.is_viewed or access.saved_flip_id or is_subscriber(entitlement, now))


def record_view(
    session: Session, entitlement: Entitlement, access: ListingAccess, now: datetime
) -> None:
    """Count a first view against the allowance. Past the limit, only an unlocked card passes.

    access must have been loaded after entitlement was locked.
    """
    if not is_first_free_view(entitlement, access, now):
        return
    if not access.is_unlocked or get_remaining_count(entitlement, now) > 0:
        consume_free_view(entitlement, now)
    session.add(CardView(user_id=entitlement.user_id, listing_id=access.listing.id))
    access.is_viewed = True
