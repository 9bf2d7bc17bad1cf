"""The position after which the next page of a deck starts."""

from decimal import Decimal
from typing import NamedTuple

DECK_CURSOR_PATTERN = r"^-?[0-9]{1,14}(\.[0-9]{1,2})?_[0-9]{1,18}_[0-9]{1,9}$"

SortValue = Decimal | int


class SortKey(NamedTuple):
    """A deck is in descending order of this tuple, which is unique."""

    sort_value: SortValue
    entry_id: int


class DeckCursor(NamedTuple):
    sort_key: SortKey
    rank: int


def format_cursor(cursor: DeckCursor) -> str:
    return f"{cursor.sort_key.sort_value}_{cursor.sort_key.entry_id}_{cursor.rank}"


def parse_cursor(text: str) -> DeckCursor:
    """Parse text, which must match DECK_CURSOR_PATTERN."""
    sort_value, entry_id, rank = text.split("_")
    return DeckCursor(SortKey(Decimal(sort_value), int(entry_id)), int(rank))
