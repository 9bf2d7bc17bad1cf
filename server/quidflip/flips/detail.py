"""Opens one card with its evidence."""

from datetime import datetime

from sqlmodel import Session

from quidflip.accounts.models import User
from quidflip.accounts.service import require_position
from quidflip.deck.cards import build_card
from quidflip.deck.free_tier import build_allowance
from quidflip.deck.schemas import ListingResponse
from quidflip.entitlements.service import lock_entitlement
from quidflip.flips.access import (
    is_breakdown_locked,
    is_first_free_view,
    load_listing_access,
    record_view,
)
from quidflip.flips.errors import NoValuationError
from quidflip.flips.schemas import CardDetail
from quidflip.flips.valuations import load_stored_valuation
from quidflip.valuation.evidence import load_evidence
from quidflip.valuation.service import refresh_valuation


def open_card(session: Session, user: User, listing_id: str, now: datetime) -> CardDetail:
    position = require_position(user)
    access = load_listing_access(session, user.id, listing_id)
    current_valuation = refresh_valuation(session, access.listing, now)
    if current_valuation is None and not (access.is_unlocked or access.saved_flip_id):
        # Commit before raising: a rollback would return the withdrawn card to every deck.
        session.commit()
        raise NoValuationError(listing_id)

    if is_first_free_view(user.entitlement, access, now):
        entitlement = lock_entitlement(session, user.id)
        access = load_listing_access(session, user.id, listing_id)
        record_view(session, entitlement, access, now)

    valuation = current_valuation or load_stored_valuation(session, listing_id)
    card = build_card(
        ListingResponse.model_validate(access.listing),
        valuation,
        position,
        now,
        is_locked=is_breakdown_locked(
            user.entitlement,
            now,
            is_unlocked=access.is_unlocked,
            was_saved_while_subscribed=access.was_saved_while_subscribed,
        ),
        is_viewed=access.is_viewed,
        evidence=load_evidence(session, valuation),
    )
    return CardDetail(
        **dict(card),
        available=access.listing.removed_at is None,
        is_valuation_outdated=current_valuation is None,
        saved_flip_id=access.saved_flip_id,
        allowance=build_allowance(user.entitlement, now),
    )
