"""Decides which scopes are refreshed, and when."""

from datetime import datetime, timedelta

from sqlmodel import Session

from quidflip.jobs.queue import Queue, defer_refresh
from quidflip.refresh.models import RefreshScope, SourceName
from quidflip.refresh.pauses import is_source_paused
from quidflip.refresh.service import register_scopes
from quidflip.refresh.settings import RefreshSettings
from quidflip.refresh.usage import delete_unused_scopes, load_active_areas, load_search_scope_keys

SCHEDULING_INTERVAL_SECONDS = 5
# Without it, a run that comes a moment early would postpone the refresh to the next run.
SCHEDULING_TOLERANCE = timedelta(seconds=SCHEDULING_INTERVAL_SECONDS / 2)
RETRY_DELAYS_SECONDS = (10, 30, 60, 120, 300)


def schedule_refreshes(session: Session, settings: RefreshSettings, now: datetime) -> None:
    """Defer the due refreshes of subscribers' searches and of recently visited areas.

    Commits after each scope, because deck requests and running refreshes wait for its row lock.
    """
    search_keys, alert_keys = load_search_scope_keys(session, now)
    delete_unused_scopes(session, search_keys, now)
    scopes = [*register_scopes(session, search_keys, now), *load_active_areas(session, now)]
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
