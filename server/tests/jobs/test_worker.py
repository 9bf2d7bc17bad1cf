import asyncio
from contextlib import suppress

from procrastinate.exceptions import ConnectorException
from procrastinate.manager import JobManager
from sqlmodel import text
from typer.testing import CliRunner

from quidflip import worker
from quidflip.cli import app as cli_app
from quidflip.jobs.registry import PERIODIC_TASKS
from tests.factories.accounts import create_auth_headers, create_subscriber, create_user
from tests.factories.searches import create_search
from tests.support.feed_server import build_feed_listing
from tests.support.workers import run_worker_thread, wait_until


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
    def count_finished_tasks():
        finished_tasks = (
            "SELECT DISTINCT task_name FROM procrastinate_periodic_defers WHERE job_id IS NULL"
        )
        return len(session.exec(text(finished_tasks)).all())

    with run_worker_thread(settings, adapters):
        wait_until(lambda: count_finished_tasks() == len(PERIODIC_TASKS))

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


def test_worker_stops_when_its_first_cancellation_is_lost(engine, settings, adapters, monkeypatch):
    registration_states = []

    async def ignore_first_cancellation(_job_manager):
        registration_states.append("waiting")
        with suppress(asyncio.CancelledError):
            await asyncio.sleep(60)
        await asyncio.sleep(60)
        raise AssertionError("the cancellation was not repeated")

    monkeypatch.setattr(JobManager, "register_worker", ignore_first_cancellation)
    monkeypatch.setattr(worker, "CANCELLATION_INTERVAL_SECONDS", 0.5)

    with run_worker_thread(settings, adapters):
        assert wait_until(lambda: registration_states)


def test_invalid_feed_address_is_reported_in_one_line(database_url):
    environment = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "test-secret-key",
        "SMTP_HOST": "smtp.invalid",
        "SMTP_PORT": "587",
        "SMTP_SENDER": "hello@quidflip.example",
        "LISTING_FEED_URL": "feed",
    }

    result = CliRunner().invoke(cli_app, ["run-worker"], env=environment)

    assert result.exit_code == 1
    assert result.stderr.startswith("error: LISTING_FEED_URL is invalid")
