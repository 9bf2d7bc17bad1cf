from datetime import timedelta

import pytest
from sqlmodel import select
from werkzeug import Response

from quidflip.refresh.models import RefreshScope
from quidflip.refresh.scheduling import schedule_refreshes
from quidflip.refresh.settings import RefreshSettings
from tests.factories.accounts import create_auth_headers, create_subscriber
from tests.factories.searches import create_search
from tests.support.feed_server import build_feed_listing


@pytest.fixture
def schedule_jobs(session, clock, pop_jobs):
    """Return a function that advances the clock and returns the jobs that the scheduler defers."""

    def schedule_after(**duration):
        pop_jobs()
        clock.advance_time(**duration)
        schedule_refreshes(session, RefreshSettings(), clock())
        session.commit()
        return pop_jobs()

    return schedule_after


def test_nothing_is_refreshed_without_users(schedule_jobs):
    assert schedule_jobs(hours=1) == []


def test_visited_area_is_refreshed_every_15_minutes(run_refresh, schedule_jobs):
    run_refresh()

    assert schedule_jobs(minutes=14) == []
    assert [job.queue_name for job in schedule_jobs(minutes=1)] == ["routine_refresh"]
    assert schedule_jobs(minutes=1) == []


def test_area_unvisited_for_a_week_is_not_refreshed(run_refresh, schedule_jobs):
    run_refresh()

    assert schedule_jobs(days=7) == []


def test_neighbours_equal_searches_share_a_refresh(session, schedule_jobs):
    create_search(session, create_subscriber(session), query="PS5", radiusMiles=5)
    create_search(session, create_subscriber(session), query="ps5", minProfitGBP=0)

    assert len(schedule_jobs()) == 1


@pytest.mark.parametrize(("has_alerts", "expected_count"), [(True, 3), (False, 0)])
def test_only_a_search_with_alerts_is_polled_every_minute(
    session, run_refresh, schedule_jobs, has_alerts, expected_count
):
    create_search(session, create_subscriber(session), alertsEnabled=has_alerts)
    run_refresh("iphone")

    assert sum(len(schedule_jobs(seconds=10)) for _ in range(18)) == expected_count


def test_poll_interval_is_a_setting(session, run_refresh, schedule_jobs, monkeypatch):
    monkeypatch.setenv("ALERT_POLL_INTERVAL_SECONDS", "20")
    create_search(session, create_subscriber(session), alertsEnabled=True)
    run_refresh("iphone")

    assert [job.queue_name for job in schedule_jobs(seconds=20)] == ["urgent_refresh"]


def test_polled_search_is_read_in_full_every_15_minutes(feed, session, run_refresh, schedule_jobs):
    feed.listings = [build_feed_listing()]
    create_search(session, create_subscriber(session), alertsEnabled=True)
    run_refresh("iphone")

    assert [job.args["is_poll"] for job in schedule_jobs(minutes=14)] == [True]
    assert [job.args["is_poll"] for job in schedule_jobs(minutes=1)] == [False]


def test_expired_subscribers_search_is_not_refreshed(session, clock, run_refresh, schedule_jobs):
    user = create_subscriber(session, expires_at=clock() + timedelta(minutes=5))
    create_search(session, user, alertsEnabled=True)
    run_refresh("iphone")

    assert schedule_jobs(minutes=15) == []


def test_scope_of_a_deleted_search_is_deleted(client, session, run_refresh, schedule_jobs):
    user = create_subscriber(session)
    search = create_search(session, user)
    run_refresh("iphone")
    client.delete(f"/searches/{search.id}", headers=create_auth_headers(session, user))

    schedule_jobs(minutes=1)

    assert session.exec(select(RefreshScope)).all() == []


def test_failed_refresh_is_retried_with_a_growing_delay(feed, run_refresh, schedule_jobs):
    feed.set_response("/listings", Response(status=500))

    run_refresh()
    assert len(schedule_jobs(seconds=10)) == 1
    run_refresh()
    assert schedule_jobs(seconds=10) == []
    assert len(schedule_jobs(seconds=20)) == 1


def test_nothing_is_scheduled_before_retry_after(feed, run_refresh, schedule_jobs):
    feed.set_response("/listings", Response(status=429, headers={"Retry-After": "3600"}))
    run_refresh()

    assert schedule_jobs(minutes=59) == []
    assert len(schedule_jobs(minutes=1)) == 1


def test_waiting_refresh_is_not_deferred_twice(session, clock, get_deck, pop_jobs):
    get_deck()
    clock.advance_time(minutes=15)

    schedule_refreshes(session, RefreshSettings(), clock())
    session.commit()

    assert len(pop_jobs()) == 1
