import pytest
from sqlmodel import text

from quidflip.adapters import Adapters
from quidflip.clock import get_current_time
from quidflip.refresh.service import request_refresh
from scripts.processes import CommandProcess, build_environment
from tests.factories.accounts import WESTMINSTER, create_user
from tests.support.feed_fixtures import feed
from tests.support.feed_server import build_feed_listing, build_feed_sales
from tests.support.smtp_server import run_smtp_server
from tests.support.user_client import UserClient
from tests.support.workers import wait_until

__all__ = ["feed"]

pytestmark = pytest.mark.faults


@pytest.fixture
def create_worker(cluster, engine, feed, tmp_path):
    now = get_current_time()
    feed.listings = [build_feed_listing(id="a", posted_at=now)]
    feed.sales = build_feed_sales(now)
    feed_environment = {
        "LISTING_FEED_URL": feed.url,
        "SOLD_FEED_URL": feed.url,
        "FEED_TIMEOUT_SECONDS": "60",
    }
    with run_smtp_server() as inbox:
        environment = build_environment(cluster.url, inbox.port) | feed_environment
        yield lambda: CommandProcess(environment, tmp_path / "worker.log", "run-worker")


@pytest.fixture
def user(client, session):
    now = get_current_time()
    return UserClient(client, session, create_user(session, now=now), now)


@pytest.fixture
def request_first_refresh(session, feed, mailer):
    def request_and_commit():
        adapters = Adapters(mailer, listing_source=feed.create_listing_source())
        request_refresh(session, adapters, *WESTMINSTER, 10, None, get_current_time())
        session.commit()

    return request_and_commit


def test_killed_workers_job_is_finished_by_another(
    feed, create_worker, user, request_first_refresh
):
    feed.block_requests("/sales")
    request_first_refresh()

    with create_worker() as first_worker:
        wait_until(lambda: feed.count_requests("/sales"))
        with create_worker():
            first_worker.kill_process()
            feed.release_event.set()

            assert wait_until(user.list_deck_ids, timeout_seconds=120) == ["a"]
            assert feed.count_requests("/sales") == 2


@pytest.mark.parametrize("shutdown_mode", ["fast", "immediate"])
def test_worker_finishes_its_job_after_a_database_restart(
    cluster, feed, create_worker, user, request_first_refresh, shutdown_mode
):
    feed.block_requests("/sales")
    request_first_refresh()

    with create_worker() as worker:
        wait_until(lambda: feed.count_requests("/sales"))
        cluster.stop_server(shutdown_mode)
        feed.release_event.set()
        wait_until(lambda: "ERROR" in worker.log_path.read_text())
        cluster.start_server()

        assert wait_until(user.list_deck_ids, timeout_seconds=120) == ["a"]


def test_terminated_worker_stops_cleanly(session, create_worker, user, request_first_refresh):
    request_first_refresh()

    with create_worker() as worker:
        wait_until(user.list_deck_ids)

    assert (
        session.exec(text("SELECT id FROM procrastinate_jobs WHERE status = 'doing'")).all() == []
    )
    assert worker.log_path.read_text().endswith("INFO quidflip.worker: worker started\n")
