from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Column, Field, SQLModel

from quidflip.column_types import build_enum_type
from quidflip.matching.results import NoMatchReason


class ItemCheck(SQLModel, table=True):
    """An item that a user typed, with its valuation or the reason why it has none."""

    __tablename__ = "item_check"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    title: str
    asking_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    checked_at: datetime

    # The JSON forms of ValuationResponse and Evidence. The list of checks reads only the first.
    valuation: dict[str, object] | None = Field(
        default=None, sa_column=Column(JSONB(none_as_null=True))
    )
    evidence: dict[str, object] = Field(
        default_factory=dict, sa_column=Column(JSONB, nullable=False)
    )
    no_card_reason: NoMatchReason | None = Field(
        default=None, sa_column=Column(build_enum_type(NoMatchReason))
    )
    suggested_words: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(Text), nullable=False)
    )
