"""Ranks deck entries from their indexes. A candidate may be a repost, expired or a false match."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager, nullcontext
from dataclasses import dataclass, replace
from datetime import datetime
from functools import cache
from itertools import chain

from sqlalchemy import (
    BigInteger,
    Connection,
    Executable,
    Numeric,
    bindparam,
    cast,
    inspect,
    select,
    text,
    tuple_,
)
from sqlmodel import Session, col

from quidflip.deck.cursor import SortKey
from quidflip.deck.filters import CardSubset, DeckFilters, DeckSort
from quidflip.deck.parameters import (
    HAS_MIN_PROFIT,
    HAS_QUERY_SIGNATURE,
    HAS_QUERY_TOKENS,
    IS_ENTRY_SWIPED,
    IS_FAR_AWAY,
    IS_IN_BOUNDING_BOX,
    IS_IN_RADIUS,
    IS_VIEWED,
    Parameters,
    build_parameters,
)
from quidflip.deck.scans import SampleCounts, Scan, choose_scan, count_sample
from quidflip.valuation.issues import FAR_AWAY_MILES
from quidflip.valuation.models import DeckEntry

_COLUMN_NAME_BY_SORT = {
    DeckSort.SCORE: "flip_score",
    DeckSort.PROFIT: "profit_gbp",
    DeckSort.ROI: "roi_pct",
}
_INDEX_CONDITION_BY_SCAN = {
    Scan.SORT_ORDER: IS_IN_BOUNDING_BOX & HAS_QUERY_SIGNATURE,
    Scan.AREA: IS_IN_BOUNDING_BOX & HAS_QUERY_SIGNATURE,
    Scan.TOKENS: HAS_QUERY_TOKENS,
    Scan.VIEWS: IS_VIEWED,
}
# The planner's cost for a scan that stops early is high enough to start slow JIT compilation.
_DISABLE_SORTING = text(
    "SELECT set_config('enable_sort', 'off', true), set_config('jit', 'off', true)"
)
_RESTORE_SORTING = text("SET LOCAL enable_sort = DEFAULT")


@dataclass(frozen=True, slots=True)
class Ranking:
    """The part of a deck that one column orders."""

    sort: DeckSort
    is_far_away: bool
    has_radius: bool
    parameters: Parameters
    # None for the cards that the user has viewed.
    sample: SampleCounts | None


def plan_rankings(session: Session, filters: DeckFilters, now: datetime) -> list[Ranking]:
    """Return the deck's one ranking, or two when it holds both near and far-away scores."""

    def plan_ranking(radius_miles: int | None, *, is_far_away: bool = False) -> Ranking:
        parameters = build_parameters(replace(filters, radius_miles=radius_miles), now)
        sample = None if filters.subset is CardSubset.VIEWED else count_sample(session, parameters)
        return Ranking(filters.sort, is_far_away, radius_miles is not None, parameters, sample)

    reaches_far_away = filters.radius_miles is None or filters.radius_miles > FAR_AWAY_MILES
    if filters.sort is DeckSort.SCORE and reaches_far_away:
        return [plan_ranking(FAR_AWAY_MILES), plan_ranking(filters.radius_miles, is_far_away=True)]
    return [plan_ranking(filters.radius_miles)]


def list_candidates(
    session: Session, rankings: Sequence[Ranking], start_key: SortKey | None, limit: int
) -> list[SortKey]:
    """Return the first limit candidates after start_key."""
    keys = (_read_ranking(session.connection(), ranking, start_key, limit) for ranking in rankings)
    return sorted(chain.from_iterable(keys), reverse=True)[:limit]


def _read_ranking(
    connection: Connection, ranking: Ranking, start_key: SortKey | None, limit: int
) -> list[SortKey]:
    scan = Scan.VIEWS if ranking.sample is None else choose_scan(ranking.sample, limit)
    statement = _build_statement(
        scan, ranking.sort, ranking.is_far_away, ranking.has_radius, start_key is not None
    )
    parameters = {
        **ranking.parameters,
        **(start_key._asdict() if start_key else {}),
        "limit": limit,
    }
    with _disable_sorting(connection) if scan is Scan.SORT_ORDER else nullcontext():
        return list(map(SortKey._make, connection.execute(statement, parameters).all()))


@contextmanager
def _disable_sorting(connection: Connection) -> Iterator[None]:
    """Leave the planner only the sort index. After an error, the rollback restores the setting."""
    connection.execute(_DISABLE_SORTING)
    yield
    connection.execute(_RESTORE_SORTING)


@cache
def _build_statement(
    scan: Scan, sort: DeckSort, is_far_away: bool, has_radius: bool, has_start_key: bool
) -> Executable:
    column_name = "far_away_score" if is_far_away else _COLUMN_NAME_BY_SORT[sort]
    sort_column = inspect(DeckEntry).columns[column_name]
    # Adding 0 keeps the planner from the sort index.
    sort_value = sort_column if scan is Scan.SORT_ORDER else sort_column + 0
    statement = (
        select(sort_value, col(DeckEntry.id))
        .where(_INDEX_CONDITION_BY_SCAN[scan], HAS_MIN_PROFIT, IS_ENTRY_SWIPED.is_(False))
        .order_by(sort_value.desc(), col(DeckEntry.id).desc())
        .limit(bindparam("limit"))
    )
    if is_far_away:
        statement = statement.where(IS_FAR_AWAY)
    if has_radius:
        statement = statement.where(IS_IN_RADIUS)
    if has_start_key:
        # An index on integers cannot be searched for a numeric value.
        value_type = BigInteger() if sort is DeckSort.SCORE else Numeric()
        start_key = tuple_(cast(bindparam("sort_value"), value_type), bindparam("entry_id"))
        statement = statement.where(tuple_(sort_value, col(DeckEntry.id)) < start_key)
    return statement
