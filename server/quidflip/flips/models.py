from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Column, Field, SQLModel


class SwipeDirection(StrEnum):
    RIGHT = "right"
    LEFT = "left"


class FlipStatus(StrEnum):
    SAVED = "saved"
    CONTACTED = "contacted"
    BOUGHT = "bought"
    SOLD = "sold"
    PASSED = "passed"


class Swipe(SQLModel, table=True):
    """A save or a skip. It outlives its listing so that a later repost stays hidden."""

    __table_args__ = (
        Index("ix_swipe_listing_id", "listing_id", "user_id"),
        Index("ix_swipe_repost_key", "repost_key", "user_id"),
        Index("ix_swipe_deck_entry_id", "user_id", "deck_entry_id"),
    )

    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    listing_id: str
    repost_key: UUID
    # The listing's entry at the time, by which an index scan skips it without reading a table.
    deck_entry_id: int | None = Field(default=None, sa_type=BigInteger)
    direction: SwipeDirection
    swiped_at: datetime


class UndoneSwipe(SQLModel, table=True):
    """The ID of an undone swipe, kept so that a delayed copy of that swipe has no effect."""

    __tablename__ = "undone_swipe"

    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)


class CardView(SQLModel, table=True):
    """A card that a free user can swipe or open again without using the allowance."""

    __tablename__ = "card_view"

    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", ondelete="CASCADE")
    listing_id: str = Field(
        primary_key=True, foreign_key="listing.id", ondelete="CASCADE", index=True
    )


class Unlock(SQLModel, table=True):
    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", ondelete="CASCADE")
    listing_id: str = Field(primary_key=True, index=True)
    request_id: UUID
    unlocked_at: datetime


class SavedFlip(SQLModel, table=True):
    """A copy of a card as the user saved it. Its ID is that of the swipe or check that made it."""

    __tablename__ = "saved_flip"
    __table_args__ = (
        UniqueConstraint("listing_id", "user_id", name="uq_saved_flip_listing_id"),
        Index("ix_saved_flip_saved_at", "user_id", "saved_at", "id"),
        Index("ix_saved_flip_status", "user_id", "status", "saved_at", "id"),
    )

    user_id: UUID = Field(primary_key=True, foreign_key="app_user.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    # None for a checked item, as is listing_snapshot.
    listing_id: str | None = None
    title: str
    status: FlipStatus = FlipStatus.SAVED
    estimated_profit_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    was_saved_while_subscribed: bool
    saved_at: datetime
    edited_at: datetime | None = None

    offer_gbp: Decimal | None = Field(default=None, max_digits=12, decimal_places=2)
    collect_at: datetime | None = None

    # The user's own records. They stay stored when the status is changed back.
    paid_gbp: Decimal | None = Field(default=None, max_digits=12, decimal_places=2)
    bought_on: date | None = None
    sold_gbp: Decimal | None = Field(default=None, max_digits=12, decimal_places=2)
    sold_on: date | None = None
    fees_gbp: Decimal | None = Field(default=None, max_digits=12, decimal_places=2)
    postage_gbp: Decimal | None = Field(default=None, max_digits=12, decimal_places=2)

    # The JSON forms of ListingResponse, ValuationResponse and Evidence. The evidence has its own
    # column so that a page of saved flips does not read it.
    listing_snapshot: dict[str, object] | None = Field(
        default=None, sa_column=Column(JSONB(none_as_null=True))
    )
    snapshot: dict[str, object] = Field(sa_column=Column(JSONB, nullable=False))
    evidence: dict[str, object] = Field(sa_column=Column(JSONB, nullable=False))
