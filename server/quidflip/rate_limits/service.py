"""Sliding-window limits, stored in PostgreSQL so that they hold across server processes."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, select

from quidflip.database import acquire_advisory_lock
from quidflip.entitlements.service import lock_entitlement
from quidflip.rate_limits.errors import RateLimitError
from quidflip.rate_limits.models import RateLimitEvent


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    error_type: type[RateLimitError] = RateLimitError


def consume_limit(session: Session, limit: RateLimit, subject: str, now: datetime) -> None:
    enforce_limit(session, limit, subject, now)
    record_event(session, limit, subject, now)


def consume_user_limit(session: Session, limit: RateLimit, user_id: UUID, now: datetime) -> None:
    """Count a call to an external system, and commit so that no lock is held during that call."""
    lock_entitlement(session, user_id)
    consume_limit(session, limit, str(user_id), now)
    session.commit()


def enforce_limit(session: Session, limit: RateLimit, subject: str, now: datetime) -> None:
    """Raise if subject has reached limit. Other calls for subject wait until the commit."""
    acquire_advisory_lock(session, subject)
    available_at = session.exec(
        select(RateLimitEvent.expires_at)
        .where(
            RateLimitEvent.subject == subject,
            RateLimitEvent.limit_name == limit.name,
            RateLimitEvent.expires_at > now,
        )
        .order_by(col(RateLimitEvent.expires_at).desc())
        .offset(limit.max_count - 1)
        .limit(1)
    ).first()
    if available_at is not None:
        raise limit.error_type(limit.name, available_at - now)


def record_event(session: Session, limit: RateLimit, subject: str, now: datetime) -> None:
    expires_at = now + limit.window
    session.add(RateLimitEvent(subject=subject, limit_name=limit.name, expires_at=expires_at))


def prune_rate_limit_events(session: Session, now: datetime) -> None:
    session.exec(delete(RateLimitEvent).where(col(RateLimitEvent.expires_at) <= now))
