"""Completes a partly typed product name from the names that sales have."""

import re
from collections import defaultdict
from collections.abc import Iterable
from datetime import date

from sqlalchemy import cast
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlmodel import Session, col, func, select

from quidflip.bulk import build_bulk_insert
from quidflip.matching.products import build_product_name
from quidflip.matching.tokens import tokenize_query, tokenize_title
from quidflip.suggestions.models import HAS_ENOUGH_SALES, ProductName

MAX_NAME_LENGTH = 60
MAX_SUGGESTION_COUNT = 8

# Letters and digits only, so a word needs no quoting in a tsvector or tsquery.
_WORD_PATTERN = re.compile(r"[^\W_]+")


def record_product_names(session: Session, sales: Iterable[tuple[str, date]]) -> None:
    """Count new sales, each a title and a date, under their product names."""
    names_by_key: dict[str, str] = {}
    sale_dates_by_key = defaultdict(list)
    for title, sold_at in sales:
        name = build_product_name(title)
        if name is not None and len(name) <= MAX_NAME_LENGTH:
            key = " ".join(sorted(_split_words([name])))
            names_by_key.setdefault(key, name)
            sale_dates_by_key[key].append(sold_at)
    rows = [
        {
            "key": key,
            "name": name,
            "words": " ".join(_split_words([name, *tokenize_title(name)])),
            "sale_count": len(sale_dates_by_key[key]),
            "last_sold_at": max(sale_dates_by_key[key]),
        }
        for key, name in names_by_key.items()
    ]
    if not rows:
        return
    statement = build_bulk_insert(ProductName, rows)
    stored, incoming = statement.table.c, statement.excluded
    totals = {
        "sale_count": stored.sale_count + incoming.sale_count,
        "last_sold_at": func.greatest(stored.last_sold_at, incoming.last_sold_at),
    }
    session.exec(statement.on_conflict_do_update(index_elements=["key"], set_=totals))


def find_suggestions(session: Session, query: str, sold_since: date) -> list[str]:
    """Return the best-selling names in which each word of query starts a word."""
    # The text as typed matches half a word; its normalised tokens match through aliases.
    alternatives = {
        " & ".join(f"{word}:*" for word in words)
        for words in (_split_words([query]), _split_words(tokenize_query(query)))
        if words
    }
    if not alternatives:
        return []
    matches_query = col(ProductName.words).bool_op("@@")(cast(" | ".join(alternatives), TSQUERY))
    return list(
        session.exec(
            select(ProductName.name)
            .where(HAS_ENOUGH_SALES, matches_query, ProductName.last_sold_at >= sold_since)
            .order_by(col(ProductName.sale_count).desc(), ProductName.name)
            .limit(MAX_SUGGESTION_COUNT)
        )
    )


def _split_words(texts: Iterable[str]) -> list[str]:
    return _WORD_PATTERN.findall(" ".join(texts).casefold())
