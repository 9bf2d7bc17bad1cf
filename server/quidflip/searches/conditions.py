"""The SQL join between saved searches and the deck entries that running them would show."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_
from sqlmodel import col

from quidflip.deck.conditions import build_distance_miles, build_visible_condition
from quidflip.searches.models import SavedSearch
from quidflip.valuation.models import DeckEntry

# DeckEntry.updated_at is set before its transaction commits, so a reader of recent changes looks
# back this much further than its previous read.
MAX_COMMIT_DELAY = timedelta(minutes=1)


def build_match_condition(
    user_id: SQLColumnExpression[UUID],
    lat: SQLColumnExpression[float],
    lng: SQLColumnExpression[float],
    now: SQLColumnExpression[datetime] | datetime,
) -> ColumnElement[bool]:
    """Return whether the deck entry is a card of the search, whose user is at (lat, lng)."""
    radius_miles, min_profit_gbp = col(SavedSearch.radius_miles), col(SavedSearch.min_profit_gbp)
    return and_(
        col(DeckEntry.title_tokens).contains(col(SavedSearch.query_tokens)),
        radius_miles.is_(None) | (build_distance_miles(lat, lng) <= radius_miles),
        (min_profit_gbp == 0) | (col(DeckEntry.profit_gbp) >= min_profit_gbp),
        build_visible_condition(user_id, now),
    )
