"""A page of cards for each tier."""

from dataclasses import dataclass
from datetime import datetime

from sqlmodel import Session

from quidflip.accounts.models import User
from quidflip.accounts.service import require_position
from quidflip.deck.cards import build_card
from quidflip.deck.cursor import DeckCursor, format_cursor
from quidflip.deck.filters import DeckFilters
from quidflip.deck.free_tier import load_free_deck
from quidflip.deck.query import list_deck_rows
from quidflip.deck.schemas import Card
from quidflip.matching.tokens import get_alias_prefix

PAGE_SIZE = 20


@dataclass(frozen=True, slots=True)
class DeckPage:
    cards: list[Card]
    next_cursor: str | None = None
    has_next_flip: bool = False


def load_subscriber_page(
    session: Session, filters: DeckFilters, now: datetime, cursor: DeckCursor | None = None
) -> DeckPage:
    start_key, previous_rank = cursor or (None, 0)
    rows = list_deck_rows(session, filters, now, PAGE_SIZE + 1, start_key)
    cards = [
        build_card(row.listing, row.valuation, filters.position, now, is_locked=False, rank=rank)
        for rank, row in enumerate(rows[:PAGE_SIZE], previous_rank + 1)
    ]
    if filters.query is not None:
        _add_alias_prefixes(cards, filters.query)
    if len(rows) <= PAGE_SIZE:
        return DeckPage(cards)
    next_cursor = DeckCursor(rows[PAGE_SIZE - 1].sort_key, previous_rank + PAGE_SIZE)
    return DeckPage(cards, format_cursor(next_cursor))


def load_free_page(session: Session, user: User, now: datetime) -> DeckPage:
    deck = load_free_deck(session, user, now)
    cards = [
        build_card(
            row.listing,
            row.valuation,
            require_position(user),
            now,
            is_locked=not row.is_unlocked,
            is_viewed=row.is_viewed,
            rank=rank,
        )
        for rank, row in enumerate(deck.rows, 1)
    ]
    return DeckPage(cards, has_next_flip=deck.next_listing_id is not None)


def _add_alias_prefixes(cards: list[Card], query: str) -> None:
    for card in cards:
        if prefix := get_alias_prefix(query, card.listing.title):
            card.listing.title = f"{prefix} · {card.listing.title}"
