from datetime import date

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlmodel import Column, Field, SQLModel

# Most names belong to a single oddly worded sale, so the indexes leave them out.
HAS_ENOUGH_SALES = text("sale_count >= 3")


class ProductName(SQLModel, table=True):
    """A product that sale titles name, with the number of those sales."""

    __tablename__ = "product_name"
    __table_args__ = (
        Index("ix_product_name_sale_count", "sale_count", postgresql_where=HAS_ENOUGH_SALES),
        Index(
            "ix_product_name_words",
            "words",
            postgresql_using="gin",
            postgresql_where=HAS_ENOUGH_SALES,
        ),
    )

    key: str = Field(primary_key=True)
    name: str
    words: str = Field(sa_column=Column(TSVECTOR, nullable=False))
    sale_count: int
    last_sold_at: date
