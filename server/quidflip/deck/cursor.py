"""The position after which the next page of a deck starts."""

from dataclasses import dataclass
from decimal import Decimal

DECK_CURSOR_PATTERN = r"^-?[0-9]{1,14}(\.[0-9]{1,2})?_[0-9]{1,18}_[0-9]{1,9}$"


@dataclass(frozen=True, slots=True)
class DeckCursor:
    sort_value: Decimal
    entry_id: int
    rank: int


def format_cursor(cursor: DeckCursor) -> str:
    return f"{cursor.sort_value}_{cursor.entry_id}_{cursor.rank}"


def parse_cursor(text: str) -> DeckCursor:
    """Parse text, which must match DECK_CURSOR_PATTERN."""
    sort_value, entry_id, rank = text.split("_")
    return DeckCursor(Decimal(sort_value), int(entry_id), int(rank))
