from http import HTTPStatus

from quidflip.errors import QuidflipError


class SubscriptionRequiredError(QuidflipError):
    status_code = HTTPStatus.FORBIDDEN
    code = "subscription_required"


class DailyLimitReachedError(QuidflipError):
    status_code = HTTPStatus.FORBIDDEN
    code = "daily_limit_reached"


class PurchasesUnavailableError(QuidflipError):
    status_code = HTTPStatus.FORBIDDEN
    code = "purchases_unavailable"


class TransactionConflictError(QuidflipError):
    status_code = HTTPStatus.CONFLICT
    code = "transaction_conflict"
