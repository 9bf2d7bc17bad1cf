"""Reads the top of a deck: ranks candidates in batches, and loads those that the user can see."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BigInteger, Uuid, all_, bindparam, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Bundle
from sqlmodel import Session, col
from sqlmodel.sql.expression import Select

from quidflip.deck.candidates import list_candidates, plan_rankings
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
from quidflip.deck.schemas import ListingResponse
from quidflip.marketplace.models import Listing
from quidflip.valuation.models import DeckEntry, Valuation, ValuationBase

FIRST_BATCH_SIZE = 32
BATCH_GROWTH_FACTOR = 4


class DeckRow(NamedTuple):
    sort_key: SortKey
    repost_key: UUID
    listing: ListingResponse
    valuation: ValuationBase
    is_viewed: bool
    is_unlocked: bool


def _build_rows_query() -> Select[int, UUID, Listing, ValuationBase, bool, bool]:
    candidates = (
        func.unnest(bindparam("entry_ids", type_=ARRAY(BigInteger)))
        .table_valued("id", with_ordinality="rank")
        .render_derived()
    )
    # A bundle has its model's attributes and costs much less to load than a model instance.
    return (
        Select[int, UUID, Listing, ValuationBase, bool, bool](
            candidates.c.id,
            col(DeckEntry.repost_key),
            Bundle("listing", *(getattr(Listing, name) for name in ListingResponse.model_fields)),
            Bundle("valuation", *(getattr(Valuation, name) for name in ValuationBase.model_fields)),
            IS_VIEWED,
            IS_UNLOCKED,
        )
        .join_from(candidates, DeckEntry, candidates.c.id == DeckEntry.id)
        .join(Listing, col(Listing.id) == DeckEntry.listing_id)
        .join(Valuation, col(Valuation.id) == DeckEntry.valuation_id)
        .where(
            # IS TRUE makes each condition a check per candidate, not an index scan or a join.
            (HAS_QUERY_TOKENS & HAS_MIN_PROFIT).is_(True),
            col(DeckEntry.repost_key) != all_(bindparam("repost_keys", type_=ARRAY(Uuid))),
            build_visible_condition(bindparam("user_id"), bindparam("now")).is_(True),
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
    excluded_rows: Sequence[DeckRow] = (),
) -> list[DeckRow]:
    """Return the first limit rows after start_key, none a repost of another or of excluded_rows."""
    parameters = build_parameters(filters, now)
    rankings = plan_rankings(session, filters, now)
    rows: list[DeckRow] = []
    batch_size = FIRST_BATCH_SIZE
    while missing_count := limit - len(rows):
        candidates = list_candidates(session, rankings, start_key, batch_size)
        parameters["repost_keys"] = [row.repost_key for row in (*excluded_rows, *rows)]
        loaded_rows = _load_rows(session, filters.subset, parameters, candidates, missing_count)
        rows += _remove_reposts(loaded_rows)
        if len(loaded_rows) == missing_count:
            start_key = loaded_rows[-1].sort_key
        elif len(candidates) == batch_size:
            start_key = candidates[-1]
            batch_size *= BATCH_GROWTH_FACTOR
        else:
            break
    return rows


def _remove_reposts(rows: Sequence[DeckRow]) -> list[DeckRow]:
    row_by_repost_key: dict[UUID, DeckRow] = {}
    for row in rows:
        row_by_repost_key.setdefault(row.repost_key, row)
    return list(row_by_repost_key.values())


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
            repost_key,
            ListingResponse.model_validate(listing, by_alias=False, by_name=True),
            valuation,
            is_viewed,
            is_unlocked,
        )
        for entry_id, repost_key, listing, valuation, is_viewed, is_unlocked in result
    ]
