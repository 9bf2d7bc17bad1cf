"""The worker's tasks. Each can be interrupted and run again, and none has a user in its arguments.

Procrastinate passes timestamp to periodic tasks. They read the injected clock instead.
"""

from uuid import UUID

from procrastinate import JobContext

from quidflip.accounts.models import User
from quidflip.alerts import delivery
from quidflip.auth.pruning import prune_auth_records
from quidflip.jobs.runtime import get_runtime, raise_if_aborted
from quidflip.refresh import scheduling
from quidflip.refresh.ingestion import ScopeRefresher
from quidflip.refresh.models import SourceName
from quidflip.refresh.pauses import is_source_paused
from quidflip.refresh.removals import confirm_saved_listing, list_unconfirmed_listing_ids
from quidflip.refresh.sales import fetch_sales_for_queries, list_stale_queries, prune_sales_fetches
from quidflip.searches.summaries import list_searches, list_searching_subscriber_ids
from quidflip.valuation.pruning import prune_expired_rows
from quidflip.valuation.service import request_score_refresh, value_pending_listings

MAX_CONFIRMATIONS_PER_JOB = 1_000
MAX_SALES_QUERIES_PER_JOB = 2_000
SALES_QUERY_BATCH_SIZE = 20
FAILED_JOB_RETENTION_HOURS = 7 * 24
STALLED_WORKER_TIMEOUT_SECONDS = 30


def schedule_refreshes(context: JobContext, timestamp: int) -> None:
    runtime = get_runtime(context)
    if runtime.adapters.listing_source is None:
        return
    with runtime.open_session() as session:
        scheduling.schedule_refreshes(session, runtime.refresh_settings, runtime.adapters.clock())


def refresh_scope(context: JobContext, scope_id: str, is_poll: bool) -> None:
    runtime = get_runtime(context)
    with runtime.open_session() as session:
        refresher = ScopeRefresher(
            session, runtime.adapters, runtime.refresh_settings, lambda: raise_if_aborted(context)
        )
        refresher.refresh_scope(UUID(scope_id), is_poll=is_poll)


def send_alerts(context: JobContext, timestamp: int | None = None) -> None:
    runtime = get_runtime(context)
    delivery.send_alerts(runtime.engine, runtime.settings, runtime.adapters)


def value_listings(context: JobContext, timestamp: int) -> None:
    runtime = get_runtime(context)
    with runtime.open_session() as session:
        while value_pending_listings(session, runtime.adapters.clock()):
            session.commit()
            raise_if_aborted(context)


def refresh_sales(context: JobContext, timestamp: int) -> None:
    """Fetch sales for the listings that no refresh returns, such as imported ones."""
    runtime = get_runtime(context)
    source, clock = runtime.adapters.sold_source, runtime.adapters.clock
    if source is None:
        return
    with runtime.open_session() as session:
        queries = list_stale_queries(session, clock(), MAX_SALES_QUERIES_PER_JOB)
        for start_index in range(0, len(queries), SALES_QUERY_BATCH_SIZE):
            batch = queries[start_index : start_index + SALES_QUERY_BATCH_SIZE]
            failed_queries = fetch_sales_for_queries(session, source, batch, clock())
            session.commit()
            if len(failed_queries) == len(batch):
                return
            raise_if_aborted(context)


def confirm_saved_listings(context: JobContext, timestamp: int) -> None:
    runtime = get_runtime(context)
    source, clock = runtime.adapters.listing_source, runtime.adapters.clock
    if source is None:
        return
    with runtime.open_session() as session:
        for listing_id in list_unconfirmed_listing_ids(session, clock(), MAX_CONFIRMATIONS_PER_JOB):
            if is_source_paused(session, SourceName.LISTINGS, clock()):
                return
            confirm_saved_listing(session, source, listing_id, clock())
            session.commit()
            raise_if_aborted(context)


def refresh_search_summaries(context: JobContext, timestamp: int) -> None:
    """Keep the summaries recent, so that a request has few deck changes to check."""
    runtime = get_runtime(context)
    with runtime.open_session() as session:
        for user_id in list_searching_subscriber_ids(session, runtime.adapters.clock()):
            if user := session.get(User, user_id):
                list_searches(session, user, runtime.adapters.clock())
            session.commit()
            raise_if_aborted(context)


def refresh_scores(context: JobContext, timestamp: int) -> None:
    runtime = get_runtime(context)
    with runtime.open_session() as session:
        request_score_refresh(session, runtime.adapters.clock())


def prune_rows(context: JobContext, timestamp: int) -> None:
    runtime = get_runtime(context)
    for prune in (prune_auth_records, prune_sales_fetches, prune_expired_rows):
        with runtime.open_session() as session:
            prune(session, runtime.adapters.clock())


async def prune_jobs(context: JobContext, timestamp: int) -> None:
    await context.app.job_manager.delete_old_jobs(
        FAILED_JOB_RETENTION_HOURS,
        include_failed=True,
        include_cancelled=True,
        include_aborted=True,
    )


async def retry_stalled_jobs(context: JobContext, timestamp: int) -> None:
    """Return a killed worker's jobs to the queue, which Procrastinate does not do by itself."""
    job_manager = context.app.job_manager
    for job in await job_manager.get_stalled_jobs(
        seconds_since_heartbeat=STALLED_WORKER_TIMEOUT_SECONDS
    ):
        await job_manager.retry_job(job)
