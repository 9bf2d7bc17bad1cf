from types import SimpleNamespace
from uuid import uuid4

import pytest
from procrastinate.exceptions import JobAborted
from sqlmodel import select
from werkzeug import Response

from quidflip.auth.models import SignInCode
from quidflip.jobs import tasks
from quidflip.jobs.runtime import RUNTIME_CONTEXT_KEY, WorkerRuntime
from quidflip.marketplace.service import expire_listings
from quidflip.marketplace.sources import SourceError
from quidflip.refresh.models import SalesFetch, SourceName
from quidflip.refresh.pauses import apply_retry_after
from quidflip.refresh.settings import RefreshSettings
from quidflip.searches.models import SearchSummary
from quidflip.valuation.models import DeckEntry
from tests.factories.accounts import create_auth_headers, create_subscriber
from tests.factories.marketplace import create_listing, create_sales
from tests.factories.searches import create_search
from tests.factories.valuation import create_card, list_deck_listing_ids
from tests.support.feed_server import build_feed_listing


@pytest.fixture
def run_task(engine, settings, adapters):
    runtime = WorkerRuntime(engine, settings, RefreshSettings(), adapters)

    def call_task(task, should_abort=False):
        context = SimpleNamespace(
            additional_context={RUNTIME_CONTEXT_KEY: runtime}, should_abort=lambda: should_abort
        )
        task(context, timestamp=0)

    return call_task


@pytest.fixture
def get_saved_flip(client, session):
    """Save the listing "saved", and return a function that reads its saved flip."""
    headers = create_auth_headers(session, create_subscriber(session))
    valuation_id = str(create_card(session, id="saved").valuation.id)
    swipe = {"id": str(uuid4()), "listingId": "saved", "valuationId": valuation_id}
    client.post("/swipes", json=swipe | {"direction": "right"}, headers=headers)
    return lambda: client.get("/saved-flips", headers=headers).json()["items"][0]


def test_confirmed_removal_makes_a_saved_flip_unavailable(feed, run_task, get_saved_flip):
    feed.set_response("/listings/saved", Response(status=410))

    run_task(tasks.confirm_saved_listings)

    assert get_saved_flip()["available"] is False


@pytest.mark.parametrize(
    "response", [Response(status=404), Response(status=504), Response(""), Response("{}")]
)
def test_failed_or_empty_reply_removes_nothing(feed, run_task, get_saved_flip, response):
    feed.set_response("/listings/saved", response)

    run_task(tasks.confirm_saved_listings)

    assert feed.count_requests("/listings/saved") == 1
    assert get_saved_flip()["available"] is True


def test_confirmation_stores_a_price_drop(feed, run_task, get_saved_flip):
    feed.listings = [build_feed_listing(id="saved", asking_gbp=85)]

    run_task(tasks.confirm_saved_listings)

    saved_flip = get_saved_flip()
    assert (saved_flip["currentAskingGBP"], saved_flip["snapshot"]["askingGBP"]) == (85, 100)


@pytest.mark.parametrize("asking_gbp", [100, 85])
def test_confirmation_does_not_return_an_expired_listing_to_the_deck(
    feed, session, clock, run_task, get_saved_flip, asking_gbp
):
    expire_listings(session, ["saved"], clock.now)
    session.commit()
    feed.listings = [build_feed_listing(id="saved", asking_gbp=asking_gbp)]

    run_task(tasks.confirm_saved_listings)

    assert get_saved_flip()["currentAskingGBP"] == asking_gbp
    assert list_deck_listing_ids(session) == []


def test_confirmation_runs_as_soon_as_retry_after_has_elapsed(
    feed, session, clock, run_task, get_saved_flip
):
    feed.set_response("/listings/saved", Response(status=410))
    apply_retry_after(session, SourceName.LISTINGS, SourceError("status 429", 60), clock.now)
    session.commit()
    run_task(tasks.confirm_saved_listings)

    clock.advance_time(minutes=1)
    run_task(tasks.confirm_saved_listings)

    assert get_saved_flip()["available"] is False


def test_only_saved_listings_are_confirmed_once_an_hour(
    feed, session, clock, run_task, get_saved_flip
):
    create_card(session, id="unsaved")

    for _ in range(4):
        run_task(tasks.confirm_saved_listings)
        clock.advance_time(minutes=30)

    assert [request.path for request in feed.requests] == ["/listings/saved"] * 2


def test_imported_listing_is_valued_from_the_sold_feed(session, run_task):
    create_listing(session, id="imported")

    run_task(tasks.refresh_sales)
    run_task(tasks.value_listings)

    assert session.exec(select(DeckEntry.listing_id)).all() == ["imported"]


def test_score_falls_with_the_listings_age(session, clock, run_task):
    create_card(session)
    clock.advance_time(days=1)

    run_task(tasks.refresh_scores)
    run_task(tasks.value_listings)

    assert session.exec(select(DeckEntry.flip_score)).one() == 65


def test_aborted_job_keeps_its_committed_batch(session, run_task):
    create_sales(session)
    create_listing(session, id="a")

    with pytest.raises(JobAborted):
        run_task(tasks.value_listings, should_abort=True)

    assert session.exec(select(DeckEntry.listing_id)).all() == ["a"]


def test_search_summary_is_stored_before_its_user_asks(session, run_task):
    create_search(session, create_subscriber(session))
    create_card(session, id="best")

    run_task(tasks.refresh_search_summaries)

    assert session.exec(select(SearchSummary.best_listing_id)).all() == ["best"]


@pytest.mark.parametrize("model", [DeckEntry, SalesFetch, SignInCode])
def test_row_is_pruned_only_once_expired(client, session, clock, run_task, model):
    create_card(session)
    run_task(tasks.refresh_sales)
    client.post("/auth/code", json={"email": "reseller@example.com"})

    run_task(tasks.prune_rows)
    assert len(session.exec(select(model)).all()) == 1
    clock.advance_time(days=30)
    run_task(tasks.prune_rows)
    assert session.exec(select(model)).all() == []
