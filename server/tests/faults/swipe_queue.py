"""A client that sends its operations as the app does: in order, each until it is answered."""

import time
from functools import partial
from threading import Event

import httpx

from tests.support.responses import get_error
from tests.support.user_client import build_swipe

RETRY_DELAY_SECONDS = 0.05
RETRY_TIMEOUT_SECONDS = 90
UNDO_INTERVAL = 5
OPERATIONS_BEFORE_FAULT = 4
NO_RESPONSE = "no response"


class SwipeQueue:
    """Saves two cards in three and undoes every fifth swipe."""

    def __init__(self, user, cards):
        self.user = user
        self.expected_swipes = []
        self.failures = set()
        self.has_started = Event()
        self._operations = []
        for number, card in enumerate(cards, 1):
            swipe = build_swipe(card, "right" if number % 3 else "left")
            self._operations.append(partial(user.send_swipe, swipe))
            if number % UNDO_INTERVAL:
                self.expected_swipes.append(swipe)
            else:
                self._operations.append(partial(user.undo_swipe, swipe["id"]))

    def send_operations(self, dropped_response_count=0):
        """Send every operation, ignoring its first dropped_response_count successful responses."""
        for number, operation in enumerate(self._operations, 1):
            for _ in range(dropped_response_count + 1):
                self._send_until_answered(operation)
            if number == OPERATIONS_BEFORE_FAULT:
                self.has_started.set()

    def _send_until_answered(self, operation):
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                operation().raise_for_status()
                return
            except httpx.HTTPStatusError as error:
                self.failures.add(get_error(error.response))
            except httpx.TransportError:
                self.failures.add(NO_RESPONSE)
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"no success in {RETRY_TIMEOUT_SECONDS} seconds: {self.failures}")
