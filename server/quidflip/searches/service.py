"""Creating, editing, deleting and running saved searches."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, func, select, update

from quidflip.entitlements.service import lock_entitlement
from quidflip.errors import NotFoundError, QuidflipError
from quidflip.matching.tokens import tokenize_query
from quidflip.searches.models import SavedSearch, SearchSummary
from quidflip.searches.schemas import SearchRequest

MAX_SEARCH_COUNT = 20

_RUN_STATEMENT = (
    update(SavedSearch)
    .where(
        col(SavedSearch.id) == bindparam("search_id"),
        col(SavedSearch.user_id) == bindparam("owner_id"),
    )
    .values(last_run_at=bindparam("now"))
    .returning(SavedSearch)
    .execution_options(synchronize_session=False, populate_existing=True)
)


class SearchLimitError(QuidflipError):
    status_code = HTTPStatus.CONFLICT
    code = "search_limit_reached"


class InvalidSearchQueryError(QuidflipError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_search_query"


def create_search(
    session: Session, user_id: UUID, request: SearchRequest, now: datetime
) -> SavedSearch:
    # The row lock makes simultaneous requests count one after the other.
    lock_entitlement(session, user_id)
    search_count = session.exec(select(func.count()).where(SavedSearch.user_id == user_id)).one()
    if search_count >= MAX_SEARCH_COUNT:
        raise SearchLimitError(f"a user can have at most {MAX_SEARCH_COUNT} saved searches")
    search = SavedSearch(
        user_id=user_id,
        query=request.query,
        query_tokens=_parse_query(request.query),
        radius_miles=request.radius_miles,
        min_profit_gbp=request.min_profit_gbp,
        sort=request.sort,
        alerts_enabled_at=now if request.alerts_enabled else None,
        last_run_at=now,
        created_at=now,
        updated_at=now,
    )
    session.add(search)
    session.flush()
    return search


def update_search(
    session: Session, user_id: UUID, search_id: UUID, request: SearchRequest, now: datetime
) -> SavedSearch:
    lock_entitlement(session, user_id)
    search = _lock_search(session, user_id, search_id)
    criteria = (_parse_query(request.query), request.radius_miles, request.min_profit_gbp)
    if criteria != (search.query_tokens, search.radius_miles, search.min_profit_gbp):
        search.query_tokens, search.radius_miles, search.min_profit_gbp = criteria
        # Restart the alerts, or wider criteria would email the cards that already exist.
        search.alerts_enabled_at = None
    search.alerts_enabled_at = (search.alerts_enabled_at or now) if request.alerts_enabled else None
    search.query = request.query
    search.sort = request.sort
    search.updated_at = now
    session.flush()
    return search


def delete_search(session: Session, user_id: UUID, search_id: UUID) -> None:
    session.delete(_lock_search(session, user_id, search_id))


def run_search(session: Session, user_id: UUID, search_id: UUID, now: datetime) -> SavedSearch:
    """Return user_id's search and record the run, which resets its new-flip count."""
    parameters = {"owner_id": user_id, "search_id": search_id, "now": now}
    search: SavedSearch | None = session.scalar(_RUN_STATEMENT, parameters)
    if search is None:
        raise NotFoundError(f"saved search {search_id} does not exist")
    return search


def rebuild_query_tokens(session: Session) -> None:
    """Tokenise every query again and discard the summaries, after a vocabulary change."""
    for search in session.exec(select(SavedSearch).with_for_update(key_share=True)):
        search.query_tokens = tokenize_query(search.query)
    session.exec(delete(SearchSummary))


def _lock_search(session: Session, user_id: UUID, search_id: UUID) -> SavedSearch:
    search = session.exec(
        select(SavedSearch)
        .where(SavedSearch.id == search_id, SavedSearch.user_id == user_id)
        .with_for_update(key_share=True)
    ).one_or_none()
    if search is None:
        raise NotFoundError(f"saved search {search_id} does not exist")
    return search


def _parse_query(query: str) -> list[str]:
    if not any(character.isalnum() for character in query):
        raise InvalidSearchQueryError(f"query must contain a word or a number, got {query!r}")
    return tokenize_query(query)
