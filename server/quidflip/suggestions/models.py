from datetime import date

from sqlalchemy import Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field, SQLModel

# Most names belong to a single oddly worded sale, so the indexes leave them out.
HAS_ENOUGH_SALES = text("sale_count >= 3")


class ProductName(SQLModel, table=True):
    """A product that sale titles name, with the number of those sales."""

    __tablename__ = "product_name"
    __table_args__ = (
        Index("ix_product_name_sale_count", "sale_count", postgresql_where=HAS_ENOUGH_SALES),
        Index(
            "ix_product_name_word_prefixes",
            "word_prefixes",
            postgresql_using="gin",
            postgresql_where=HAS_ENOUGH_SALES,
        ),
    )

    # Equal for spellings of one name, such as "iPhone 13" and "Apple iPhone 13".
    key: str = Field(primary_key=True)
    name: str
    word_prefixes: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    sale_count: int
    last_sold_at: date
