from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from quidflip.matching.results import NoMatchReason
from quidflip.schemas import Money, MoneyInput, Schema, TextInput
from quidflip.valuation.schemas import ValuationResponse

MAX_TITLE_LENGTH = 120


class CheckRequest(Schema):
    title: Annotated[
        TextInput,
        StringConstraints(strip_whitespace=True, min_length=2, max_length=MAX_TITLE_LENGTH),
    ]
    asking_gbp: MoneyInput


class CheckPurchaseRequest(Schema):
    paid_gbp: MoneyInput
    bought_on: date | None = Field(default=None, description="Today when left out.")


class CheckResponse(Schema):
    id: UUID
    title: str
    asking_gbp: Money
    valuation: ValuationResponse | None
    no_card_reason: NoMatchReason | None = Field(description="Why valuation is null.")
    suggested_words: list[str] = Field(description="Words to add to a title that has no card.")
    saved_flip_id: UUID | None = Field(description="Set once the item is recorded as bought.")
    checked_at: datetime


class CheckListResponse(Schema):
    items: list[CheckResponse]


class SuggestionListResponse(Schema):
    items: list[str]
