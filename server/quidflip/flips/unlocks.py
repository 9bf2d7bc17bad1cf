"""Spends a credit on one card."""

from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, select

from quidflip.accounts.models import User
from quidflip.deck.free_tier import load_free_deck
from quidflip.entitlements.service import is_subscriber, lock_entitlement
from quidflip.flips.access import is_breakdown_locked, load_listing_access
from quidflip.flips.detail import open_card
from quidflip.flips.errors import (
    ListingUnavailableError,
    NoNextFlipError,
    NoUnlockCreditsError,
    NoValuationError,
)
from quidflip.flips.models import CardView, Unlock
from quidflip.flips.schemas import UnlockRequest, UnlockResponse
from quidflip.marketplace.models import Listing
from quidflip.marketplace.sources import ListingSource
from quidflip.refresh.removals import confirm_listing
from quidflip.valuation.service import refresh_valuation


def unlock_card(
    session: Session,
    source: ListingSource | None,
    user: User,
    request: UnlockRequest,
    now: datetime,
) -> UnlockResponse:
    if request.listing_id is None:
        listing_id = _unlock_next_listing(session, source, user, request.id, now)
    else:
        listing_id = request.listing_id
        _unlock_listing(session, source, user, request.id, listing_id, now)
    return UnlockResponse(
        card=open_card(session, user, listing_id, now),
        unlock_credits=user.entitlement.unlock_credits,
    )


def _unlock_listing(
    session: Session,
    source: ListingSource | None,
    user: User,
    request_id: UUID,
    listing_id: str,
    now: datetime,
) -> None:
    if not _is_locked(session, user, listing_id, now):
        return
    _require_credit(user)
    _verify_card(session, source, listing_id, now)
    lock_entitlement(session, user.id)
    if _is_locked(session, user, listing_id, now):
        _spend_credit(session, user, request_id, listing_id, now)


def _unlock_next_listing(
    session: Session, source: ListingSource | None, user: User, request_id: UUID, now: datetime
) -> str:
    """Unlock the best card beyond the free deck and return its listing's ID.

    The source is asked without the entitlement lock, so the choice is then made again under it.
    """
    earlier_unlock = select(Unlock.listing_id).where(
        Unlock.user_id == user.id, Unlock.request_id == request_id
    )
    verified_ids: set[str] = set()
    while True:
        entitlement = lock_entitlement(session, user.id)
        if earlier_listing_id := session.exec(earlier_unlock).first():
            return earlier_listing_id
        listing_id = load_free_deck(session, user, now).next_listing_id
        if listing_id is None:
            raise NoNextFlipError("the deck holds no card beyond today's allowance")
        if is_subscriber(entitlement, now):
            return listing_id
        _require_credit(user)
        if listing_id in verified_ids:
            _spend_credit(session, user, request_id, listing_id, now)
            session.add(CardView(user_id=user.id, listing_id=listing_id))
            return listing_id
        session.commit()
        # A card that fails has left the deck, so the next iteration chooses another.
        with suppress(ListingUnavailableError, NoValuationError):
            _verify_card(session, source, listing_id, now)
            verified_ids.add(listing_id)


def _is_locked(session: Session, user: User, listing_id: str, now: datetime) -> bool:
    access = load_listing_access(session, user.id, listing_id)
    return is_breakdown_locked(
        user.entitlement,
        now,
        is_unlocked=access.is_unlocked,
        was_saved_while_subscribed=access.was_saved_while_subscribed,
    )


def _verify_card(
    session: Session, source: ListingSource | None, listing_id: str, now: datetime
) -> None:
    """Raise unless the listing is still for sale and still makes a card."""
    confirm_listing(session, source, listing_id, now)
    listing = session.get_one(Listing, listing_id, populate_existing=True)
    valuation = refresh_valuation(session, listing, now)
    # Commit before raising: a rollback would return the withdrawn card to every deck.
    session.commit()
    if listing.removed_at is not None:
        raise ListingUnavailableError(listing_id)
    if valuation is None:
        raise NoValuationError(listing_id)


def _require_credit(user: User) -> None:
    if user.entitlement.unlock_credits == 0:
        raise NoUnlockCreditsError("an unlock needs 1 credit, and unlockCredits is 0")


def _spend_credit(
    session: Session, user: User, request_id: UUID, listing_id: str, now: datetime
) -> None:
    _require_credit(user)
    user.entitlement.unlock_credits -= 1
    session.add(
        Unlock(user_id=user.id, listing_id=listing_id, request_id=request_id, unlocked_at=now)
    )
