"""Copies a card into a saved flip, which then depends on no listing or valuation row."""

from datetime import datetime
from uuid import UUID

from quidflip.accounts.models import User
from quidflip.deck.schemas import ListingResponse
from quidflip.entitlements.service import is_subscriber
from quidflip.flips.models import SavedFlip
from quidflip.valuation.schemas import Evidence, ValuationResponse


def split_evidence(valuation: ValuationResponse) -> tuple[dict[str, object], dict[str, object]]:
    """Return the JSON form of valuation without its evidence, and that of the evidence."""
    evidence = valuation.model_dump(mode="json", include=set(Evidence.model_fields))
    figures = valuation.model_dump(mode="json", exclude=set(evidence))
    return figures | dict.fromkeys(evidence), evidence


def build_saved_flip(
    user: User,
    flip_id: UUID,
    title: str,
    valuation: ValuationResponse,
    now: datetime,
    listing: ListingResponse | None = None,
) -> SavedFlip:
    """valuation must be unlocked and hold its evidence: a later unlock reveals this copy."""
    snapshot, evidence = split_evidence(valuation)
    return SavedFlip(
        user_id=user.id,
        id=flip_id,
        listing_id=listing.id if listing else None,
        listing_snapshot=listing.model_dump(mode="json") if listing else None,
        title=title,
        estimated_profit_gbp=valuation.profit_gbp,
        snapshot=snapshot,
        evidence=evidence,
        was_saved_while_subscribed=is_subscriber(user.entitlement, now),
        saved_at=now,
    )
