from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.factories.accounts import create_subscriber
from tests.factories.marketplace import update_listing
from tests.factories.searches import build_search_body, create_search
from tests.factories.valuation import create_card, value_all_listings


def test_new_card_is_emailed_to_the_subscriber(search, create_new_card, send_alerts):
    create_new_card()

    assert [message["To"] for message in send_alerts()] == ["reseller@example.com"]


def test_each_subscriber_gets_an_email(session, search, create_new_card, send_alerts):
    create_search(session, create_subscriber(session), alertsEnabled=True)
    create_new_card()

    assert len({message["To"] for message in send_alerts()}) == 2


def test_alerts_are_off_by_default(session, user, create_new_card, send_alerts):
    create_search(session, user)
    create_new_card()

    assert send_alerts() == []


@pytest.mark.parametrize("fields", [{"title": "PS5 disc"}, {"asking_gbp": 140}, {"lat": 52.5}])
def test_card_outside_the_filters_is_not_emailed(search, create_new_card, send_alerts, fields):
    create_new_card(**fields)

    assert send_alerts() == []


def test_loss_is_not_emailed_without_a_minimum_profit(session, user, create_new_card, send_alerts):
    create_search(session, user, alertsEnabled=True, minProfitGBP=0)
    create_new_card(asking_gbp=180)

    assert send_alerts() == []


def test_overlapping_searches_email_a_listing_once(
    session, user, search, create_new_card, send_alerts
):
    create_search(session, user, query="iphone 12", alertsEnabled=True)
    card = create_new_card()

    [message] = send_alerts()

    assert message.get_body("plain").get_content().count(card.listing.source_url) == 1
    assert send_alerts(minutes=10) == []


def test_edited_listing_is_not_emailed_again(session, clock, search, create_new_card, send_alerts):
    create_new_card(id="a")
    send_alerts()

    update_listing(session, "a", clock(), asking_gbp=90)
    value_all_listings(session, clock())

    assert send_alerts(minutes=10) == []


def test_repost_is_not_emailed_again(search, create_new_card, send_alerts):
    create_new_card(seller_display="Seller")
    send_alerts()

    create_new_card(seller_display="Seller")

    assert send_alerts(minutes=10) == []


def test_price_drop_past_the_minimum_profit_is_emailed(
    session, clock, search, create_new_card, send_alerts
):
    create_new_card(id="a", asking_gbp=150)
    send_alerts(hours=1)

    update_listing(session, "a", clock(), asking_gbp=100)
    value_all_listings(session, clock())

    assert len(send_alerts()) == 1


def test_card_committed_after_a_run_that_postdates_it_is_emailed(
    session, clock, search, send_alerts
):
    send_alerts(minutes=5)

    create_card(session, now=clock() - timedelta(seconds=30))

    assert len(send_alerts()) == 1


def test_turning_alerts_on_emails_no_existing_card(
    client, headers, session, user, create_new_card, send_alerts
):
    search = create_search(session, user)
    create_new_card()

    body = build_search_body(alertsEnabled=True)
    client.put(f"/searches/{search.id}", json=body, headers=headers).raise_for_status()

    assert send_alerts() == []


@pytest.mark.parametrize(
    ("fields", "expected_count"), [({"radiusMiles": 50}, 0), ({"sort": "roi"}, 1)]
)
def test_only_an_edit_of_the_filters_restarts_alerts(
    client, headers, search, create_new_card, send_alerts, fields, expected_count
):
    create_new_card()

    body = build_search_body(alertsEnabled=True, **fields)
    client.put(f"/searches/{search.id}", json=body, headers=headers).raise_for_status()

    assert len(send_alerts()) == expected_count


def test_old_listing_from_a_first_refresh_is_not_emailed(
    clock, search, create_new_card, send_alerts
):
    create_new_card(posted_at=clock() - timedelta(days=1))

    assert send_alerts() == []


def test_listing_first_seen_days_after_posting_is_not_emailed(
    clock, search, create_new_card, send_alerts
):
    clock.advance_time(days=10)
    create_new_card(posted_at=clock() - timedelta(days=4))

    assert send_alerts() == []


def test_listing_dated_today_without_a_time_is_emailed(search, create_new_card, send_alerts):
    create_new_card(posted_at=datetime(2027, 1, 9, tzinfo=UTC))

    assert len(send_alerts()) == 1


def test_swiped_card_is_not_emailed(client, headers, search, create_new_card, send_alerts):
    card = create_new_card()
    swipe = {
        "id": str(uuid4()),
        "listingId": card.listing.id,
        "valuationId": str(card.valuation.id),
        "direction": "left",
    }
    client.post("/swipes", json=swipe, headers=headers)

    assert send_alerts() == []
