"""The Procrastinate app: every task's queue, schedule and retry policy."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NamedTuple

from procrastinate import App, JobContext, PsycopgConnector, RetryStrategy
from procrastinate.worker import Worker

from quidflip.clock import LONDON
from quidflip.database import CONNECTION_PARAMETERS
from quidflip.jobs import tasks
from quidflip.jobs.queue import REFRESH_SCOPE_TASK, SEND_ALERTS_TASK, Queue
from quidflip.jobs.runtime import RUNTIME_CONTEXT_KEY, WorkerRuntime
from quidflip.refresh.scheduling import SCHEDULING_INTERVAL_SECONDS

QUEUE_POOL_SIZE = 3
SHUTDOWN_TIMEOUT_SECONDS = 5
# A worker that starts runs each task that was missed within this time, the daily one included.
MAX_PERIODIC_DELAY_SECONDS = 25 * 60 * 60

# For deadlocks and lost connections. Feed and mail failures have their own backoff.
RETRY_STRATEGY = RetryStrategy(max_attempts=4, exponential_wait=2)


class PeriodicTask(NamedTuple):
    """The sixth field of cron is the second. An exclusive task runs in one worker at a time."""

    name: str
    function: Callable[[JobContext, int], object]
    cron: str
    queue: Queue = Queue.PERIODIC
    is_exclusive: bool = True


PERIODIC_TASKS = (
    PeriodicTask(
        "schedule_refreshes",
        tasks.schedule_refreshes,
        f"* * * * * */{SCHEDULING_INTERVAL_SECONDS}",
    ),
    # If it were exclusive, its own stalled job would block every recovery.
    PeriodicTask(
        "retry_stalled_jobs", tasks.retry_stalled_jobs, "* * * * * */10", is_exclusive=False
    ),
    PeriodicTask(SEND_ALERTS_TASK, tasks.send_alerts, "* * * * * */15"),
    PeriodicTask(
        "value_listings", tasks.value_listings, "* * * * * */5", Queue.VALUATION, is_exclusive=False
    ),
    PeriodicTask("confirm_saved_listings", tasks.confirm_saved_listings, "* * * * *"),
    PeriodicTask("refresh_sales", tasks.refresh_sales, "*/5 * * * *"),
    PeriodicTask("refresh_search_summaries", tasks.refresh_search_summaries, "*/2 * * * *"),
    PeriodicTask("refresh_scores", tasks.refresh_scores, "0 0 * * *"),
    PeriodicTask("prune_rows", tasks.prune_rows, "30 * * * *"),
    PeriodicTask("prune_jobs", tasks.prune_jobs, "30 * * * *"),
)
CONCURRENCY_BY_QUEUE = {
    Queue.URGENT_REFRESH: 4,
    Queue.ROUTINE_REFRESH: 2,
    Queue.VALUATION: 1,
    # One slot for each, so that no periodic task waits for another.
    Queue.PERIODIC: len(PERIODIC_TASKS),
}


def create_job_app(database_url: str) -> App:
    app = App(
        connector=PsycopgConnector(
            conninfo=database_url,
            kwargs=CONNECTION_PARAMETERS,
            min_size=1,
            max_size=QUEUE_POOL_SIZE,
        ),
        periodic_defaults={"max_delay": MAX_PERIODIC_DELAY_SECONDS},
    )
    app.task(name=REFRESH_SCOPE_TASK, pass_context=True, retry=RETRY_STRATEGY)(tasks.refresh_scope)
    for periodic_task in PERIODIC_TASKS:
        task = app.task(
            name=periodic_task.name,
            queue=periodic_task.queue.value,
            pass_context=True,
            retry=RETRY_STRATEGY,
            lock=periodic_task.name if periodic_task.is_exclusive else None,
            queueing_lock=periodic_task.name,
        )(periodic_task.function)
        app.periodic(cron=periodic_task.cron, tzinfo=LONDON)(task)
    return app


def create_queue_worker(app: App, runtime: WorkerRuntime, queue: Queue) -> Worker:
    return Worker(
        app,
        name=queue.value,
        queues=[queue.value],
        concurrency=CONCURRENCY_BY_QUEUE[queue],
        additional_context={RUNTIME_CONTEXT_KEY: runtime},
        delete_jobs="successful",
        install_signal_handlers=False,
        shutdown_graceful_timeout=SHUTDOWN_TIMEOUT_SECONDS,
        stalled_worker_timeout=tasks.STALLED_WORKER_TIMEOUT_SECONDS,
        worker_middleware=[_stop_worker_on_lost_status],
    )


async def _stop_worker_on_lost_status(
    call_next: Callable[[], Awaitable[object]], _context: JobContext, worker: Worker
) -> object:
    """Stop worker when it fails to store a job's outcome, which makes that job a stalled one.

    Otherwise the job would stay running, and hold its lock, for as long as the worker lives.
    """

    def handle_job_end(job_task: asyncio.Task[object]) -> None:
        if not job_task.cancelled() and job_task.exception():
            worker.stop()

    if current_task := asyncio.current_task():
        current_task.add_done_callback(handle_job_end)
    return await call_next()
