from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from quidflip.accounts.models import User
from quidflip.auth.hashing import calculate_hmac
from quidflip.auth.sessions import find_session_user
from quidflip.dependencies import AppSettings, DatabaseSession, RequestTime
from quidflip.errors import InvalidSessionError
from quidflip.rate_limits.client_address import get_client_address
from quidflip.rate_limits.service import RateLimit, consume_limit

bearer_scheme = HTTPBearer(auto_error=False)


async def get_session_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise InvalidSessionError
    return credentials.credentials


SessionToken = Annotated[str, Depends(get_session_token)]


def get_current_user(token: SessionToken, session: DatabaseSession, now: RequestTime) -> User:
    user = find_session_user(session, token, now)
    if user is None:
        raise InvalidSessionError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


def limit_sign_in_requests(
    request: Request, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> None:
    max_count = settings.sign_in_requests_per_address_per_hour
    limit = RateLimit("sign_in_requests_per_address", max_count, timedelta(hours=1))
    address_hash = calculate_hmac(settings.secret_key, get_client_address(request))
    consume_limit(session, limit, address_hash, now)
    # A request that then fails still counts, and others from this address need not wait for it.
    session.commit()
