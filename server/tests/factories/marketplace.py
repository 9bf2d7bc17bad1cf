from datetime import timedelta
from itertools import count

from quidflip.clock import get_london_date
from quidflip.marketplace.models import Listing
from quidflip.marketplace.records import ListingRecord, SaleRecord
from quidflip.marketplace.service import upsert_listings, upsert_sales
from tests.fakes.clock import START_TIME

REFERENCE_TITLE = "iPhone 12 128GB"
# SW1A 1AA.
REFERENCE_LAT = 51.50101
REFERENCE_LNG = -0.14159

_listing_numbers = count(1)


def build_listing_record(**fields):
    """Build the reference card's listing, with its own ID and seller."""
    number = next(_listing_numbers)
    defaults = {
        "id": f"listing-{number}",
        "source_url": f"https://classifieds.example/ads/{number}",
        "title": REFERENCE_TITLE,
        "photo_url": f"https://classifieds.example/photos/{number}.jpg",
        "asking_gbp": 100,
        "lat": REFERENCE_LAT,
        "lng": REFERENCE_LNG,
        "posted_at": START_TIME,
        "seller_display": f"Seller {number}",
    }
    return ListingRecord(**defaults | fields)


def build_sale_records(title=REFERENCE_TITLE, prices_gbp=(200,) * 20, now=START_TIME):
    """Build one sale a day, going back from yesterday. The IDs depend only on title."""
    return [
        SaleRecord(
            id=f"{title}-{index}",
            title=title,
            price_gbp=price_gbp,
            sold_at=get_london_date(now) - timedelta(days=1 + index % 89),
        )
        for index, price_gbp in enumerate(prices_gbp)
    ]


def create_listing(session, now=START_TIME, **fields):
    """Store a listing without valuing it."""
    record = build_listing_record(**{"posted_at": now} | fields)
    upsert_listings(session, [record], now)
    session.commit()
    return session.get_one(Listing, record.id)


def create_sales(session, title=REFERENCE_TITLE, prices_gbp=(200,) * 20, now=START_TIME):
    upsert_sales(session, build_sale_records(title, prices_gbp, now))
    session.commit()


def update_listing(session, listing_id, now=START_TIME, **fields):
    """Store the listing again with fields changed, as a feed would, without valuing it."""
    stored_fields = session.get_one(Listing, listing_id, populate_existing=True).model_dump()
    upsert_listings(session, [ListingRecord(**stored_fields | fields)], now)
    session.commit()
