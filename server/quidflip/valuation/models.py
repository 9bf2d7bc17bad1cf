from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, BIT, JSONB
from sqlmodel import Column, Field, SQLModel

from quidflip.column_types import build_enum_type
from quidflip.deck.indexes import build_deck_indexes
from quidflip.deck.signature import SIGNATURE_BIT_COUNT
from quidflip.matching.categories import ParcelBand
from quidflip.valuation.issues import Issue

DEFAULT_FEE_CATEGORY = "default"


class FeeRate(SQLModel, table=True):
    """A category's selling fees. The default row covers every category with no row of its own."""

    __tablename__ = "fee_rate"

    category: str = Field(default=DEFAULT_FEE_CATEGORY, primary_key=True)
    final_value_rate: Decimal = Field(max_digits=5, decimal_places=4)
    per_order_fee_gbp: Decimal = Field(max_digits=12, decimal_places=2)


class PostageRate(SQLModel, table=True):
    __tablename__ = "postage_rate"

    parcel_band: ParcelBand = Field(sa_column=Column(build_enum_type(ParcelBand), primary_key=True))
    postage_gbp: Decimal = Field(max_digits=12, decimal_places=2)


class ComparableSet(SQLModel, table=True):
    """The sales behind a median. Its ID is a digest, so valuations of one product share a row."""

    __tablename__ = "comparable_set"

    id: UUID = Field(primary_key=True)
    sale_ids: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    # The JSON form of schemas.Evidence.
    evidence: dict[str, object] = Field(sa_column=Column(JSONB, nullable=False))
    used_at: datetime


class ValuationBase(SQLModel):
    """The figures that are the same for every viewer on every day."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    matched_query: str
    asking_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    posted_at: datetime

    sold_median_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    lower_quartile_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    upper_quartile_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    sold_sample_count: int
    sold_sample_days: int
    exclusion_counts: dict[str, int] = Field(sa_column=Column(JSONB, nullable=False))

    final_value_rate: Decimal = Field(max_digits=5, decimal_places=4)
    per_order_fee_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    fees_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    parcel_band: ParcelBand = Field(sa_column=Column(build_enum_type(ParcelBand), nullable=False))
    postage_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    profit_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    roi_pct: Decimal | None = Field(max_digits=14, decimal_places=1)

    # Without stale_post and far_away, which depend on the day and the viewer.
    issues: list[Issue] = Field(sa_column=Column(ARRAY(build_enum_type(Issue)), nullable=False))
    # The latest computation that gave these figures.
    computed_at: datetime


class Valuation(ValuationBase, table=True):
    """A listing's figures. They are immutable: a change supersedes the row with a new one."""

    __table_args__ = (
        Index(
            "ix_valuation_superseded_at",
            "superseded_at",
            postgresql_where=text("superseded_at IS NOT NULL"),
        ),
    )

    listing_id: str = Field(foreign_key="listing.id", ondelete="CASCADE", index=True)
    comparable_set_id: UUID = Field(foreign_key="comparable_set.id", index=True)
    figures_digest: UUID
    # None for the listing's current valuation.
    superseded_at: datetime | None = None


class DeckEntry(SQLModel, table=True):
    """A live listing that has a card, with only the columns that the deck filters and sorts by."""

    __tablename__ = "deck_entry"
    __table_args__ = build_deck_indexes()

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    listing_id: str = Field(foreign_key="listing.id", ondelete="CASCADE", unique=True)
    valuation_id: UUID = Field(foreign_key="valuation.id", ondelete="CASCADE", index=True)
    repost_key: UUID
    lat: float
    lng: float
    profit_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    # The ranking value, which a £0 listing has too.
    roi_pct: Decimal = Field(max_digits=14, decimal_places=1)
    flip_score: int = Field(sa_type=SmallInteger)
    far_away_score: int = Field(sa_type=SmallInteger)
    title_tokens: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    token_signature: str = Field(sa_column=Column(BIT(SIGNATURE_BIT_COUNT), nullable=False))
    entered_at: datetime
    # When the entry was inserted or its profit last changed.
    updated_at: datetime = Field(index=True)
