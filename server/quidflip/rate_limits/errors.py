import math
from datetime import timedelta
from http import HTTPStatus

from quidflip.errors import QuidflipError


class RateLimitError(QuidflipError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, limit_name: str, retry_after: timedelta) -> None:
        retry_after_seconds = max(1, math.ceil(retry_after.total_seconds()))
        super().__init__(f"limit {limit_name} reached, retry after {retry_after_seconds} seconds")
        self.headers = {"Retry-After": str(retry_after_seconds)}
