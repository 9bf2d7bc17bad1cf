"""SQL conditions on deck entries. Each argument is a bound parameter or another table's column."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, and_, exists, func
from sqlmodel import col

from quidflip.flips.models import Swipe
from quidflip.geography.distance import EARTH_RADIUS_MILES
from quidflip.marketplace.models import Listing
from quidflip.valuation.models import DeckEntry


def build_distance_miles(
    lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> ColumnElement[float]:
    """Return calculate_distance_miles from (lat, lng) to the deck entry, as SQL."""
    lat_term = func.power(func.sin(func.radians(col(DeckEntry.lat) - lat) * 0.5), 2)
    lng_term = func.power(func.sin(func.radians(col(DeckEntry.lng) - lng) * 0.5), 2)
    cosines = func.cos(func.radians(lat)) * func.cos(func.radians(DeckEntry.lat))
    half_angle = func.asin(func.sqrt(lat_term + cosines * lng_term), type_=Float)
    return half_angle * (2 * EARTH_RADIUS_MILES)


def build_visible_condition(
    user_id: SQLColumnExpression[UUID] | UUID, now: SQLColumnExpression[datetime] | datetime
) -> ColumnElement[bool]:
    """Return whether the entry is unexpired, and neither swiped by user_id nor a repost of one."""
    user_swipes = exists().where(col(Swipe.user_id) == user_id).correlate_except(Swipe)
    return and_(
        ~user_swipes.where(col(Swipe.repost_key) == DeckEntry.repost_key),
        # An edited title changes the repost key.
        ~user_swipes.where(col(Swipe.listing_id) == DeckEntry.listing_id),
        exists()
        .where(col(Listing.id) == DeckEntry.listing_id, col(Listing.expires_at) > now)
        .correlate_except(Listing),
    )
