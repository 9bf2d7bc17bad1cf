from werkzeug import Response

from quidflip.adapters import Adapters
from quidflip.geography.distance import Position
from quidflip.refresh.service import request_refresh
from tests.factories.accounts import WESTMINSTER, create_auth_headers, create_user
from tests.factories.searches import build_search_body
from tests.support.concurrency import run_concurrently
from tests.support.feed_server import build_feed_listing


def test_first_visit_is_refreshing_and_defers_an_urgent_job(get_deck, pop_jobs):
    assert get_deck()["isRefreshing"] is True
    assert [job.queue_name for job in pop_jobs()] == ["urgent_refresh"]


def test_first_run_of_a_search_is_refreshing_in_a_known_area(
    client, headers, get_deck, run_refresh
):
    run_refresh()
    search = client.post("/searches", json=build_search_body(), headers=headers).json()

    assert get_deck(search=search["id"])["isRefreshing"] is True


def test_simultaneous_neighbours_share_one_job(client, session, pop_jobs):
    neighbours = [
        create_user(session, position=Position(51.48 + index / 100, -0.14)) for index in range(5)
    ]

    responses = run_concurrently(
        lambda headers: client.get("/deck", headers=headers),
        [create_auth_headers(session, user) for user in neighbours],
    )

    assert [response.json()["isRefreshing"] for response in responses] == [True] * 5
    assert len(pop_jobs()) == 1


def test_refreshing_ends_with_the_cards(feed, get_deck, run_refresh):
    feed.listings = [build_feed_listing()]
    get_deck()

    run_refresh()

    deck = get_deck()
    assert deck["isRefreshing"] is False
    assert [card["valuation"]["profitGBP"] for card in deck["cards"]] == [69.1]


def test_refreshing_ends_when_the_feed_is_empty(get_deck, run_refresh):
    get_deck()

    run_refresh()

    assert get_deck()["isRefreshing"] is False


def test_refreshing_ends_when_the_feed_fails(feed, get_deck, run_refresh):
    feed.set_response("/listings", Response(status=503))
    get_deck()

    run_refresh()

    assert get_deck()["isRefreshing"] is False


def test_refreshing_ends_after_30_seconds_without_a_worker(get_deck, clock):
    get_deck()

    clock.advance_time(seconds=29)
    assert get_deck()["isRefreshing"] is True
    clock.advance_time(seconds=1)
    assert get_deck()["isRefreshing"] is False


def test_return_to_an_inactive_area_is_refreshing(get_deck, run_refresh, clock):
    run_refresh()

    clock.advance_time(days=9)

    assert get_deck()["isRefreshing"] is True


def test_server_without_a_feed_is_never_refreshing(session, mailer, clock, pop_jobs):
    is_refreshing = request_refresh(session, Adapters(mailer), *WESTMINSTER, 10, None, clock())
    session.commit()

    assert is_refreshing is False
    assert pop_jobs() == []
