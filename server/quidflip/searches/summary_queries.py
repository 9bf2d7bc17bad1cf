"""The statements that find a search's best card and new cards."""

from collections.abc import Collection
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Executable, Text, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import Session, col

from quidflip.geography.distance import Position
from quidflip.searches.conditions import MAX_COMMIT_DELAY, build_match_condition
from quidflip.searches.models import SavedSearch
from quidflip.valuation.models import DeckEntry

MAX_NEW_FLIP_COUNT = 100


class Viewer(NamedTuple):
    user_id: UUID
    position: Position
    undo_count: int
    now: datetime


class SearchFigures(NamedTuple):
    best_listing_id: str | None
    best_profit_gbp: Decimal | None
    new_listing_ids: list[str]


NO_FIGURES = SearchFigures(None, None, [])


def _build_statement(*conditions: ColumnElement[bool]) -> Executable:
    listing_id, profit_gbp = col(DeckEntry.listing_id), col(DeckEntry.profit_gbp)
    is_new = col(DeckEntry.entered_at) > SavedSearch.last_run_at
    is_match = build_match_condition(
        bindparam("user_id"), bindparam("lat"), bindparam("lng"), bindparam("now")
    )
    return (
        select(
            col(SavedSearch.id),
            func.array_agg(aggregate_order_by(listing_id, profit_gbp.desc()))[1],
            func.max(profit_gbp),
            func.array_agg(listing_id).filter(is_new)[1:MAX_NEW_FLIP_COUNT],
        )
        .join(DeckEntry, is_match)
        .where(col(SavedSearch.user_id) == bindparam("user_id"), *conditions)
        .group_by(col(SavedSearch.id))
    )


_CANDIDATE_STATEMENT = _build_statement(
    col(DeckEntry.listing_id) == any_(bindparam("listing_ids", type_=ARRAY(Text)))
)
# Repeating the tokens as a parameter lets the planner estimate how many titles hold them.
_FULL_STATEMENT = _build_statement(
    col(SavedSearch.id) == bindparam("search_id"),
    col(DeckEntry.title_tokens).contains(bindparam("query_tokens", type_=ARRAY(Text))),
)


def summarize_candidates(
    session: Session, viewer: Viewer, listing_ids: Collection[str]
) -> dict[UUID, SearchFigures]:
    """Return the figures of each of the viewer's searches that matches one of listing_ids."""
    return _read_figures(session, _CANDIDATE_STATEMENT, viewer, listing_ids=list(listing_ids))


def summarize_deck(session: Session, viewer: Viewer, search: SavedSearch) -> SearchFigures:
    figures_by_search_id = _read_figures(
        session, _FULL_STATEMENT, viewer, search_id=search.id, query_tokens=search.query_tokens
    )
    return figures_by_search_id.get(search.id, NO_FIGURES)


def list_changed_listing_ids(session: Session, since: datetime, limit: int) -> list[str]:
    updated_at = col(DeckEntry.updated_at)
    changed_ids = select(col(DeckEntry.listing_id)).where(updated_at > since - MAX_COMMIT_DELAY)
    return list(session.connection().scalars(changed_ids.order_by(updated_at).limit(limit)))


def _read_figures(
    session: Session, statement: Executable, viewer: Viewer, **parameters: object
) -> dict[UUID, SearchFigures]:
    parameters |= {"user_id": viewer.user_id, "now": viewer.now, **viewer.position._asdict()}
    rows = session.connection().execute(statement, parameters)
    return {
        search_id: SearchFigures(best_listing_id, best_profit_gbp, new_listing_ids or [])
        for search_id, best_listing_id, best_profit_gbp, new_listing_ids in rows
    }
