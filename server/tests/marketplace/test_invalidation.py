from sqlmodel import col

from quidflip.marketplace import invalidation
from quidflip.marketplace.models import Listing
from quidflip.valuation.service import count_pending_listings
from tests.factories.valuation import create_card


def test_every_batch_is_marked_and_committed(session, monkeypatch):
    monkeypatch.setattr(invalidation, "BATCH_SIZE", 2)
    for _ in range(5):
        create_card(session)

    invalidation.mark_listings_outdated_in_batches(session)
    session.rollback()

    assert count_pending_listings(session) == 5


def test_a_batch_without_a_match_does_not_end_the_scan(session, monkeypatch):
    monkeypatch.setattr(invalidation, "BATCH_SIZE", 2)
    for listing_id in ("a", "b", "c"):
        create_card(session, id=listing_id)

    invalidation.mark_listings_outdated_in_batches(session, col(Listing.id) == "c")

    assert count_pending_listings(session) == 1
