"""Records and reverses swipes. Both can be repeated, in any order, with no further effect."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from quidflip.accounts.models import User
from quidflip.accounts.service import require_position
from quidflip.deck.cards import build_card
from quidflip.deck.free_tier import build_allowance
from quidflip.deck.schemas import ListingResponse
from quidflip.entitlements.service import lock_entitlement
from quidflip.flips.access import load_listing_access, record_view
from quidflip.flips.models import SavedFlip, Swipe, SwipeDirection, UndoneSwipe
from quidflip.flips.schemas import SwipeRequest, SwipeResponse
from quidflip.flips.snapshots import build_saved_flip
from quidflip.flips.valuations import load_stored_valuation
from quidflip.marketplace.models import Listing
from quidflip.valuation.evidence import load_evidence

_IS_REPEAT_QUERY = select(
    exists().where(col(Swipe.user_id) == bindparam("user_id"), col(Swipe.id) == bindparam("id"))
    | exists().where(
        col(UndoneSwipe.user_id) == bindparam("user_id"), col(UndoneSwipe.id) == bindparam("id")
    )
)


def record_swipe(
    session: Session, user: User, request: SwipeRequest, now: datetime
) -> SwipeResponse:
    """Hide the listing and, on a right swipe, save it. An existing saved flip is never changed."""
    entitlement = lock_entitlement(session, user.id)
    access = load_listing_access(session, user.id, request.listing_id)
    saved_flip_id = access.saved_flip_id
    if not session.exec(_IS_REPEAT_QUERY, params={"user_id": user.id, "id": request.id}).one():
        record_view(session, entitlement, access, now)
        if request.direction is SwipeDirection.RIGHT and saved_flip_id is None:
            _save_flip(session, user, access.listing, request, now)
            saved_flip_id = request.id
        session.add(
            Swipe(
                user_id=user.id,
                id=request.id,
                listing_id=request.listing_id,
                repost_key=access.listing.repost_key,
                deck_entry_id=access.deck_entry_id,
                direction=request.direction,
                swiped_at=now,
            )
        )
    return SwipeResponse(saved_flip_id=saved_flip_id, allowance=build_allowance(entitlement, now))


def reverse_swipe(session: Session, user_id: UUID, swipe_id: UUID) -> None:
    """Return the card to the deck, and delete the flip that the swipe saved unless it is in use."""
    lock_entitlement(session, user_id)
    session.exec(insert(UndoneSwipe).values(user_id=user_id, id=swipe_id).on_conflict_do_nothing())
    swipe = session.get(Swipe, (user_id, swipe_id))
    if swipe is None:
        return
    is_saved_again = exists().where(
        col(Swipe.user_id) == user_id,
        col(Swipe.listing_id) == swipe.listing_id,
        col(Swipe.direction) == SwipeDirection.RIGHT,
        col(Swipe.swiped_at) > swipe.swiped_at,
    )
    session.exec(
        delete(SavedFlip).where(
            col(SavedFlip.user_id) == user_id,
            col(SavedFlip.id) == swipe_id,
            col(SavedFlip.edited_at).is_(None),
            ~is_saved_again,
        )
    )
    session.delete(swipe)


def _save_flip(
    session: Session, user: User, listing: Listing, request: SwipeRequest, now: datetime
) -> None:
    valuation = load_stored_valuation(session, listing.id, request.valuation_id)
    listing_snapshot = ListingResponse.model_validate(listing)
    # The seller may have changed the price since the user saw the card.
    listing_snapshot.asking_gbp = valuation.asking_gbp
    card = build_card(
        listing_snapshot,
        valuation,
        require_position(user),
        now,
        is_locked=False,
        evidence=load_evidence(session, valuation),
    )
    session.add(
        build_saved_flip(user, request.id, listing.title, card.valuation, now, listing_snapshot)
    )
