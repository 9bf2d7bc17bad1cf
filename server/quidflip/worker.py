"""The background worker. Any number of these processes can share one database."""

import asyncio
import logging
import signal
from collections.abc import Coroutine
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

from procrastinate import App
from procrastinate.exceptions import ConnectorException

from quidflip.adapters import Adapters
from quidflip.database import create_database_engine
from quidflip.jobs.queue import Queue
from quidflip.jobs.registry import PERIODIC_TASKS, SHUTDOWN_TIMEOUT_SECONDS, create_job_app
from quidflip.jobs.runtime import WorkerRuntime
from quidflip.refresh.settings import RefreshSettings
from quidflip.settings import Settings

CONCURRENCY_BY_QUEUE = {
    Queue.URGENT_REFRESH: 4,
    Queue.ROUTINE_REFRESH: 2,
    Queue.VALUATION: 1,
    # One slot for each, so that no periodic task waits for another.
    Queue.PERIODIC: len(PERIODIC_TASKS),
}
RESTART_DELAY_SECONDS = 2
CANCELLATION_INTERVAL_SECONDS = 3 * SHUTDOWN_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)


def run_worker(settings: Settings, adapters: Adapters) -> None:
    """Process jobs until SIGINT or SIGTERM. Call it from the main thread."""

    async def run_until_signal() -> None:
        worker_task = asyncio.create_task(run_worker_async(settings, adapters))
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, worker_task.cancel)
        with suppress(asyncio.CancelledError):
            await worker_task

    # At INFO, Procrastinate logs three lines for each job, and several run every few seconds.
    logging.getLogger("procrastinate").setLevel(logging.WARNING)
    asyncio.run(run_until_signal())


async def run_worker_async(settings: Settings, adapters: Adapters) -> None:
    """Process jobs until cancelled, then let the running ones reach their next commit."""
    await _run_with_repeated_cancellation(_process_queues(settings, adapters))


async def _process_queues(settings: Settings, adapters: Adapters) -> None:
    # Synchronous tasks run in the loop's default executor, which has too few threads by default.
    executor = ThreadPoolExecutor(sum(CONCURRENCY_BY_QUEUE.values()))
    asyncio.get_running_loop().set_default_executor(executor)
    engine = create_database_engine(settings.database_url)
    app = create_job_app(WorkerRuntime(engine, settings, RefreshSettings(), adapters))
    try:
        async with app.open_async(), asyncio.TaskGroup() as task_group:
            for queue in Queue:
                task_group.create_task(_process_queue(app, queue))
            logger.info("worker started")
    finally:
        engine.dispose()


async def _process_queue(app: App, queue: Queue) -> None:
    # A Procrastinate worker returns or raises when it loses the database, and does not reconnect.
    while True:
        worker = app.run_worker_async(
            name=queue.value, queues=[queue.value], concurrency=CONCURRENCY_BY_QUEUE[queue]
        )
        with suppress(ConnectorException):
            await _run_with_repeated_cancellation(worker)
        logger.warning("queue %s lost the database and will reconnect", queue)
        await asyncio.sleep(RESTART_DELAY_SECONDS)


async def _run_with_repeated_cancellation(coroutine: Coroutine[object, object, None]) -> None:
    """Await coroutine and, when cancelled, keep cancelling it until it ends.

    psycopg can lose a cancellation that arrives just as a connection becomes ready.
    """
    task = asyncio.create_task(coroutine)
    try:
        await asyncio.shield(task)
    finally:
        while task.cancel():
            await asyncio.wait([task], timeout=CANCELLATION_INTERVAL_SECONDS)
