"""A deck's filters as SQL conditions, built once, and the values of their bound parameters."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy import ColumnElement, Float, and_, bindparam, exists
from sqlalchemy.dialects.postgresql import BIT
from sqlmodel import col

from quidflip.deck.conditions import build_distance_miles
from quidflip.deck.filters import DeckFilters
from quidflip.deck.signature import SIGNATURE_BIT_COUNT, calculate_token_signature
from quidflip.flips.models import CardView, Swipe, Unlock
from quidflip.geography.distance import BoundingBox, calculate_bounding_box
from quidflip.matching.tokens import tokenize_query
from quidflip.valuation.issues import FAR_AWAY_MILES
from quidflip.valuation.models import DeckEntry

Parameters = dict[str, object]

_UNLIMITED_BOX = BoundingBox(-90.0, 90.0, -180.0, 180.0)
_UNLIMITED_LOSS_GBP = Decimal("-9999999999")


def _build_user_row_condition(model: type[CardView | Unlock]) -> ColumnElement[bool]:
    return exists().where(
        col(model.user_id) == bindparam("user_id"), col(model.listing_id) == DeckEntry.listing_id
    )


_query_signature = bindparam("query_signature", type_=BIT(SIGNATURE_BIT_COUNT))
_distance_miles = build_distance_miles(bindparam("lat", type_=Float), bindparam("lng", type_=Float))

IS_IN_RADIUS = _distance_miles <= bindparam("radius_miles")
IS_FAR_AWAY = _distance_miles > FAR_AWAY_MILES
IS_IN_BOUNDING_BOX = and_(
    col(DeckEntry.lat).between(bindparam("min_lat"), bindparam("max_lat")),
    col(DeckEntry.lng).between(bindparam("min_lng"), bindparam("max_lng")),
)
HAS_MIN_PROFIT = col(DeckEntry.profit_gbp) >= bindparam("min_profit_gbp")
HAS_QUERY_TOKENS = col(DeckEntry.title_tokens).contains(bindparam("query_tokens"))
HAS_QUERY_SIGNATURE = (
    col(DeckEntry.token_signature).bitwise_and(_query_signature) == _query_signature
)
IS_ENTRY_SWIPED = exists().where(
    col(Swipe.user_id) == bindparam("user_id"), col(Swipe.deck_entry_id) == DeckEntry.id
)
IS_VIEWED = _build_user_row_condition(CardView)
IS_UNLOCKED = _build_user_row_condition(Unlock)


def build_parameters(filters: DeckFilters, now: datetime) -> Parameters:
    """An absent filter gets a value that every entry meets, except for radius_miles."""
    position, radius_miles = filters.position, filters.radius_miles
    box = calculate_bounding_box(position, radius_miles) if radius_miles else _UNLIMITED_BOX
    query_tokens = tokenize_query(filters.query) if filters.query else []
    return {
        **position._asdict(),
        **box._asdict(),
        "radius_miles": radius_miles,
        "min_profit_gbp": filters.min_profit_gbp or _UNLIMITED_LOSS_GBP,
        "query_tokens": query_tokens,
        "query_signature": calculate_token_signature(query_tokens),
        "user_id": filters.user_id,
        "now": now,
    }
