import asyncio
import time
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager, suppress

from quidflip.worker import run_worker_async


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
