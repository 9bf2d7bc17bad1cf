"""Reads a page of cards in one statement."""

from datetime import datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import bindparam, case, exists, select, tuple_
from sqlmodel import Session

from quidflip.deck.conditions import build_distance_miles, build_visible_condition
from quidflip.deck.cursor import DeckCursor
from quidflip.deck.filters import CardSubset, DeckFilters, DeckSort
from quidflip.deck.schemas import ListingResponse
from quidflip.flips.models import CardView, Unlock
from quidflip.marketplace.models import Listing
from quidflip.matching.tokens import tokenize_query
from quidflip.valuation.issues import FAR_AWAY_MILES
from quidflip.valuation.models import DeckEntry, Valuation, ValuationBase


class DeckRow(NamedTuple):
    entry_id: int
    sort_value: Decimal
    listing: ListingResponse
    valuation: ValuationBase
    is_viewed: bool
    is_unlocked: bool


def list_deck_rows(
    session: Session,
    filters: DeckFilters,
    now: datetime,
    limit: int | None,
    cursor: DeckCursor | None = None,
) -> list[DeckRow]:
    distance = build_distance_miles(
        bindparam("lat", filters.position.lat), bindparam("lng", filters.position.lng)
    )
    sort_value = {
        DeckSort.SCORE: case(
            (distance > FAR_AWAY_MILES, DeckEntry.far_away_score), else_=DeckEntry.flip_score
        ),
        DeckSort.PROFIT: DeckEntry.profit_gbp,
        DeckSort.ROI: DeckEntry.roi_pct,
    }[filters.sort]
    is_viewed = exists().where(
        CardView.user_id == filters.user_id, CardView.listing_id == DeckEntry.listing_id
    )
    is_unlocked = exists().where(
        Unlock.user_id == filters.user_id, Unlock.listing_id == DeckEntry.listing_id
    )
    statement = (
        select(DeckEntry.id, sort_value, Listing, Valuation, is_viewed, is_unlocked)
        .join(Listing, Listing.id == DeckEntry.listing_id)
        .join(Valuation, Valuation.id == DeckEntry.valuation_id)
        .where(build_visible_condition(filters.user_id, now))
        .order_by(sort_value.desc(), DeckEntry.id.desc())
        .limit(limit)
    )
    if filters.radius_miles:
        statement = statement.where(distance <= filters.radius_miles)
    if filters.min_profit_gbp:
        statement = statement.where(DeckEntry.profit_gbp >= filters.min_profit_gbp)
    if filters.query:
        statement = statement.where(DeckEntry.title_tokens.contains(tokenize_query(filters.query)))
    if cursor:
        statement = statement.where(
            tuple_(sort_value, DeckEntry.id) < tuple_(cursor.sort_value, cursor.entry_id)
        )
    if filters.subset is not CardSubset.ALL:
        statement = statement.where(
            is_viewed if filters.subset is CardSubset.VIEWED else ~is_viewed
        )
    return [
        DeckRow(row[0], row[1], ListingResponse.model_validate(row[2]), *row[3:])
        for row in session.exec(statement)
    ]
