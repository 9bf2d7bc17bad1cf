from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field, SQLModel


class Listing(SQLModel, table=True):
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
    removed_at: datetime | None = None


class Sale(SQLModel, table=True):
    __table_args__ = (Index("ix_sale_title_tokens", "title_tokens", postgresql_using="gin"),)

    id: str = Field(primary_key=True)
    title: str
    price_gbp: Decimal = Field(max_digits=12, decimal_places=2)
    sold_at: date
    condition: str = ""
    title_tokens: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
