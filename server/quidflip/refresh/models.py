from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field, SQLModel


class RefreshScope(SQLModel, table=True):
    """The arguments of one recurring ListingSource.search, shared by every user whom it covers."""

    __tablename__ = "refresh_scope"

    id: UUID = Field(primary_key=True)
    lat: float
    lng: float
    radius_miles: int | None
    query: str | None
    # When a deck request or a saved search last needed the scope.
    requested_at: datetime
    # When a refresh was last deferred, last ended, and last read a complete result.
    scheduled_at: datetime
    attempted_at: datetime | None = None
    succeeded_at: datetime | None = None
    failure_count: int = 0


class RefreshResult(SQLModel, table=True):
    """The listings that a scope's latest successful refresh returned."""

    __tablename__ = "refresh_result"

    scope_id: UUID = Field(foreign_key="refresh_scope.id", ondelete="CASCADE", primary_key=True)
    listing_ids: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))


class MissingListing(SQLModel, table=True):
    """A listing that a scope once returned and its successful refreshes have since left out."""

    __tablename__ = "missing_listing"

    scope_id: UUID = Field(foreign_key="refresh_scope.id", ondelete="CASCADE", primary_key=True)
    listing_id: str = Field(primary_key=True, index=True)
    missing_duration: timedelta


class ListingConfirmation(SQLModel, table=True):
    """When the listing source was last asked about a saved flip's listing."""

    __tablename__ = "listing_confirmation"

    listing_id: str = Field(foreign_key="listing.id", ondelete="CASCADE", primary_key=True)
    requested_at: datetime


class SalesFetch(SQLModel, table=True):
    """When the sold source last answered a product's query."""

    __tablename__ = "sales_fetch"

    query: str = Field(primary_key=True)
    fetched_at: datetime


class SourceName(StrEnum):
    LISTINGS = "listings"
    SALES = "sales"


class SourcePause(SQLModel, table=True):
    """A source that no process may call before resume_at."""

    __tablename__ = "source_pause"

    source_name: SourceName = Field(primary_key=True)
    resume_at: datetime
