from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field, SQLModel

from quidflip.deck.filters import DeckSort


class SavedSearch(SQLModel, table=True):
    """A subscriber's search. A radius_miles of None means the whole UK."""

    __tablename__ = "saved_search"
    __table_args__ = (
        Index("ix_saved_search_query_tokens", "query_tokens", postgresql_using="gin"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", ondelete="CASCADE", index=True)
    query: str
    query_tokens: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    radius_miles: int | None
    min_profit_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    sort: DeckSort
    alerts_enabled_at: datetime | None = None
    last_run_at: datetime
    created_at: datetime
    updated_at: datetime


class SearchSummary(SQLModel, table=True):
    """A search's best and new cards as of checked_at. It is a cache."""

    __tablename__ = "search_summary"

    search_id: UUID = Field(foreign_key="saved_search.id", ondelete="CASCADE", primary_key=True)
    # Covers the filters and the user's position and undos. A mismatch invalidates the row.
    criteria_digest: UUID
    best_listing_id: str | None
    best_profit_gbp: Decimal | None = Field(max_digits=12, decimal_places=2)
    new_listing_ids: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    checked_at: datetime
