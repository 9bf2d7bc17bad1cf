"""Records which areas and searches users look at, and starts the first refresh of a new one."""

from collections.abc import Collection, Sequence
from dataclasses import asdict
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, select

from quidflip.adapters import Adapters
from quidflip.bulk import is_any_of
from quidflip.jobs.queue import Queue, defer_refresh
from quidflip.refresh.models import RefreshScope
from quidflip.refresh.scopes import ScopeKey, build_scope_keys

# The wait ends after this long even when no worker runs.
FIRST_REFRESH_TIMEOUT = timedelta(seconds=30)
FIRST_REFRESH_PRIORITY = 1
# A visit to a scope that has had no refresh for this long counts as a first visit.
MAX_IDLE_DURATION = timedelta(hours=24)

# requested_at is written at most this often, so most deck requests only read.
REQUEST_TIME_RESOLUTION = timedelta(hours=1)


def request_refresh(
    session: Session,
    adapters: Adapters,
    lat: float,
    lng: float,
    radius_miles: int | None,
    query: str | None,
    now: datetime,
) -> bool:
    """Keep the area or search refreshed, and return whether its first refresh is under way."""
    if adapters.listing_source is None:
        return False
    scopes = register_scopes(session, build_scope_keys(lat, lng, radius_miles, query), now)
    return any(
        _needs_first_refresh(scope, now) and now - scope.requested_at < FIRST_REFRESH_TIMEOUT
        for scope in scopes
    )


def register_scopes(
    session: Session, keys: Collection[ScopeKey], now: datetime
) -> Sequence[RefreshScope]:
    """Mark each scope as requested at now, creating it and deferring its first refresh if new."""
    keys_by_id = {key.id: key for key in keys}
    scopes = list(
        session.exec(
            select(RefreshScope).where(
                is_any_of(RefreshScope.id, keys_by_id),
                RefreshScope.requested_at > now - REQUEST_TIME_RESOLUTION,
            )
        )
    )
    # Sorting gives every transaction the same lock order.
    for scope_id in sorted(keys_by_id.keys() - {scope.id for scope in scopes}):
        scope = _upsert_scope(session, keys_by_id[scope_id], now)
        if _needs_first_refresh(scope, now):
            scope.scheduled_at = now
            defer_refresh(session, scope_id, Queue.URGENT_REFRESH, priority=FIRST_REFRESH_PRIORITY)
        scopes.append(scope)
    return scopes


def _needs_first_refresh(scope: RefreshScope, now: datetime) -> bool:
    return scope.attempted_at is None or now - scope.attempted_at > MAX_IDLE_DURATION


def _upsert_scope(session: Session, key: ScopeKey, now: datetime) -> RefreshScope:
    statement = (
        insert(RefreshScope)
        .values(id=key.id, **asdict(key), requested_at=now, scheduled_at=now)
        .on_conflict_do_update(index_elements=["id"], set_={"requested_at": now})
        .returning(RefreshScope)
    )
    return session.scalars(statement, execution_options={"populate_existing": True}).one()
