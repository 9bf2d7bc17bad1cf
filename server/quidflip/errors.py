"""The base of every error that the API reports to its callers."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import ClassVar


class QuidflipError(Exception):
    """An expected failure. The response holds the stable code and the message as its detail."""

    status_code: ClassVar[HTTPStatus]
    code: ClassVar[str]
    headers: Mapping[str, str] | None = None


class NotFoundError(QuidflipError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class InvalidSessionError(QuidflipError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_session"

    def __init__(self) -> None:
        super().__init__("the bearer token is missing, expired or revoked")
        self.headers = {"WWW-Authenticate": "Bearer"}


class InvalidRequestError(QuidflipError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class BodyTooLargeError(QuidflipError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "body_too_large"


class DatabaseUnavailableError(QuidflipError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"


class InternalError(QuidflipError):
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
