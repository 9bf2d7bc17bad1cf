from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import func, select

from quidflip.flips.models import Unlock
from quidflip.marketplace.models import Listing, Sale
from quidflip.valuation.models import ComparableSet, DeckEntry, Valuation
from quidflip.valuation.pruning import prune_expired_rows
from tests.factories.accounts import create_user
from tests.factories.marketplace import create_sales, update_listing
from tests.factories.valuation import create_card, value_all_listings
from tests.fakes.clock import START_TIME


def count_rows_after_pruning(session, model, days):
    prune_expired_rows(session, START_TIME + timedelta(days=days))
    return session.exec(select(func.count()).select_from(model)).one()


def create_unlocked_listing(session):
    listing, _ = create_card(session)
    session.add(
        Unlock(
            user_id=create_user(session).id,
            listing_id=listing.id,
            request_id=uuid4(),
            unlocked_at=START_TIME,
        )
    )
    return listing


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (30, 0)])
def test_listing_leaves_the_deck_30_days_after_its_import(session, days, expected_count):
    create_card(session)

    assert count_rows_after_pruning(session, DeckEntry, days) == expected_count


def test_importing_again_restarts_the_30_days(session):
    listing, _ = create_card(session)

    update_listing(session, listing.id, START_TIME + timedelta(days=20))

    assert count_rows_after_pruning(session, DeckEntry, days=49) == 1


@pytest.mark.parametrize(("days", "expected_count"), [(59, 1), (60, 0)])
def test_listing_is_deleted_30_days_after_it_expired(session, days, expected_count):
    create_card(session)

    assert count_rows_after_pruning(session, Listing, days) == expected_count


def test_unlocked_listing_is_kept(session):
    create_unlocked_listing(session)

    assert count_rows_after_pruning(session, Listing, days=365) == 1


def test_unlocked_listing_that_makes_no_card_keeps_its_valuation(session):
    listing = create_unlocked_listing(session)
    update_listing(session, listing.id, description="Now sold")
    value_all_listings(session)

    assert count_rows_after_pruning(session, Valuation, days=365) == 1


def test_listing_that_makes_no_card_keeps_only_its_last_valuation(session):
    listing, _ = create_card(session)
    update_listing(session, listing.id, asking_gbp=90)
    value_all_listings(session)
    update_listing(session, listing.id, description="Now sold")
    value_all_listings(session, START_TIME + timedelta(days=1))

    prune_expired_rows(session, START_TIME + timedelta(days=20))

    assert session.exec(select(Valuation.asking_gbp)).all() == [90]


@pytest.mark.parametrize(("days", "expected_count"), [(6, 2), (7, 1)])
def test_superseded_valuation_is_deleted_after_7_days(session, days, expected_count):
    listing, _ = create_card(session)
    update_listing(session, listing.id, asking_gbp=90)
    value_all_listings(session)

    assert count_rows_after_pruning(session, Valuation, days) == expected_count


def test_sale_list_is_deleted_with_its_last_valuation(session):
    create_card(session)

    assert count_rows_after_pruning(session, ComparableSet, days=60) == 0


@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (90, 0)])
def test_sale_is_deleted_after_day_90(session, days, expected_count):
    create_sales(session, prices_gbp=[200])

    assert count_rows_after_pruning(session, Sale, days) == expected_count
