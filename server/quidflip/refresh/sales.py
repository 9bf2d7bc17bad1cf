"""Fetches each product's sales at most once in 24 hours. Callers commit."""

import logging
from collections.abc import Collection, Iterable, Sequence
from concurrent.futures import ThreadPoolExecutor, as_completed
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import chain

from psycopg.errors import LockNotAvailable
from sqlalchemy import ColumnElement, exists
from sqlalchemy.exc import OperationalError
from sqlmodel import Session, col, delete, func, select, text

from quidflip.bulk import build_bulk_insert, is_any_of
from quidflip.clock import get_london_date
from quidflip.marketplace.models import Listing
from quidflip.marketplace.records import SaleRecord
from quidflip.marketplace.service import MAX_KEY_LENGTH, mark_listings_outdated, upsert_sales
from quidflip.marketplace.sources import SoldSource, SourceError
from quidflip.matching.products import build_sold_query
from quidflip.refresh.models import SalesFetch, SourceName
from quidflip.refresh.pauses import apply_retry_after, is_source_paused
from quidflip.valuation.comparable_finder import SALE_WINDOW_DAYS

MAX_SALES_AGE = timedelta(hours=24)
CONCURRENT_REQUEST_COUNT = 8
DEFAULT_TIMEOUT_SECONDS = 60
# After this many failures the source is taken to be down, and the other queries are not sent.
MAX_ERROR_COUNT = 8

logger = logging.getLogger(__name__)


@dataclass
class _FetchResult:
    sales_by_query: dict[str, list[SaleRecord]] = field(default_factory=dict)
    errors: list[SourceError] = field(default_factory=list)


def fetch_stale_sales(
    session: Session,
    source: SoldSource | None,
    titles: Iterable[str],
    now: datetime,
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
) -> bool:
    """Update the sales of the products that titles name. Return False if the source failed."""
    if source is None:
        return True
    queries = {query[:MAX_KEY_LENGTH] for query in map(build_sold_query, titles) if query}
    return not fetch_sales_for_queries(session, source, queries, now, timeout_seconds)


def fetch_sales_for_queries(
    session: Session,
    source: SoldSource,
    queries: Collection[str],
    now: datetime,
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
) -> set[str]:
    """Fetch the stale ones among queries, and return those that failed and so stay stale."""
    fresh_queries = select(SalesFetch.query).where(
        is_any_of(SalesFetch.query, queries), SalesFetch.fetched_at > now - MAX_SALES_AGE
    )
    stale_queries = set(queries) - set(session.exec(fresh_queries))
    if not stale_queries or is_source_paused(session, SourceName.SALES, now):
        return stale_queries

    claimed_queries = _claim_queries(session, stale_queries, now, timeout_seconds)
    if claimed_queries is None:
        return stale_queries
    result = _request_sales(source, claimed_queries, timeout_seconds)
    for error in result.errors:
        logger.warning("sales request failed: %s", error)
        apply_retry_after(session, SourceName.SALES, error, now)
    failed_queries = claimed_queries - result.sales_by_query.keys()
    session.exec(delete(SalesFetch).where(is_any_of(SalesFetch.query, failed_queries)))
    today = get_london_date(now)
    sales = chain.from_iterable(result.sales_by_query.values())
    upsert_sales(session, (sale for sale in sales if sale.sold_at <= today))
    mark_listings_outdated(session, is_any_of(Listing.sold_query, result.sales_by_query))
    return failed_queries


def list_stale_queries(session: Session, now: datetime, limit: int) -> Sequence[str]:
    """Return the products of live listings, imported ones included, that need a fetch."""
    is_fresh = exists().where(
        col(SalesFetch.query) == Listing.sold_query,
        col(SalesFetch.fetched_at) > now - MAX_SALES_AGE,
    )
    queries = (
        select(Listing.sold_query)
        .where(Listing.expires_at > now, col(Listing.removed_at).is_(None), ~is_fresh)
        .distinct()
        .limit(limit)
    )
    return [query for query in session.exec(queries) if query is not None]


def prune_sales_fetches(session: Session, now: datetime) -> None:
    _delete_fetches(session, col(SalesFetch.fetched_at) <= now - MAX_SALES_AGE)


def delete_check_fetches(session: Session) -> None:
    """Delete the queries that no listing has, which include those made from checked titles."""
    _delete_fetches(session, ~exists().where(col(Listing.sold_query) == SalesFetch.query))


def _delete_fetches(session: Session, condition: ColumnElement[bool]) -> None:
    queries = select(SalesFetch.query).where(condition).with_for_update(skip_locked=True)
    session.exec(delete(SalesFetch).where(col(SalesFetch.query).in_(queries)))


def _claim_queries(
    session: Session, queries: Collection[str], now: datetime, timeout_seconds: float
) -> set[str] | None:
    """Lock and return the queries that are still stale, or None after timeout_seconds.

    A concurrent claim waits for this transaction, and then finds the sales stored.
    """
    rows = [{"query": query, "fetched_at": now} for query in queries]
    claim = build_bulk_insert(SalesFetch, rows).on_conflict_do_update(
        index_elements=["query"],
        set_={"fetched_at": now},
        where=col(SalesFetch.fetched_at) <= now - MAX_SALES_AGE,
    )
    try:
        with session.begin_nested():
            session.exec(select(func.set_config("lock_timeout", f"{timeout_seconds}s", True)))
            claimed_queries = set(session.scalars(claim.returning(col(SalesFetch.query))))
            session.connection().execute(text("SET LOCAL lock_timeout = DEFAULT"))
    except OperationalError as error:
        if isinstance(error.orig, LockNotAvailable):
            return None
        raise
    return claimed_queries


def _request_sales(
    source: SoldSource, queries: Collection[str], timeout_seconds: float
) -> _FetchResult:
    def list_sales(query: str) -> list[SaleRecord]:
        return list(source.completed(query, SALE_WINDOW_DAYS))

    result = _FetchResult()
    executor = ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT)
    query_by_future = {executor.submit(list_sales, query): query for query in queries}
    try:
        for future in as_completed(query_by_future, timeout_seconds):
            try:
                result.sales_by_query[query_by_future[future]] = future.result()
            except SourceError as error:
                result.errors.append(error)
                if error.retry_after_seconds or len(result.errors) >= MAX_ERROR_COUNT:
                    break
    except TimeoutError:
        result.errors.append(SourceError(f"sales took longer than {timeout_seconds} seconds"))
    finally:
        executor.shutdown(wait=False, cancel_futures=True)
    return result
