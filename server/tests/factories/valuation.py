from typing import NamedTuple

from sqlmodel import select

from quidflip.marketplace.models import Listing
from quidflip.valuation.models import DeckEntry, Valuation
from quidflip.valuation.service import get_current_valuation, value_pending_listings
from tests.factories.marketplace import REFERENCE_TITLE, create_listing, create_sales
from tests.fakes.clock import START_TIME


class StoredCard(NamedTuple):
    listing: Listing
    valuation: Valuation


def list_deck_listing_ids(session):
    return list(session.exec(select(DeckEntry.listing_id)))


def value_all_listings(session, now=START_TIME):
    while value_pending_listings(session, now):
        session.commit()
    session.commit()


def create_card(
    session,
    title=REFERENCE_TITLE,
    sold_median_gbp=200,
    sale_count=20,
    now=START_TIME,
    **listing_fields,
):
    """Store a listing, its sales and its real valuation.

    The defaults give the reference card at SW1A 1AA: profit £69.10 and score 67. Cards with the
    same title share their sales, so vary asking_gbp to vary the profit.
    """
    create_sales(session, title, [sold_median_gbp] * sale_count, now)
    listing = create_listing(session, now, title=title, **listing_fields)
    value_all_listings(session, now)
    valuation = get_current_valuation(session, listing.id)
    assert valuation is not None, f"{title!r} made no card: {listing.no_card_reason}"
    return StoredCard(listing, valuation)
