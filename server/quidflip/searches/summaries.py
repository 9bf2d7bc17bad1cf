"""Each saved search's new-flip count and best profit, without a deck scan per request.

A stored summary names the search's best card and its new cards. Any other card can affect the
figures only by changing, so a request checks just those cards and the deck's recent changes.
The deck is scanned when that check is inconclusive.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists
from sqlmodel import Session, col, func, select

from quidflip.accounts.models import User
from quidflip.bulk import RowValues, build_bulk_insert, calculate_digest
from quidflip.entitlements.models import Entitlement
from quidflip.entitlements.service import build_subscriber_condition, is_subscriber
from quidflip.flips.models import UndoneSwipe
from quidflip.searches.conditions import MAX_COMMIT_DELAY
from quidflip.searches.models import SavedSearch, SearchSummary
from quidflip.searches.schemas import SearchResponse
from quidflip.searches.summary_queries import (
    MAX_NEW_FLIP_COUNT,
    NO_FIGURES,
    SearchFigures,
    Viewer,
    list_changed_listing_ids,
    scan_deck,
    summarize_listings,
)

# With more changes than this, scanning the deck is cheaper than checking each one.
MAX_CHANGE_COUNT = 2_000

SearchRow = tuple[SavedSearch, SearchSummary | None]

_SEARCHES_STATEMENT = (
    select(SavedSearch, SearchSummary)
    .outerjoin(SearchSummary)
    .where(col(SavedSearch.user_id) == bindparam("user_id"))
    .order_by(col(SavedSearch.created_at), SavedSearch.query, col(SavedSearch.id))
)
_UNDO_COUNT_STATEMENT = select(func.count()).where(col(UndoneSwipe.user_id) == bindparam("user_id"))


def list_searches(session: Session, user: User, now: datetime) -> list[SearchResponse]:
    rows = session.exec(_SEARCHES_STATEMENT, params={"user_id": user.id}).all()
    figures_by_search_id = {}
    if rows and user.position and is_subscriber(user.entitlement, now):
        undo_count = session.exec(_UNDO_COUNT_STATEMENT, params={"user_id": user.id}).one()
        viewer = Viewer(user.id, user.position, undo_count, now)
        figures_by_search_id = _update_summaries(session, viewer, rows)
    return [
        _build_response(search, figures_by_search_id.get(search.id, NO_FIGURES))
        for search, _ in rows
    ]


def describe_search(session: Session, user: User, search_id: UUID, now: datetime) -> SearchResponse:
    return next(search for search in list_searches(session, user, now) if search.id == search_id)


def list_searching_subscriber_ids(session: Session, now: datetime) -> Sequence[UUID]:
    has_search = exists().where(col(SavedSearch.user_id) == Entitlement.user_id)
    return session.exec(
        select(Entitlement.user_id).where(build_subscriber_condition(now), has_search)
    ).all()


def _update_summaries(
    session: Session, viewer: Viewer, rows: Sequence[SearchRow]
) -> dict[UUID, SearchFigures]:
    summaries = {
        search.id: summary
        for search, summary in rows
        if summary and summary.criteria_digest == _calculate_criteria_digest(viewer, search)
    }
    figures_by_search_id = _check_summaries(session, viewer, list(summaries.values()))
    if unresolved := [search for search, _ in rows if search.id not in figures_by_search_id]:
        figures_by_search_id |= _scan_searches(session, viewer, unresolved)
    summary_rows = [
        _build_summary_row(viewer, search, figures_by_search_id[search.id])
        for search, _ in rows
        if search in unresolved or viewer.now - summaries[search.id].checked_at >= MAX_COMMIT_DELAY
    ]
    _store_summaries(session, viewer.user_id, summary_rows)
    return figures_by_search_id


def _scan_searches(
    session: Session, viewer: Viewer, searches: Sequence[SavedSearch]
) -> dict[UUID, SearchFigures]:
    listing_ids = {
        listing_id for search in searches for listing_id in scan_deck(session, viewer, search)
    }
    figures_by_search_id = summarize_listings(session, viewer, listing_ids)
    return {search.id: figures_by_search_id.get(search.id, NO_FIGURES) for search in searches}


def _check_summaries(
    session: Session, viewer: Viewer, summaries: Sequence[SearchSummary]
) -> dict[UUID, SearchFigures]:
    """Return the current figures of the searches that need no scan."""
    if not summaries:
        return {}
    oldest_check = min(summary.checked_at for summary in summaries)
    listing_ids = set(list_changed_listing_ids(session, oldest_check, MAX_CHANGE_COUNT + 1))
    if len(listing_ids) > MAX_CHANGE_COUNT:
        return {}
    for summary in summaries:
        listing_ids.update(filter(None, [summary.best_listing_id, *summary.new_listing_ids]))
    figures_by_search_id = summarize_listings(session, viewer, listing_ids)
    return {
        summary.search_id: figures
        for summary in summaries
        if _is_conclusive(
            summary, figures := figures_by_search_id.get(summary.search_id, NO_FIGURES)
        )
    }


def _is_conclusive(summary: SearchSummary, figures: SearchFigures) -> bool:
    """Return whether no unchanged card outside summary can alter figures."""
    is_best_known = summary.best_profit_gbp is None or (
        figures.best_profit_gbp is not None and figures.best_profit_gbp >= summary.best_profit_gbp
    )
    is_count_known = (
        len(summary.new_listing_ids) < MAX_NEW_FLIP_COUNT
        or len(figures.new_listing_ids) == MAX_NEW_FLIP_COUNT
    )
    return is_best_known and is_count_known


def _calculate_criteria_digest(viewer: Viewer, search: SavedSearch) -> UUID:
    filters = (search.query_tokens, search.radius_miles, float(search.min_profit_gbp))
    # An undo returns a card to the viewer's deck without changing the card.
    return calculate_digest(filters, viewer.position, viewer.undo_count)


def _build_summary_row(viewer: Viewer, search: SavedSearch, figures: SearchFigures) -> RowValues:
    return {
        "search_id": search.id,
        "criteria_digest": _calculate_criteria_digest(viewer, search),
        "best_listing_id": figures.best_listing_id,
        "best_profit_gbp": figures.best_profit_gbp,
        "new_listing_ids": figures.new_listing_ids,
        "checked_at": viewer.now,
    }


def _store_summaries(session: Session, user_id: UUID, rows: Sequence[RowValues]) -> None:
    if not rows:
        return
    # A search may have been deleted since it was read. The lock keeps the others until commit.
    search_ids = select(SavedSearch.id).where(SavedSearch.user_id == user_id)
    live_ids = set(session.exec(search_ids.with_for_update(read=True, key_share=True)))
    if live_rows := [row for row in rows if row["search_id"] in live_ids]:
        statement = build_bulk_insert(SearchSummary, live_rows)
        session.exec(
            statement.on_conflict_do_update(index_elements=["search_id"], set_=statement.excluded)
        )


def _build_response(search: SavedSearch, figures: SearchFigures) -> SearchResponse:
    return SearchResponse(
        id=search.id,
        query=search.query,
        radius_miles=search.radius_miles,
        min_profit_gbp=search.min_profit_gbp,
        sort=search.sort,
        alerts_enabled=search.alerts_enabled_at is not None,
        new_flip_count=figures.new_flip_count,
        best_profit_gbp=figures.best_profit_gbp,
    )
