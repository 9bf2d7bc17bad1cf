from http import HTTPStatus

from quidflip.errors import QuidflipError


class LocationError(QuidflipError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class OutsideUkError(LocationError):
    code = "outside_uk"


class InvalidPostcodeError(LocationError):
    code = "invalid_postcode"


class UnknownPostcodeError(LocationError):
    code = "unknown_postcode"
