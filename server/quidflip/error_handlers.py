"""Gives every failure the same response body: a stable code and a technical detail."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from quidflip.errors import (
    BodyTooLargeError,
    DatabaseUnavailableError,
    InternalError,
    InvalidRequestError,
    NotFoundError,
    QuidflipError,
)

MAX_REPORTED_FIELD_COUNT = 5
CODES_BY_HTTP_STATUS: dict[int, str] = {
    HTTPStatus.NOT_FOUND: NotFoundError.code,
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: BodyTooLargeError.code,
}

logger = logging.getLogger(__name__)


def build_error_response(error: QuidflipError) -> JSONResponse:
    body = {"code": error.code, "detail": str(error)}
    return JSONResponse(body, error.status_code, error.headers)


def describe_validation_error(error: RequestValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
        for field_error in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(QuidflipError)
    async def handle_expected_error(_request: Request, error: QuidflipError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(InvalidRequestError(describe_validation_error(error)))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_HTTP_STATUS.get(error.status_code, InvalidRequestError.code)
        body = {"code": code, "detail": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    # psycopg raises OperationalError for lost connections, cancelled statements and deadlocks.
    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database unavailable: %s", type(error.__cause__ or error).__name__)
        return build_error_response(DatabaseUnavailableError("the database did not answer, retry"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(InternalError("the server failed to handle the request"))
