from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, WithJsonSchema

from quidflip.deck.filters import DeckSort
from quidflip.schemas import Money, MoneyInput, RadiusMiles, Schema, TextInput

MAX_MIN_PROFIT_GBP = 1000


class SearchRequest(Schema):
    query: Annotated[
        TextInput, StringConstraints(strip_whitespace=True, min_length=2, max_length=60)
    ]
    radius_miles: RadiusMiles | None = Field(description="Null means the whole UK.")
    min_profit_gbp: Annotated[
        MoneyInput,
        Field(le=MAX_MIN_PROFIT_GBP),
        WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAX_MIN_PROFIT_GBP}),
    ]
    sort: DeckSort
    alerts_enabled: bool = False


class SearchResponse(Schema):
    id: UUID
    query: str
    radius_miles: int | None
    min_profit_gbp: Money
    sort: DeckSort
    alerts_enabled: bool
    new_flip_count: int = Field(
        description="Unswiped cards that entered the deck since the last run, counted up to 100."
    )
    best_profit_gbp: Money | None = Field(
        description="The highest profit among the unswiped cards. Null without one or a plan."
    )


class SearchListResponse(Schema):
    items: list[SearchResponse]
