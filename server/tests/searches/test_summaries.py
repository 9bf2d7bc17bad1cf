from random import Random
from uuid import uuid4

import pytest

from quidflip.marketplace.service import mark_listings_removed, upsert_listings
from quidflip.searches import summaries
from quidflip.searches.service import rebuild_query_tokens
from tests.factories.marketplace import build_listing_record, update_listing
from tests.factories.searches import build_search_body, create_search
from tests.factories.valuation import create_card, value_all_listings

OXFORD = {"lat": 51.752, "lng": -1.2577}


@pytest.fixture(autouse=True)
def search(session, user, client, clock):
    """A search with a stored summary, and two cards from before its last run."""
    create_card(session, id="best", asking_gbp=100)
    create_card(session, id="second", asking_gbp=110)
    search = create_search(session, user)
    clock.advance_time(hours=1)
    client.get("/searches")
    clock.advance_time(hours=1)
    return search


def get_figures(client):
    [search] = client.get("/searches").json()["items"]
    return search["newFlipCount"], search["bestProfitGBP"]


def skip_listing(client, listing_id):
    swipe = {
        "id": str(uuid4()),
        "listingId": listing_id,
        "valuationId": str(uuid4()),
        "direction": "left",
    }
    client.post("/swipes", json=swipe).raise_for_status()
    return swipe["id"]


def create_cards(session, card_count, now):
    records = [build_listing_record(asking_gbp=120) for _ in range(card_count)]
    listing_ids = upsert_listings(session, records, now)
    value_all_listings(session, now)
    return listing_ids


def test_cards_from_before_the_last_run_are_not_new(client):
    assert get_figures(client) == (0, 69.1)


def test_new_card_is_counted_at_once(client, session, clock):
    create_card(session, asking_gbp=90, now=clock())

    assert get_figures(client) == (1, 79.1)


@pytest.mark.parametrize(
    "fields", [{"title": "PS5 disc", "sold_median_gbp": 400}, {"asking_gbp": 140}, OXFORD]
)
def test_card_outside_the_filters_is_not_counted(client, session, clock, fields):
    create_card(session, now=clock(), **{"asking_gbp": 90} | fields)

    assert get_figures(client) == (0, 69.1)


def test_card_and_its_repost_count_once(client, session, clock):
    create_card(session, seller_display="Seller", now=clock())
    create_card(session, seller_display="Seller", now=clock())

    assert get_figures(client) == (1, 69.1)


def test_running_the_search_resets_the_count(client, session, clock, search):
    create_card(session, now=clock())
    assert get_figures(client) == (1, 69.1)

    client.get("/deck", params={"search": str(search.id)})

    assert get_figures(client) == (0, 69.1)


def test_swiped_card_is_not_the_best(client):
    skip_listing(client, "best")

    assert get_figures(client) == (0, 59.1)


def test_undo_restores_the_best_card(client):
    swipe_id = skip_listing(client, "best")
    get_figures(client)

    client.delete(f"/swipes/{swipe_id}")

    assert get_figures(client) == (0, 69.1)


def test_removed_card_is_not_the_best(client, session, clock):
    mark_listings_removed(session, ["best"], clock())
    session.commit()

    assert get_figures(client) == (0, 59.1)


def test_price_rise_changes_the_best_card(client, session, clock):
    update_listing(session, "best", clock(), asking_gbp=150)
    value_all_listings(session, clock())

    assert get_figures(client) == (0, 59.1)


def test_figures_follow_the_users_location(client):
    client.put("/account/location", json=OXFORD).raise_for_status()

    assert get_figures(client) == (0, None)


def test_figures_follow_an_edit(client, session, search):
    create_card(session, asking_gbp=90, **OXFORD)

    response = client.put(f"/searches/{search.id}", json=build_search_body(radiusMiles=None))

    assert response.json()["bestProfitGBP"] == 79.1


def test_best_profit_can_be_a_loss_without_a_minimum(client, session, clock, search):
    create_card(session, asking_gbp=180)
    mark_listings_removed(session, ["best", "second"], clock())
    session.commit()

    client.put(f"/searches/{search.id}", json=build_search_body(minProfitGBP=0))

    assert get_figures(client) == (0, -10.9)


def test_count_stops_at_100_and_is_exact_below_it(client, session, clock):
    listing_ids = create_cards(session, 120, clock())
    clock.advance_time(hours=1)
    assert get_figures(client) == (100, 69.1)

    mark_listings_removed(session, listing_ids[40:70], clock())
    session.commit()

    assert get_figures(client) == (90, 69.1)


def test_figures_are_right_after_more_changes_than_are_checked(client, session, clock, monkeypatch):
    monkeypatch.setattr(summaries, "MAX_CHANGE_COUNT", 3)

    create_cards(session, 8, clock())

    assert get_figures(client) == (8, 69.1)


def test_rebuilt_query_tokens_restore_the_figures(client, session, search):
    search.query_tokens = ["outdated"]
    session.commit()
    assert get_figures(client) == (0, None)

    rebuild_query_tokens(session)
    session.commit()

    assert get_figures(client) == (0, 69.1)


def test_new_card_needs_no_deck_scan(client, session, clock, monkeypatch):
    monkeypatch.delattr(summaries, "scan_deck")

    create_card(session, now=clock())

    assert get_figures(client) == (1, 69.1)


def test_best_profit_equals_the_decks_after_each_random_change(client, session, clock, search):
    random = Random(1)
    listing_ids = create_cards(session, 12, clock())
    changes = [
        lambda listing_id: update_listing(
            session, listing_id, clock(), asking_gbp=random.randint(85, 150)
        ),
        lambda listing_id: update_listing(session, listing_id, clock(), **OXFORD),
        lambda listing_id: skip_listing(client, listing_id),
    ]
    for _ in range(25):
        [apply_change] = random.choices(changes, weights=[4, 1, 1])
        apply_change(random.choice(listing_ids))
        value_all_listings(session, clock())
        clock.advance_time(seconds=random.choice([1, 90]))

        _, best_profit_gbp = get_figures(client)
        cards = client.get("/deck", params={"search": str(search.id)}).json()["cards"]

        assert best_profit_gbp == cards[0]["valuation"]["profitGBP"]
