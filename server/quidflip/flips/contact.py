"""Records that the user messaged a seller."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import uuid4

from sqlmodel import Session

from quidflip.accounts.models import User
from quidflip.entitlements.service import lock_entitlement
from quidflip.flips.access import load_listing_access
from quidflip.flips.errors import (
    InvalidCollectionTimeError,
    InvalidOfferError,
    ListingUnavailableError,
)
from quidflip.flips.models import FlipStatus, SavedFlip, SwipeDirection
from quidflip.flips.saved_flips import load_saved_flip
from quidflip.flips.schemas import ContactRequest, SavedFlipResponse, SwipeRequest
from quidflip.flips.swipes import record_swipe

MIN_OFFER_GBP = Decimal(1)
MAX_COLLECTION_DELAY = timedelta(days=14)
# Covers the time that the user spends writing the message, and a device clock that is wrong.
COLLECTION_TIME_TOLERANCE = timedelta(days=1)


def record_contact(
    session: Session, user: User, listing_id: str, request: ContactRequest, now: datetime
) -> SavedFlipResponse:
    """Save the flip if it is not saved, store the offer and time, and mark it contacted."""
    _validate_collection_time(request.collect_at, now)
    swipe = SwipeRequest(
        id=uuid4(),
        listing_id=listing_id,
        valuation_id=request.valuation_id,
        direction=SwipeDirection.RIGHT,
    )
    lock_entitlement(session, user.id)
    flip_id = (
        load_listing_access(session, user.id, listing_id).saved_flip_id
        or record_swipe(session, user, swipe, now).saved_flip_id
    )
    flip = session.get_one(SavedFlip, (user.id, flip_id))
    flip.offer_gbp = request.offer_gbp
    flip.collect_at = request.collect_at
    flip.edited_at = now
    if flip.status not in (FlipStatus.BOUGHT, FlipStatus.SOLD):
        flip.status = FlipStatus.CONTACTED
    response = load_saved_flip(session, user, flip.id, now)
    if response.current_asking_gbp is None:
        raise ListingUnavailableError(listing_id)
    _validate_offer(
        request.offer_gbp, max(response.current_asking_gbp, response.snapshot.asking_gbp)
    )
    return response


def _validate_offer(offer_gbp: Decimal | None, asking_gbp: Decimal) -> None:
    if offer_gbp is not None and not MIN_OFFER_GBP <= offer_gbp <= asking_gbp:
        raise InvalidOfferError(
            f"offerGBP must be from {MIN_OFFER_GBP} to askingGBP {asking_gbp}, got {offer_gbp}"
        )


def _validate_collection_time(collect_at: datetime, now: datetime) -> None:
    earliest_time = now - COLLECTION_TIME_TOLERANCE
    latest_time = now + MAX_COLLECTION_DELAY + COLLECTION_TIME_TOLERANCE
    if not earliest_time <= collect_at <= latest_time:
        raise InvalidCollectionTimeError(
            f"collectAt must be within the next {MAX_COLLECTION_DELAY.days} days, "
            f"got {collect_at.isoformat()}"
        )
