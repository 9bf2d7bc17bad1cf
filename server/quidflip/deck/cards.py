"""Builds the card that one viewer sees."""

from datetime import datetime

from quidflip.clock import get_london_date
from quidflip.deck.schemas import Card, ListingResponse
from quidflip.geography.distance import Position, calculate_distance_miles
from quidflip.valuation.models import ValuationBase
from quidflip.valuation.responses import build_valuation_response, withhold_locked_figures
from quidflip.valuation.schemas import Evidence


def build_card(
    listing: ListingResponse,
    valuation: ValuationBase,
    position: Position,
    now: datetime,
    *,
    is_locked: bool,
    is_viewed: bool = False,
    rank: int | None = None,
    evidence: Evidence | None = None,
) -> Card:
    distance_miles = calculate_listing_distance_miles(position, listing)
    response = build_valuation_response(valuation, distance_miles, get_london_date(now), evidence)
    return Card(
        listing_id=listing.id,
        listing=listing,
        valuation=withhold_locked_figures(response) if is_locked else response,
        distance_miles=distance_miles,
        rank=rank,
        locked=is_locked,
        viewed=is_viewed,
    )


def calculate_listing_distance_miles(position: Position, listing: ListingResponse) -> float:
    return calculate_distance_miles(position, Position(listing.lat, listing.lng))
