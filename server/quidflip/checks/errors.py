from http import HTTPStatus

from quidflip.errors import QuidflipError


class NoValuationError(QuidflipError):
    status_code = HTTPStatus.CONFLICT
    code = "no_valuation"


class SoldPricesUnavailableError(QuidflipError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "sold_prices_unavailable"
