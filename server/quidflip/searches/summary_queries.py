"""The statements that find a search's best card and new cards."""

from collections.abc import Collection
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import Session, col

from quidflip.deck.filters import DeckFilters, DeckSort
from quidflip.deck.parameters import HAS_QUERY_TOKENS, IS_IN_BOUNDING_BOX, build_parameters
from quidflip.deck.query import list_deck_rows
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
    # Reposts count once, as they appear once in the deck.
    new_flip_count: int


NO_FIGURES = SearchFigures(None, None, [], 0)

_LISTING_ID = col(DeckEntry.listing_id)
_IS_NEW = col(DeckEntry.entered_at) > SavedSearch.last_run_at
# IS TRUE makes this a check for each entry, so the other conditions choose the index.
_IS_MATCH = build_match_condition(
    bindparam("user_id"), bindparam("lat"), bindparam("lng"), bindparam("now")
).is_(True)

_FIGURES_STATEMENT = (
    select(
        col(SavedSearch.id),
        func.array_agg(aggregate_order_by(_LISTING_ID, col(DeckEntry.profit_gbp).desc()))[1],
        func.max(DeckEntry.profit_gbp),
        func.array_agg(_LISTING_ID).filter(_IS_NEW)[1:MAX_NEW_FLIP_COUNT],
        func.count(col(DeckEntry.repost_key).distinct()).filter(_IS_NEW),
    )
    .select_from(DeckEntry)
    # An outer join reads the entries once. An inner join is planned to read them for each search.
    .outerjoin(SavedSearch, (col(SavedSearch.user_id) == bindparam("user_id")) & _IS_MATCH)
    .where(col(DeckEntry.listing_id) == any_(bindparam("listing_ids", type_=ARRAY(Text))))
    .group_by(col(SavedSearch.id))
)
_NEW_IDS_STATEMENT = (
    select(_LISTING_ID)
    .join(SavedSearch, _IS_NEW & _IS_MATCH)
    .where(
        col(SavedSearch.id) == bindparam("search_id"),
        # The join implies these three, which have indexes.
        HAS_QUERY_TOKENS,
        IS_IN_BOUNDING_BOX,
        col(DeckEntry.updated_at) > bindparam("last_run_at"),
    )
    .limit(MAX_NEW_FLIP_COUNT)
)
_CHANGED_IDS_STATEMENT = (
    select(_LISTING_ID)
    .where(col(DeckEntry.updated_at) > bindparam("since"))
    .order_by(col(DeckEntry.updated_at))
    .limit(bindparam("limit"))
)


def summarize_listings(
    session: Session, viewer: Viewer, listing_ids: Collection[str]
) -> dict[UUID, SearchFigures]:
    """Return the figures of each of the viewer's searches that matches one of listing_ids."""
    parameters = {**viewer._asdict(), **viewer.position._asdict(), "listing_ids": list(listing_ids)}
    rows = session.connection().execute(_FIGURES_STATEMENT, parameters)
    return {
        search_id: _build_figures(best_listing_id, best_profit_gbp, new_ids or [], distinct_count)
        for search_id, best_listing_id, best_profit_gbp, new_ids, distinct_count in rows
        if search_id is not None
    }


def scan_deck(session: Session, viewer: Viewer, search: SavedSearch) -> list[str]:
    """Return the IDs of the search's best card and of up to MAX_NEW_FLIP_COUNT new ones."""
    filters = DeckFilters(
        user_id=viewer.user_id,
        position=viewer.position,
        radius_miles=search.radius_miles,
        min_profit_gbp=search.min_profit_gbp,
        sort=DeckSort.PROFIT,
        query=search.query,
    )
    parameters = build_parameters(filters, viewer.now)
    parameters |= {"search_id": search.id, "last_run_at": search.last_run_at}
    return [
        *(row.listing.id for row in list_deck_rows(session, filters, viewer.now, limit=1)),
        *session.connection().scalars(_NEW_IDS_STATEMENT, parameters),
    ]


def list_changed_listing_ids(session: Session, since: datetime, limit: int) -> list[str]:
    parameters = {"since": since - MAX_COMMIT_DELAY, "limit": limit}
    return list(session.connection().scalars(_CHANGED_IDS_STATEMENT, parameters))


def _build_figures(
    best_listing_id: str, best_profit_gbp: Decimal, new_listing_ids: list[str], distinct_count: int
) -> SearchFigures:
    is_at_limit = len(new_listing_ids) == MAX_NEW_FLIP_COUNT
    new_flip_count = MAX_NEW_FLIP_COUNT if is_at_limit else distinct_count
    return SearchFigures(best_listing_id, best_profit_gbp, new_listing_ids, new_flip_count)
