"""Finds the scopes that users still need, and deletes the others. Callers commit."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, delete, select

from quidflip.accounts.models import User
from quidflip.bulk import is_any_of
from quidflip.entitlements.models import Entitlement
from quidflip.entitlements.service import build_subscriber_condition
from quidflip.jobs.queue import delete_refresh_jobs
from quidflip.marketplace.service import LISTING_LIFETIME
from quidflip.refresh.models import RefreshScope
from quidflip.refresh.scopes import ScopeKey, build_scope_keys
from quidflip.refresh.service import FIRST_REFRESH_TIMEOUT
from quidflip.searches.models import SavedSearch

AREA_ACTIVE_DURATION = timedelta(days=7)


def load_search_scope_keys(session: Session, now: datetime) -> tuple[set[ScopeKey], set[ScopeKey]]:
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


def load_active_areas(session: Session, now: datetime) -> list[RefreshScope]:
    areas = select(RefreshScope).where(
        col(RefreshScope.query).is_(None), RefreshScope.requested_at > now - AREA_ACTIVE_DURATION
    )
    return list(session.exec(areas))


def delete_unused_scopes(session: Session, search_keys: set[ScopeKey], now: datetime) -> None:
    requested_at = col(RefreshScope.requested_at)
    # An inactive area keeps its last result while those listings live, to expire them on return.
    is_unused_area = col(RefreshScope.query).is_(None) & (
        requested_at < now - AREA_ACTIVE_DURATION - LISTING_LIFETIME
    )
    # The age condition spares the scope of a search created after search_keys was read.
    is_unused_search = _has_other_query(search_keys) & (requested_at < now - FIRST_REFRESH_TIMEOUT)
    _delete_scopes(session, is_unused_area | is_unused_search)


def delete_unused_search_scopes(session: Session, now: datetime) -> None:
    """Delete, whatever its age, each scope whose query belongs to no subscriber's search."""
    search_keys, _ = load_search_scope_keys(session, now)
    _delete_scopes(session, _has_other_query(search_keys))


def _has_other_query(search_keys: set[ScopeKey]) -> ColumnElement[bool]:
    search_scope_ids = [key.id for key in search_keys]
    return col(RefreshScope.query).is_not(None) & ~is_any_of(RefreshScope.id, search_scope_ids)


def _delete_scopes(session: Session, condition: ColumnElement[bool]) -> None:
    """Lock in ID order, as register_scopes does, so that the two never deadlock."""
    scope_id = col(RefreshScope.id)
    locked_ids = select(scope_id).where(condition).order_by(scope_id).with_for_update()
    statement = delete(RefreshScope).where(scope_id.in_(locked_ids)).returning(scope_id)
    delete_refresh_jobs(session, session.scalars(statement))
