from http import HTTPStatus

from quidflip.errors import QuidflipError
from quidflip.rate_limits.errors import RateLimitError


class InvalidCodeError(QuidflipError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "invalid_code"


class CodeExpiredError(QuidflipError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "code_expired"


class TooManyAttemptsError(QuidflipError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "too_many_attempts"


class ResendCooldownError(RateLimitError):
    code = "resend_cooldown"


class TooManyCodesError(RateLimitError):
    code = "too_many_codes"


class TooManyFailuresError(RateLimitError):
    code = "too_many_failures"
