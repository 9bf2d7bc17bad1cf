"""The background worker. Any number of these processes can share one database."""

import asyncio
import logging
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

from procrastinate import App
from procrastinate.exceptions import ConnectorException
from procrastinate.worker import Worker

from quidflip.adapters import Adapters
from quidflip.database import create_database_engine
from quidflip.jobs.queue import Queue
from quidflip.jobs.registry import CONCURRENCY_BY_QUEUE, create_job_app, create_queue_worker
from quidflip.jobs.runtime import WorkerRuntime
from quidflip.refresh.settings import RefreshSettings
from quidflip.settings import Settings

RESTART_DELAY_SECONDS = 2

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
    # Synchronous tasks run in the loop's default executor, which has too few threads by default.
    executor = ThreadPoolExecutor(sum(CONCURRENCY_BY_QUEUE.values()))
    asyncio.get_running_loop().set_default_executor(executor)
    engine = create_database_engine(settings.database_url)
    runtime = WorkerRuntime(engine, settings, RefreshSettings(), adapters)
    app = create_job_app(settings.database_url)
    try:
        async with app.open_async(), asyncio.TaskGroup() as task_group:
            _raise_lost_cancellation()
            for queue in Queue:
                task_group.create_task(_process_queue(app, runtime, queue))
            logger.info("worker started")
    finally:
        engine.dispose()


async def _process_queue(app: App, runtime: WorkerRuntime, queue: Queue) -> None:
    # A Procrastinate worker returns or raises when it loses the database, and does not reconnect.
    while True:
        with suppress(ConnectorException):
            await _run_until_cancelled(create_queue_worker(app, runtime, queue))
        logger.warning("queue %s lost the database and will reconnect", queue)
        await asyncio.sleep(RESTART_DELAY_SECONDS)


async def _run_until_cancelled(worker: Worker) -> None:
    task = asyncio.create_task(worker.run())
    try:
        await asyncio.shield(task)
    finally:
        # Cancelling ends a wait for the database. Stopping works even if the cancellation is lost.
        worker.stop()
        task.cancel()
        await asyncio.wait([task])


def _raise_lost_cancellation() -> None:
    """psycopg's pool can lose a cancellation that arrives just as a connection becomes ready."""
    if (task := asyncio.current_task()) and task.cancelling():
        raise asyncio.CancelledError
