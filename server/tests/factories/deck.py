from decimal import Decimal
from math import degrees
from typing import NamedTuple

from sqlmodel import delete

from quidflip.geography.distance import EARTH_RADIUS_MILES
from quidflip.marketplace.models import Sale
from quidflip.marketplace.service import mark_listings_removed, upsert_listings
from quidflip.searches.schemas import SearchRequest
from quidflip.searches.service import create_search
from quidflip.valuation.pruning import prune_expired_rows
from quidflip.valuation.service import get_current_valuation
from tests.factories.marketplace import (
    REFERENCE_LAT,
    build_listing_record,
    create_sales,
    update_listing,
)
from tests.factories.valuation import value_all_listings
from tests.fakes.clock import START_TIME


class CardIds(NamedTuple):
    listing_id: str
    valuation_id: str


def calculate_lat(miles_north):
    return REFERENCE_LAT + degrees(miles_north / EARTH_RADIUS_MILES)


def list_ids(cards):
    return [card.listing_id for card in cards]


def create_deck_cards(session, fields_per_listing, now=START_TIME):
    """Store and value reference cards (asking £100, median £200) with the given fields changed."""
    records = [build_listing_record(**{"posted_at": now} | fields) for fields in fields_per_listing]
    for title in {record.title for record in records}:
        create_sales(session, title, now=now)
    upsert_listings(session, records, now)
    value_all_listings(session, now)
    cards = [
        CardIds(record.id, str(get_current_valuation(session, record.id).id)) for record in records
    ]
    session.commit()
    return cards


def create_deck_card(session, now=START_TIME, **fields):
    return create_deck_cards(session, [fields], now)[0]


def create_ranked_cards(session, count, now=START_TIME):
    """Return up to 15 cards in descending order of score, profit and ROI."""
    return create_deck_cards(
        session, [{"asking_gbp": 80 + 5 * index} for index in range(count)], now
    )


def create_search_id(session, user_id, query, **fields):
    defaults = {"radius_miles": 25, "min_profit_gbp": Decimal(0), "sort": "score"}
    request = SearchRequest(query=query, alerts_enabled=False, **defaults | fields)
    search_id = create_search(session, user_id, request, START_TIME).id
    session.commit()
    return str(search_id)


def change_asking_price(session, card, asking_gbp):
    update_listing(session, card.listing_id, asking_gbp=asking_gbp)
    value_all_listings(session)


def remove_listing(session, card):
    mark_listings_removed(session, [card.listing_id], START_TIME)
    session.commit()


def delete_sales(session):
    session.exec(delete(Sale))
    session.commit()


def prune_database(session, now):
    prune_expired_rows(session, now)
    session.commit()
