import asyncio
from contextlib import suppress
from threading import Event

import pytest
from procrastinate import PsycopgConnector
from procrastinate.exceptions import ConnectorException
from procrastinate.manager import JobManager
from sqlmodel import text

from quidflip.jobs.registry import PERIODIC_TASKS
from quidflip.worker import run_worker_async
from tests.factories.accounts import create_auth_headers, create_subscriber, create_user
from tests.factories.searches import create_search
from tests.support.feed_server import build_feed_listing
from tests.support.workers import run_worker_thread, wait_until


def count_registered_workers(session):
    return session.scalar(text("SELECT count(*) FROM procrastinate_workers"))


def count_finished_tasks(session):
    task_names = "SELECT DISTINCT task_name FROM procrastinate_periodic_defers WHERE job_id IS NULL"
    return len(session.exec(text(task_names)).all())


def test_two_workers_fill_a_new_area_with_one_request(feed, client, session, settings, adapters):
    feed.listings = [build_feed_listing(id="a")]
    headers = create_auth_headers(session, create_user(session))

    with run_worker_thread(settings, adapters), run_worker_thread(settings, adapters):
        wait_until(lambda: not client.get("/deck", headers=headers).json()["isRefreshing"])

    cards = client.get("/deck", headers=headers).json()["cards"]
    assert [card["listingId"] for card in cards] == ["a"]
    assert feed.count_requests("/listings") == 1


def test_feed_listing_is_emailed_without_a_request(
    feed, session, settings, adapters, mailer, clock
):
    create_search(session, create_subscriber(session), alertsEnabled=True)
    clock.advance_time(minutes=1)
    feed.listings = [build_feed_listing()]

    with run_worker_thread(settings, adapters):
        wait_until(lambda: mailer.messages)

    assert [message["Subject"] for message in mailer.messages] == [
        "+£69.10 profit: iPhone 12 128GB"
    ]


def test_every_periodic_task_succeeds_at_start_up(session, settings, adapters, caplog):
    with run_worker_thread(settings, adapters):
        wait_until(lambda: count_finished_tasks(session) == len(PERIODIC_TASKS))

    assert [record.message for record in caplog.records if record.levelname != "INFO"] == []


def test_job_whose_outcome_was_not_stored_releases_its_lock(
    session, settings, adapters, monkeypatch
):
    finish_job, lost_job_ids = JobManager.finish_job, []

    async def fail_once(job_manager, job, **options):
        if job.task_name == "prune_rows" and not lost_job_ids:
            lost_job_ids.append(job.id)
            raise ConnectorException
        await finish_job(job_manager, job, **options)

    def is_job_finished():
        jobs = text("SELECT id FROM procrastinate_jobs WHERE id = :id")
        return lost_job_ids and not session.exec(jobs, params={"id": lost_job_ids[0]}).all()

    monkeypatch.setattr(JobManager, "finish_job", fail_once)

    with run_worker_thread(settings, adapters):
        assert wait_until(is_job_finished)


@pytest.mark.parametrize(
    ("target", "method_name"), [(PsycopgConnector, "open_async"), (JobManager, "register_worker")]
)
def test_worker_stops_when_start_up_loses_its_cancellation(
    session, settings, adapters, monkeypatch, target, method_name
):
    original_method, waiting_event = getattr(target, method_name), Event()

    async def ignore_cancellation(*arguments, **options):
        waiting_event.set()
        with suppress(asyncio.CancelledError):
            await asyncio.Future()
        return await original_method(*arguments, **options)

    monkeypatch.setattr(target, method_name, ignore_cancellation)

    with run_worker_thread(settings, adapters):
        wait_until(waiting_event.is_set)

    assert count_registered_workers(session) == 0


def test_repeated_cancellation_does_not_interrupt_the_shutdown(session, settings, adapters):
    async def cancel_until_stopped():
        worker_task = asyncio.create_task(run_worker_async(settings, adapters))
        await asyncio.to_thread(wait_until, lambda: count_finished_tasks(session))
        while worker_task.cancel():
            await asyncio.sleep(0.001)

    asyncio.run(cancel_until_stopped())

    assert count_registered_workers(session) == 0
