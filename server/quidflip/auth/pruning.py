from datetime import datetime

from sqlmodel import Session, col, delete

from quidflip.auth.models import AuthSession, SignInCode
from quidflip.rate_limits.service import prune_rate_limit_events


def prune_auth_records(session: Session, now: datetime) -> None:
    """Delete expired codes, sessions and rate limit events."""
    session.exec(delete(SignInCode).where(col(SignInCode.expires_at) <= now))
    session.exec(delete(AuthSession).where(col(AuthSession.expires_at) <= now))
    prune_rate_limit_events(session, now)
