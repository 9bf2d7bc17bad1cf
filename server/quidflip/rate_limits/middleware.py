"""Refuses oversized and too frequent requests before they reach the database."""

import time
from datetime import timedelta

from fastapi import Request
from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter
from starlette.types import ASGIApp, Receive, Scope, Send

from quidflip.error_handlers import build_error_response
from quidflip.errors import BodyTooLargeError, QuidflipError
from quidflip.rate_limits.client_address import get_client_address
from quidflip.rate_limits.errors import RateLimitError
from quidflip.settings import Settings


class RequestLimitMiddleware:
    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._max_body_bytes = settings.max_body_bytes
        self._request_limit = RateLimitItemPerMinute(settings.requests_per_address_per_minute)
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            request = Request(scope)
            try:
                await self._enforce_request_rate(request)
                self._enforce_content_length(request)
            except QuidflipError as error:
                await build_error_response(error)(scope, receive, send)
                return
        await self._app(scope, receive, send)

    async def _enforce_request_rate(self, request: Request) -> None:
        address = get_client_address(request)
        if not await self._limiter.hit(self._request_limit, address):
            window = await self._limiter.get_window_stats(self._request_limit, address)
            retry_after = timedelta(seconds=window.reset_time - time.time())
            raise RateLimitError("requests_per_address", retry_after)

    def _enforce_content_length(self, request: Request) -> None:
        # RequestBodyLimitMiddleware counts chunked bodies, but refuses this case in plain text.
        content_length = int(request.headers.get("Content-Length", 0))
        if content_length > self._max_body_bytes:
            raise BodyTooLargeError(
                f"body must be at most {self._max_body_bytes} bytes, got {content_length}"
            )
