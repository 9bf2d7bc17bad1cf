import asyncio
import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from quidflip.database import POOL_SIZE
from quidflip.dependencies import MAX_CONCURRENT_EXTERNAL_CALLS
from tests.support.sign_in import request_code

TIMEOUT_SECONDS = 30


class BlockedMailer:
    def __init__(self):
        self.started_sends = threading.Semaphore(0)
        self.is_released = threading.Event()

    async def send_message(self, _message):
        self.started_sends.release()
        assert await asyncio.to_thread(self.is_released.wait, TIMEOUT_SECONDS)


@pytest.fixture
def mailer():
    return BlockedMailer()


def test_api_answers_while_more_sign_ins_than_connections_wait_for_smtp(client, mailer):
    emails = [f"user{index}@example.com" for index in range(2 * POOL_SIZE)]

    with ThreadPoolExecutor(len(emails)) as executor:
        futures = [executor.submit(request_code, client, email) for email in emails]
        for _ in range(MAX_CONCURRENT_EXTERNAL_CALLS):
            assert mailer.started_sends.acquire(timeout=TIMEOUT_SECONDS)
        health_statuses = {client.get("/health").status_code for _ in emails}
        mailer.is_released.set()

    assert health_statuses == {200}
    assert {future.result().status_code for future in futures} == {204}
