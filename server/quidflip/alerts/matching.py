"""Finds the cards to alert each user to, and stores them until they are sent. Callers commit."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Float, and_, func, type_coerce
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from quidflip.accounts.models import User
from quidflip.alerts.models import Alert, AlertCheckpoint
from quidflip.clock import LONDON
from quidflip.entitlements.models import Entitlement
from quidflip.entitlements.service import build_subscriber_condition
from quidflip.marketplace.models import Listing
from quidflip.searches.conditions import MAX_COMMIT_DELAY, build_match_condition
from quidflip.searches.models import SavedSearch
from quidflip.valuation.models import DeckEntry, Valuation

MAX_LISTING_AGE = timedelta(days=3)


class AlertMatch(NamedTuple):
    query: str
    listing: Listing
    valuation: Valuation


def queue_alerts(session: Session, now: datetime) -> None:
    """Store an alert for each card that changed since the last call and has had none."""
    matches = select(SavedSearch.user_id, DeckEntry.listing_id, DeckEntry.repost_key).where(
        _build_alert_condition(now)
    )
    if checkpoint := session.exec(select(AlertCheckpoint)).one_or_none():
        matches = matches.where(DeckEntry.updated_at > checkpoint.checked_at - MAX_COMMIT_DELAY)
    statement = insert(Alert).from_select(["user_id", "listing_id", "repost_key"], matches)
    session.exec(statement.on_conflict_do_nothing())
    session.merge(AlertCheckpoint(checked_at=now))


def list_pending_matches(session: Session, user_id: UUID, now: datetime) -> list[AlertMatch]:
    """Return user_id's unsent alerts that still apply, once per search, highest profit first."""
    rows = session.exec(
        select(SavedSearch.query, Listing, Valuation)
        .where(
            _build_alert_condition(now),
            SavedSearch.user_id == user_id,
            Alert.user_id == user_id,
            Alert.listing_id == DeckEntry.listing_id,
            col(Alert.sent_at).is_(None),
            Valuation.id == DeckEntry.valuation_id,
        )
        .order_by(col(DeckEntry.profit_gbp).desc(), Listing.id, SavedSearch.query)
    )
    return [AlertMatch(*row) for row in rows]


def _build_alert_condition(now: datetime) -> ColumnElement[bool]:
    """Join subscribers' searches to their profitable cards that are newer than their alerts."""
    lat, lng = type_coerce(User.home_lat, Float), type_coerce(User.home_lng, Float)
    enabled_at, entered_at = col(SavedSearch.alerts_enabled_at), col(DeckEntry.entered_at)
    return and_(
        col(User.id) == SavedSearch.user_id,
        col(Entitlement.user_id) == SavedSearch.user_id,
        col(Listing.id) == DeckEntry.listing_id,
        build_subscriber_condition(now),
        lat.is_not(None),
        build_match_condition(col(SavedSearch.user_id), lat, lng, now),
        col(DeckEntry.profit_gbp) > 0,
        entered_at > enabled_at,
        # The first refresh of a search, or of the area that a user moves to, adds old listings to
        # the deck. posted_at is compared by day because a source may give a date with no time.
        col(Listing.posted_at) >= func.date_trunc("day", enabled_at, LONDON.key),
        col(Listing.posted_at) >= entered_at - MAX_LISTING_AGE,
    )
