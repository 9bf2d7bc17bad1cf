"""Completes a partly typed product name from the names that sales have. Callers commit."""

import re
from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from itertools import accumulate

from sqlalchemy import ColumnElement, FromClause, bindparam
from sqlmodel import Session, col, delete, func, select
from sqlmodel.sql.expression import SelectOfScalar

from quidflip.bulk import build_bulk_insert
from quidflip.marketplace.models import Sale
from quidflip.matching.products import build_product_name
from quidflip.matching.tokens import tokenize_query, tokenize_title
from quidflip.suggestions.models import HAS_ENOUGH_SALES, ProductName

MAX_NAME_LENGTH = 60
MAX_SUGGESTION_COUNT = 8
BEST_SELLER_COUNT = 1_000
REBUILD_BATCH_SIZE = 10_000

_WORD_PATTERN = re.compile(r"[^\W_]+")


def _build_match_condition(names: FromClause) -> ColumnElement[bool]:
    # The text as typed matches half a word; its normalised tokens match through aliases.
    prefixes = names.c.word_prefixes
    is_named = prefixes.contains(bindparam("typed_words")) | prefixes.contains(bindparam("tokens"))
    return is_named & (names.c.last_sold_at >= bindparam("sold_since"))


def _select_top_names(names: FromClause) -> SelectOfScalar[str]:
    return (
        select(names.c.name)
        .order_by(names.c.sale_count.desc(), names.c.name)
        .limit(MAX_SUGGESTION_COUNT)
    )


_NAMES = select(ProductName).where(HAS_ENOUGH_SALES).subquery()
_BEST_SELLERS = (
    _NAMES.select().order_by(_NAMES.c.sale_count.desc()).limit(BEST_SELLER_COUNT).subquery()
)
_BEST_SELLER_QUERY = _select_top_names(_BEST_SELLERS).where(_build_match_condition(_BEST_SELLERS))
# Without MATERIALIZED, common words that never occur together scan every name in sale_count order.
_ALL_NAMES_QUERY = _select_top_names(
    _NAMES.select().where(_build_match_condition(_NAMES)).cte().prefix_with("MATERIALIZED")
)


def find_suggestions(session: Session, query: str, sold_since: date) -> list[str]:
    """Return the best-selling names in which each word of query starts a word."""
    typed_words = _split_words([query])
    if not typed_words:
        return []
    tokens = _split_words(tokenize_query(query)) or typed_words
    parameters = {"typed_words": typed_words, "tokens": tokens, "sold_since": sold_since}
    # A query with too many matches to sort quickly fills its list from the best sellers alone.
    names = session.exec(_BEST_SELLER_QUERY, params=parameters).all()
    if len(names) < MAX_SUGGESTION_COUNT:
        names = session.exec(_ALL_NAMES_QUERY, params=parameters).all()
    return list(names)


def record_product_names(session: Session, sales: Iterable[tuple[str, date]]) -> None:
    """Count new sales, each a title and a date, under their product names."""
    names_by_key: dict[str, str] = {}
    sale_dates_by_key = defaultdict(list)
    for title, sold_at in sales:
        name = build_product_name(title)
        if name is not None and len(name) <= MAX_NAME_LENGTH:
            key = " ".join(sorted(tokenize_title(name)))
            names_by_key.setdefault(key, name)
            sale_dates_by_key[key].append(sold_at)
    rows = [
        {
            "key": key,
            "name": name,
            "word_prefixes": _list_prefixes(_split_words([name, key])),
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


def rebuild_product_names(session: Session) -> None:
    """Count every stored sale again, after a vocabulary change."""
    session.exec(delete(ProductName))
    sales = select(Sale.title, col(Sale.sold_at)).execution_options(yield_per=REBUILD_BATCH_SIZE)
    for batch in session.exec(sales).partitions():
        record_product_names(session, batch)


def prune_product_names(session: Session, sold_since: date) -> None:
    unsold_keys = (
        select(ProductName.key)
        .where(ProductName.last_sold_at < sold_since)
        .with_for_update(skip_locked=True)
    )
    session.exec(delete(ProductName).where(col(ProductName.key).in_(unsold_keys)))


def _split_words(texts: Iterable[str]) -> list[str]:
    return _WORD_PATTERN.findall(" ".join(texts).casefold())


def _list_prefixes(words: Iterable[str]) -> list[str]:
    return sorted({prefix for word in words for prefix in accumulate(word)})
