from datetime import timedelta

import pytest
from sqlmodel import select

from quidflip.marketplace.models import Listing, Sale
from quidflip.marketplace.records import SaleRecord
from quidflip.marketplace.service import (
    expire_listings,
    mark_listings_removed,
    upsert_listings,
    upsert_sales,
)
from tests.factories.marketplace import (
    build_listing_record,
    create_listing,
    update_listing,
)
from tests.factories.valuation import create_card, list_deck_listing_ids, value_all_listings
from tests.fakes.clock import START_TIME


def test_upsert_listings_returns_only_new_and_changed_ids(session):
    unchanged, changed = build_listing_record(id="a"), build_listing_record(id="b")
    upsert_listings(session, [unchanged, changed], START_TIME)
    value_all_listings(session)
    records = [unchanged, changed.model_copy(update={"title": "PS5"}), build_listing_record(id="c")]

    assert upsert_listings(session, records, START_TIME + timedelta(days=1)) == ["b", "c"]


def test_last_record_wins_when_an_id_repeats(session):
    records = [build_listing_record(id="a", asking_gbp=asking) for asking in (100, 90)]

    upsert_listings(session, records, START_TIME)

    assert session.get_one(Listing, "a").asking_gbp == 90


def test_bumped_ad_keeps_its_first_posted_at(session):
    listing = create_listing(session)

    update_listing(session, listing.id, asking_gbp=90, posted_at=START_TIME + timedelta(days=5))

    assert listing.posted_at == START_TIME


@pytest.mark.parametrize(
    "changes", [{"asking_gbp": 180}, {"description": "Cracked"}, {"lat": 53.4}, {"photo_url": None}]
)
def test_changed_listing_has_no_card_until_it_is_valued(session, changes):
    listing, _ = create_card(session)

    update_listing(session, listing.id, **changes)

    assert list_deck_listing_ids(session) == []


def test_new_photo_address_keeps_the_card(session):
    listing, _ = create_card(session)

    update_listing(session, listing.id, photo_url="https://classifieds.example/new.jpg")

    assert listing.photo_url == "https://classifieds.example/new.jpg"
    assert list_deck_listing_ids(session) == [listing.id]


def test_repost_has_the_same_repost_key(session):
    original = create_listing(session, seller_display="Sam")
    repost = create_listing(session, seller_display="Sam", asking_gbp=95)

    assert repost.repost_key == original.repost_key


@pytest.mark.parametrize("changes", [{"seller_display": "Jo"}, {"title": "PS5"}, {"lng": -0.2}])
def test_other_seller_title_or_position_is_no_repost(session, changes):
    original = create_listing(session, seller_display="Sam")
    other = create_listing(session, **{"seller_display": "Sam"} | changes)

    assert other.repost_key != original.repost_key


def test_mark_listings_removed_takes_the_card_out_of_the_deck(session):
    listing, _ = create_card(session)

    mark_listings_removed(session, [listing.id], START_TIME)

    assert listing.removed_at == START_TIME
    assert list_deck_listing_ids(session) == []


def test_expired_listing_leaves_the_deck_without_being_removed(session):
    listing, _ = create_card(session)

    expire_listings(session, [listing.id], START_TIME)

    assert listing.removed_at is None
    assert list_deck_listing_ids(session) == []


def test_expired_listing_returns_with_its_next_upsert(session):
    listing, _ = create_card(session)
    expire_listings(session, [listing.id], START_TIME)

    update_listing(session, listing.id)
    value_all_listings(session)

    assert list_deck_listing_ids(session) == [listing.id]


def test_sale_without_an_id_is_stored_once(session):
    for price in ("310", "£310.00"):
        upsert_sales(session, [SaleRecord(title="PS5", price_gbp=price, sold_at="2027-01-02")])

    assert len(session.exec(select(Sale.id)).all()) == 1
