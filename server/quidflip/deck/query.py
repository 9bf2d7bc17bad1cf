"""Reads the top of a deck: ranks candidates in batches, and loads those that the user can see."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import BigInteger, bindparam, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Bundle
from sqlmodel import Session, col
from sqlmodel.sql.expression import Select

from quidflip.deck.candidates import list_candidates
from quidflip.deck.conditions import build_visible_condition
from quidflip.deck.cursor import SortKey
from quidflip.deck.filters import CardSubset, DeckFilters
from quidflip.deck.parameters import (
    HAS_MIN_PROFIT,
    HAS_QUERY_TOKENS,
    IS_UNLOCKED,
    IS_VIEWED,
    Parameters,
    build_parameters,
)
from quidflip.deck.scans import Scan, choose_scan, count_sample
from quidflip.deck.schemas import ListingResponse
from quidflip.marketplace.models import Listing
from quidflip.valuation.models import DeckEntry, Valuation, ValuationBase

FIRST_BATCH_SIZE = 128
BATCH_GROWTH_FACTOR = 4


class DeckRow(NamedTuple):
    sort_key: SortKey
    listing: ListingResponse
    valuation: ValuationBase
    is_viewed: bool
    is_unlocked: bool


def _build_rows_query() -> Select[int, Listing, ValuationBase, bool, bool]:
    candidates = (
        func.unnest(bindparam("entry_ids", type_=ARRAY(BigInteger)))
        .table_valued("id", with_ordinality="rank")
        .render_derived()
    )
    # A bundle has its model's attributes and costs much less to load than a model instance.
    return (
        Select[int, Listing, ValuationBase, bool, bool](
            candidates.c.id,
            Bundle("listing", *(getattr(Listing, name) for name in ListingResponse.model_fields)),
            Bundle("valuation", *(getattr(Valuation, name) for name in ValuationBase.model_fields)),
            IS_VIEWED,
            IS_UNLOCKED,
        )
        .join_from(candidates, DeckEntry, candidates.c.id == DeckEntry.id)
        .join(Listing, col(Listing.id) == DeckEntry.listing_id)
        .join(Valuation, col(Valuation.id) == DeckEntry.valuation_id)
        .where(
            # IS TRUE keeps the planner from the token and profit indexes.
            (HAS_QUERY_TOKENS & HAS_MIN_PROFIT).is_(True),
            build_visible_condition(bindparam("user_id"), bindparam("now")),
        )
        .order_by(candidates.c.rank)
        .limit(bindparam("limit"))
    )


_ROWS_QUERY = _build_rows_query()
_ROWS_QUERY_BY_SUBSET = {
    CardSubset.ALL: _ROWS_QUERY,
    CardSubset.VIEWED: _ROWS_QUERY,
    CardSubset.UNVIEWED: _ROWS_QUERY.where(~IS_VIEWED),
}


def list_deck_rows(
    session: Session,
    filters: DeckFilters,
    now: datetime,
    limit: int,
    start_key: SortKey | None = None,
) -> list[DeckRow]:
    """Return the first limit rows after start_key."""
    parameters = build_parameters(filters, now)
    sample = None if filters.subset is CardSubset.VIEWED else count_sample(session, parameters)
    rows: list[DeckRow] = []
    batch_size = FIRST_BATCH_SIZE
    while len(rows) < limit:
        scan = Scan.VIEWS if sample is None else choose_scan(sample, batch_size)
        candidates = list_candidates(session, scan, filters, parameters, start_key, batch_size)
        # An entry whose score falls between two batches is in both.
        loaded_ids = {row.sort_key.entry_id for row in rows}
        new_candidates = [key for key in candidates if key.entry_id not in loaded_ids]
        rows += _load_rows(session, filters.subset, parameters, new_candidates, limit - len(rows))
        if len(candidates) < batch_size:
            break
        start_key = candidates[-1]
        batch_size *= BATCH_GROWTH_FACTOR
    return rows


def _load_rows(
    session: Session,
    subset: CardSubset,
    parameters: Parameters,
    candidates: Sequence[SortKey],
    limit: int,
) -> list[DeckRow]:
    if not candidates:
        return []
    key_by_entry_id = {candidate.entry_id: candidate for candidate in candidates}
    result = session.exec(
        _ROWS_QUERY_BY_SUBSET[subset],
        params={**parameters, "entry_ids": list(key_by_entry_id), "limit": limit},
    )
    return [
        DeckRow(
            key_by_entry_id[entry_id],
            ListingResponse.model_validate(listing),
            valuation,
            is_viewed,
            is_unlocked,
        )
        for entry_id, listing, valuation, is_viewed, is_unlocked in result
    ]
