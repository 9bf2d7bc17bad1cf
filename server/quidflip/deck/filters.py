"""What selects and orders the cards of a deck."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from uuid import UUID


class DeckSort(StrEnum):
    SCORE = "score"
    PROFIT = "profit"
    ROI = "roi"


@dataclass(frozen=True, slots=True)
class DeckFilters:
    """The cards around (lat, lng) that user_id has not swiped.

    A radius_miles of None covers the whole UK. A min_profit_gbp of 0 includes losses.
    """

    user_id: UUID
    lat: float
    lng: float
    radius_miles: int | None
    min_profit_gbp: Decimal
    sort: DeckSort = DeckSort.SCORE
    query: str | None = None
