"""What selects and orders the cards of a deck."""

from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, StrEnum, auto
from uuid import UUID

from quidflip.geography.distance import Position

BEST_NEARBY_NAME = "Best nearby"
BEST_NEARBY_MIN_PROFIT_GBP = Decimal(5)


class DeckSort(StrEnum):
    SCORE = "score"
    PROFIT = "profit"
    ROI = "roi"


class CardSubset(Enum):
    ALL = auto()
    VIEWED = auto()
    UNVIEWED = auto()


@dataclass(frozen=True, slots=True)
class DeckFilters:
    """The cards around position that user_id has not swiped.

    A radius_miles of None covers the whole UK. A min_profit_gbp of 0 includes losses.
    """

    user_id: UUID
    position: Position
    radius_miles: int | None
    min_profit_gbp: Decimal = BEST_NEARBY_MIN_PROFIT_GBP
    sort: DeckSort = DeckSort.SCORE
    query: str | None = None
    subset: CardSubset = CardSubset.ALL
