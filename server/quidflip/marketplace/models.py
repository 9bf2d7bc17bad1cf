from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field, SQLModel

from quidflip.column_types import build_enum_type


class PendingReason(StrEnum):
    """Why a listing needs a valuation. Listings are valued in the sort order of these values."""

    CHANGED = "changed"  # The listing is new or edited, and has no card until it is valued.
    OUTDATED = "outdated"  # Sales, rates or the date changed; the card stays in the meantime.


class Listing(SQLModel, table=True):
    __table_args__ = (
        Index(
            "ix_listing_pending",
            "pending_reason",
            "product_key",
            postgresql_where=text("pending_reason IS NOT NULL"),
        ),
    )

    id: str = Field(primary_key=True)
    source_url: str
    title: str
    photo_url: str | None = None
    asking_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    lat: float
    lng: float
    posted_at: datetime
    description: str = ""
    seller_display: str = ""

    # Equal for listings with the same seller, title and coordinates.
    repost_key: UUID
    # The name under which a sold-price feed is asked; None when the title names no product.
    sold_query: str | None = Field(default=None, index=True)
    product_key: str

    expires_at: datetime
    removed_at: datetime | None = None

    pending_reason: PendingReason | None = Field(
        default=None, sa_column=Column(build_enum_type(PendingReason))
    )
    no_card_reason: str | None = None


class Sale(SQLModel, table=True):
    __table_args__ = (Index("ix_sale_title_tokens", "title_tokens", postgresql_using="gin"),)

    id: str = Field(primary_key=True)
    title: str
    price_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    sold_at: date
    condition: str = ""
    title_tokens: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
