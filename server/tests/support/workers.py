import asyncio
import os
import subprocess
import sys
import time
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager, suppress
from pathlib import Path

from quidflip.worker import run_worker_async
from tests.support.smtp_server import LOOPBACK_HOST, run_smtp_server

COMMAND_PATH = Path(sys.executable).with_name("quidflip")


def wait_until(get_value, timeout_seconds=60):
    """Return get_value's first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"no result within {timeout_seconds} seconds"
        time.sleep(0.05)
    return value


@contextmanager
def run_worker_thread(settings, adapters):
    async def run_until_stopped():
        worker_task = asyncio.create_task(run_worker_async(settings, adapters))
        await asyncio.wrap_future(stop_request)
        worker_task.cancel()
        with suppress(asyncio.CancelledError):
            await worker_task

    stop_request = Future()
    with ThreadPoolExecutor(1) as executor:
        worker = executor.submit(asyncio.run, run_until_stopped())
        try:
            yield
        finally:
            stop_request.set_result(None)
            worker.result()


@contextmanager
def run_worker_process(database_url, feed):
    """Run `quidflip run-worker` against feed and a local SMTP server."""
    with run_smtp_server() as inbox:
        environment = os.environ | {
            "DATABASE_URL": database_url,
            "SECRET_KEY": "test-secret-key",
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(inbox.port),
            "SMTP_SENDER": "hello@quidflip.example",
            "SMTP_SECURITY": "none",
            "LISTING_FEED_URL": feed.url,
            "SOLD_FEED_URL": feed.url,
            "FEED_TIMEOUT_SECONDS": "120",
        }
        with subprocess.Popen([COMMAND_PATH, "run-worker"], env=environment) as process:
            try:
                yield process
            finally:
                process.kill()
