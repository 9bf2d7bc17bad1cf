"""Logging that holds no code, token, email or location."""

import logging
import logging.config
import time
import traceback
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

access_logger = logging.getLogger("quidflip.access")


def list_causes(error: BaseException) -> list[BaseException]:
    """Return error and each exception that it wraps, once, innermost first."""
    errors: list[BaseException] = []
    pending_errors = [error]
    while pending_errors:
        current_error = pending_errors.pop()
        if current_error in errors:
            continue
        errors.insert(0, current_error)
        if cause := current_error.__cause__ or current_error.__context__:
            pending_errors.append(cause)
        if isinstance(current_error, BaseExceptionGroup):
            pending_errors += current_error.exceptions
    return errors


def format_traceback(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    error_type = f"{type(error).__module__}.{type(error).__qualname__}"
    return f"Traceback (most recent call last):\n{frames}{error_type}"


class RedactingFormatter(logging.Formatter):
    """Leaves out exception messages, which can quote a user's data."""

    def format(self, record: logging.LogRecord) -> str:
        if record.exc_info and (error := record.exc_info[1]):
            record.exc_text = "\n".join(map(format_traceback, list_causes(error)))
        return super().format(record)


LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s %(name)s: %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
    # At INFO, httpx logs each feed URL with its coordinates.
    "loggers": {"httpx": {"level": "WARNING"}},
}


def configure_logging() -> None:
    logging.config.dictConfig(LOG_CONFIG)


class AccessLogMiddleware:
    """Logs a request's route template, never its path, query string or client address."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def record_status_and_send(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        start_seconds = time.perf_counter()
        try:
            await self._app(scope, receive, record_status_and_send)
        finally:
            duration_ms = (time.perf_counter() - start_seconds) * 1000
            route = scope["route"].path if "route" in scope else "-"
            access_logger.info("%s %s %d %.1f ms", scope["method"], route, status_code, duration_ms)
