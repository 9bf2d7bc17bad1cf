"""Decides which scopes are refreshed, and when."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, delete, select

from quidflip.accounts.models import User
from quidflip.bulk import is_any_of
from quidflip.entitlements.models import Entitlement
from quidflip.entitlements.service import build_subscriber_condition
from quidflip.jobs.queue import Queue, defer_refresh
from quidflip.marketplace.service import LISTING_LIFETIME
from quidflip.refresh.models import RefreshScope, SourceName
from quidflip.refresh.pauses import is_source_paused
from quidflip.refresh.scopes import ScopeKey, build_scope_keys
from quidflip.refresh.service import FIRST_REFRESH_TIMEOUT, register_scopes
from quidflip.refresh.settings import RefreshSettings
from quidflip.searches.models import SavedSearch

SCHEDULING_INTERVAL_SECONDS = 5
# Without it, a run that comes a moment early would postpone the refresh to the next run.
SCHEDULING_TOLERANCE = timedelta(seconds=SCHEDULING_INTERVAL_SECONDS / 2)
AREA_ACTIVE_DURATION = timedelta(days=7)
RETRY_DELAYS_SECONDS = (10, 30, 60, 120, 300)


def schedule_refreshes(session: Session, settings: RefreshSettings, now: datetime) -> None:
    """Defer the due refreshes of subscribers' searches and of recently visited areas.

    Commits after each scope, because deck requests and running refreshes wait for its row lock.
    """
    search_keys, alert_keys = _load_search_scope_keys(session, now)
    _delete_unused_scopes(session, search_keys, now)
    scopes = [*register_scopes(session, search_keys, now), *_load_active_areas(session, now)]
    session.commit()
    if is_source_paused(session, SourceName.LISTINGS, now):
        return

    alert_scope_ids = {key.id for key in alert_keys}
    for scope in sorted(scopes, key=lambda scope: scope.id):
        has_alerts = scope.id in alert_scope_ids
        due_at = scope.scheduled_at + _get_interval(scope, has_alerts, settings)
        if now < due_at - SCHEDULING_TOLERANCE:
            continue
        scope.scheduled_at = now
        if has_alerts:
            is_poll = (
                scope.succeeded_at is not None
                and now - scope.succeeded_at < settings.refresh_interval
            )
            defer_refresh(session, scope.id, Queue.URGENT_REFRESH, is_poll=is_poll)
        else:
            defer_refresh(session, scope.id, Queue.ROUTINE_REFRESH)
        session.commit()


def _get_interval(scope: RefreshScope, has_alerts: bool, settings: RefreshSettings) -> timedelta:
    if scope.failure_count:
        delay_index = min(scope.failure_count, len(RETRY_DELAYS_SECONDS)) - 1
        return timedelta(seconds=RETRY_DELAYS_SECONDS[delay_index])
    return settings.alert_poll_interval if has_alerts else settings.refresh_interval


def _load_search_scope_keys(session: Session, now: datetime) -> tuple[set[ScopeKey], set[ScopeKey]]:
    """Return the scopes of every subscriber's searches, and those among them that have alerts."""
    rows = session.exec(
        select(SavedSearch, User.home_lat, User.home_lng)
        .join(User, col(User.id) == SavedSearch.user_id)
        .join(Entitlement)
        .where(build_subscriber_condition(now))
    )
    search_keys: set[ScopeKey] = set()
    alert_keys: set[ScopeKey] = set()
    for search, lat, lng in rows:
        if lat is None or lng is None:
            continue
        keys = build_scope_keys(lat, lng, search.radius_miles, search.query)
        search_keys |= keys
        if search.alerts_enabled_at is not None:
            alert_keys |= keys
    return search_keys, alert_keys


def _load_active_areas(session: Session, now: datetime) -> list[RefreshScope]:
    areas = select(RefreshScope).where(
        col(RefreshScope.query).is_(None), RefreshScope.requested_at > now - AREA_ACTIVE_DURATION
    )
    return list(session.exec(areas))


def _delete_unused_scopes(session: Session, search_keys: set[ScopeKey], now: datetime) -> None:
    query, requested_at = col(RefreshScope.query), col(RefreshScope.requested_at)
    # An inactive area keeps its last result while those listings live, to expire them on return.
    is_unused_area = query.is_(None) & (
        requested_at < now - AREA_ACTIVE_DURATION - LISTING_LIFETIME
    )
    # The age condition spares the scope of a search created after search_keys was read.
    is_unused_search = (
        query.is_not(None)
        & ~is_any_of(RefreshScope.id, [key.id for key in search_keys])
        & (requested_at < now - FIRST_REFRESH_TIMEOUT)
    )
    session.exec(delete(RefreshScope).where(is_unused_area | is_unused_search))
