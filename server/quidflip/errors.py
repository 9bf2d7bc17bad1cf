"""The base of every error that the API reports to its callers."""

from http import HTTPStatus
from typing import ClassVar


class QuidflipError(Exception):
    """An expected failure. The response holds the stable code and the message as its detail."""

    status_code: ClassVar[HTTPStatus]
    code: ClassVar[str]


class NotFoundError(QuidflipError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"
