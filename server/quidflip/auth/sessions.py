"""Creates, looks up and revokes session tokens."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import joinedload
from sqlmodel import Session, col, delete, select

from quidflip.accounts.models import User
from quidflip.auth.hashing import hash_token
from quidflip.auth.models import AuthSession

SESSION_LIFETIME = timedelta(days=90)

# Every request runs this query, so it is built once.
_SESSION_USER_QUERY = (
    select(User)
    .join(AuthSession)
    .where(
        AuthSession.token_hash == bindparam("token_hash"),
        col(AuthSession.expires_at) > bindparam("now"),
    )
    .options(joinedload("*"))
)


def create_session_token(session: Session, user_id: UUID, now: datetime) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = now + SESSION_LIFETIME
    session.add(AuthSession(token_hash=hash_token(token), user_id=user_id, expires_at=expires_at))
    return token


def find_session_user(session: Session, token: str, now: datetime) -> User | None:
    """Return the user of a live token, with the entitlement loaded."""
    parameters = {"token_hash": hash_token(token), "now": now}
    return session.exec(_SESSION_USER_QUERY, params=parameters).one_or_none()


def revoke_session_token(session: Session, token: str) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.token_hash) == hash_token(token)))
