from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, field_validator

from quidflip.deck.cursor import DECK_CURSOR_PATTERN
from quidflip.deck.filters import DeckSort
from quidflip.schemas import Money, MoneyInput, RadiusMiles, Schema
from quidflip.valuation.schemas import ValuationResponse


class DeckRequest(Schema):
    """radius, sort and minProfit override the saved search's values, or those of "Best nearby"."""

    search: UUID | None = None
    radius: RadiusMiles | Literal["uk"] | None = None
    sort: DeckSort | None = None
    min_profit: MoneyInput | None = None
    cursor: Annotated[str, Field(pattern=DECK_CURSOR_PATTERN)] | None = None

    @field_validator("*", mode="before")
    @classmethod
    def ignore_empty_value(cls, value: object) -> object:
        return None if value == "" else value


class ListingResponse(Schema):
    id: str
    source_url: str
    title: str
    photo_url: str | None
    asking_gbp: Money
    lat: float
    lng: float
    posted_at: datetime
    description: str
    seller_display: str


class Card(Schema):
    listing_id: str
    listing: ListingResponse
    valuation: ValuationResponse
    distance_miles: float
    rank: int | None = Field(description="From 1 across a deck's pages; null outside a deck.")
    locked: bool
    viewed: bool = Field(description="Whether a free user can swipe it without using allowance.")


class Allowance(Schema):
    limit: int
    remaining: int
    resets_at: datetime


class EffectiveFilters(Schema):
    search_id: UUID | None
    name: str
    radius_miles: int | None = Field(description="Null for the whole UK.")
    sort: DeckSort
    min_profit_gbp: Money


class DeckResponse(Schema):
    cards: list[Card]
    next_cursor: str | None
    filters: EffectiveFilters
    allowance: Allowance | None = Field(description="Null for a subscriber.")
    has_next_flip: bool = Field(description="Whether a credit could reveal another card.")
    is_refreshing: bool = Field(description="Whether this area's first refresh is under way.")
