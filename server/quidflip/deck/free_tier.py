"""The free tier's deck: fixed filters, and only as many cards as the allowance has left."""

from dataclasses import dataclass, replace
from datetime import datetime

from sqlmodel import Session

from quidflip.accounts.models import User
from quidflip.accounts.service import require_position
from quidflip.deck.filters import CardSubset, DeckFilters
from quidflip.deck.query import DeckRow, list_deck_rows
from quidflip.deck.schemas import Allowance
from quidflip.entitlements.allowance import (
    DAILY_FREE_LIMIT,
    get_next_reset_time,
    get_remaining_count,
)
from quidflip.entitlements.models import Entitlement
from quidflip.entitlements.service import is_subscriber, lock_entitlement

FREE_RADIUS_MILES = 10
# Viewed cards beyond this count return as the user swipes the better ones.
MAX_VIEWED_CARD_COUNT = 100


@dataclass(frozen=True, slots=True)
class FreeDeck:
    rows: list[DeckRow]
    # The best card beyond rows, which a credit would reveal.
    next_listing_id: str | None


def build_free_filters(user: User) -> DeckFilters:
    return DeckFilters(user.id, require_position(user), FREE_RADIUS_MILES)


def build_allowance(entitlement: Entitlement, now: datetime) -> Allowance | None:
    if is_subscriber(entitlement, now):
        return None
    return Allowance(
        limit=DAILY_FREE_LIMIT,
        remaining=get_remaining_count(entitlement, now),
        resets_at=get_next_reset_time(now),
    )


def load_free_deck(session: Session, user: User, now: datetime) -> FreeDeck:
    """Return the cards that user has viewed but not swiped, and the day's remaining cards."""
    filters = build_free_filters(user)
    # Without the lock, a swipe between the count and the queries would add a card to the deck.
    remaining_count = get_remaining_count(lock_entitlement(session, user.id), now)
    viewed_rows = list_deck_rows(
        session, replace(filters, subset=CardSubset.VIEWED), now, limit=MAX_VIEWED_CARD_COUNT
    )
    new_rows = list_deck_rows(
        session,
        replace(filters, subset=CardSubset.UNVIEWED),
        now,
        limit=remaining_count + 1,
        excluded_rows=viewed_rows,
    )
    next_row = new_rows.pop() if len(new_rows) > remaining_count else None
    return FreeDeck(
        rows=sorted(viewed_rows + new_rows, key=lambda row: row.sort_key, reverse=True),
        next_listing_id=next_row.listing.id if next_row else None,
    )
